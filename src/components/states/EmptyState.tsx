import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '../../config/colors';
import { radii } from '../../config/layout';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Stack';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next action, usually one Button. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <Column gap={8} style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: background }]}>
        <Icon name={icon} size={40} color={foreground} />
      </View>
      <AppText variant="title" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="secondary" isCentered>
          {message}
        </AppText>
      ) : null}
      {children ? (
        <Column gap={8} style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: 20, paddingTop: 56, paddingBottom: 24 },
  iconCircle: {
    width: 88,
    height: 88,
    marginBottom: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  actions: { marginTop: 16, minWidth: 180 },
});
