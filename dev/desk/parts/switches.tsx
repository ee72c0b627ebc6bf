import type { Switches } from '../../browser/hardware';
import { useSwitch } from '../../browser/phoneContext';
import { Select } from './controls';

type SwitchOf<Value> = {
  [Name in keyof Switches]: Switches[Name] extends Value ? Name : never;
}[keyof Switches];

export function Toggle({ name, label }: { name: SwitchOf<boolean>; label: string }) {
  const [on, set] = useSwitch(name);
  return (
    <label className="toggle">
      {label}
      <input type="checkbox" role="switch" checked={on} onChange={() => set(!on)} />
    </label>
  );
}

export function Setting<Name extends SwitchOf<string>>(props: {
  name: Name;
  label: string;
  options: Record<Switches[Name], string>;
}) {
  const [value, set] = useSwitch(props.name);
  return (
    <Select
      {...props}
      value={value}
      onChange={({ target }) => set(target.value as Switches[Name])}
    />
  );
}
