export const colors = {
  background: '#131313',
  sheet: '#1A1A1A',
  card: '#1F1F1F',
  input: '#242424',
  raised: '#2E2E2E',
  border: 'rgba(255, 255, 255, 0.06)',
  strongBorder: 'rgba(255, 255, 255, 0.14)',
  translucentControl: 'rgba(255, 255, 255, 0.11)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.45)',
  black: '#000000',
  transparent: 'transparent',

  text: '#FFFFFF',
  secondary: '#B3B3B3',
  caption: '#9E9E9E',
  disabled: '#858585',

  accent: '#FF6B9D',
  accentEnd: '#FF6B35',
  onAccent: '#1F0710',
  onAccentSurface: 'rgba(31, 7, 16, 0.14)',

  success: '#5FD39A',
  warning: '#FFB454',
  error: '#FF7A7A',
  endCall: '#E5384B',
} as const;

export type ColorName = keyof typeof colors;

/** Appends an alpha channel to a six-digit hex color. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return hexColor + alpha.padStart(2, '0');
}

export const gradients = {
  action: [colors.accent, colors.accentEnd],
  glow: [applyOpacity(colors.accent, 0.16), applyOpacity(colors.accent, 0)],
  fadeToBackground: [applyOpacity(colors.background, 0), colors.background],
  fadeFromScrim: [colors.scrim, applyOpacity(colors.black, 0)],
} as const;

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';

export const tones: Record<Tone, { foreground: ColorName; background: string }> = {
  neutral: { foreground: 'secondary', background: colors.raised },
  accent: { foreground: 'accent', background: applyOpacity(colors.accent, 0.13) },
  success: { foreground: 'success', background: applyOpacity(colors.success, 0.13) },
  warning: { foreground: 'warning', background: applyOpacity(colors.warning, 0.13) },
  error: { foreground: 'error', background: applyOpacity(colors.error, 0.13) },
};

const INITIAL_COLORS = ['#F2B8A0', '#E7A6C4', '#C9B3F0', '#F0CF8A', '#A8D8C8'] as const;

/** Returns the same color for the same UUID. */
export function getInitialColor(id: string): string {
  return INITIAL_COLORS[parseInt(id.slice(-4), 16) % INITIAL_COLORS.length] ?? INITIAL_COLORS[0];
}
