import { isAxiosError } from 'axios';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useAdapters } from '../services/adapters/AdaptersContext';
import { getErrorMessage } from '../services/api/errors';
import { sendPhoto } from '../services/api/upload';
import { resizePhoto } from '../services/resizePhoto';
import { useLatestRef } from './useLatestRef';

/** An upload that is in progress, or failed when `errorMessage` is set. */
export type PhotoUpload = { id: string; uri: string; progress: number; errorMessage: string | null };

/** Resizes and uploads local photos. A finished upload leaves `uploads` and is passed to the latest `onUploaded`. */
export function usePhotoUpload(onUploaded: (url: string) => void, onPendingChange?: (isPending: boolean) => void) {
  const { t } = useTranslation();
  const { createUploadPart } = useAdapters();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const [abortControllers] = useState(() => new Map<string, AbortController>());
  const onUploadedRef = useLatestRef(onUploaded);

  const isPending = uploads.length > 0;
  const reportPending = useEffectEvent((value: boolean) => onPendingChange?.(value));
  useEffect(() => void reportPending(isPending), [isPending]);

  function updateUpload(id: string, changes: Partial<PhotoUpload>): void {
    setUploads((current) => current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));
  }

  function removeUpload({ id }: PhotoUpload): void {
    abortControllers.get(id)?.abort();
    abortControllers.delete(id);
    setUploads((current) => current.filter((upload) => upload.id !== id));
  }

  async function runUpload(upload: PhotoUpload): Promise<void> {
    const controller = new AbortController();
    abortControllers.set(upload.id, controller);
    updateUpload(upload.id, { progress: 0, errorMessage: null });
    try {
      const file = await createUploadPart(await resizePhoto(upload.uri));
      const onProgress = (progress: number) => updateUpload(upload.id, { progress });
      const url = await sendPhoto(file, { signal: controller.signal, onProgress });
      removeUpload(upload);
      onUploadedRef.current(url);
    } catch (error) {
      updateUpload(upload.id, { errorMessage: isAxiosError(error) ? getErrorMessage(error) : t('photos.unreadable') });
    }
  }

  function startUpload(uri: string): void {
    const upload = { id: createUuid(), uri, progress: 0, errorMessage: null };
    setUploads((current) => [...current, upload]);
    void runUpload(upload);
  }

  function replaceUploads(uris: string[]): void {
    uploads.forEach(removeUpload);
    uris.forEach(startUpload);
  }

  return { uploads, startUpload, replaceUploads, retryUpload: runUpload, removeUpload };
}
