import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { previewEndShift } from '../../domain/hours/preview';
import type { Shift } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { isLongShift, type ShiftHours } from '../../domain/shifts';
import { toEpochMs, toInstant } from '../../domain/time';
import { useAction } from '../../hooks/useAction';
import { useAppStore, useWorkday } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { dotted, hoursAndMinutes } from '../../utils/format';
import { SyncCheck } from '../sync/SyncCheck';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { colours, space, tones } from '../ui/theme/tokens';
import { ShiftSummarySheet } from './ShiftSummarySheet';
import { useBreakEnds } from './useBreakEnds';
import { useFinish } from './useFinish';
import { useOdometerForm } from './useOdometerForm';

const onOneLine = (words: string) => words.replaceAll(' ', '\u00a0');

/** A shift as it will be saved. */
function Outcome({ shift, now }: { shift: ShiftHours; now: number }) {
  const format = useFormat();
  const { clockIn, workedMinutes, breakMinutes } = shift;
  const clockOut = shift.clockOut ?? toInstant(now);
  const isLong = isLongShift(shift, toEpochMs(clockOut));
  return (
    <View accessible aria-live="polite" style={styles.outcome}>
      <Text variant="action" centre colour={isLong ? tones.warning.ink : colours.text}>
        {hoursAndMinutes(workedMinutes)} worked
      </Text>
      <Text variant="small" muted centre>
        {dotted(
          format.span(clockIn, clockOut, now),
          breakMinutes > 0 ? onOneLine(`breaks ${hoursAndMinutes(breakMinutes)}`) : 'no breaks',
          isLong && 'over 15 hours',
        )}
      </Text>
    </View>
  );
}

function EndShiftForm({ shift }: { shift: Shift }) {
  const services = useServices();
  const now = useNow();
  const records = useAppStore('records', (state) => state);
  const action = useAction();
  const finish = useFinish(shift, action.errorFor);
  const breaks = useBreakEnds(shift, action.errorFor);

  const mistake = [finish.value, ...breaks.values.map(({ end }) => end)].find(
    (time) => time instanceof Refusal,
  );
  const trueEnd = typeof finish.value === 'string' ? finish.value : undefined;
  const breakEnds = breaks.values.flatMap(({ breakId, end }) =>
    typeof end === 'string' ? { breakId, end } : [],
  );
  const outcomes = mistake
    ? []
    : previewEndShift(records, { shiftId: shift.id, trueEnd, breakEnds }, toInstant(now));

  const form = useOdometerForm({
    action,
    submitLabel: outcomes.length > 1 ? `End as ${outcomes.length} shifts` : 'End shift',
    async onSubmit(odometer) {
      if (mistake) throw mistake;
      await services.shift.endShift(odometer, trueEnd ? toEpochMs(trueEnd) : undefined, breakEnds);
    },
  });

  return (
    <Sheet
      title="End your shift"
      actions={
        <>
          {outcomes.map((outcome) => (
            <Outcome key={outcome.id} shift={outcome} now={now} />
          ))}
          {form.button}
        </>
      }
    >
      {finish.fields}
      {breaks.fields}
      {form.field}
      <SyncCheck />
    </Sheet>
  );
}

/** Turns into the summary once the shift has ended, whether here or by the office. */
export function EndShiftSheet({ shiftId, signsOut }: { shiftId: string; signsOut?: boolean }) {
  const { shift } = useWorkday();
  if (shift?.id === shiftId) return <EndShiftForm shift={shift} />;
  return <ShiftSummarySheet shiftId={shiftId} signsOut={signsOut} />;
}

const styles = StyleSheet.create({
  outcome: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colours.hairline },
});
