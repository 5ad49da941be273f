import { type ReactElement, useState } from 'react';
import { object, string } from 'yup';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/form/PasswordField';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useMe } from '../../hooks/queries/me';
import { useForm } from '../../hooks/useForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

import { type Point, PointList } from './PointList';

const SCHEMA = object({ password: string().required('Enter your password.') });

const CONSEQUENCES: Record<'artist' | 'director', Point[]> = {
  artist: [
    {
      icon: 'calendar-remove-outline',
      title: 'Upcoming sessions are cancelled',
      text: "Open requests are declined, and we'll tell your clients.",
    },
    {
      icon: 'image-remove-outline',
      title: 'Your work is erased',
      text: 'Profile, pictures, private notes, messages and support tickets.',
    },
    {
      icon: 'history',
      title: 'Clients keep their history',
      text: 'Past sessions and recommended products stay, without your name.',
    },
  ],
  director: [
    {
      icon: 'history',
      title: 'Your decisions stay on record',
      text: "You'll no longer be able to review applications or answer tickets.",
    },
  ],
};

export function DeleteAccountScreen(): ReactElement {
  const { api, account } = useServices();
  const { role, email } = useMe();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({
    initialValues: { password: '' },
    schema: SCHEMA,
    async onSubmit(body) {
      await api.deleteAccount({ body });
      await account.signOut();
      showToast('Your account has been deleted.');
    },
  });

  function askForConfirmation(): void {
    if (form.values.password) {
      setIsConfirming(true);
    } else {
      // An empty form fails validation, which shows the field's error.
      void form.submitForm();
    }
  }

  function confirmDeletion(): void {
    setIsConfirming(false);
    void form.submitForm();
  }

  return (
    <Screen header={<NavigationHeader title="Delete account" />}>
      <ScrollContent
        footer={
          <>
            <Notice tone="error" message={form.submitError} />
            <Button
              label="Delete my account"
              variant="destructive"
              isLoading={form.isSubmitting}
              isDisabled={!isOnline}
              onPress={askForConfirmation}
            />
          </>
        }
      >
        <AppText variant="title">This can't be undone</AppText>
        <PointList points={CONSEQUENCES[role]} tone="error" />
        <PasswordField
          label="Password"
          hint="Enter your password to confirm it's you."
          {...form.bindField('password')}
        />
      </ScrollContent>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete your account?"
        message={`We can't bring back ${email} or anything in it.`}
        confirmLabel="Delete forever"
        cancelLabel="Keep my account"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
