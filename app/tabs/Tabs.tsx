import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useTicketsWaiting } from '../../components/tickets/useTickets';
import { TabDock } from '../../components/ui/TabDock';
import { guardScreen } from '../guardScreen';
import { MapScreen } from './MapScreen';
import { ShiftScreen } from './ShiftScreen';
import { TasksScreen } from './TasksScreen';
import { TicketsScreen } from './TicketsScreen';

const ICONS = { Tasks: 'list', Map: 'map', Tickets: 'chatbubbles', Shift: 'time' } as const;

const Tab = createBottomTabNavigator<Record<keyof typeof ICONS, undefined>>();

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
      tabBar={(props) => <TabDock {...props} icons={ICONS} />}
    >
      <Tab.Screen name="Tasks" component={TasksScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen
        name="Tickets"
        component={TicketsScreen}
        options={{ tabBarBadge: useTicketsWaiting() }}
      />
      <Tab.Screen name="Shift" component={ShiftScreen} />
    </Tab.Navigator>
  );
}
