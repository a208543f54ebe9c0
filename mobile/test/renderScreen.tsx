import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType, ReactNode } from 'react';

import { AppProviders } from '../src/AppProviders';
import type { Language } from '../src/locales';
import { SessionProvider } from '../src/navigation/SessionProvider';
import { configQueryOptions } from '../src/queries/config';
import { queryClient } from '../src/queries/queryClient';
import { startSession } from '../src/queries/session';
import type { Adapters } from '../src/services/adapters/types';
import type { UserResponse } from '../src/services/api/generated';
import { getMeOptions } from '../src/services/api/generated/@tanstack/react-query.gen';
import { startServices } from '../src/startup';
import { usePreferencesStore } from '../src/store/preferences';
import { useSessionStore } from '../src/store/session';
import { fakeApi } from './api/FakeApi';
import { createFakeAdapters } from './fakeAdapters';

type Route = { name: string; params?: object };

type RenderOptions<Props> = {
  params?: Props extends { route: { params?: infer Params } } ? Params : object;
  /** Defaults to `fakeApi.state.user`; null renders signed out. */
  user?: UserResponse | null;
  language?: Language;
  /** Pass an earlier render's adapters to simulate a restart with the same storage. */
  adapters?: Partial<Adapters>;
  /** Runs after the stores are hydrated and before the first render. */
  beforeRender?: () => void;
};

const Stack = createNativeStackNavigator();
const PreviousScreen = () => null;

function SignedInSession({ children }: { children: ReactNode }) {
  const token = useSessionStore((state) => state.token);
  const { data: user } = useQuery({ ...getMeOptions(), enabled: token !== null });
  if (!token || !user) return null;
  return (
    <SessionProvider token={token} user={user}>
      {children}
    </SessionProvider>
  );
}

function getTargetRoute({ payload }: NavigationAction): Route | undefined {
  const target = payload as (Route & { routes?: Route[] }) | undefined;
  return target?.routes?.at(-1) ?? target;
}

/** Renders `Screen` as route `Subject` above an empty route `Previous`, with the app's providers and the fakes. */
export async function renderScreen<Props>(Screen: ComponentType<Props>, options: RenderOptions<Props> = {}) {
  const { params, user = fakeApi.state.user, language = 'en' } = options;
  const adapters = { ...createFakeAdapters(), ...options.adapters };
  const stopCacheWrites = await startServices(adapters);
  stopCacheWrites();
  usePreferencesStore.setState({ language });
  queryClient.setQueryData(configQueryOptions.queryKey, fakeApi.state.config);
  if (user) {
    fakeApi.state.user = user;
    startSession({ accessToken: `token-${user.id}`, user });
  }
  options.beforeRender?.();

  const navigationRef = createNavigationContainerRef<ParamListBase>();
  let requestedRoute: Route | undefined;
  const navigator = (
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params: params as object }] }}
      onUnhandledAction={(action) => (requestedRoute = getTargetRoute(action))}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Previous" component={PreviousScreen} />
        <Stack.Screen name="Subject" component={Screen as ComponentType} />
      </Stack.Navigator>
    </NavigationContainer>
  );
  await renderAsync(
    <AppProviders adapters={adapters}>
      {user ? <SignedInSession>{navigator}</SignedInSession> : navigator}
    </AppProviders>,
  );

  /** Returns the last route that the screen navigated to, or else `Subject` or `Previous`. */
  function getCurrentRoute() {
    const route = requestedRoute ?? navigationRef.getCurrentRoute();
    return { name: route?.name, params: route?.params };
  }

  return { adapters, getCurrentRoute };
}
