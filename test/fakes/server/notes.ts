import type { OwnSessionNote } from '../../../src/generated';

import { findBooking } from './bookings';
import { defineState } from './database';
import { buildError, defineRoute } from './routing';

const CONTACT_MESSAGE = "Personal contact details can't be shared.";

const state = defineState(() => ({ notes: new Map<string, OwnSessionNote>() }));

/** Returns the stored note of the booking, which a test may change. */
export function getNote(bookingId: string) {
  const note = state.notes.get(bookingId) ?? {
    id: bookingId,
    bookingId,
    privateNotes: '',
    privateNotesVersion: 0,
    recommendedProducts: '',
    recommendedProductsVersion: 0,
    previousNotes: '',
    previousProducts: '',
  };
  state.notes.set(bookingId, note);
  return note;
}

export const noteHandlers = [
  defineRoute<OwnSessionNote>('get', '/bookings/:id/note', ({ params }) =>
    getNote(findBooking(params.id).id),
  ),
  defineRoute<OwnSessionNote>('put', '/bookings/:id/note', ({ params, body }) => {
    if (/https?:|www\./.test(body.recommendedProducts ?? '')) {
      return buildError(422, 'invalid_input', CONTACT_MESSAGE, {
        recommendedProducts: CONTACT_MESSAGE,
      });
    }
    const note = getNote(findBooking(params.id).id);
    for (const field of ['privateNotes', 'recommendedProducts'] as const) {
      const versionField = `${field}Version` as const;
      const text = body[field]?.trim() ?? note[field];
      if (text === note[field]) {
        continue;
      }
      if ((body[versionField] ?? note[versionField]) !== note[versionField]) {
        return buildError(409, 'note_changed', 'A different version was saved in the meantime.');
      }
      note[field] = text;
      note[versionField] += 1;
    }
    return note;
  }),
];
