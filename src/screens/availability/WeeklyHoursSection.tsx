import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { Row } from '../../components/Stack';
import { TextButton } from '../../components/TextButton';
import type { AvailabilityRow } from '../../hooks/queries/availability';
import { useMe } from '../../hooks/queries/me';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatCount } from '../../utils/text';
import { formatTimeZone } from '../../utils/zonedTime';

import { CopyDayForm } from './CopyDayForm';
import { useEditorSheet } from './useEditorSheet';
import { WeekGrid } from './WeekGrid';
import { listWeekHours } from './weeklyHours';
import type { WeeklyHoursTarget } from './WeeklyHoursForm';

interface WeeklyHoursSectionProps {
  rows: AvailabilityRow[];
  onOpenEditor(target: WeeklyHoursTarget): void;
}

export function WeeklyHoursSection({ rows, onOpenEditor }: WeeklyHoursSectionProps): ReactElement {
  const { timeZone, isAcceptingBookings } = useMe();
  const isOnline = useIsOnline();
  const copySheet = useEditorSheet();
  const hours = listWeekHours(rows);
  const minuteCount = hours.reduce((sum, range) => sum + range.endMinute - range.startMinute, 0);

  return (
    <>
      {!isAcceptingBookings && (
        <Notice
          tone="warning"
          message="Bookings are paused in your profile, so clients can't request these hours."
        />
      )}
      {hours.length === 0 && (
        <Notice
          tone="accent"
          icon="gesture-tap"
          message="No weekly hours yet. Tap a day to add the times you teach."
        />
      )}
      <WeekGrid
        rows={rows}
        isDisabled={!isOnline}
        onAdd={block => onOpenEditor({ block, isStored: false })}
        onEdit={block => onOpenEditor({ block, isStored: true })}
      />
      <Row gap={16} style={styles.footer}>
        <AppText variant="caption" style={styles.summary}>
          {`${formatCount(minuteCount / 60, 'hour')} a week · ${formatTimeZone(timeZone)}`}
          {hours.length > 0 && '\nTap a block to edit it'}
        </AppText>
        {hours.length > 0 && (
          <TextButton label="Copy a day" isDisabled={!isOnline} onPress={copySheet.open} />
        )}
      </Row>
      <Sheet title="Copy a day" isVisible={copySheet.isVisible} onClose={copySheet.close}>
        <CopyDayForm key={copySheet.openCount} rows={rows} onSaved={copySheet.close} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: -4, marginBottom: -4 },
  summary: { flex: 1 },
});
