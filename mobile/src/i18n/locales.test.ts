import { resolveLanguage, resources } from '.';

function flattenMessages(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => flattenMessages(child, `${path}/${key}`));
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.+?}}/g))].sort(),
    ]),
  );
}

describe('translations', () => {
  it.each(Object.keys(resources.en))(
    'has the same keys and placeholders in English and Italian for %s',
    (namespace) => {
      expect(getPlaceholdersByKey(resources.it[namespace])).toEqual(
        getPlaceholdersByKey(resources.en[namespace]),
      );
    },
  );

  it('has no empty message', () => {
    expect(flattenMessages(resources).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

describe('resolveLanguage', () => {
  it('returns the first supported language when several are given', () => {
    expect(resolveLanguage([null, 'de-CH', 'it-CH', 'en-GB'])).toBe('it');
  });

  it('returns English when no language is supported', () => {
    expect(resolveLanguage(['de-DE'])).toBe('en');
  });
});
