import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { SectionLabel } from '../display/Section';
import { Divider } from '../primitives/Divider';
import { Column } from '../primitives/Flex';

type ListCellProps = {
  variant: 'cards' | 'rows';
  groupLabel?: string;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  children: ReactNode;
};

/** In the `rows` variant each cell draws its own part of the group's card, so that the list stays virtualized. */
export function ListCell({ variant, groupLabel, isFirstInGroup, isLastInGroup, children }: ListCellProps) {
  const styles = useStyles();
  return (
    <Column gap="md" style={(variant === 'cards' || isLastInGroup) && styles.spaced}>
      {isFirstInGroup && groupLabel ? <SectionLabel title={groupLabel} /> : null}
      {variant === 'cards' ? (
        children
      ) : (
        <View
          style={[styles.row, isFirstInGroup && styles.firstRow, isLastInGroup ? styles.lastRow : styles.continuedRow]}
        >
          {children}
          {!isLastInGroup && <Divider />}
        </View>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  spaced: { paddingBottom: spacing.md },
  row: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  // Extends under the next cell, because FlashList ignores a height difference of one pixel and leaves a gap.
  continuedRow: { paddingBottom: 1, marginBottom: -1 },
  lastRow: {
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
