// Package workwear keeps stock, which changes only by recorded movements, and issues garments to workers.
package workwear

import (
	"holdfast/server/api"
	"holdfast/server/internal/changeset"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/serials"
)

// CreateStock adds a garment type in one size. An opening quantity is recorded as a delivery.
func CreateStock(op *operation.Operation, id string, payload api.WorkwearStockCreatePayload) error {
	stock := &model.WorkwearStock{StockFields: model.StockFields{
		GarmentType: payload.GarmentType, Size: payload.Size, LowStockLevel: payload.LowStockLevel,
	}}
	if err := setGarmentKey(op, stock); err != nil {
		return err
	}
	if err := op.Create(id, stock); err != nil || payload.Quantity == nil || *payload.Quantity == 0 {
		return err
	}
	return AdjustStock(op, id, api.WorkwearStockAdjustPayload{QuantityDelta: *payload.Quantity, Reason: api.StockAdjustReasonReceive})
}

// UpdateStock edits everything about a stock but its quantity.
func UpdateStock(op *operation.Operation, id string, patch operation.Patch) error {
	stock, err := operation.Load[model.WorkwearStock](op, id)
	if err != nil {
		return err
	}
	changes, err := operation.ApplyPatch(op, stock, &stock.StockFields, patch)
	if err != nil || len(changes) == 0 {
		return err
	}
	if err := setGarmentKey(op, stock); err != nil {
		return err
	}
	return op.SaveEdit(stock, changes...)
}

// DeleteStock deletes a stock with no garments on the shelf or with workers.
func DeleteStock(op *operation.Operation, id string) error {
	return operation.Delete(op, id, func(stock *model.WorkwearStock) error {
		hasOutstanding, err := hasOutstandingIssues(op.Tx, id)
		if err != nil || (!hasOutstanding && stock.Quantity == 0) {
			return err
		}
		return operation.Refuse(api.ErrorCodeStockInUse, "stock %s has quantity %d or outstanding issues", id, stock.Quantity)
	})
}

// AdjustStock records a delivery or corrects a count.
func AdjustStock(op *operation.Operation, id string, payload api.WorkwearStockAdjustPayload) error {
	stock, err := operation.Load[model.WorkwearStock](op, id)
	if err != nil {
		return err
	}
	if payload.QuantityDelta == 0 || (payload.Reason == api.StockAdjustReasonReceive && payload.QuantityDelta < 0) {
		return operation.RefuseField("quantityDelta", api.FieldErrorCodeOutOfRange,
			"quantityDelta must not be 0, and must be positive for receive, got %d", payload.QuantityDelta)
	}
	err = moveStock(op, stock, movement{Kind: api.StockMovementKind(payload.Reason), QuantityDelta: payload.QuantityDelta, Note: payload.Note})
	if err != nil {
		return err
	}
	return op.RecordEventOn(stock, changeset.Event{
		Kind: api.EventKindEdited, Reason: string(payload.Reason), Quantity: payload.QuantityDelta, Detail: model.GetText(payload.Note),
	})
}

// moveStock is the only function that changes a stock's quantity.
func moveStock(op *operation.Operation, stock *model.WorkwearStock, change movement) error {
	if stock.Quantity+change.QuantityDelta < 0 {
		refusal := operation.Refuse(api.ErrorCodeInsufficientStock, "stock %s has quantity %d, got a change of %d",
			stock.ID, stock.Quantity, change.QuantityDelta).WithRelatedRecord(stock)
		refusal.AvailableQuantity = &stock.Quantity
		return refusal
	}
	stock.Quantity += change.QuantityDelta
	if err := op.Save(stock); err != nil {
		return err
	}
	return insertMovement(op, stock, change)
}

func setGarmentKey(op *operation.Operation, stock *model.WorkwearStock) error {
	stock.GarmentKey = serials.BuildKey(stock.GarmentType, stock.Size)
	duplicate, err := operation.FindOne[model.WorkwearStock](op, "garment_key = ?", stock.GarmentKey)
	if err != nil || duplicate == nil || duplicate.ID == stock.ID {
		return err
	}
	return operation.Refuse(api.ErrorCodeDuplicateStock, "garmentType %q already has size %q", stock.GarmentType, stock.Size).
		WithField("size", api.FieldErrorCodeDuplicate).WithRelatedRecord(duplicate)
}
