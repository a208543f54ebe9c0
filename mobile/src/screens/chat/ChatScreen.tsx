import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Column, Notice, Screen, ScrollBody, useBottomInset } from '../../components';
import { useIsSkeletonVisible, type QueryState } from '../../components/data/QueryFallback';
import { ErrorState } from '../../components/feedback/ErrorState';
import { spacing } from '../../constants/theme';
import type { ScreenProps } from '../../navigation/types';
import { useChatThreads } from '../../queries/chat';
import type { ChatThreadResponse } from '../../services/api/generated';
import { ChatFooter } from './ChatFooter';
import { ChatHeader } from './ChatHeader';
import { ComposerSkeleton, MessagesSkeleton } from './chatSkeletons';
import { Composer } from './Composer';
import { EmptyThread } from './EmptyThread';
import { MessageList } from './MessageList';
import { useMessageRows } from './useMessageRows';
import { useReadReceipt } from './useReadReceipt';

type ThreadFallbackProps = { thread: ChatThreadResponse | undefined; query: QueryState & { data: unknown } };

/** The loading, error or empty state of a thread without rows. */
function ThreadFallback({ thread, query }: ThreadFallbackProps) {
  const isSkeletonVisible = useIsSkeletonVisible(query);
  if (!query.data && isSkeletonVisible) return <MessagesSkeleton />;
  return (
    <ScrollBody>
      {query.data ? (
        <EmptyThread thread={thread} />
      ) : (
        <ErrorState error={query.error} onRetry={() => query.refetch()} />
      )}
    </ScrollBody>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { orderId, recipientId } = route.params;
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const threadsQuery = useChatThreads(orderId);
  const { messagesQuery, messages, rows } = useMessageRows(orderId, recipientId);
  useReadReceipt(messages, recipientId);

  const thread = threadsQuery.data?.items.find(({ peer }) => peer.id === recipientId);
  // A thread that cannot be loaded still accepts messages; the server checks its state on delivery.
  const canCompose = thread ? thread.state === 'open' : threadsQuery.isPaused || threadsQuery.isError;
  const hasRows = rows.length > 0;

  return (
    <Screen header={<ChatHeader thread={thread} />} offlineMessage={canCompose ? t('chat.offline') : undefined}>
      <KeyboardAvoidingView
        key={`${orderId}:${recipientId}`}
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.body}
      >
        {hasRows && messagesQuery.isLoadingError && (
          <Column style={styles.notice}>
            <Notice
              tone="warning"
              message={t('chat.historyFailed')}
              action={{ label: t('common.retry'), onPress: messagesQuery.refetch }}
            />
          </Column>
        )}
        {hasRows ? (
          <MessageList rows={rows} peerName={thread?.peer.name ?? t('chat.title')} query={messagesQuery} />
        ) : (
          <ThreadFallback thread={thread} query={threadsQuery.data ? messagesQuery : threadsQuery} />
        )}
        {threadsQuery.isLoading && (
          <ChatFooter>
            <ComposerSkeleton />
          </ChatFooter>
        )}
        {canCompose && (
          <ChatFooter>
            <Composer orderId={orderId} recipientId={recipientId} thread={thread} />
          </ChatFooter>
        )}
        {hasRows && thread && thread.state !== 'open' && (
          <ChatFooter>
            <Notice
              icon="lock-closed"
              title={t(`chat.states.${thread.state}.title`)}
              message={t(`chat.states.${thread.state}.message`)}
            />
          </ChatFooter>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 }, notice: { padding: spacing.gutter } });
