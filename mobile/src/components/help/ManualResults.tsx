import { joinLabelParts, List, ListRow, NoMatchState, Text, Thumbnail } from '@/components/ui';
import { useManualPages } from '@/hooks/help/useManual';
import { searchManual } from '@/lib/help/manual';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { TOPIC_SYMBOLS } from './topicSymbols';

export function ManualResults({ query, onReset }: { query: string; onReset: () => void }) {
  const navigation = useRootNavigation();
  return (
    <List
      items={searchManual(useManualPages(), query)}
      getKey={({ page, sectionIndex }) => `${page.topic}/${sectionIndex}`}
      renderItem={({ page, sectionIndex, heading, excerpt }) => (
        <ListRow
          leading={<Thumbnail size={44} {...TOPIC_SYMBOLS[page.topic]} />}
          title={heading}
          accessibilityLabel={joinLabelParts(heading, page.title, excerpt)}
          onPress={() => navigation.navigate('ManualPage', { topic: page.topic, sectionIndex })}
        >
          <Text variant="secondary">{excerpt}</Text>
          {heading !== page.title && (
            <Text variant="label" className="mt-1">
              {page.title}
            </Text>
          )}
        </ListRow>
      )}
      emptyState={<NoMatchState onReset={onReset} />}
      scrollResetKey={query}
    />
  );
}
