import { useEffect, useState, useSyncExternalStore } from 'react';

import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../hooks/useServices';
import {
  restoreMediaPreferences,
  saveMediaPreferences,
} from '../../services/call/mediaPreferences';
import { buildSocketUrl } from '../../services/realtime/reconnectingSocket';
import type { CallDependencies, CallService, CallState } from '../../types/services/call';

export interface CallProps {
  call: CallService;
  state: CallState;
}

/** Starts the preview, and releases everything on unmount. The camera test has no `bookingId`. */
export function useCall(party: CallDependencies['party'], bookingId?: string): CallProps {
  const services = useServices();
  const { api, permissions, plainStorage } = services;
  const [call] = useState(() =>
    services.call.createService({
      party,
      permissions,
      async requestRoomAccess(id) {
        const request = { path: { booking_id: id } };
        const response =
          party === 'artist' ? api.createRoom(request) : api.createClientRoom(request);
        return (await response).data;
      },
      openRoomSocket: id =>
        services.openSocket(buildSocketUrl(services.environment.apiUrl, `/rooms/${id}`)),
    }),
  );

  useEffect(() => {
    void call.startPreview();
    return call.leave;
  }, [call]);

  useEffect(() => {
    if (bookingId) {
      void restoreMediaPreferences(call, plainStorage, bookingId);
      return saveMediaPreferences(call, plainStorage, bookingId);
    }
  }, [call, plainStorage, bookingId]);

  // Checks instead of requesting: on Android, a request itself leaves the foreground.
  useForegroundEffect(async () => {
    const { deniedPermissions } = call.getState();
    const results = await Promise.all(deniedPermissions.map(permissions.check));
    if (results.includes(true) && call.getState().connectionState === 'idle') {
      await call.startPreview();
    }
  });

  return { call, state: useSyncExternalStore(call.subscribe, call.getState) };
}
