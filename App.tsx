import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { AppProviders } from './src/components/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { PlatformServices } from './src/types/services/platform';

export function App({ services }: { services: PlatformServices }): ReactElement {
  return (
    <AppProviders platform={services}>
      <StatusBar barStyle="light-content" />
      <RootNavigator />
    </AppProviders>
  );
}
