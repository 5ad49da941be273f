import { colors } from '../../src/config/colors';
import { createPressBuffer } from '../../src/services/push/pressBuffer';
import type { PushMessage, PushPlatform } from '../../src/types/services/push';

import { getDeniedPermissions } from './permissions';

const BANNER_DURATION_MS = 8000;
// setTimeout fires at once for a longer delay.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

// Only the Open button takes clicks, so a banner never blocks the header below it.
const BANNER_HTML = `
  <section role="status" aria-label="Notification" style="padding: 12px 16px; border-radius: 20px;
      background: ${colors.text}; color: ${colors.background}; font: 14px/1.35 system-ui, sans-serif;
      box-shadow: 0 8px 24px ${colors.shadow}">
    <button aria-label="Open notification" style="float: right; margin: 0 44px 0 8px; border: 0;
      padding: 6px 12px; border-radius: 99px; background: ${colors.accent};
      color: ${colors.onAccent}; font-weight: 600; cursor: pointer; pointer-events: auto">Open</button>
    <strong></strong>
    <div></div>
  </section>`;

async function isGranted(): Promise<boolean> {
  return !getDeniedPermissions().includes('notifications');
}

/** Draws notifications as banners at the top of the page. Its schedule lasts until a reload. */
export function createPreviewPushPlatform(): PushPlatform {
  const presses = createPressBuffer();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const container = document.body.appendChild(document.createElement('div'));
  container.style.cssText = `position: fixed; z-index: 1000; inset: env(safe-area-inset-top) 0 auto;
    display: grid; gap: 6px; padding: 8px; pointer-events: none`;

  async function display(message: PushMessage): Promise<void> {
    container.insertAdjacentHTML('afterbegin', BANNER_HTML);
    const banner = container.firstElementChild as HTMLElement;
    banner.querySelector('strong')?.append(message.title);
    banner.querySelector('div')?.append(message.body);
    banner.querySelector('button')?.addEventListener('click', () => {
      banner.remove();
      presses.report(message.id, message);
    });
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }

  async function cancelScheduled(id: string): Promise<void> {
    clearTimeout(timers.get(id));
    timers.delete(id);
  }

  return {
    checkPermission: isGranted,
    requestPermission: isGranted,
    display,
    async schedule(message, timestamp) {
      await cancelScheduled(message.id);
      const fire = (): void => {
        timers.delete(message.id);
        void display(message);
      };
      timers.set(message.id, setTimeout(fire, Math.min(timestamp - Date.now(), MAX_TIMEOUT_MS)));
    },
    listScheduledIds: async () => [...timers.keys()],
    cancelScheduled,
    async cancelAll() {
      await Promise.all([...timers.keys()].map(cancelScheduled));
      container.replaceChildren();
    },
    onPress: presses.subscribe,
  };
}
