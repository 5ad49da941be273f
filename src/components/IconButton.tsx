import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, colors } from '../config/colors';
import { radii, sizes } from '../config/layout';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'style'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  unreadCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  unreadCount = 0,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} color={isDisabled ? 'disabled' : color} />
      <CountBadge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.translucentControl,
  },
  // The border separates the pink badge from a pink card.
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 22,
    minHeight: 22,
    borderWidth: 2,
    borderColor: colors.background,
  },
});
