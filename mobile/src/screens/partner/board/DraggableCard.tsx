import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn, FadeOutRight } from 'react-native-reanimated';

import { Button } from '../../../components';
import { durations, opacities } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { OrderSummary } from '../../../services/api/generated';
import { useNextStep } from '../orders/useNextStep';
import { BoardCard } from './BoardCard';
import type { BoardDrag } from './useBoardDrag';
import { useCardGesture } from './useCardGesture';

export function DraggableCard({ order, drag }: { order: OrderSummary; drag: BoardDrag }) {
  const isOnline = useIsOnline();
  const { label, isPending, advanceOrder } = useNextStep(order);
  const isEnabled = label !== undefined && isOnline && !isPending;
  const gesture = useCardGesture({ order, drag, isEnabled, onDrop: advanceOrder });

  return (
    <Animated.View entering={FadeIn.duration(durations.normal)} exiting={FadeOutRight.duration(durations.normal)}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={drag.card?.order.id === order.id && styles.dragSource}>
          <BoardCard order={order} hasHandle={label !== undefined}>
            {label && (
              <Button
                variant="outline"
                size="small"
                label={label}
                accessibilityLabel={`${label} ${order.code}`}
                trailingIcon="arrow-forward"
                onPress={advanceOrder}
                isPending={isPending}
                isDisabled={!isOnline}
                style={styles.button}
              />
            )}
          </BoardCard>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 }, dragSource: { opacity: opacities.disabled } });
