import type { ArtistApplication, OwnArtist, PortfolioItem } from '../../../src/generated';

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

export function buildPortfolioItem(id: string): PortfolioItem {
  const url = `https://images.example.com/${id}.jpg`;
  return { id, width: 900, height: 1200, url, thumbnailUrl: url };
}

export function buildApplication(fields: Partial<ArtistApplication> = {}): ArtistApplication {
  return {
    id: 'application-1',
    artistId: buildArtist().id,
    status: 'submitted',
    socialHandles: [{ platform: 'instagram', handle: 'amara.paints' }],
    reviewerId: null,
    rejectReason: null,
    submittedAt: '2027-01-08T21:12:00Z',
    openedAt: null,
    decidedAt: null,
    ...fields,
  };
}
