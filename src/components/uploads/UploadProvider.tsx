// UNIMPLEMENTED
import type { ReactNode } from 'react';

export function UploadProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
