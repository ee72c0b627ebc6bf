import dayjs from 'dayjs';
import { useState } from 'react';

import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { typedTimeOfDay } from '../../domain/input/numbers';
import type { Shift } from '../../domain/records';
import { isLongShift, openBreak } from '../../domain/shifts';
import { mayBeForgotten } from '../../domain/workday';
import { useWorkday } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { SyncCheck } from '../sync/SyncCheck';
import { Choices } from '../ui/Choices';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { ShiftSummarySheet } from './ShiftSummarySheet';
import { useOdometerForm } from './useOdometerForm';

const ENDINGS = { earlier: 'I finished earlier', now: 'I worked until now' };

function EndShiftForm({ shift }: { shift: Shift }) {
  const services = useServices();
  const format = useFormat();
  const now = useNow();
  const workday = useWorkday();
  const resting = openBreak(shift);
  const inDoubt = mayBeForgotten(workday, now);

  // Work stopped on the day of the last scan or, on a night shift, the day after.
  const lastScanDay = dayjs(workday.lastSession?.startAt).startOf('day');
  const days = [lastScanDay, lastScanDay.add(1, 'day')]
    .filter((day) => !day.isAfter(now))
    .map((day) => day.toISOString());
  const [ending, setEnding] = useState<keyof typeof ENDINGS>('earlier');
  const [day, setDay] = useState(lastScanDay.toISOString());
  const [time, setTime] = useState('');
  const isCorrecting = inDoubt && ending === 'earlier';

  function trueEnd() {
    const { hour, minute } = typedTimeOfDay(time);
    return dayjs(day).hour(hour).minute(minute).valueOf();
  }

  const form = useOdometerForm({
    submitLabel: 'End shift',
    onSubmit: (odometer) => services.shift.endShift(odometer, isCorrecting ? trueEnd() : undefined),
  });

  return (
    <Sheet title="End your shift" actions={form.button}>
      {inDoubt && (
        <>
          <Notice
            tone="warning"
            title={
              isLongShift(shift, now)
                ? 'This shift is over 15 hours'
                : 'You left the vehicle hours ago'
            }
            detail={`You clocked in ${format.when(shift.clockIn, now)}.`}
          />
          <Choices
            label="When did you finish?"
            options={ENDINGS}
            value={ending}
            onChange={setEnding}
          />
        </>
      )}
      {isCorrecting && (
        <>
          {days.length > 1 && (
            <Choices
              label="Day"
              options={Object.fromEntries(days.map((each) => [each, format.day(each)]))}
              value={day}
              onChange={setDay}
            />
          )}
          <Field
            label="Finish time (24-hour)"
            icon="time-outline"
            placeholder="Like 1730"
            inputMode="numeric"
            value={time}
            onChangeText={setTime}
            error={form.action.errorFor('time')}
          />
        </>
      )}
      {form.field}
      {resting && (
        <Notice
          tone="warning"
          title={`You have been on a break since ${format.when(resting.start, now)}`}
          detail="It ends with the shift, and is not counted as work."
        />
      )}
      <SyncCheck />
    </Sheet>
  );
}

/** Turns into the summary once the shift has ended, whether here or by the office. */
export function EndShiftSheet({
  shiftId,
  afterSummary,
}: {
  shiftId: string;
  afterSummary?(): void;
}) {
  const { close } = useOverlay();
  const { shift } = useWorkday();
  if (shift?.id === shiftId) return <EndShiftForm shift={shift} />;
  return <ShiftSummarySheet shiftId={shiftId} onDone={afterSummary ?? close} />;
}
