import { buildCompanyRecords, buildItem } from '../../../test/builders';
import { mergeAttachments, suggestModels } from './modelTemplates';

function suggest(overrides, typed = {}) {
  const records = buildCompanyRecords({ items: overrides.map((fields) => buildItem(fields)) });
  return suggestModels(records, { manufacturer: '', model: '', ...typed });
}

const buildDocument = (fileRef) => ({ fileRef, name: fileRef });

describe('suggestModels', () => {
  it('lists the models that contain the typed words, the most used first', () => {
    const models = ['Oval S', 'Oval L', 'oval l', 'Summit'].map((model) => ({ model }));
    const suggestions = suggest(models, { manufacturer: 'alt', model: 'OV' });
    expect(suggestions.map(({ itemCount }) => itemCount)).toEqual([2, 1]);
  });

  it('takes the manual from an older item when the newest has none', () => {
    const documents = [buildDocument('manual')];
    const [{ template }] = suggest([
      { createdOn: '2026-01-01', documents },
      { createdOn: '2026-09-01' },
    ]);
    expect(template.documents).toEqual(documents);
  });

  it.each([
    [[12, 12, 24], 12],
    [[12, 6], 6],
  ])('suggests, of the intervals %j, %i months', (intervals, expectedMonths) => {
    const [{ template }] = suggest(intervals.map((intervalMonths) => ({ intervalMonths })));
    expect(template.intervalMonths).toBe(expectedMonths);
  });
});

describe('mergeAttachments', () => {
  const previous = { photoRef: 'previous', documents: [buildDocument('previous')] };
  const template = { photoRef: 'new', documents: [buildDocument('new')] };

  it('drops the files of the model that was chosen before', () => {
    expect(mergeAttachments(previous, template, [previous, template])).toEqual(template);
  });

  it('keeps the files that the user added', () => {
    const current = { photoRef: 'own', documents: [buildDocument('own')] };
    expect(mergeAttachments(current, template, [previous, template])).toEqual({
      photoRef: 'own',
      documents: ['new', 'own'].map(buildDocument),
    });
  });
});
