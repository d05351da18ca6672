import { CompanySwitcher } from '@/components/company/CompanySwitcher';
import { LostCompanyNotice } from '@/components/company/LostCompanyNotice';
import { HandoverDraftNotices } from '@/components/handover/HandoverDraftNotices';
import { FirstPullSection } from '@/components/home/FirstPullSection';
import { HomeHeader } from '@/components/home/HomeHeader';
import { OverviewSection } from '@/components/home/OverviewSection';
import { SetupSection } from '@/components/home/SetupSection';
import { DraftNotices } from '@/components/inspection/DraftNotices';
import { Screen } from '@/components/ui';
import { useRefresh } from '@/hooks/data';
import { useDashboard } from '@/hooks/home/useDashboard';
import type { Dashboard } from '@/lib/home/dashboard';

export function HomeScreen() {
  const dashboard = useDashboard();
  const { refresh } = useRefresh();
  return (
    <Screen header={<HomeHeader isFirstRun={!!dashboard?.setupStep} />} onRefresh={refresh}>
      <CompanySwitcher />
      <LostCompanyNotice />
      <DraftNotices />
      <HandoverDraftNotices />
      <HomeContent dashboard={dashboard} />
    </Screen>
  );
}

function HomeContent({ dashboard }: { dashboard: Dashboard | undefined }) {
  if (!dashboard) return <FirstPullSection />;
  if (!dashboard.setupStep) return <OverviewSection dashboard={dashboard} />;
  return <SetupSection step={dashboard.setupStep} counts={dashboard.counts} />;
}
