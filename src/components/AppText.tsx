import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, colors } from '../config/colors';
import { MAX_FONT_SCALE, type TextVariant, textVariants } from '../config/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  secondary: 'secondary',
  caption: 'caption',
};

export function AppText({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'text',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
