import { createContext, use, type Context } from 'react';

import type { SessionState } from '@/store/session.store';
import type { TodayStore } from '@/store/today.store';
import type { SessionActions } from '@/sync/session/sessionManager';

export const SessionContext = createContext<SessionState | null>(null);
export const SessionActionsContext = createContext<SessionActions | null>(null);
export const TodayContext = createContext<TodayStore | null>(null);

export function useDataContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('Data hooks must be used inside DataProvider');
  return value;
}
