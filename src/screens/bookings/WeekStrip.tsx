import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionGradient } from '../../components/ActionGradient';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../config/colors';
import { GUTTER, radii } from '../../config/layout';
import { useBookingDayCounts } from '../../hooks/queries/bookings';
import { useTimeZone } from '../../hooks/queries/me';
import { type CalendarDay, formatDay, getMonday, shiftDay } from '../../utils/calendarDay';
import { formatCount } from '../../utils/text';
import { getDayStart } from '../../utils/zonedTime';

const PAST_WEEK_COUNT = 13;
const WEEK_COUNT = 27;
const MAX_DOT_COUNT = 3;

interface WeekStripProps {
  today: CalendarDay;
  selectedDay: CalendarDay;
  onSelect(day: CalendarDay): void;
}

/** Pages horizontally through the weeks around today. */
export function WeekStrip(props: WeekStripProps): ReactElement {
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<CalendarDay>>(null);
  const mondays = Array.from({ length: WEEK_COUNT }, (_, index) =>
    shiftDay(getMonday(props.today), (index - PAST_WEEK_COUNT) * 7),
  );
  const selectedIndex = Math.max(0, mondays.indexOf(getMonday(props.selectedDay)));

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: selectedIndex * width, animated: false });
  }, [selectedIndex, width]);

  return (
    <FlatList
      key={width}
      ref={listRef}
      data={mondays}
      keyExtractor={monday => monday}
      renderItem={({ item }) => <Week monday={item} width={width} {...props} />}
      getItemLayout={(_data, index) => ({ index, length: width, offset: index * width })}
      initialScrollIndex={selectedIndex}
      initialNumToRender={1}
      windowSize={2}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    />
  );
}

function Week({
  monday,
  width,
  today,
  selectedDay,
  onSelect,
}: WeekStripProps & { monday: CalendarDay; width: number }): ReactElement {
  const timeZone = useTimeZone();
  const { data: dayCounts } = useBookingDayCounts(
    getDayStart(monday, timeZone),
    getDayStart(shiftDay(monday, 7), timeZone),
  );
  const days = Array.from({ length: 7 }, (_, index) => shiftDay(monday, index));

  return (
    <Row gap={6} style={[styles.week, { width }]}>
      {days.map(day => {
        const bookingCount = dayCounts?.find(item => item.day === day)?.bookingCount ?? 0;
        const isSelected = day === selectedDay;
        const numberColor = day === today ? 'accent' : 'text';
        return (
          <Touchable
            key={day}
            aria-label={`${formatDay(day, 'EEEE d MMMM')}, ${formatCount(bookingCount, 'session')}`}
            aria-selected={isSelected}
            hitSlop={3}
            onPress={() => onSelect(day)}
            style={styles.day}
          >
            {isSelected && <ActionGradient />}
            <AppText
              variant="status"
              color={isSelected ? 'onAccent' : 'secondary'}
              maxFontSizeMultiplier={1.2}
            >
              {formatDay(day, 'EEE')}
            </AppText>
            <AppText
              variant="section"
              color={isSelected ? 'onAccent' : numberColor}
              maxFontSizeMultiplier={1.2}
            >
              {formatDay(day, 'd')}
            </AppText>
            <Row gap={2} style={styles.dots}>
              {Array.from({ length: Math.min(bookingCount, MAX_DOT_COUNT) }, (_, index) => (
                <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
              ))}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginTop: 16, marginBottom: 4 },
  week: { paddingHorizontal: GUTTER },
  day: {
    flex: 1,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  dots: { height: 8 },
  dot: { width: 4, height: 4, borderRadius: 2, backgroundColor: colors.accent },
  selectedDot: { backgroundColor: colors.onAccent },
});
