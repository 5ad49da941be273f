import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PortfolioViewer } from '../../components/artists/PortfolioViewer';
import { Picture } from '../../components/Picture';
import { Touchable } from '../../components/Touchable';
import { radii } from '../../config/layout';
import type { Screenshot } from '../../generated';

export function TicketScreenshot({ screenshot }: { screenshot: Screenshot }): ReactElement {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <>
      <Touchable aria-label="View screenshot" onPress={() => setViewerIndex(0)}>
        <Picture source={screenshot.thumbnailUrl} style={styles.thumbnail} />
      </Touchable>
      <PortfolioViewer
        images={[{ id: 'screenshot', ...screenshot }]}
        index={viewerIndex}
        onIndexChange={setViewerIndex}
      />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 132, height: 176, borderRadius: radii.picture },
});
