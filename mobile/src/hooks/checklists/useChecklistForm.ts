import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAction, useFormSubmit } from '@/components/feedback/useAction';
import { useMessageDialog } from '@/components/feedback/useMessageDialog';
import { useConfirm, useDiscardGuard, useToast } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useCompanyRecords, useEnqueue } from '@/hooks/data';
import { findBuiltInCategory } from '@/lib/categories';
import { ChecklistForm, isCategoryNameTaken } from '@/lib/checklistForm';
import { findCompanyChecklist, getChecklistPoints, listCategoryKeys } from '@/lib/checklists';
import { createFormResolver } from '@/lib/forms/formRules';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { MutationInput } from '@/sync/enqueue';
import { pickChangedFields } from '@/sync/reducers/recordWrites';

/** Edits the checklist of `category`, or that of a new category when it is empty. */
export function useChecklistForm(category: string) {
  const { t } = useTranslation(['compliance', 'common']);
  const { t: translateCatalog } = useTranslation('catalog');
  const navigation = useRootNavigation();
  const { uuidGenerator } = useDeviceAdapters();
  const records = useCompanyRecords();
  const enqueue = useEnqueue();
  const confirm = useConfirm();
  const showMessage = useMessageDialog();
  const showToast = useToast();
  // As they were when the form opened, so that a colleague's edit conflicts instead of being overwritten.
  const [checklist] = useState(() => findCompanyChecklist(records, category));
  const [defaultValues] = useState<ChecklistForm>(() => ({
    category,
    points: getChecklistPoints(records, category),
  }));
  const [recordId] = useState(() => checklist?.id ?? uuidGenerator.createUuid());
  const form = useForm({ defaultValues, resolver: createFormResolver(ChecklistForm) });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const deletion = useAction();
  const isBuiltIn = findBuiltInCategory(category) !== undefined;

  async function saveAndClose(mutation: MutationInput | undefined): Promise<void> {
    if (mutation) await enqueue(mutation);
    releaseGuard();
    showToast(t('common:saved'));
    navigation.goBack();
  }

  function buildSaveMutation(values: ChecklistForm): MutationInput | undefined {
    if (Object.keys(pickChangedFields(defaultValues, values)).length === 0) return undefined;
    const { points } = values;
    return checklist
      ? { type: 'checklist.update', recordId, baseVersion: checklist.version, payload: { points } }
      : {
          type: 'checklist.create',
          recordId,
          payload: { category: values.category.trim(), points },
        };
  }

  const submission = useFormSubmit(form, async (values) => {
    if (
      !category &&
      isCategoryNameTaken(translateCatalog, listCategoryKeys(records), values.category)
    )
      form.setError('category', { message: t('editor.errors.nameTaken') }, { shouldFocus: true });
    else await saveAndClose(buildSaveMutation(values));
  });

  async function confirmDeletion(): Promise<boolean> {
    const isInUse =
      !isBuiltIn &&
      records.items.toArray().some((item) => item.category === category && !item.retiredOn);
    if (isInUse) {
      await showMessage(t('editor.inUse.title'), t('editor.inUse.message'));
      return false;
    }
    const action = isBuiltIn ? 'restore' : 'delete';
    return confirm({
      title: t(`editor.${action}.title`),
      message: t(`editor.${action}.message`),
      confirmLabel: t(`editor.${action}.confirm`),
      isDestructive: true,
    });
  }

  async function deleteChecklist(baseVersion: number): Promise<void> {
    if (await confirmDeletion())
      await saveAndClose({ type: 'checklist.delete', recordId, baseVersion, payload: {} });
  }

  return {
    form,
    isBuiltIn,
    submission: { ...submission, errorMessage: submission.errorMessage ?? deletion.errorMessage },
    /** Restores the default of a built-in category, or deletes the company's own. Undefined without a stored checklist. */
    deleteChecklist:
      checklist && (() => deletion.runAction(() => deleteChecklist(checklist.version))),
  };
}
