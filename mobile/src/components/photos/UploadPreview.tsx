import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import type { PhotoUpload } from '../../hooks/usePhotoUpload';
import { createStyles } from '../../hooks/useTheme';
import { Icon } from '../primitives/Icon';

type UploadPreviewProps = { upload: PhotoUpload; width: number; height: number };

/** The local photo, dimmed, under a progress bar or a retry icon. */
export function UploadPreview({ upload, width, height }: UploadPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(upload.progress * 100);
  return (
    <View style={[styles.frame, { width, height }]}>
      <Image source={upload.uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <View style={styles.overlay}>
        {upload.errorMessage ? (
          <Icon name="refresh" size={24} color="onPrimary" />
        ) : (
          <View accessible role="progressbar" aria-label={t('photos.uploading', { percent })} style={styles.track}>
            <View style={[styles.fill, { width: `${percent}%` }]} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { borderRadius: radii.field, overflow: 'hidden' },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    backgroundColor: colors.backdrop,
  },
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: radii.full,
    overflow: 'hidden',
    backgroundColor: colors.onPrimaryMuted,
  },
  fill: { flex: 1, backgroundColor: colors.accent },
}));
