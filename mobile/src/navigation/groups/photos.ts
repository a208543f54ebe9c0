import { PhotoViewerScreen } from '../../screens/photos/PhotoViewerScreen';
import type { ScreenGroup } from '../types';

export type PhotosParamList = {
  PhotoViewer: { url: string };
};

export const photosScreens: ScreenGroup = {
  // No link path: a link must not choose the URL that receives the bearer token.
  PhotoViewer: { component: PhotoViewerScreen, options: { animation: 'fade' } },
};
