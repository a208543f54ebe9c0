import type { ReactNode } from 'react';

import { Row, TabHeader } from '../../components';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { useShop } from '../../queries/shop';

/** A no-break space, which reserves the eyebrow's line until the shop has loaded. */
const BLANK_EYEBROW = '\u00A0';

type PartnerHeaderProps = { title: string; action?: ReactNode; children?: ReactNode };

export function PartnerHeader({ title, action, children }: PartnerHeaderProps) {
  const { data: shop } = useShop();
  return (
    <TabHeader
      eyebrow={shop?.name ?? BLANK_EYEBROW}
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
