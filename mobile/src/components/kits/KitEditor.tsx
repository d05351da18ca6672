import { useTranslation } from 'react-i18next';

import type { Kit } from '@/api/types';
import { PhotoField } from '@/components/equipment/PhotoField';
import { UnitField } from '@/components/equipment/UnitField';
import { FormScreen } from '@/components/feedback/FormScreen';
import { TagField } from '@/components/scan/TagField';
import { Notice, TextField } from '@/components/ui';
import { useTargetForm } from '@/hooks/equipment/useTargetForm';
import { KitForm, toKitPayload } from '@/lib/kits/kitForm';

interface KitEditorProps {
  title: string;
  /** The kit as it was when the form opened; undefined for a new one. */
  kit: Kit | undefined;
  defaultValues: KitForm;
  /** How many items go into a new kit once it is saved. */
  chosenItemCount: number;
  onSaved: (kitId: string) => void;
}

export function KitEditor({ title, kit, defaultValues, chosenItemCount, onSaved }: KitEditorProps) {
  const { t } = useTranslation('kits');
  const { form, tagBinding, submission } = useTargetForm({
    targetType: 'kit',
    record: kit,
    formClass: KitForm,
    defaultValues,
    toPayload: toKitPayload,
    buildCreate: (input) => ({ type: 'kit.create', ...input }),
    buildUpdate: (input) => ({ type: 'kit.update', ...input }),
    onSaved,
  });
  const { control } = form;
  const isHeld = Boolean(kit?.holderWorkerId);
  return (
    <FormScreen title={title} label={kit?.name} submission={submission}>
      <TextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
      />
      <TextField
        control={control}
        name="code"
        label={t('form.code')}
        hint={t('form.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
      <UnitField
        control={control}
        name="unitId"
        disabled={isHeld}
        hint={t(isHeld ? 'form.unitReadOnly' : 'form.unitHint')}
      />
      <TagField control={control} name="tagUid" binding={tagBinding} />
      <PhotoField control={control} name="photoRef" />
      {!kit && (
        <Notice
          message={
            chosenItemCount > 0
              ? t('form.chosenItems', { count: chosenItemCount })
              : t('form.itemsNext')
          }
        />
      )}
    </FormScreen>
  );
}
