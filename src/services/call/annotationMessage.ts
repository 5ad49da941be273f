import { number, object } from 'yup';

import type { AnnotationPoint } from '../../types/services/call';

const MAX_MESSAGE_LENGTH = 256;
const COORDINATE = number().required().min(0).max(1);
const POINT_SCHEMA = object({
  strokeId: number().required().integer(),
  x: COORDINATE,
  y: COORDINATE,
}).strict();

export function encodeAnnotation(point: AnnotationPoint): string {
  return JSON.stringify({ type: 'point', ...point });
}

/** Returns null for anything but a valid point: no server checks the data channel. */
export function decodeAnnotation(data: unknown): AnnotationPoint | null {
  if (typeof data !== 'string' || data.length > MAX_MESSAGE_LENGTH) {
    return null;
  }
  try {
    const { type, ...fields } = JSON.parse(data);
    const { strokeId, x, y } = POINT_SCHEMA.validateSync(fields);
    return type === 'point' ? { strokeId, x, y } : null;
  } catch {
    return null;
  }
}
