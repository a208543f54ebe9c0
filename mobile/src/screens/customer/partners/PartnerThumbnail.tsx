import { View } from 'react-native';

import { CoverImage } from '../../../components/partners/CoverImage';
import { radii } from '../../../constants/theme';
import { createStyles } from '../../../hooks/useTheme';

export function PartnerThumbnail({ photoUrl, size }: { photoUrl: string | null; size: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.thumbnail, { width: size, height: size }]}>
      <CoverImage photoUrl={photoUrl} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  thumbnail: { borderRadius: radii.field, overflow: 'hidden', backgroundColor: colors.primaryTint },
}));
