import './src/polyfills';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './App';
import { createBugsnagReporter } from './src/services/adapters/bugsnag';
import { createDeviceAdapters } from './src/services/adapters/device';
import { disableNetInfoProbe } from './src/services/connectivity';

// app.config.js validates EXPO_PUBLIC_API_URL at build time.
const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;

disableNetInfoProbe();
const adapters = {
  ...createDeviceAdapters(apiUrl),
  crashReporter: createBugsnagReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
};

registerRootComponent(() => createElement(App, { adapters }));
