import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useRef } from 'react';

import { InterruptedFaultHandler } from '@/components/inspection/InterruptedFaultHandler';
import { MissingPdfPrinter } from '@/components/pdf/MissingPdfPrinter';
import { OverlayProvider } from '@/components/ui';
import { colors } from '@/constants/tokens';
import { useSession } from '@/hooks/data';
import { LostCompanyContext, useLostCompany } from '@/hooks/home/useLostCompany';
import { ReminderProvider } from '@/hooks/reminders/ReminderProvider';
import { CompanyFormatsProvider, DeviceFormatsProvider, useAppLanguage } from '@/i18n/providers';
import { LaunchScreen } from '@/screens/launch/LaunchScreen';
import { StorageErrorScreen } from '@/screens/launch/StorageErrorScreen';
import { isSignedIn } from '@/store/session.store';

import { PendingNavigationContext, type PendingNavigation } from './companySwitch';
import { navigationRef } from './navigationRef';
import { ReminderTapHandler } from './ReminderTapHandler';
import { RootNavigator } from './RootNavigator';

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

/** Shows the screens that the session's status allows. */
export function SessionRouter() {
  const session = useSession();
  const language = useAppLanguage();
  const lostCompany = useLostCompany(session);
  const pendingNavigationRef = useRef<PendingNavigation | null>(null);
  const { status } = session;
  if (status === 'loading') return <LaunchScreen />;
  if (status === 'storageError') return <StorageErrorScreen />;

  const companyId = isSignedIn(session) ? session.companyId : null;
  const FormatsProvider = status === 'ready' ? CompanyFormatsProvider : DeviceFormatsProvider;

  function runPendingNavigation() {
    const pendingNavigation = pendingNavigationRef.current;
    pendingNavigationRef.current = null;
    if (pendingNavigation?.companyId === companyId) pendingNavigation.navigate(navigationRef);
  }

  return (
    <ReminderProvider language={language}>
      {status === 'ready' && <MissingPdfPrinter />}
      {/* The key closes every screen and sheet, so that none outlives the session or company it shows. */}
      <FormatsProvider key={`${status}/${companyId}`} language={language}>
        <PendingNavigationContext value={pendingNavigationRef}>
          <NavigationContainer ref={navigationRef} theme={THEME} onReady={runPendingNavigation}>
            <OverlayProvider>
              <LostCompanyContext value={lostCompany}>
                <RootNavigator stage={status} />
              </LostCompanyContext>
              {status === 'ready' && <ReminderTapHandler />}
              {status === 'ready' && <InterruptedFaultHandler />}
            </OverlayProvider>
          </NavigationContainer>
        </PendingNavigationContext>
      </FormatsProvider>
    </ReminderProvider>
  );
}
