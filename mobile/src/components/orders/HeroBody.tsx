import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { HeaderExtension } from '../layout/HeaderExtension';
import { HeaderOverscroll } from '../layout/HeaderOverscroll';
import { ScrollBody } from '../layout/ScrollBody';
import { Column } from '../primitives/Flex';

type HeroBodyProps = { hero: ReactNode; onRefresh?: () => unknown; children: ReactNode };

/** Continues the header with `hero`, which scrolls, because a fixed one would fill half of a small window. */
export function HeroBody({ hero, onRefresh, children }: HeroBodyProps) {
  return (
    <ScrollBody onRefresh={onRefresh} isRefreshOnHeader isPadded={false}>
      <HeaderOverscroll />
      <HeaderExtension>
        <Column gap="md" style={styles.hero}>
          {hero}
        </Column>
      </HeaderExtension>
      <Column gap="md" style={styles.sections}>
        {children}
      </Column>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.xs },
  sections: { paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
});
