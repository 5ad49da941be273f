import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { InitialAvatar } from '../../components/InitialAvatar';
import { Column } from '../../components/Stack';
import type { ClientDetail } from '../../generated';
import { useMe } from '../../hooks/queries/me';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatMoney } from '../../utils/money';
import { formatDate, formatTime, isSupportedTimeZone } from '../../utils/zonedTime';

import { useShortDate } from './useShortDate';

const MAX_DISPLAY_NAME_LENGTH = 16;

/** The client's name, local time and totals. */
export function ClientOverview({ client }: { client: ClientDetail }): ReactElement {
  const { currency, timeZone } = useMe();
  const formatShortDate = useShortDate();
  const localTime = useCurrentTime(now => formatTime(now, client.timeZone));
  const facts = [
    `Client since ${formatDate(client.firstAcceptedAt, timeZone, 'MMM yyyy')}`,
    isSupportedTimeZone(client.timeZone) && `${localTime} local time`,
  ];
  const totals = client.totals.map(total => formatMoney(total.totalCents, total.currency));

  return (
    <>
      <Column style={styles.identity}>
        <InitialAvatar id={client.id} name={client.firstName} size={64} />
        <AppText
          variant={client.firstName.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
          role="heading"
          isCentered
        >
          {client.firstName}
        </AppText>
        {client.label ? <AppText isCentered>{client.label}</AppText> : null}
        <AppText variant="secondary" isCentered>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </Column>
      <Card style={styles.totals}>
        <Statistic
          label={client.sessionCount === 1 ? 'Session' : 'Sessions'}
          value={String(client.sessionCount)}
        />
        <Statistic
          label="Last session"
          value={client.lastSessionAt ? formatShortDate(client.lastSessionAt) : 'None'}
        />
        <Statistic label="Total" value={totals.join('\n') || formatMoney(0, currency)} />
      </Card>
    </>
  );
}

function Statistic({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} style={styles.statistic}>
      <AppText variant="section" isCentered>
        {value}
      </AppText>
      <AppText variant="caption" isCentered>
        {label}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', marginBottom: 6 },
  totals: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 14 },
  statistic: { flexGrow: 1, flexShrink: 1 },
});
