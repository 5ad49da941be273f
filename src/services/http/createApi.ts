import axios, { type AxiosInstance } from 'axios';

import { Api } from '../../generated';
import { createClient } from '../../generated/client';
import { SECOND_MS } from '../../utils/duration';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export type Interceptor = (instance: AxiosInstance) => void;

/** Response interceptors run in the order of `interceptors`. */
export function createApi(baseURL: string, interceptors: Interceptor[]): Api {
  const instance = axios.create();
  interceptors.forEach(installInterceptor => installInterceptor(instance));
  return new Api({
    client: createClient({
      axios: instance,
      baseURL,
      timeout: REQUEST_TIMEOUT_MS,
      throwOnError: true,
    }),
  });
}
