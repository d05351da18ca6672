import type { Worker } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { OptionalText, RequiredChoice, RequiredText, toOptionalText } from '@/lib/forms/formRules';
import { foldText } from '@/lib/text';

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

/** Whether a worker other than `workerId`, active or not, has `employeeCode`. A blank code is never in use. */
export function isEmployeeCodeInUse(
  records: CompanyRecords,
  workerId: string,
  employeeCode: string,
): boolean {
  const foldedCode = foldText(employeeCode);
  return (
    foldedCode !== '' &&
    records.workers
      .toArray()
      .some(
        (worker) => worker.id !== workerId && foldText(worker.employeeCode ?? '') === foldedCode,
      )
  );
}
