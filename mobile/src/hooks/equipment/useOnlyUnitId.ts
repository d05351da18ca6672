import { useCompanyView } from '@/hooks/data';

/** The unit that a form can preselect because there is no other. */
export function useOnlyUnitId(): string | undefined {
  return useCompanyView(({ records: { units } }) =>
    units.size === 1 ? units.toArray()[0]?.id : undefined,
  );
}
