import type { ReactElement, ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors } from '../../config/colors';
import { radii } from '../../config/layout';
import { Card } from '../Card';
import { Column, Row } from '../Stack';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({
  width,
  height,
  radius = radii.card,
}: SkeletonBlockProps): ReactElement {
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

/** Pulses its SkeletonBlocks and announces them as "Loading". */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, !isMotionReduced && PULSE]}
    >
      {children}
    </Animated.View>
  );
}

interface CardSkeletonProps {
  cardCount?: number;
  /** The height of a block below the avatar and its two lines. */
  bodyHeight?: number;
}

export function CardSkeleton({ cardCount = 4, bodyHeight }: CardSkeletonProps): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap={12}>
            <SkeletonBlock width={44} height={44} radius={radii.capsule} />
            <Column isFlexible gap={8}>
              <SkeletonBlock width="40%" height={14} />
              <SkeletonBlock width="70%" height={12} />
            </Column>
          </Row>
          {bodyHeight !== undefined && <SkeletonBlock height={bodyHeight} />}
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 10 },
  block: { backgroundColor: colors.raised },
});
