import { createObservableValue, type ObservableValue } from '@/device/observableValue';

import type { PreviewSettings } from '../preview/previewControl.types';

const STORAGE_KEY = 'holdfast.preview.settings';

const DEFAULT_SETTINGS: PreviewSettings = {
  isOffline: false,
  nfcAvailability: 'available',
  isCameraDenied: false,
  areNotificationsDenied: false,
  fixedTime: null,
  languageTag: null,
};

/** The simulated phone's system settings. They persist over a reload. */
export function loadPreviewSettings(): ObservableValue<PreviewSettings> {
  const storedSettings: Partial<PreviewSettings> = JSON.parse(
    localStorage.getItem(STORAGE_KEY) ?? '{}',
  );
  const settings = createObservableValue({ ...DEFAULT_SETTINGS, ...storedSettings });
  settings.subscribe((value) => localStorage.setItem(STORAGE_KEY, JSON.stringify(value)));
  return settings;
}
