import { focusManager } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../services/adapters/AdaptersContext';
import { Button } from '../buttons/Button';
import { EmptyState } from '../feedback/EmptyState';

type CameraPermissionGateProps = { onOpenGallery: () => void; children: ReactNode };

/** Renders `children` once the camera permission is granted; until then explains it and offers the gallery. */
export function CameraPermissionGate({ onOpenGallery, children }: CameraPermissionGateProps) {
  const { t } = useTranslation();
  const { openSettings } = useAdapters();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => focusManager.subscribe(() => void refreshPermission()), [refreshPermission]);

  if (!permission) return null;
  if (permission.granted) return children;

  if (permission.status === 'undetermined') {
    return (
      <>
        <EmptyState
          isCompact
          illustration="permission"
          title={t('photos.permission.title')}
          message={t('photos.permission.message')}
        />
        <Button icon="camera-outline" label={t('photos.permission.allow')} onPress={requestPermission} />
        <Button variant="outline" icon="images-outline" label={t('photos.gallery')} onPress={onOpenGallery} />
      </>
    );
  }
  return (
    <>
      <EmptyState
        isCompact
        illustration="permission"
        title={t('photos.permission.deniedTitle')}
        message={t('photos.permission.deniedMessage')}
      />
      <Button icon="images-outline" label={t('photos.gallery')} onPress={onOpenGallery} />
      {permission.canAskAgain ? (
        <Button
          variant="outline"
          icon="camera-outline"
          label={t('photos.permission.allow')}
          onPress={requestPermission}
        />
      ) : (
        <Button
          variant="outline"
          icon="settings-outline"
          label={t('photos.permission.openSettings')}
          onPress={openSettings}
        />
      )}
    </>
  );
}
