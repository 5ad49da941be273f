import type { OwnArtist, SocialPlatform, Specialty } from '../../generated';
import { formatMoney } from '../../utils/money';
import type { IconName } from '../Icon';

export const SPECIALTY_LABELS: Record<Specialty, string> = {
  bridal: 'Bridal',
  everyday: 'Everyday',
  editorial: 'Editorial',
  evening: 'Evening',
  natural: 'Natural',
  beginners: 'Beginners',
  mature_skin: 'Mature skin',
  deep_skin: 'Deep skin',
  brows: 'Brows',
  special_effects: 'Special effects',
};

export const SOCIAL_PLATFORMS: Record<SocialPlatform, { label: string; icon: IconName }> = {
  instagram: { label: 'Instagram', icon: 'instagram' },
  tiktok: { label: 'TikTok', icon: 'music-note' },
  youtube: { label: 'YouTube', icon: 'youtube' },
  pinterest: { label: 'Pinterest', icon: 'pinterest' },
  facebook: { label: 'Facebook', icon: 'facebook' },
  x: { label: 'X', icon: 'alpha-x-box' },
};

/** Formats as "$80 · 60 min". */
export function formatSessionOffer(
  artist: Pick<OwnArtist, 'priceCents' | 'currency' | 'sessionMinutes'>,
): string {
  return `${formatMoney(artist.priceCents, artist.currency)} · ${artist.sessionMinutes} min`;
}
