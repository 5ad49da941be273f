import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../config/colors';
import { GUTTER } from '../../config/layout';
import type { ArtistBooking } from '../../generated';
import { useSessionNote } from '../../hooks/queries/notes';
import { useHomeBarInset } from '../../hooks/useBottomInset';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useAutosaveResumption } from '../../hooks/useNoteField';
import { ChatThread } from '../chat/ChatThread';
import { ChipGroup } from '../Chip';
import { SensitivitiesNotice } from '../clients/SensitivitiesNotice';
import { IconButton } from '../IconButton';
import { IsInSheetContext } from '../overlays/IsInSheetContext';
import { sheetAppearance } from '../overlays/Sheet';
import { Column, Row } from '../Stack';

import { CaptionedText } from './CaptionedText';
import { KitChecklist } from './KitChecklist';
import { PrivateNotesEditor } from './PrivateNotesEditor';
import { ProductsEditor } from './ProductsEditor';

const CALL_NOTES_SHEET_HEIGHT_RATIO = 0.56;

type NotesTab = 'kit' | 'notes' | 'chat';

interface CallNotesSheetProps {
  booking: ArtistBooking;
  isVisible: boolean;
  onClose(): void;
}

/** A sheet without a backdrop over the lower half of its parent, so the video stays usable. */
export function CallNotesSheet(props: CallNotesSheetProps): ReactElement | null {
  const { booking, isVisible, onClose } = props;
  const [tab, setTab] = useState<NotesTab>('kit');
  const topInset = useSafeAreaInsets().top;
  const paddingBottom = useHomeBarInset();
  // In points, because the library takes a percentage of the height below topInset.
  const height = useWindowDimensions().height * CALL_NOTES_SHEET_HEIGHT_RATIO;
  const snapPoints = useMemo(() => [height], [height]);
  // Loaded with the call, so that the note is at hand if the connection later drops.
  useSessionNote(booking.id);
  useAutosaveResumption(booking.id, isVisible);
  useHardwareBack(isVisible, onClose);

  if (!isVisible) {
    return null;
  }
  const tabs = [
    { value: 'kit', label: 'Client kit' },
    { value: 'notes', label: 'Notes' },
    { value: 'chat', label: booking.unreadCount > 0 ? `Chat (${booking.unreadCount})` : 'Chat' },
  ] as const;

  return (
    <BottomSheet
      accessible={false}
      snapPoints={snapPoints}
      topInset={topInset}
      enableDynamicSizing={false}
      enablePanDownToClose
      // Only the handle drags the sheet, so that the chat's own list scrolls.
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      onClose={onClose}
      {...sheetAppearance}
    >
      <View role="dialog" aria-label="Session notes" style={styles.sheet}>
        <Column gap={10} style={styles.header}>
          <Row gap={0}>
            <ScrollView horizontal showsHorizontalScrollIndicator={false}>
              <ChipGroup label="Show" options={tabs} value={tab} onChange={setTab} />
            </ScrollView>
            <IconButton
              icon="chevron-down"
              label="Close notes"
              onPress={onClose}
              style={styles.closeButton}
            />
          </Row>
          <SensitivitiesNotice clientId={booking.clientId} />
        </Column>
        <IsInSheetContext value>
          {tab === 'chat' ? (
            <Column isFlexible style={{ paddingBottom }}>
              <ChatThread booking={booking} />
            </Column>
          ) : (
            <BottomSheetScrollView key={tab} keyboardShouldPersistTaps="handled">
              <Column gap={12} style={[styles.content, { paddingBottom }]}>
                {tab === 'notes' ? (
                  <PrivateNotesEditor bookingId={booking.id} />
                ) : (
                  <>
                    <CaptionedText caption="Goal" text={booking.goalNote} />
                    <KitChecklist booking={booking} />
                    <ProductsEditor bookingId={booking.id} />
                  </>
                )}
              </Column>
            </BottomSheetScrollView>
          )}
        </IsInSheetContext>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  header: { paddingHorizontal: GUTTER, paddingBottom: 10 },
  closeButton: { marginRight: -8, backgroundColor: colors.transparent },
  content: { paddingHorizontal: GUTTER, paddingTop: 2 },
});
