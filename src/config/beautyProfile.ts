import type { SkinTone, SkinType, Undertone } from '../generated';

/** From the lightest to the deepest. */
export const SKIN_TONES: readonly { value: SkinTone; label: string; color: string }[] = [
  { value: 'porcelain', label: 'Porcelain', color: '#F8E0CE' },
  { value: 'fair', label: 'Fair', color: '#F0C8A8' },
  { value: 'light', label: 'Light', color: '#E0AC80' },
  { value: 'medium', label: 'Medium', color: '#C68B61' },
  { value: 'tan', label: 'Tan', color: '#A96C45' },
  { value: 'dark', label: 'Dark', color: '#88502F' },
  { value: 'deep', label: 'Deep', color: '#633821' },
  { value: 'rich', label: 'Rich', color: '#3F2519' },
];

export const UNDERTONES: readonly { value: Undertone; label: string }[] = [
  { value: 'cool', label: 'Cool' },
  { value: 'neutral', label: 'Neutral' },
  { value: 'warm', label: 'Warm' },
  { value: 'olive', label: 'Olive' },
];

export const SKIN_TYPES: readonly { value: SkinType; label: string }[] = [
  { value: 'dry', label: 'Dry' },
  { value: 'normal', label: 'Normal' },
  { value: 'combination', label: 'Combination' },
  { value: 'oily', label: 'Oily' },
];
