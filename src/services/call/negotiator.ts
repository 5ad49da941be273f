import type { RoomPeer } from '../../generated';
import type { AnnotationPoint } from '../../types/services/call';
import { SECOND_MS } from '../../utils/duration';
import { createUniqueId } from '../../utils/uniqueId';

import type { PeerLink, Signal } from './peerLink';

const RETRY_INTERVAL_MS = 3 * SECOND_MS;
// Connectivity checks, and a link's first offer, get this many intervals before a new offer.
const MAX_PENDING_INTERVAL_COUNT = 3;

interface NegotiatorOptions {
  isOfferer: boolean;
  createLink(id: string, onStateChange: () => void): PeerLink;
  onMediaChange(): void;
  onLinkClosed(): void;
}

/** Decides when to create, restart and close the peer link. */
export interface Negotiator {
  isMediaConnected(): boolean;
  /** Whether media has been connected since the peer's app joined. */
  hasMediaStarted(): boolean;
  handleRoomEvent(peer: RoomPeer | null): void;
  /** Media continues while the socket is down, but nothing can be negotiated. */
  handleSocketLoss(): void;
  handleSignal(signal: Signal): void;
  sendAnnotation(point: AnnotationPoint): void;
  close(): void;
}

export function createNegotiator(options: NegotiatorOptions): Negotiator {
  let link: PeerLink | null = null;
  let peerInstanceId: string | undefined;
  // The peer's socket, while both parties have one.
  let reachableConnectionId: string | undefined;
  let hasMediaStarted = false;
  let retryTimer: ReturnType<typeof setInterval> | undefined;

  const isMediaConnected = (): boolean => link?.getState() === 'connected';

  function stopRetrying(): void {
    clearInterval(retryTimer);
    retryTimer = undefined;
  }

  function closeLink(): void {
    stopRetrying();
    if (link) {
      options.onLinkClosed();
      link.close();
      link = null;
    }
  }

  function replaceLink(id: string): PeerLink {
    closeLink();
    link = options.createLink(id, handleLinkStateChange);
    return link;
  }

  function sendOffer(): void {
    // An ICE restart keeps the old path as a candidate, but cannot repair a failed DTLS session.
    const offeringLink =
      link && link.getState() !== 'failed' ? link : replaceLink(createUniqueId());
    offeringLink.sendOffer();

    let intervalCount = 0;
    retryTimer = setInterval(() => {
      intervalCount += 1;
      const isPending = !hasMediaStarted || offeringLink.getState() === 'connecting';
      if (!isPending || intervalCount >= MAX_PENDING_INTERVAL_COUNT) {
        stopRetrying();
        ensureNegotiation();
      }
    }, RETRY_INTERVAL_MS);
  }

  function ensureNegotiation(): void {
    if (!options.isOfferer || !reachableConnectionId || isMediaConnected()) {
      stopRetrying();
    } else if (retryTimer === undefined) {
      sendOffer();
    }
  }

  function handleLinkStateChange(): void {
    hasMediaStarted ||= isMediaConnected();
    ensureNegotiation();
    options.onMediaChange();
  }

  function setReachableConnection(connectionId: string | undefined): void {
    if (connectionId !== reachableConnectionId) {
      // The last offer may have been lost with the old socket.
      stopRetrying();
      reachableConnectionId = connectionId;
    }
    ensureNegotiation();
  }

  return {
    isMediaConnected,
    hasMediaStarted: () => hasMediaStarted,
    handleRoomEvent(peer) {
      if (peer?.instanceId !== peerInstanceId || peer?.presence === 'left') {
        closeLink();
        hasMediaStarted = false;
        peerInstanceId = peer?.instanceId;
      }
      setReachableConnection(peer?.presence === 'present' ? peer.connectionId : undefined);
    },
    handleSocketLoss: () => setReachableConnection(undefined),
    handleSignal(signal) {
      if (signal.kind === 'offer' && options.isOfferer) {
        return;
      }
      if (signal.peerConnectionId === link?.id) {
        link.handleSignal(signal);
      } else if (signal.kind === 'offer') {
        replaceLink(signal.peerConnectionId).handleSignal(signal);
      }
    },
    sendAnnotation: point => link?.sendAnnotation(point),
    close: closeLink,
  };
}
