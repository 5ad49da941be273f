import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { Screen } from '../components/layout/Screen';
import { EmptyState } from '../components/states/EmptyState';
import { useServices } from '../hooks/useServices';
import { useStoreState } from '../hooks/useStoreState';

import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator(): ReactElement | null {
  const { account } = useServices();
  const status = useStoreState(state => state.signIn.status);

  switch (status) {
    case 'restoring':
      return null;
    case 'signedOut':
      return <SignedOutNavigator />;
    case 'signedIn':
      return <SignedInNavigator />;
    case 'failed':
      return (
        <Screen>
          <EmptyState
            icon="lock-alert-outline"
            tone="error"
            title="We couldn't open your account"
            message="Your phone's secure storage didn't respond."
          >
            <Button label="Try again" onPress={account.restore} />
            <Button label="Sign out" variant="secondary" onPress={account.signOut} />
          </EmptyState>
        </Screen>
      );
  }
}
