import { buildItem } from '../../../test/builders';
import { numberBatchSerials } from './batchSerials';

describe('numberBatchSerials', () => {
  it('numbers a new batch from 001', () => {
    expect(numberBatchSerials(' L7 ', 2, [])).toEqual({ serials: ['L7-001', 'L7-002'] });
  });

  it('continues after the highest number that the batch has', () => {
    const items = ['l7-012', 'L7-003', 'L70-099'].map((serial) => buildItem({ serial }));
    expect(numberBatchSerials('L7', 1, items)).toEqual({ serials: ['L7-013'] });
  });

  it.each([
    ['', 5, 'invalidBatch'],
    ['L7', 0, 'invalidBatch'],
    ['L7', 1.5, 'invalidBatch'],
    ['L7', NaN, 'invalidBatch'],
    ['L7', 1001, 'tooMany'],
  ])('refuses batch "%s" with %s items as %s', (batchNumber, itemCount, error) => {
    expect(numberBatchSerials(batchNumber, itemCount, [])).toEqual({ error });
  });
});
