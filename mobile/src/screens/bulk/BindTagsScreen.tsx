import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/feedback/FallbackScreen';
import { NfcPanel } from '@/components/scan/NfcPanel';
import { RESULT_PULSE_SIZE, ScanMessage } from '@/components/scan/ScanMessage';
import {
  ActionBar,
  Button,
  Header,
  IconButton,
  Notice,
  ProgressBar,
  Screen,
  SelectSheet,
} from '@/components/ui';
import { useTagQueue } from '@/hooks/bulk/useTagQueue';
import { getModelName } from '@/lib/targets';
import type { RootScreenProps } from '@/navigation/types';

const PULSE_SIZE = 220;

export function BindTagsScreen({ route, navigation }: RootScreenProps<'BindTags'>) {
  const { t } = useTranslation(['bulk', 'common']);
  const [isChoosing, setIsChoosing] = useState(false);
  const queue = useTagQueue(route.params.itemIds, !isChoosing);
  const { items, untaggedItems, currentItem, feedback, undo } = queue;
  const taggedCount = items.length - untaggedItems.length;
  const progress = t('tags.progress', { taggedCount, itemCount: items.length });
  const resultKind = untaggedItems.length > 0 ? 'partial' : 'complete';

  if (items.length === 0) return <FallbackScreen kind="form" title={t('tags.title')} />;
  return (
    <Screen
      surface="inverse"
      header={
        <>
          <Header
            leading="close"
            label={progress}
            title={t('tags.title')}
            actions={
              <>
                {undo && (
                  <IconButton
                    icon="arrow-undo"
                    accessibilityLabel={t('tags.undo')}
                    onPress={undo}
                  />
                )}
                {untaggedItems.length > 1 && (
                  <IconButton
                    icon="list"
                    accessibilityLabel={t('tags.choose')}
                    onPress={() => setIsChoosing(true)}
                  />
                )}
              </>
            }
          />
          <ProgressBar
            value={taggedCount}
            maximum={items.length}
            color="success"
            accessibilityLabel={progress}
          />
        </>
      }
      footer={
        <ActionBar
          errorMessage={queue.errorMessage}
          secondary={
            currentItem && (
              <Button variant="secondary" label={t('tags.skip')} onPress={queue.skipCurrentItem} />
            )
          }
        >
          <Button
            label={t(currentItem ? 'tags.finishLater' : 'common:actions.done')}
            icon="checkmark"
            onPress={navigation.goBack}
          />
        </ActionBar>
      }
    >
      {currentItem ? (
        <NfcPanel
          scanner={queue.scanner}
          size={PULSE_SIZE}
          title={t('tags.prompt', { serial: currentItem.serial })}
          message={t('tags.instructions', { model: getModelName(currentItem) })}
        />
      ) : (
        <ScanMessage
          isActive={false}
          icon={resultKind === 'complete' ? 'checkmark' : 'pricetag-outline'}
          tone={resultKind === 'complete' ? 'success' : 'warning'}
          size={RESULT_PULSE_SIZE}
          title={t(`tags.${resultKind}.title`, { count: untaggedItems.length })}
          message={t(`tags.${resultKind}.message`)}
        >
          {resultKind === 'partial' && (
            <Button variant="secondary" label={t('tags.retry')} onPress={queue.retrySkippedItems} />
          )}
        </ScanMessage>
      )}
      {feedback && <Notice {...feedback} />}
      <SelectSheet
        isOpen={isChoosing}
        title={t('tags.choose')}
        options={untaggedItems.map((item) => ({
          value: item.id,
          label: item.serial,
          description: getModelName(item),
        }))}
        value={currentItem?.id ?? null}
        onSelect={queue.chooseItem}
        onClose={() => setIsChoosing(false)}
      />
    </Screen>
  );
}
