import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { EmptyState, useBottomInset, useRefreshControl, type IllustrationName } from '../../../components';
import { QueryFallback } from '../../../components/data/QueryFallback';
import { useNextPageRequest } from '../../../components/data/useNextPageRequest';
import { durations, radii, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/useTheme';
import { getPageItems } from '../../../queries/cursorQuery';
import { useOrders } from '../../../queries/orders';
import { invalidateTags } from '../../../queries/queryClient';
import { BoardCardsSkeleton } from './BoardCardsSkeleton';
import { COLUMN_PADDING, useColumnWidth, type BoardStatus } from './columns';
import { DraggableCard } from './DraggableCard';
import type { BoardDrag } from './useBoardDrag';

const BORDER_WIDTH = 2;
const EMPTY_ILLUSTRATIONS: Record<BoardStatus, IllustrationName> = {
  at_partner: 'orders',
  washing: 'cleaning',
  ready: 'return',
};

export function BoardColumn({ status, drag }: { status: BoardStatus; drag: BoardDrag }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const layout = { width: useColumnWidth(), marginBottom: useBottomInset() + spacing.md };
  const query = useOrders({ status: [status], sort: 'ready_by' });
  const requestNextPage = useNextPageRequest(query);
  // A moved order stays in this cached list, with its new status, until the refetch.
  const orders = getPageItems(query.data).filter((order) => order.status === status);

  const emptyContent = query.data ? (
    <View style={styles.emptyState}>
      <EmptyState
        isCompact
        illustration={EMPTY_ILLUSTRATIONS[status]}
        title={t(`partner.board.emptyTitles.${status}`)}
        message={t(`partner.board.emptyMessages.${status}`)}
      />
    </View>
  ) : (
    <QueryFallback query={query} skeleton={<BoardCardsSkeleton />} isCompact />
  );

  return (
    <View
      role="group"
      aria-label={t(`partner.board.columns.${status}`)}
      style={[styles.column, layout, drag.card?.targetStatus === status && styles.dropTarget]}
    >
      {/* FlashList recycles its cells, so it cannot animate a card that enters or leaves. */}
      <Animated.FlatList
        data={orders}
        renderItem={({ item }) => <DraggableCard order={item} drag={drag} />}
        itemLayoutAnimation={LinearTransition.duration(durations.normal)}
        ListEmptyComponent={emptyContent}
        onEndReached={requestNextPage}
        refreshControl={useRefreshControl(() => invalidateTags('orders'))}
        windowSize={5}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  column: {
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surfaceMuted,
    // A column is darker than its cards in both themes.
    backgroundColor: isDark ? colors.background : colors.surfaceMuted,
  },
  dropTarget: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  emptyState: { flexGrow: 1, paddingHorizontal: spacing.lg },
  cards: { flexGrow: 1, gap: spacing.sm, padding: COLUMN_PADDING - BORDER_WIDTH },
}));
