import { useRoute } from '@react-navigation/native';
import type { CameraType } from 'expo-camera';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useGallery } from '../../hooks/useGallery';
import { showErrorToast } from '../feedback/toast';
import { Sheet } from '../sheets/Sheet';
import { CameraCapture } from './CameraCapture';
import { CameraPermissionGate } from './CameraPermissionGate';

type PhotoSourceSheetProps = {
  isVisible: boolean;
  title: string;
  maxCount?: number;
  facing?: CameraType;
  onSelect: (uris: string[]) => void;
  onClose: () => void;
};

/** Takes a photo or picks from the gallery. Keep it mounted while hidden: it also delivers a pick that outlived the app. */
export function PhotoSourceSheet({
  isVisible,
  title,
  maxCount = 1,
  facing = 'back',
  onSelect,
  onClose,
}: PhotoSourceSheetProps) {
  const { t } = useTranslation();
  const route = useRoute();
  const isGalleryDeferredRef = useRef(false);

  function handleCapture(uri: string): void {
    onClose();
    onSelect([uri]);
  }

  const requesterKey = JSON.stringify([route.name, route.params, title]);
  const launchGallery = useGallery({ requesterKey, maxCount, onSelect });
  const pickPhotos = () => void launchGallery().catch(() => showErrorToast(t('photos.unreadable')));

  // iOS can neither present the picker while this modal closes nor close this modal while the picker does,
  // and the picker resolves before it has closed. It therefore opens only after the sheet's dismissal.
  function openGallery(): void {
    onClose();
    if (Platform.OS === 'ios') isGalleryDeferredRef.current = true;
    else pickPhotos();
  }

  function handleDismiss(): void {
    if (isGalleryDeferredRef.current) pickPhotos();
    isGalleryDeferredRef.current = false;
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} onDismiss={handleDismiss}>
      <CameraPermissionGate onOpenGallery={openGallery}>
        <CameraCapture initialFacing={facing} onCapture={handleCapture} onOpenGallery={openGallery} />
      </CameraPermissionGate>
    </Sheet>
  );
}
