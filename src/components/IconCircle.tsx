import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '../config/colors';
import { radii } from '../config/layout';

import { Icon, type IconName } from './Icon';

export function IconCircle({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.circle, { backgroundColor: background }]}>
      <Icon name={icon} size={20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
});
