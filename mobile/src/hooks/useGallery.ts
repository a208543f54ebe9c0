import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { useEffect, useEffectEvent } from 'react';

import { useGalleryRequestStore } from '../store/galleryRequest';

type GalleryOptions = { requesterKey: string; maxCount: number; onSelect: (uris: string[]) => void };

/** Returns a function that opens the system photo picker, which needs no permission. */
export function useGallery({ requesterKey, maxCount, onSelect }: GalleryOptions): () => Promise<void> {
  function handleResult({ assets }: ImagePickerResult): void {
    // Some Android pickers ignore selectionLimit.
    if (assets) onSelect(assets.slice(0, maxCount).map((asset) => asset.uri));
  }

  const recoverPendingResult = useEffectEvent(async () => {
    if (useGalleryRequestStore.getState().requesterKey !== requesterKey) return;
    useGalleryRequestStore.setState({ requesterKey: null });
    const result = await getPendingResultAsync();
    if (result && 'assets' in result) handleResult(result);
  });
  useEffect(() => void recoverPendingResult(), []);

  return async function openGallery() {
    useGalleryRequestStore.setState({ requesterKey });
    try {
      handleResult(
        await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
        }),
      );
    } finally {
      useGalleryRequestStore.setState({ requesterKey: null });
    }
  };
}
