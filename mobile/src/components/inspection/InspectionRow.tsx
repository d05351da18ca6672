import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/api/types';
import { ListRow, Thumbnail } from '@/components/ui';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { VERDICT_APPEARANCES } from './verdictAppearance';

/** A signed inspection of one item of a kit, a system or a batch. */
export function InspectionRow({ inspection }: { inspection: Inspection }) {
  const { t } = useTranslation('inspection');
  const navigation = useRootNavigation();
  const { name, model, serial, category } = inspection.snapshot.target;
  const state = inspection.void ? 'void' : inspection.verdict;
  return (
    <ListRow
      title={model ?? name}
      subtitle={joinDetails(serial, state === 'unfit' && inspection.note)}
      leading={<Thumbnail pictogram={category ?? inspection.targetType} />}
      status={{ ...VERDICT_APPEARANCES[state], label: t(`state.${state}`) }}
      statusPosition="trailing"
      onPress={() => navigation.push('InspectionDetail', { inspectionId: inspection.id })}
    />
  );
}
