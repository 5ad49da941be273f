import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { looks } from '../../assets/looks';
import { Picture } from '../../components/Picture';
import { Column } from '../../components/Stack';
import { gradients } from '../../config/colors';
import { radii } from '../../config/layout';

const COLUMNS = [
  { offset: 0, portraits: [looks[2], looks[3], looks[8]] },
  { offset: -32, portraits: [looks[0], looks[1], looks[6]] },
  { offset: 12, portraits: [looks[4], looks[5], looks[7]] },
];

export function PortraitCollage({ height }: { height: number }): ReactElement {
  const width = useWindowDimensions().width * 0.41;
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <View style={styles.columns}>
        {COLUMNS.map(({ offset, portraits }) => (
          <Column key={offset} gap={10} style={{ marginTop: offset }}>
            {portraits.map((portrait, index) => (
              <Picture key={index} source={portrait} style={[styles.portrait, { width }]} />
            ))}
          </Column>
        ))}
      </View>
      <LinearGradient colors={gradients.fadeFromScrim} style={[styles.fade, styles.topFade]} />
      <LinearGradient
        colors={gradients.fadeToBackground}
        locations={[0, 0.9]}
        style={[styles.fade, styles.bottomFade]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', overflow: 'hidden' },
  columns: { flexDirection: 'row', gap: 10, marginTop: -12, transform: [{ rotate: '-7deg' }] },
  portrait: { aspectRatio: 0.76, borderRadius: radii.picture },
  fade: { position: 'absolute', left: 0, right: 0 },
  topFade: { top: 0, height: 90 },
  bottomFade: { bottom: 0, height: '42%' },
});
