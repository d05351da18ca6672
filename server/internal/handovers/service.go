// Package handovers gives equipment and workwear to a worker against one signature.
package handovers

import (
	"holdfast/server/api"
	"holdfast/server/internal/changeset"
	"holdfast/server/internal/equipment"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/workwear"
)

// CreateHandover stores the signed receipt and applies each of its lines. Call it through RunAtomically.
func CreateHandover(op *operation.Operation, id string, payload api.HandoverCreatePayload) error {
	worker, err := equipment.LoadActiveWorker(op, payload.WorkerID)
	if err != nil {
		return err
	}
	if len(payload.ItemIds)+len(payload.KitIds)+len(payload.Workwear) == 0 {
		return operation.RefuseField("itemIds", api.FieldErrorCodeRequired, "itemIds, kitIds and workwear must not all be empty")
	}
	if err := op.RequireNotFuture("issuedOn", &payload.IssuedOn); err != nil {
		return err
	}
	handover := &model.Handover{
		UnitID: worker.UnitID, WorkerID: worker.ID, IssuerUserID: op.UserID, SignedAt: instant.Format(op.OccurredAt),
		IssuedOn: payload.IssuedOn, ItemIDs: payload.ItemIds, KitIDs: payload.KitIds, Workwear: payload.Workwear,
		SignatureRef: payload.SignatureRef, ReceiptRef: payload.ReceiptRef, Snapshot: payload.Snapshot,
	}
	event := changeset.Event{Kind: api.EventKindCreated, WorkerID: worker.ID, WorkerName: worker.FullName}
	if err := op.Insert(id, handover, event); err != nil {
		return err
	}
	if err := op.LinkFiles(handover, payload.SignatureRef); err != nil {
		return err
	}
	if err := op.LinkReport(handover, payload.ReceiptRef); err != nil {
		return err
	}
	return applyLines(op, handover)
}

func applyLines(op *operation.Operation, handover *model.Handover) error {
	assignment := api.AssignPayload{WorkerID: handover.WorkerID}
	for _, itemID := range handover.ItemIDs {
		if err := equipment.AssignItem(op, itemID, assignment); err != nil {
			return err
		}
	}
	for _, kitID := range handover.KitIDs {
		if err := equipment.AssignKit(op, kitID, assignment); err != nil {
			return err
		}
	}
	for _, line := range handover.Workwear {
		issue := api.WorkwearIssueCreatePayload{
			WorkerID: handover.WorkerID, StockID: line.StockID, Quantity: line.Quantity, IssuedOn: handover.IssuedOn,
		}
		if err := workwear.CreateHandoverIssue(op, line.IssueID, issue, &handover.ID); err != nil {
			return err
		}
	}
	return nil
}
