import { useState } from 'react';

interface EditorSheet<Target> {
  /** Stays set while the sheet slides out. */
  target: Target | undefined;
  /** Changes at each opening. As a `key`, it resets the form in the sheet. */
  openCount: number;
  isVisible: boolean;
  open(target?: Target): void;
  close(): void;
}

export function useEditorSheet<Target = never>(): EditorSheet<Target> {
  const [opening, setOpening] = useState<{ target?: Target; count: number }>({ count: 0 });
  const [isVisible, setIsVisible] = useState(false);
  return {
    target: opening.target,
    openCount: opening.count,
    isVisible,
    open(target) {
      setOpening({ target, count: opening.count + 1 });
      setIsVisible(true);
    },
    close: () => setIsVisible(false),
  };
}
