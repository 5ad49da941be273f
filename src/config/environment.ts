export interface Environment {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  termsUrl?: string;
  privacyUrl?: string;
}

export function parseApiUrl(value: string | undefined, isRelease: boolean): string {
  if (!value) {
    throw new Error('EXPO_PUBLIC_API_URL is not set');
  }
  if (isRelease && !value.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL=${value} must start with https:// in a release build`);
  }
  return value.replace(/\/+$/, '');
}

/** The bundler inlines these variables at build time. */
export function readEnvironment(): Environment {
  return {
    apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, !__DEV__),
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
  };
}
