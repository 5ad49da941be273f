import type {
  AnnotationPoint,
  CallDependencies,
  CallDevices,
  CallService,
  CloseReason,
} from '../../types/services/call';
import type { Unsubscribe } from '../../types/services/device';
import { createEmitter } from '../../utils/emitter';

import { createCallStore, INITIAL_CALL_STATE } from './callStore';
import { createLocalMedia } from './localMedia';
import { connectRoom, type RoomConnection, type RoomOptions } from './roomConnection';

/** `openRoom` is the transport between the parties, by default WebRTC. */
export function createCallService(
  devices: CallDevices,
  dependencies: CallDependencies,
  openRoom = (options: RoomOptions): RoomConnection => connectRoom(devices, dependencies, options),
): CallService {
  const store = createCallStore();
  const localMedia = createLocalMedia(devices, dependencies.permissions, store);
  const annotations = createEmitter<AnnotationPoint>();
  let strokeId = 0;
  let room: RoomConnection | undefined;
  let stopAudioSession: Unsubscribe | undefined;

  function closeCall(closeReason: CloseReason): void {
    if (store.getState().connectionState === 'closed') {
      return;
    }
    room?.close();
    localMedia.stop();
    stopAudioSession?.();
    room = stopAudioSession = undefined;
    store.update({ connectionState: 'closed', closeReason });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    onConnectionState(listener) {
      let reportedState = store.getState().connectionState;
      return store.subscribe(() => {
        const { connectionState } = store.getState();
        if (connectionState !== reportedState) {
          reportedState = connectionState;
          listener(connectionState);
        }
      });
    },
    async startPreview() {
      const { connectionState, isMuted, isCameraOff } = store.getState();
      if (connectionState === 'closed') {
        store.update({ ...INITIAL_CALL_STATE, isMuted, isCameraOff });
      }
      if (!room) {
        await localMedia.start();
      }
    },
    createRoom: async bookingId => ({
      bookingId,
      ...(await dependencies.requestRoomAccess(bookingId)),
    }),
    join(token) {
      const { localStream } = store.getState();
      if (localStream && !room) {
        store.update({ connectionState: 'connecting' });
        stopAudioSession = devices.startAudioSession();
        const onAnnotation = annotations.emit;
        room = openRoom({ token, localStream, store, onAnnotation, onClosed: closeCall });
      }
    },
    leave: () => closeCall('left'),
    setMuted: isMuted => store.update({ isMuted }),
    setCameraOff: isCameraOff => store.update({ isCameraOff }),
    switchCamera: localMedia.switchCamera,
    startStroke() {
      strokeId += 1;
    },
    sendAnnotation({ x, y }) {
      room?.sendAnnotation({ strokeId, x, y });
      annotations.emit({ strokeId, x, y });
    },
    onAnnotation: annotations.subscribe,
  };
}
