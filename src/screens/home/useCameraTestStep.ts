import { useEffect, useState } from 'react';

import { useMe } from '../../hooks/queries/me';
import { useServices } from '../../hooks/useServices';

interface CameraTestStep {
  /** Undefined until storage has been read. */
  isDone: boolean | undefined;
  markDone(): void;
}

/** Remembers on this device, per account, that the artist has opened the camera test. */
export function useCameraTestStep(): CameraTestStep {
  const { plainStorage } = useServices();
  const storageKey = `camera-tested:${useMe().id}`;
  const [isDone, setIsDone] = useState<boolean>();

  useEffect(() => {
    plainStorage.getItem(storageKey).then(
      value => setIsDone(value !== null),
      () => setIsDone(false),
    );
  }, [plainStorage, storageKey]);

  return {
    isDone,
    markDone() {
      setIsDone(true);
      // After a failed write, the step is offered again at the next start.
      plainStorage.setItem(storageKey, 'true').catch(() => undefined);
    },
  };
}
