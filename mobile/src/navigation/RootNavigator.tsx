import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { configQueryOptions } from '../queries/config';
import { LaunchScreen } from '../screens/app/LaunchScreen';
import { getMeOptions } from '../services/api/generated/@tanstack/react-query.gen';
import { useSessionStore } from '../store/session';
import { authScreens } from './groups/auth';
import { deferIncomingLinks } from './linking';
import { SessionProvider } from './SessionProvider';
import { StackNavigator } from './StackNavigator';
import { UserNavigator } from './UserNavigator';

const SUSPENDED_REFETCH_INTERVAL_MS = 15_000;

const skipInitialUrl = () => null;

function SignedOutNavigator() {
  useEffect(() => deferIncomingLinks(), []);
  return <StackNavigator screens={authScreens} getInitialUrl={skipInitialUrl} />;
}

export function RootNavigator() {
  const token = useSessionStore((state) => state.token);
  const configQuery = useQuery(configQueryOptions);
  if (!token) return <SignedOutNavigator />;
  return <SignedInNavigator token={token} configQuery={configQuery} />;
}

function SignedInNavigator({ token, configQuery }: { token: string; configQuery: UseQueryResult<unknown, unknown> }) {
  const userQuery = useQuery({
    ...getMeOptions(),
    // A suspended user has no socket that could report a reinstatement.
    refetchInterval: ({ state }) => state.data?.status === 'suspended' && SUSPENDED_REFETCH_INTERVAL_MS,
  });
  // Dates depend on the region's UTC offset, so signed-in screens wait for the configuration.
  if (!configQuery.data) return <LaunchScreen query={configQuery} />;
  if (!userQuery.data) return <LaunchScreen query={userQuery} />;
  return (
    <SessionProvider key={userQuery.data.id} token={token} user={userQuery.data}>
      <UserNavigator user={userQuery.data} />
    </SessionProvider>
  );
}
