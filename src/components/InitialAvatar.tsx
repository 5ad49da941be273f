import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, getInitialColor } from '../config/colors';
import { radii } from '../config/layout';
import { getInitial } from '../utils/text';

import { AppText } from './AppText';

interface InitialAvatarProps {
  /** The user's id, which determines the color. */
  id: string;
  name: string;
  size?: number;
}

export function InitialAvatar({ id, name, size = 44 }: InitialAvatarProps): ReactElement {
  const color = getInitialColor(id);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: applyOpacity(color, 0.16) },
      ]}
    >
      <AppText
        variant="title"
        allowFontScaling={false}
        style={{ color, fontSize: size * 0.46, lineHeight: size * 0.62 }}
      >
        {getInitial(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule },
});
