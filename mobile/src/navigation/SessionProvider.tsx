import { useEffect, useMemo, type ReactNode } from 'react';

import { SocketContext } from '../hooks/useSocket';
import { startLiveUpdates } from '../queries/liveUpdates';
import { CurrentUserContext } from '../queries/session';
import { useAdapters } from '../services/adapters/AdaptersContext';
import type { UserResponse } from '../services/api/generated';
import { createSocket } from '../services/socket';

type SessionProviderProps = { token: string; user: UserResponse; children: ReactNode };

export function SessionProvider({ token, user, children }: SessionProviderProps) {
  const { apiUrl, crashReporter } = useAdapters();
  const socket = useMemo(() => createSocket(apiUrl, token), [apiUrl, token]);
  const isSuspended = user.status === 'suspended';

  useEffect(() => (isSuspended ? undefined : startLiveUpdates(socket)), [socket, isSuspended]);

  useEffect(() => {
    crashReporter?.setUser({ id: user.id, role: user.role });
    return () => crashReporter?.setUser(null);
  }, [crashReporter, user.id, user.role]);

  return (
    <CurrentUserContext value={user}>
      <SocketContext value={socket}>{children}</SocketContext>
    </CurrentUserContext>
  );
}
