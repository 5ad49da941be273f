// The call's keys in the preview's localStorage. Any non-empty value turns a setting on.

/** Uses the computer's camera and microphone instead of a portrait. */
export const REAL_CAMERA_KEY = 'preview.realCamera';
/** Uses the fake CallService, which needs no second party. */
export const FAKE_CALL_KEY = 'preview.fakeCall';
/** Makes the fake CallService refuse to join. */
export const FAKE_REFUSAL_KEY = 'preview.fakeRefusal';

/** A BroadcastChannel. Each message makes the fake CallService drop and then recover. */
export const FAKE_DROP_CHANNEL = 'preview.fakeDrop';
