import '../src/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { createDeviceAdapters } from '../src/services/adapters/device';
import { disableNetInfoProbe } from '../src/services/connectivity';
import { getBrowserApiUrl, getDeviceApiUrl } from './apiUrl';
import { createBrowserAdapters } from './browser/adapters';
import { AutomatedApp } from './browser/automation/AutomatedApp';
import { FakePushGateway } from './FakePushGateway';

const platformAdapters =
  Platform.OS === 'web' ? createBrowserAdapters(getBrowserApiUrl()) : createDeviceAdapters(getDeviceApiUrl());
const adapters = { ...platformAdapters, pushGateway: new FakePushGateway(platformAdapters.apiUrl) };

disableNetInfoProbe();
registerRootComponent(() => createElement(Platform.OS === 'web' ? AutomatedApp : App, { adapters }));
