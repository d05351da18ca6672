import {
  applyAccepted,
  buildCompanyRecords,
  buildItem,
  buildKit,
  buildMutation,
  getRefusal,
} from '../../../test/builders';

const tagUid = '04A1B2C3';
const kit = buildKit({ tagUid });
const item = buildItem();
const records = buildCompanyRecords({ kits: [kit], items: [item] });

describe('tags', () => {
  it('refuses a tag that another record has, and names that record', () => {
    expect(
      getRefusal(records, buildMutation('tag.bind', item.id, { targetType: 'item', tagUid })),
    ).toMatchObject({ code: 'tagInUse', relatedRecord: { label: kit.name } });
  });

  it('takes the tag from the other record on a rebind', () => {
    const rebound = applyAccepted(
      records,
      buildMutation('tag.bind', item.id, { targetType: 'item', tagUid, rebind: true }),
    );

    expect([rebound.kits.get(kit.id).tagUid, rebound.items.get(item.id).tagUid]).toEqual([
      null,
      tagUid,
    ]);
  });

  it('keeps a newer tag when an earlier one is unbound', () => {
    expect(
      applyAccepted(
        records,
        buildMutation('tag.unbind', kit.id, { targetType: 'kit', tagUid: '04FFFFFF' }),
      ),
    ).toBe(records);
  });
});
