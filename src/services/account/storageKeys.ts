export const TOKEN_STORAGE_KEY = 'tokens';
export const INSTALLED_MARKER_KEY = 'is-installed';
/** The device time zone that the user declined to switch to. */
export const DECLINED_TIME_ZONE_KEY = 'declined-time-zone';
