import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, colors, tones } from '../config/colors';
import { radii, sizes } from '../config/layout';

import { ActionGradient } from './ActionGradient';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: colors.accent, foreground: 'onAccent' },
  secondary: { background: colors.raised, foreground: 'text' },
  dark: { background: colors.background, foreground: 'text' },
  destructive: { background: tones.error.background, foreground: 'error' },
} satisfies Record<string, { background: string; foreground: ColorName }>;

const DISABLED_APPEARANCE = { background: colors.raised, foreground: 'disabled' } as const;

export interface ButtonProps extends Pick<TouchableProps, 'style' | 'aria-label'> {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 44 high, for use inside a card. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { background, foreground } = isDisabled ? DISABLED_APPEARANCE : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: background }, style]}
      {...props}
    >
      {variant === 'primary' && !isDisabled && <ActionGradient />}
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={foreground} />}
      {!isLoading && (
        <AppText
          variant="button"
          color={foreground}
          isCentered
          style={[styles.label, isCompact && styles.compactLabel]}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 4,
    borderRadius: radii.capsule,
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 16 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 15 },
});
