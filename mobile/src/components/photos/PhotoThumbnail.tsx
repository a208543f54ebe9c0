import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';

import { radii } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Touchable } from '../primitives/Touchable';
import { RemoteImage } from './RemoteImage';

export const THUMBNAIL_SIZE = 88;

type PhotoThumbnailProps = { url: string; label?: string; width?: DimensionValue; height?: number };

/** An uploaded photo that opens in the full-screen viewer. */
export function PhotoThumbnail({ url, label, width = THUMBNAIL_SIZE, height = THUMBNAIL_SIZE }: PhotoThumbnailProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={label ?? t('photos.view')}
      onPress={() => navigation.navigate('PhotoViewer', { url })}
      style={[styles.frame, { width, height }]}
    >
      <RemoteImage url={url} style={styles.image} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { borderRadius: radii.field, overflow: 'hidden', backgroundColor: colors.skeleton },
  image: { flex: 1 },
}));
