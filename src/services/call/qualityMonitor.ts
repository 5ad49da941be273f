import type { ConnectionQuality } from '../../types/services/call';
import type { Unsubscribe } from '../../types/services/device';
import { SECOND_MS } from '../../utils/duration';

const SAMPLE_INTERVAL_MS = 2 * SECOND_MS;
const THRESHOLDS = [
  { quality: 'poor', lossRatio: 0.1, roundTripSeconds: 0.8 },
  { quality: 'fair', lossRatio: 0.03, roundTripSeconds: 0.4 },
] as const;

/** The packet counts are cumulative. */
interface Sample {
  lostCount: number;
  receivedCount: number;
  roundTripSeconds: number;
}

const EMPTY_SAMPLE: Sample = { lostCount: 0, receivedCount: 0, roundTripSeconds: 0 };

function readSample(report: RTCStatsReport): Sample {
  const sample = { ...EMPTY_SAMPLE };
  let selectedPairId: string | undefined;
  report.forEach(stats => {
    if (stats.type === 'inbound-rtp') {
      sample.lostCount += stats.packetsLost ?? 0;
      sample.receivedCount += stats.packetsReceived ?? 0;
    } else if (stats.type === 'transport') {
      selectedPairId = stats.selectedCandidatePairId;
    }
  });
  report.forEach((stats, id) => {
    if (id === selectedPairId) {
      sample.roundTripSeconds = stats.currentRoundTripTime ?? 0;
    }
  });
  return sample;
}

function rateQuality(previous: Sample, current: Sample): ConnectionQuality {
  const lostCount = current.lostCount - previous.lostCount;
  const packetCount = lostCount + current.receivedCount - previous.receivedCount;
  const lossRatio = packetCount > 0 ? lostCount / packetCount : 0;
  const exceeded = THRESHOLDS.find(
    threshold =>
      lossRatio >= threshold.lossRatio || current.roundTripSeconds >= threshold.roundTripSeconds,
  );
  return exceeded?.quality ?? 'good';
}

/** Rates the recent packet loss and the round-trip time, until the result is called. */
export function monitorQuality(
  connection: Pick<RTCPeerConnection, 'getStats'>,
  onQuality: (quality: ConnectionQuality) => void,
): Unsubscribe {
  let previous = EMPTY_SAMPLE;
  const timer = setInterval(async () => {
    const report = await connection.getStats().catch(() => null);
    if (report) {
      const current = readSample(report);
      onQuality(rateQuality(previous, current));
      previous = current;
    }
  }, SAMPLE_INTERVAL_MS);
  return () => clearInterval(timer);
}
