import type { OwnArtist } from '../../../src/generated';

export function buildArtist(fields: Partial<OwnArtist> = {}): OwnArtist {
  return {
    id: '00000000-0000-4000-8000-00000000a001',
    email: 'amara@example.com',
    role: 'artist',
    status: 'approved',
    listed: true,
    isAcceptingBookings: true,
    suspensionReason: null,
    displayName: 'Amara Okafor',
    avatarUrl: null,
    bio: '',
    specialties: ['everyday'],
    priceCents: 6500,
    currency: 'USD',
    sessionMinutes: 60,
    timeZone: 'America/New_York',
    createdAt: '2026-06-01T12:00:00Z',
    ...fields,
  };
}
