package workwear

import (
	"holdfast/server/api"
	"holdfast/server/internal/changeset"
	"holdfast/server/internal/equipment"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
)

// CreateIssue gives garments from stock to a worker.
func CreateIssue(op *operation.Operation, id string, payload api.WorkwearIssueCreatePayload) error {
	return CreateHandoverIssue(op, id, payload, nil)
}

// CreateHandoverIssue is CreateIssue as a line of the handover with this id, if not nil.
func CreateHandoverIssue(op *operation.Operation, id string, payload api.WorkwearIssueCreatePayload, handoverID *string) error {
	worker, err := equipment.LoadActiveWorker(op, payload.WorkerID)
	if err != nil {
		return err
	}
	stock, err := operation.Load[model.WorkwearStock](op, payload.StockID)
	if err != nil {
		return err
	}
	if err := op.RequireNotFuture("issuedOn", &payload.IssuedOn); err != nil {
		return err
	}
	err = moveStock(op, stock, movement{Kind: api.StockMovementKindIssue, QuantityDelta: -payload.Quantity, WorkerID: &worker.ID})
	if err != nil {
		return err
	}
	issue := &model.WorkwearIssue{
		WorkwearIssueCreatePayload: payload, UnitID: worker.UnitID, HandoverID: handoverID,
		GarmentType: stock.GarmentType, Size: stock.Size, State: api.WorkwearIssueStateIssued,
	}
	return op.Insert(id, issue, changeset.Event{
		Kind: api.EventKindIssued, WorkerID: worker.ID, WorkerName: worker.FullName, Quantity: payload.Quantity,
	})
}

// ReturnIssue takes some or all garments of an issue back into stock.
func ReturnIssue(op *operation.Operation, id string, payload api.WorkwearIssueClosePayload) error {
	issue, err := loadOutstandingIssue(op, id, payload.Quantity)
	if err != nil {
		return err
	}
	stock, err := operation.Load[model.WorkwearStock](op, issue.StockID)
	if err != nil {
		return err
	}
	err = moveStock(op, stock, movement{
		Kind: api.StockMovementKindReturn, QuantityDelta: payload.Quantity, Note: payload.Reason, WorkerID: &issue.WorkerID,
	})
	if err != nil {
		return err
	}
	issue.ReturnedQuantity += payload.Quantity
	return saveIssue(op, issue, api.EventKindReturned, payload)
}

// DismissIssue writes off some or all garments of an issue. Stock does not change.
func DismissIssue(op *operation.Operation, id string, payload api.WorkwearIssueClosePayload) error {
	issue, err := loadOutstandingIssue(op, id, payload.Quantity)
	if err != nil {
		return err
	}
	issue.DismissedQuantity += payload.Quantity
	return saveIssue(op, issue, api.EventKindDismissed, payload)
}

func loadOutstandingIssue(op *operation.Operation, id string, quantity int) (*model.WorkwearIssue, error) {
	issue, err := operation.Load[model.WorkwearIssue](op, id)
	if err != nil {
		return nil, err
	}
	if outstandingQuantity := issue.GetOutstandingQuantity(); quantity > outstandingQuantity {
		refusal := operation.Refuse(api.ErrorCodeQuantityExceedsIssue, "quantity must be at most %d, got %d", outstandingQuantity, quantity)
		refusal.AvailableQuantity = &outstandingQuantity
		return nil, refusal
	}
	return issue, nil
}

func saveIssue(op *operation.Operation, issue *model.WorkwearIssue, kind api.EventKind, payload api.WorkwearIssueClosePayload) error {
	if issue.GetOutstandingQuantity() == 0 {
		issue.ReturnedOn = new(op.GetOccurredOn())
		issue.State = api.WorkwearIssueStateDismissed
		if issue.ReturnedQuantity > 0 {
			issue.State = api.WorkwearIssueStateReturned
		}
	}
	workerName, err := op.GetWorkerName(issue.WorkerID)
	if err != nil {
		return err
	}
	return op.Save(issue, changeset.Event{
		Kind: kind, WorkerID: issue.WorkerID, WorkerName: workerName, Quantity: payload.Quantity, Detail: model.GetText(payload.Reason),
	})
}
