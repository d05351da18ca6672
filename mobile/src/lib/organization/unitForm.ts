import type { Unit, UnitKind } from '@/api/types';
import { RequiredText } from '@/lib/forms/formRules';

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
