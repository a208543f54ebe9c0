import { useEffect, useEffectEvent } from 'react';

import { useCurrentUser } from '../queries/session';
import { useAdapters } from '../services/adapters/AdaptersContext';
import type { NotificationResponse } from '../services/api/generated';
import { useSessionStore } from '../store/session';

/** Keeps the push gateway, if the entry point supplies one, registered until sign-out or suspension. */
export function usePushGateway(onReceive: (notification: NotificationResponse) => void): void {
  const { pushGateway } = useAdapters();
  const token = useSessionStore((state) => state.token);
  const isSuspended = useCurrentUser().status === 'suspended';
  const handleNotification = useEffectEvent(onReceive);

  useEffect(() => {
    if (!pushGateway || !token || isSuspended) return undefined;
    const removeHandler = pushGateway.onReceive((notification) => handleNotification(notification));
    void pushGateway.register(token);
    return () => {
      removeHandler();
      void pushGateway.unregister();
    };
  }, [pushGateway, token, isSuspended]);
}
