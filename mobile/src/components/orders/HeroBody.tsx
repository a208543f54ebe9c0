import type { ReactNode } from 'react';

import { radii, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { ScrollBody } from '../layout/ScrollBody';
import { Column } from '../primitives/Flex';

type HeroBodyProps = { hero: ReactNode; onRefresh?: () => unknown; children: ReactNode };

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
