import { StyleSheet } from 'react-native';

import { Card, CircleSkeleton, Column, Row, Skeleton, SkeletonGroup, TextSkeleton } from '../../components';
import { radii, sizes, spacing } from '../../constants/theme';

const BUBBLE_WIDTHS = ['60%', '50%', '40%', '65%'] as const;
const BUBBLE_HEIGHT = 57;

/** Anchored to the bottom, like `MessageList`. */
export function MessagesSkeleton() {
  return (
    <SkeletonGroup style={styles.messages}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Column key={width} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <Skeleton width={width} height={BUBBLE_HEIGHT} radius={radii.card} />
        </Column>
      ))}
    </SkeletonGroup>
  );
}

export function ComposerSkeleton() {
  return (
    <Row>
      <CircleSkeleton />
      <Column flex={1}>
        <Skeleton height={sizes.touchTarget} radius={radii.sheet} />
      </Column>
      <CircleSkeleton />
    </Row>
  );
}

export function ThreadsSkeleton() {
  return [0, 1].map((index) => (
    <Card key={index}>
      <Row gap="md">
        <CircleSkeleton />
        <Column flex={1}>
          <TextSkeleton variant="strong" width="40%" />
          <TextSkeleton width="75%" />
          <TextSkeleton variant="caption" width="30%" />
        </Column>
      </Row>
    </Card>
  ));
}

const styles = StyleSheet.create({
  messages: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
});
