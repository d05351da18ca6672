import type { ReactNode } from 'react';

import type { Role } from '@/api/types';
import { useCompanyView, useRole } from '@/hooks/data';

import { FallbackScreen, type FallbackScreenProps } from './FallbackScreen';

interface RoleGateProps extends FallbackScreenProps {
  isAllowed: (role: Role) => boolean;
  /** The screen, or nothing when its record is gone. */
  children: ReactNode;
}

/** Shows its screen once the records are complete, to a role that may use it. */
export function RoleGate({ isAllowed, children, ...fallbackProps }: RoleGateProps) {
  const isPermitted = isAllowed(useRole());
  const isReady = useCompanyView((view) => view.status === 'ready');
  if (isPermitted && isReady && children) return children;
  return <FallbackScreen isAllowed={isPermitted} {...fallbackProps} />;
}
