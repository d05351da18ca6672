// Package workers edits the people who hold equipment.
package workers

import (
	"database/sql"

	"holdfast/server/api"
	"holdfast/server/internal/equipment"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
)

// CreateWorker adds a worker, who is active unless the payload says otherwise.
func CreateWorker(op *operation.Operation, id string, payload api.WorkerCreatePayload) error {
	if err := op.RequireUnit(payload.UnitID); err != nil {
		return err
	}
	if payload.Active == nil {
		payload.Active = new(true)
	}
	return op.Create(id, &model.Worker{WorkerCreatePayload: payload})
}

// UpdateWorker edits a worker. What the worker holds moves with them to a new unit.
func UpdateWorker(op *operation.Operation, id string, patch operation.Patch) error {
	worker, err := operation.Load[model.Worker](op, id)
	if err != nil {
		return err
	}
	oldUnitID := worker.UnitID
	changes, err := operation.ApplyPatch(op, worker, &worker.WorkerCreatePayload, patch)
	if err != nil || len(changes) == 0 {
		return err
	}
	if worker.Active == nil {
		return operation.RefuseField("active", api.FieldErrorCodeRequired, "active must not be null")
	}
	if err := op.SaveEdit(worker, changes...); err != nil || worker.UnitID == oldUnitID {
		return err
	}
	if err := equipment.MoveHeldEquipment(op, worker); err != nil {
		return err
	}
	return moveWorkwearRecords(op, worker)
}

// DeleteWorker deletes a worker who holds nothing and never received workwear or signed a handover.
func DeleteWorker(op *operation.Operation, id string) error {
	return operation.Delete(op, id, func(*model.Worker) error {
		var hasRecords bool
		err := op.Tx.Raw(`SELECT EXISTS (SELECT 1 FROM items WHERE holder_worker_id = @worker)
			OR EXISTS (SELECT 1 FROM workwear_issues WHERE worker_id = @worker)
			OR EXISTS (SELECT 1 FROM handovers WHERE worker_id = @worker)`, sql.Named("worker", id)).Row().Scan(&hasRecords)
		if err != nil || !hasRecords {
			return err
		}
		return operation.Refuse(api.ErrorCodeWorkerHasRecords, "worker %s has equipment, workwear issues or handovers", id)
	})
}

// moveWorkwearRecords changes only who may read the records, so it writes no events.
func moveWorkwearRecords(op *operation.Operation, worker *model.Worker) error {
	issues, err := operation.FindAll[model.WorkwearIssue](op, "worker_id = ?", worker.ID)
	if err != nil {
		return err
	}
	for _, issue := range issues {
		issue.UnitID = worker.UnitID
		if err := op.Save(issue); err != nil {
			return err
		}
	}
	handovers, err := operation.FindAll[model.Handover](op, "worker_id = ?", worker.ID)
	if err != nil {
		return err
	}
	for _, handover := range handovers {
		handover.UnitID = worker.UnitID
		if err := op.Save(handover); err != nil {
			return err
		}
	}
	return nil
}
