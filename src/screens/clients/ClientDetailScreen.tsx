import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { QueryContent } from '../../components/states/QueryContent';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { useBeautyProfile, useClientDetail, useClientHistory } from '../../hooks/queries/clients';
import type { ScreenProps } from '../../types/routes';

import { BeautyProfileSection } from './BeautyProfileSection';
import { BlockedClientRow } from './BlockedClientRow';
import { ClientActions } from './ClientActions';
import { ClientOverview } from './ClientOverview';
import { HistoryCard } from './HistoryCard';
import { NextSessionCard } from './NextSessionCard';

export function ClientDetailScreen({ route }: ScreenProps<'ClientDetail'>): ReactElement {
  const { clientId } = route.params;
  // All three start together, so the screen fills after one round trip.
  const clientQuery = useClientDetail(clientId);
  const profileQuery = useBeautyProfile(clientId);
  const historyQuery = useClientHistory(clientId);
  const previousNotes = historyQuery.data?.find(entry => entry.privateNotes)?.privateNotes;
  const actions = clientQuery.data && <ClientActions client={clientQuery.data} />;

  return (
    <Screen hasGlow header={<NavigationHeader action={actions} />}>
      <QueryContent query={clientQuery}>
        {client => (
          <PagedList
            query={historyQuery}
            items={historyQuery.data}
            renderItem={({ item }) => <HistoryCard entry={item} />}
            ListHeaderComponent={
              <Column gap={10} style={styles.header}>
                <ClientOverview client={client} />
                {client.nextSession && (
                  <NextSessionCard session={client.nextSession} previousNotes={previousNotes} />
                )}
                {client.isBlocked && (
                  <Card isList>
                    <BlockedClientRow
                      client={client}
                      title="Blocked"
                      subtitle="No requests or messages"
                    />
                  </Card>
                )}
                <BeautyProfileSection clientId={clientId} query={profileQuery} />
                <SectionHeader title="History" />
              </Column>
            }
            skeleton={
              <Skeleton>
                <SkeletonBlock height={96} />
                <SkeletonBlock height={96} />
              </Skeleton>
            }
            emptyState={
              <Card>
                <AppText color="secondary">
                  After your first session together, its notes and products appear here.
                </AppText>
              </Card>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: 10 },
});
