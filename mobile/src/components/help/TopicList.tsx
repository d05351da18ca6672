import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, SectionLabel, Thumbnail } from '@/components/ui';
import { HELP_GROUPS, type HelpTopic } from '@/help/topics';

import { TOPIC_SYMBOLS } from './topicSymbols';

export function TopicList({ onSelect }: { onSelect: (topic: HelpTopic) => void }) {
  const { t } = useTranslation('help');
  return HELP_GROUPS.map(({ key, topics }) => (
    <Fragment key={key}>
      <SectionLabel label={t(`groups.${key}`)} />
      <RowGroup>
        {topics.map((topic) => (
          <Row
            key={topic}
            leading={<Thumbnail size={44} {...TOPIC_SYMBOLS[topic]} />}
            title={t(`topics.${topic}.title`)}
            subtitle={t(`topics.${topic}.summary`)}
            onPress={() => onSelect(topic)}
          />
        ))}
      </RowGroup>
    </Fragment>
  ));
}
