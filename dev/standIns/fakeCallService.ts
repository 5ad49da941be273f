import { createCallService } from '../../src/services/call/createCallService';
import type { RoomConnection, RoomOptions } from '../../src/services/call/roomConnection';
import type { CallDependencies, CallService } from '../../src/types/services/call';
import { FAKE_DROP_CHANNEL, FAKE_REFUSAL_KEY } from '../callSettings';

import { browserCallDevices } from './callDevices';

const CONNECT_DELAY_MS = 500;
const RECOVERY_DELAY_MS = 3000;

/** Shows the local preview as the other party's video. */
function openFakeRoom({ localStream, store, onClosed }: RoomOptions): RoomConnection {
  function admitParty(): void {
    store.update({
      connectionState: 'connected',
      remoteStream: localStream,
      peer: {
        presence: 'present',
        connectionId: 'fake',
        instanceId: 'fake',
        isMuted: false,
        isCameraOff: false,
      },
    });
  }

  const isRefused = Boolean(localStorage.getItem(FAKE_REFUSAL_KEY));
  let timer = setTimeout(isRefused ? () => onClosed('refused') : admitParty, CONNECT_DELAY_MS);
  const dropChannel = new BroadcastChannel(FAKE_DROP_CHANNEL);
  dropChannel.onmessage = () => {
    clearTimeout(timer);
    store.update({ connectionState: 'reconnecting' });
    timer = setTimeout(admitParty, RECOVERY_DELAY_MS);
  };

  return {
    sendAnnotation: () => undefined,
    close() {
      clearTimeout(timer);
      dropChannel.close();
    },
  };
}

/** A CallService that contacts neither the server nor a peer. */
export function createFakeCallService(dependencies: CallDependencies): CallService {
  const requestRoomAccess: CallDependencies['requestRoomAccess'] = async () => ({
    token: 'fake',
    iceServers: [],
    iceTransportPolicy: 'all',
  });
  return createCallService(
    browserCallDevices,
    { ...dependencies, requestRoomAccess },
    openFakeRoom,
  );
}
