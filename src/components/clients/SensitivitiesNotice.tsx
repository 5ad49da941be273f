import type { ReactElement } from 'react';

import { useBeautyProfile } from '../../hooks/queries/clients';
import { Notice } from '../Notice';

/** Renders nothing when the client has none, so a failure to load them is stated. */
export function SensitivitiesNotice({ clientId }: { clientId: string }): ReactElement {
  const { data: profile, isError, isPaused } = useBeautyProfile(clientId);
  if (!profile && (isError || isPaused)) {
    return <Notice message="Sensitivities can't be checked right now." />;
  }
  const sensitivities = profile?.sensitivities;
  return <Notice tone="warning" message={sensitivities && `Sensitivities: ${sensitivities}`} />;
}
