import dayjs from 'dayjs';
import { useState } from 'react';

import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { typedTimeOfDay } from '../../domain/input/numbers';
import { isLongShift, openBreak } from '../../domain/shifts';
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

export function EndShiftSheet({ afterSummary }: { afterSummary?(): void }) {
  const services = useServices();
  const overlay = useOverlay();
  const format = useFormat();
  const now = useNow();
  const { shift, lastSession } = useWorkday();
  const resting = shift && openBreak(shift);
  const isLong = shift !== null && isLongShift(shift, now);

  // Work stopped on the day of the last scan or, on a night shift, the day after.
  const lastScanDay = dayjs(lastSession?.startAt).startOf('day');
  const days = [lastScanDay, lastScanDay.add(1, 'day')]
    .filter((day) => !day.isAfter(now))
    .map((day) => day.toISOString());
  const [ending, setEnding] = useState<keyof typeof ENDINGS>('earlier');
  const [day, setDay] = useState(lastScanDay.toISOString());
  const [time, setTime] = useState('');
  const isCorrecting = isLong && ending === 'earlier';

  function trueEnd() {
    const { hour, minute } = typedTimeOfDay(time);
    return dayjs(day).hour(hour).minute(minute).valueOf();
  }

  const form = useOdometerForm({
    submitLabel: 'End shift',
    async onSubmit(odometer) {
      const shiftId = await services.shift.endShift(odometer, isCorrecting ? trueEnd() : undefined);
      overlay.open(<ShiftSummarySheet shiftId={shiftId} onDone={afterSummary ?? overlay.close} />);
    },
  });

  return (
    <Sheet title="End your shift" actions={form.button}>
      {isLong && (
        <>
          <Notice
            tone="warning"
            title="This shift is over 15 hours"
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
