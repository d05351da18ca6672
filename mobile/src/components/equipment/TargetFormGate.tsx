import type { ReactNode } from 'react';

import { NoUnitState } from '@/components/items/NoUnitState';
import { DetailSkeleton, Header, NotFoundState, Screen } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';

import { RecordsPendingState } from './RecordsPendingState';

interface TargetFormGateProps {
  title: string;
  /** The record to edit does not exist. */
  isMissing: boolean;
  children: ReactNode;
}

/** Shows an equipment form once it can be filled in, and otherwise why not. */
export function TargetFormGate({ title, isMissing, children }: TargetFormGateProps) {
  const isReady = useCompanyView((view) => view.status === 'ready');
  const hasUnits = useCompanyView((view) => view.records.units.size > 0);

  function renderState(state: ReactNode) {
    return <Screen header={<Header leading="close" title={title} />}>{state}</Screen>;
  }

  if (!isReady) return renderState(<RecordsPendingState skeleton={<DetailSkeleton />} />);
  if (isMissing) return renderState(<NotFoundState />);
  return hasUnits ? children : renderState(<NoUnitState />);
}
