import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Image } from 'expo-image';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { colors } from '../config/colors';
import { paperTheme } from '../config/themes';
import { fontSources } from '../config/typography';
import { ServicesContext, useServices } from '../hooks/useServices';
import { useStoreState } from '../hooks/useStoreState';
import { createAppServices } from '../services/createAppServices';
import type { PlatformServices } from '../types/services/platform';

import { ToastHost } from './overlays/ToastHost';
import { ErrorBoundary } from './states/ErrorBoundary';

interface AppProvidersProps {
  platform: PlatformServices;
  children: ReactNode;
}

export function AppProviders({ platform, children }: AppProvidersProps): ReactElement {
  const [services] = useState(() => createAppServices(platform));
  const [areFontsLoaded, fontError] = useFonts(fontSources);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={services.store}>
              <QueryClientProvider client={services.queryClient}>
                <ServiceLifecycle />
                <PaperProvider theme={paperTheme}>
                  {/* Cached data may be what a screen failed to render. */}
                  <ErrorBoundary onReset={() => services.queryClient.clear()}>
                    {(areFontsLoaded || fontError) && children}
                  </ErrorBoundary>
                  <ToastHost />
                </PaperProvider>
              </QueryClientProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ServiceLifecycle(): null {
  const { account, connection, events } = useServices();
  const accountId = useStoreState(state => state.signIn.accountId);

  useEffect(() => void account.restore(), [account]);
  // The image cache may hold applicants' portfolios and support screenshots.
  useEffect(() => account.onSignOut(() => void Image.clearDiskCache()), [account]);
  useEffect(() => connection.start(), [connection]);
  useEffect(() => (accountId ? events.start() : undefined), [accountId, events]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return null;
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
