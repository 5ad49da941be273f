import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../config/colors';
import { sizes } from '../config/layout';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Pick<TouchableProps, 'style' | 'aria-label'> {
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  color = 'accent',
  isDisabled,
  style,
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      hitSlop={{ left: 12, right: 12 }}
      style={[styles.button, style]}
      {...props}
    >
      <AppText variant="label" color={isDisabled ? 'disabled' : color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
