import { useEffect } from 'react';

import { SignOutSheet } from '../../components/account/SignOutSheet';
import { Screen } from '../../components/shell/Screen';
import { BreakList } from '../../components/shift/BreakList';
import { EndShiftSheet } from '../../components/shift/EndShiftSheet';
import { ShiftFigures } from '../../components/shift/ShiftFigures';
import { VehicleCard } from '../../components/shift/VehicleCard';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { Button } from '../../components/ui/Button';
import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { openBreak } from '../../domain/shifts';
import { useAction } from '../../hooks/useAction';
import { useOperator, useWorkday } from '../../hooks/useAppStore';
import { useStack } from '../routes';

/** A tab while a vehicle is held, and a screen above Vehicle Scan while none is. */
export function ShiftScreen() {
  const services = useServices();
  const stack = useStack();
  const overlay = useOverlay();
  const action = useAction({ changesItsButton: true });
  const operator = useOperator();
  const { shift, session, vehicle } = useWorkday();
  useEffect(() => {
    if (!shift && stack.canGoBack()) stack.goBack();
  }, [shift, stack]);
  if (!shift) return null;
  const resting = openBreak(shift);

  return (
    <Screen title="Shift" subtitle={operator?.name} back={!session} action={<SyncBadge />}>
      <ShiftFigures shift={shift} />
      <Button
        icon={resting ? 'play' : 'cafe'}
        label={resting ? 'End break' : 'Start break'}
        disabled={action.busy}
        onPress={() => action.run(resting ? services.shift.endBreak : services.shift.startBreak)}
      />
      <Button
        kind="danger"
        icon="stop"
        label="End shift"
        onPress={() => overlay.open(<EndShiftSheet shiftId={shift.id} />)}
      />
      {session && vehicle && <VehicleCard session={session} vehicle={vehicle} />}
      <BreakList breaks={shift.breaks} />
      <Button
        kind="link"
        icon="log-out-outline"
        label="Sign out"
        onPress={() => overlay.open(<SignOutSheet />)}
      />
    </Screen>
  );
}
