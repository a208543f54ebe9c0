import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import type { ChatThreadResponse } from '../../services/api/generated';

/** `thread` is undefined when the order has no thread with the requested user. */
export function EmptyThread({ thread }: { thread: ChatThreadResponse | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!thread) {
    return (
      <EmptyState
        illustration="chat"
        title={t('chat.unavailable')}
        message={t('chat.states.party_removed.message')}
        action={{ label: t('common.goBack'), onPress: navigation.goBack }}
      />
    );
  }
  const { state, peer } = thread;
  if (state === 'open') {
    return (
      <EmptyState
        illustration="chat"
        title={t('chat.empty.title')}
        message={t('chat.empty.message', { name: peer.name })}
      />
    );
  }
  return (
    <EmptyState
      illustration={state === 'awaiting_acceptance' ? 'waiting' : 'chat'}
      title={t(`chat.states.${state}.title`)}
      message={t(`chat.states.${state}.message`)}
      action={{ label: t('common.goBack'), onPress: navigation.goBack }}
    />
  );
}
