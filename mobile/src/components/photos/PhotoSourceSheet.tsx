import { useRoute } from '@react-navigation/native';
import type { CameraType } from 'expo-camera';
import { useTranslation } from 'react-i18next';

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

  function selectPhotos(uris: string[]): void {
    onClose();
    onSelect(uris);
  }

  const requesterKey = JSON.stringify([route.name, route.params, title]);
  const launchGallery = useGallery({ requesterKey, maxCount, onSelect: selectPhotos });

  // The sheet stays open meanwhile, because iOS cannot present the picker from a modal that is closing.
  function openGallery(): void {
    launchGallery().catch(() => {
      onClose();
      showErrorToast(t('photos.unreadable'));
    });
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <CameraPermissionGate onOpenGallery={openGallery}>
        <CameraCapture initialFacing={facing} onCapture={(uri) => selectPhotos([uri])} onOpenGallery={openGallery} />
      </CameraPermissionGate>
    </Sheet>
  );
}
