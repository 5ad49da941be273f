import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { object, string } from 'yup';

import { Button } from '../../src/components/Button';
import { ChipGroup } from '../../src/components/Chip';
import { TextField } from '../../src/components/form/TextField';
import { Notice } from '../../src/components/Notice';
import { SectionHeader } from '../../src/components/SectionHeader';
import { QueryFallback } from '../../src/components/states/QueryFallback';
import { CardSkeleton } from '../../src/components/states/Skeleton';
import { useForm } from '../../src/hooks/useForm';
import { useServices } from '../../src/hooks/useServices';
import { formatDay } from '../../src/utils/calendarDay';
import { DAY_MS } from '../../src/utils/duration';
import { createUniqueId } from '../../src/utils/uniqueId';
import { formatTime, getCalendarDay, getSystemTimeZone } from '../../src/utils/zonedTime';

const SLOT_RANGE_MS = 10 * DAY_MS;
const SCHEMA = object({ startAt: string().required('Choose a time.') });

interface RequestFormProps {
  artistId: string;
  onRequested(bookingId: string): void;
}

export function RequestForm({ artistId, onRequested }: RequestFormProps): ReactElement {
  const { api, clock } = useServices();
  const timeZone = getSystemTimeZone();
  const [chosenDay, setChosenDay] = useState<string>();
  const slotsQuery = useQuery({
    queryKey: ['slots', artistId],
    async queryFn() {
      const from = new Date(clock.getTime()).toISOString();
      const to = new Date(clock.getTime() + SLOT_RANGE_MS).toISOString();
      const { data } = await api.listSlots({ path: { artist_id: artistId }, query: { from, to } });
      return data.items.map(slot => slot.startAt);
    },
    staleTime: 0,
  });
  const form = useForm({
    initialValues: { startAt: '', goalNote: '', clientProducts: '' },
    schema: SCHEMA,
    async onSubmit(values) {
      const headers = { 'Idempotency-Key': createUniqueId() };
      onRequested((await api.requestBooking({ body: { artistId, ...values }, headers })).data.id);
    },
  });

  if (!slotsQuery.data) {
    return <QueryFallback query={slotsQuery} skeleton={<CardSkeleton cardCount={2} />} />;
  }
  const days = [...new Set(slotsQuery.data.map(slot => getCalendarDay(slot, timeZone)))];
  const day = chosenDay ?? days[0];
  if (!day) {
    return <Notice message="This artist has no open times in the next 10 days." />;
  }
  const slots = slotsQuery.data.filter(slot => getCalendarDay(slot, timeZone) === day);
  const slotField = form.bindField('startAt');

  return (
    <>
      <SectionHeader title="Day" />
      <ChipGroup
        label="Day"
        options={days.map(value => ({ value, label: formatDay(value) }))}
        value={day}
        onChange={setChosenDay}
      />
      <SectionHeader title="Time" />
      <ChipGroup
        label="Time"
        options={slots.map(value => ({ value, label: formatTime(value, timeZone) }))}
        value={slotField.value}
        onChange={slotField.onChangeText}
      />
      <TextField label="Your goal" {...form.bindField('goalNote')} />
      <TextField
        label="Your makeup, one product a line"
        multiline
        {...form.bindField('clientProducts')}
      />
      <Notice tone="error" message={slotField.error ?? form.submitError} />
      <Button label="Send request" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
