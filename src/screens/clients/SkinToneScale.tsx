import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { SKIN_TONES } from '../../config/beautyProfile';
import { colors } from '../../config/colors';
import { radii, sizes } from '../../config/layout';
import type { SkinTone } from '../../generated';

interface SwatchProps {
  color: string;
  height: number;
  isSelected: boolean;
}

function Swatch({ color, height, isSelected }: SwatchProps): ReactElement {
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      <View style={[styles.swatch, { height, backgroundColor: color }]} />
    </View>
  );
}

/** Every tone in one row, with a ring around `value`. */
export function SkinToneScale({ value }: { value: SkinTone }): ReactElement {
  const label = SKIN_TONES.find(tone => tone.value === value)?.label;
  return (
    <Row accessible role="img" aria-label={`Skin tone: ${label}`} gap={0} style={styles.scale}>
      {SKIN_TONES.map(tone => (
        <View key={tone.value} style={styles.scaleCell}>
          <Swatch color={tone.color} height={30} isSelected={tone.value === value} />
        </View>
      ))}
    </Row>
  );
}

interface SkinTonePickerProps {
  value: SkinTone | null;
  onChange(value: SkinTone): void;
}

/** Two rows of four, so that each swatch is a full touch target. */
export function SkinTonePicker({ value, onChange }: SkinTonePickerProps): ReactElement {
  return (
    <Row isWrapping role="radiogroup" aria-label="Skin tone" gap={0} style={styles.picker}>
      {SKIN_TONES.map(tone => (
        <Touchable
          key={tone.value}
          role="radio"
          aria-label={tone.label}
          aria-checked={tone.value === value}
          onPress={() => onChange(tone.value)}
          style={styles.pickerCell}
        >
          <Swatch color={tone.color} height={36} isSelected={tone.value === value} />
          <AppText variant="caption" color={tone.value === value ? 'text' : 'caption'} isCentered>
            {tone.label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.capsule,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.text },
  swatch: { borderRadius: radii.capsule },
  scale: { margin: -4 },
  scaleCell: { flex: 1 },
  picker: { marginHorizontal: -4, marginBottom: -10 },
  pickerCell: { width: '25%', minHeight: sizes.touchTarget, marginBottom: 10 },
});
