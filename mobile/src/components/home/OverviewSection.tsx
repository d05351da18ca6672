import type { Dashboard } from '@/lib/home/dashboard';

import { CountTiles } from './CountTiles';
import { InviteTeamRow } from './InviteTeamRow';
import { QualificationNotice } from './QualificationNotice';
import { StatusCard } from './StatusCard';
import { SystemsSection } from './SystemsSection';

/** Home of a company that has equipment. */
export function OverviewSection({ dashboard }: { dashboard: Dashboard }) {
  return (
    <>
      <StatusCard dashboard={dashboard} />
      <CountTiles counts={dashboard.counts} showsOverdue={false} />
      <QualificationNotice />
      <InviteTeamRow />
      <SystemsSection systems={dashboard.systems} />
    </>
  );
}
