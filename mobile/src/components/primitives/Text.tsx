import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { typography, type ColorName, type TextVariant } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { insertEmailBreaks } from '../../utils/insertEmailBreaks';
import { insertNoBreakSpaces } from '../../utils/insertNoBreakSpaces';
import { insertWordJoiners } from '../../utils/insertWordJoiners';
import { useMaxFontScale } from './FontScaleLimit';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

function formatChildren(children: ReactNode): ReactNode {
  if (typeof children === 'string') return insertEmailBreaks(insertWordJoiners(insertNoBreakSpaces(children)));
  return Array.isArray(children) ? Children.map(children, formatChildren) : children;
}

export function Text({ variant = 'body', color = 'text', align, style, children, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale(variant);
  // Selectable text is left unchanged, because it can be copied.
  const content = textProps.selectable ? children : formatChildren(children);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[typography[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    >
      {content}
    </NativeText>
  );
}
