import type { QueryClient } from '@tanstack/react-query';

import type { Api } from '../generated';
import { type AppStore, createStore } from '../store/createStore';
import { toastShown } from '../store/toastSlice';
import type { PlatformServices } from '../types/services/platform';
import type { PushService } from '../types/services/push';
import { SECOND_MS } from '../utils/duration';

import { type AccountManager, createAccountManager } from './account/accountManager';
import { createTokenManager, type TokenManager } from './account/tokenManager';
import { createCachePersistence } from './cache/cachePersistence';
import { createQueryClient, refetchChangedQueries } from './cache/createQueryClient';
import { type ConnectionMonitor, createConnectionMonitor } from './connectionMonitor';
import { describeError } from './http/apiError';
import { createBearerInterceptor } from './http/bearerInterceptor';
import { createClockInterceptor } from './http/clockInterceptor';
import { createApi } from './http/createApi';
import { createErrorInterceptor } from './http/errorInterceptor';
import { createLocalNotifier, type LocalNotifier } from './push/localNotifier';
import { createPushService } from './push/pushService';
import { createEventStream, type EventStream } from './realtime/eventStream';
import { buildSocketUrl } from './realtime/reconnectingSocket';
import { createServerClock, type ServerClock } from './serverClock';

const HEALTH_TIMEOUT_MS = 8 * SECOND_MS;

export interface AppServices extends PlatformServices {
  /** Calls the server as the signed-in user. */
  api: Api;
  /** Calls the server without a token. */
  publicApi: Api;
  tokens: TokenManager;
  account: AccountManager;
  connection: ConnectionMonitor;
  events: EventStream;
  pushService: PushService;
  notifier: LocalNotifier;
  clock: ServerClock;
  queryClient: QueryClient;
  store: AppStore;
}

/** Builds the platform-independent services on top of `platform`. */
export function createAppServices(platform: PlatformServices): AppServices {
  const { environment, secureStorage, plainStorage } = platform;
  const store = createStore();
  const clock = createServerClock();

  const probeApi = createApi(environment.apiUrl, [createClockInterceptor(clock)]);
  const connection = createConnectionMonitor(platform.connectivity, () =>
    probeApi.getHealth({ timeout: HEALTH_TIMEOUT_MS }),
  );
  const interceptors = [
    createClockInterceptor(clock),
    createErrorInterceptor(connection.probeServer),
  ];
  const publicApi = createApi(environment.apiUrl, interceptors);
  const tokens = createTokenManager(secureStorage, publicApi);
  const api = createApi(environment.apiUrl, [createBearerInterceptor(tokens), ...interceptors]);

  const queryClient = createQueryClient(error =>
    store.dispatch(toastShown({ message: describeError(error), tone: 'error' })),
  );
  const account = createAccountManager({
    tokens,
    publicApi,
    persistence: createCachePersistence(queryClient, plainStorage),
    secureStorage,
    plainStorage,
    store,
  });

  const events = createEventStream(
    () => platform.openSocket(buildSocketUrl(environment.apiUrl, '/events')),
    tokens,
    connection.probeServer,
  );
  events.subscribe(event =>
    refetchChangedQueries(queryClient, event.type === 'change' ? [event.resource] : undefined),
  );

  const pushService = createPushService({ api, events, plainStorage });
  const notifier = createLocalNotifier({ push: platform.push, plainStorage, clock });
  account.onSignOut(notifier.clear);

  return {
    ...platform,
    api,
    publicApi,
    tokens,
    account,
    connection,
    events,
    pushService,
    notifier,
    clock,
    queryClient,
    store,
  };
}
