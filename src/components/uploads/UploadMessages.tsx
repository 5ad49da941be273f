import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import type { Upload } from '../../store/uploadSlice';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface UploadMessagesProps {
  uploads: Upload[];
  isPermissionDenied: boolean;
}

/** Explains a denied photo permission and each distinct upload error. */
export function UploadMessages({ uploads, isPermissionDenied }: UploadMessagesProps): ReactElement {
  const { permissions } = useServices();
  const errorMessages = new Set(uploads.flatMap(upload => upload.errorMessage ?? []));
  return (
    <>
      {isPermissionDenied && (
        <>
          <Notice
            tone="warning"
            icon="image-off-outline"
            message="Blush Hour can't see your photos. Allow access in Settings to add pictures."
          />
          <Button
            label="Open Settings"
            variant="secondary"
            isCompact
            onPress={permissions.openSettings}
          />
        </>
      )}
      {[...errorMessages].map(message => (
        <Notice key={message} tone="error" message={message} />
      ))}
    </>
  );
}
