import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { object, string } from 'yup';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/form/EmailField';
import { PasswordField } from '../../components/form/PasswordField';
import { Notice } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { TextButton } from '../../components/TextButton';
import { GUTTER } from '../../config/layout';
import { useHomeBarInset } from '../../hooks/useBottomInset';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../types/routes';

import { EMAIL_RULE } from './credentialRules';
import { PortraitCollage } from './PortraitCollage';
import { useSignIn } from './useSignIn';
import { Wordmark } from './Wordmark';

const FORM_HEIGHT = 410;
const MIN_COLLAGE_HEIGHT = 150;
// Keeps the Sign in button visible above the keyboard.
const KEYBOARD_CLEARANCE = 140;

const SCHEMA = object({
  email: EMAIL_RULE,
  password: string().required('Enter your password.'),
});

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const passwordRef = useRef<TextInput>(null);
  const paddingBottom = useHomeBarInset();
  const collageHeight = useWindowDimensions().height - FORM_HEIGHT - paddingBottom;
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: SCHEMA,
    onSubmit: useSignIn(),
  });

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      contentContainerStyle={{ paddingBottom }}
    >
      <PortraitCollage height={Math.max(collageHeight + 24, MIN_COLLAGE_HEIGHT)} />
      <Column gap={10} style={styles.form}>
        <Column style={styles.heading}>
          <Wordmark />
          <AppText color="secondary">Teach your craft, one face at a time.</AppText>
        </Column>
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
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
        <TextButton
          label="Forgot password?"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
          style={styles.forgotPassword}
        />
        <Notice tone="error" message={form.submitError} />
        <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submitForm} />
        <Row gap={4} isWrapping style={styles.signUp}>
          <AppText variant="secondary">New here?</AppText>
          <TextButton label="Apply as an artist" onPress={() => navigation.navigate('SignUp')} />
        </Row>
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  form: { marginTop: -24, paddingHorizontal: GUTTER },
  heading: { marginBottom: 12 },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -8 },
  signUp: { justifyContent: 'center' },
});
