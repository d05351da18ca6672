import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TargetRow } from '@/components/equipment/TargetRow';
import {
  ActionBar,
  Button,
  List,
  Notice,
  SectionLabel,
  Sheet,
  useConfirmDiscard,
} from '@/components/ui';
import { useEquipmentPicker, type EquipmentPickerOptions } from '@/hooks/scan/useEquipmentPicker';
import { useTagBadge } from '@/hooks/scan/useTagBadge';
import type { Target } from '@/lib/targets';

import { BarcodePanel } from './BarcodePanel';
import { NfcPanel } from './NfcPanel';
import { ScanModeControl } from './ScanModeControl';
import { TargetSearchField } from './TargetSearchField';
import { TargetSearchList } from './TargetSearchList';

interface EquipmentPickerProps extends EquipmentPickerOptions {
  title: string;
  label?: string;
  /** Marks the equipment that already has a tag. */
  isBindingTag?: boolean;
}

function EquipmentPicker({ title, label, isBindingTag = false, ...options }: EquipmentPickerProps) {
  const { isMultiple, targetTypes, onClose } = options;
  const { t } = useTranslation('scan');
  const confirmDiscard = useConfirmDiscard();
  const picker = useEquipmentPicker(options);
  const { mode, feedback, selectedTargets } = picker;
  const count = selectedTargets.length;
  const getTagBadge = useTagBadge(isBindingTag);

  async function closeSheet() {
    if (count === 0 || (await confirmDiscard())) onClose();
  }

  function renderRow(target: Target) {
    return (
      <TargetRow
        target={target}
        badge={getTagBadge(target.record)}
        isSelected={isMultiple ? picker.selectedIds.includes(target.record.id) : undefined}
        onPress={() => picker.toggleTarget(target)}
      />
    );
  }

  return (
    <Sheet
      isOpen
      layout="list"
      title={title}
      label={label}
      onClose={closeSheet}
      header={
        <>
          <ScanModeControl value={mode} onChange={picker.changeMode} />
          {mode === 'serial' && (
            <TargetSearchField value={picker.query} onChangeText={picker.setQuery} />
          )}
          {feedback && <Notice {...feedback} />}
        </>
      }
      footer={
        isMultiple && (
          <ActionBar>
            <Button
              label={t('picker.confirm', { count })}
              icon="checkmark"
              disabled={count === 0}
              onPress={picker.confirmSelection}
            />
          </ActionBar>
        )
      }
    >
      {mode === 'nfc' && (
        <List
          items={[...selectedTargets].reverse()}
          getKey={(target) => target.record.id}
          renderItem={renderRow}
          emptyState={null}
          header={
            <>
              <NfcPanel
                scanner={picker.scanner}
                size={count > 0 ? 132 : 240}
                message={isMultiple ? t('picker.instructions') : undefined}
              />
              {count > 0 && <SectionLabel label={t('picker.selection', { count })} />}
            </>
          }
        />
      )}
      {mode === 'camera' && (
        <View className="flex-1 px-gutter pb-4">
          <BarcodePanel onBarcode={picker.selectByBarcode} />
        </View>
      )}
      {mode === 'serial' && (
        <TargetSearchList query={picker.query} targetTypes={targetTypes} renderRow={renderRow} />
      )}
    </Sheet>
  );
}

/** Chooses equipment by NFC tag, camera or search. Each opening starts with nothing selected. */
export function EquipmentPickerSheet({
  isOpen,
  ...props
}: EquipmentPickerProps & { isOpen: boolean }) {
  return isOpen && <EquipmentPicker {...props} />;
}
