import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';

/** Says who can read the adjacent text. */
export function AudienceCaption({ isShared }: { isShared?: boolean }): ReactElement {
  const color = isShared ? 'accent' : 'caption';
  return (
    <Row gap={4} style={styles.caption}>
      <Icon name={isShared ? 'eye-outline' : 'lock-outline'} size={15} color={color} />
      <AppText variant="caption" color={color}>
        {isShared ? 'Shared' : 'Private'}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 0 },
});
