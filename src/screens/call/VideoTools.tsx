import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { callColors } from '../../config/callColors';
import { colors } from '../../config/colors';
import { NO_ZOOM, type VideoFit, type Zoom } from '../../utils/videoGeometry';

const BUTTON_ZOOM_SCALE = 2;

interface VideoToolsProps {
  isDrawing: boolean;
  fit: VideoFit;
  zoom: SharedValue<Zoom>;
  onDrawingChange(isDrawing: boolean): void;
  onFitChange(fit: VideoFit): void;
}

export function VideoTools({
  isDrawing,
  fit,
  zoom,
  onDrawingChange,
  onFitChange,
}: VideoToolsProps): ReactElement {
  // One tap is easier than a pinch with a brush in hand.
  function toggleZoom(): void {
    zoom.set(zoom.get().scale > 1 ? NO_ZOOM : { ...NO_ZOOM, scale: BUTTON_ZOOM_SCALE });
  }

  return (
    <Row style={styles.tools}>
      <IconButton
        icon="draw"
        label={isDrawing ? 'Turn pointer off' : 'Turn pointer on'}
        color={isDrawing ? 'onAccent' : 'text'}
        onPress={() => onDrawingChange(!isDrawing)}
        style={isDrawing ? styles.activeTool : styles.tool}
      />
      <IconButton icon="magnify" label="Zoom in or out" onPress={toggleZoom} style={styles.tool} />
      <IconButton
        icon={fit === 'fill' ? 'arrow-collapse' : 'arrow-expand'}
        label={fit === 'fill' ? 'Fit video to screen' : 'Fill screen with video'}
        onPress={() => {
          zoom.set(NO_ZOOM);
          onFitChange(fit === 'fill' ? 'fit' : 'fill');
        }}
        style={styles.tool}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tools: { position: 'absolute', left: 0, bottom: 0 },
  tool: { backgroundColor: callColors.control },
  activeTool: { backgroundColor: colors.accent },
});
