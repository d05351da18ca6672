import fc from 'fast-check';

import { createCompanyRecords } from '@/lib/companyRecords';
import { computeNextDueOn } from '@/lib/dueDate';
import { getSerialKey } from '@/lib/serial';
import { flattenUnitTree } from '@/lib/unitTree';

import { applyAccepted, buildCompanyRecords, buildMutationContext } from '../../../test/builders';
import { createScenario } from '../../../test/builders/mutationArbitrary';
import { applyMutation, checkMutation, getPendingEvents } from '.';

const context = buildMutationContext();
const { setupMutations, mutationArbitrary } = createScenario();
const initialRecords = applyAccepted(buildCompanyRecords(), ...setupMutations);
const mutationsArbitrary = fc.array(mutationArbitrary, { minLength: 40, maxLength: 80 });

const applyIfAccepted = (records, mutation) =>
  checkMutation(records, mutation, context) ? records : applyMutation(records, mutation, context);
const applyUnchecked = (records, mutation) => applyMutation(records, mutation, context);

/** Calls `checkStep` with the records after and before each mutation of many random sequences. */
function assertEveryStep(apply, checkStep) {
  const property = fc.property(mutationsArbitrary, (mutations) => {
    mutations.reduce((before, mutation) => {
      const after = apply(before, mutation);
      if (after !== before) checkStep(after, before, mutation);
      return after;
    }, initialRecords);
  });
  fc.assert(property, { seed: 9, numRuns: 40 });
}

const hasDuplicates = (values) => new Set(values).size < values.length;

describe.each([
  ['accepted mutations', applyIfAccepted],
  ['mutations that a pull has made invalid', applyUnchecked],
])('after any sequence of %s', (_, apply) => {
  it("derives each kit's members from its items", () => {
    assertEveryStep(apply, ({ kits, items }) => {
      for (const kit of kits.toArray()) {
        const members = items.toArray().filter(({ kitId }) => kitId === kit.id);
        expect(kit.memberIds).toEqual(members.map(({ id }) => id).sort());
        expect(
          members.filter(({ holderWorkerId }) => holderWorkerId !== kit.holderWorkerId),
        ).toEqual([]);
      }
    });
  });

  it('keeps retired items retired and detached', () => {
    assertEveryStep(apply, ({ items }, before) => {
      for (const { id, retiredOn } of before.items.toArray()) {
        if (retiredOn && items.has(id))
          expect(items.get(id)).toMatchObject({
            retiredOn,
            holderWorkerId: null,
            kitId: null,
            systemId: null,
          });
      }
    });
  });

  it('closes a defect only through a fit inspection that lists it', () => {
    assertEveryStep(apply, ({ items }, before, { payload }) => {
      const clearedIds = payload.verdict === 'fit' ? payload.clearedDefectIds : [];
      for (const { id, openDefects } of before.items.toArray()) {
        const expected = openDefects.filter((defect) => !clearedIds.includes(defect.id));
        if (items.has(id))
          expect(items.get(id).openDefects).toEqual(expect.arrayContaining(expected));
      }
    });
  });

  it('keeps each due date equal to the rule', () => {
    assertEveryStep(apply, ({ items, fallSystems }) => {
      const equipment = [...items.toArray(), ...fallSystems.toArray()];
      expect(equipment.filter((record) => record.nextDueOn !== computeNextDueOn(record))).toEqual(
        [],
      );
    });
  });

  it('binds a tag to one record at most', () => {
    assertEveryStep(apply, ({ items, kits }) => {
      expect(
        hasDuplicates(
          [...items.toArray(), ...kits.toArray()].flatMap(({ tagUid }) => tagUid ?? []),
        ),
      ).toBe(false);
    });
  });

  it('keeps stock at zero or above', () => {
    assertEveryStep(apply, ({ workwearStocks }) => {
      expect(workwearStocks.toArray().filter(({ quantity }) => quantity < 0)).toEqual([]);
    });
  });

  it('keeps every unit reachable from a root', () => {
    assertEveryStep(apply, (records) =>
      expect(flattenUnitTree(records)).toHaveLength(records.units.size),
    );
  });

  it('has an event for every change', () => {
    assertEveryStep(apply, (_after, before, mutation) =>
      expect(getPendingEvents(before, mutation, context)).not.toEqual([]),
    );
  });
});

describe('after any sequence of accepted mutations', () => {
  it('keeps each item in the unit of its holder, kit and system', () => {
    assertEveryStep(applyIfAccepted, ({ items, workers, kits, fallSystems }) => {
      for (const item of items.toArray()) {
        const owners = [
          workers.get(item.holderWorkerId),
          kits.get(item.kitId),
          fallSystems.get(item.systemId),
        ];
        expect(owners.filter((owner) => owner && owner.unitId !== item.unitId)).toEqual([]);
      }
    });
  });

  it('gives no new holder to an item with an open defect', () => {
    assertEveryStep(applyIfAccepted, ({ items }, before) => {
      const newlyHeld = items
        .toArray()
        .filter(
          ({ id, holderWorkerId }) =>
            holderWorkerId && holderWorkerId !== before.items.get(id).holderWorkerId,
        );
      expect(newlyHeld.flatMap(({ openDefects }) => openDefects)).toEqual([]);
    });
  });

  it('keeps serials unique', () => {
    assertEveryStep(applyIfAccepted, ({ items }) =>
      expect(hasDuplicates(items.toArray().map(getSerialKey))).toBe(false),
    );
  });
});

describe('when every referenced record is gone', () => {
  it('applies and describes any mutation without throwing', () => {
    const property = fc.property(mutationArbitrary, (mutation) => {
      expect(() => getPendingEvents(createCompanyRecords(), mutation, context)).not.toThrow();
    });
    fc.assert(property, { seed: 10, numRuns: 500 });
  });
});
