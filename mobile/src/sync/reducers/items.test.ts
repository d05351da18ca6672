import {
  applyAccepted,
  buildCompanyRecords,
  buildItem,
  buildItemCreatePayload,
  buildMutation,
  buildRecall,
  buildUnit,
  createTestId,
  getRefusal,
  TEST_TODAY,
} from '../../../test/builders';

const buildCreate = (overrides, occurredAt) =>
  buildMutation('item.create', createTestId(), buildItemCreatePayload(overrides), occurredAt);

function createItem(overrides, collections = {}, occurredAt = undefined) {
  const mutation = buildCreate(overrides, occurredAt);
  return applyAccepted(buildCompanyRecords(collections), mutation).items.get(mutation.recordId);
}

describe('item.create', () => {
  it('sets the due date one interval after first use', () => {
    expect(createItem({ firstUseOn: '2027-01-01' })).toMatchObject({
      version: 1,
      nextDueOn: '2028-01-01',
    });
  });

  it("dates the item in the company's zone", () => {
    expect(createItem({}, {}, '2027-01-08T23:30:00Z').createdOn).toBe('2027-01-09');
  });

  it("dates the item today when the phone's clock is ahead", () => {
    expect(createItem({}, {}, '2030-01-01T00:00:00Z').createdOn).toBe(TEST_TODAY);
  });

  it.each([
    [{ serial: ' ' }, { serial: 'required' }],
    [{ intervalMonths: 0 }, { intervalMonths: 'outOfRange' }],
    [{ intervalMonths: 61 }, { intervalMonths: 'outOfRange' }],
    [{ intervalMonths: 1.5 }, { intervalMonths: 'invalid' }],
    [{ manufacturedOn: '2027-01-11' }, { manufacturedOn: 'futureDate' }],
    [{ firstUseOn: '2026-02-30' }, { firstUseOn: 'invalid' }],
    [{ firstUseOn: '2026-02-28' }, { firstUseOn: 'beforeManufacture' }],
    [{ expiresOn: '2026-03-01' }, { expiresOn: 'notAfterManufacture' }],
  ])('refuses %j and names the field', (overrides, fields) => {
    expect(getRefusal(buildCompanyRecords(), buildCreate(overrides))).toEqual({
      code: 'validationFailed',
      fields,
    });
  });

  it('refuses the serial of a retired item in another letter case, and names that item', () => {
    const existing = buildItem({ serial: 'H-1', retiredOn: '2027-01-01' });

    expect(
      getRefusal(buildCompanyRecords({ items: [existing] }), buildCreate({ serial: 'h-1 ' })),
    ).toMatchObject({
      code: 'duplicateSerial',
      relatedRecord: { id: existing.id, label: 'Altura Summit Pro · H-1' },
    });
  });

  it('opens a defect when a stored recall matches', () => {
    const recall = buildRecall();

    expect(createItem({}, { recalls: [recall] }).openDefects).toMatchObject([
      { id: recall.id, kind: 'recall' },
    ]);
  });
});

describe('item.update', () => {
  const item = buildItem({ documents: [{ name: 'Manual', fileRef: createTestId() }] });
  const records = buildCompanyRecords({ items: [item] });
  const buildUpdate = (payload) => buildMutation('item.update', item.id, payload);

  it('moves the due date and raises the version when the interval is shortened', () => {
    expect(
      applyAccepted(records, buildUpdate({ intervalMonths: 6 })).items.get(item.id),
    ).toMatchObject({ nextDueOn: '2027-01-01', version: 2 });
  });

  it('returns the same records when no value differs', () => {
    const documents = [{ fileRef: item.documents[0].fileRef, name: 'Manual' }];

    expect(
      applyAccepted(
        records,
        buildUpdate({ documents, serial: item.serial, firstUseOn: undefined }),
      ),
    ).toBe(records);
  });

  it('refuses to change the unit of a held item', () => {
    const unit = buildUnit();
    const held = buildCompanyRecords({
      units: [unit],
      items: [{ ...item, holderWorkerId: createTestId() }],
    });

    expect(getRefusal(held, buildUpdate({ unitId: unit.id })).code).toBe('unitReadOnly');
  });

  it('opens a defect when a corrected serial falls inside a recall', () => {
    const recalled = buildCompanyRecords({
      items: [item],
      recalls: [buildRecall({ serialFrom: 'R-1', serialTo: 'R-9' })],
    });

    expect(
      applyAccepted(recalled, buildUpdate({ serial: 'R-5' })).items.get(item.id).openDefects,
    ).toHaveLength(1);
  });

  it('does not reopen a recall defect that was cleared', () => {
    const cleared = buildCompanyRecords({ items: [item], recalls: [buildRecall()] });

    expect(
      applyAccepted(cleared, buildUpdate({ notes: 'Repaired' })).items.get(item.id).openDefects,
    ).toEqual([]);
  });
});

describe('item.delete', () => {
  it('refuses an item that has inspections', () => {
    const item = buildItem({ inspectionCount: 1 });

    expect(
      getRefusal(buildCompanyRecords({ items: [item] }), buildMutation('item.delete', item.id, {}))
        .code,
    ).toBe('hasInspections');
  });

  it('accepts an item that is already gone', () => {
    expect(
      getRefusal(buildCompanyRecords(), buildMutation('item.delete', createTestId(), {})),
    ).toBeUndefined();
  });
});
