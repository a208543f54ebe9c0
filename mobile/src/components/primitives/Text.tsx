import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { typography, type ColorName, type TextVariant } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { insertEmailBreaks } from '../../utils/insertEmailBreaks';
import { insertNoBreakSpaces } from '../../utils/insertNoBreakSpaces';
import { insertWordJoiners } from '../../utils/insertWordJoiners';
import { useMaxFontScale } from './FontScaleLimit';
import { useIsNarrowWindow } from './useIsNarrowWindow';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

function formatForShortLines(text: string): string {
  return insertEmailBreaks(insertWordJoiners(insertNoBreakSpaces(text)));
}

function formatChildren(children: ReactNode, formatText: (text: string) => string): ReactNode {
  if (typeof children === 'string') return formatText(children);
  return Array.isArray(children) ? Children.map(children, (child) => formatChildren(child, formatText)) : children;
}

export function Text({ variant = 'body', color = 'text', align, style, children, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale(variant);
  const formatText = useIsNarrowWindow() ? formatForShortLines : insertNoBreakSpaces;
  // Selectable text is left unchanged, because it can be copied.
  const content = textProps.selectable ? children : formatChildren(children, formatText);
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
