import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';

import { loadBrowserDevice } from './fakes/loadBrowserDevice';
import { fetchPreviewConfig } from './preview/devServiceClient';
import { PreviewPage } from './preview/PreviewPage';
import { APP_START_MARK } from './preview/startMark';
import { SystemBars } from './preview/SystemBars';

import './preview/preview.css';

const MIN_PANEL_WINDOW_WIDTH = 700;

// A phone detaches the tabs that are not selected. A browser would keep laying them out.
enableScreens();

async function loadPage(): Promise<ReactElement> {
  const query = new URLSearchParams(window.location.search);
  const config = await fetchPreviewConfig();
  if (query.get('panel') !== 'off' && window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
    return <PreviewPage config={config} />;
  }

  const { deviceAdapters, control } = await loadBrowserDevice();
  window.holdfastNavigation = navigationRef;
  window.holdfastPreview = control;
  performance.mark(APP_START_MARK);
  return (
    <>
      <App deviceAdapters={deviceAdapters} apiBaseUrl={config.apiUrl} />
      {query.get('systemBars') === 'on' && <SystemBars />}
    </>
  );
}

loadPage().then(
  (page) => registerRootComponent(() => page),
  (error: unknown) => {
    document.body.textContent = `The preview needs "npm run dev" to be running. ${error}`;
  },
);
