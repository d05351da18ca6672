import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TargetRow } from '@/components/equipment/TargetRow';
import { IconButton, ListRow, Notice, Thumbnail } from '@/components/ui';
import { getTargetShortLabel } from '@/lib/equipment/targetDisplay';
import type { EquipmentLine, GarmentLine } from '@/lib/handover/handoverDraft';
import { getRefusalMessage, type Refusal } from '@/lib/refusal';
import { getGarmentLabel } from '@/lib/workwear';

function RemoveButton({ name, onPress }: { name: string; onPress: () => void }) {
  const { t } = useTranslation('handover');
  return (
    <IconButton
      variant="plain"
      icon="trash-outline"
      accessibilityLabel={t('removeLine', { name })}
      onPress={onPress}
    />
  );
}

function RefusalNotice({ refusal }: { refusal: Refusal | undefined }) {
  const { t } = useTranslation('errors');
  return refusal && <Notice tone="danger" message={getRefusalMessage(t, refusal)} />;
}

function MissingRecordRow({ onRemove }: { onRemove: () => void }) {
  const { t } = useTranslation();
  const title = t('notFound.title');
  return (
    <ListRow
      title={title}
      subtitle={t('notFound.message')}
      leading={<Thumbnail icon="help-outline" />}
      trailing={<RemoveButton name={title} onPress={onRemove} />}
    />
  );
}

export function EquipmentLineRow({
  line,
  onRemove,
}: {
  line: EquipmentLine;
  onRemove: () => void;
}) {
  const { target, refusal } = line;
  if (!target) return <MissingRecordRow onRemove={onRemove} />;
  return (
    <View className="gap-1.5">
      <TargetRow
        target={target}
        onPress={null}
        trailing={<RemoveButton name={getTargetShortLabel(target)} onPress={onRemove} />}
      />
      <RefusalNotice refusal={refusal} />
    </View>
  );
}

interface GarmentLineRowProps {
  line: GarmentLine;
  onEdit: () => void;
  onRemove: () => void;
}

export function GarmentLineRow({ line, onEdit, onRemove }: GarmentLineRowProps) {
  const { t } = useTranslation(['handover', 'workwear']);
  const { stock, quantity, refusal } = line;
  if (!stock) return <MissingRecordRow onRemove={onRemove} />;
  const name = getGarmentLabel(stock);
  return (
    <View className="gap-1.5">
      <ListRow
        title={`${quantity} × ${stock.garmentType}`}
        subtitle={t('workwear:sizeLabel', { size: stock.size })}
        leading={<Thumbnail pictogram="garment" />}
        trailing={
          <View className="flex-row">
            <IconButton
              variant="plain"
              icon="create-outline"
              accessibilityLabel={t('editLine', { name })}
              onPress={onEdit}
            />
            <RemoveButton name={name} onPress={onRemove} />
          </View>
        }
      />
      <RefusalNotice refusal={refusal} />
    </View>
  );
}
