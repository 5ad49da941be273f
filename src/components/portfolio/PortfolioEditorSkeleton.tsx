import type { ReactElement } from 'react';

import { radii } from '../../config/layout';
import { Row } from '../Stack';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

import { useGridLayout } from './gridLayout';

export function PortfolioEditorSkeleton(): ReactElement {
  const { tileSize } = useGridLayout();
  return (
    <Skeleton>
      <SkeletonBlock width="70%" height={32} />
      <SkeletonBlock width="50%" height={14} />
      {[0, 1].map(rowIndex => (
        <Row key={rowIndex}>
          {[0, 1, 2].map(columnIndex => (
            <SkeletonBlock key={columnIndex} {...tileSize} radius={radii.picture} />
          ))}
        </Row>
      ))}
    </Skeleton>
  );
}
