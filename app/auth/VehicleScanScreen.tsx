import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { SwitchDriverButton } from '../../components/account/SwitchDriverButton';
import { Chevron } from '../../components/scan/Chevron';
import { Readiness } from '../../components/scan/Readiness';
import { ScanPrompt } from '../../components/scan/ScanPrompt';
import { Screen } from '../../components/shell/Screen';
import { TicketsLink } from '../../components/tickets/TicketsLink';
import { Card } from '../../components/ui/Card';
import { Row, type RowProps } from '../../components/ui/Row';
import { space } from '../../components/ui/theme/tokens';
import { useIsCovered } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useOperator, useWorkday } from '../../hooks/useAppStore';
import { useFormat } from '../../hooks/useFormat';
import { useStack } from '../routes';

function ShiftLink(words: Pick<RowProps, 'title' | 'detail'>) {
  const stack = useStack();
  return (
    <Card style={{ paddingVertical: space.sm }}>
      <Row
        icon="time"
        {...words}
        trailing={<Chevron />}
        onPress={() => stack.navigate('ShiftOnFoot')}
      />
    </Card>
  );
}

export function VehicleScanScreen() {
  const { scanner, now } = useServices();
  const stack = useStack();
  const format = useFormat();
  const { shift } = useWorkday();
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
      {shift && (
        <ShiftLink
          title={`On shift since ${format.when(shift.clockIn, now())}`}
          detail="Breaks and End shift"
        />
      )}
      <ScanPrompt />
      <Readiness />
      {!shift && <ShiftLink title="Your hours and account" />}
      <TicketsLink onPress={() => stack.navigate('TicketsOnFoot')} />
    </Screen>
  );
}
