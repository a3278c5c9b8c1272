import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, colors, maxFontScales, typography } from './theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = variant === 'caption' ? 'secondaryText' : 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const isLarge = variant === 'title' || variant === 'heading';
  return (
    <Text
      selectable={false}
      maxFontSizeMultiplier={isLarge ? maxFontScales.fixed : maxFontScales.flowing}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
