import type { ReactElement } from 'react';

import {
  FAKE_CALL_KEY,
  FAKE_DROP_CHANNEL,
  FAKE_REFUSAL_KEY,
  REAL_CAMERA_KEY,
} from '../callSettings';

const SETTING_LABELS = {
  [REAL_CAMERA_KEY]: "Use this computer's camera",
  [FAKE_CALL_KEY]: 'Use the fake call service',
  [FAKE_REFUSAL_KEY]: 'Fake call: refuse to join',
};

function dropFakeCall(): void {
  const channel = new BroadcastChannel(FAKE_DROP_CHANNEL);
  channel.postMessage('drop');
  channel.close();
}

export function CallSection(): ReactElement {
  return (
    <section>
      <h2>Calls</h2>
      {Object.entries(SETTING_LABELS).map(([key, label]) => (
        <label key={key}>
          <input
            type="checkbox"
            defaultChecked={Boolean(localStorage.getItem(key))}
            onChange={event => localStorage.setItem(key, event.target.checked ? 'true' : '')}
          />
          {label}
        </label>
      ))}
      <button onClick={dropFakeCall}>Fake call: drop the connection</button>
      <p>The camera and service settings apply from the next lobby.</p>
    </section>
  );
}
