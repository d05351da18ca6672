import { useLayoutEffect, useMemo, type ReactNode } from 'react';

import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useCompany, useSession, useToday } from '@/hooks/data';
import { getCalendarDateInZone } from '@/lib/calendarDate';
import { isSignedIn } from '@/store/session.store';

import { i18n, resolveLanguage, type Language } from '.';
import { createFormats, type FormatOptions } from './formats';
import { FormatsContext } from './useFormats';

/** Applies and returns the profile's language, or the phone's when the profile sets none. */
export function useAppLanguage(): Language {
  const session = useSession();
  const { localization } = useDeviceAdapters();
  const profileLanguage = isSignedIn(session) ? session.user.language : null;
  const language = resolveLanguage([profileLanguage, ...localization.getLanguageTags()]);
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
  return language;
}

interface FormatsProviderProps {
  language: Language;
  children: ReactNode;
}

function FormatsProvider({
  language,
  timeZone,
  today,
  children,
}: FormatsProviderProps & FormatOptions) {
  const formats = useMemo(
    () => createFormats({ language, timeZone, today }),
    [language, timeZone, today],
  );
  return <FormatsContext value={formats}>{children}</FormatsContext>;
}

export function CompanyFormatsProvider(props: FormatsProviderProps) {
  const { timeZone } = useCompany();
  const today = useToday();
  return <FormatsProvider timeZone={timeZone} today={today} {...props} />;
}

/** For the screens before a company exists, which use the phone's time zone. */
export function DeviceFormatsProvider(props: FormatsProviderProps) {
  const { localization, clock } = useDeviceAdapters();
  const timeZone = localization.getTimeZone();
  const today = getCalendarDateInZone(clock.now(), timeZone);
  return <FormatsProvider timeZone={timeZone} today={today} {...props} />;
}
