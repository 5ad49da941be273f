// Keys of the preview's localStorage, shared with the dev panel and the end-to-end tests.
export type PreviewApp = 'artist' | 'client';

/** Overrides the server's address. */
export const API_URL_KEY = 'preview.apiUrl';
/** A comma-separated list of the permissions that the stand-in refuses. */
export const DENIED_PERMISSIONS_KEY = 'preview.deniedPermissions';

export function getStoragePrefix(app: PreviewApp, kind: 'secure' | 'plain'): string {
  return `${app}.${kind}.`;
}
