package equipment

import (
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
)

// CreateFallSystem registers a system with no components.
func CreateFallSystem(op *operation.Operation, id string, payload api.FallSystemCreatePayload) error {
	if err := op.RequireUnit(payload.UnitID); err != nil {
		return err
	}
	system := &model.FallSystem{FallSystemCreatePayload: payload}
	if err := prepareFallSystem(op, system); err != nil {
		return err
	}
	if err := op.Create(id, system); err != nil {
		return err
	}
	return linkAttachments(op, system, system.PhotoRef, system.Documents)
}

// UpdateFallSystem edits a system. Its components move with it.
func UpdateFallSystem(op *operation.Operation, id string, patch operation.Patch) error {
	system, err := operation.Load[model.FallSystem](op, id)
	if err != nil {
		return err
	}
	changes, err := operation.ApplyPatch(op, system, &system.FallSystemCreatePayload, patch)
	if err != nil || len(changes) == 0 {
		return err
	}
	if err := prepareFallSystem(op, system); err != nil {
		return err
	}
	if err := op.SaveEdit(system, changes...); err != nil {
		return err
	}
	if err := linkAttachments(op, system, system.PhotoRef, system.Documents); err != nil {
		return err
	}
	return moveItems(op, "system_id", id, system.UnitID)
}

// DeleteFallSystem deletes a system without inspections. Its components remain as items.
func DeleteFallSystem(op *operation.Operation, id string) error {
	return operation.Delete(op, id, func(system *model.FallSystem) error {
		if err := prepareDeletion(system); err != nil {
			return err
		}
		return visitItems(op, "system_id", id, func(component *model.Item) error {
			if err := inheritSystemDefects(op, component); err != nil {
				return err
			}
			component.SystemID = nil
			return op.SaveEdit(component, api.EventChange{Field: "systemId", OldValue: &system.Name})
		})
	})
}

// AddComponent makes an item part of a system, taking it out of any other.
func AddComponent(op *operation.Operation, systemID string, payload api.MemberPayload) error {
	system, item, err := loadParentAndItem[model.FallSystem](op, systemID, payload.ItemID)
	if err != nil || model.GetText(item.SystemID) == systemID {
		return err
	}
	err = operation.GetFirstError(requireNotRetired(system), requireNotRetired(item), requireNoKit(item),
		requireNoHolder(item, item.HolderWorkerID))
	if err != nil {
		return err
	}
	if err := takeOutComponent(op, item); err != nil {
		return err
	}
	item.SystemID = &system.ID
	if err := op.SaveEdit(item, api.EventChange{Field: "systemId", NewValue: &system.Name}); err != nil {
		return err
	}
	if err := moveToUnit(op, item, &item.UnitID, system.UnitID); err != nil {
		return err
	}
	return op.SaveEdit(system, api.EventChange{Field: "componentIds", NewValue: new(item.GetIdentity().Label)})
}

// RemoveComponent takes an item out of a system, which puts the system out of service.
func RemoveComponent(op *operation.Operation, systemID string, payload api.MemberPayload) error {
	_, item, err := loadParentAndItem[model.FallSystem](op, systemID, payload.ItemID)
	if err != nil || model.GetText(item.SystemID) != systemID {
		return err
	}
	return takeOutComponent(op, item)
}

func prepareFallSystem(op *operation.Operation, system *model.FallSystem) error {
	model.RefreshNextDueOn(system)
	return operation.GetFirstError(
		op.RequireNotFuture("installedOn", &system.InstalledOn),
		op.RequireNotFuture("priorInspectedOn", system.PriorInspectedOn),
	)
}

func leaveSystem(op *operation.Operation, item *model.Item) error {
	if item.SystemID == nil {
		return nil
	}
	system, err := operation.LoadReferenced[model.FallSystem](op, *item.SystemID)
	if err != nil {
		return err
	}
	item.SystemID = nil
	if err := op.SaveEdit(item, api.EventChange{Field: "systemId", OldValue: &system.Name}); err != nil {
		return err
	}
	if err := op.SaveEdit(system, api.EventChange{Field: "componentIds", OldValue: new(item.GetIdentity().Label)}); err != nil {
		return err
	}
	defect := api.Defect{ID: op.MutationID, Kind: api.DefectKindComponentRemoved, At: op.OccurredAt, Note: &item.Serial}
	return quarantineEquipment(op, system, defect, "")
}

// takeOutComponent is leaveSystem for an item that stays in use.
func takeOutComponent(op *operation.Operation, item *model.Item) error {
	if err := inheritSystemDefects(op, item); err != nil {
		return err
	}
	return leaveSystem(op, item)
}

// inheritSystemDefects opens the defects of an item's system on the item, so that leaving the system cannot return it
// to service.
func inheritSystemDefects(op *operation.Operation, item *model.Item) error {
	defects, err := listSystemDefects(op, item)
	if err != nil {
		return err
	}
	for _, defect := range defects {
		if err := quarantineEquipment(op, item, defect, ""); err != nil {
			return err
		}
	}
	return nil
}

// listSystemDefects returns the defects that an item takes from its system when it leaves. A componentRemoved defect
// of the system says nothing of the other components.
func listSystemDefects(op *operation.Operation, item *model.Item) ([]api.Defect, error) {
	if item.SystemID == nil {
		return nil, nil
	}
	system, err := operation.LoadReferenced[model.FallSystem](op, *item.SystemID)
	if err != nil {
		return nil, err
	}
	defects := slices.DeleteFunc(system.OpenDefects, func(defect api.Defect) bool {
		return defect.Kind == api.DefectKindComponentRemoved
	})
	if system.IsRetired() {
		defects = append(defects, newRetiredSystemDefect(op, system))
	}
	return defects, nil
}

// newRetiredSystemDefect keeps a former component of a retired system out of service until it is inspected.
func newRetiredSystemDefect(op *operation.Operation, system *model.FallSystem) api.Defect {
	return api.Defect{ID: op.MutationID, Kind: api.DefectKindComponentRemoved, At: op.OccurredAt, Note: &system.Name}
}

func requireNoSystem(item *model.Item) error {
	if item.SystemID != nil {
		return operation.Refuse(api.ErrorCodeItemInSystem, "item %s is a component of system %s", item.ID, *item.SystemID).
			WithRelatedRecord(item)
	}
	return nil
}
