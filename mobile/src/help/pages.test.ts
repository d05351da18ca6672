import { resources } from '@/i18n';

import { HELP_PAGES } from './pages.gen';
import { findLinkedTopic, HELP_TOPICS } from './topics';

describe.each(Object.keys(resources))('help pages in %s', (language) => {
  const pages = HELP_PAGES[language];

  it('has exactly one page for each listed topic', () => {
    expect(Object.keys(pages).sort()).toEqual([...HELP_TOPICS].sort());
  });

  it('starts every page with its title', () => {
    expect(Object.keys(pages).filter((topic) => !pages[topic].startsWith('# '))).toEqual([]);
  });

  it('links only to listed topics', () => {
    const links = Object.entries(pages).flatMap(([topic, markdown]) =>
      [...markdown.matchAll(/\]\((.*?)\)/g)].map(([, href]) => ({ topic, href })),
    );

    expect(links).not.toEqual([]);
    expect(links.filter(({ href }) => !findLinkedTopic(href))).toEqual([]);
  });
});
