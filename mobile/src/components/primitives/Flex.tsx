import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '../../constants/theme';

type ColumnProps = ViewProps & {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
};

type RowProps = ColumnProps & { isWrapping?: boolean };

export function Column({ gap = 'none', align, justify, flex, style, ...viewProps }: ColumnProps) {
  return (
    <View style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify, flex }, style]} {...viewProps} />
  );
}

export function Row({ gap = 'sm', align = 'center', isWrapping = false, style, ...columnProps }: RowProps) {
  const rowStyle: ViewStyle = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[rowStyle, style]} {...columnProps} />;
}
