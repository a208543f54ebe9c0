import { createPersistedStore } from './createPersistedStore';

type GalleryRequestState = {
  /** Identifies the field that opened the gallery. Android may kill the app while the gallery is in front. */
  requesterKey: string | null;
};

export const useGalleryRequestStore = createPersistedStore<GalleryRequestState>(
  { name: 'galleryRequest', version: 1, scope: 'user' },
  () => ({ requesterKey: null }),
);
