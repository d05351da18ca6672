// Package equipment holds the rules of items, kits and fall systems.
//
// Every service keeps these invariants. An item is in a kit or a system, never both. Members and components are in
// their parent's unit, and held equipment is in its holder's. A kit and its members have one holder, and an empty kit
// has none.
package equipment

import (
	"holdfast/server/api"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
)

// LoadTargetIncludingDeleted is operation.LoadIncludingDeleted for a type that is known at run time.
func LoadTargetIncludingDeleted(op *operation.Operation, targetType api.TargetType, id string) (model.Target, error) {
	switch targetType {
	case api.TargetTypeKit:
		return operation.LoadIncludingDeleted[model.Kit](op, id)
	case api.TargetTypeFallSystem:
		return operation.LoadIncludingDeleted[model.FallSystem](op, id)
	default:
		return operation.LoadIncludingDeleted[model.Item](op, id)
	}
}

func loadTarget(op *operation.Operation, targetType api.TargetType, id string) (model.Target, error) {
	target, err := LoadTargetIncludingDeleted(op, targetType, id)
	if err == nil && operation.IsDeleted(target) {
		return nil, operation.RefuseUnknownRecord(id)
	}
	return target, err
}

// prepareDeletion refuses a target with inspections, and frees its tag.
func prepareDeletion(target model.Target) error {
	inspectable := target.GetInspectable()
	if inspectable.InspectionCount > 0 {
		return operation.Refuse(api.ErrorCodeHasInspections, "record %s has %d inspections",
			target.GetRecord().ID, inspectable.InspectionCount)
	}
	inspectable.TagUID = nil
	return nil
}

func requireNotRetired(equipment model.Equipment) error {
	if equipment.GetCondition().IsRetired() {
		return operation.Refuse(api.ErrorCodeRetired, "record %s is retired", equipment.GetRecord().ID).WithRelatedRecord(equipment)
	}
	return nil
}

func linkAttachments(op *operation.Operation, target model.Target, photoRef *string, documents []api.Document) error {
	fileRefs := []string{model.GetText(photoRef)}
	for _, document := range documents {
		fileRefs = append(fileRefs, document.FileRef)
	}
	return op.LinkFiles(target, fileRefs...)
}

// visitItems calls visit for each live item whose column equals id, and stops at the first error.
func visitItems(op *operation.Operation, column, id string, visit func(*model.Item) error) error {
	items, err := operation.FindAll[model.Item](op, column+" = ?", id)
	if err != nil {
		return err
	}
	for _, item := range items {
		if err := visit(item); err != nil {
			return err
		}
	}
	return nil
}

func hasMembers(op *operation.Operation, kitID string) (bool, error) {
	var exists bool
	err := op.Tx.Raw("SELECT EXISTS (SELECT 1 FROM items WHERE kit_id = ?)", kitID).Row().Scan(&exists)
	return exists, err
}

func requireMembers(op *operation.Operation, kitID string) error {
	if exists, err := hasMembers(op, kitID); err != nil || exists {
		return err
	}
	return operation.Refuse(api.ErrorCodeKitEmpty, "kit %s has no members", kitID)
}
