import type { TextStyle } from 'react-native';

import { fonts, spacing } from '../../constants/theme';

/** Style of a `TextInput` whose container draws the border and the focus indicator. */
export const inputStyle = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  paddingHorizontal: 0,
  paddingVertical: spacing.sm,
  fontFamily: fonts.medium,
  fontSize: 16,
  outlineStyle: 'solid',
  outlineWidth: 0,
} satisfies TextStyle;
