import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Badge, Button, Column, IconButton, Row } from '../../components';
import { FlashListCell } from '../../components/data/FlashListCell';
import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { MessageBubble } from './MessageBubble';
import { MessageFailure } from './MessageFailure';
import type { MessageRow } from './messageRows';

/** The list follows new messages while its end is within this fraction of the viewport height. */
const AUTOSCROLL_THRESHOLD = 0.5;
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD };

type MessageListProps = { rows: MessageRow[]; peerName: string; query: UseInfiniteQueryResult<unknown, unknown> };

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + AUTOSCROLL_THRESHOLD);
}

export function MessageList({ rows, peerName, query }: MessageListProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const isMotionReduced = useReducedMotion();
  const [isAtEnd, setIsAtEnd] = useState(true);

  const lastOwnKey = rows.findLast((row) => row.status !== 'received')?.key;
  useEffect(() => void listRef.current?.scrollToEnd({ animated: false }), [lastOwnKey]);

  function loadEarlierMessages(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  // The keyboard, the composer and the offline banner change the viewport height.
  function keepEndVisible(): void {
    if (isAtEnd) listRef.current?.scrollToEnd({ animated: false });
  }

  function renderRow({ item: row, index }: ListRenderItemInfo<MessageRow>): ReactElement {
    const day = formatDay(row.sentAt);
    const previousRow = rows[index - 1];
    return (
      <View style={styles.row}>
        {(!previousRow || formatDay(previousRow.sentAt) !== day) && (
          <Row justify="center" style={styles.daySeparator}>
            <Badge label={day} />
          </Row>
        )}
        <MessageBubble row={row} peerName={peerName} />
        <MessageFailure row={row} />
      </View>
    );
  }

  return (
    <Column flex={1} onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        CellRendererComponent={FlashListCell}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.imageUrl || row.localImageUri ? 'photo' : 'text')}
        maintainVisibleContentPosition={{ ...SCROLL_ANCHORING, animateAutoScrollToBottom: !isMotionReduced }}
        onStartReached={loadEarlierMessages}
        onScroll={(event) => setIsAtEnd(isNearEnd(event.nativeEvent))}
        ListHeaderComponent={
          query.hasNextPage ? (
            <Button
              variant="link"
              label={t('chat.loadEarlier')}
              isPending={query.isFetchingNextPage}
              onPress={loadEarlierMessages}
              requiresConnection
            />
          ) : null
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
      {!isAtEnd && (
        <IconButton
          variant="floating"
          icon="chevron-down"
          label={t('chat.scrollToLatest')}
          onPress={() => listRef.current?.scrollToEnd({ animated: !isMotionReduced })}
          style={styles.scrollButton}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  row: { paddingBottom: spacing.sm },
  daySeparator: { paddingTop: spacing.md, paddingBottom: spacing.md },
  scrollButton: { position: 'absolute', right: spacing.gutter, bottom: spacing.md },
});
