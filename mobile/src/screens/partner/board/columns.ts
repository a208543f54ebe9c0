import { useWindowDimensions } from 'react-native';

import { spacing } from '../../../constants/theme';

export const BOARD_STATUSES = ['at_partner', 'washing', 'ready'] as const;

export type BoardStatus = (typeof BOARD_STATUSES)[number];

export const COLUMN_GAP = spacing.sm;
export const COLUMN_PADDING = spacing.sm;

const MAX_COLUMN_WIDTH = 400;
const NEXT_COLUMN_VISIBLE_WIDTH = spacing.xl;

/** Returns a width that leaves the edge of the next column visible. */
export function useColumnWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(MAX_COLUMN_WIDTH, width - spacing.gutter - COLUMN_GAP - NEXT_COLUMN_VISIBLE_WIDTH);
}
