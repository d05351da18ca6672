import type { ReactNode } from 'react';

import type { Role } from '@/api/types';
import { RecordsPendingState } from '@/components/equipment/RecordsPendingState';
import { Header, ListSkeleton, NoPermissionState, NotFoundState, Screen } from '@/components/ui';
import { useCompanyView, useRole } from '@/hooks/data';

interface RoleGateProps {
  title: string;
  isAllowed: (role: Role) => boolean;
  /** The screen, or nothing when its record is gone. */
  children: ReactNode;
}

/** Shows its screen once the records are complete, to a role that may use it. */
export function RoleGate({ title, isAllowed, children }: RoleGateProps) {
  const isPermitted = isAllowed(useRole());
  const isReady = useCompanyView((view) => view.status === 'ready');
  if (isPermitted && isReady && children) return children;

  function renderState() {
    if (!isPermitted) return <NoPermissionState />;
    return isReady ? <NotFoundState /> : <RecordsPendingState skeleton={<ListSkeleton />} />;
  }

  return <Screen header={<Header title={title} />}>{renderState()}</Screen>;
}
