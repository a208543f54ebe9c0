import { View } from 'react-native';

import { CoverImage } from '../../../components/partners/CoverImage';
import { useIsLargeText } from '../../../components/primitives/FontScaleLimit';
import { radii } from '../../../constants/theme';
import { createStyles } from '../../../hooks/useTheme';

/** Renders nothing beside large text, which needs the thumbnail's width. */
export function PartnerThumbnail({ photoUrl, size }: { photoUrl: string | null; size: number }) {
  const styles = useStyles();
  if (useIsLargeText()) return null;
  return (
    <View style={[styles.thumbnail, { width: size, height: size }]}>
      <CoverImage photoUrl={photoUrl} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  thumbnail: { borderRadius: radii.field, overflow: 'hidden', backgroundColor: colors.primaryTint },
}));
