import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { SwitchDriverButton } from '../../components/account/SwitchDriverButton';
import { Readiness } from '../../components/scan/Readiness';
import { SetbackPanel } from '../../components/scan/SetbackPanel';
import { TagTarget } from '../../components/scan/TagTarget';
import { VehiclePicker } from '../../components/scan/VehiclePicker';
import { Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Icon } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { colours, space } from '../../components/ui/theme/tokens';
import { useIsCovered } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useAppStore, useOperator, useWorkday } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { whySessionEnded } from '../../utils/sessionWords';
import { useStack } from '../routes';

/** For a driver whose hours are running without a vehicle. */
function RunningShift() {
  const stack = useStack();
  const format = useFormat();
  const now = useServices().now();
  const { shift, lastSession, vehicle } = useWorkday();
  if (!shift) return null;

  return (
    <>
      {vehicle && lastSession && lastSession.endedBy !== 'driver' && (
        <Notice
          tone="warning"
          title={`${whySessionEnded(lastSession, vehicle)} at ${format.when(lastSession.endAt ?? lastSession.startAt, now)}`}
          detail="Your hours and work are kept. Scan a vehicle to start tracking again."
        />
      )}
      <Card style={{ paddingVertical: space.sm }}>
        <Row
          icon="time"
          title={`On shift since ${format.when(shift.clockIn, now)}`}
          detail="Breaks and End shift"
          trailing={<Icon name="chevron-forward" colour={colours.muted} />}
          onPress={() => stack.navigate('ShiftOnFoot')}
        />
      </Card>
    </>
  );
}

function Prompt() {
  const { device } = useServices();
  const action = useAction();
  const { nfc, activity, setback } = useAppStore('scan', (scan) => scan);
  const clocksIn = useWorkday().shift === null;
  const consequence = `${clocksIn ? 'This clocks you in. ' : ''}The office sees your position until you leave the vehicle.`;

  if (activity === 'checking')
    return (
      <EmptyState picture={<TagTarget busy />} title="Checking the vehicle…" text={consequence} />
    );
  if (setback) return <SetbackPanel setback={setback} />;
  if (nfc === 'unsupported') return <VehiclePicker consequence={consequence} />;
  if (nfc === 'off') {
    return (
      <EmptyState
        picture="radio-outline"
        tone="warning"
        title="NFC is switched off"
        text="Switch it on, then hold your phone to the cab tag."
      >
        <Button
          label="Open NFC settings"
          onPress={() => action.run(() => device.nfc.openSettings())}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      picture={<TagTarget busy={false} />}
      title="Hold your phone to the cab tag"
      text={consequence}
    />
  );
}

export function VehicleScanScreen() {
  const { scanner } = useServices();
  // A phone left by the tag must not clock in again behind the summary of the shift just ended.
  const [isFocused, isCovered] = [useIsFocused(), useIsCovered()];
  useEffect(
    () => (isFocused && !isCovered ? scanner.open() : undefined),
    [scanner, isFocused, isCovered],
  );

  return (
    <Screen
      title="Scan vehicle"
      subtitle={`Signed in as ${useOperator()?.name}`}
      action={<SwitchDriverButton />}
    >
      <RunningShift />
      <Prompt />
      <Readiness />
    </Screen>
  );
}
