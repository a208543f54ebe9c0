import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';

const OVERLAP_HEIGHT = spacing.xxl;

type TabHeaderProps = {
  title?: string;
  eyebrow?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A card drawn across the header's bottom edge. */
  overlap?: ReactNode;
  children?: ReactNode;
};

export function TabHeader({ title, eyebrow, leading, trailing, overlap, children }: TabHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View>
      <Column
        gap="md"
        style={[styles.header, { paddingTop: insets.top + spacing.md }, Boolean(overlap) && styles.extended]}
      >
        <Row gap="md" justify="space-between" style={styles.titleRow}>
          {leading}
          {title ? (
            <Column flex={1}>
              {eyebrow ? (
                <Text variant="caption" color="onPrimaryMuted" numberOfLines={1}>
                  {eyebrow}
                </Text>
              ) : null}
              <Text role="heading" variant="title" color="onPrimary" numberOfLines={2}>
                {title}
              </Text>
            </Column>
          ) : null}
          {trailing}
        </Row>
        {children}
      </Column>
      {overlap && <View style={styles.overlap}>{overlap}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.header,
  },
  extended: { paddingBottom: OVERLAP_HEIGHT + spacing.md },
  titleRow: { minHeight: sizes.touchTarget },
  overlap: { marginTop: -OVERLAP_HEIGHT, paddingHorizontal: spacing.gutter },
}));
