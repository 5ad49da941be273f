import type { ReactElement } from 'react';

import { useDeviceTimeZone } from '../../hooks/useDeviceTimeZone';
import { formatTimeZone } from '../../utils/zonedTime';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { TextButton } from '../TextButton';

interface TimeZoneFieldProps {
  value: string;
  error: string | undefined;
  onChangeText(timeZone: string): void;
}

/** Offers the device's zone, or UTC when the server does not know the device's zone. */
export function TimeZoneField({ value, error, onChangeText }: TimeZoneFieldProps): ReactElement {
  const deviceTimeZone = useDeviceTimeZone();
  const offeredZone = error ? 'UTC' : deviceTimeZone;
  return (
    <>
      <Card isList>
        <ListRow
          icon="earth"
          title={formatTimeZone(value)}
          subtitle="Your hours and sessions use this time zone."
        />
        {offeredZone !== value && (
          <TextButton
            label={`Switch to ${formatTimeZone(offeredZone)}`}
            onPress={() => onChangeText(offeredZone)}
          />
        )}
      </Card>
      <Notice tone="error" message={error} />
    </>
  );
}
