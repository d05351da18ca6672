import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { FallbackScreen } from '@/components/feedback/FallbackScreen';
import { ChangesNotice } from '@/components/inspection/ChangesNotice';
import { ChecklistActionBar } from '@/components/inspection/ChecklistActionBar';
import { FindingsForm } from '@/components/inspection/FindingsForm';
import { Header, IconButton, Screen } from '@/components/ui';
import { useBatchEntry } from '@/hooks/batch/useBatchEntry';
import { useCompanyView } from '@/hooks/data';
import { getTargetTitle } from '@/lib/equipment/targetTitle';
import { getItemLabel } from '@/lib/targets';
import type { RootScreenProps } from '@/navigation/types';

export function BatchItemScreen({ route }: RootScreenProps<'BatchItem'>) {
  const { t } = useTranslation('batch');
  const item = useCompanyView((view) => view.records.items.get(route.params.itemId));
  return item ? (
    <Checklist key={item.id} item={item} />
  ) : (
    <FallbackScreen kind="list" title={t('title')} />
  );
}

function Checklist({ item }: { item: Item }) {
  const { t } = useTranslation('batch');
  const { assessment, isStored, errorMessage, ...entry } = useBatchEntry(item);
  const { target, changes, openDefects, verdict } = assessment;
  return (
    <Screen
      scrollKey={`${changes.length}/${openDefects.length}`}
      header={
        <Header
          label={t('title')}
          {...getTargetTitle(target)}
          actions={
            // Always drawn: appearing later would rewrap the title and move the answers.
            <IconButton
              icon="trash-outline"
              accessibilityLabel={t('remove.action')}
              disabled={!isStored}
              onPress={entry.remove}
            />
          }
        />
      }
      footer={
        <ChecklistActionBar
          assessment={assessment}
          isDraftSaved={isStored && !errorMessage}
          isBusy={entry.isBusy}
          errorMessage={errorMessage}
          nextAction={{
            label: t(`finish.${verdict}`),
            icon: verdict === 'fit' ? 'nfc' : 'ban',
            onPress: entry.finish,
          }}
          onAcceptChanges={changes.length > 0 ? entry.acceptChanges : undefined}
          onChange={entry.updateFindings}
        />
      }
    >
      <ChangesNotice changes={changes.map((kind) => ({ kind, label: getItemLabel(item) }))} />
      <FindingsForm assessment={assessment} onChange={entry.updateFindings} />
    </Screen>
  );
}
