import { Fragment, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { Break, Shift } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { useDroveOffAt } from '../../hooks/useShiftQuestions';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { nothingTyped, TimeField, type TypedTime } from './TimeField';

/** The shift's breaks, each with an end that can be changed. One left running ends at moving off. */
export function useBreakEnds(shift: Shift, errorFor: (field: string) => Error | undefined) {
  const { now } = useServices();
  const format = useFormat();
  const movedOffAt = useDroveOffAt();
  const [typed, setTyped] = useState<Record<string, TypedTime | undefined>>({});
  const newEndOf = ({ id, end }: Break) => typed[id] ?? (end ? null : movedOffAt);

  function fieldsOf(rest: Break) {
    const { id, start, end } = rest;
    const value = typed[id];
    const setValue = (next?: TypedTime) => setTyped({ ...typed, [id]: next });
    const givenEnd = typeof value === 'string' ? value : end;
    const verb = value ? 'Cancel' : 'Change';
    const ending = givenEnd
      ? `Until ${format.when(givenEnd, now())}`
      : movedOffAt && `Until you moved off at ${format.time(movedOffAt)}`;
    return (
      <Fragment key={id}>
        <Row
          icon={ending ? 'cafe' : 'warning'}
          tone={ending ? 'accent' : 'warning'}
          title={`Break from ${format.time(start)}`}
          detail={ending ?? 'Still running: unpaid until the finish'}
          trailing={
            <Button
              kind="link"
              label={verb}
              aria-label={`${verb}: end of the ${format.time(start)} break`}
              onPress={() => setValue(value ? undefined : nothingTyped(id))}
            />
          }
        />
        {value && (
          <TimeField
            label={`End of the ${format.time(start)} break`}
            field={id}
            from={start}
            likely={start}
            value={value}
            error={errorFor(id)}
            onChange={setValue}
          />
        )}
      </Fragment>
    );
  }

  return {
    values: shift.breaks.flatMap((rest) => {
      const end = newEndOf(rest);
      return end ? { breakId: rest.id, end } : [];
    }),
    fields: shift.breaks.map(fieldsOf),
  };
}
