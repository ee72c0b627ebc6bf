import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { sortedBy } from '../../domain/collections';
import { Refusal } from '../../domain/refusal';
import { DAY, toEpochMs, toInstant, type Instant } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { messageOf } from '../../utils/errors';
import { instantsMeant } from '../../utils/typedTime';
import { Choices } from '../ui/Choices';
import { Field } from '../ui/Field';

/** What a driver typed: the instant that it means, or why it means none. */
export type TypedTime = Instant | Refusal;

export const nothingTyped = (field: string) =>
  new Refusal('invalid_input', 'Enter the time, like 17:30.', field);

interface Props {
  label: string;
  field: string;
  /** The earliest that it can be. */
  from: Instant;
  /** Of several meanings, the one nearest to this is chosen first. */
  likely: Instant;
  value: TypedTime;
  error?: Error;
  onChange(value: TypedTime): void;
}

/** A time in the past. Where it could mean morning or evening, or either of two days, it asks. */
export function TimeField({ label, field, from, likely, value, error, onChange }: Props) {
  const { now } = useServices();
  const format = useFormat();
  const [typed, setTyped] = useState('');

  function meaningsOf(text: string): Instant[] | Refusal {
    const to = toInstant(Math.min(now(), toEpochMs(likely) + DAY));
    const refuse = (message: string) => new Refusal('invalid_input', message, field);
    try {
      const meant = instantsMeant(text, from, to);
      if (meant.length > 0) return meant;
    } catch (unreadable) {
      return refuse(messageOf(unreadable));
    }
    return refuse(`Enter a time between ${format.when(from, now())} and now.`);
  }

  function type(text: string) {
    const meant = meaningsOf(text);
    const distance = (instant: Instant) => Math.abs(toEpochMs(instant) - toEpochMs(likely));
    setTyped(text);
    onChange(meant instanceof Refusal ? meant : sortedBy(meant, distance)[0]!);
  }

  const meanings = meaningsOf(typed);
  return (
    <>
      <Field
        label={label}
        icon="time-outline"
        placeholder="Like 1730"
        inputMode="numeric"
        value={typed}
        onChangeText={type}
        error={error}
      />
      {typeof value === 'string' && Array.isArray(meanings) && meanings.length > 1 && (
        <Choices
          label="Which one?"
          options={Object.fromEntries(meanings.map((each) => [each, format.when(each, now())]))}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
