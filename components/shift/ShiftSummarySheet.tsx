import { useOverlay } from '../../contexts/OverlayContext';
import { sortedBy, where } from '../../domain/collections';
import { toEpochMs } from '../../domain/time';
import { useAppStore } from '../../hooks/useAppStore';
import { counted, dotted } from '../../utils/format';
import { OfflineWarning, useSignOut } from '../account/signingOut';
import { SyncCheck } from '../sync/SyncCheck';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { ShiftFigures } from './ShiftFigures';
import { useVehiclesDriven } from './useVehiclesDriven';

/** `signsOut` is for a driver who ended the shift on their way to signing out. */
export function ShiftSummarySheet({ shiftId, signsOut }: { shiftId: string; signsOut?: boolean }) {
  const overlay = useOverlay();
  const signOut = useSignOut();
  const { shifts, tasks } = useAppStore('records', (records) => records);
  const parts = sortedBy(
    where(shifts, ({ id, splitFrom }) => id === shiftId || splitFrom === shiftId),
    ({ clockIn }) => clockIn,
  );
  const [first] = parts;
  const finished = where(
    tasks,
    (task) => task.finishedBy === first?.operatorId && task.finishedAt! >= first.clockIn,
  );
  const failed = finished.filter(({ status }) => status === 'failed').length;

  return (
    <Sheet
      title="Shift ended"
      actions={
        <>
          {!signsOut && <Button label="Done" onPress={overlay.close} />}
          <Button kind={signsOut ? 'main' : 'plain'} label="Done and sign out" onPress={signOut} />
        </>
      }
    >
      {parts.map((part) => (
        <ShiftFigures key={part.id} shift={part} dayInView={toEpochMs(parts.at(-1)!.clockIn)} />
      ))}
      <OfflineWarning />
      <Card>
        <Row
          icon="checkmark-done"
          title={dotted(
            `${counted(finished.length - failed, 'task')} completed`,
            failed > 0 && `${failed} failed`,
          )}
          detail={useVehiclesDriven(parts)}
        />
      </Card>
      <SyncCheck />
    </Sheet>
  );
}
