import type { CallState } from '../../types/services/call';
import type { Unsubscribe } from '../../types/services/device';
import { createEmitter } from '../../utils/emitter';

export const INITIAL_CALL_STATE: CallState = {
  localStream: null,
  deniedPermissions: [],
  hasCaptureFailed: false,
  isMuted: false,
  isCameraOff: false,
  isInBackground: false,
  isFrontCamera: true,
  connectionState: 'idle',
  closeReason: null,
  peer: null,
  remoteStream: null,
  quality: 'good',
};

export interface CallStore {
  getState(): CallState;
  subscribe(listener: () => void): Unsubscribe;
  update(changes: Partial<CallState>): void;
}

/** Separate from the Redux store, because streams are not serializable and end with the call. */
export function createCallStore(): CallStore {
  const updates = createEmitter();
  let state = INITIAL_CALL_STATE;
  return {
    getState: () => state,
    subscribe: updates.subscribe,
    update(changes) {
      const keys = Object.keys(changes) as (keyof CallState)[];
      if (keys.some(key => changes[key] !== state[key])) {
        state = { ...state, ...changes };
        updates.emit();
      }
    },
  };
}
