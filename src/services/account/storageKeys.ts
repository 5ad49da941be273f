export const TOKEN_STORAGE_KEY = 'tokens';
export const INSTALLED_MARKER_KEY = 'is-installed';
