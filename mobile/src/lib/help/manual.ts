import type { HelpTopic } from '@/help/topics';

import { foldText } from '../text';
import { filterByQuery } from '../textSearch';

interface ManualSection {
  /** Null for the text between the page's title and its first heading. */
  heading: string | null;
  markdown: string;
}

export interface ManualPage {
  topic: HelpTopic;
  title: string;
  sections: ManualSection[];
}

interface ManualMatch {
  page: ManualPage;
  sectionIndex: number;
  heading: string;
  excerpt: string;
}

const EXCERPT_WORD_COUNT = 16;
const EXCERPT_LEADING_WORD_COUNT = 4;

function parseBlock(block: string): { heading: string; markdown: string } {
  const [heading = '', ...lines] = block.split('\n');
  return { heading: heading.trim(), markdown: lines.join('\n').trim() };
}

/** Splits `markdown`, which starts with a level 1 heading, at its level 2 headings. */
export function parseManualPage(topic: HelpTopic, markdown: string): ManualPage {
  const [head = '', ...blocks] = markdown.replace(/^# /, '').split(/^## /m);
  const { heading: title, markdown: introduction } = parseBlock(head);
  const sections = [{ heading: null, markdown: introduction }, ...blocks.map(parseBlock)];
  return { topic, title, sections: sections.filter((section) => section.markdown !== '') };
}

function stripMarkup(markdown: string): string {
  return markdown
    .replace(/\[(.+?)\]\(.+?\)/g, '$1')
    .replace(/^(-|\d+\.) |\*\*|-{3,}|\|/gm, '')
    .trim();
}

/** Returns the words of `text` around the first word of `query`. */
function getExcerpt(text: string, query: string): string {
  const [queryWord = ''] = foldText(query).split(/\s+/);
  const words = text.split(/\s+/);
  const matchIndex = words.findIndex((word) => foldText(word).includes(queryWord));
  const start = Math.max(matchIndex - EXCERPT_LEADING_WORD_COUNT, 0);
  const end = start + EXCERPT_WORD_COUNT;
  return `${start > 0 ? '…' : ''}${words.slice(start, end).join(' ')}${end < words.length ? '…' : ''}`;
}

/** Returns the sections that hold every word of `query`, those that match by heading first. */
export function searchManual(pages: readonly ManualPage[], query: string): ManualMatch[] {
  const entries = pages.flatMap((page) =>
    page.sections.map(({ heading, markdown }, sectionIndex) => ({
      page,
      sectionIndex,
      heading: heading ?? page.title,
      text: stripMarkup(markdown),
    })),
  );
  const matches = new Set([
    ...filterByQuery(entries, query, ({ heading }) => [heading]),
    ...filterByQuery(entries, query, ({ page, heading, text }) => [page.title, heading, text]),
  ]);
  return [...matches].map(({ text, ...match }) => ({ ...match, excerpt: getExcerpt(text, query) }));
}
