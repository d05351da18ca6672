import type { ReactNode } from 'react';

import { FallbackScreen } from '@/components/feedback/FallbackScreen';
import { NoUnitsState } from '@/components/organization/NoUnitsState';
import { Header, Screen } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';

interface TargetFormGateProps {
  title: string;
  /** The record to edit does not exist. */
  isMissing?: boolean;
  children: ReactNode;
}

/** Shows an equipment form once it can be filled in, and otherwise why not. */
export function TargetFormGate({ title, isMissing = false, children }: TargetFormGateProps) {
  const isReady = useCompanyView((view) => view.status === 'ready');
  const hasUnits = useCompanyView((view) => view.records.units.size > 0);
  if (!isReady || isMissing) return <FallbackScreen kind="form" title={title} />;
  if (hasUnits) return children;
  return (
    <Screen header={<Header leading="close" title={title} />}>
      <NoUnitsState />
    </Screen>
  );
}
