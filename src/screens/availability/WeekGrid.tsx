import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import type { AvailabilityRow } from '../../hooks/queries/availability';

import { DayColumn, type DayColumnProps, HOUR_HEIGHT } from './DayColumn';
import { formatHour } from './timeRange';
import { getDayHours, listWeekHours, WEEKDAYS } from './weeklyHours';

const TICK_HOURS = 3;
const TICK_MINUTES = TICK_HOURS * 60;
// The grid always shows these hours, and grows to hold the artist's.
const MIN_VISIBLE_RANGE = { startMinute: 9 * 60, endMinute: 21 * 60 };
const AXIS_WIDTH = 36;
const LABEL_FONT_SCALE = 1.1;

interface WeekGridProps extends Pick<DayColumnProps, 'isDisabled' | 'onAdd' | 'onEdit'> {
  rows: AvailabilityRow[];
}

export function WeekGrid({ rows, ...columnProps }: WeekGridProps): ReactElement {
  const ranges = [MIN_VISIBLE_RANGE, ...listWeekHours(rows)];
  const firstTick = Math.floor(Math.min(...ranges.map(range => range.startMinute)) / TICK_MINUTES);
  const lastTick = Math.ceil(Math.max(...ranges.map(range => range.endMinute)) / TICK_MINUTES);
  const tickCount = lastTick - firstTick;

  return (
    <Card style={styles.card}>
      <Row aria-hidden gap={0} style={styles.dayNames}>
        {WEEKDAYS.map(({ name }) => (
          <AppText key={name} variant="caption" isCentered style={styles.dayName}>
            {name[0]}
          </AppText>
        ))}
      </Row>
      <View style={[styles.columns, { height: tickCount * TICK_HOURS * HOUR_HEIGHT }]}>
        <View aria-hidden style={styles.axis}>
          {Array.from({ length: tickCount + 1 }, (_, index) => (
            <AppText
              key={index}
              variant="tab"
              color="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={LABEL_FONT_SCALE}
            >
              {formatHour((firstTick + index) * TICK_HOURS)}
            </AppText>
          ))}
        </View>
        {WEEKDAYS.map(({ weekday, name }) => (
          <DayColumn
            key={name}
            weekday={weekday}
            name={name}
            hours={getDayHours(rows, weekday)}
            firstMinute={firstTick * TICK_MINUTES}
            {...columnProps}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingLeft: 8, paddingRight: 4, paddingTop: 12 },
  dayNames: { paddingLeft: AXIS_WIDTH },
  dayName: { flex: 1 },
  columns: { flexDirection: 'row' },
  // The negative margin centers the first and the last label on the edges of the columns.
  axis: { width: AXIS_WIDTH, marginVertical: -7, justifyContent: 'space-between' },
});
