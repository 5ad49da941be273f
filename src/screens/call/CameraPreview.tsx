import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/states/EmptyState';
import { colors } from '../../config/colors';
import { radii } from '../../config/layout';
import { useServices } from '../../hooks/useServices';

import { CallControls } from './CallControls';
import type { CallProps } from './useCall';
import { getLocalSource, VideoTile } from './VideoTile';

const MIN_HEIGHT = 280;

/** The user's own video with its controls, or the reason why it cannot start. */
export function CameraPreview({ call, state }: CallProps): ReactElement {
  const { permissions } = useServices();
  const height = Math.max(MIN_HEIGHT, useWindowDimensions().height * 0.48);

  if (state.deniedPermissions.length > 0) {
    const deviceNames = state.deniedPermissions.join(' and ');
    return (
      <Card style={styles.problem}>
        <EmptyState
          icon={state.deniedPermissions.includes('camera') ? 'video-off' : 'microphone-off'}
          tone="warning"
          title={`Allow ${deviceNames} access`}
          message={`Video sessions need your ${deviceNames}. Turn on access in Settings, then come back here.`}
        >
          <Button label="Open Settings" onPress={permissions.openSettings} />
        </EmptyState>
      </Card>
    );
  }
  if (state.hasCaptureFailed) {
    return (
      <Card style={styles.problem}>
        <EmptyState
          icon="camera-off-outline"
          tone="error"
          title="Your camera didn't start"
          message="Close any other app that uses the camera or microphone."
        >
          <Button label="Try again" variant="secondary" onPress={call.startPreview} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <>
      <View style={[styles.preview, { height }]}>
        {!state.localStream && <ActivityIndicator aria-label="Loading" color={colors.secondary} />}
        <VideoTile source={getLocalSource(state)} />
      </View>
      <CallControls call={call} state={state} style={styles.controls} />
    </>
  );
}

const styles = StyleSheet.create({
  problem: { padding: 0 },
  preview: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  // Overlaps the lower edge of the preview.
  controls: { marginTop: -56, marginBottom: -8, backgroundColor: colors.background },
});
