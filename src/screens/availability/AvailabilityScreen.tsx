import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Sheet } from '../../components/overlays/Sheet';
import { QueryContent } from '../../components/states/QueryContent';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { useAvailability } from '../../hooks/queries/availability';
import { useIsOnline } from '../../hooks/useIsOnline';

import { BookingRules } from './BookingRules';
import { DateExceptionList } from './DateExceptionList';
import { useEditorSheet } from './useEditorSheet';
import { WeeklyHoursForm, type WeeklyHoursTarget } from './WeeklyHoursForm';
import { WeeklyHoursSection } from './WeeklyHoursSection';

export function AvailabilityScreen(): ReactElement {
  const query = useAvailability();
  const isOnline = useIsOnline();
  const hoursSheet = useEditorSheet<WeeklyHoursTarget>();

  const addButton = query.data && (
    <IconButton icon="plus" label="Add hours" isDisabled={!isOnline} onPress={hoursSheet.open} />
  );
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={340} />
      <SkeletonBlock width="40%" height={18} />
      <SkeletonBlock height={64} />
      <SkeletonBlock height={64} />
    </Skeleton>
  );

  return (
    <Screen header={<NavigationHeader title="Availability" action={addButton} />}>
      <QueryContent query={query} skeleton={skeleton}>
        {availability => (
          <ScrollContent onRefresh={query.refetch}>
            <WeeklyHoursSection rows={availability.rows} onOpenEditor={hoursSheet.open} />
            <DateExceptionList rows={availability.rows} />
            <BookingRules availability={availability} />
          </ScrollContent>
        )}
      </QueryContent>
      <Sheet
        title={hoursSheet.target?.isStored ? 'Edit weekly hours' : 'Add weekly hours'}
        isVisible={hoursSheet.isVisible}
        onClose={hoursSheet.close}
      >
        <WeeklyHoursForm
          key={hoursSheet.openCount}
          target={hoursSheet.target}
          onSaved={hoursSheet.close}
        />
      </Sheet>
    </Screen>
  );
}
