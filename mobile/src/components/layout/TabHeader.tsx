import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Column, Row } from '../primitives/Flex';
import { FontScaleLimit, ShortWindowFontScaleLimit } from '../primitives/FontScaleLimit';
import { Text } from '../primitives/Text';

type TabHeaderProps = {
  title?: string;
  eyebrow?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** `false` when the scrolling content draws the rounded edge. */
  isRounded?: boolean;
  children?: ReactNode;
};

export function TabHeader({ title, eyebrow, leading, trailing, isRounded = true, children }: TabHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Column gap="md" style={[styles.header, { paddingTop: insets.top + spacing.md }, isRounded && styles.rounded]}>
      <FontScaleLimit>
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
