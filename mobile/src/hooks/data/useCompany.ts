import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Company, Role } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import type { CompanyView } from '@/sync/view/companyView';

import { TodayContext, useDataContext } from './contexts';
import { useScreenStore } from './useScreenStore';
import { useSignedInSession, useSyncEngine } from './useSession';

export function useCompanyId(): string {
  const { companyId } = useSignedInSession();
  if (companyId === null) throw new Error('This hook needs a current company');
  return companyId;
}

/**
 * Renders again only when the selected value changes. `select` must return a primitive or a part of the
 * view, never a new object; derive lists from its result in `useMemo`.
 */
export function useCompanyView<Selected>(select: (view: CompanyView) => Selected): Selected {
  const companyId = useCompanyId();
  const { views } = useSyncEngine();
  return useScreenStore(views.store, () => select(views.getView(companyId)));
}

export function useCompanyRecords(): CompanyRecords {
  return useCompanyView((view) => view.records);
}

/** Undefined until the records are complete, since a partial pull may lack what makes the record unsafe. */
export function useReadyRecord<Found>(find: (records: CompanyRecords) => Found): Found | undefined {
  return useCompanyView(({ status, records }) => (status === 'ready' ? find(records) : undefined));
}

export function useCompany(): Company {
  return useCompanyView((view) => view.company);
}

export function useRole(): Role {
  return useCompanyView((view) => view.scope.role);
}

/** The view of each company that the user belongs to. */
export function useCompanyViews(): readonly CompanyView[] {
  return useScreenStore(useSyncEngine().views.store, (state) => state.views);
}

/** The calendar date in the current company's time zone. Changes at its midnight. */
export function useToday(): string {
  const timeZone = useCompanyView((view) => view.company.timeZone);
  return useStore(useDataContext(TodayContext), (state) => state.getToday(timeZone));
}

export function useTodayByCompanyId(): Readonly<Record<string, string>> {
  const views = useCompanyViews();
  return useStore(
    useDataContext(TodayContext),
    useShallow(({ getToday }) =>
      Object.fromEntries(views.map(({ company }) => [company.id, getToday(company.timeZone)])),
    ),
  );
}
