import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useSignedInSession } from '@/hooks/data';

import { useSwitchCompany } from './companySwitch';
import { navigationRef } from './navigationRef';

/** Opens the Deadlines of a tapped reminder's company. Mount it after the navigator. */
export function ReminderTapHandler() {
  const { t } = useTranslation('deadlines');
  const { crashReporter, reminderScheduler } = useDeviceAdapters();
  const { companyId: currentCompanyId, memberships } = useSignedInSession();
  const confirm = useConfirm();
  const switchCompany = useSwitchCompany();

  /** A company switch closes the open screens without their own discard question. */
  async function confirmSwitch(companyName: string): Promise<boolean> {
    if (navigationRef.getRootState()?.routes.length === 1) return true;
    return confirm({
      title: t('switch.title', { company: companyName }),
      message: t('switch.message'),
      confirmLabel: t('switch.confirm'),
    });
  }

  async function openDeadlines(companyId: string): Promise<void> {
    const company = memberships.find((entry) => entry.company.id === companyId)?.company;
    if (!company) return;
    if (companyId !== currentCompanyId && !(await confirmSwitch(company.name))) return;
    await switchCompany(companyId, (navigation) =>
      navigation.navigate('Tabs', { screen: 'Deadlines', params: {} }, { pop: true }),
    );
  }

  const handleTap = useEffectEvent((companyId: string) => {
    openDeadlines(companyId).catch(crashReporter.recordError);
  });

  useEffect(
    () => reminderScheduler.subscribeToTaps((companyId) => handleTap(companyId)),
    [reminderScheduler],
  );
  return null;
}
