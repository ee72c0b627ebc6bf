import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { likelyFinishes, unansweredDoubt } from '../../domain/forgottenShift';
import type { Shift } from '../../domain/records';
import { toInstant } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../ui/Button';
import { Choices } from '../ui/Choices';
import { Row } from '../ui/Row';
import { nothingTyped, TimeField, type TypedTime } from './TimeField';

const FIELD = 'time';
const SOURCES = { work: 'Last recorded work', activity: 'Last activity' };

/** When the shift finished: now, unless it was left running or the driver says otherwise. */
export function useFinish(shift: Shift, errorFor: (field: string) => Error | undefined) {
  const { stores, now } = useServices();
  const format = useFormat();
  const [offers] = useState(() => {
    const [records, activity] = [stores.records.getState(), stores.activity.getState()];
    const inDoubt = unansweredDoubt(records.workday, activity, now());
    return inDoubt ? likelyFinishes(records, shift, activity) : null;
  });
  const [choice, setChoice] = useState<string>(offers ? (offers[0]?.source ?? 'typed') : 'now');
  const [typed, setTyped] = useState<TypedTime>(nothingTyped(FIELD));

  function choose(next: string) {
    if (next !== choice) setTyped(nothingTyped(FIELD));
    setChoice(next);
  }

  const offered = (offers ?? []).map(({ source, at }) => [
    source,
    `${SOURCES[source]}: ${format.when(at, now())}`,
  ]);
  const isChanging = offers !== null || choice === 'typed';

  return {
    /** Undefined for now. */
    value: choice === 'typed' ? typed : offers?.find(({ source }) => source === choice)?.at,
    fields: isChanging ? (
      <>
        <Choices
          label="When did you finish?"
          options={{ ...Object.fromEntries(offered), typed: 'Another time', now: 'Just now' }}
          value={choice}
          onChange={choose}
        />
        {choice === 'typed' && (
          <TimeField
            label="Finish time"
            field={FIELD}
            from={shift.clockIn}
            likely={offers ? (offers.at(-1)?.at ?? shift.clockIn) : toInstant(now())}
            value={typed}
            error={errorFor(FIELD)}
            onChange={setTyped}
          />
        )}
      </>
    ) : (
      <Row
        icon="flag"
        title="Finish"
        detail={`Now, ${format.time(toInstant(now()))}`}
        trailing={
          <Button
            kind="link"
            label="Change"
            aria-label="Change finish"
            onPress={() => choose('typed')}
          />
        }
      />
    ),
  };
}
