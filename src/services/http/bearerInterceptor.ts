import { isAxiosError } from 'axios';

import type { TokenManager } from '../account/tokenManager';

import type { Interceptor } from './createApi';

const BEARER_PREFIX = 'Bearer ';

declare module 'axios' {
  interface AxiosRequestConfig {
    isRepeatedAfterRefresh?: boolean;
  }
}

/** Sends the access token, and repeats a request once with a refreshed token after a 401. */
export function createBearerInterceptor(tokens: TokenManager): Interceptor {
  return instance => {
    instance.interceptors.request.use(config => {
      config.headers.setAuthorization(BEARER_PREFIX + tokens.getAccessToken());
      return config;
    });
    instance.interceptors.response.use(undefined, async (error: unknown) => {
      if (!isAxiosError(error) || error.response?.status !== 401) {
        throw error;
      }
      const { config } = error.response;
      if (config.isRepeatedAfterRefresh) {
        throw error;
      }
      const rejectedToken = String(config.headers.getAuthorization()).slice(BEARER_PREFIX.length);
      await tokens.refreshAccessToken(rejectedToken);
      return instance.request({ ...config, isRepeatedAfterRefresh: true });
    });
  };
}
