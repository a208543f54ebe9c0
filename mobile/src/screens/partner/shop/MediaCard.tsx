import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components';
import { spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/useTheme';

/** A card whose `media`, a photo or a map, runs edge to edge above its content. A skeleton omits `media`. */
export function MediaCard({ media, children }: { media?: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card padding="none" gap="none" style={styles.card}>
      <View style={styles.media}>{media}</View>
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { overflow: 'hidden' },
  media: { aspectRatio: 2, backgroundColor: colors.skeleton },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
