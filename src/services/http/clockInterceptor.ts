import type { ServerClock } from '../serverClock';

import type { Interceptor } from './createApi';

/** Synchronizes `clock` with the Date header of each successful response. */
export function createClockInterceptor(clock: ServerClock): Interceptor {
  return instance => {
    instance.interceptors.response.use(response => {
      if (response.headers.date) {
        clock.synchronize(Date.parse(response.headers.date));
      }
      return response;
    });
  };
}
