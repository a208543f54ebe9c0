import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { ScreenGroup } from './types';

let isLaunchUrlConsumed = false;
let deferredUrl: string | null = null;

/** Stores links that arrive while signed out, until the returned function is called. */
export function deferIncomingLinks(): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    deferredUrl = url;
    // `url` is newer than the launch URL.
    isLaunchUrlConsumed = true;
  });
  return () => subscription.remove();
}

/** Returns the launch URL or the deferred link once, so that a later session does not open it again. */
export async function consumePendingUrl(): Promise<string | null> {
  const launchUrl = isLaunchUrlConsumed ? null : await Linking.getInitialURL();
  const url = launchUrl ?? deferredUrl;
  isLaunchUrlConsumed = true;
  deferredUrl = null;
  return url;
}

/** Makes the next `consumePendingUrl` call read the launch URL again. */
export function resetPendingUrl(): void {
  isLaunchUrlConsumed = false;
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
