import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, IconButton, OfflineBanner, Screen, StackHeader, useRefreshControl } from '../../../components';
import { CoverImage } from '../../../components/partners/CoverImage';
import { durations, radii, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/useTheme';
import { invalidateTags } from '../../../queries/queryClient';
import type { PartnerIdentity } from '../../../services/api/generated';

const COVER_HEIGHT = 212;
/** The scroll offset at which the content reaches the back button. */
const COLLAPSE_OFFSET = 120;

type CoverLayoutProps = { partner: PartnerIdentity; footer: ReactNode; children: ReactNode };

/** Scrolls `children` below the shop's cover, and shows a regular header once the cover has scrolled away. */
export function CoverLayout({ partner, footer, children }: CoverLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top: topInset } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(() => invalidateTags('partners'));
  const [isCollapsed, setIsCollapsed] = useState(false);

  return (
    <Screen statusBarStyle={isCollapsed ? 'light' : 'dark'}>
      {isCollapsed ? (
        <Animated.View entering={FadeIn.duration(durations.fast)} style={styles.header}>
          <StackHeader title={partner.name} />
        </Animated.View>
      ) : (
        <View style={[styles.backButton, { top: topInset + spacing.md }]}>
          <IconButton variant="floating" icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
        </View>
      )}
      <ScrollView
        tabIndex={0}
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
      >
        <View style={[styles.cover, { height: topInset + COVER_HEIGHT }]}>
          <CoverImage photoUrl={partner.photoUrl} />
        </View>
        <View style={styles.sheet}>
          <OfflineBanner />
          <Column gap="md" style={styles.content}>
            {children}
          </Column>
        </View>
      </ScrollView>
      {footer}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  backButton: { position: 'absolute', left: spacing.gutter, zIndex: 1 },
  cover: { backgroundColor: colors.primaryTint },
  sheet: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  content: { padding: spacing.gutter },
}));
