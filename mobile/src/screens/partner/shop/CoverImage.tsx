import { StyleSheet } from 'react-native';

import { Storefront } from '../../../components';
import { RemoteImage } from '../../../components/photos/RemoteImage';

export function CoverImage({ photoUrl }: { photoUrl: string | null }) {
  return photoUrl ? <RemoteImage url={photoUrl} style={StyleSheet.absoluteFill} /> : <Storefront />;
}
