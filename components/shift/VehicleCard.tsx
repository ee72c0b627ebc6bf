import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import type { Vehicle, VehicleSession } from '../../domain/records';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { ODOMETER_UNIT_LABELS, VEHICLE_TYPE_LABELS } from '../../utils/labels';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Toggle } from '../ui/Toggle';
import { LeaveVehicleSheet, StartOdometerSheet } from './VehicleSheets';

export function VehicleCard({ session, vehicle }: { session: VehicleSession; vehicle: Vehicle }) {
  const { proximity } = useServices();
  const overlay = useOverlay();
  const format = useFormat();
  const yardMode = useAppStore('proximity', (state) => state.yardMode);
  const { startOdometer } = session;
  const verb = startOdometer === null ? 'Add' : 'Edit';

  return (
    <Card>
      <Row
        strong
        icon="skip"
        title={vehicle.registration}
        detail={VEHICLE_TYPE_LABELS[vehicle.type]}
      />
      <Row
        strong
        icon="speedometer"
        title="Start reading"
        detail={
          startOdometer === null
            ? 'Optional'
            : `${format.number(startOdometer)} ${ODOMETER_UNIT_LABELS[vehicle.odometerUnit]}`
        }
        trailing={
          <Button
            kind="link"
            label={verb}
            aria-label={`${verb} start reading`}
            onPress={() => overlay.open(<StartOdometerSheet />)}
          />
        }
      />
      <Toggle
        icon="people"
        title="Yard mode"
        detail="Warns of staff nearby, even when parked"
        on={yardMode}
        onChange={proximity.setYardMode}
      />
      <Button
        kind="plain"
        icon="exit-outline"
        label="Leave vehicle"
        onPress={() => overlay.open(<LeaveVehicleSheet />)}
      />
    </Card>
  );
}
