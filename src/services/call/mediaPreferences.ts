import type { CallService } from '../../types/services/call';
import type { KeyValueStorage, Unsubscribe } from '../../types/services/device';

const STORAGE_KEY = 'call.mediaPreferences';

/** Applies the mute and camera state that was saved for `bookingId` before the app restarted. */
export async function restoreMediaPreferences(
  call: CallService,
  storage: KeyValueStorage,
  bookingId: string,
): Promise<void> {
  const saved = await storage
    .getItem(STORAGE_KEY)
    .then(text => JSON.parse(text ?? 'null'))
    .catch(() => null);
  if (saved?.bookingId === bookingId) {
    call.setMuted(saved.isMuted);
    call.setCameraOff(saved.isCameraOff);
  }
}

/** Saves each change of the mute and camera state, until the result is called. */
export function saveMediaPreferences(
  call: CallService,
  storage: KeyValueStorage,
  bookingId: string,
): Unsubscribe {
  function serializePreferences(): string {
    const { isMuted, isCameraOff } = call.getState();
    return JSON.stringify({ bookingId, isMuted, isCameraOff });
  }

  let savedText = serializePreferences();
  return call.subscribe(() => {
    if (serializePreferences() !== savedText) {
      savedText = serializePreferences();
      // A full disk must not interrupt the call.
      storage.setItem(STORAGE_KEY, savedText).catch(() => undefined);
    }
  });
}
