import { useTranslation } from 'react-i18next';

import { Footnote, QueryView, Screen, ScrollBody, StackHeader } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useChatThreads } from '../../queries/chat';
import { ThreadsSkeleton } from './chatSkeletons';
import { ThreadRow } from './ThreadRow';

export function ChatThreadsScreen({ navigation, route }: ScreenProps<'ChatThreads'>) {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const threadsQuery = useChatThreads(orderId);

  return (
    <Screen header={<StackHeader title={t('chat.title')} subtitle={threadsQuery.data?.items[0]?.orderCode} />}>
      <QueryView query={threadsQuery} skeleton={<ThreadsSkeleton />}>
        {({ items: threads }) => (
          <ScrollBody onRefresh={threadsQuery.refetch}>
            {threads.map((thread) => (
              <ThreadRow
                key={thread.peer.id}
                thread={thread}
                onPress={() => navigation.navigate('Chat', { orderId, recipientId: thread.peer.id })}
              />
            ))}
            <Footnote icon="lock-closed-outline" message={t('chat.privacy')} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
