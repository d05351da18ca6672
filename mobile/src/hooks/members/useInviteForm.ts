import { useForm } from 'react-hook-form';

import { useFormSubmit } from '@/components/feedback/useAction';
import { useDiscardGuard } from '@/components/ui';
import { useApi, useCompanyId } from '@/hooks/data';
import { createFormResolver, toOptionalText } from '@/lib/forms/formRules';
import { MemberForm, toRoleRequest } from '@/lib/members/memberForm';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { getErrorCode } from '@/sync/errorCode';

import { useMembershipCache } from './useMemberships';

export function useInviteForm() {
  const api = useApi();
  const companyId = useCompanyId();
  const navigation = useRootNavigation();
  const { putMembership } = useMembershipCache();
  const form = useForm<MemberForm>({
    defaultValues: { ...new MemberForm() },
    resolver: createFormResolver(MemberForm),
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  async function createInvite(values: MemberForm): Promise<void> {
    const email = toOptionalText(values.email);
    const invite = await api.createMembership({ companyId, email, ...toRoleRequest(values) });
    putMembership(invite);
    releaseGuard();
    navigation.replace('MemberDetail', {
      membershipId: invite.id,
      isEmailSent: invite.isEmailSent,
    });
  }

  const submission = useFormSubmit(form, (values) =>
    createInvite(values).catch((error: unknown) => {
      // The general text of this code addresses the person who joins.
      if (getErrorCode(error) !== 'alreadyMember') throw error;
      form.setError('email', { message: 'members:invite.emailIsMember' }, { shouldFocus: true });
    }),
  );
  return { control: form.control, submission };
}
