import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ManualResults } from '@/components/help/ManualResults';
import { TopicList } from '@/components/help/TopicList';
import {
  Button,
  Header,
  Screen,
  SearchField,
  SegmentedControl,
  SummaryCard,
  Text,
} from '@/components/ui';
import { isBlank } from '@/lib/text';
import type { RootScreenProps } from '@/navigation/types';

export function HelpScreen({ navigation }: RootScreenProps<'Help'>) {
  const { t } = useTranslation('help');
  const [query, setQuery] = useState('');
  const [topicRoute, setTopicRoute] = useState<'Tutorial' | 'ManualPage'>('Tutorial');
  const header = (
    <>
      <Header title={t('title')} />
      <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
    </>
  );

  if (!isBlank(query)) {
    return (
      <Screen header={header} layout="list">
        <ManualResults query={query} onReset={() => setQuery('')} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <SummaryCard>
        <Text variant="label">{t('intro.label')}</Text>
        <Text variant="title">{t('intro.title')}</Text>
        <Button
          label={t('intro.action')}
          icon="play-circle-outline"
          onPress={() => navigation.navigate('Tutorial', { topic: 'inspection' })}
        />
      </SummaryCard>
      <SegmentedControl
        accessibilityLabel={t('view')}
        options={[
          { value: 'Tutorial', label: t('tutorials') },
          { value: 'ManualPage', label: t('manual') },
        ]}
        value={topicRoute}
        onChange={setTopicRoute}
      />
      <TopicList onSelect={(topic) => navigation.navigate(topicRoute, { topic })} />
    </Screen>
  );
}
