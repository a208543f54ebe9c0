import { useTranslation } from 'react-i18next';

import { useUnreadMessageCounter } from '../../queries/chat';
import { Badge } from '../display/Badge';
import { Row } from '../primitives/Flex';

export function UnreadMessagesBadge({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const countUnread = useUnreadMessageCounter();
  const unreadCount = countUnread(orderId);
  if (unreadCount === 0) return null;

  return (
    <Row>
      <Badge tone="warning" icon="chatbubble" label={t('orders.unreadMessages', { count: unreadCount })} />
    </Row>
  );
}
