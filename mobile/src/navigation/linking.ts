import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { ScreenGroup } from './types';

// undefined means that the launch URL has not been consumed yet.
let pendingUrl: string | null | undefined;

/** Stores links that arrive while signed out, until the returned function is called. */
export function deferIncomingLinks(): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    pendingUrl = url;
  });
  return () => subscription.remove();
}

/** Returns the deferred link or the launch URL once, so that a later session does not open it again. */
export async function consumePendingUrl(): Promise<string | null> {
  const url = pendingUrl === undefined ? await Linking.getInitialURL() : pendingUrl;
  pendingUrl = null;
  return url;
}

/** Makes the next `consumePendingUrl` call read the launch URL again, unless a deferred link is waiting. */
export function resetPendingUrl(): void {
  if (pendingUrl === null) pendingUrl = undefined;
}

export function createLinkingOptions(screenGroup: ScreenGroup): LinkingOptions<ParamListBase> {
  const linkedScreens = Object.entries(screenGroup)
    .filter(([, { path, screens }]) => path ?? screens)
    .map(([name, { path, parse, screens }]) => [name, { path, parse, screens }]);
  return {
    prefixes: ['lipat://'],
    // initialRouteName puts the first screen under a linked one, so that Back has a destination.
    config: { initialRouteName: Object.keys(screenGroup)[0], screens: Object.fromEntries(linkedScreens) },
  };
}
