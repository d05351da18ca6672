import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { HELP_PAGES } from '@/help/pages.gen';
import { HELP_TOPICS, type HelpTopic } from '@/help/topics';
import { resolveLanguage } from '@/i18n';
import { parseManualPage, type ManualPage } from '@/lib/help/manual';

function useMarkdownByTopic(): Record<HelpTopic, string> {
  const { i18n } = useTranslation();
  return HELP_PAGES[resolveLanguage([i18n.language])];
}

export function useManualPage(topic: HelpTopic): ManualPage {
  return parseManualPage(topic, useMarkdownByTopic()[topic]);
}

export function useManualPages(): ManualPage[] {
  const markdownByTopic = useMarkdownByTopic();
  return useMemo(
    () => HELP_TOPICS.map((topic) => parseManualPage(topic, markdownByTopic[topic])),
    [markdownByTopic],
  );
}
