import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { View } from 'react-native';

import { CabTagWatch } from '../components/scan/CabTagWatch';
import { useOverlay } from '../contexts/OverlayContext';
import { useServices } from '../contexts/ServicesContext';
import { useOperator, useWorkday } from '../hooks/useAppStore';
import { useShiftDoubt } from '../hooks/useShiftQuestions';
import { SignInScreen } from './auth/SignInScreen';
import { StillWorkingScreen } from './auth/StillWorkingScreen';
import { VehicleScanScreen } from './auth/VehicleScanScreen';
import { guardScreen } from './guardScreen';
import type { Routes, ScreenProps } from './routes';
import { ShiftScreen } from './tabs/ShiftScreen';
import { Tabs } from './tabs/Tabs';
import { TicketsScreen } from './tabs/TicketsScreen';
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
function Home({ navigation }: ScreenProps<'Home'>) {
  const { shift, session } = useWorkday();
  const doubt = useShiftDoubt();
  const vehicleId = session?.vehicleId;
  // A vehicle taken from another screen opens at its own task list.
  useEffect(() => {
    if (vehicleId && !navigation.isFocused()) navigation.popToTop();
  }, [vehicleId, navigation]);

  if (shift && doubt) return <StillWorkingScreen shift={shift} doubt={doubt} />;
  return session ? <Tabs key={vehicleId} /> : <VehicleScanScreen />;
}

function Screens() {
  const overlay = useOverlay();
  const isSignedIn = useOperator() !== null;
  // A driver who is locked out must not be left with a sheet of their records.
  useEffect(() => {
    if (!isSignedIn) overlay.close();
  }, [isSignedIn, overlay]);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Home" component={Home} />
          <Stack.Screen name="ShiftOnFoot" component={ShiftScreen} />
          <Stack.Screen name="TicketsOnFoot" component={TicketsScreen} />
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

export function RootStack() {
  const { noteTap } = useServices();
  const overhearTap = () => {
    noteTap();
    return false;
  };
  return (
    <View style={{ flex: 1 }} onStartShouldSetResponderCapture={overhearTap}>
      <Screens />
      <CabTagWatch />
    </View>
  );
}
