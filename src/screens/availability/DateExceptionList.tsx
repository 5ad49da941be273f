import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { SectionHeader } from '../../components/SectionHeader';
import { TextButton } from '../../components/TextButton';
import type { AvailabilityRow } from '../../hooks/queries/availability';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useToday';

import { DateExceptionForm } from './DateExceptionForm';
import {
  type DateException,
  describeExceptionHours,
  formatDayRange,
  listDateExceptions,
} from './dateExceptions';
import { useEditorSheet } from './useEditorSheet';

export function DateExceptionList({ rows }: { rows: AvailabilityRow[] }): ReactElement {
  const isOnline = useIsOnline();
  const sheet = useEditorSheet<DateException>();
  const exceptions = listDateExceptions(rows, useToday());

  return (
    <>
      <SectionHeader title="Date exceptions">
        <TextButton
          label="Add"
          aria-label="Add date exception"
          isDisabled={!isOnline}
          onPress={sheet.open}
        />
      </SectionHeader>
      {exceptions.map(exception => (
        <Card isList key={`${exception.firstDay} ${describeExceptionHours(exception)}`}>
          <ListRow
            icon={exception.isBlocked ? 'calendar-remove-outline' : 'calendar-clock-outline'}
            iconColor={exception.isBlocked ? 'error' : 'success'}
            title={formatDayRange(exception)}
            subtitle={describeExceptionHours(exception)}
            isDisabled={!isOnline}
            onPress={() => sheet.open(exception)}
          />
        </Card>
      ))}
      {exceptions.length === 0 && (
        <Card>
          <AppText variant="secondary">
            Block a vacation, or set different hours for one date.
          </AppText>
        </Card>
      )}
      <Sheet
        title={sheet.target ? 'Edit exception' : 'Add exception'}
        isVisible={sheet.isVisible}
        onClose={sheet.close}
      >
        <DateExceptionForm key={sheet.openCount} stored={sheet.target} onSaved={sheet.close} />
      </Sheet>
    </>
  );
}
