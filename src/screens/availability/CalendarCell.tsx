import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { type ColorName, colors } from '../../config/colors';
import { radii, sizes } from '../../config/layout';

type CalendarCellProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

function getTextColor(marking: NonNullable<CalendarCellProps['marking']>): ColorName {
  if (marking.selected) {
    return 'background';
  }
  if (marking.disabled) {
    return 'disabled';
  }
  return marking.today ? 'accent' : 'text';
}

/** Replaces the library's day, which is smaller than a touch target and uses the device's today. */
export function CalendarCell({ date, marking = {}, onPress }: CalendarCellProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={marking.accessibilityLabel}
      aria-checked={Boolean(marking.selected)}
      disabled={marking.disabled}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.surface,
          marking.selected && styles.selected,
          marking.startingDay && styles.start,
          marking.endingDay && styles.end,
        ]}
      >
        <AppText variant="label" color={getTextColor(marking)} maxFontSizeMultiplier={1.3}>
          {date?.day}
        </AppText>
        {marking.marked && !marking.disabled && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', height: sizes.touchTarget, paddingVertical: 2 },
  surface: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  selected: { backgroundColor: colors.text },
  start: { borderTopLeftRadius: radii.sheet, borderBottomLeftRadius: radii.sheet },
  end: { borderTopRightRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: 5,
    height: 5,
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
  },
});
