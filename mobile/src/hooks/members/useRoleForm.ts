import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/types';
import { useFormSubmit } from '@/components/feedback/useAction';
import { useConfirm, useDiscardGuard, useToast } from '@/components/ui';
import { useApi, useRefresh, useUser } from '@/hooks/data';
import { createFormResolver } from '@/lib/forms/formRules';
import { MemberForm, toRoleRequest } from '@/lib/members/memberForm';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { useMembershipCache } from './useMemberships';

export function useRoleForm({ id, userId, role, unitId }: Membership) {
  const { t } = useTranslation(['members', 'common']);
  const api = useApi();
  const isOwn = useUser().id === userId;
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { refresh } = useRefresh();
  const { putMembership } = useMembershipCache();
  const form = useForm<MemberForm>({
    defaultValues: { role, unitId, email: '' },
    resolver: createFormResolver(MemberForm),
  });
  const { isDirty } = form.formState;
  const releaseGuard = useDiscardGuard(isDirty);

  function confirmDemotion(): Promise<boolean> {
    return confirm({
      title: t('demote.title'),
      message: t('demote.message'),
      confirmLabel: t('demote.confirm'),
      isDestructive: true,
    });
  }

  const submission = useFormSubmit(form, async (values) => {
    const isOwnDemotion = isOwn && values.role !== 'admin';
    if (isOwnDemotion && !(await confirmDemotion())) return;
    putMembership(await api.updateMembership(id, toRoleRequest(values)));
    releaseGuard();
    showToast(t('common:saved'));
    if (isOwnDemotion) navigation.popToTop();
    else navigation.goBack();
    // The role and each unit's managers arrive with a pull.
    void refresh();
  });
  return { control: form.control, isDirty, releaseGuard, isOwn, submission };
}
