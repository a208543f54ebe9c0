import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, radii, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { IconButton } from '../buttons/IconButton';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { Column } from '../primitives/Flex';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';
import { useContentBottomPadding } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** The height of the cover that is left when the sheet reaches the back button. */
const MIN_VISIBLE_COVER_HEIGHT = 92;

type CoverLayoutProps = {
  /** `undefined` while the content loads, which also disables scrolling. */
  title?: string;
  cover?: ReactNode;
  /** Stays behind the status bar while `cover` scrolls. */
  scrim?: ReactNode;
  /** Excludes the status bar. */
  coverHeight: number;
  isCoverDark: boolean;
  onRefresh?: () => unknown;
  footer: ReactNode;
  children: ReactNode;
};

function ContentSheet({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = useContentBottomPadding();
  return (
    <View style={styles.sheet}>
      <OfflineBanner />
      <Column gap="md" style={{ padding: spacing.gutter, paddingBottom }}>
        {children}
      </Column>
    </View>
  );
}

/** Scrolls `cover` and `children`, and shows a header with `title` once `cover` has scrolled away. */
export function CoverLayout({
  title,
  cover,
  scrim,
  coverHeight,
  isCoverDark,
  onRefresh,
  footer,
  children,
}: CoverLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top: topInset } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh, { topOffset: topInset });
  const [isCollapsed, setIsCollapsed] = useState(false);

  return (
    <Screen statusBarStyle={isCollapsed || isCoverDark ? 'light' : 'dark'}>
      {isCollapsed && title ? (
        <Animated.View entering={FadeIn.duration(durations.fast)} style={styles.header}>
          <StackHeader title={title} />
        </Animated.View>
      ) : (
        <View style={[styles.backButton, { top: topInset + spacing.md }]}>
          <IconButton variant="floating" icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
        </View>
      )}
      <ScrollView
        tabIndex={0}
        scrollEnabled={title !== undefined}
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={(event) => setIsCollapsed(coverHeight - event.nativeEvent.contentOffset.y < MIN_VISIBLE_COVER_HEIGHT)}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.cover, { height: topInset + coverHeight }]}>{cover}</View>
        <ContentSheet>{children}</ContentSheet>
      </ScrollView>
      {scrim}
      {footer}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  backButton: { position: 'absolute', left: spacing.gutter, zIndex: 1 },
  content: { flexGrow: 1 },
  cover: { backgroundColor: colors.primaryTint },
  sheet: {
    flexGrow: 1,
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
}));
