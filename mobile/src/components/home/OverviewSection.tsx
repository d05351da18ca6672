import { useTranslation } from 'react-i18next';

import { RuleSetUpdateNotice } from '@/components/compliance/RuleSetUpdateNotice';
import { UpcomingDeadlines } from '@/components/deadlines/UpcomingDeadlines';
import { Deferred, Row, RowGroup } from '@/components/ui';
import type { Dashboard } from '@/lib/home/dashboard';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { CountTiles } from './CountTiles';
import { InviteTeamRow } from './InviteTeamRow';
import { QualificationNotice } from './QualificationNotice';
import { StatusCard } from './StatusCard';
import { SystemsSection } from './SystemsSection';

/** Home of a company that has equipment. */
export function OverviewSection({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation('home');
  const navigation = useRootNavigation();
  return (
    <>
      <StatusCard dashboard={dashboard} />
      <CountTiles counts={dashboard.counts} showsOverdue={false} />
      <RuleSetUpdateNotice />
      <QualificationNotice />
      <Deferred>
        <InviteTeamRow />
        <UpcomingDeadlines />
        <SystemsSection systems={dashboard.systems} />
        <RowGroup>
          <Row
            icon="checkmark-done-outline"
            title={t('more.BatchSetup.title')}
            subtitle={t('more.BatchSetup.subtitle')}
            onPress={() => navigation.navigate('BatchSetup')}
          />
        </RowGroup>
      </Deferred>
    </>
  );
}
