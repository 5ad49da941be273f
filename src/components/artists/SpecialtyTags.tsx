import type { ReactNode } from 'react';

import type { Specialty } from '../../generated';
import { Tag } from '../Tag';

import { SPECIALTY_LABELS } from './labels';

/** One tag per specialty, for a wrapping Row. */
export function SpecialtyTags({ specialties }: { specialties: Specialty[] }): ReactNode {
  return specialties.map(specialty => <Tag key={specialty} label={SPECIALTY_LABELS[specialty]} />);
}
