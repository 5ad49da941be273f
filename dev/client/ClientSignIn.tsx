import type { ReactElement } from 'react';

import { Button } from '../../src/components/Button';
import { EmailField } from '../../src/components/form/EmailField';
import { PasswordField } from '../../src/components/form/PasswordField';
import { Screen } from '../../src/components/layout/Screen';
import { ScrollContent } from '../../src/components/layout/ScrollContent';
import { TitleHeader } from '../../src/components/layout/TitleHeader';
import { Notice } from '../../src/components/Notice';
import { useForm } from '../../src/hooks/useForm';
import { useServices } from '../../src/hooks/useServices';

export function ClientSignIn(): ReactElement {
  const { publicApi, account } = useServices();
  const form = useForm({
    initialValues: { email: '', password: '' },
    onSubmit: async body => account.signIn((await publicApi.logIn({ body })).data),
  });
  return (
    <Screen hasGlow header={<TitleHeader overline="Reference client" title="Book a tutorial" />}>
      <ScrollContent>
        <EmailField {...form.bindField('email')} />
        <PasswordField label="Password" {...form.bindField('password')} />
        <Notice tone="error" message={form.submitError} />
        <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submitForm} />
      </ScrollContent>
    </Screen>
  );
}
