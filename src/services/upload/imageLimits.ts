export const MAX_SIDE_PIXELS = 2048;
export const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
