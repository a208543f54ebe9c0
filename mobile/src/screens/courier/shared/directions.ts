import { Platform } from 'react-native';

import { openLink } from '../../../components/account/openLink';
import type { Point } from '../../../utils/point';

export function openDirections({ lat, lng }: Point): void {
  openLink(Platform.select({ ios: `maps://?daddr=${lat},${lng}`, default: `geo:0,0?q=${lat},${lng}` }));
}
