import type { ReactNode } from 'react';

import { TabHeader } from '../../components';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { useCurrentUser } from '../../queries/session';
import { getFirstName } from '../../utils/getFirstName';
import { joinDetails } from '../../utils/joinDetails';

export function CourierHeader({ title, children }: { title: string; children?: ReactNode }) {
  const { name, vehiclePlate } = useCurrentUser();
  return (
    <TabHeader eyebrow={joinDetails(getFirstName(name), vehiclePlate)} title={title} trailing={<NotificationBell />}>
      {children}
    </TabHeader>
  );
}
