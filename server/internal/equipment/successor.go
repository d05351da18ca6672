package equipment

import (
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/policy"
)

// LoadItemOrSuccessor is operation.LoadIncludingDeleted, except that for a deleted item it returns the live item that
// has its serial now, if there is one. Both records describe the same object.
func LoadItemOrSuccessor(op *operation.Operation, id string) (*model.Item, error) {
	item, err := operation.LoadIncludingDeleted[model.Item](op, id)
	if err != nil || !operation.IsDeleted(item) {
		return item, err
	}
	successor, err := FindItemBySerialKey(op, item.SerialKey)
	if err != nil || successor == nil {
		return item, err
	}
	// The object was in the actor's scope until the deletion.
	if *item.DeletedAt >= policy.GetGraceStart(op.Now) {
		return successor, nil
	}
	return successor, op.RequireInScope(successor)
}

// storeDefectsForSuccessor opens a defect on an item that is being deleted for each other reason that makes it unsafe:
// its system's defects, or its retirement. It writes no event.
func storeDefectsForSuccessor(op *operation.Operation, item *model.Item) error {
	listDefects := listSystemDefects
	if item.IsRetired() {
		listDefects = listRetirementDefects
	}
	defects, err := listDefects(op, item)
	if err != nil {
		return err
	}
	for _, defect := range defects {
		if _, err := OpenDefect(op, item, defect); err != nil {
			return err
		}
	}
	return nil
}

// listRetirementDefects returns one defect if the item was retired for a reason that is also a quarantine's, or none.
func listRetirementDefects(op *operation.Operation, item *model.Item) ([]api.Defect, error) {
	var kinds []api.DefectKind
	err := op.Tx.Raw(`SELECT reason FROM events WHERE target_id = ? AND kind = 'retired'
		AND reason IN ('fallArrest', 'damage', 'recall', 'missing')`, item.ID).Scan(&kinds).Error
	if err != nil || len(kinds) == 0 {
		return nil, err
	}
	return []api.Defect{{ID: op.MutationID, Kind: kinds[0], At: op.OccurredAt}}, nil
}

// InheritPredecessorDefects opens the defects of the deleted items with item's serial, so that deleting an item and
// registering it again cannot return it to service. Call it whenever a live item takes a serial.
func InheritPredecessorDefects(op *operation.Operation, item *model.Item) error {
	defectsBySerialKey, err := loadDeletedItemDefects(op, "serial_key = ?", item.SerialKey)
	if err != nil {
		return err
	}
	for _, defect := range defectsBySerialKey[item.SerialKey] {
		if err := quarantineEquipment(op, item, defect, ""); err != nil {
			return err
		}
	}
	return nil
}

// loadDeletedItemDefects returns, by serial key, the open defects of the deleted items that match the SQL condition.
func loadDeletedItemDefects(op *operation.Operation, condition string, args ...any) (map[string][]api.Defect, error) {
	var items []model.Item
	err := op.Tx.Select("serial_key", "open_defects").
		Where("company_id = ? AND deleted_at IS NOT NULL AND json_array_length(open_defects) > 0 AND "+condition,
			append([]any{op.CompanyID}, args...)...).Find(&items).Error
	defectsBySerialKey := map[string][]api.Defect{}
	for _, item := range items {
		defectsBySerialKey[item.SerialKey] = append(defectsBySerialKey[item.SerialKey], item.OpenDefects...)
	}
	return defectsBySerialKey, err
}

// addOpenDefect adds a defect to an item that is not stored yet, unless the item has it.
func addOpenDefect(item *model.Item, defect api.Defect) {
	if !slices.ContainsFunc(item.OpenDefects, func(open api.Defect) bool { return open.ID == defect.ID }) {
		item.OpenDefects = append(item.OpenDefects, defect)
	}
}
