import type { OwnArtist } from '../generated';

export type EntryRoute =
  | 'DirectorTabs'
  | 'ProfileSetup'
  | 'Application'
  | 'ApplicationStatus'
  | 'ArtistTabs'
  | 'Suspended';

export function resolveEntryRoute(
  me: Pick<OwnArtist, 'role' | 'status' | 'displayName'>,
): EntryRoute {
  if (me.role === 'director') {
    return 'DirectorTabs';
  }
  switch (me.status) {
    case 'draft':
      return me.displayName === '' ? 'ProfileSetup' : 'Application';
    case 'applicant':
    case 'rejected':
      return 'ApplicationStatus';
    case 'approved':
      return 'ArtistTabs';
    case 'suspended':
      return 'Suspended';
  }
}
