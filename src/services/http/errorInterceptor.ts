import { type AxiosError, isAxiosError, isCancel } from 'axios';

import type { ErrorResponse } from '../../generated';

import { ApiError } from './apiError';
import type { Interceptor } from './createApi';

/** Converts each failure to an ApiError. `onTransientFailure` reports a possible outage. */
export function createErrorInterceptor(onTransientFailure?: () => void): Interceptor {
  return instance => {
    instance.interceptors.response.use(undefined, (error: unknown) => {
      if (!isAxiosError(error) || isCancel(error)) {
        throw error;
      }
      const { response } = error as AxiosError<ErrorResponse>;
      const apiError = new ApiError(response?.status, response?.data);
      if (apiError.isTransient) {
        onTransientFailure?.();
      }
      throw apiError;
    });
  };
}
