import { randomUUID } from 'node:crypto';

import type { ArtistBooking } from '../../../src/generated';
import { MINUTE_MS } from '../../../src/utils/duration';

import { database } from './database';

type BookingOptions = Partial<ArtistBooking> & { startsInMinutes?: number; ageMinutes?: number };

/** Stores a booking: by default Priya's confirmed 60 min session in 48 h. */
export function addBooking({ startsInMinutes = 48 * 60, ageMinutes = 0, ...fields }: BookingOptions = {}) {
  const startTime = fields.startAt ? Date.parse(fields.startAt) : Date.now() + startsInMinutes * MINUTE_MS;
  const createdTime = Date.now() - ageMinutes * MINUTE_MS;
  const shiftStart = (minutes: number) => new Date(startTime + minutes * MINUTE_MS).toISOString();
  const isAccepted = !['requested', 'declined', 'expired'].includes(fields.status ?? 'confirmed');
  const booking: ArtistBooking = {
    id: randomUUID(),
    artistId: database.me.id,
    clientId: '00000000-0000-4000-8000-00000000c001',
    clientFirstName: 'Priya',
    clientLabel: '',
    clientTimeZone: 'Europe/London',
    clientSessionCount: 0,
    isOwnClient: isAccepted,
    status: 'confirmed',
    startAt: shiftStart(0),
    endAt: shiftStart(60),
    durationMin: 60,
    goalNote: 'Soft glam',
    clientProducts: 'Skin tint\nCream blush',
    priceCents: 6500,
    currency: 'USD',
    cancelReason: null,
    noShowParty: null,
    unreadCount: 0,
    clash: null,
    createdAt: new Date(createdTime).toISOString(),
    confirmedAt: isAccepted ? new Date(createdTime).toISOString() : null,
    expiresAt: new Date(Math.min(createdTime + 24 * 60 * MINUTE_MS, startTime)).toISOString(),
    lateCancellationAt: shiftStart(-12 * 60),
    roomOpensAt: shiftStart(-5),
    noShowAt: shiftStart(15),
    roomClosesAt: shiftStart(70),
    ...fields,
  };
  database.bookings.push(booking);
  return booking;
}
