import type { CameraType } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { radii } from '../../constants/theme';
import { usePhotoUpload, type PhotoUpload } from '../../hooks/usePhotoUpload';
import { Button } from '../buttons/Button';
import { Skeleton, SkeletonRow } from '../data/Skeleton';
import { ListRow } from '../display/ListRow';
import { FieldError } from '../inputs/FieldError';
import { Column, Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useIsNarrowWindow } from '../primitives/useIsNarrowWindow';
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
  /** Pass `false` when the parent shows the uploaded photo. */
  hasThumbnail?: boolean;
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

export function PhotoField({
  label,
  value,
  onChange,
  onPendingChange,
  hint,
  error,
  facing,
  hasThumbnail = true,
}: PhotoFieldProps) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { uploads, replaceUploads, retryUpload } = usePhotoUpload(onChange, onPendingChange);
  const [upload] = uploads;
  const errorMessage = upload ? upload.errorMessage : error;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <Column gap="sm">
      {upload || value ? (
        <ListRow
          leading={
            upload ? (
              <UploadPreview upload={upload} {...PREVIEW_SIZE} />
            ) : (
              hasThumbnail && value && <PhotoThumbnail url={value} {...PREVIEW_SIZE} />
            )
          }
          title={label}
          subtitle={<UploadStatus upload={upload} />}
          trailing={<Button variant="link" label={t('photos.retake')} onPress={openSheet} />}
        />
      ) : (
        <Touchable aria-label={t('photos.addNamed', { label })} onPress={openSheet}>
          <ListRow
            leading={<EmptyPhotoSlot hasError={Boolean(error)} {...PREVIEW_SIZE} />}
            title={label}
            subtitle={hint ?? t('photos.add')}
            trailing={!isNarrowWindow && <Icon name="add-circle" size={28} color="link" />}
          />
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
        onSelect={replaceUploads}
        onClose={() => setIsSheetVisible(false)}
      />
    </Column>
  );
}

export function PhotoFieldSkeleton() {
  return <SkeletonRow leading={<Skeleton {...PREVIEW_SIZE} radius={radii.field} />} trailing={null} />;
}
