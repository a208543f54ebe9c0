import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, shadows, spacing } from '../../constants/theme';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { createStyles } from '../../hooks/useTheme';
import { useConfig } from '../../queries/config';
import { containsPoint, type Point } from '../../utils/point';
import { IconButton } from '../buttons/IconButton';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Text } from '../primitives/Text';
import { LocationFailureNotice } from './LocationFailureNotice';
import { MapView } from './MapView';

type PinPickerProps = { point: Point; onChange: (point: Point) => void };

export function PinPicker({ point, onChange }: PinPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { requestLocation, isLocating, failure } = useCurrentLocation();
  const region = useConfig()?.region;
  const hint = getHint();
  useAnnouncement(failure ? t(`address.location.${failure}.title`) : hint);

  function getHint(): string {
    if (isLocating) return t('address.location.locating');
    if (region && !containsPoint(region.bounds, point)) return t('address.map.outsideRegion', { city: region.name });
    return t('address.map.dragHint');
  }

  async function moveToCurrentLocation(): Promise<void> {
    const currentPoint = await requestLocation();
    if (currentPoint) onChange(currentPoint);
  }

  return (
    <MapView accessibilityLabel={t('address.map.pinPicker')} pin={point} onPinMove={onChange}>
      {failure ? (
        <View style={[styles.outline, styles.notice]}>
          <LocationFailureNotice failure={failure} message={t('address.map.dragHint')} />
        </View>
      ) : (
        <View style={[styles.outline, styles.hint]}>
          <Text variant="captionStrong" align="center">
            {hint}
          </Text>
        </View>
      )}
      <IconButton
        variant="floating"
        icon="locate"
        label={t('address.location.use')}
        isDisabled={isLocating}
        onPress={moveToCurrentLocation}
        style={[styles.outline, styles.locateButton]}
      />
    </MapView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // A shadow alone is invisible on the dark map.
  outline: { borderWidth: 1, borderColor: colors.borderStrong },
  notice: { borderRadius: radii.field, backgroundColor: colors.accentTint, boxShadow: shadows.floating },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  locateButton: { position: 'absolute', right: spacing.gutter, bottom: spacing.xxl },
}));
