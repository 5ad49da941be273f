import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addAvailabilityRow, availabilityState } from '../../fakes/server/availability';
import { buildError, defineRoute } from '../../fakes/server/routing';
import { server } from '../../fakes/server/server';
import { chooseHour, openAvailability } from '../../helpers/openAvailability';
import { pressButton, pressChoice } from '../../helpers/renderApp';

const MONDAY_BLOCK = 'Monday, 10:00 AM – 1:00 PM';

function listBlockLabels() {
  return screen
    .queryAllByRole('button', { name: /^\w+day, / })
    .map(block => block.props.accessibilityLabel);
}

async function expectBlocks(...expectedLabels: string[]) {
  await waitFor(() => expect(listBlockLabels()).toEqual(expectedLabels));
}

test('hours are added to several days at once', async () => {
  await openAvailability();

  await pressButton('Add hours');
  await pressChoice('checkbox', 'Sunday');
  await pressChoice('checkbox', 'Tuesday');
  await chooseHour('From', '11 AM');
  await pressChoice('radio', '30 minutes past');
  await pressButton('Save');

  await expectBlocks('Tuesday, 11:30 AM – 5:00 PM', 'Sunday, 11:30 AM – 5:00 PM');
  expect(availabilityState.rows.map(row => row.weekday).sort()).toEqual([0, 2]);
  expect(screen.getByText(/^11 hours a week · New York time/)).toBeOnTheScreen();
});

test('a screen reader adds hours from a day of the grid', async () => {
  await openAvailability();

  fireEvent(screen.getByRole('button', { name: 'Add hours on Friday' }), 'accessibilityTap');
  await pressButton('Save');

  await expectBlocks('Friday, 9:00 AM – 5:00 PM');
});

test('an edited block replaces the stored one, and may end at midnight', async () => {
  addAvailabilityRow();
  await openAvailability();

  await pressButton(MONDAY_BLOCK);
  await chooseHour('From', '11 AM');
  await chooseHour('Until', '12 AM');
  await pressButton('Save');

  await expectBlocks('Monday, 11:00 AM – midnight');
  expect(availabilityState.rows).toMatchObject([{ startMinute: 660, endMinute: 1440 }]);
});

test('a block that reaches another merges with it', async () => {
  addAvailabilityRow();
  addAvailabilityRow({ startMinute: 840, endMinute: 1080 });
  await openAvailability();

  await pressButton(MONDAY_BLOCK);
  await chooseHour('Until', '2 PM');
  await pressButton('Save');

  await expectBlocks('Monday, 10:00 AM – 6:00 PM');
});

test('the grid subtracts a blocked weekly row', async () => {
  addAvailabilityRow();
  addAvailabilityRow({ startMinute: 660, endMinute: 720, isBlocked: true });

  await openAvailability();

  await expectBlocks('Monday, 10:00 – 11:00 AM', 'Monday, 12:00 – 1:00 PM');
});

test('an end before the start is explained and cannot be saved', async () => {
  addAvailabilityRow();
  await openAvailability();

  await pressButton(MONDAY_BLOCK);
  await chooseHour('Until', '9 AM');

  expect(screen.getByRole('alert')).toHaveTextContent(/The end must be after the start/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a block is deleted after a confirmation', async () => {
  addAvailabilityRow();
  addAvailabilityRow({ startMinute: 840, endMinute: 1080 });
  await openAvailability();

  await pressButton(MONDAY_BLOCK);
  await pressButton('Delete');
  await pressButton('Yes, delete');

  await expectBlocks('Monday, 2:00 – 6:00 PM');
});

test("copying a day replaces the other days' hours", async () => {
  addAvailabilityRow();
  addAvailabilityRow({ weekday: 3, startMinute: 900, endMinute: 960 });
  await openAvailability();

  await pressButton('Copy a day');
  await pressChoice('checkbox', 'Tuesday');
  await pressChoice('checkbox', 'Wednesday');
  await pressButton('Copy hours');

  await expectBlocks(MONDAY_BLOCK, 'Tuesday, 10:00 AM – 1:00 PM', 'Wednesday, 10:00 AM – 1:00 PM');
});

test('a failed save keeps the form, and saving again succeeds', async () => {
  addAvailabilityRow();
  await openAvailability();
  server.use(defineRoute('put', '/availability', () => buildError(500, 'error', 'Try again.')));
  await pressButton(MONDAY_BLOCK);
  await chooseHour('Until', '4 PM');

  await pressButton('Save');
  expect(await screen.findByText('Try again.')).toBeOnTheScreen();
  server.resetHandlers();
  await pressButton('Save');

  await expectBlocks('Monday, 10:00 AM – 4:00 PM');
});

test('a save keeps the hours that another device has added meanwhile', async () => {
  await openAvailability();
  await pressButton('Add hours');
  await pressChoice('checkbox', 'Friday');
  addAvailabilityRow();

  await pressButton('Save');

  await expectBlocks(MONDAY_BLOCK, 'Friday, 9:00 AM – 5:00 PM');
});

test.each([
  [/^Break between sessions/, '30 min', { bufferMinutes: 30, minNoticeHours: 2 }],
  [/^Minimum notice/, 'None', { bufferMinutes: 15, minNoticeHours: 0 }],
])('%s is saved as "%s" without changing the hours', async (rowName, option, expectedRules) => {
  const row = addAvailabilityRow();
  await openAvailability();

  await pressButton(rowName);
  await pressChoice('radio', option);

  await waitFor(() => expect(availabilityState).toEqual({ rows: [row], ...expectedRules }));
  await waitFor(() =>
    expect(screen.getByRole('button', { name: rowName })).toHaveTextContent(option, {
      exact: false,
    }),
  );
});

test('offline, the hours are shown and cannot be edited', async () => {
  addAvailabilityRow();
  const platform = await openAvailability();

  await act(async () => platform.connectivity.setConnected(false));

  for (const name of [MONDAY_BLOCK, 'Add hours', 'Add date exception', /^Minimum notice/]) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});
