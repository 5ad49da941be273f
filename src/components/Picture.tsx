import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '../config/colors';

const FADE_DURATION_MS = 200;

interface PictureProps extends Omit<ImageProps, 'source'> {
  /** A URL or a bundled asset. */
  source: string | number;
}

/** The query string of a signed URL changes when it is reissued, so the cache key omits it. */
export function Picture({ source, style, ...props }: PictureProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Image
      source={typeof source === 'string' ? { uri: source, cacheKey: source.split('?')[0] } : source}
      transition={isMotionReduced ? 0 : FADE_DURATION_MS}
      style={[styles.picture, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  picture: { backgroundColor: colors.raised },
});
