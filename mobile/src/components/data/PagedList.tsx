import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { getPageItems, type CursorPage } from '../../queries/cursorQuery';
import { Button } from '../buttons/Button';
import { useContentBottomPadding } from '../layout/useBottomInset';
import { useRefreshControl } from '../layout/useRefreshControl';
import { Column } from '../primitives/Flex';
import { FlashListCell } from './FlashListCell';
import { ListCell } from './ListCell';
import { QueryFallback } from './QueryFallback';
import { useNextPageRequest } from './useNextPageRequest';

type PagedListProps<Item> = {
  query: UseInfiniteQueryResult<InfiniteData<CursorPage<Item>>, unknown>;
  renderItem: (item: Item) => ReactNode;
  empty: ReactElement;
  header?: ReactNode;
  skeleton: ReactNode;
  variant?: 'cards' | 'rows';
  /** Consecutive items with an equal label form one group under that label. */
  getGroupLabel?: (item: Item) => string;
  getItemKey?: (item: Item) => string;
  /** Replaces the refetch of `query` on a pull gesture, for a `header` with data of its own. */
  onRefresh?: () => Promise<unknown>;
  isRefreshOnHeader?: boolean;
};

function NextPageStatus({ query }: { query: UseInfiniteQueryResult<unknown, unknown> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.hasNextPage && query.isFetching) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('common.loading')}
        color={colors.link}
        style={styles.spinner}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return <Button variant="link" icon="refresh" label={t('common.retry')} onPress={query.fetchNextPage} />;
}

export function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  empty,
  header,
  variant = 'cards',
  skeleton,
  getGroupLabel,
  getItemKey = (item) => String(item.id),
  onRefresh = query.refetch,
  isRefreshOnHeader,
}: PagedListProps<Item>) {
  const paddingBottom = useContentBottomPadding();
  const refreshControl = useRefreshControl(onRefresh, { isOnHeader: isRefreshOnHeader });
  const requestNextPage = useNextPageRequest(query);
  const items = useMemo(() => getPageItems(query.data), [query.data]);

  function renderCell({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const groupLabel = getGroupLabel?.(item);
    const isInGroup = (neighbor?: Item) => neighbor !== undefined && getGroupLabel?.(neighbor) === groupLabel;
    return (
      <ListCell
        variant={variant}
        groupLabel={groupLabel}
        isFirstInGroup={!isInGroup(items[index - 1])}
        isLastInGroup={!isInGroup(items[index + 1])}
      >
        {renderItem(item)}
      </ListCell>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderCell}
      CellRendererComponent={FlashListCell}
      keyExtractor={getItemKey}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={requestNextPage}
      refreshControl={refreshControl}
      // When enabled, an item inserted at index 0 is positioned above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
  header: { paddingBottom: spacing.md },
  spinner: { padding: spacing.md },
});
