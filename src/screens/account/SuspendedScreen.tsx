import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { useMe, useMeQuery } from '../../hooks/queries/me';
import type { ScreenProps } from '../../types/routes';

export function SuspendedScreen({ navigation }: ScreenProps<'Suspended'>): ReactElement {
  const { suspensionReason } = useMe();
  const { refetch } = useMeQuery();

  return (
    <Screen hasGlow>
      <ScrollContent
        onRefresh={refetch}
        footer={<Button label="Contact support" onPress={() => navigation.navigate('Support')} />}
      >
        <EmptyState
          icon="pause-circle-outline"
          tone="warning"
          title="Your account is suspended"
          message="Clients can't find or book you for now, and your upcoming sessions were cancelled."
        />
        {suspensionReason ? (
          <Card accessible>
            <Column gap={4}>
              <AppText variant="status" color="warning">
                From the beauty director
              </AppText>
              <AppText>{suspensionReason}</AppText>
            </Column>
          </Card>
        ) : null}
        <Card isList>
          <ListRow
            icon="account-circle-outline"
            title="Account"
            onPress={() => navigation.navigate('Account')}
          />
          <ListRow
            icon="hand-heart-outline"
            title="Community guidelines"
            onPress={() => navigation.navigate('Guidelines')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
