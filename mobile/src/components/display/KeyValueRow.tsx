import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../../constants/theme';
import { useIsLargeText } from '../primitives/FontScaleLimit';
import { Text } from '../primitives/Text';

/** `value` moves below a wrapping label when that would be narrower than this. */
const MIN_LABEL_WIDTH = 96;

type KeyValueRowProps = {
  label: string;
  value: ReactNode;
  /** Displayed below `label`, for example a fee's calculation. */
  hint?: string;
  valueColor?: ColorName;
  isTotal?: boolean;
};

export function KeyValueRow({ label, value, hint, valueColor, isTotal = false }: KeyValueRowProps) {
  const isLargeText = useIsLargeText();
  const canWrapLabel = !isLargeText && label.includes(' ');
  const hintText = hint ? (
    <Text variant="caption" color="textMuted" style={styles.hint}>
      {hint}
    </Text>
  ) : null;
  return (
    <View style={styles.row}>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: canWrapLabel ? MIN_LABEL_WIDTH : 'auto' }}>
        <Text variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'textMuted'}>
          {label}
        </Text>
        {/* A wrapped `value` would otherwise separate `hint` from `label`. */}
        {isLargeText && hintText}
      </View>
      {typeof value === 'string' || typeof value === 'number' ? (
        <Text variant={isTotal ? 'heading' : 'bodyStrong'} color={valueColor} align="right">
          {value}
        </Text>
      ) : (
        value
      )}
      {!isLargeText && hintText}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  hint: { width: '100%' },
});
