import { useMemo } from 'react';

import { HELP_PAGES } from '@/help/pages.gen';
import { HELP_TOPICS, type HelpTopic } from '@/help/topics';
import { useLanguage } from '@/i18n/useLanguage';
import { parseManualPage, type ManualPage } from '@/lib/help/manual';

export function useManualPage(topic: HelpTopic): ManualPage {
  return parseManualPage(topic, HELP_PAGES[useLanguage()][topic]);
}

export function useManualPages(): ManualPage[] {
  const markdownByTopic = HELP_PAGES[useLanguage()];
  return useMemo(
    () => HELP_TOPICS.map((topic) => parseManualPage(topic, markdownByTopic[topic])),
    [markdownByTopic],
  );
}
