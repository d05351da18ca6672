import { i18n } from '@/i18n';

import { getRefusalMessage } from './refusal';

const t = i18n.getFixedT('en', 'errors');
const relatedRecord = { targetType: 'item', id: 'item', label: 'Altura Summit Pro · H-1' };

describe('getRefusalMessage', () => {
  it('names the record that has the tag', () => {
    expect(getRefusalMessage(t, { code: 'tagInUse', relatedRecord })).toContain(
      'Tag already bound to Altura Summit Pro · H-1',
    );
  });

  it('uses the plain message when the code has no detailed one', () => {
    expect(getRefusalMessage(t, { code: 'holderMismatch', relatedRecord })).toBe(
      t('holderMismatch'),
    );
  });

  it('lists only what a unit contains', () => {
    const unitContents = {
      unitCount: 1,
      workerCount: 0,
      itemCount: 12,
      kitCount: 0,
      fallSystemCount: 0,
      managerCount: 0,
    };

    expect(getRefusalMessage(t, { code: 'unitNotEmpty', unitContents })).toContain(
      'has 1 sub-unit, 12 items.',
    );
  });

  it.each([
    [5, 'Only 5 left'],
    [0, 'None left'],
  ])('says how much is left when the stock is %i', (availableQuantity, expected) => {
    expect(getRefusalMessage(t, { code: 'insufficientStock', availableQuantity })).toContain(
      expected,
    );
  });

  it('gives a general message for a code from a newer server', () => {
    expect(getRefusalMessage(t, { code: 'futureCode' })).toBe(t('unknown'));
  });
});
