import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { callColors } from '../../config/callColors';
import { type ColorName, colors } from '../../config/colors';

interface CallBannerProps {
  message: string;
  /** A spinner is shown when omitted. */
  icon?: IconName;
  color?: ColorName;
}

/** A short status over the video. Screen readers announce it when it appears. */
export function CallBanner({ message, icon, color = 'text' }: CallBannerProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Row accessible style={styles.banner}>
      {icon ? (
        <Icon name={icon} size={18} color={color} />
      ) : (
        <ActivityIndicator size="small" color={colors[color]} />
      )}
      <AppText variant="label" color={color} style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 18,
    backgroundColor: callColors.panel,
  },
  message: { flexShrink: 1 },
});
