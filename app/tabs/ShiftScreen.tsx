import { useEffect, useState } from 'react';

import { AccountCard } from '../../components/account/AccountCard';
import { Screen } from '../../components/shell/Screen';
import { BreakList } from '../../components/shift/BreakList';
import { EndShiftSheet } from '../../components/shift/EndShiftSheet';
import { RecentHours } from '../../components/shift/RecentHours';
import { ShiftFigures } from '../../components/shift/ShiftFigures';
import { StillOnBreakSheet } from '../../components/shift/StillOnBreakSheet';
import { VehicleCard } from '../../components/shift/VehicleCard';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { Button } from '../../components/ui/Button';
import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import type { Shift } from '../../domain/records';
import { openBreak } from '../../domain/shifts';
import { useAction } from '../../hooks/useAction';
import { useOperator, useWorkday } from '../../hooks/useAppStore';
import { useDroveOffAt } from '../../hooks/useShiftQuestions';
import { useStack } from '../routes';

function OpenShift({ shift }: { shift: Shift }) {
  const services = useServices();
  const overlay = useOverlay();
  const action = useAction();
  const { session, vehicle } = useWorkday();
  const droveOffAt = useDroveOffAt();
  const resting = openBreak(shift);
  const toggleBreak = () =>
    droveOffAt
      ? overlay.open(<StillOnBreakSheet droveOffAt={droveOffAt} />)
      : action.run(resting ? services.shift.endBreak : services.shift.startBreak);

  return (
    <>
      <ShiftFigures shift={shift} />
      <Button
        icon={resting ? 'play' : 'cafe'}
        label={resting ? 'End break' : 'Start break'}
        disabled={action.busy}
        onPress={toggleBreak}
      />
      <Button
        kind="danger"
        icon="stop"
        label="End shift"
        onPress={() => overlay.open(<EndShiftSheet shiftId={shift.id} />)}
      />
      {session && vehicle && <VehicleCard session={session} vehicle={vehicle} />}
      <BreakList breaks={shift.breaks} />
    </>
  );
}

/** A tab while a vehicle is held, and a screen above Vehicle Scan while none is. */
export function ShiftScreen() {
  const stack = useStack();
  const operator = useOperator();
  const { shift, session } = useWorkday();
  const [cameOnShift] = useState(shift !== null);
  useEffect(() => {
    if (cameOnShift && !shift && stack.canGoBack()) stack.goBack();
  }, [cameOnShift, shift, stack]);

  return (
    <Screen
      title={shift ? 'Shift' : 'Your hours'}
      subtitle={operator?.name}
      back={!session}
      action={<SyncBadge />}
    >
      {shift && <OpenShift shift={shift} />}
      <RecentHours />
      <AccountCard />
    </Screen>
  );
}
