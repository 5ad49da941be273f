import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../config/colors';
import { radii } from '../../config/layout';
import { useMe } from '../../hooks/queries/me';
import { useRemoveAvatar } from '../../hooks/queries/profile';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { Picture } from '../Picture';
import { Column, Row } from '../Stack';
import { TextButton } from '../TextButton';
import { Touchable } from '../Touchable';
import { UploadMessages } from '../uploads/UploadMessages';
import { UploadOverlay } from '../uploads/UploadOverlay';
import { useUploadQueue } from '../uploads/UploadProvider';
import { useImageUploads } from '../uploads/useImageUploads';

/** The avatar is saved as soon as it is picked, independently of the form around it. */
export function AvatarField(): ReactElement {
  const { avatarUrl } = useMe();
  const isOnline = useIsOnline();
  const queue = useUploadQueue();
  const removeAvatar = useRemoveAvatar();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { uploads, isPermissionDenied, pickImages } = useImageUploads('avatar');
  const [upload] = uploads;
  const uri = upload?.image.uri ?? avatarUrl;

  return (
    <>
      <Row gap={16} style={styles.field}>
        <View style={styles.circle}>
          {/* Repeats the text button, which is the control for screen readers. */}
          <Touchable
            aria-hidden
            disabled={!isOnline}
            onPress={() => pickImages(1)}
            style={styles.target}
          >
            {uri ? (
              <Picture source={uri} style={StyleSheet.absoluteFill} />
            ) : (
              <Icon name="camera-plus-outline" size={30} color={isOnline ? 'accent' : 'disabled'} />
            )}
          </Touchable>
          {upload && <UploadOverlay upload={upload} name="profile picture" />}
        </View>
        <Column isFlexible>
          <AppText variant="bodyStrong">Profile picture</AppText>
          <AppText variant="secondary">Clients book faces they know.</AppText>
          <Row gap={24} style={styles.actions}>
            <TextButton
              label={uri ? 'Change' : 'Add a picture'}
              aria-label={uri ? 'Change profile picture' : 'Add a profile picture'}
              isDisabled={!isOnline}
              onPress={() => pickImages(1)}
            />
            {uri ? (
              <TextButton
                label="Remove"
                aria-label="Remove profile picture"
                color="secondary"
                isDisabled={!upload && !isOnline}
                onPress={() =>
                  upload ? queue.removeUpload(upload.id) : setIsConfirmingRemoval(true)
                }
              />
            ) : null}
          </Row>
        </Column>
      </Row>
      <UploadMessages uploads={uploads} isPermissionDenied={isPermissionDenied} />
      <ConfirmDialog
        isVisible={isConfirmingRemoval}
        title="Remove your profile picture?"
        message="Clients will see your initial instead."
        confirmLabel="Remove picture"
        cancelLabel="Keep it"
        isDestructive
        isLoading={removeAvatar.isPending}
        onConfirm={() =>
          removeAvatar.mutate(undefined, { onSettled: () => setIsConfirmingRemoval(false) })
        }
        onCancel={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginVertical: 8 },
  circle: {
    width: 92,
    height: 92,
    borderRadius: radii.capsule,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  actions: { marginTop: -4, marginBottom: -12 },
});
