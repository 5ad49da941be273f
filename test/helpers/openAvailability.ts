import { screen, userEvent } from '@testing-library/react-native';

import { pressButton, renderApp } from './renderApp';

export async function openAvailability() {
  const platform = renderApp();
  await pressButton('Availability');
  await screen.findByText('Booking rules');
  return platform;
}

export async function pressChoice(role: 'checkbox' | 'radio', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** `hour` is as "2 PM". */
export async function chooseHour(field: 'From' | 'Until', hour: string) {
  await pressButton(new RegExp(`^${field}, `));
  await pressChoice('radio', hour);
}
