import { type ReactElement, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ActionGradient } from '../../components/ActionGradient';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../config/colors';
import { sizes } from '../../config/layout';

import {
  DEFAULT_HOURS,
  formatRange,
  formatShortMinute,
  MINUTES_PER_DAY,
  type TimeRange,
} from './timeRange';
import type { WeeklyBlock } from './weeklyHours';

export const HOUR_HEIGHT = 24;
const NEW_BLOCK_MINUTES = 120;
const LABEL_HEIGHT = 18;
// Half of the gap between two columns. It belongs to the column's touch target.
const COLUMN_INSET = 2;

export interface DayColumnProps {
  weekday: number;
  name: string;
  hours: TimeRange[];
  /** The wall-clock minute at the top of the column. */
  firstMinute: number;
  isDisabled: boolean;
  onAdd(block: WeeklyBlock): void;
  onEdit(block: WeeklyBlock): void;
}

export function DayColumn(props: DayColumnProps): ReactElement {
  const { weekday, name, hours, firstMinute, isDisabled, onAdd, onEdit } = props;
  const touchedRangeRef = useRef(DEFAULT_HOURS);

  function recordTouch(offsetY: number): void {
    const minute = firstMinute + Math.floor(Math.max(0, offsetY) / HOUR_HEIGHT) * 60;
    const startMinute = Math.min(minute, MINUTES_PER_DAY - 60);
    const endMinute = Math.min(startMinute + NEW_BLOCK_MINUTES, MINUTES_PER_DAY);
    touchedRangeRef.current = { startMinute, endMinute };
  }

  return (
    <View style={styles.column}>
      <Pressable
        role="button"
        aria-label={`Add hours on ${name}`}
        disabled={isDisabled}
        hitSlop={{ left: COLUMN_INSET, right: COLUMN_INSET }}
        onPressIn={event => recordTouch(event.nativeEvent.locationY)}
        onPress={() => onAdd({ weekday, ...touchedRangeRef.current })}
        // Without this, VoiceOver touches the column's center, which a block may cover.
        onAccessibilityTap={() => onAdd({ weekday, ...DEFAULT_HOURS })}
        style={({ pressed }) => [styles.track, pressed && styles.pressedTrack]}
      />
      {hours.map(range => {
        const top = ((range.startMinute - firstMinute) / 60) * HOUR_HEIGHT;
        const height = ((range.endMinute - range.startMinute) / 60) * HOUR_HEIGHT;
        const slop = Math.max(0, (sizes.touchTarget - height) / 2);
        const labelCount = Math.floor(height / LABEL_HEIGHT);
        return (
          <Touchable
            key={range.startMinute}
            aria-label={`${name}, ${formatRange(range)}`}
            disabled={isDisabled}
            hitSlop={{ top: slop, bottom: slop, left: COLUMN_INSET, right: COLUMN_INSET }}
            onPress={() => onEdit({ weekday, ...range })}
            style={[styles.block, { top, height }]}
          >
            <ActionGradient isVertical />
            {[range.startMinute, range.endMinute].slice(0, labelCount).map(minute => (
              <AppText key={minute} variant="tab" color="onAccent" allowFontScaling={false}>
                {formatShortMinute(minute)}
              </AppText>
            ))}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, paddingHorizontal: COLUMN_INSET },
  track: { flex: 1, borderRadius: 10, backgroundColor: colors.border },
  pressedTrack: { backgroundColor: colors.strongBorder },
  block: {
    position: 'absolute',
    left: COLUMN_INSET,
    right: COLUMN_INSET,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 4,
    borderRadius: 10,
    overflow: 'hidden',
  },
});
