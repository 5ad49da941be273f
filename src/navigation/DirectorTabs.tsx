import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { DirectorAccountScreen } from '../screens/account/DirectorAccountScreen';
import { ProsScreen } from '../screens/director/ProsScreen';
import { QueueScreen } from '../screens/director/QueueScreen';
import { SupportInboxScreen } from '../screens/support/SupportInboxScreen';
import type { DirectorTabRoutes } from '../types/routes';

import { buildTabOptions, CapsuleTabBar } from './CapsuleTabBar';

const Tab = createBottomTabNavigator<DirectorTabRoutes>();

export function DirectorTabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={props => <CapsuleTabBar {...props} />}>
      <Tab.Screen
        name="Queue"
        component={QueueScreen}
        options={buildTabOptions('inbox-full', 'inbox-full-outline')}
      />
      <Tab.Screen
        name="Pros"
        component={ProsScreen}
        options={buildTabOptions('account-star', 'account-star-outline')}
      />
      <Tab.Screen
        name="SupportInbox"
        component={SupportInboxScreen}
        options={{
          ...buildTabOptions('message-question', 'message-question-outline'),
          title: 'Support',
        }}
      />
      <Tab.Screen
        name="DirectorAccount"
        component={DirectorAccountScreen}
        options={{
          ...buildTabOptions('account-circle', 'account-circle-outline'),
          title: 'Account',
        }}
      />
    </Tab.Navigator>
  );
}
