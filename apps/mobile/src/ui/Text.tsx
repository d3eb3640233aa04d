import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textVariants, useColors, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'textPrimary', style, ...textProps }: TextProps) {
  const colors = useColors();
  return <NativeText {...textProps} style={[textVariants[variant], { color: colors[color], flexShrink: 1 }, style]} />;
}
