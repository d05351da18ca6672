import {
  applyAccepted,
  buildCompanyRecords,
  buildFallSystem,
  buildInspectionMutation,
  buildItem,
  buildMemberInspection,
  buildMutation,
  buildMutationContext,
} from '../../../test/builders';

import { applyMutation } from '.';

const system = buildFallSystem();
const anchor = buildItem({ systemId: system.id });
const records = buildCompanyRecords({ fallSystems: [system], items: [anchor] });

const removal = buildMutation('fallSystem.removeComponent', system.id, { itemId: anchor.id });
const payload = { reason: 'fallArrest', componentIds: [anchor.id] };
const quarantine = buildMutation('fallSystem.quarantine', system.id, payload);
const retirement = buildMutation('fallSystem.retire', system.id, payload);
const failedInspection = buildInspectionMutation(system.id, 'unfit', {
  targetType: 'fallSystem',
  members: [buildMemberInspection(anchor.id, 'fit')],
});

const listAnchorDefects = (...mutations) =>
  applyAccepted(records, ...mutations).items.get(anchor.id).openDefects;

describe.each([
  ['quarantine', quarantine, 'fallArrest'],
  ['retirement', retirement, 'componentRemoved'],
  ['failed inspection', failedInspection, 'failedInspection'],
])("a system's %s", (_, mutation, kind) => {
  it('opens a defect on a component that is removed afterwards', () => {
    expect(listAnchorDefects(mutation, removal)).toMatchObject([{ kind }]);
  });

  it('opens a defect on a component that was removed before it arrived', () => {
    expect(listAnchorDefects(removal, mutation)).toMatchObject([{ kind }]);
  });

  it('opens a defect on a component of a system that was deleted before it arrived', () => {
    const pulled = buildCompanyRecords({ items: [{ ...anchor, systemId: null }] });

    const { items } = applyMutation(pulled, mutation, buildMutationContext());

    expect(items.get(anchor.id).openDefects).toMatchObject([{ kind }]);
  });

  it('opens no defect on a component that stays', () => {
    expect(listAnchorDefects(mutation)).toEqual([]);
  });
});

it('applies a stored system quarantine that has no componentIds', () => {
  const stored = buildMutation('fallSystem.quarantine', system.id, { reason: 'damage' });

  expect(applyAccepted(records, stored).fallSystems.get(system.id).openDefects).toHaveLength(1);
});
