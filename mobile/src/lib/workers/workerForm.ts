import type { Worker } from '@/api/types';
import { OptionalText, RequiredChoice, RequiredText, toOptionalText } from '@/lib/forms/formRules';

type WorkerFields = Pick<Worker, 'fullName' | 'employeeCode' | 'unitId' | 'active'>;

export class WorkerForm {
  @RequiredText(120)
  fullName = '';

  @OptionalText(60)
  employeeCode = '';

  @RequiredChoice()
  unitId: string | null = null;

  active = true;
}

export function toWorkerFormValues(worker: Partial<WorkerFields>): WorkerForm {
  return {
    fullName: worker.fullName ?? '',
    employeeCode: worker.employeeCode ?? '',
    unitId: worker.unitId ?? null,
    active: worker.active ?? true,
  };
}

/** Requires values that have passed validation. */
export function toWorkerFields({
  fullName,
  employeeCode,
  unitId,
  active,
}: WorkerForm): WorkerFields {
  if (unitId === null) throw new Error('unitId must be set in a validated worker form, got null');
  return { fullName: fullName.trim(), employeeCode: toOptionalText(employeeCode), unitId, active };
}
