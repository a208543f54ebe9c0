import type { ReactNode } from 'react';

import { Row, TabHeader } from '../../components';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { useShop } from '../../queries/shop';

type PartnerHeaderProps = { title: string; action?: ReactNode; children?: ReactNode };

export function PartnerHeader({ title, action, children }: PartnerHeaderProps) {
  const { data: shop } = useShop();
  return (
    <TabHeader
      eyebrow={shop?.name}
      title={title}
      trailing={
        <Row>
          {action}
          <NotificationBell />
        </Row>
      }
    >
      {children}
    </TabHeader>
  );
}
