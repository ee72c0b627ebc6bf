import { useServices } from '../../contexts/ServicesContext';
import type { Correction, Shift } from '../../domain/records';
import { toEpochMs } from '../../domain/time';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { correctionLines } from '../../utils/correctionWords';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { BreakList } from './BreakList';
import { ShiftFigures } from './ShiftFigures';
import { useVehiclesDriven } from './useVehiclesDriven';

function CorrectionCard({ correction, shift }: { correction: Correction; shift: Shift }) {
  const { now } = useServices();
  const format = useFormat();
  const vehicles = useAppStore('records', (records) => records.vehicles);
  const day = toEpochMs(shift.clockIn);
  return (
    <Card>
      <Row
        icon="create"
        tone="info"
        title="Corrected by the office"
        detail={format.when(correction.at, now())}
      />
      {correctionLines(correction, { format, vehicles, day }).map((line) => (
        <Text key={line} variant="label">
          {line}
        </Text>
      ))}
      <Text variant="small">“{correction.reason}”</Text>
    </Card>
  );
}

export function PastShiftSheet({ shiftId }: { shiftId: string }) {
  const format = useFormat();
  const shift = useAppStore('records', ({ shifts }) => shifts.get(shiftId));
  const driven = useVehiclesDriven([{ id: shiftId }]);

  return (
    <Sheet title={shift ? format.day(shift.clockIn) : 'No longer your shift'}>
      {shift && (
        <>
          <ShiftFigures shift={shift} dayInView={toEpochMs(shift.clockIn)} />
          {shift.corrections?.map((correction) => (
            <CorrectionCard key={correction.id} correction={correction} shift={shift} />
          ))}
          <BreakList breaks={shift.breaks} />
        </>
      )}
      {driven !== '' && <Row icon="skip" title={driven} />}
      <Text variant="small" muted>
        If this is wrong, raise a ticket. The office can correct it.
      </Text>
    </Sheet>
  );
}
