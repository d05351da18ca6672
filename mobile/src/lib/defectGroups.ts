import type { Defect } from '@/api/types';

/** The defects that describe one fault. */
export interface DefectGroup {
  /** The one to show. */
  defect: Defect;
  defectIds: string[];
}

/** A fault that is found before signing is quarantined at once, with the note that its inspection later gets. */
function isQuarantineOf(quarantine: Defect, inspection: Defect): boolean {
  return (
    quarantine.kind === 'damage' &&
    inspection.kind === 'failedInspection' &&
    quarantine.note !== null &&
    quarantine.note === inspection.note
  );
}

/** Joins each such quarantine to its failed inspection. Every defect is in exactly one group. */
export function groupDefects(defects: readonly Defect[]): DefectGroup[] {
  const findShownDefect = (defect: Defect) =>
    defects.find((other) => isQuarantineOf(defect, other)) ?? defect;
  return defects
    .filter((defect) => findShownDefect(defect) === defect)
    .map((defect) => ({
      defect,
      defectIds: defects.filter((other) => findShownDefect(other) === defect).map(({ id }) => id),
    }));
}
