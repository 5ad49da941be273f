import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Tone, tones } from '../config/colors';
import { radii } from '../config/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface NoticeProps {
  /** Renders nothing when empty. */
  message: string | undefined;
  tone?: Tone;
  icon?: IconName;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

export function Notice({ message, tone = 'neutral', icon }: NoticeProps): ReactElement | null {
  if (!message) {
    return null;
  }
  const { foreground, background } = tones[tone];
  return (
    <Row
      accessible
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      gap={10}
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} color={foreground} />
      <AppText variant="label" color={foreground} style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: radii.picture },
  message: { flex: 1 },
});
