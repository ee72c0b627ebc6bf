import { createStore } from 'zustand';

import type { Lifecycle } from '../../services/device/lifecycle/lifecycle';
import type { Links } from '../../services/device/links/links';
import { createListeners } from '../../services/device/listeners';
import type { Hardware, Switches } from './hardware';

interface Question {
  title: string;
  message: string;
  /** Each button's label, and what pressing it changes. */
  answers: Record<string, Partial<Switches>>;
}

interface Prompt extends Question {
  answer(changes: Partial<Switches>): void;
}

/** The phone's operating system: the prompts that it draws over the app, and the app's lifecycle. */
export function createSystem(hardware: Hardware) {
  const prompts = createStore<{ open: Prompt[] }>(() => ({ open: [] }));
  const app = createStore(() => ({ running: true }));
  const foreground = createListeners();
  const backgroundRun = createListeners();

  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) void foreground.notify();
  });
  // These are changed in Settings, so the app next hears of them on its way back to the front.
  hardware.subscribe(
    ({ location, nfc, batterySaver, camera }) => [location, nfc, batterySaver, camera].join(),
    () => foreground.notify(),
  );

  const ask = (question: Question, withdrawn?: AbortSignal) =>
    new Promise<void>((resolve) => {
      const prompt: Prompt = {
        ...question,
        answer(changes) {
          prompts.setState(({ open }) => ({ open: open.filter((other) => other !== prompt) }));
          hardware.setState(changes);
          resolve();
        },
      };
      prompts.setState(({ open }) => ({ open: [...open, prompt] }));
      withdrawn?.addEventListener('abort', () => prompt.answer({}));
    });

  const lifecycle: Lifecycle = {
    isHeadless: () => false,
    onForeground: foreground.add,
    onBackgroundRun: backgroundRun.add,
  };

  const otherApp = (title: string, message: string) =>
    ask({ title, message, answers: { 'Back to Binnacle': {} } });
  const links: Links = {
    showDirections: ({ address }) => otherApp('Navigation app', `Directions to ${address}`),
    dial: (number) => otherApp('Phone', `Call ${number}?`),
  };

  return {
    prompts,
    links,
    app,
    lifecycle,
    ask,
    openSettings: (action: string, changes: Partial<Switches>) =>
      ask({
        title: 'Settings',
        message: 'The phone’s own settings open here.',
        answers: { [action]: changes, 'Back to Binnacle': {} },
      }),
    bringToFront: foreground.notify,
    grantBackgroundRun: backgroundRun.notify,
  };
}

export type System = ReturnType<typeof createSystem>;
