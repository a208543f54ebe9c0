import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Logo, OfflineBanner, Row, Screen, Text } from '../../components';
import { radii, sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';

/** Keeps the next field and the submit button above the keyboard. */
const KEYBOARD_OFFSET = sizes.field + sizes.button + 2 * spacing.xxxl;

type BrandLayoutProps = { hero: ReactNode; children: ReactNode };

/** The logo and `hero` on slate, above a rounded sheet that holds `children`. */
export function BrandLayout({ hero, children }: BrandLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Screen background="formBackground">
      <View style={[styles.statusBar, { height: insets.top }]} />
      <OfflineBanner message={t('auth.offline')} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column gap="md" justify="center" style={styles.hero}>
          <Row gap="md" justify="center">
            <Logo />
            <Text variant="display" color="onPrimary">
              {t('common.appName')}
            </Text>
          </Row>
          {hero}
        </Column>
        <Column gap="md" style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          {children}
        </Column>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  statusBar: { backgroundColor: colors.header },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    paddingTop: spacing.lg,
    paddingBottom: radii.sheet + spacing.lg,
    backgroundColor: colors.header,
  },
  sheet: {
    marginTop: -radii.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -1px 0 ${colors.border}`,
    backgroundColor: colors.formBackground,
  },
}));
