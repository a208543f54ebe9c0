import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useLatestRef } from '../../hooks/useLatestRef';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { createStyles } from '../../hooks/useTheme';
import { FieldError } from '../inputs/FieldError';
import { Column, Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { EmptyPhotoSlot } from './EmptyPhotoSlot';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoThumbnail, THUMBNAIL_SIZE } from './PhotoThumbnail';
import { UploadPreview } from './UploadPreview';

const TILE_SIZE = { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE };

type PhotoListFieldProps = {
  label: string;
  /** The uploaded photos' paths on the API. */
  value: string[];
  onChange: (urls: string[]) => void;
  /** Reports whether a photo is still uploading or waiting for a retry. */
  onPendingChange?: (isPending: boolean) => void;
  maxCount: number;
  error?: string;
};

type RemovableTileProps = { position: number; onRemove: () => void; children: ReactNode };

function RemovableTile({ position, onRemove, children }: RemovableTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      {children}
      <Touchable aria-label={t('photos.remove', { position })} onPress={onRemove} style={styles.removeButton}>
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color="onPrimary" />
        </View>
      </Touchable>
    </View>
  );
}

export function PhotoListField({ label, value, onChange, onPendingChange, maxCount, error }: PhotoListFieldProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Two uploads can finish before the parent renders the first one's result.
  const latestUrlsRef = useLatestRef(value);

  function appendUrl(url: string): void {
    latestUrlsRef.current = [...latestUrlsRef.current, url];
    onChange(latestUrlsRef.current);
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  const { uploads, startUpload, retryUpload, removeUpload } = usePhotoUpload(appendUrl, onPendingChange);
  const photoCount = value.length + uploads.length;
  const errorMessage = uploads.find((upload) => upload.errorMessage)?.errorMessage ?? error;

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="textMuted">
          {t('photos.counter', { current: photoCount, max: maxCount })}
        </Text>
      </Row>
      <Row align="flex-start" isWrapping>
        {value.map((url, index) => (
          <RemovableTile
            key={url}
            position={index + 1}
            onRemove={() => onChange(value.filter((other) => other !== url))}
          >
            <PhotoThumbnail url={url} label={t('photos.viewAt', { position: index + 1 })} />
          </RemovableTile>
        ))}
        {uploads.map((upload, index) => {
          const position = value.length + index + 1;
          const preview = <UploadPreview upload={upload} {...TILE_SIZE} />;
          return (
            <RemovableTile key={upload.id} position={position} onRemove={() => removeUpload(upload)}>
              {upload.errorMessage ? (
                <Touchable aria-label={t('photos.retryUpload', { position })} onPress={() => retryUpload(upload)}>
                  {preview}
                </Touchable>
              ) : (
                preview
              )}
            </RemovableTile>
          );
        })}
        {photoCount < maxCount && (
          <Touchable aria-label={t('photos.add')} onPress={openSheet}>
            <EmptyPhotoSlot caption={t('photos.add')} hasError={Boolean(error)} {...TILE_SIZE} />
          </Touchable>
        )}
      </Row>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        title={label}
        maxCount={maxCount - photoCount}
        onSelect={(uris) => uris.forEach(startUpload)}
        onClose={() => setIsSheetVisible(false)}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.header,
  },
}));
