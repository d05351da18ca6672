import type { InspectionSummary, Role } from '@/api/types';

// Every role may read, create, edit, tag, inspect, quarantine, retire and delete equipment in its scope.

const isAdmin = (role: Role): boolean => role === 'admin';
const isAdminOrManager = (role: Role): boolean => role === 'admin' || role === 'manager';

export const canEditCompany = isAdmin;
export const canEditUnits = isAdmin;
export const canEditChecklists = isAdmin;
export const canEditStock = isAdmin;
export const canManageMembers = isAdmin;
export const canDeleteRecall = isAdmin;

export const canEditWorkers = isAdminOrManager;
/** Covers returns and handovers too. */
export const canAssignEquipment = isAdminOrManager;
export const canReadCompliance = isAdminOrManager;
export const canReadWorkwear = isAdminOrManager;
/** Covers returning and dismissing too. */
export const canIssueWorkwear = isAdminOrManager;

/** A recall reaches the whole company, so a manager, who sees one branch, cannot create one. */
export function canCreateRecall(role: Role): boolean {
  return role !== 'manager';
}

/** A member's inspection is voided through the inspection of its kit or system. */
export function canVoidInspection(
  role: Role,
  userId: string,
  inspection: Pick<InspectionSummary, 'inspectorUserId' | 'parentInspectionId' | 'isVoid'>,
): boolean {
  if (inspection.isVoid || inspection.parentInspectionId) return false;
  return isAdmin(role) || inspection.inspectorUserId === userId;
}
