import { type ComponentProps, type FormEvent, type ReactNode, useId, useState } from 'react';

import { type DeskAction, useRun } from './Panel';

function useBusyRun() {
  const run = useRun();
  const [busy, setBusy] = useState(false);
  async function start(action: DeskAction) {
    if (busy) return;
    setBusy(true);
    await run(action);
    setBusy(false);
  }
  return { busy, start };
}

export function Action({ run, ...button }: { run: DeskAction } & ComponentProps<'button'>) {
  const { busy, start } = useBusyRun();
  return <button type="button" aria-busy={busy} onClick={() => start(run)} {...button} />;
}

interface FormProps {
  submit: string;
  /** Is handed a function that gives the text of the field with that name. */
  run(field: (name: string) => string): ReturnType<DeskAction>;
  children: ReactNode;
}

/** Clears itself on success, and keeps what was typed on failure. */
export function Form({ submit, run, children }: FormProps) {
  const { busy, start } = useBusyRun();

  function onSubmit(event: FormEvent<HTMLFormElement>) {
    event.preventDefault();
    const form = event.currentTarget;
    const fields = new FormData(form);
    void start(async () => {
      const outcome = await run((name) => String(fields.get(name) ?? '').trim());
      form.reset();
      return outcome;
    });
  }

  return (
    <form onSubmit={onSubmit}>
      {children}
      <button className="primary" aria-busy={busy}>
        {submit}
      </button>
    </form>
  );
}

export function Field({ label, ...input }: { label: string } & ComponentProps<'input'>) {
  return (
    <label className="field">
      {label}
      <input autoComplete="off" {...input} />
    </label>
  );
}

/** Labels, by value. */
type Options = Record<string, string>;

export function Select({
  label,
  options,
  ...select
}: { label: string; options: Options } & ComponentProps<'select'>) {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select id={id} {...select}>
        {Object.entries(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </div>
  );
}

export const optionsOf = <Item extends { id: string }>(
  items: Item[],
  labelOf: (item: Item) => string,
): Options => Object.fromEntries(items.map((item) => [item.id, labelOf(item)]));
