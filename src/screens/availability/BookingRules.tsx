import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Card } from '../../components/Card';
import type { Option } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { ChoiceSheet } from '../../components/overlays/ChoiceSheet';
import { SectionHeader } from '../../components/SectionHeader';
import { colors } from '../../config/colors';
import { type Availability, useEditAvailability } from '../../hooks/queries/availability';
import { useIsOnline } from '../../hooks/useIsOnline';

type RuleName = 'bufferMinutes' | 'minNoticeHours';

interface RuleRowProps<Name extends RuleName> {
  name: Name;
  title: string;
  description: string;
  options: Option<Availability[Name]>[];
  availability: Availability;
}

export function BookingRules({ availability }: { availability: Availability }): ReactElement {
  return (
    <>
      <SectionHeader title="Booking rules" />
      <Card isList>
        <RuleRow
          name="bufferMinutes"
          title="Break between sessions"
          description="Time kept free before and after each confirmed session."
          options={[
            { value: 0, label: 'None' },
            { value: 15, label: '15 min' },
            { value: 30, label: '30 min' },
          ]}
          availability={availability}
        />
        <RuleRow
          name="minNoticeHours"
          title="Minimum notice"
          description="How long before its start a session can still be requested. Clients can book up to 90 days ahead."
          options={[
            { value: 0, label: 'None' },
            { value: 2, label: '2 hours' },
            { value: 12, label: '12 hours' },
            { value: 24, label: '24 hours' },
          ]}
          availability={availability}
        />
      </Card>
    </>
  );
}

function RuleRow<Name extends RuleName>({
  name,
  availability,
  ...sheetProps
}: RuleRowProps<Name>): ReactElement {
  const isOnline = useIsOnline();
  const save = useEditAvailability();
  const [isChoosing, setIsChoosing] = useState(false);
  const value = availability[name];

  return (
    <>
      <ListRow
        title={sheetProps.title}
        value={sheetProps.options.find(option => option.value === value)?.label}
        trailing={save.isPending ? <ActivityIndicator color={colors.accent} /> : undefined}
        isDisabled={!isOnline}
        onPress={() => setIsChoosing(true)}
      />
      <ChoiceSheet
        isVisible={isChoosing}
        value={value}
        onChange={newValue => save.mutate(() => ({ [name]: newValue }))}
        onClose={() => setIsChoosing(false)}
        {...sheetProps}
      />
    </>
  );
}
