import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Tone, tones } from '../config/colors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="status" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 5, borderRadius: 13 },
  label: { flexShrink: 1 },
});
