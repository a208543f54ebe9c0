import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { OrderSummary } from '../../../services/api/generated';
import type { BoardDrag } from './useBoardDrag';

/** From the center of the handle to the edge of the next column. */
const DROP_DISTANCE = 40;
const LONG_PRESS_MS = 300;
const HANDLE_AREA = { top: 0, right: 0, width: 56, height: 68 };

type CardGestureOptions = { order: OrderSummary; drag: BoardDrag; isEnabled: boolean; onDrop: () => void };

/** A drag starts at once on the card's handle, and after a long press anywhere else, so that the board still scrolls. */
export function useCardGesture({
  order,
  drag: { position, updateDrag, endDrag },
  isEnabled,
  onDrop,
}: CardGestureOptions) {
  const orderId = order.id;
  const grabOffset = useSharedValue({ x: 0, y: 0 });
  const isOverTarget = useSharedValue(false);
  const reportDrag = (isOver: boolean) => updateDrag(order, isOver);

  // A gesture does not finalize when a live update unmounts its card.
  useEffect(() => () => endDrag(orderId), [endDrag, orderId]);

  function createPan() {
    return Gesture.Pan()
      .enabled(isEnabled)
      .onStart(({ x, y, absoluteX, absoluteY }) => {
        grabOffset.set({ x, y });
        position.set({ x: absoluteX - x, y: absoluteY - y });
        isOverTarget.set(false);
        scheduleOnRN(reportDrag, false);
      })
      .onUpdate(({ absoluteX, absoluteY, translationX }) => {
        position.set({ x: absoluteX - grabOffset.get().x, y: absoluteY - grabOffset.get().y });
        const isOver = translationX > DROP_DISTANCE;
        if (isOver !== isOverTarget.get()) scheduleOnRN(reportDrag, isOver);
        isOverTarget.set(isOver);
      })
      .onEnd(({ translationX }, isReleased) => {
        if (isReleased && translationX > DROP_DISTANCE) scheduleOnRN(onDrop);
        scheduleOnRN(endDrag, orderId);
      });
  }

  return Gesture.Race(
    createPan().hitSlop(HANDLE_AREA).minDistance(2).withTestId(`drag-${orderId}`),
    createPan().activateAfterLongPress(LONG_PRESS_MS),
  );
}
