import { screen } from '@testing-library/react-native';

import { defineRoute } from '../fakes/server/routing';
import { server } from '../fakes/server/server';
import { pressButton, renderApp } from '../helpers/renderApp';

test('Reload recovers from a screen that failed to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  server.use(defineRoute('get', '/home', () => ({ bookings: null })));
  renderApp();
  await screen.findByText('Something went wrong');
  server.resetHandlers();

  await pressButton('Reload');

  expect(await screen.findByText('This month')).toBeOnTheScreen();
});
