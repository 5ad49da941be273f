import { expectRemoteFrames, joinAsArtist, recordSignals, startCall } from './helpers/call';
import { isRelayInstalled, test } from './helpers/callInfrastructure';
import { expect, pressButton } from './helpers/fixtures';

test.describe.configure({ timeout: 180_000 });

test('a relayed call exchanges no host candidate, and recovers from a relay outage', async ({
  openArtistApp,
  openClientApp,
  relay,
  secondApi,
}) => {
  test.skip(!isRelayInstalled && !process.env.CI, 'turnserver is not installed');
  await Promise.all([relay.start(), secondApi.start({ hasRelay: true })]);
  const signals: { candidate?: string; sdp?: string }[] = [];
  const { page, clientPage } = await startCall(
    { openArtistApp, openClientApp },
    { storage: secondApi.storage, prepare: async newPage => recordSignals(newPage, signals) },
  );
  await pressButton(page, 'Mute');

  await relay.kill();
  await expect(page.getByText('Reconnecting…')).toBeVisible({ timeout: 30_000 });
  await relay.start();

  await expectRemoteFrames(page, clientPage);
  await expect(clientPage.getByText('Amara Okafor is muted')).toBeVisible();
  const candidateTypes = signals.flatMap(
    ({ candidate, sdp }) => (candidate ?? sdp)?.match(/(?<= typ )\w+/g) ?? [],
  );
  expect(new Set(candidateTypes)).toEqual(new Set(['relay']));
});

test('parties on different API processes stay connected through a crash of one', async ({
  openArtistApp,
  openClientApp,
  secondApi,
}) => {
  await secondApi.start();
  const { page, clientPage } = await startCall(
    { openArtistApp, openClientApp },
    { storage: secondApi.storage },
    {},
  );

  await secondApi.kill();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await pressButton(page, 'Mute');
  await expectRemoteFrames(clientPage);
  await secondApi.start();

  await expectRemoteFrames(page, clientPage);
  await expect(clientPage.getByText('Amara Okafor is muted')).toBeVisible();
});

test('a restarted app rejoins with its mute and camera state', async ({
  openArtistApp,
  openClientApp,
}) => {
  const { page, clientPage } = await startCall({ openArtistApp, openClientApp });
  await pressButton(page, 'Mute');
  await pressButton(page, 'Turn camera off');

  await page.reload();
  await joinAsArtist(page);

  await expectRemoteFrames(page);
  await expect(clientPage.getByText('Amara Okafor is muted')).toBeVisible();
  await expect(clientPage.getByText("Amara Okafor's camera is off")).toBeVisible();
  await pressButton(page, 'Turn camera on');
  await expectRemoteFrames(clientPage);
});

test('a client who left can rejoin', async ({ openArtistApp, openClientApp }) => {
  const { page, clientPage } = await startCall({ openArtistApp, openClientApp });

  await pressButton(clientPage, 'Leave');
  await expect(page.getByText('Priya left the call')).toBeVisible();
  await pressButton(clientPage, 'Join');

  await expectRemoteFrames(page, clientPage);
});

test("the artist's second device replaces her first", async ({ openArtistApp, openClientApp }) => {
  const { page, clientPage, artist } = await startCall({ openArtistApp, openClientApp });

  const secondPage = await openArtistApp(artist);
  await joinAsArtist(secondPage);

  await expect(page.getByText('You joined on another device')).toBeVisible();
  await expectRemoteFrames(secondPage, clientPage);
});
