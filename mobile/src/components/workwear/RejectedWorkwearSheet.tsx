import { useTranslation } from 'react-i18next';

import type { MutationByType } from '@/api/types';
import { FormSheet } from '@/components/feedback/FormSheet';
import { useAction } from '@/components/feedback/useAction';
import { ActionBar, Button, Notice, Sheet, Text, useConfirm, useToast } from '@/components/ui';
import { useResolutions } from '@/hooks/data';
import { useFailureDialog } from '@/hooks/equipment/useFailureDialog';
import { useHandoverDraft } from '@/hooks/handover/useHandoverDraft';
import { useIssueForm } from '@/hooks/workwear/useIssueForm';
import { restoreLines } from '@/lib/handover/handoverDraft';
import { getRefusalMessage } from '@/lib/refusal';
import type { EditableMutation } from '@/lib/workwear/rejectedWorkwear';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { OutboxEntry } from '@/sync/outbox/types';

import { GarmentFields } from './GarmentFields';
import { RecipientField } from './RecipientField';

export type RejectedWorkwearEntry = OutboxEntry & { mutation: EditableMutation };

interface EditorProps<Type extends keyof MutationByType> {
  mutation: MutationByType[Type];
  refusalMessage: string | undefined;
  onClose: () => void;
}

function DiscardButton({ mutationId, onClose }: { mutationId: string; onClose: () => void }) {
  const { t } = useTranslation(['workwear', 'common']);
  const { discardMutation } = useResolutions();
  const confirm = useConfirm();
  const showFailure = useFailureDialog();

  async function discard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('rejected.discardTitle'),
      message: t('rejected.discardMessage'),
      confirmLabel: t('rejected.discardConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardMutation(mutationId).then(onClose, (error: unknown) =>
      showFailure(t('rejected.discardFailed'), error),
    );
  }

  return <Button variant="secondary" label={t('common:discard.confirm')} onPress={discard} />;
}

function IssueEditor({ mutation, refusalMessage, onClose }: EditorProps<'workwearIssue.create'>) {
  const { t } = useTranslation(['workwear', 'common']);
  const { replacePayload } = useResolutions();
  const showToast = useToast();
  const { form, submission } = useIssueForm({
    initialChoice: mutation.payload,
    async save(choice) {
      await replacePayload(mutation.id, { ...mutation.payload, ...choice });
      onClose();
      showToast(t('common:saved'));
    },
  });
  return (
    <FormSheet
      title={t('rejected.editIssue')}
      submitLabel={t('rejected.resend')}
      submission={submission}
      hasChanges={form.formState.isDirty}
      secondary={<DiscardButton mutationId={mutation.id} onClose={onClose} />}
      onClose={onClose}
    >
      <Notice tone="danger" message={refusalMessage} />
      <RecipientField form={form} />
      <GarmentFields form={form} />
    </FormSheet>
  );
}

/** What a worker has signed is never altered: the lines become a draft, which is signed again. */
function HandoverEditor({ mutation, refusalMessage, onClose }: EditorProps<'handover.create'>) {
  const { t } = useTranslation('workwear');
  const navigation = useRootNavigation();
  const { discardMutation } = useResolutions();
  const { runAction, isRunning, errorMessage } = useAction();
  const { workerId, snapshot } = mutation.payload;
  const { changeDraft } = useHandoverDraft(workerId);

  async function reopenHandover(): Promise<void> {
    await changeDraft((draft) => restoreLines(draft, mutation.payload));
    await discardMutation(mutation.id);
    onClose();
    navigation.navigate('Handover', { workerId });
  }

  return (
    <Sheet
      isOpen
      label={snapshot.workerName}
      title={t('rejected.editHandover')}
      onClose={onClose}
      footer={
        <ActionBar
          errorMessage={errorMessage}
          secondary={<DiscardButton mutationId={mutation.id} onClose={onClose} />}
        >
          <Button
            label={t('rejected.reopen')}
            icon="create-outline"
            isLoading={isRunning}
            onPress={() => runAction(reopenHandover)}
          />
        </ActionBar>
      }
    >
      <Notice tone="danger" message={refusalMessage} />
      <Text color="secondary">{t('rejected.signAgain')}</Text>
    </Sheet>
  );
}

interface RejectedWorkwearSheetProps {
  /** Must belong to the current company. */
  entry: RejectedWorkwearEntry;
  onClose: () => void;
}

/** Edits or discards an issue or a handover that the server refused. Mounting opens it. */
export function RejectedWorkwearSheet({ entry, onClose }: RejectedWorkwearSheetProps) {
  const { t } = useTranslation('errors');
  const { failure } = entry;
  const mutation: EditableMutation = entry.mutation;
  const props = { refusalMessage: failure && getRefusalMessage(t, failure), onClose };
  return mutation.type === 'handover.create' ? (
    <HandoverEditor mutation={mutation} {...props} />
  ) : (
    <IssueEditor mutation={mutation} {...props} />
  );
}
