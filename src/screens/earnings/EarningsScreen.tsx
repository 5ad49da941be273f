import { type ReactElement, useState } from 'react';

import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { useEarnings } from '../../hooks/queries/earnings';
import { useToday } from '../../hooks/useToday';
import type { CalendarDay } from '../../utils/calendarDay';
import { getMonthStart } from '../../utils/calendarMonth';

import { EarningsContent } from './EarningsContent';

export function EarningsScreen(): ReactElement {
  const currentMonth = getMonthStart(useToday());
  const [lastMonth, setLastMonth] = useState<CalendarDay>();
  const query = useEarnings(lastMonth ?? currentMonth);

  return (
    <Screen hasGlow header={<NavigationHeader title="Earnings" />}>
      <QueryContent
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={300} />
            <SkeletonBlock height={68} />
            <SkeletonBlock height={68} />
          </Skeleton>
        }
      >
        {earnings => (
          <EarningsContent
            earnings={earnings}
            onLastMonthChange={setLastMonth}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
