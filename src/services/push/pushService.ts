import { Platform } from 'react-native';

import type { Api } from '../../generated';
import type { KeyValueStorage } from '../../types/services/device';
import type { PushService } from '../../types/services/push';
import { createUniqueId } from '../../utils/uniqueId';
import type { EventStream } from '../realtime/eventStream';

import { runOnChange } from './runOnChange';

const INSTALLATION_ID_KEY = 'installation-id';
// After a long absence, older notifications appear only in the inbox.
const MAX_REPLAY_COUNT = 10;

interface Dependencies {
  api: Api;
  events: EventStream;
  plainStorage: KeyValueStorage;
}

/** Delivers notifications over the app's own WebSocket, without a push vendor. */
export function createPushService({ api, events, plainStorage }: Dependencies): PushService {
  return {
    async register() {
      const pushPlayerId = (await plainStorage.getItem(INSTALLATION_ID_KEY)) ?? createUniqueId();
      await plainStorage.setItem(INSTALLATION_ID_KEY, pushPlayerId);
      await api.registerDevice({ body: { pushPlayerId, platform: Platform.OS } });
    },

    onMessage: handleMessage =>
      runOnChange(events, ['notification'], async signal => {
        const { items } = (await api.listPendingNotifications({ signal })).data;
        const shownIds: string[] = [];
        for (const message of items.slice(-MAX_REPLAY_COUNT)) {
          if (!signal.aborted && (await handleMessage(message))) {
            shownIds.push(message.id);
          }
        }
        if (shownIds.length > 0) {
          const skippedIds = items.slice(0, -MAX_REPLAY_COUNT).map(({ id }) => id);
          await api.acknowledgeNotifications({ body: { ids: [...skippedIds, ...shownIds] } });
        }
      }),
  };
}
