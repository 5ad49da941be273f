import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { object, string } from 'yup';

import { PasswordField } from '../../components/form/PasswordField';
import { TextField } from '../../components/form/TextField';
import { TextButton } from '../../components/TextButton';
import { useForm } from '../../hooks/useForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/routes';

import { AuthForm } from './AuthForm';
import { NEW_PASSWORD_HINT, NEW_PASSWORD_RULE } from './credentialRules';
import { useSignIn } from './useSignIn';

const SCHEMA = object({
  code: string().trim().required('Enter the code from the e-mail.'),
  password: NEW_PASSWORD_RULE,
});

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const { publicApi } = useServices();
  const isOnline = useIsOnline();
  const signIn = useSignIn();
  const showToast = useToast();
  const resend = useMutation({
    mutationFn: () => publicApi.requestPasswordReset({ body: { email } }),
    onSuccess: () => showToast('A new code is on its way.', 'success'),
  });
  const form = useForm({
    initialValues: { code: '', password: '' },
    schema: SCHEMA,
    async onSubmit({ code, password }) {
      await publicApi.resetPassword({ body: { email, code, password } });
      showToast('Your password has been changed.', 'success');
      // The code is spent, so a failed sign-in is repeated from Welcome and not from this form.
      await signIn({ email, password }).catch(() => navigation.popToTop());
    },
  });

  return (
    <AuthForm
      title="Check your e-mail"
      description={`If ${email} has an account, we've sent it a code that works for 30 minutes.`}
      form={form}
      submitLabel="Change password"
    >
      <TextField
        label="8-digit code"
        icon="numeric"
        {...form.bindField('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        label="New password"
        {...form.bindField('password')}
        hint={NEW_PASSWORD_HINT}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <TextButton
        label="Send a new code"
        isDisabled={!isOnline || resend.isPending}
        onPress={resend.mutate}
      />
    </AuthForm>
  );
}
