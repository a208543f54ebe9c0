import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { IconButton } from '../buttons/IconButton';
import { Column, Row } from '../primitives/Flex';
import { FontScaleLimit, ShortWindowFontScaleLimit } from '../primitives/FontScaleLimit';
import { Text } from '../primitives/Text';

type StackHeaderProps = {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  children?: ReactNode;
};

export function StackHeader({ title, subtitle, trailing, children }: StackHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <Column
      gap="md"
      style={[styles.header, { paddingTop: insets.top + spacing.md }, Boolean(children) && styles.rounded]}
    >
      <FontScaleLimit>
        <Row gap="md" style={styles.titleRow}>
          <IconButton variant="header" icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
          <Column flex={1}>
            <Text role="heading" variant="heading" color="onPrimary" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="onPrimaryMuted" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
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
