import { StyleSheet } from 'react-native';

import { Storefront } from '../illustrations/Storefront';
import { RemoteImage } from '../photos/RemoteImage';

/** Fills its parent with the shop's photo, or with an illustration when `photoUrl` is null. */
export function CoverImage({ photoUrl }: { photoUrl: string | null }) {
  return photoUrl ? <RemoteImage url={photoUrl} style={StyleSheet.absoluteFill} /> : <Storefront />;
}
