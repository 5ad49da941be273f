import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../config/colors';
import { radii } from '../../config/layout';
import { useHomeBarInset } from '../../hooks/useBottomInset';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';

import { IsInSheetContext } from './IsInSheetContext';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called when the user dismisses the sheet. */
  onClose(): void;
  /** Rendered in a portal, outside the screen's context providers. */
  children: ReactNode;
}

export const sheetAppearance = {
  backgroundStyle: { backgroundColor: colors.sheet, borderRadius: radii.sheet },
  handleIndicatorStyle: { width: 40, backgroundColor: colors.strongBorder },
};

/** A modal bottom sheet as tall as its content. */
export function Sheet({ isVisible, title, onClose, children }: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const topInset = useSafeAreaInsets().top + 16;
  const marginBottom = useHomeBarInset();

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      // Dismissing a modal that is not presented would block its next presentation.
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isVisible;
  }, [isVisible]);

  useHardwareBack(isVisible, onClose);

  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={topInset}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={Backdrop}
      onDismiss={handleDismiss}
      {...sheetAppearance}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { marginBottom }]}
        >
          <Row>
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />;
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 20 },
  title: { flex: 1 },
});
