import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { EquipmentPickerSheet } from '@/components/scan/EquipmentPickerSheet';
import {
  ActionBar,
  Button,
  Header,
  IconButton,
  Screen,
  SectionLabel,
  useConfirmDiscard,
} from '@/components/ui';
import { useCompanyRecords, useToday } from '@/hooks/data';
import { useHandoverDraft } from '@/hooks/handover/useHandoverDraft';
import { useDraftWriteError } from '@/hooks/inspection/useDraftWriteError';
import {
  addGarment,
  addTargets,
  checkHandoverTarget,
  countDraftLines,
  EMPTY_DRAFT,
  removeLine,
  type GarmentChoice,
  type HandoverDraft,
} from '@/lib/handover/handoverDraft';
import { buildReceiptLines, countPieces } from '@/lib/handover/handoverPayload';
import { getRefusalMessage } from '@/lib/refusal';
import type { Target } from '@/lib/targets';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { HandoverGarmentSheet } from './HandoverGarmentSheet';
import { EquipmentLineRow, GarmentLineRow } from './HandoverLineRows';
import { WorkerCard } from './WorkerCard';

type OpenSheet = { type: 'equipment' } | { type: 'garment'; editedLine?: GarmentChoice };

interface HandoverEditorProps {
  worker: Worker;
  onChangeWorker: () => void;
}

/** Collects the lines of a handover. Every change is stored, so leaving loses nothing. */
export function HandoverEditor({ worker, onChangeWorker }: HandoverEditorProps) {
  const { t } = useTranslation('handover');
  const { t: translateErrors } = useTranslation('errors');
  const navigation = useRootNavigation();
  const records = useCompanyRecords();
  const today = useToday();
  const confirmDiscard = useConfirmDiscard();
  const { draft, assessment, changeDraft } = useHandoverDraft(worker.id);
  const { trackWrite, writeErrorMessage } = useDraftWriteError();
  const [openSheet, setOpenSheet] = useState<OpenSheet>();
  const { equipment, garments, blocker } = assessment;
  const pieceCount = countPieces(buildReceiptLines(records, assessment));

  const closeSheet = () => setOpenSheet(undefined);
  const applyChange = (change: (current: HandoverDraft) => HandoverDraft) =>
    trackWrite(changeDraft(change));

  function getTargetRefusal(target: Target): string | undefined {
    if (draft.targetIds.includes(target.record.id)) return t('alreadyAdded');
    const refusal = checkHandoverTarget(records, target, worker.id, today);
    return refusal && getRefusalMessage(translateErrors, refusal);
  }

  function addEquipment(targets: Target[]): void {
    const targetIds = targets.map(({ record }) => record.id);
    applyChange((current) => addTargets(current, targetIds));
  }

  function saveGarment(choice: GarmentChoice, editedLine: GarmentChoice | undefined): void {
    applyChange((current) =>
      addGarment(editedLine ? removeLine(current, editedLine.stockId) : current, choice),
    );
  }

  async function discardDraft(): Promise<void> {
    if (await confirmDiscard()) applyChange(() => EMPTY_DRAFT);
  }

  const hasLines = countDraftLines(draft) > 0;
  return (
    <Screen
      header={
        <Header
          leading="close"
          label={t('step.collect')}
          title={t('title')}
          helpTopic="handover"
          actions={
            hasLines && (
              <IconButton
                icon="trash-outline"
                accessibilityLabel={t('discard')}
                onPress={discardDraft}
              />
            )
          }
        />
      }
      footer={
        <ActionBar
          caption={blocker ? t(`blocker.${blocker}`) : t('progress', { count: pieceCount })}
          errorMessage={writeErrorMessage}
        >
          <Button
            label={t('continue')}
            icon="arrow-forward"
            disabled={blocker !== undefined}
            onPress={() => navigation.navigate('HandoverSignature', { workerId: worker.id })}
          />
        </ActionBar>
      }
    >
      <WorkerCard
        worker={worker}
        trailing={
          !hasLines && (
            <Button
              variant="plain"
              size="small"
              label={t('changeWorker')}
              onPress={onChangeWorker}
            />
          )
        }
      />
      <SectionLabel label={t('equipment')} />
      {equipment.map((line) => (
        <EquipmentLineRow
          key={line.id}
          line={line}
          onRemove={() => applyChange((current) => removeLine(current, line.id))}
        />
      ))}
      <Button
        variant="secondary"
        label={t('addEquipment')}
        icon="nfc"
        onPress={() => setOpenSheet({ type: 'equipment' })}
      />
      <SectionLabel label={t('workwear')} />
      {garments.map((line) => (
        <GarmentLineRow
          key={line.stockId}
          line={line}
          onEdit={() => setOpenSheet({ type: 'garment', editedLine: line })}
          onRemove={() => applyChange((current) => removeLine(current, line.stockId))}
        />
      ))}
      <Button
        variant="secondary"
        label={t('addWorkwear')}
        icon="shirt-outline"
        onPress={() => setOpenSheet({ type: 'garment' })}
      />
      <EquipmentPickerSheet
        isOpen={openSheet?.type === 'equipment'}
        label={worker.fullName}
        title={t('addEquipment')}
        targetTypes={['item', 'kit']}
        isMultiple
        getRefusal={getTargetRefusal}
        onPick={addEquipment}
        onClose={closeSheet}
      />
      {openSheet?.type === 'garment' && (
        <HandoverGarmentSheet
          worker={worker}
          lines={draft.workwear}
          editedLine={openSheet.editedLine}
          onSave={(choice) => saveGarment(choice, openSheet.editedLine)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
