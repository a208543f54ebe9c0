import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import type { OrderSummary } from '../../services/api/generated';
import type { Point } from '../../utils/point';
import { IconButton } from '../buttons/IconButton';
import { Badge } from '../display/Badge';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { RouteMap } from '../map/RouteMap';
import { StatusBarScrim } from '../map/StatusBarScrim';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';

const MAP_HEIGHT_RATIO = 0.27;
/** The map shrinks by the font scale up to this factor, which leaves more of the window to large text. */
const MAX_MAP_REDUCTION = 1.4;
/** The order code wraps below the title when that would be narrower than this at a font scale of 1. */
const MIN_TITLE_WIDTH = 180;

type RouteLayoutProps = {
  order: OrderSummary;
  homePoint: Point;
  title: string;
  message: string;
  onRefresh: () => unknown;
  footer: ReactNode;
  children: ReactNode;
};

/** The detail layout during a courier leg: the route between the customer and the shop, above a sheet. */
export function RouteLayout({ order, homePoint, title, message, onRefresh, footer, children }: RouteLayoutProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top: topInset } = useSafeAreaInsets();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const mapHeight = (windowHeight * MAP_HEIGHT_RATIO) / Math.min(fontScale, MAX_MAP_REDUCTION);
  const home = { kind: 'home', ...homePoint } as const;
  const shop = { kind: 'shop', lat: order.partner.lat, lng: order.partner.lng } as const;
  const [origin, destination] = order.leg === 'return' ? [shop, home] : [home, shop];

  return (
    <Screen statusBarStyle={isDark ? 'light' : 'dark'}>
      <View style={{ height: topInset + mapHeight }}>
        <RouteMap origin={origin} destination={destination} insets={{ top: topInset, bottom: radii.sheet }} />
        <StatusBarScrim />
        <View style={[styles.backButton, { top: topInset + spacing.md }]}>
          <IconButton variant="floating" icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
        </View>
      </View>
      <View style={styles.sheet}>
        <OfflineBanner />
        <ScrollBody onRefresh={onRefresh}>
          <Column gap="xs">
            <Row gap="xs" isWrapping>
              <Text
                role="heading"
                variant="title"
                numberOfLines={2}
                style={{ flexGrow: 1, flexBasis: MIN_TITLE_WIDTH * fontScale }}
              >
                {title}
              </Text>
              <Badge label={order.code} />
            </Row>
            <Text color="textMuted">{message}</Text>
          </Column>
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
