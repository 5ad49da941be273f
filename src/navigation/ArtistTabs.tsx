import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { usePendingRequests } from '../hooks/queries/bookings';
import { RequestsScreen } from '../screens/bookings/RequestsScreen';
import { ScheduleScreen } from '../screens/bookings/ScheduleScreen';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import type { ArtistTabRoutes } from '../types/routes';

import { buildTabOptions, CapsuleTabBar } from './CapsuleTabBar';

const Tab = createBottomTabNavigator<ArtistTabRoutes>();

export function ArtistTabs(): ReactElement {
  const requestCount = usePendingRequests().data?.length;
  return (
    <Tab.Navigator tabBar={props => <CapsuleTabBar {...props} />}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={buildTabOptions('home-variant', 'home-variant-outline')}
      />
      <Tab.Screen
        name="Requests"
        component={RequestsScreen}
        options={{
          ...buildTabOptions('inbox-arrow-down', 'inbox-arrow-down-outline'),
          tabBarBadge: requestCount,
        }}
      />
      <Tab.Screen
        name="Schedule"
        component={ScheduleScreen}
        options={buildTabOptions('calendar-blank', 'calendar-blank-outline')}
      />
      <Tab.Screen
        name="Clients"
        component={ClientsScreen}
        options={buildTabOptions('account-multiple', 'account-multiple-outline')}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={buildTabOptions('account-circle', 'account-circle-outline')}
      />
    </Tab.Navigator>
  );
}
