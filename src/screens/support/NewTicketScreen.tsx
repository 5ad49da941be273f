import { type ReactElement, useEffect } from 'react';
import { object, string } from 'yup';

import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import { DiscardChangesGuard } from '../../components/overlays/DiscardChangesGuard';
import { SectionHeader } from '../../components/SectionHeader';
import { ScreenshotField } from '../../components/uploads/ScreenshotField';
import { useScreenshotUpload } from '../../components/uploads/useScreenshotUpload';
import type { TicketCategory, TicketRequest, UploadedScreenshot } from '../../generated';
import { useMe } from '../../hooks/queries/me';
import { useCreateTicket } from '../../hooks/queries/tickets';
import { useForm } from '../../hooks/useForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/routes';

import { BookingField } from './BookingField';
import { CATEGORY_APPEARANCE } from './ticketText';

const MIN_DESCRIPTION_LENGTH = 10;
const MAX_DESCRIPTION_LENGTH = 2000;

const countCodePoints = (text = ''): number => [...text].length;

const SCHEMA = object({
  description: string()
    .trim()
    .test(
      'min',
      'Tell us a little more, in at least 10 characters.',
      text => countCodePoints(text) >= MIN_DESCRIPTION_LENGTH,
    )
    .test(
      'max',
      'Use 2,000 characters or fewer.',
      text => countCodePoints(text) <= MAX_DESCRIPTION_LENGTH,
    ),
});

const CATEGORY_OPTIONS = Object.entries(CATEGORY_APPEARANCE).map(([value, { label }]) => ({
  value: value as TicketCategory,
  label,
}));

export function NewTicketScreen({ navigation, route }: ScreenProps<'NewTicket'>): ReactElement {
  const { status } = useMe();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const screenshot = useScreenshotUpload<UploadedScreenshot>();
  const { mutateAsync: createTicket, isSuccess } = useCreateTicket();
  const bookingId = route.params?.bookingId;
  const form = useForm<TicketRequest>({
    initialValues: {
      category: bookingId ? 'session_problem' : 'app_problem',
      bookingId,
      description: '',
    },
    schema: SCHEMA,
    onSubmit: values => createTicket({ ...values, screenshotId: screenshot.body?.id }),
  });
  const canHaveBookings = status === 'approved' || status === 'suspended';
  const hasInput = form.values.description.trim() !== '' || screenshot.uri !== undefined;

  // Navigating from an effect lets DiscardChangesGuard see `isSuccess` first.
  useEffect(() => {
    if (isSuccess) {
      showToast("Sent. We'll reply in Support.", 'success');
      navigation.popTo('Support');
    }
  }, [isSuccess, navigation, showToast]);

  return (
    <Screen header={<NavigationHeader title="Report a problem" />}>
      <ScrollContent
        footer={
          <>
            <Notice tone="error" message={form.submitError} />
            <Button
              label="Send to support"
              isDisabled={!isOnline || screenshot.unfinishedUpload !== undefined}
              isLoading={form.isSubmitting}
              onPress={form.submitForm}
            />
          </>
        }
      >
        <SectionHeader title="What is it about?" />
        <ChipGroup
          label="Category"
          options={CATEGORY_OPTIONS}
          value={form.values.category}
          onChange={category => form.setFieldValue('category', category)}
        />
        {canHaveBookings && (
          <BookingField
            bookingId={form.values.bookingId ?? null}
            onChange={id => form.setFieldValue('bookingId', id)}
          />
        )}
        <SectionHeader title="What happened?" />
        <TextField
          label="Description"
          multiline
          hint="Only our support team reads this."
          characterLimit={MAX_DESCRIPTION_LENGTH}
          {...form.bindField('description')}
        />
        <SectionHeader title="Screenshot (optional)" />
        <ScreenshotField screenshot={screenshot} />
      </ScrollContent>
      <DiscardChangesGuard hasChanges={hasInput && !isSuccess} />
    </Screen>
  );
}
