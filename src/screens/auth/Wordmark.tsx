import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Stop, Text } from 'react-native-svg';

import { colors } from '../../config/colors';
import { fonts } from '../../config/typography';

export function Wordmark(): ReactElement {
  return (
    <View accessible role="heading" aria-label="Blush Hour">
      <Svg width={250} height={56} fontWeight="normal">
        <Defs>
          <LinearGradient
            id="action"
            x1={122}
            x2={226}
            y1={0}
            y2={0}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={colors.accent} />
            <Stop offset={1} stopColor={colors.accentEnd} />
          </LinearGradient>
        </Defs>
        <Text x={0} y={42} fontSize={46} fontFamily={fonts.display} fill={colors.text}>
          Blush
        </Text>
        <Text x={122} y={42} fontSize={46} fontFamily={fonts.displayItalic} fill="url(#action)">
          Hour
        </Text>
      </Svg>
    </View>
  );
}
