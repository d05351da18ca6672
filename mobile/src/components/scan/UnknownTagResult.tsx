import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, useConfirm } from '@/components/ui';
import { useCompanyViews, useRole } from '@/hooks/data';
import { useBindTag } from '@/hooks/scan/useBindTag';
import { useServerTagCheck } from '@/hooks/scan/useServerTagCheck';
import { ALL_TARGET_TYPES } from '@/lib/scan/targetSearch';
import { getTargetLabel, type Target } from '@/lib/targets';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { EquipmentPickerSheet } from './EquipmentPickerSheet';
import { RESULT_PULSE_SIZE, ScanMessage } from './ScanMessage';

interface UnknownTagResultProps {
  tagUid: string;
  onScanAgain: () => void;
}

/** What to do with a tag that no record on this phone has. */
export function UnknownTagResult({ tagUid, onScanAgain }: UnknownTagResultProps) {
  const { t } = useTranslation('scan');
  const navigation = useRootNavigation();
  const isManager = useRole() === 'manager';
  const unloadedView = useCompanyViews().find((view) => view.status !== 'ready');
  const serverCheck = useServerTagCheck(tagUid);
  const bindTag = useBindTag();
  const confirm = useConfirm();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isInOtherUnit = serverCheck === 'otherUnit';
  const kind = isInOtherUnit ? 'otherUnit' : 'unknownTag';

  async function bindToTarget([target]: Target[]) {
    if (!target) return;
    const isConfirmed =
      !target.record.tagUid ||
      (await confirm({
        title: t('replace.title'),
        message: t('replace.message', { label: getTargetLabel(target) }),
        confirmLabel: t('bind.replace'),
      }));
    if (isConfirmed) await bindTag(target, tagUid);
  }

  return (
    <ScanMessage
      isActive={false}
      icon={isInOtherUnit ? 'lock-closed-outline' : 'help'}
      tone="warning"
      size={RESULT_PULSE_SIZE}
      title={t(`${kind}.title`)}
      message={t(`${kind}.message`, { tagUid })}
    >
      {isManager && (serverCheck === 'checking' || serverCheck === 'unchecked') && (
        <Notice tone="warning" message={t(`unknownTag.${serverCheck}`)} />
      )}
      {unloadedView && (
        <Notice
          tone="warning"
          message={t('unknownTag.companyNotLoaded', { company: unloadedView.company.name })}
        />
      )}
      {!isInOtherUnit && (
        <>
          <Button
            label={t('unknownTag.bindExisting')}
            icon="link"
            onPress={() => setIsPickerOpen(true)}
          />
          <Button
            variant="secondary"
            label={t('createItem')}
            icon="add"
            onPress={() => navigation.replace('ItemForm', { tagUid })}
          />
        </>
      )}
      <Button
        variant={isInOtherUnit ? 'primary' : 'plain'}
        label={t('scanAgain')}
        icon={isInOtherUnit ? 'nfc' : undefined}
        onPress={onScanAgain}
      />
      <EquipmentPickerSheet
        isOpen={isPickerOpen && !isInOtherUnit}
        title={t('unknownTag.bindExisting')}
        targetTypes={ALL_TARGET_TYPES}
        initialMode="serial"
        isBindingTag
        onPick={bindToTarget}
        onClose={() => setIsPickerOpen(false)}
      />
    </ScanMessage>
  );
}
