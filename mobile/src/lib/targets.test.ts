import { buildCompanyRecords, buildFallSystem, buildItem, buildKit } from '../../test/builders';
import { findTargetByTagUid } from './targets';

const item = buildItem({ tagUid: '04000001', retiredOn: '2027-01-01' });
const kit = buildKit({ tagUid: '04000002' });
const system = buildFallSystem({ tagUid: '04000003' });
const records = buildCompanyRecords({ items: [item], kits: [kit], fallSystems: [system] });

describe('findTargetByTagUid', () => {
  it.each([
    ['item', item],
    ['kit', kit],
    ['fallSystem', system],
  ])('finds a tagged %s', (targetType, record) => {
    expect(findTargetByTagUid(records, record.tagUid)).toEqual({ targetType, record });
  });

  it('returns undefined for an unknown tag', () => {
    expect(findTargetByTagUid(records, '04FFFFFF')).toBeUndefined();
  });
});
