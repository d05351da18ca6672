import fc from 'fast-check';

import {
  buildInspectionMutation,
  buildMemberInspection,
  buildMutation,
  createTestId,
} from '../../../test/builders';
import { createScenario } from '../../../test/builders/mutationArbitrary';
import { getFileRefs, getReferencedIds, remapItemId } from '.';

const { setupMutations, mutationArbitrary } = createScenario();

describe('getReferencedIds', () => {
  it('lists the inspection, its target and each member', () => {
    const member = buildMemberInspection('member', 'fit');
    const mutation = buildInspectionMutation('kit', 'unfit', {
      targetType: 'kit',
      members: [member],
      absentMemberIds: ['absent'],
    });

    expect(getReferencedIds(mutation)).toEqual([
      mutation.recordId,
      'kit',
      member.id,
      'member',
      'absent',
    ]);
  });

  it('includes every scenario record that a mutation names', () => {
    const recordIds = setupMutations.map(({ recordId }) => recordId);
    fc.assert(
      fc.property(mutationArbitrary, (mutation) => {
        const namedIds = recordIds.filter((id) => JSON.stringify(mutation).includes(id));

        expect(getReferencedIds(mutation)).toEqual(expect.arrayContaining(namedIds));
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe('getFileRefs', () => {
  it("lists an inspection's signature, report and photos at every level, once each", () => {
    const results = [{ key: 'stitching', text: 'Stitching', outcome: 'fail', photos: ['point'] }];
    const members = [
      buildMemberInspection('member', 'unfit', { results, photos: ['member', 'own'] }),
    ];
    const mutation = buildInspectionMutation('kit', 'unfit', {
      signatureRef: 'signature',
      reportRef: 'report',
      photos: ['own'],
      members,
    });

    expect(getFileRefs(mutation)).toEqual(['signature', 'report', 'own', 'member', 'point']);
  });

  it("lists an item's photo and documents", () => {
    const mutation = buildMutation('item.update', 'item', {
      photoRef: 'photo',
      documents: [{ name: 'Manual', fileRef: 'manual' }],
    });

    expect(getFileRefs(mutation)).toEqual(['photo', 'manual']);
  });

  it('lists nothing for a cleared photo', () => {
    expect(getFileRefs(buildMutation('kit.update', 'kit', { photoRef: null }))).toEqual([]);
  });
});

describe('remapItemId', () => {
  it('replaces every reference to the item and changes nothing else', () => {
    const fromId = setupMutations.find(({ type }) => type === 'item.create').recordId;
    const toId = createTestId();
    fc.assert(
      fc.property(mutationArbitrary, (mutation) => {
        const expected = JSON.parse(JSON.stringify(mutation).replaceAll(fromId, toId));

        expect(remapItemId(mutation, fromId, toId)).toEqual(expected);
      }),
      { seed: 8, numRuns: 1_000 },
    );
  });
});
