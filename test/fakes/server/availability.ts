import type { AvailabilityRowOutput, AvailabilitySettingsOutput } from '../../../src/generated';

import { defineState } from './database';
import { buildError, defineRoute } from './routing';

export const availabilityState = defineState<AvailabilitySettingsOutput>(() => ({
  rows: [],
  bufferMinutes: 15,
  minNoticeHours: 2,
}));

/** Stores a row: by default Mondays from 10:00 to 13:00. */
export function addAvailabilityRow(fields: Partial<AvailabilityRowOutput> = {}) {
  const row = { weekday: 1, startMinute: 600, endMinute: 780, exceptionDate: null, isBlocked: false, ...fields };
  availabilityState.rows.push(row);
  return row;
}

export const availabilityHandlers = [
  defineRoute<AvailabilitySettingsOutput>('get', '/availability', () => availabilityState),
  defineRoute<AvailabilitySettingsOutput>('put', '/availability', ({ body }) => {
    const { rows } = body as AvailabilitySettingsOutput;
    if (rows.some(row => row.endMinute <= row.startMinute)) {
      return buildError(422, 'invalid_input', 'The end must be after the start.');
    }
    return Object.assign(availabilityState, body);
  }),
];
