import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Kit } from '@/api/types';
import { ActionBar, Button, SearchField } from '@/components/ui';
import { SheetModal } from '@/components/ui/overlay/SheetModal';

import { KitList } from './KitList';

/** `new` asks for a kit that does not exist yet; null is no answer. */
export type KitChoice = Kit | 'new' | null;

export function KitSelectSheet({ onAnswer }: { onAnswer: (choice: KitChoice) => void }) {
  const { t } = useTranslation(['kits', 'items']);
  const [query, setQuery] = useState('');
  return (
    <SheetModal
      title={t('items:actions.addToKit')}
      layout="list"
      header={
        <SearchField
          placeholder={t('items:list.search.kits')}
          value={query}
          onChangeText={setQuery}
        />
      }
      footer={
        <ActionBar>
          <Button variant="secondary" label={t('form.newTitle')} onPress={() => onAnswer('new')} />
        </ActionBar>
      }
      onClose={() => onAnswer(null)}
    >
      <KitList query={query} onSelect={onAnswer} />
    </SheetModal>
  );
}
