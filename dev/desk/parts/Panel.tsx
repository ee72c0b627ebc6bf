import { createContext, type ReactNode, use, useState } from 'react';

import type { IconName } from '../../../components/ui/Icon';
import { useOffice } from '../office/officeContext';
import { Icon } from './Icon';

/** Resolves to what to tell the user, if anything. What it throws is shown as a failure. */
export type DeskAction = () => string | void | Promise<string | void>;

const RunContext = createContext<(action: DeskAction) => Promise<void>>(async () => {});

/** Runs an action and shows its outcome at the foot of the panel around it. */
export const useRun = () => use(RunContext);

interface PanelProps {
  title: string;
  /** A step's number, or an icon. */
  mark: number | IconName;
  hint?: string;
  wide?: boolean;
  children: ReactNode;
}

export function Panel({ title, mark, hint, wide, children }: PanelProps) {
  const { refresh } = useOffice();
  const [outcome, setOutcome] = useState({ text: '', failed: false });

  async function run(action: DeskAction) {
    try {
      setOutcome({ text: (await action()) ?? '', failed: false });
      refresh();
    } catch (error) {
      setOutcome({ text: (error as Error).message, failed: true });
    }
  }

  return (
    <section className={wide ? 'panel wide' : 'panel'} aria-label={title}>
      <h2>
        <span className="panel-mark">{typeof mark === 'number' ? mark : <Icon name={mark} />}</span>
        {title}
      </h2>
      <RunContext value={run}>{children}</RunContext>
      <p className={outcome.failed ? 'outcome warning' : 'outcome muted'} aria-live="polite">
        {outcome.text || hint}
      </p>
    </section>
  );
}
