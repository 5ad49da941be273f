import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, sizes } from '../../config/layout';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';

interface NavigationHeaderProps {
  title?: string;
  /** Replaces the centered title. */
  children?: ReactNode;
  /** An IconButton at the end of the header. */
  action?: ReactNode;
}

/** The header of a stacked screen. It has a Back button when there is a previous screen. */
export function NavigationHeader({ title, children, action }: NavigationHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const hasPreviousScreen = useNavigationState(
    state => state.type === 'stack' && state.routes[0]?.key !== key,
  );
  return (
    <Row gap={12} style={styles.header}>
      <View style={styles.side}>
        {hasPreviousScreen && (
          <IconButton icon="chevron-left" label="Back" onPress={navigation.goBack} />
        )}
      </View>
      <Column isFlexible>
        {children}
        {title ? (
          <AppText variant="section" role="heading" isCentered numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
      </Column>
      <View style={styles.side}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  side: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
