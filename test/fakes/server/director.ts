import { randomUUID } from 'node:crypto';

import type {
  ArtistApplication,
  ArtistReview,
  DirectorActionKind,
  FlagKind,
  QueuedApplicationPage,
  RecordedAction,
  RecordedActionPage,
  RosterPage,
} from '../../../src/generated';

import { buildArtist } from './artistFixtures';
import { database, defineState } from './database';
import { buildError, buildPage, defineRoute } from './routing';

const directorState = defineState(() => ({
  artists: [] as ArtistReview[],
  actions: [] as (RecordedAction & { artistId: string })[],
}));

export function addReviewedArtist(fields: Partial<ArtistReview> = {}) {
  const artist: ArtistReview = { ...buildArtist({ id: randomUUID() }), portfolio: [], applications: [], flags: [], ...fields };
  directorState.artists.push(artist);
  return artist;
}

export function addReviewedApplication(artist: ArtistReview, fields: Partial<ArtistApplication> = {}) {
  const application: ArtistApplication = {
    id: randomUUID(),
    artistId: artist.id,
    status: 'submitted',
    socialHandles: [{ platform: 'instagram', handle: 'imani.beats' }],
    reviewerId: null,
    rejectReason: null,
    submittedAt: new Date().toISOString(),
    openedAt: null,
    decidedAt: null,
    ...fields,
  };
  artist.applications.unshift(application);
  return application;
}

export function addFlag(artist: ArtistReview, kind: FlagKind) {
  artist.flags.push({
    id: randomUUID(),
    kind,
    createdAt: '2027-01-05T15:00:00Z',
    bookingStartAt: '2027-01-05T18:00:00Z',
    clientFirstName: 'Priya',
    cancelReason: kind === 'no_show' ? null : 'On set',
  });
}

export function addAction(artistId: string, kind: DirectorActionKind, fields: Partial<RecordedAction> = {}) {
  const { id: directorId, email: directorEmail } = database.me;
  const createdAt = new Date().toISOString();
  directorState.actions.unshift({ id: randomUUID(), artistId, kind, reason: null, createdAt, directorId, directorEmail, ...fields });
}

const isOpen = ({ status }: ArtistApplication) => status === 'submitted' || status === 'in_review';
const countFlags = (artist: ArtistReview, kind: FlagKind) => artist.flags.filter(flag => flag.kind === kind).length;

function findArtist(artistId: string | undefined) {
  const artist = directorState.artists.find(({ id }) => id === artistId);
  if (!artist) {
    throw buildError(404, 'not_found', "We couldn't find that artist.");
  }
  return artist;
}

function findOpenApplication(applicationId: string | undefined) {
  const application = directorState.artists.flatMap(artist => artist.applications).find(({ id }) => id === applicationId)!;
  if (!isOpen(application)) {
    throw buildError(409, 'already_decided', `This application has already been ${application.status}.`);
  }
  return application;
}

function decideApplication(applicationId: string | undefined, status: 'approved' | 'rejected', reason: string | null) {
  const application = findOpenApplication(applicationId);
  Object.assign(findArtist(application.artistId), { status, listed: status === 'approved' });
  addAction(application.artistId, `application_${status}`, { reason });
  return Object.assign(application, { status, rejectReason: reason, decidedAt: new Date().toISOString() });
}

export const directorHandlers = [
  defineRoute<QueuedApplicationPage>('get', '/director/applications', () =>
    buildPage(
      directorState.artists
        .flatMap(artist =>
          artist.applications.filter(isOpen).map(application => ({ ...application, artist, isResubmission: artist.applications.length > 1 })),
        )
        .sort((first, second) => first.submittedAt.localeCompare(second.submittedAt)),
    ),
  ),
  defineRoute<ArtistApplication>('post', '/director/applications/:id/open', ({ params }) =>
    Object.assign(findOpenApplication(params.id), { status: 'in_review' }),
  ),
  defineRoute<ArtistApplication>('post', '/director/applications/:id/approve', ({ params }) =>
    decideApplication(params.id, 'approved', null),
  ),
  defineRoute<ArtistApplication>('post', '/director/applications/:id/reject', ({ params, body }) =>
    decideApplication(params.id, 'rejected', body.reason),
  ),
  defineRoute<RosterPage>('get', '/director/artists', ({ query }) =>
    buildPage(
      directorState.artists
        .filter(({ status }) => status === 'suspended' || (status === 'approved' && query.get('filter') !== 'suspended'))
        .filter(({ flags }) => flags.length > 0 || query.get('filter') !== 'flagged')
        .filter(({ displayName }) => displayName.toLowerCase().includes(query.get('search')?.toLowerCase() ?? ''))
        .map(artist => ({
          ...artist,
          lateCancellationCount: countFlags(artist, 'late_cancellation'),
          noShowCount: countFlags(artist, 'no_show'),
        })),
    ),
  ),
  defineRoute<ArtistReview>('get', '/director/artists/:id', ({ params }) => findArtist(params.id)),
  defineRoute<RecordedActionPage>('get', '/director/artists/:id/actions', ({ params }) =>
    buildPage(directorState.actions.filter(({ artistId }) => artistId === params.id)),
  ),
  defineRoute<ArtistReview>('post', '/director/artists/:id/suspend', ({ params, body }) =>
    Object.assign(findArtist(params.id), { status: 'suspended', listed: false, suspensionReason: body.reason }),
  ),
  defineRoute<ArtistReview>('post', '/director/artists/:id/reinstate', ({ params }) =>
    Object.assign(findArtist(params.id), { status: 'approved', listed: true, suspensionReason: null }),
  ),
  defineRoute<ArtistReview>('post', '/director/artists/:id/flags/:flagId/dismiss', ({ params }) => {
    const artist = findArtist(params.id);
    return Object.assign(artist, { flags: artist.flags.filter(({ id }) => id !== params.flagId) });
  }),
];
