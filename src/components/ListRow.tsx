import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../config/colors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shown before the chevron. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  titleColor?: ColorName;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron; null removes it. */
  trailing?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
}

/** A row of a Sheet or of a Card with `isList`. */
export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, value, icon, leading, trailing, onPress, isDisabled } = props;
  const { titleColor = 'text', iconColor = props.titleColor ?? 'secondary' } = props;
  const chevron = onPress && <Icon name="chevron-right" color="caption" />;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={isDisabled ? 'disabled' : iconColor} />)}
      <Column isFlexible>
        <AppText
          variant={subtitle ? 'bodyStrong' : 'body'}
          color={isDisabled ? 'disabled' : titleColor}
        >
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </Column>
      {value ? (
        <AppText variant="secondary" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} disabled={isDisabled} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
