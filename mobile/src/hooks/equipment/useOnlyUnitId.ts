import { useCompanyView } from '@/hooks/data';
import { getOnlyUnitId } from '@/lib/items/itemForm';

/** The unit that a form can preselect because there is no other. */
export function useOnlyUnitId(): string | undefined {
  return useCompanyView((view) => getOnlyUnitId(view.records.units));
}
