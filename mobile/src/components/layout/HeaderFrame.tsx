import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Column, Row } from '../primitives/Flex';
import { FontScaleLimit, ShortWindowFontScaleLimit } from '../primitives/FontScaleLimit';

type HeaderFrameProps = { titleRow: ReactNode; isRounded: boolean; children?: ReactNode };

export function HeaderFrame({ titleRow, isRounded, children }: HeaderFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Column gap="md" style={[styles.header, { paddingTop: insets.top + spacing.md }, isRounded && styles.rounded]}>
      <FontScaleLimit>
        <Row gap="md" justify="space-between" style={styles.titleRow}>
          {titleRow}
        </Row>
      </FontScaleLimit>
      <ShortWindowFontScaleLimit>{children}</ShortWindowFontScaleLimit>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md, backgroundColor: colors.header },
  rounded: { paddingBottom: spacing.lg, borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
  titleRow: { minHeight: sizes.touchTarget },
}));
