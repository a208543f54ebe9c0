import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, Column, IconButton, OfflineBanner, Row, Screen, ScrollBody, Text } from '../../../components';
import { RouteMap } from '../../../components/map/RouteMap';
import { radii, spacing } from '../../../constants/theme';
import { createStyles, useTheme } from '../../../hooks/useTheme';
import type { Point } from '../../../utils/point';
import type { DetailLayoutProps } from './layoutProps';
import { PhaseProgress } from './PhaseProgress';
import { useOrderPhase } from './useOrderPhase';

const MAP_HEIGHT_RATIO = 0.27;
/** The order code wraps below the title when that would be narrower than this at a font scale of 1. */
const MIN_TITLE_WIDTH = 180;

/** The detail layout during a courier leg: the route between the customer and the shop, above a sheet. */
export function MapLayout({ order, homePoint, onRefresh, footer, children }: DetailLayoutProps & { homePoint: Point }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top: topInset } = useSafeAreaInsets();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const { phase, title, message } = useOrderPhase(order);
  const home = { kind: 'home', ...homePoint } as const;
  const shop = { kind: 'shop', lat: order.partner.lat, lng: order.partner.lng } as const;
  const [origin, destination] = order.leg === 'return' ? [shop, home] : [home, shop];

  return (
    <Screen statusBarStyle={isDark ? 'light' : 'dark'}>
      <View style={{ height: topInset + windowHeight * MAP_HEIGHT_RATIO }}>
        <RouteMap origin={origin} destination={destination} insets={{ top: topInset, bottom: radii.sheet }} />
        <View style={[styles.backButton, { top: topInset + spacing.md }]}>
          <IconButton variant="floating" icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
        </View>
      </View>
      <View style={styles.sheet}>
        <OfflineBanner />
        <ScrollBody onRefresh={onRefresh}>
          <Column gap="xs">
            <Row gap="xs" isWrapping>
              <Text role="heading" variant="title" style={{ flexGrow: 1, flexBasis: MIN_TITLE_WIDTH * fontScale }}>
                {title}
              </Text>
              <Badge label={order.code} />
            </Row>
            <Text color="textMuted">{message}</Text>
          </Column>
          <PhaseProgress phase={phase} hasLabels={phase !== 'approval_pending'} />
          {children}
        </ScrollBody>
      </View>
      {footer}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backButton: { position: 'absolute', left: spacing.gutter },
  sheet: {
    flex: 1,
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
}));
