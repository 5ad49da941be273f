// UNIMPLEMENTED
import type { ReactNode } from 'react';

export function NoteDraftProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
