import { Children, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type StyleProp,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { typography, type ColorName, type TextVariant } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { insertEmailBreaks } from '../../utils/insertEmailBreaks';
import { insertNoBreakSpaces } from '../../utils/insertNoBreakSpaces';
import { insertWordJoiners, joinTimeRanges } from '../../utils/insertWordJoiners';
import { useMaxFontScale } from './FontScaleLimit';
import { useIsNarrowWindow } from './useIsNarrowWindow';

/** The ascent plus the descent of Plus Jakarta Sans, per unit of font size. */
const NATURAL_LINE_HEIGHT_RATIO = 1.26;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

function formatForRegularLines(text: string): string {
  return joinTimeRanges(insertNoBreakSpaces(text));
}

function formatForShortLines(text: string): string {
  return insertEmailBreaks(insertWordJoiners(insertNoBreakSpaces(text)));
}

function formatChildren(children: ReactNode, formatText: (text: string) => string): ReactNode {
  if (typeof children === 'string') return formatText(children);
  return Array.isArray(children) ? Children.map(children, (child) => formatChildren(child, formatText)) : children;
}

/**
 * iOS shrinks `adjustsFontSizeToFit` text to 4 pt when rounding leaves its frame just below a fixed `lineHeight`:
 * https://github.com/react/react-native/issues/52642
 */
function replaceLineHeightWithMargin(style: StyleProp<TextStyle>): TextStyle {
  const { lineHeight = 0, fontSize = 0, ...otherStyles } = StyleSheet.flatten(style);
  return { ...otherStyles, fontSize, marginVertical: (lineHeight - fontSize * NATURAL_LINE_HEIGHT_RATIO) / 2 };
}

export function Text({ variant = 'body', color = 'text', align, style, children, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale(variant);
  const formatText = useIsNarrowWindow() ? formatForShortLines : formatForRegularLines;
  // Selectable text is left unchanged, because it can be copied.
  const content = textProps.selectable ? children : formatChildren(children, formatText);
  const textStyle = [typography[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style];
  const needsNaturalLineHeight = Platform.OS === 'ios' && textProps.adjustsFontSizeToFit;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={needsNaturalLineHeight ? replaceLineHeightWithMargin(textStyle) : textStyle}
      {...textProps}
    >
      {content}
    </NativeText>
  );
}
