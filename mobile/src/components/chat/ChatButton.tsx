import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadMessageCounter } from '../../queries/chat';
import { IconButton } from '../buttons/IconButton';

type ChatButtonProps = Pick<ComponentProps<typeof IconButton>, 'variant'> & {
  orderId: string;
  /** A user id. Without it, the button counts and lists all threads of the order. */
  recipientId?: string;
  recipientName?: string;
};

export function ChatButton({ orderId, recipientId, recipientName, variant }: ChatButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countUnread = useUnreadMessageCounter();

  function openChat(): void {
    if (recipientId) navigation.navigate('Chat', { orderId, recipientId });
    else navigation.navigate('ChatThreads', { orderId });
  }

  return (
    <IconButton
      variant={variant}
      icon="chatbubble-outline"
      label={recipientName ? t('chat.chatWith', { name: recipientName }) : t('chat.title')}
      badgeCount={countUnread(orderId, recipientId)}
      onPress={openChat}
    />
  );
}
