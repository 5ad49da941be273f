import { type ReactElement, useState } from 'react';

import { DECLINED_TIME_ZONE_KEY } from '../../src/services/account/storageKeys';
import { createApi } from '../../src/services/http/createApi';
import { getSystemTimeZone } from '../../src/utils/zonedTime';
import { createDevApi, getPreviewApiUrl } from '../devApi';
import { buildSignInEntries } from '../signInEntries';
import { getStoragePrefix, type PreviewApp } from '../storageKeys';
import {
  ARTIST_ACCOUNTS,
  BUSY_ARTIST,
  CLIENT_ACCOUNTS,
  REGULAR_CLIENT,
  TEST_PASSWORD,
  type TestAccount,
} from '../testAccounts';

import { CallSection } from './CallSection';
import { MailSection } from './MailSection';
import { PermissionSection } from './PermissionSection';
import { UploadSection } from './UploadSection';

/** The page around the two apps. It is plain HTML, styled by dev/public/preview.css. */
export function DevPanel(): ReactElement {
  const [loadCounts, setLoadCounts] = useState({ artist: 0, client: 0 });
  const [statusText, setStatusText] = useState('');

  async function signIn(app: PreviewApp, { email }: TestAccount): Promise<void> {
    const api = createApi(getPreviewApiUrl(), []);
    const { data: tokens } = await api.logIn({ body: { email, password: TEST_PASSWORD } });
    Object.assign(localStorage, buildSignInEntries(app, tokens));
    // The test accounts live in fixed time zones, so the prompt to change hers stays closed.
    localStorage.setItem(
      getStoragePrefix(app, 'plain') + DECLINED_TIME_ZONE_KEY,
      getSystemTimeZone(),
    );
    setLoadCounts(counts => ({ ...counts, [app]: counts[app] + 1 }));
    setStatusText(`Signed in as ${email}`);
  }

  async function createDueSession(): Promise<void> {
    await createDevApi().post('/bookings', {
      artistEmail: BUSY_ARTIST.email,
      clientEmail: REGULAR_CLIENT.email,
    });
    await Promise.all([signIn('artist', BUSY_ARTIST), signIn('client', REGULAR_CLIENT)]);
    setStatusText('Amara and Priya can join now.');
  }

  const showError = (error: Error): void => setStatusText(error.message);
  const renderAccountButtons = (app: PreviewApp, accounts: TestAccount[]): ReactElement[] =>
    accounts.map(account => (
      <button
        key={account.email}
        title={account.email}
        onClick={() => signIn(app, account).catch(showError)}
      >
        {account.label}
      </button>
    ));

  return (
    <main className="workspace">
      <aside className="panel">
        <h1>Blush Hour preview</h1>
        <section>
          <h2>Artist app: sign in as</h2>
          {renderAccountButtons('artist', ARTIST_ACCOUNTS)}
        </section>
        <section>
          <h2>Reference client: sign in as</h2>
          {renderAccountButtons('client', CLIENT_ACCOUNTS)}
          <p>Every test account has the password {TEST_PASSWORD}.</p>
        </section>
        <section>
          <h2>Sessions</h2>
          <button className="primary" onClick={() => createDueSession().catch(showError)}>
            Create a session that starts in 4 minutes
          </button>
          <p role="status">{statusText}</p>
        </section>
        <CallSection />
        <UploadSection />
        <PermissionSection />
        <MailSection />
      </aside>
      <iframe
        key={`artist-${loadCounts.artist}`}
        className="phone"
        title="Artist app"
        src="app.html"
        allow="camera; microphone; autoplay"
      />
      <iframe
        key={`client-${loadCounts.client}`}
        className="phone"
        title="Reference client"
        src="client.html"
        allow="camera; microphone; autoplay"
      />
    </main>
  );
}
