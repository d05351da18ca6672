import type { Unit, UnitKind } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { RequiredText } from '@/lib/forms/formRules';
import { foldText } from '@/lib/text';
import { getChildUnits } from '@/lib/unitTree';

export class UnitForm {
  @RequiredText(120)
  name = '';

  kind: UnitKind = 'site';

  parentId: string | null = null;
}

/** The values of a new unit under `parent`, whose kind is the next level down. */
export function createUnitFormValues(parent: Unit | undefined): UnitForm {
  if (!parent) return { ...new UnitForm() };
  const kind = parent.kind === 'site' ? 'department' : 'area';
  return { ...new UnitForm(), kind, parentId: parent.id };
}

export function toUnitFields({ name, kind, parentId }: UnitForm): UnitForm {
  return { name: name.trim(), kind, parentId };
}

/** Whether a sub-unit of `parentId`, other than `unitId`, has `name`. */
export function isUnitNameInUse(
  records: CompanyRecords,
  unitId: string,
  { name, parentId }: UnitForm,
): boolean {
  return getChildUnits(records, parentId).some(
    (sibling) => sibling.id !== unitId && foldText(sibling.name) === foldText(name),
  );
}
