import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../config/colors';
import { IconButton } from '../IconButton';

import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      icon="lock-outline"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          color="caption"
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.toggle}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -10, backgroundColor: colors.transparent },
});
