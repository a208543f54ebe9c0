import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, ScrollBody } from '../../../components';
import { radii, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/useTheme';

const ILLUSTRATION_WIDTH_RATIO = 0.4;
const MAX_ILLUSTRATION_WIDTH = 180;

type HeroBodyProps = { hero: ReactNode; onRefresh?: () => unknown; children: ReactNode };

export function useHeroIllustrationWidth(): number {
  return Math.min(useWindowDimensions().width * ILLUSTRATION_WIDTH_RATIO, MAX_ILLUSTRATION_WIDTH);
}

/** Continues the header with `hero`, which scrolls, because a fixed one would fill half of a small window. */
export function HeroBody({ hero, onRefresh, children }: HeroBodyProps) {
  const styles = useStyles();
  return (
    <ScrollBody onRefresh={onRefresh} isPadded={false}>
      <Column gap="md" style={styles.hero}>
        {hero}
      </Column>
      <Column gap="md" style={styles.sections}>
        {children}
      </Column>
    </ScrollBody>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.header,
  },
  sections: { paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
}));
