import { useStore } from 'zustand';

import { usePhone } from '../../browser/phoneContext';

/** What the operating system would draw over the app: a permission, Settings or the NFC sheet. */
export function SystemPrompt() {
  const prompt = useStore(usePhone().system.prompts, ({ open }) => open.at(-1));
  if (!prompt) return null;

  return (
    <div className="system-prompt">
      <div role="dialog" aria-label={prompt.title} data-testid="system-prompt">
        <h2>{prompt.title}</h2>
        <p>{prompt.message}</p>
        {Object.entries(prompt.answers).map(([label, changes]) => (
          <button key={label} onClick={() => prompt.answer(changes)}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
