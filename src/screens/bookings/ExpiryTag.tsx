import type { ReactElement } from 'react';

import { Tag } from '../../components/Tag';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDuration, HOUR_MS, MINUTE_MS } from '../../utils/duration';

const URGENT_PERIOD_MS = 3 * HOUR_MS;

export function ExpiryTag({ expiresAt }: { expiresAt: string }): ReactElement {
  const remainingMs = useCurrentTime(
    now => Math.max(0, Math.ceil((Date.parse(expiresAt) - now) / MINUTE_MS)) * MINUTE_MS,
  );
  if (remainingMs === 0) {
    return <Tag label="Expired" />;
  }
  return (
    <Tag
      icon="timer-sand"
      label={formatDuration(remainingMs)}
      tone={remainingMs <= URGENT_PERIOD_MS ? 'warning' : 'neutral'}
    />
  );
}
