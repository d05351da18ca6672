import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { OverlayProvider } from '@/components/ui';
import { DeviceAdaptersContext } from '@/device/DeviceAdaptersContext';
import { createFormats } from '@/i18n/formats';
import { FormatsContext } from '@/i18n/useFormats';

import { createFakeDeviceAdapters } from './fakeDevices';

const formats = createFormats({ language: 'en', timeZone: 'Europe/Rome', today: '2027-01-15' });

/** Renders a component that needs no session. Screens are tested with `renderApp`. */
export function renderUi(element: ReactElement, devices = createFakeDeviceAdapters()) {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <DeviceAdaptersContext value={devices}>
        <FormatsContext value={formats}>
          <NavigationContainer>
            <OverlayProvider>{children}</OverlayProvider>
          </NavigationContainer>
        </FormatsContext>
      </DeviceAdaptersContext>
    );
  }

  render(element, { wrapper: Providers });
  return { devices };
}
