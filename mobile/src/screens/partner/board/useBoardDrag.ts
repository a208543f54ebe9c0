import { useCallback, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { triggerHaptic } from '../../../components';
import type { OrderSummary } from '../../../services/api/generated';
import { BOARD_STATUSES, type BoardStatus } from './columns';

export type DraggedCard = {
  order: OrderSummary;
  /** Set while releasing the card would move it. */
  targetStatus?: BoardStatus;
};

export type BoardDrag = {
  card: DraggedCard | null;
  /** The dragged card's top left corner, in window coordinates. */
  position: SharedValue<{ x: number; y: number }>;
  updateDrag: (order: OrderSummary, isOverTarget: boolean) => void;
  endDrag: (orderId: string) => void;
};

export function useBoardDrag(showColumn: (index: number) => void): BoardDrag {
  const [card, setCard] = useState<DraggedCard | null>(null);
  const position = useSharedValue({ x: 0, y: 0 });

  function updateDrag(order: OrderSummary, isOverTarget: boolean): void {
    const columnIndex = BOARD_STATUSES.findIndex((status) => status === order.status) + (isOverTarget ? 1 : 0);
    triggerHaptic('selection');
    setCard({ order, targetStatus: isOverTarget ? BOARD_STATUSES[columnIndex] : undefined });
    showColumn(columnIndex);
  }

  const endDrag = useCallback(
    (orderId: string) => setCard((current) => (current?.order.id === orderId ? null : current)),
    [],
  );

  return { card, position, updateDrag, endDrag };
}
