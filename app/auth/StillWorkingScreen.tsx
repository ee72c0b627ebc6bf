import { SwitchDriverButton } from '../../components/account/SwitchDriverButton';
import { Screen } from '../../components/shell/Screen';
import { EndShiftSheet } from '../../components/shift/EndShiftSheet';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import type { Doubt } from '../../domain/forgottenShift';
import type { Shift } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useOperator } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { ago } from '../../utils/format';

const TITLES: Record<Doubt, string> = {
  long_shift: 'Your shift is over 15 hours',
  no_vehicle: 'You left your vehicle hours ago',
  idle: 'Your shift is still running',
};

export function StillWorkingScreen({ shift, doubt }: { shift: Shift; doubt: Doubt }) {
  const services = useServices();
  const overlay = useOverlay();
  const action = useAction();
  const format = useFormat();
  const now = useNow();

  return (
    <Screen
      title="Still working?"
      subtitle={useOperator()?.name}
      action={<SwitchDriverButton />}
      footer={
        <>
          <Button
            label="End that shift"
            onPress={() => overlay.open(<EndShiftSheet shiftId={shift.id} />)}
          />
          <Button
            kind="plain"
            label="I am still working it"
            onPress={() => action.run(services.shift.confirmStillWorking)}
          />
        </>
      }
    >
      <EmptyState
        picture="time"
        tone="warning"
        title={TITLES[doubt]}
        text={`You clocked in ${ago(shift.clockIn, now)} (${format.when(shift.clockIn, now)}). If you forgot to clock out, end it with the time you really finished.`}
      />
    </Screen>
  );
}
