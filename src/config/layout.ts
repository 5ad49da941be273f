export const GUTTER = 16;

export const radii = { picture: 12, card: 16, sheet: 24, capsule: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  input: 56,
  tabBar: 64,
} as const;
