import { useOverlay } from '../../contexts/OverlayContext';
import { pastShifts } from '../../domain/pastShifts';
import { toEpochMs } from '../../domain/time';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { hoursAndMinutes } from '../../utils/format';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { colours } from '../ui/theme/tokens';
import { PastShiftSheet } from './PastShiftSheet';

export function RecentHours() {
  const overlay = useOverlay();
  const format = useFormat();
  const now = useNow();
  const all = useAppStore('records', (records) => records.shifts);
  const shifts = pastShifts(all, now);
  const total = shifts.reduce((sum, { workedMinutes }) => sum + workedMinutes, 0);

  return (
    <Card style={{ gap: 0 }}>
      <Row
        strong
        title="Last 14 days"
        trailing={shifts.length > 1 && <Text variant="strong">{hoursAndMinutes(total)}</Text>}
      />
      {shifts.map(({ id, clockIn, clockOut, workedMinutes, corrections, void: isVoid }) => {
        const span = format.span(clockIn, clockOut, toEpochMs(clockIn));
        const detail = corrections?.length ? `${span}\nCorrected by the office` : span;
        return (
          <Row
            key={id}
            title={format.day(clockIn)}
            detail={isVoid ? 'Cancelled by the office' : detail}
            trailing={
              <Text variant="label" colour={colours.accent}>
                {hoursAndMinutes(workedMinutes)}
              </Text>
            }
            onPress={() => overlay.open(<PastShiftSheet shiftId={id} />)}
          />
        );
      })}
      {shifts.length === 0 && (
        <Text variant="small" muted>
          Each shift is listed here once it has ended.
        </Text>
      )}
    </Card>
  );
}
