import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import type { ColorName } from '../../config/colors';
import type { CallState, ConnectionQuality } from '../../types/services/call';

import { CallBanner } from './CallBanner';
import { CallTimer, type CallTimes, TimeWarning } from './CallTimer';

interface Indicator {
  icon: IconName;
  color: ColorName;
  label: string;
}

const QUALITY_INDICATORS: Record<ConnectionQuality, Indicator> = {
  good: { icon: 'signal-cellular-3', color: 'success', label: 'Good connection' },
  fair: { icon: 'signal-cellular-2', color: 'warning', label: 'Fair connection' },
  poor: { icon: 'signal-cellular-1', color: 'error', label: 'Poor connection' },
};
const NO_CONNECTION: Indicator = {
  icon: 'signal-cellular-outline',
  color: 'text',
  label: 'Not connected',
};

interface CallHeaderProps {
  state: CallState;
  peerName: string;
  booking: CallTimes;
  /** Further CallBanners. */
  children?: ReactNode;
}

export function CallHeader({ state, peerName, booking, children }: CallHeaderProps): ReactElement {
  const isConnected = state.connectionState === 'connected';
  const { icon, color, label } = isConnected ? QUALITY_INDICATORS[state.quality] : NO_CONNECTION;
  return (
    <Column gap={8} style={styles.header}>
      <Row gap={12}>
        <Column isFlexible>
          <AppText variant="section" role="heading" numberOfLines={1} style={styles.name}>
            {peerName}
          </AppText>
          <Row gap={4}>
            <Icon name={icon} size={14} color={color} />
            <AppText variant="caption" color="text" style={styles.status}>
              {label}
            </AppText>
          </Row>
        </Column>
        <CallTimer booking={booking} />
      </Row>
      {state.connectionState === 'reconnecting' && (
        <CallBanner color="warning" message="Reconnecting…" />
      )}
      {state.connectionState === 'connecting' && state.remoteStream && (
        <CallBanner message="Connecting…" />
      )}
      <TimeWarning booking={booking} />
      {isConnected && state.peer?.isMuted && (
        <CallBanner icon="microphone-off" message={`${peerName} is muted`} />
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'none' },
  name: { fontSize: 20, lineHeight: 26 },
  status: { flexShrink: 1 },
});
