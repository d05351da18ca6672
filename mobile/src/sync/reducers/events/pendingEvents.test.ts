import {
  buildCompanyRecords,
  buildInspectionMutation,
  buildItem,
  buildKit,
  buildMutation,
  buildMutationContext,
  buildUnit,
  buildWorker,
  buildWorkwearIssue,
  buildWorkwearStock,
  TEST_USER_NAME,
} from '../../../../test/builders';
import { getPendingEvents } from '..';

const unit = buildUnit({ name: 'Roof' });
const worker = buildWorker({ unitId: unit.id });
const [kit, otherKit] = [
  buildKit({ name: 'Kit 1', tagUid: '04A1B2C3' }),
  buildKit({ name: 'Kit 2' }),
];
const [item, member] = [buildItem({ serial: 'H-1' }), buildItem({ serial: 'H-2', kitId: kit.id })];
const stock = buildWorkwearStock();
const issue = buildWorkwearIssue(worker, stock, { quantity: 3 });
const records = buildCompanyRecords({
  units: [unit],
  workers: [worker],
  kits: [kit, otherKit],
  items: [item, member],
  workwearStocks: [stock],
  workwearIssues: [issue],
});

const listEvents = (mutation) => getPendingEvents(records, mutation, buildMutationContext());

describe('getPendingEvents', () => {
  it('gives an inspection an event with its inspector, time and report', () => {
    const mutation = buildInspectionMutation(item.id, 'unfit', {
      doneOn: '2027-01-09T10:00:00.000Z',
    });

    expect(listEvents(mutation)).toMatchObject([
      {
        kind: 'inspected',
        mutationId: mutation.id,
        targetId: item.id,
        actorName: TEST_USER_NAME,
        at: '2027-01-09T10:00:00.000Z',
        inspection: { reportRef: mutation.payload.reportRef },
      },
    ]);
  });

  it('lists the changed fields of an edit, with units by name', () => {
    const events = listEvents(
      buildMutation('item.update', item.id, { serial: 'H-1', intervalMonths: 6, unitId: unit.id }),
    );

    expect(events).toMatchObject([
      {
        kind: 'edited',
        changes: [
          { field: 'intervalMonths', oldValue: '12', newValue: '6' },
          { field: 'unitId', oldValue: 'Harbour site', newValue: 'Roof' },
        ],
      },
    ]);
  });

  it('keeps the label of a deleted record', () => {
    expect(listEvents(buildMutation('item.delete', item.id, {}))).toMatchObject([
      { kind: 'deleted', targetLabel: 'Altura Summit Pro · H-1' },
    ]);
  });

  it('writes a rebind on both records', () => {
    expect(
      listEvents(
        buildMutation('tag.bind', item.id, {
          targetType: 'item',
          tagUid: kit.tagUid,
          rebind: true,
        }),
      ),
    ).toMatchObject([
      { kind: 'tagged', targetId: kit.id, changes: [{ newValue: null }] },
      { kind: 'tagged', targetId: item.id, changes: [{ newValue: kit.tagUid }] },
    ]);
  });

  it('writes a move between kits on the item and on both kits', () => {
    expect(
      listEvents(buildMutation('kit.addMember', otherKit.id, { itemId: member.id })),
    ).toMatchObject([
      {
        kind: 'movedKit',
        targetId: member.id,
        changes: [{ oldValue: 'Kit 1', newValue: 'Kit 2' }],
      },
      { kind: 'edited', targetId: kit.id },
      { kind: 'edited', targetId: otherKit.id },
    ]);
  });

  it("writes a kit's assignment on the kit and on each member", () => {
    const events = listEvents(buildMutation('kit.assign', kit.id, { workerId: worker.id })).filter(
      ({ kind }) => kind === 'assigned',
    );

    expect(events).toMatchObject(
      [kit, member].map(({ id }) => ({ targetId: id, workerName: worker.fullName })),
    );
  });

  it('gives a dismissal its quantity and reason', () => {
    expect(
      listEvents(buildMutation('workwearIssue.dismiss', issue.id, { quantity: 2, reason: 'Torn' })),
    ).toMatchObject([{ kind: 'dismissed', quantity: 2, detail: 'Torn', workerId: worker.id }]);
  });

  it('has no event for a mutation that changes nothing', () => {
    expect(listEvents(buildMutation('item.return', item.id, {}))).toEqual([]);
  });
});
