import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStatusChip } from '@/components/status/useStatusChip';
import {
  Pictogram,
  StatusChip,
  SummaryCard,
  SummaryFacts,
  Text,
  useAnnouncement,
} from '@/components/ui';
import { useRuleSet } from '@/hooks/compliance/useRuleSet';
import { useCompanyRecords } from '@/hooks/data';
import { useStatusWindow } from '@/hooks/equipment/useStatusWindow';
import { useFormats } from '@/i18n/useFormats';
import { getTargetName, getTargetPictogram } from '@/lib/equipment/targetDisplay';
import {
  getSummaryDescription,
  getSummaryTitle,
  listSummaryFacts,
} from '@/lib/equipment/targetSummary';
import { summarizeTargetStatus } from '@/lib/status';
import type { Target } from '@/lib/targets';

import { PhotoView } from './PhotoView';

const PHOTO_SIZE = 84;
const PICTOGRAM_SIZE = 60;

/** The card that opens a detail screen: status, name, picture and three facts. */
export function TargetSummaryCard({ target }: { target: Target }) {
  const { t } = useTranslation('items');
  const { t: translateCatalog } = useTranslation('catalog');
  const formats = useFormats();
  const records = useCompanyRecords();
  const ruleSet = useRuleSet();
  const statusWindow = useStatusWindow();
  const getStatusChip = useStatusChip();
  const summary = summarizeTargetStatus(records, target, statusWindow);
  const chip = getStatusChip(summary.label);
  const pictogram = getTargetPictogram(target);
  const { photoRef } = target.record;
  // After a scan, the status must be heard without searching the screen for it.
  useAnnouncement(`${chip.label}, ${getTargetName(target)}`);
  return (
    <SummaryCard tone={chip.tone}>
      <View className="flex-row gap-3">
        <View className="flex-1 justify-between gap-2.5">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <StatusChip {...chip} />
            {summary.isNeverInspected && <Text variant="caption">{t('row.neverInspected')}</Text>}
          </View>
          <Text variant="title">{getSummaryTitle(t, translateCatalog, target)}</Text>
        </View>
        {photoRef ? (
          <PhotoView
            fileRef={photoRef}
            pictogram={pictogram}
            size={PHOTO_SIZE}
            accessibilityLabel={t('photo.view')}
          />
        ) : (
          <Pictogram name={pictogram} size={PICTOGRAM_SIZE} />
        )}
      </View>
      <Text variant="secondary" className="-mt-2.5">
        {getSummaryDescription(t, records, ruleSet, target)}
      </Text>
      <SummaryFacts facts={listSummaryFacts(t, formats, records, target, statusWindow)} />
    </SummaryCard>
  );
}
