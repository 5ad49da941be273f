import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '../../components/AppText';
import { CountBadge } from '../../components/CountBadge';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { callColors } from '../../config/callColors';
import { colors } from '../../config/colors';
import { radii } from '../../config/layout';
import { useToast } from '../../hooks/useToast';

import type { CallProps } from './useCall';

const APPEARANCES = {
  normal: { background: colors.raised, foreground: 'text' },
  off: { background: colors.text, foreground: 'background' },
  end: { background: colors.endCall, foreground: 'text' },
} as const;

interface CallControlProps {
  icon: IconName;
  label: string;
  /** Read by screen readers instead of `label`. */
  description?: string;
  appearance?: keyof typeof APPEARANCES;
  unreadCount?: number;
  onPress(): void;
}

export function CallControl({
  icon,
  label,
  description = label,
  appearance = 'normal',
  unreadCount = 0,
  onPress,
}: CallControlProps): ReactElement {
  const { background, foreground } = APPEARANCES[appearance];
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `${description}, ${unreadCount} unread` : description}
      onPress={() => onPress()}
      style={styles.control}
    >
      <View style={[styles.circle, { backgroundColor: background }]}>
        <Icon name={icon} size={24} color={foreground} />
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
      <AppText variant="status" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The microphone and camera controls, followed by `children`. */
export function CallControls({
  call,
  state: { isMuted, isCameraOff },
  children,
  style,
}: CallProps & Pick<ViewProps, 'children' | 'style'>): ReactElement {
  const showToast = useToast();
  return (
    <Row gap={6} style={[styles.bar, style]}>
      <CallControl
        icon={isMuted ? 'microphone-off' : 'microphone'}
        label={isMuted ? 'Unmute' : 'Mute'}
        appearance={isMuted ? 'off' : 'normal'}
        onPress={() => call.setMuted(!isMuted)}
      />
      <CallControl
        icon={isCameraOff ? 'video-off' : 'video'}
        label="Camera"
        description={isCameraOff ? 'Turn camera on' : 'Turn camera off'}
        appearance={isCameraOff ? 'off' : 'normal'}
        onPress={() => call.setCameraOff(!isCameraOff)}
      />
      <CallControl
        icon="camera-flip-outline"
        label="Flip"
        description="Flip camera"
        onPress={() =>
          call.switchCamera().catch(() => showToast("The other camera didn't start.", 'error'))
        }
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingTop: 14,
    paddingBottom: 10,
    borderRadius: 28,
    backgroundColor: callColors.panel,
  },
  control: { width: 64, flexShrink: 1, alignItems: 'center', gap: 6 },
  circle: {
    width: '100%',
    maxWidth: 56,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  badge: { position: 'absolute', top: -2, right: -2 },
});
