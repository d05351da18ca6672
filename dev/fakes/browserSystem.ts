import type { ObservableValue } from '@/device/observableValue';
import type { Clock, Localization } from '@/device/types';

import type { PreviewSettings } from '../preview/previewControl.types';

export function createBrowserClock(settings: ObservableValue<PreviewSettings>): Clock {
  return { now: () => new Date(settings.get().fixedTime ?? Date.now()) };
}

export function createBrowserLocalization(
  settings: ObservableValue<PreviewSettings>,
): Localization {
  const getLanguageTag = () => settings.get().languageTag ?? navigator.language;
  return {
    getLanguageTags: () => [getLanguageTag()],
    getRegionCode: () => new Intl.Locale(getLanguageTag()).maximize().region ?? null,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
