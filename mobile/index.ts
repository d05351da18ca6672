import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceAdapters } from '@/device/createDeviceAdapters';

// Expo inlines the value into the bundle.
const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!apiBaseUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the server address when the app is bundled');
}

const deviceAdapters = createDeviceAdapters(apiBaseUrl);

registerRootComponent(() => createElement(App, { deviceAdapters, apiBaseUrl }));
