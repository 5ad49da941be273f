import { applyOpacity, colors } from './colors';

/** Surfaces that lie over video, and so must keep their text legible on any picture. */
export const callColors = {
  panel: applyOpacity(colors.background, 0.9),
  control: applyOpacity(colors.background, 0.72),
  insetBorder: applyOpacity(colors.text, 0.5),
  headerFade: [
    applyOpacity(colors.black, 0.75),
    applyOpacity(colors.black, 0.55),
    applyOpacity(colors.black, 0),
  ],
} as const;
