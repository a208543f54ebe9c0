import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Notice, QueryView, Screen, ScrollBody, useBottomInset } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useChatThreads } from '../../queries/chat';
import { ChatFooter } from './ChatFooter';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { EmptyThread } from './EmptyThread';
import { MessageList } from './MessageList';
import { MessageSkeleton } from './MessageSkeleton';
import { useMessageRows } from './useMessageRows';
import { useReadReceipt } from './useReadReceipt';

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
        {hasRows ? (
          <MessageList rows={rows} peerName={thread?.peer.name ?? t('chat.title')} query={messagesQuery} />
        ) : (
          <QueryView<unknown> query={threadsQuery.data ? messagesQuery : threadsQuery} skeleton={<MessageSkeleton />}>
            {() => (
              <ScrollBody>
                <EmptyThread thread={thread} />
              </ScrollBody>
            )}
          </QueryView>
        )}
        {canCompose && (
          <ChatFooter>
            <Composer orderId={orderId} recipientId={recipientId} thread={thread} />
          </ChatFooter>
        )}
        {hasRows && thread && thread.state !== 'open' && (
          <ChatFooter>
            <Notice
              icon="lock-closed-outline"
              title={t(`chat.states.${thread.state}.title`)}
              message={t(`chat.states.${thread.state}.message`)}
            />
          </ChatFooter>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
