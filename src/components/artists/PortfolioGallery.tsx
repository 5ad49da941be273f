import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '../../config/layout';
import type { PortfolioItem } from '../../generated';
import { Picture } from '../Picture';
import { Column, Row } from '../Stack';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';
import { Touchable } from '../Touchable';

import { PortfolioViewer } from './PortfolioViewer';

const MIN_ASPECT_RATIO = 0.6;
const MAX_ASPECT_RATIO = 1.5;

interface GalleryCell {
  image: PortfolioItem;
  index: number;
  aspectRatio: number;
}

/** Appends each image to the shorter of two columns. */
function buildColumns(images: PortfolioItem[]): GalleryCell[][] {
  const left = { height: 0, cells: [] as GalleryCell[] };
  const right = { height: 0, cells: [] as GalleryCell[] };
  images.forEach((image, index) => {
    const aspectRatio = Math.min(
      Math.max(image.width / image.height, MIN_ASPECT_RATIO),
      MAX_ASPECT_RATIO,
    );
    const column = left.height <= right.height ? left : right;
    column.cells.push({ image, index, aspectRatio });
    column.height += 1 / aspectRatio;
  });
  return [left.cells, right.cells];
}

interface PortfolioGalleryProps {
  images: PortfolioItem[];
  /** Limits the grid. The viewer still pages through all of `images`. */
  visibleCount?: number;
}

/** A masonry grid for a ScrollContent. A portfolio is too short to need virtualization. */
export function PortfolioGallery({ images, visibleCount }: PortfolioGalleryProps): ReactElement {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  return (
    <Row style={styles.grid}>
      {buildColumns(images.slice(0, visibleCount)).map((cells, columnIndex) => (
        <Column key={columnIndex} isFlexible gap={8}>
          {cells.map(({ image, index, aspectRatio }) => (
            <Touchable
              key={image.id}
              aria-label={`View picture ${index + 1} of ${images.length}`}
              onPress={() => setViewedIndex(index)}
            >
              <Picture source={image.thumbnailUrl} style={[styles.picture, { aspectRatio }]} />
            </Touchable>
          ))}
        </Column>
      ))}
      <PortfolioViewer images={images} index={viewedIndex} onIndexChange={setViewedIndex} />
    </Row>
  );
}

export function PortfolioGallerySkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row style={styles.grid}>
        {[230, 190].map(height => (
          <Column key={height} isFlexible gap={8}>
            <SkeletonBlock height={height} radius={radii.picture} />
            <SkeletonBlock height={420 - height} radius={radii.picture} />
          </Column>
        ))}
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  picture: { width: '100%', borderRadius: radii.picture },
});
