import {
  applyAccepted,
  buildCompanyRecords,
  buildItem,
  buildKit,
  buildMutation,
  buildUnit,
  buildWorker,
  getRefusal,
} from '../../../test/builders';

const unit = buildUnit();
const worker = buildWorker({ unitId: unit.id });
const held = { holderWorkerId: worker.id, unitId: unit.id };
const buildRecords = (kits, items) =>
  buildCompanyRecords({ units: [unit], workers: [worker], kits, items });
const buildAddition = (kit, item) => buildMutation('kit.addMember', kit.id, { itemId: item.id });

describe('kit.addMember', () => {
  it("moves an item from its old kit into the new kit's unit", () => {
    const [oldKit, newKit] = [buildKit(), buildKit({ unitId: unit.id })];
    const item = buildItem({ kitId: oldKit.id });

    const records = applyAccepted(
      buildRecords([oldKit, newKit], [item]),
      buildAddition(newKit, item),
    );

    expect(records.items.get(item.id)).toMatchObject({ kitId: newKit.id, unitId: unit.id });
    expect(records.kits.get(oldKit.id).memberIds).toEqual([]);
  });

  it('gives an empty kit the holder of its first member', () => {
    const [kit, item] = [buildKit(), buildItem(held)];

    expect(
      applyAccepted(buildRecords([kit], [item]), buildAddition(kit, item)).kits.get(kit.id),
    ).toMatchObject(held);
  });

  it('refuses a held item when the kit has members and no holder', () => {
    const [kit, item] = [buildKit(), buildItem(held)];

    expect(
      getRefusal(
        buildRecords([kit], [item, buildItem({ kitId: kit.id })]),
        buildAddition(kit, item),
      ).code,
    ).toBe('holderMismatch');
  });

  describe('to a held kit', () => {
    const kit = buildKit(held);
    const [usable, overdue] = [buildItem(), buildItem({ nextDueOn: '2027-01-01' })];
    const records = buildRecords([kit], [usable, overdue, buildItem({ ...held, kitId: kit.id })]);

    it("assigns the item to the kit's holder", () => {
      expect(applyAccepted(records, buildAddition(kit, usable)).items.get(usable.id)).toMatchObject(
        held,
      );
    });

    it('refuses an overdue item', () => {
      expect(getRefusal(records, buildAddition(kit, overdue)).code).toBe('overdue');
    });

    it('refuses an inspector, who may not assign', () => {
      expect(getRefusal(records, buildAddition(kit, usable), { role: 'inspector' }).code).toBe(
        'forbidden',
      );
    });
  });
});

describe('leaving a kit', () => {
  const kit = buildKit(held);
  const member = buildItem({ ...held, kitId: kit.id });

  it.each([
    buildMutation('kit.removeMember', kit.id, { itemId: member.id }),
    buildMutation('kit.delete', kit.id, {}),
  ])('keeps the holder of the member on $type', (mutation) => {
    expect(
      applyAccepted(buildRecords([kit], [member]), mutation).items.get(member.id),
    ).toMatchObject({ ...held, kitId: null });
  });
});
