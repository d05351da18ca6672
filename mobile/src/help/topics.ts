/** A topic has a page in `pages/<language>/<topic>.md` and a tutorial at `help:topics.<topic>`. */
export const HELP_GROUPS = [
  { key: 'start', topics: ['account', 'organization', 'tags', 'scan'] },
  { key: 'equipment', topics: ['items', 'bulk', 'kits', 'systems'] },
  { key: 'inspections', topics: ['inspection', 'batch', 'deadlines', 'safety', 'compliance'] },
  { key: 'people', topics: ['workers', 'workwear', 'handover'] },
  { key: 'data', topics: ['sync', 'import', 'export'] },
] as const;

export type HelpTopic = (typeof HELP_GROUPS)[number]['topics'][number];

export const HELP_TOPICS: readonly HelpTopic[] = HELP_GROUPS.flatMap(({ topics }) => topics);

/** Returns the topic that a link such as `tags.md` opens. */
export function findLinkedTopic(href: string): HelpTopic | undefined {
  return HELP_TOPICS.find((topic) => href === `${topic}.md`);
}
