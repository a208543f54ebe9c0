import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import type { OrderSummary } from '../../services/api/generated';
import type { Point } from '../../utils/point';
import { FooterSkeleton, TitleSkeleton } from '../data/controlSkeletons';
import { SkeletonGroup } from '../data/Skeleton';
import { Badge } from '../display/Badge';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { FloatingBackButton } from '../layout/FloatingBackButton';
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

function RouteScreen({ map, footer, children }: { map?: ReactNode; footer: ReactNode; children: ReactNode }) {
  const { isDark } = useTheme();
  const styles = useStyles();
  const { top: topInset } = useSafeAreaInsets();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const mapHeight = (windowHeight * MAP_HEIGHT_RATIO) / Math.min(fontScale, MAX_MAP_REDUCTION);

  return (
    <Screen statusBarStyle={isDark ? 'light' : 'dark'}>
      <View style={[styles.map, { height: topInset + mapHeight }]}>
        {map}
        <StatusBarScrim />
        <FloatingBackButton />
      </View>
      <View style={styles.sheet}>
        <OfflineBanner />
        {children}
      </View>
      {footer}
    </Screen>
  );
}

/** The loading state of `RouteLayout`. `children` are the skeletons of the sections below the title. */
export function RouteLayoutSkeleton({ children }: { children: ReactNode }) {
  return (
    <RouteScreen footer={<FooterSkeleton />}>
      <ScrollBody>
        <SkeletonGroup>
          <TitleSkeleton subtitleVariant="body" />
          {children}
        </SkeletonGroup>
      </ScrollBody>
    </RouteScreen>
  );
}

/** The detail layout during a courier leg: the route between the customer and the shop, above a sheet. */
export function RouteLayout({ order, homePoint, title, message, onRefresh, footer, children }: RouteLayoutProps) {
  const { top: topInset } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const home = { kind: 'home', ...homePoint } as const;
  const shop = { kind: 'shop', lat: order.partner.lat, lng: order.partner.lng } as const;
  const [origin, destination] = order.leg === 'return' ? [shop, home] : [home, shop];

  return (
    <RouteScreen
      map={<RouteMap origin={origin} destination={destination} insets={{ top: topInset, bottom: radii.sheet }} />}
      footer={footer}
    >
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
    </RouteScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: { backgroundColor: colors.surfaceMuted },
  sheet: {
    flex: 1,
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
}));
