import type { ReactElement } from 'react';

import { AccountLinks } from '../../components/account/AccountLinks';
import { Card } from '../../components/Card';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/ListRow';
import { NotificationPermissionRow } from '../../components/notifications/NotificationPermissionRow';
import type { ScreenProps } from '../../types/routes';

import { AccountSummary } from './AccountSummary';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  return (
    <Screen hasGlow header={<NavigationHeader title="Account" />}>
      <ScrollContent>
        <AccountSummary />
        <Card isList>
          <ListRow
            icon="bell-outline"
            title="Notifications"
            onPress={() => navigation.navigate('Notifications')}
          />
          <NotificationPermissionRow />
        </Card>
        <AccountLinks />
      </ScrollContent>
    </Screen>
  );
}
