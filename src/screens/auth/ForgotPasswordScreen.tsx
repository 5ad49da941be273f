import type { ReactElement } from 'react';
import { object } from 'yup';

import { EmailField } from '../../components/form/EmailField';
import { TextButton } from '../../components/TextButton';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../types/routes';

import { AuthForm } from './AuthForm';
import { EMAIL_RULE } from './credentialRules';

const SCHEMA = object({ email: EMAIL_RULE });

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { publicApi } = useServices();
  const form = useForm({
    initialValues: { email: route.params?.email ?? '' },
    schema: SCHEMA,
    async onSubmit(body) {
      await publicApi.requestPasswordReset({ body });
      openReset();
    },
  });
  const email = form.values.email.trim();

  function openReset(): void {
    navigation.navigate('ResetPassword', { email });
  }

  return (
    <AuthForm
      title="Forgot your password?"
      description="Enter your account's e-mail and we'll send you a code to choose a new one."
      form={form}
      submitLabel="Send code"
    >
      <EmailField
        {...form.bindField('email')}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <TextButton label="I already have a code" isDisabled={!email} onPress={openReset} />
    </AuthForm>
  );
}
