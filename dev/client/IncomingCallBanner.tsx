import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { ListRow } from '../../src/components/ListRow';
import { GUTTER } from '../../src/config/layout';
import { useServices } from '../../src/hooks/useServices';

const RING_INTERVAL_MS = 3000;
const RING_SECONDS = 0.8;

/** Plays a ring tone until the result is called. */
function startRinging(): () => void {
  const context = new AudioContext();
  const volume = new GainNode(context, { gain: 0.05 });
  volume.connect(context.destination);
  function playTone(): void {
    const tone = new OscillatorNode(context, { frequency: 440 });
    tone.connect(volume);
    tone.start();
    tone.stop(context.currentTime + RING_SECONDS);
  }
  playTone();
  const timer = setInterval(playTone, RING_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    void context.close();
  };
}

export function IncomingCallBanner({
  onAnswer,
}: {
  onAnswer(bookingId: string): void;
}): ReactElement | undefined {
  const { api } = useServices();
  const { data: calls } = useQuery({
    queryKey: ['incomingCalls'],
    queryFn: async () => (await api.listIncomingCalls()).data.items,
    meta: { changedBy: ['booking'] },
  });
  const call = calls?.[0];
  const isRinging = call !== undefined;
  useEffect(() => (isRinging ? startRinging() : undefined), [isRinging]);

  return (
    call && (
      <Card role="alert" style={styles.banner}>
        <ListRow icon="phone-ring" title={`${call.artistDisplayName} is calling`} />
        <Button label="Answer" icon="video" onPress={() => onAnswer(call.bookingId)} />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: 12, paddingTop: 4, gap: 4 },
});
