import type { ReactElement } from 'react';

import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { NoteDraftProvider } from '../components/notes/NoteDraftProvider';
import { QueryFallback } from '../components/states/QueryFallback';
import { CardSkeleton } from '../components/states/Skeleton';
import { TextButton } from '../components/TextButton';
import { UploadIndicator } from '../components/uploads/UploadIndicator';
import { UploadProvider } from '../components/uploads/UploadProvider';
import { MeContext, useMeQuery } from '../hooks/queries/me';
import { useServices } from '../hooks/useServices';
import { TimeZonePrompt } from '../screens/profile/TimeZonePrompt';

import { NavigationRoot } from './NavigationRoot';
import { NotificationListener } from './NotificationListener';
import { SignedInStack } from './SignedInStack';

export function SignedInNavigator(): ReactElement {
  const { account } = useServices();
  const meQuery = useMeQuery();

  if (!meQuery.data) {
    return (
      <Screen hasGlow>
        <ScrollContent>
          <QueryFallback
            query={meQuery}
            skeleton={<CardSkeleton cardCount={3} bodyHeight={64} />}
          />
          {!meQuery.isFetching && <TextButton label="Sign out" onPress={account.signOut} />}
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <MeContext value={meQuery.data}>
      <UploadProvider>
        <NoteDraftProvider>
          {/* A new status discards the navigation history and opens that status's entry route. */}
          <NavigationRoot key={meQuery.data.status}>
            <SignedInStack />
            <UploadIndicator />
            <NotificationListener />
            <TimeZonePrompt />
          </NavigationRoot>
        </NoteDraftProvider>
      </UploadProvider>
    </MeContext>
  );
}
