import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, TabHeader } from '../../components';
import { NotificationBell } from '../../components/notifications/NotificationBell';

type OperatorHeaderProps = { title: string; action?: ReactNode; children?: ReactNode };

export function OperatorHeader({ title, action, children }: OperatorHeaderProps) {
  const { t } = useTranslation();
  return (
    <TabHeader
      eyebrow={t('common.roles.operator')}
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
