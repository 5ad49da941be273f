import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors } from '../../config/colors';
import { radii } from '../../config/layout';
import { ActionGradient } from '../ActionGradient';

/** Decorative. `progress` is from 0 to 1. */
export function ProgressBar({ progress }: { progress: number }): ReactElement {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${progress * 100}%` }]}>
        <ActionGradient />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 4,
    borderRadius: radii.capsule,
    backgroundColor: applyOpacity(colors.text, 0.2),
  },
  fill: { height: '100%', borderRadius: radii.capsule, overflow: 'hidden' },
});
