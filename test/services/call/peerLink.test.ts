import { connectCall } from '../../helpers/callService';

test.each([
  [0, 0.05, 'good'],
  [5, 0.05, 'fair'],
  [0, 0.9, 'poor'],
  [20, 0.05, 'poor'],
])('%i%% loss at a round trip of %d s is %s', async (packetsLost, roundTrip, expectedQuality) => {
  const { call, getPeerConnection } = await connectCall();
  getPeerConnection().getStats.mockResolvedValue(
    new Map<string, object>([
      ['pair', { type: 'candidate-pair', currentRoundTripTime: roundTrip }],
      ['transport', { type: 'transport', selectedCandidatePairId: 'pair' }],
      ['video', { type: 'inbound-rtp', packetsLost, packetsReceived: 100 - packetsLost }],
    ]),
  );

  await jest.advanceTimersByTimeAsync(2000);

  expect(call.getState().quality).toBe(expectedQuality);
});

test('only valid points on the data channel are reported', async () => {
  const { call, getPeerConnection } = await connectCall();
  const listener = jest.fn();
  call.onAnnotation(listener);
  const point = { strokeId: 1, x: 0.25, y: 1 };
  const messages = [
    { type: 'point', ...point },
    { type: 'point', ...point, x: 1.5 },
    { type: 'point', ...point, y: '0.5' },
    { type: 'future', ...point },
    null,
  ];

  for (const data of [...messages.map(value => JSON.stringify(value)), '{', new ArrayBuffer(4)]) {
    getPeerConnection().channel.onmessage({ data });
  }

  expect(listener.mock.calls).toEqual([[point]]);
});

test('each stroke has an id of its own', async () => {
  const { call, getPeerConnection } = await connectCall();

  call.startStroke();
  call.sendAnnotation({ x: 0.1, y: 0.5 });
  call.sendAnnotation({ x: 0.2, y: 0.5 });
  call.startStroke();
  call.sendAnnotation({ x: 0.3, y: 0.5 });

  const messages = getPeerConnection().channel.send.mock.calls.map(([text]) => JSON.parse(text));
  expect(messages.map(({ strokeId }) => strokeId)).toEqual([1, 1, 2]);
});
