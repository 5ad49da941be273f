import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createArtist, createUserApi, devApi } from './helpers/backend';
import { findQueueCard } from './helpers/director';
import { expect, type OpenApp, pressButton, test } from './helpers/fixtures';

async function createApplicant() {
  const name = `Imani ${randomUUID().slice(0, 6)}`;
  const applicant = await createArtist({ displayName: name });
  const { data: application } = await devApi.post(`/artists/${applicant.id}/application`, {
    socialHandles: [{ platform: 'tiktok', handle: 'imani.beats' }],
  });
  return { ...applicant, name, applicationId: application.id as string };
}

async function openReview(openArtistApp: OpenApp, artistName: string) {
  const page = await openArtistApp(await createArtist({ role: 'director' }));
  await (await findQueueCard(page, artistName)).click();
  return page;
}

function getApprovalBanner(page: Page) {
  return page.getByRole('status', { name: 'Notification' }).filter({ hasText: "You're approved" });
}

test('after approval, the next open shows Home, listed, with a notification', async ({
  openArtistApp,
}) => {
  const applicant = await createApplicant();
  const directorPage = await openReview(openArtistApp, applicant.name);

  await pressButton(directorPage, 'Approve');
  await pressButton(directorPage, 'Approve and list');
  await expect(directorPage.getByText(`${applicant.name} is now a pro.`)).toBeVisible();
  const page = await openArtistApp(applicant);

  await expect(getApprovalBanner(page)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Hello, Imani' })).toBeVisible();
  expect((await (await createUserApi(applicant)).getMe()).data.listed).toBe(true);
});

test("an applicant's open app follows the review and moves to Home", async ({ openArtistApp }) => {
  const applicant = await createApplicant();
  const page = await openArtistApp(applicant);
  await expect(page.getByRole('heading', { name: 'Your application is in' })).toBeVisible();

  const directorPage = await openReview(openArtistApp, applicant.name);
  await expect(page.getByRole('heading', { name: 'Your work is in review' })).toBeVisible();
  await pressButton(directorPage, 'Approve');
  await pressButton(directorPage, 'Approve and list');

  await expect(getApprovalBanner(page)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Hello, Imani' })).toBeVisible();
});

test('a rejected artist sees the reason and resubmits her pre-filled answers', async ({
  openArtistApp,
}) => {
  const applicant = await createApplicant();
  const page = await openArtistApp(applicant);
  const directorPage = await openReview(openArtistApp, applicant.name);

  await pressButton(directorPage, 'Reject');
  await directorPage.getByRole('radio', { name: 'Photos too dark' }).click();
  await pressButton(directorPage, 'Reject application');

  await expect(page.getByText('Photos too dark', { exact: true })).toBeVisible();
  await pressButton(page, 'Revise and resubmit');
  await expect(page.getByRole('textbox', { name: 'TikTok' })).toHaveValue(/imani\.beats/);
  await expect(page.getByText('3 of 12')).toBeVisible();
  await pressButton(page, 'Submit application');
  await expect(page.getByRole('heading', { name: 'Your application is in' })).toBeVisible();

  await (await findQueueCard(directorPage, `${applicant.name}, New, Resubmitted`)).click();
  await expect(directorPage.getByText(/^Rejected .*“Photos too dark”/)).toBeVisible();
});

test("another director's decision reaches an open Review", async ({ openArtistApp }) => {
  const applicant = await createApplicant();
  const directorPage = await openReview(openArtistApp, applicant.name);
  await expect(directorPage.getByRole('button', { name: 'Approve' })).toBeVisible();
  const otherDirector = await createArtist({ role: 'director' });
  const api = await createUserApi(otherDirector);

  await api.approveApplication({ path: { application_id: applicant.applicationId } });

  await expect(directorPage.getByRole('button', { name: 'Approve' })).toHaveCount(0);
  await pressButton(directorPage, 'Decision record');
  await expect(directorPage.getByText(`By ${otherDirector.email}`)).toBeVisible();
});
