import type { ReactElement } from 'react';

import { GuidelinesScreen } from '../screens/account/GuidelinesScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';

import { NavigationRoot } from './NavigationRoot';
import { Stack, STACK_OPTIONS } from './stack';

export function SignedOutNavigator(): ReactElement {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="Guidelines" component={GuidelinesScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
