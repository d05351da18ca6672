package equipment

import (
	"holdfast/server/api"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/serials"
)

// CreateItem registers an item, and quarantines it if a stored recall matches or a deleted item with its serial has defects.
func CreateItem(op *operation.Operation, id string, payload api.ItemCreatePayload) error {
	if err := op.RequireUnit(payload.UnitID); err != nil {
		return err
	}
	item := &model.Item{ItemCreatePayload: payload, CreatedOn: op.GetOccurredOn()}
	if err := prepareItem(op, item); err != nil {
		return err
	}
	if err := op.Create(id, item); err != nil {
		return err
	}
	if err := linkAttachments(op, item, item.PhotoRef, item.Documents); err != nil {
		return err
	}
	if err := InheritPredecessorDefects(op, item); err != nil {
		return err
	}
	return ApplyRecalls(op, item, nil)
}

// UpdateItem edits an item. The unit of a kit member, a component or a held item is read-only.
func UpdateItem(op *operation.Operation, id string, patch operation.Patch) error {
	item, err := operation.Load[model.Item](op, id)
	if err != nil {
		return err
	}
	oldFields, oldSerialKey := item.ItemCreatePayload, item.SerialKey
	changes, err := operation.ApplyPatch(op, item, &item.ItemCreatePayload, patch)
	if err != nil || len(changes) == 0 {
		return err
	}
	if item.UnitID != oldFields.UnitID && (item.KitID != nil || item.SystemID != nil || item.HolderWorkerID != nil) {
		return operation.Refuse(api.ErrorCodeUnitReadOnly, "unitId of item %s follows its kit, system or holder", id)
	}
	if err := prepareItem(op, item); err != nil {
		return err
	}
	if err := op.SaveEdit(item, changes...); err != nil {
		return err
	}
	if err := linkAttachments(op, item, item.PhotoRef, item.Documents); err != nil {
		return err
	}
	if item.SerialKey != oldSerialKey {
		if err := InheritPredecessorDefects(op, item); err != nil {
			return err
		}
	}
	return ApplyRecalls(op, item, &oldFields)
}

// DeleteItem deletes an item without inspections.
func DeleteItem(op *operation.Operation, id string) error {
	return operation.Delete(op, id, func(item *model.Item) error {
		if err := prepareDeletion(item); err != nil {
			return err
		}
		if err := storeDefectsForSuccessor(op, item); err != nil {
			return err
		}
		return detachItem(op, item)
	})
}

// FindItemBySerialKey returns the company's live item with this key, in any branch, or nil.
func FindItemBySerialKey(op *operation.Operation, serialKey string) (*model.Item, error) {
	return operation.FindOne[model.Item](op, "serial_key = ?", serialKey)
}

// prepareItem checks the editable fields against each other and other items, and sets the columns derived from them.
func prepareItem(op *operation.Operation, item *model.Item) error {
	if err := deriveItemColumns(op, item); err != nil {
		return err
	}
	duplicate, err := FindItemBySerialKey(op, item.SerialKey)
	if err != nil || duplicate == nil || duplicate.ID == item.ID {
		return err
	}
	refusal := operation.Refuse(api.ErrorCodeDuplicateSerial, "serial %q exists for this manufacturer and model", item.Serial).
		WithField("serial", api.FieldErrorCodeDuplicate)
	if op.Branch.ContainsUnit(duplicate.UnitID) {
		return refusal.WithRelatedRecord(duplicate).WithServerRecord(duplicate)
	}
	return refusal
}

func deriveItemColumns(op *operation.Operation, item *model.Item) error {
	if err := validateItemDates(op, item.ItemCreatePayload); err != nil {
		return err
	}
	model.RefreshNextDueOn(item)
	item.SerialKey = serials.BuildKey(item.Manufacturer, item.Model, item.Serial)
	return nil
}

func validateItemDates(op *operation.Operation, item api.ItemCreatePayload) error {
	requireNotBeforeManufacture := func(field string, date *string) error {
		if date != nil && *date < item.ManufacturedOn {
			return operation.RefuseField(field, api.FieldErrorCodeBeforeManufacture,
				"%s must not be before manufacturedOn %s, got %s", field, item.ManufacturedOn, *date)
		}
		return nil
	}
	err := operation.GetFirstError(
		op.RequireNotFuture("manufacturedOn", &item.ManufacturedOn),
		op.RequireNotFuture("purchasedOn", item.PurchasedOn),
		op.RequireNotFuture("firstUseOn", item.FirstUseOn),
		op.RequireNotFuture("priorInspectedOn", item.PriorInspectedOn),
		requireNotBeforeManufacture("firstUseOn", item.FirstUseOn),
		requireNotBeforeManufacture("priorInspectedOn", item.PriorInspectedOn),
	)
	if err == nil && item.ExpiresOn != nil && *item.ExpiresOn <= item.ManufacturedOn {
		return operation.RefuseField("expiresOn", api.FieldErrorCodeNotAfterManufacture,
			"expiresOn must be after manufacturedOn %s, got %s", item.ManufacturedOn, *item.ExpiresOn)
	}
	return err
}

// detachItem takes an item out of its kit or system and away from its holder.
func detachItem(op *operation.Operation, item *model.Item) error {
	if err := leaveKit(op, item); err != nil {
		return err
	}
	if err := leaveSystem(op, item); err != nil {
		return err
	}
	return clearHolder(op, item, &item.HolderWorkerID)
}
