import { useWindowDimensions } from 'react-native';

import { GUTTER } from '../../config/layout';

const COLUMN_COUNT = 3;
const GAP = 8;
const TILE_ASPECT_RATIO = 0.82;

export interface GridLayout {
  tileSize: { width: number; height: number };
  getPosition(index: number): { left: number; top: number };
  getHeight(tileCount: number): number;
  /** The index of the tile whose position is nearest to (`left`, `top`). */
  findIndex(left: number, top: number, tileCount: number): number;
}

/** The geometry of a three-column grid that spans the screen between its gutters. */
export function useGridLayout(): GridLayout {
  const columnStep = (useWindowDimensions().width - 2 * GUTTER + GAP) / COLUMN_COUNT;
  const width = columnStep - GAP;
  const height = width / TILE_ASPECT_RATIO;
  const rowStep = height + GAP;

  return {
    tileSize: { width, height },
    getPosition: index => ({
      left: (index % COLUMN_COUNT) * columnStep,
      top: Math.floor(index / COLUMN_COUNT) * rowStep,
    }),
    getHeight: tileCount => Math.ceil(tileCount / COLUMN_COUNT) * rowStep - GAP,
    findIndex(left, top, tileCount) {
      const column = Math.min(Math.max(Math.round(left / columnStep), 0), COLUMN_COUNT - 1);
      const row = Math.max(Math.round(top / rowStep), 0);
      return Math.min(row * COLUMN_COUNT + column, tileCount - 1);
    },
  };
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}
