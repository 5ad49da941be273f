import { object, string } from 'yup';

import type { OwnArtist, ProfileUpdate } from '../../generated';
import { formatPriceInput, parsePrice } from '../../utils/price';

const MIN_PRICE_CENTS = 500;
const MAX_PRICE_CENTS = 50_000;

export type ProfileValues = Omit<ProfileUpdate, 'priceCents'> & { price: string };

export const PROFILE_SCHEMA = object({
  displayName: string().trim().required('Add your name.').min(2, 'Use at least 2 characters.'),
  price: string().test('range', 'Choose a price from 5 to 500.', (text = '') => {
    const cents = parsePrice(text);
    return cents >= MIN_PRICE_CENTS && cents <= MAX_PRICE_CENTS;
  }),
});

const FIELD_NAMES = { displayName: 'name', bio: 'bio', price: 'price', timeZone: 'time zone' };

/** Formats as "Check your name and price.", for fields that may be scrolled out of view. */
export function describeInvalidFields(errors: object): string | undefined {
  const names = Object.entries(FIELD_NAMES).flatMap(([key, name]) => (key in errors ? name : []));
  return names.length > 0 ? `Check your ${names.join(' and ')}.` : undefined;
}

export function buildProfileValues(artist: OwnArtist): ProfileValues {
  return {
    displayName: artist.displayName,
    bio: artist.bio,
    specialties: artist.specialties,
    price: formatPriceInput(artist.priceCents),
    currency: artist.currency,
    sessionMinutes: artist.sessionMinutes as ProfileUpdate['sessionMinutes'],
    timeZone: artist.timeZone,
  };
}

export function buildProfileUpdate({ price, ...values }: ProfileValues): ProfileUpdate {
  return { ...values, priceCents: parsePrice(price) };
}
