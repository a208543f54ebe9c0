import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { OrderSummary } from '../../services/api/generated';
import type { Point } from '../../utils/point';
import { TitleSkeleton } from '../data/controlSkeletons';
import { SkeletonGroup } from '../data/Skeleton';
import { Badge } from '../display/Badge';
import { CoverLayout } from '../layout/CoverLayout';
import { RouteMap } from '../map/RouteMap';
import { StatusBarScrim } from '../map/StatusBarScrim';
import { Column, Row } from '../primitives/Flex';
import { useFontScale, useIsLargeText } from '../primitives/FontScaleLimit';
import { Text } from '../primitives/Text';

const MAP_HEIGHT_RATIO = 0.27;
const LARGE_TEXT_MAP_HEIGHT_RATIO = 0.18;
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

function useMapCoverProps(): { coverHeight: number; isCoverDark: boolean } {
  const heightRatio = useIsLargeText() ? LARGE_TEXT_MAP_HEIGHT_RATIO : MAP_HEIGHT_RATIO;
  return { coverHeight: useWindowDimensions().height * heightRatio, isCoverDark: useTheme().isDark };
}

/** The loading state of `RouteLayout`. `children` are the skeletons of the sections below the title. */
export function RouteLayoutSkeleton({ footer, children }: { footer: ReactNode; children: ReactNode }) {
  const coverProps = useMapCoverProps();
  return (
    <CoverLayout {...coverProps} footer={footer}>
      <SkeletonGroup>
        <TitleSkeleton subtitleVariant="body" />
        {children}
      </SkeletonGroup>
    </CoverLayout>
  );
}

/** The detail layout during a courier leg: the route between the customer and the shop, above a sheet. */
export function RouteLayout({ order, homePoint, title, message, onRefresh, footer, children }: RouteLayoutProps) {
  const { top: topInset } = useSafeAreaInsets();
  const fontScale = useFontScale();
  const coverProps = useMapCoverProps();
  const home = { kind: 'home', ...homePoint } as const;
  const shop = { kind: 'shop', lat: order.partner.lat, lng: order.partner.lng } as const;
  const [origin, destination] = order.leg === 'return' ? [shop, home] : [home, shop];
  const map = <RouteMap origin={origin} destination={destination} insets={{ top: topInset, bottom: radii.sheet }} />;

  return (
    <CoverLayout
      {...coverProps}
      title={order.code}
      cover={map}
      scrim={<StatusBarScrim />}
      onRefresh={onRefresh}
      footer={footer}
    >
      <Column gap="xs">
        <Row isWrapping>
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
    </CoverLayout>
  );
}
