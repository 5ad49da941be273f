import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../config/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStoreState } from '../../hooks/useStoreState';
import { Notice } from '../Notice';

export function OfflineBanner(): ReactElement | null {
  const isSignedIn = useStoreState(state => state.signIn.status === 'signedIn');
  if (useIsOnline()) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        message={isSignedIn ? 'Offline · showing saved data' : 'Offline · check your connection'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
