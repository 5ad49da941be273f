import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../config/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from '../Notice';

export function OfflineBanner(): ReactElement | null {
  if (useIsOnline()) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Notice tone="warning" icon="cloud-off-outline" message="Offline · showing saved data" />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
