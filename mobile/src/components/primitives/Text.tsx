import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { typography, type ColorName, type TextVariant } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  // Large variants scale less than body text, as the iOS and Android system text styles do.
  const maxFontScale = variant === 'display' || variant === 'title' ? 1.4 : 2;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[typography[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
