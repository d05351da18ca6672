import { buildItemCreatePayload, buildMutation, createTestId } from '../../../test/builders';
import { dropsSafetyRestriction } from './waitingChanges';

describe("discarding an item's create", () => {
  const itemId = createTestId();
  const create = { mutation: buildMutation('item.create', itemId, buildItemCreatePayload()) };
  const buildKitQuarantine = (memberIds) => ({
    mutation: buildMutation('kit.quarantine', createTestId(), { reason: 'damage', memberIds }),
  });

  it('drops a restriction when a waiting quarantine names the item', () => {
    expect(dropsSafetyRestriction([create, buildKitQuarantine([itemId])], create)).toBe(true);
  });

  it('drops none when the waiting quarantine names other items', () => {
    const entries = [create, buildKitQuarantine([createTestId()])];

    expect(dropsSafetyRestriction(entries, create)).toBe(false);
  });
});
