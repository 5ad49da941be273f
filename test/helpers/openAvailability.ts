import { screen } from '@testing-library/react-native';

import { pressButton, pressChoice, renderApp } from './renderApp';

export async function openAvailability() {
  const platform = renderApp();
  await pressButton('Availability');
  await screen.findByText('Booking rules');
  return platform;
}

/** `hour` is as "2 PM". */
export async function chooseHour(field: 'From' | 'Until', hour: string) {
  await pressButton(new RegExp(`^${field}, `));
  await pressChoice('radio', hour);
}
