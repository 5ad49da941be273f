import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../config/colors';
import { radii, sizes } from '../../config/layout';

import { ChoiceCell } from './ChoiceCell';
import {
  formatHour,
  formatMinute,
  isValidRange,
  MINUTES_PER_DAY,
  type TimeRange,
} from './timeRange';

const FIELDS = [
  { name: 'startMinute', label: 'From' },
  { name: 'endMinute', label: 'Until' },
] as const;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = [0, 15, 30, 45];

interface TimeRangeFieldsProps {
  range: TimeRange;
  onChange(range: TimeRange): void;
}

/** Two time fields. Pressing one opens its hours and minutes below. */
export function TimeRangeFields({ range, onChange }: TimeRangeFieldsProps): ReactElement {
  const [openField, setOpenField] = useState<keyof TimeRange | null>(null);

  function setTime(field: keyof TimeRange, minute: number): void {
    // As an end, 0:00 is the midnight that ends the day.
    const value = field === 'endMinute' && minute === 0 ? MINUTES_PER_DAY : minute;
    onChange({ ...range, [field]: value });
  }

  return (
    <>
      <Row>
        {FIELDS.map(({ name, label }) => {
          const isOpen = name === openField;
          const time = range[name] === MINUTES_PER_DAY ? 'Midnight' : formatMinute(range[name]);
          return (
            <Touchable
              key={name}
              aria-label={`${label}, ${time}`}
              aria-expanded={isOpen}
              onPress={() => setOpenField(isOpen ? null : name)}
              style={[styles.field, isOpen && styles.openField]}
            >
              <Column isFlexible>
                <AppText variant="caption">{label}</AppText>
                <AppText variant="bodyStrong">{time}</AppText>
              </Column>
              <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="caption" />
            </Touchable>
          );
        })}
      </Row>
      {!isValidRange(range) && (
        <Notice
          tone="error"
          message="The end must be after the start. For hours past midnight, add the rest to the next day."
        />
      )}
      {openField && (
        <TimeChoices
          minuteOfDay={range[openField] % MINUTES_PER_DAY}
          onChange={minute => setTime(openField, minute)}
        />
      )}
    </>
  );
}

interface TimeChoicesProps {
  minuteOfDay: number;
  onChange(minuteOfDay: number): void;
}

function TimeChoices({ minuteOfDay, onChange }: TimeChoicesProps): ReactElement {
  const selectedHour = Math.floor(minuteOfDay / 60);
  const selectedMinute = minuteOfDay % 60;
  return (
    <Column gap={8}>
      <Row gap={0} isWrapping role="radiogroup" aria-label="Hour">
        {HOURS.map(hour => (
          <ChoiceCell
            key={hour}
            role="radio"
            text={formatHour(hour)}
            columnCount={6}
            isSelected={hour === selectedHour}
            onPress={() => onChange(hour * 60 + selectedMinute)}
          />
        ))}
      </Row>
      <Row gap={0} role="radiogroup" aria-label="Minute">
        {MINUTES.map(minute => (
          <ChoiceCell
            key={minute}
            role="radio"
            text={`:${String(minute).padStart(2, '0')}`}
            label={minute === 0 ? 'On the hour' : `${minute} minutes past`}
            columnCount={MINUTES.length}
            isSelected={minute === selectedMinute}
            onPress={() => onChange(selectedHour * 60 + minute)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  openField: { borderColor: colors.accent },
});
