import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { boolean, object } from 'yup';

import { Card } from '../../components/Card';
import { EmailField } from '../../components/form/EmailField';
import { PasswordField } from '../../components/form/PasswordField';
import { DiscardChangesGuard } from '../../components/overlays/DiscardChangesGuard';
import { Row } from '../../components/Stack';
import { TextButton } from '../../components/TextButton';
import { useForm } from '../../hooks/useForm';
import { useLegalLinks } from '../../hooks/useLegalLinks';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../types/routes';

import { AuthForm } from './AuthForm';
import { CheckboxRow } from './CheckboxRow';
import { EMAIL_RULE, NEW_PASSWORD_HINT, NEW_PASSWORD_RULE } from './credentialRules';

const SCHEMA = object({
  email: EMAIL_RULE,
  password: NEW_PASSWORD_RULE,
  isAdult: boolean().isTrue('You must be 18 or over to teach here.'),
  acceptedTerms: boolean().isTrue('Accept to continue.'),
});

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { publicApi, account } = useServices();
  const legalLinks = useLegalLinks();
  const passwordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { email: '', password: '', isAdult: false, acceptedTerms: false },
    schema: SCHEMA,
    async onSubmit({ email, password, acceptedTerms }) {
      const response = await publicApi.signUpArtist({ body: { email, password, acceptedTerms } });
      await account.signIn(response.data);
    },
  });
  const legalTitles = legalLinks.map(({ title }) => ` and ${title.toLowerCase()}`).join('');

  const renderCheckbox = (name: 'isAdult' | 'acceptedTerms', label: string): ReactElement => (
    <CheckboxRow
      label={label}
      isChecked={form.values[name]}
      error={form.bindField(name).error}
      onChange={isChecked => form.setFieldValue(name, isChecked)}
    />
  );

  return (
    <AuthForm
      title="Apply as an artist"
      description="Create your account, then show our beauty director your work."
      form={form}
      submitLabel="Create account"
    >
      <EmailField
        {...form.bindField('email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        label="Password"
        ref={passwordRef}
        {...form.bindField('password')}
        hint={NEW_PASSWORD_HINT}
        autoComplete="new-password"
        returnKeyType="done"
      />
      <Card isList>
        {renderCheckbox('isAdult', "I'm 18 or over")}
        {renderCheckbox('acceptedTerms', `I accept the community guidelines${legalTitles}`)}
      </Card>
      <Row isWrapping style={styles.links}>
        <TextButton label="Read the guidelines" onPress={() => navigation.navigate('Guidelines')} />
        {legalLinks.map(({ title, open }) => (
          <TextButton key={title} label={title} onPress={open} />
        ))}
      </Row>
      <DiscardChangesGuard hasChanges={Boolean(form.values.email || form.values.password)} />
    </AuthForm>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: 24, rowGap: 0, marginTop: -8, paddingHorizontal: 4 },
});
