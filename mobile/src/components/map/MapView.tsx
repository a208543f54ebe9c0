import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import mapPage from '../../../assets/generated/map-page.json';
import { radii, spacing } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { useAdapters } from '../../services/adapters/AdaptersContext';
import type { Point } from '../../utils/point';
import { Button } from '../buttons/Button';
import { FontScaleLimit } from '../primitives/FontScaleLimit';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { MapInsets, MapMarker } from './messages';
import { useMapPage, type MapListeners } from './useMapPage';

const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

type MapViewProps = MapListeners & {
  accessibilityLabel: string;
  markers?: MapMarker[];
  route?: Point[];
  /** Centers the map on a movable pin instead of fitting it to `markers` and `route`. Pass it from the first render. */
  pin?: Point;
  insets?: MapInsets;
  isInteractive?: boolean;
  /** Controls shown over the rendered map, inside `insets`. */
  children?: ReactNode;
};

/** Draws the tiles bundled in the app, with no network. It fills its parent. */
export function MapView({
  accessibilityLabel,
  markers = [],
  route = [],
  pin,
  insets = NO_INSETS,
  isInteractive = true,
  children,
  ...listeners
}: MapViewProps) {
  const { t } = useTranslation();
  const { HtmlView } = useAdapters();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const { pageRef, status, handleMessage, handleError, reloadPage } = useMapPage(
    { colorScheme: isDark ? 'dark' : 'light', colors, markers, route, pin, insets },
    listeners,
  );
  const placeholderStyle = [styles.placeholder, { paddingTop: insets.top, paddingBottom: insets.bottom }];

  if (status === 'failed') {
    return (
      <View style={styles.container}>
        <View style={placeholderStyle}>
          <Icon name="map-outline" size={28} color="textMuted" />
          <FontScaleLimit>
            <Text color="textMuted" align="center">
              {t('address.map.unavailable')}
            </Text>
            <Button variant="link" label={t('address.map.reload')} onPress={reloadPage} />
          </FontScaleLimit>
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.container, !isInteractive && styles.inert]}>
      <HtmlView
        ref={pageRef}
        html={mapPage.html}
        accessibilityLabel={accessibilityLabel}
        onMessage={handleMessage}
        onError={handleError}
      />
      {status === 'loading' ? (
        <View style={placeholderStyle}>
          <ActivityIndicator accessible accessibilityLabel={t('address.map.loading')} color={colors.textMuted} />
        </View>
      ) : (
        <View style={[styles.controls, insets]}>
          <FontScaleLimit>{children}</FontScaleLimit>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2} style={styles.attribution}>
            {t('address.attribution')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.surfaceMuted,
  },
  controls: { position: 'absolute', left: 0, right: 0, padding: spacing.gutter, pointerEvents: 'box-none' },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    margin: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.surface,
    fontSize: 10,
  },
}));
