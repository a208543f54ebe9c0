import type { CameraType } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { usePhotoUpload, type PhotoUpload } from '../../hooks/usePhotoUpload';
import { Button } from '../buttons/Button';
import { FieldError } from '../inputs/FieldError';
import { Column, Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { EmptyPhotoSlot } from './EmptyPhotoSlot';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoThumbnail } from './PhotoThumbnail';
import { UploadPreview } from './UploadPreview';

const PREVIEW_SIZE = { width: 84, height: 56 };

type PhotoFieldProps = {
  label: string;
  /** The uploaded photo's path on the API. */
  value: string | null;
  onChange: (url: string) => void;
  /** Reports whether a photo is still uploading or waiting for a retry. */
  onPendingChange?: (isPending: boolean) => void;
  hint?: string;
  error?: string;
  facing?: CameraType;
};

function UploadStatus({ upload }: { upload: PhotoUpload | undefined }) {
  const { t } = useTranslation();
  if (upload?.errorMessage) return null;
  return (
    <Row gap="xs">
      {!upload && <Icon name="checkmark-circle" size={14} color="success" />}
      <Text variant="caption" color={upload ? 'textMuted' : 'success'}>
        {upload ? t('photos.uploading', { percent: Math.round(upload.progress * 100) }) : t('photos.uploaded')}
      </Text>
    </Row>
  );
}

export function PhotoField({ label, value, onChange, onPendingChange, hint, error, facing }: PhotoFieldProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { uploads, startUpload, retryUpload, removeUpload } = usePhotoUpload(onChange, onPendingChange);
  const [upload] = uploads;
  const errorMessage = upload ? upload.errorMessage : error;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function replacePhoto(uris: string[]): void {
    uploads.forEach(removeUpload);
    uris.forEach(startUpload);
  }

  return (
    <Column gap="sm">
      {upload || value ? (
        <Row gap="md">
          {upload && <UploadPreview upload={upload} {...PREVIEW_SIZE} />}
          {!upload && value ? <PhotoThumbnail url={value} {...PREVIEW_SIZE} /> : null}
          <Column flex={1}>
            <Text variant="bodyStrong">{label}</Text>
            <UploadStatus upload={upload} />
          </Column>
          <Button variant="link" label={t('photos.retake')} onPress={openSheet} />
        </Row>
      ) : (
        <Touchable aria-label={t('photos.addNamed', { label })} onPress={openSheet}>
          <Row gap="md">
            <EmptyPhotoSlot hasError={Boolean(error)} {...PREVIEW_SIZE} />
            <Column flex={1}>
              <Text variant="bodyStrong">{label}</Text>
              <Text variant="caption" color="textMuted">
                {hint ?? t('photos.add')}
              </Text>
            </Column>
            <Icon name="add-circle" size={28} color="link" />
          </Row>
        </Touchable>
      )}
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {upload?.errorMessage ? (
        <Button
          variant="outline"
          size="small"
          icon="refresh"
          label={t('photos.retry')}
          onPress={() => retryUpload(upload)}
        />
      ) : null}
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        title={label}
        facing={facing}
        onSelect={replacePhoto}
        onClose={() => setIsSheetVisible(false)}
      />
    </Column>
  );
}
