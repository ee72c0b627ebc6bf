import { where } from '../../domain/collections';
import { useAppStore } from '../../hooks/useAppStore';
import { counted, dotted } from '../../utils/format';
import { SyncCheck } from '../sync/SyncCheck';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { ShiftFigures } from './ShiftFigures';

export function ShiftSummarySheet({ shiftId, onDone }: { shiftId: string; onDone(): void }) {
  const { shifts, sessions, vehicles, tasks } = useAppStore('records', (records) => records);
  const shift = shifts.get(shiftId);
  const driven = where(sessions, (session) => session.shiftId === shiftId).map(
    ({ vehicleId }) => vehicles.get(vehicleId)?.registration,
  );
  const finished = where(
    tasks,
    (task) => task.finishedBy === shift?.operatorId && task.finishedAt! >= shift.clockIn,
  );
  const failed = finished.filter(({ status }) => status === 'failed').length;

  return (
    <Sheet title="Shift ended" actions={<Button label="Done" onPress={onDone} />}>
      {shift && <ShiftFigures shift={shift} />}
      <Card>
        <Row
          icon="checkmark-done"
          title={dotted(
            `${counted(finished.length - failed, 'task')} completed`,
            failed > 0 && `${failed} failed`,
          )}
          detail={dotted(...new Set(driven))}
        />
      </Card>
      <SyncCheck />
    </Sheet>
  );
}
