package equipment

import (
	"holdfast/server/api"
	"holdfast/server/internal/changeset"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/policy"
)

// CreateKit adds an empty kit.
func CreateKit(op *operation.Operation, id string, payload api.KitCreatePayload) error {
	if err := op.RequireUnit(payload.UnitID); err != nil {
		return err
	}
	kit := &model.Kit{KitCreatePayload: payload}
	if err := op.Create(id, kit); err != nil {
		return err
	}
	return linkAttachments(op, kit, kit.PhotoRef, nil)
}

// UpdateKit edits a kit. Its members move with it. The unit of a held kit is read-only.
func UpdateKit(op *operation.Operation, id string, patch operation.Patch) error {
	kit, err := operation.Load[model.Kit](op, id)
	if err != nil {
		return err
	}
	oldUnitID := kit.UnitID
	changes, err := operation.ApplyPatch(op, kit, &kit.KitCreatePayload, patch)
	if err != nil || len(changes) == 0 {
		return err
	}
	if kit.UnitID != oldUnitID && kit.HolderWorkerID != nil {
		return operation.Refuse(api.ErrorCodeUnitReadOnly, "unitId of kit %s follows its holder", id)
	}
	if err := op.SaveEdit(kit, changes...); err != nil {
		return err
	}
	if err := linkAttachments(op, kit, kit.PhotoRef, nil); err != nil {
		return err
	}
	return moveItems(op, "kit_id", id, kit.UnitID)
}

// DeleteKit deletes a kit without inspections. Its members keep their holder.
func DeleteKit(op *operation.Operation, id string) error {
	return operation.Delete(op, id, func(kit *model.Kit) error {
		if err := prepareDeletion(kit); err != nil {
			return err
		}
		kit.HolderWorkerID = nil
		return visitItems(op, "kit_id", id, func(member *model.Item) error {
			member.KitID = nil
			return op.Save(member, newMovedKitEvent(&kit.Name, nil))
		})
	})
}

// AddKitMember puts an item in a kit, taking it out of any other.
func AddKitMember(op *operation.Operation, kitID string, payload api.MemberPayload) error {
	kit, item, err := loadParentAndItem[model.Kit](op, kitID, payload.ItemID)
	if err != nil || model.GetText(item.KitID) == kitID {
		return err
	}
	if err := operation.GetFirstError(requireNotRetired(item), requireNoSystem(item)); err != nil {
		return err
	}
	if err := matchHolders(op, kit, item); err != nil {
		return err
	}
	if err := setKit(op, item, kit); err != nil {
		return err
	}
	if err := moveToUnit(op, item, &item.UnitID, kit.UnitID); err != nil {
		return err
	}
	return op.SaveEdit(kit, api.EventChange{Field: "memberIds", NewValue: new(item.GetIdentity().Label)})
}

// RemoveKitMember takes an item out of a kit. The item keeps its holder and unit.
func RemoveKitMember(op *operation.Operation, kitID string, payload api.MemberPayload) error {
	_, item, err := loadParentAndItem[model.Kit](op, kitID, payload.ItemID)
	if err != nil || model.GetText(item.KitID) != kitID {
		return err
	}
	return leaveKit(op, item)
}

// matchHolders gives a kit and an item that joins it the same holder. It never takes equipment away from a worker.
func matchHolders(op *operation.Operation, kit *model.Kit, item *model.Item) error {
	if model.GetText(kit.HolderWorkerID) == model.GetText(item.HolderWorkerID) {
		return nil
	}
	if item.HolderWorkerID == nil {
		if err := op.Actor.RequirePermission(policy.AssignEquipment); err != nil {
			return err
		}
		worker, err := LoadActiveWorker(op, *kit.HolderWorkerID)
		if err != nil {
			return err
		}
		return assignUsableItem(op, item, worker)
	}
	isKitInUse, err := hasMembers(op, kit.ID)
	if err != nil {
		return err
	}
	if isKitInUse {
		return operation.Refuse(api.ErrorCodeHolderMismatch, "item %s and kit %s have different holders", item.ID, kit.ID)
	}
	worker, err := operation.Load[model.Worker](op, *item.HolderWorkerID)
	if err != nil {
		return err
	}
	return assignKitRecord(op, kit, worker)
}

func leaveKit(op *operation.Operation, item *model.Item) error {
	if item.KitID == nil {
		return nil
	}
	return setKit(op, item, nil)
}

// setKit moves an item to newKit, or out of every kit when newKit is nil. It updates the old kit but not the new one.
func setKit(op *operation.Operation, item *model.Item, newKit *model.Kit) error {
	oldKitID := item.KitID
	var newKitName *string
	item.KitID = nil
	if newKit != nil {
		item.KitID, newKitName = &newKit.ID, &newKit.Name
	}
	if oldKitID == nil {
		return op.Save(item, newMovedKitEvent(nil, newKitName))
	}
	oldKit, err := operation.LoadReferenced[model.Kit](op, *oldKitID)
	if err != nil {
		return err
	}
	if err := op.Save(item, newMovedKitEvent(&oldKit.Name, newKitName)); err != nil {
		return err
	}
	if err := op.SaveEdit(oldKit, api.EventChange{Field: "memberIds", OldValue: new(item.GetIdentity().Label)}); err != nil {
		return err
	}
	if isKitInUse, err := hasMembers(op, oldKit.ID); err != nil || isKitInUse {
		return err
	}
	return clearHolder(op, oldKit, &oldKit.HolderWorkerID)
}

func newMovedKitEvent(oldKitName, newKitName *string) changeset.Event {
	return changeset.Event{
		Kind:    api.EventKindMovedKit,
		Changes: []api.EventChange{{Field: "kitId", OldValue: oldKitName, NewValue: newKitName}},
	}
}

func requireNoKit(item *model.Item) error {
	if item.KitID != nil {
		return operation.Refuse(api.ErrorCodeItemInKit, "item %s is in kit %s", item.ID, *item.KitID).WithRelatedRecord(item)
	}
	return nil
}

func loadParentAndItem[T any, P operation.EntityPointer[T]](op *operation.Operation, parentID, itemID string) (P, *model.Item, error) {
	parent, err := operation.Load[T, P](op, parentID)
	if err != nil {
		return nil, nil, err
	}
	item, err := operation.Load[model.Item](op, itemID)
	return parent, item, err
}
