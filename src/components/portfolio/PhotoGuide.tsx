import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { looks } from '../../assets/looks';
import { applyOpacity, colors } from '../../config/colors';
import { radii } from '../../config/layout';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../overlays/Sheet';
import { Picture } from '../Picture';
import { Column, Row } from '../Stack';
import { TextButton } from '../TextButton';

interface Example {
  label: string;
  source: number;
  /** Drawn over the picture, to imitate a fault. */
  tint?: string;
  blurRadius?: number;
}

const GOOD_EXAMPLES: Example[] = [
  { label: 'Natural light', source: looks[0] },
  { label: 'Close and sharp', source: looks[3] },
  { label: 'Many skin tones', source: looks[2] },
];
const BAD_EXAMPLES: Example[] = [
  { label: 'Too dark', source: looks[7], tint: applyOpacity(colors.black, 0.7) },
  { label: 'Blurry', source: looks[5], blurRadius: 4 },
  { label: 'Filtered', source: looks[8], tint: applyOpacity(colors.accent, 0.55) },
];

/** A line with `caption` and a link to the do and don't examples. */
export function PhotoGuide({ caption }: { caption: string }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <Row style={styles.line}>
      <AppText variant="caption" style={styles.caption}>
        {caption}
      </AppText>
      <TextButton label="Photo guide" onPress={() => setIsVisible(true)} />
      <Sheet isVisible={isVisible} title="Photo guide" onClose={() => setIsVisible(false)}>
        <ExampleRow title="Do" examples={GOOD_EXAMPLES} isGood />
        <ExampleRow title="Don't" examples={BAD_EXAMPLES} isGood={false} />
        <AppText variant="caption">
          Share only your own work, with your model's permission. We remove location data from every
          picture.
        </AppText>
        <Button label="Got it" variant="secondary" onPress={() => setIsVisible(false)} />
      </Sheet>
    </Row>
  );
}

interface ExampleRowProps {
  title: string;
  examples: Example[];
  isGood: boolean;
}

function ExampleRow({ title, examples, isGood }: ExampleRowProps): ReactElement {
  return (
    <Column gap={8}>
      <Row gap={6}>
        <Icon
          name={isGood ? 'check-circle' : 'close-circle'}
          size={20}
          color={isGood ? 'success' : 'error'}
        />
        <AppText variant="section" role="heading">
          {title}
        </AppText>
      </Row>
      <Row style={styles.examples}>
        {examples.map(({ label, source, tint, blurRadius }) => (
          <Column key={label} isFlexible gap={6}>
            <View style={styles.frame}>
              <Picture source={source} blurRadius={blurRadius} style={StyleSheet.absoluteFill} />
              <View style={[StyleSheet.absoluteFill, { backgroundColor: tint }]} />
            </View>
            <AppText variant="caption" color="secondary" isCentered>
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { marginVertical: -10 },
  caption: { flex: 1 },
  examples: { alignItems: 'flex-start' },
  frame: { aspectRatio: 0.9, borderRadius: radii.picture, overflow: 'hidden' },
});
