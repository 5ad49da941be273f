import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addPortfolioImages, portfolioState } from '../../fakes/server/artists';
import { database } from '../../fakes/server/database';
import { fillField, openTab, pressButton, renderApp } from '../../helpers/renderApp';

const listImageIds = () => portfolioState.images.map(image => image.id);

async function openProfile(imageCount = 3) {
  addPortfolioImages(imageCount);
  renderApp();
  await openTab('Profile');
}

test('the switch pauses new bookings', async () => {
  await openProfile();

  fireEvent(
    await screen.findByRole('switch', { name: 'Taking new bookings' }),
    'valueChange',
    false,
  );

  await waitFor(() => expect(database.me.isAcceptingBookings).toBe(false));
  expect(screen.getByText('Paused. Booked sessions go ahead.')).toBeOnTheScreen();
});

test('a saved change appears on the profile', async () => {
  await openProfile();
  await pressButton('Edit profile');
  await fillField('Price per session', '72.5');

  await pressButton('Save changes');

  expect(await screen.findByText('$72.50 · 60 min')).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
});

test('leaving Edit profile with changes asks first', async () => {
  await openProfile();
  await pressButton('Edit profile');
  await fillField('Bio', 'Bridal since 2016.');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the avatar is removed after a confirmation', async () => {
  database.me.avatarUrl = 'https://images.example.com/avatar.jpg';
  await openProfile();
  await pressButton('Edit profile');

  await pressButton('Remove profile picture');
  await pressButton('Remove picture');

  await waitFor(() => expect(database.me.avatarUrl).toBeNull());
});

test('the viewer pages beyond the collapsed gallery', async () => {
  await openProfile(6);
  await pressButton('View picture 4 of 6');

  await pressButton('Next picture');

  expect(screen.getByText('5 of 6')).toBeOnTheScreen();
});

test('"Make cover" moves a picture to the front', async () => {
  await openProfile();
  await pressButton('Edit portfolio');

  await pressButton('Edit picture 3');
  await pressButton('Make cover');

  await waitFor(() => expect(listImageIds()).toEqual(['image-3', 'image-1', 'image-2']));
});

test('a picture is removed after a confirmation', async () => {
  await openProfile(4);
  await pressButton('Edit portfolio');

  await pressButton('Remove picture 2');
  await pressButton('Remove');

  expect(await screen.findByText('3 of 12')).toBeOnTheScreen();
  expect(listImageIds()).toEqual(['image-1', 'image-3', 'image-4']);
});

test('removing one of the last three pictures shows the refusal', async () => {
  await openProfile();
  await pressButton('Edit portfolio');

  await pressButton('Remove picture 2');
  await pressButton('Remove');

  expect(await screen.findByText(/^Keep at least 3 portfolio pictures/)).toBeOnTheScreen();
});
