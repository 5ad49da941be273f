import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import { Column } from '../../components/Stack';
import type { Form } from '../../hooks/useForm';
import { useIsOnline } from '../../hooks/useIsOnline';

interface AuthFormProps {
  title: string;
  description: string;
  form: Pick<Form<object>, 'submitError' | 'isSubmitting' | 'submitForm'>;
  submitLabel: string;
  children: ReactNode;
}

/** The layout of sign-up and the two password reset steps. */
export function AuthForm(props: AuthFormProps): ReactElement {
  const { title, description, form, submitLabel, children } = props;
  const isOnline = useIsOnline();

  return (
    <Screen hasGlow header={<NavigationHeader />}>
      <ScrollContent
        footer={
          <>
            <Notice tone="error" message={form.submitError} />
            <Button
              label={submitLabel}
              isLoading={form.isSubmitting}
              isDisabled={!isOnline}
              onPress={form.submitForm}
            />
          </>
        }
      >
        <Column gap={4} style={styles.heading}>
          <AppText variant="display" role="heading">
            {title}
          </AppText>
          <AppText color="secondary">{description}</AppText>
        </Column>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 8, marginBottom: 12 },
});
