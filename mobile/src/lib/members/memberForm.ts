import type { Role, UpdateMembershipRequest } from '@/api/types';

import { checkEmail } from '../auth/signInForms';
import { Rule } from '../forms/formRules';
import { isBlank } from '../text';

export class MemberForm {
  role: Role = 'inspector';

  @Rule<MemberForm, string | null>((unitId, { role }) =>
    role === 'manager' && unitId === null ? 'members:branchRequired' : undefined,
  )
  unitId: string | null = null;

  /** Only an invite has one. */
  @Rule((email: string) => (isBlank(email) ? undefined : checkEmail(email)))
  email = '';
}

/** Only a manager has a branch, whatever the form held before the role changed. */
export function toRoleRequest({ role, unitId }: MemberForm): UpdateMembershipRequest {
  return { role, unitId: role === 'manager' ? unitId : null };
}
