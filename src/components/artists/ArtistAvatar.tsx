import type { ReactElement } from 'react';

import type { OwnArtist } from '../../generated';
import { InitialAvatar } from '../InitialAvatar';
import { Picture } from '../Picture';

interface ArtistAvatarProps {
  artist: Pick<OwnArtist, 'id' | 'displayName' | 'avatarUrl'>;
  size?: number;
}

/** Her picture, or her initial. Decorative: her name is shown beside it. */
export function ArtistAvatar({ artist, size = 44 }: ArtistAvatarProps): ReactElement {
  if (!artist.avatarUrl) {
    return <InitialAvatar id={artist.id} name={artist.displayName} size={size} />;
  }
  return (
    <Picture
      source={artist.avatarUrl}
      recyclingKey={artist.id}
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}
