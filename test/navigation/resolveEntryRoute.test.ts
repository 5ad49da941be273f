import { resolveEntryRoute } from '../../src/navigation/resolveEntryRoute';
import { buildArtist } from '../fakes/server/artistFixtures';

test.each([
  [{ status: 'draft', displayName: '' }, 'ProfileSetup'],
  [{ status: 'draft' }, 'Application'],
  [{ status: 'applicant' }, 'ApplicationStatus'],
  [{ status: 'rejected' }, 'ApplicationStatus'],
  [{ status: 'approved' }, 'ArtistTabs'],
  [{ status: 'suspended' }, 'Suspended'],
  [{ role: 'director' }, 'DirectorTabs'],
] as const)('%j opens %s', (fields, expectedRoute) => {
  expect(resolveEntryRoute(buildArtist(fields))).toBe(expectedRoute);
});
