import { useTranslation } from 'react-i18next';

import { Avatar, Card, Column, CountBadge, Icon, Row, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import type { ChatThreadResponse } from '../../services/api/generated';
import { joinDetails } from '../../utils/joinDetails';

export function ThreadRow({ thread, onPress }: { thread: ChatThreadResponse; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  const { peer, state, lastMessage, unreadCount } = thread;
  const role = t(`common.roles.${peer.role}`);
  const hasUnread = unreadCount > 0;

  function formatPreview(): string {
    if (!lastMessage) return state === 'open' ? t('chat.empty.title') : t(`chat.states.${state}.title`);
    const content = lastMessage.body || t('chat.photo');
    return lastMessage.senderId === peer.id ? content : `${t('chat.you')}: ${content}`;
  }

  const preview = formatPreview();
  const label = `${peer.name}, ${role}, ${preview}`;
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={hasUnread ? t('common.labelWithNewCount', { label, newCount: unreadCount }) : label}
    >
      <Row gap="md">
        <Avatar name={peer.name} photoUrl={peer.photoUrl} size={48} isShop={peer.role === 'partner'} />
        <Column flex={1}>
          <Text variant="strong" numberOfLines={1}>
            {peer.name}
          </Text>
          <Text variant={hasUnread ? 'bodyStrong' : 'body'} color={hasUnread ? 'text' : 'textMuted'} numberOfLines={2}>
            {preview}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(role, lastMessage && formatTimeAgo(lastMessage.sentAt))}
          </Text>
        </Column>
        <CountBadge count={unreadCount} />
        <Icon name={state === 'open' ? 'chevron-forward' : 'lock-closed-outline'} color="textMuted" />
      </Row>
    </Card>
  );
}
