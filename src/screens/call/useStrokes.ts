import { useEffect, useState } from 'react';

import type { AnnotationPoint, CallService } from '../../types/services/call';
import type { Point } from '../../utils/videoGeometry';

export const STROKE_HOLD_MS = 3000;
export const STROKE_FADE_MS = 600;
const MAX_STROKE_COUNT = 16;
const MAX_POINT_COUNT = 600;

export interface Stroke {
  id: number;
  points: Point[];
}

function appendPoint(strokes: Stroke[], { strokeId, ...point }: AnnotationPoint): Stroke[] {
  const previousPoints = strokes.find(({ id }) => id === strokeId)?.points ?? [];
  const stroke = { id: strokeId, points: [...previousPoints, point].slice(-MAX_POINT_COUNT) };
  return [...strokes.filter(({ id }) => id !== strokeId), stroke].slice(-MAX_STROKE_COUNT);
}

/** Returns the visible strokes. Each is removed once it has faded after its last point. */
export function useStrokes(call: CallService): Stroke[] {
  const [strokes, setStrokes] = useState<Stroke[]>([]);

  useEffect(() => {
    const removalTimers = new Map<number, ReturnType<typeof setTimeout>>();
    function removeStroke(strokeId: number): void {
      removalTimers.delete(strokeId);
      setStrokes(current => current.filter(({ id }) => id !== strokeId));
    }
    const unsubscribe = call.onAnnotation(point => {
      setStrokes(current => appendPoint(current, point));
      clearTimeout(removalTimers.get(point.strokeId));
      const timer = setTimeout(() => removeStroke(point.strokeId), STROKE_HOLD_MS + STROKE_FADE_MS);
      removalTimers.set(point.strokeId, timer);
    });
    return () => {
      unsubscribe();
      removalTimers.forEach(timer => clearTimeout(timer));
    };
  }, [call]);

  return strokes;
}
