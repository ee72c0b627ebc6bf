import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { needsSettling } from '../domain/workday';
import { useOperator, useWorkday } from '../hooks/useAppStore';
import { useFromTime } from '../hooks/useNow';
import { LongShiftScreen } from './auth/LongShiftScreen';
import { SignInScreen } from './auth/SignInScreen';
import { VehicleScanScreen } from './auth/VehicleScanScreen';
import { guardScreen } from './guardScreen';
import type { Routes } from './routes';
import { ShiftScreen } from './tabs/ShiftScreen';
import { Tabs } from './tabs/Tabs';
import { ManualWeightScreen } from './tasks/ManualWeightScreen';
import { NewTaskScreen } from './tasks/NewTaskScreen';
import { ScanBinScreen } from './tasks/ScanBinScreen';
import { SignatureScreen } from './tasks/SignatureScreen';
import { TaskScreen } from './tasks/TaskScreen';
import { WeighbridgeScreen } from './tasks/WeighbridgeScreen';
import { NewTicketScreen } from './tickets/NewTicketScreen';
import { TicketScreen } from './tickets/TicketScreen';

const Stack = createNativeStackNavigator<Routes>();

/** One route for all three, so that losing the vehicle never closes a form open on top of it. */
function Home() {
  const workday = useWorkday();
  const { shift, session } = workday;
  const isUnsettled = useFromTime((now) => needsSettling(workday, now));
  if (shift && isUnsettled) return <LongShiftScreen shift={shift} />;
  return session ? <Tabs /> : <VehicleScanScreen />;
}

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
      {useOperator() ? (
        <>
          <Stack.Screen name="Home" component={Home} />
          <Stack.Screen name="ShiftOnFoot" component={ShiftScreen} />
          <Stack.Screen name="Task" component={TaskScreen} />
          <Stack.Screen name="NewTask" component={NewTaskScreen} />
          <Stack.Screen name="ScanBin" component={ScanBinScreen} />
          {/* A stroke to the right must not count as a swipe back. */}
          <Stack.Screen
            name="Signature"
            component={SignatureScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Weighbridge" component={WeighbridgeScreen} />
          <Stack.Screen name="ManualWeight" component={ManualWeightScreen} />
          <Stack.Screen name="NewTicket" component={NewTicketScreen} />
          <Stack.Screen name="Ticket" component={TicketScreen} />
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
