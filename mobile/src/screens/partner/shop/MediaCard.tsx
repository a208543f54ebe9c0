import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components';
import { spacing } from '../../../constants/theme';

/** A card whose `media`, a photo or a map, runs edge to edge above its content. */
export function MediaCard({ media, children }: { media: ReactNode; children: ReactNode }) {
  return (
    <Card padding="none" gap="none" style={styles.card}>
      <View style={styles.media}>{media}</View>
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  media: { aspectRatio: 2 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
