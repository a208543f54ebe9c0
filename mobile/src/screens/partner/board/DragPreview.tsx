import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Badge } from '../../../components';
import { radii, shadows } from '../../../constants/theme';
import { BoardCard } from './BoardCard';
import { COLUMN_PADDING, useColumnWidth } from './columns';
import type { BoardDrag, DraggedCard } from './useBoardDrag';

/** The copy of a card that follows the finger. It is drawn above the columns, which would clip the card itself. */
export function DragPreview({
  card: { order, targetStatus },
  position,
}: {
  card: DraggedCard;
  position: BoardDrag['position'];
}) {
  const { t } = useTranslation();
  const width = useColumnWidth() - 2 * COLUMN_PADDING;
  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }, { rotate: '-2deg' }],
  }));
  return (
    <View aria-hidden style={styles.overlay}>
      <Animated.View style={[styles.card, { width }, transformStyle]}>
        <BoardCard order={order} hasHandle>
          {targetStatus && (
            <Badge
              tone="success"
              icon="arrow-forward"
              label={t('partner.board.dropHere', { column: t(`partner.board.columns.${targetStatus}`) })}
            />
          )}
        </BoardCard>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, zIndex: 2, overflow: 'hidden', pointerEvents: 'none' },
  card: { borderRadius: radii.card, boxShadow: shadows.floating },
});
