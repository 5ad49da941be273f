import type { TextSpan } from '../generated';

export interface TextSegment {
  text: string;
  isInSpan: boolean;
}

/** Splits `text` at sorted, disjoint `spans`, which count code points rather than UTF-16 units. */
export function splitTextAtSpans(text: string, spans: TextSpan[]): TextSegment[] {
  const codePoints = [...text];
  const boundaries = [0, ...spans.flatMap(({ start, end }) => [start, end])];
  return boundaries
    .map((start, index) => ({
      text: codePoints.slice(start, boundaries[index + 1]).join(''),
      isInSpan: index % 2 === 1,
    }))
    .filter(segment => segment.text !== '');
}
