import { type ReactElement, useState } from 'react';

import type { PortfolioItem } from '../../generated';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { IconName } from '../Icon';
import { ActionSheet, type SheetAction } from '../overlays/ActionSheet';

import { moveItem } from './gridLayout';

interface ImageActionSheetProps {
  images: PortfolioItem[];
  /** Null closes the sheet. */
  image: PortfolioItem | null;
  onView(index: number): void;
  onReorder(images: PortfolioItem[]): void;
  onRemove(image: PortfolioItem): void;
  onClose(): void;
}

/** Everything that dragging does is also here, for screen readers. */
export function ImageActionSheet(props: ImageActionSheetProps): ReactElement {
  const { images, image, onView, onReorder, onRemove, onClose } = props;
  const isOnline = useIsOnline();
  // Keeps its last value while the sheet slides away.
  const [index, setIndex] = useState(0);
  const currentIndex = images.findIndex(({ id }) => id === image?.id);
  if (currentIndex >= 0 && currentIndex !== index) {
    setIndex(currentIndex);
  }

  const buildMoveAction = (label: string, icon: IconName, toIndex: number): SheetAction => ({
    label,
    icon,
    isDisabled: !isOnline || toIndex === index || !images[toIndex],
    onPress: () => onReorder(moveItem(images, index, toIndex)),
  });

  return (
    <ActionSheet
      isVisible={currentIndex >= 0}
      title={`Picture ${index + 1}`}
      onClose={onClose}
      actions={[
        { label: 'View full screen', icon: 'arrow-expand', onPress: () => onView(index) },
        buildMoveAction('Make cover', 'star-outline', 0),
        buildMoveAction('Move earlier', 'arrow-left', index - 1),
        buildMoveAction('Move later', 'arrow-right', index + 1),
        {
          label: 'Remove picture',
          icon: 'trash-can-outline',
          isDestructive: true,
          isDisabled: !isOnline,
          onPress: () => image && onRemove(image),
        },
      ]}
    />
  );
}
