import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Picture } from '../../components/Picture';
import { colors } from '../../config/colors';
import { radii } from '../../config/layout';
import { usePortfolio } from '../../hooks/queries/portfolio';

const MAX_CARD_HEIGHT = 164;
const CARD_ASPECT_RATIO = 0.75;
// Back to front. `side` is -1 for the left card and 1 for the right one.
const CARDS = [
  { imageIndex: 1, side: -1 },
  { imageIndex: 2, side: 1 },
  { imageIndex: 0, side: 0 },
];

/** Her first three pictures, fanned out with the cover in front. Decorative. */
export function PortfolioFan(): ReactElement {
  const images = usePortfolio().data;
  const height = Math.min(MAX_CARD_HEIGHT, useWindowDimensions().height * 0.2);
  const width = height * CARD_ASPECT_RATIO;

  return (
    <View aria-hidden style={[styles.fan, { height: height * 1.14 }]}>
      {CARDS.map(({ imageIndex, side }) => {
        const image = images?.[imageIndex];
        const transform = [
          { translateX: side * width * 0.54 },
          { translateY: Math.abs(side) * height * 0.09 },
          { rotate: `${side * 12}deg` },
        ];
        return (
          <View key={imageIndex} style={[styles.card, { width, height, transform }]}>
            {image && <Picture source={image.thumbnailUrl} style={styles.picture} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignItems: 'center' },
  card: {
    position: 'absolute',
    borderRadius: radii.picture,
    backgroundColor: colors.raised,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  picture: { flex: 1, borderRadius: radii.picture },
});
