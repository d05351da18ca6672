package equipment

import (
	"holdfast/server/api"
	"holdfast/server/internal/changeset"
	"holdfast/server/internal/duedate"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
)

// AssignItem gives a usable item to a worker.
func AssignItem(op *operation.Operation, id string, payload api.AssignPayload) error {
	item, err := operation.Load[model.Item](op, id)
	if err != nil {
		return err
	}
	worker, err := LoadActiveWorker(op, payload.WorkerID)
	if err != nil || model.GetText(item.HolderWorkerID) == worker.ID {
		return err
	}
	err = operation.GetFirstError(requireNotRetired(item), requireNoKit(item), requireNoSystem(item),
		requireNoHolder(item, item.HolderWorkerID))
	if err != nil {
		return err
	}
	return assignUsableItem(op, item, worker)
}

// AssignKit gives a kit and all its members to a worker. One member that is not usable refuses it.
func AssignKit(op *operation.Operation, id string, payload api.AssignPayload) error {
	kit, err := operation.Load[model.Kit](op, id)
	if err != nil {
		return err
	}
	worker, err := LoadActiveWorker(op, payload.WorkerID)
	if err != nil || model.GetText(kit.HolderWorkerID) == worker.ID {
		return err
	}
	if err := operation.GetFirstError(requireMembers(op, id), requireNoHolder(kit, kit.HolderWorkerID)); err != nil {
		return err
	}
	err = visitItems(op, "kit_id", id, func(member *model.Item) error { return assignUsableItem(op, member, worker) })
	if err != nil {
		return err
	}
	return assignKitRecord(op, kit, worker)
}

// ReturnItem takes an item back, whatever its state. A member of a held kit leaves the kit, which keeps its holder.
func ReturnItem(op *operation.Operation, id string) error {
	item, err := operation.LoadIncludingDeleted[model.Item](op, id)
	if err != nil || item.HolderWorkerID == nil {
		return err
	}
	return detachItem(op, item)
}

// ReturnKit takes a kit and all its members back, whatever their state.
func ReturnKit(op *operation.Operation, id string) error {
	kit, err := operation.LoadIncludingDeleted[model.Kit](op, id)
	if err != nil {
		return err
	}
	if err := clearHolder(op, kit, &kit.HolderWorkerID); err != nil {
		return err
	}
	return visitItems(op, "kit_id", id, func(member *model.Item) error {
		return clearHolder(op, member, &member.HolderWorkerID)
	})
}

// LoadActiveWorker returns a worker who may receive equipment and workwear.
func LoadActiveWorker(op *operation.Operation, id string) (*model.Worker, error) {
	worker, err := operation.Load[model.Worker](op, id)
	if err == nil && !*worker.Active {
		return nil, operation.Refuse(api.ErrorCodeWorkerInactive, "worker %s is inactive", id).WithRelatedRecord(worker)
	}
	return worker, err
}

// requireUsable refuses an item that must not be given to a worker. Dates are judged on the day of the mutation, so
// an assignment that was valid offline still syncs later.
func requireUsable(op *operation.Operation, item *model.Item) error {
	occurredOn := op.GetOccurredOn()
	facts := item.GetStatusFacts()
	switch status := duedate.GetStatus(facts, occurredOn, 0); {
	case status == duedate.Retired:
		return requireNotRetired(item)
	case status == duedate.OutOfService:
		return operation.Refuse(api.ErrorCodeOutOfService, "item %s has open defects", item.ID).WithRelatedRecord(item)
	case item.ExpiresOn != nil && occurredOn > *item.ExpiresOn:
		return operation.Refuse(api.ErrorCodeExpired, "item %s expired on %s", item.ID, *item.ExpiresOn).WithRelatedRecord(item)
	case facts.IsPastWashLimit():
		return operation.Refuse(api.ErrorCodeWashLimitExceeded, "item %s has washCount %d, above washLimit %d",
			item.ID, item.WashCount, *item.WashLimit).WithRelatedRecord(item)
	case status == duedate.Overdue:
		return operation.Refuse(api.ErrorCodeOverdue, "item %s was due on %s", item.ID, item.NextDueOn).WithRelatedRecord(item)
	default:
		return nil
	}
}

func requireNoHolder(target model.Target, holderWorkerID *string) error {
	if holderWorkerID != nil {
		return operation.Refuse(api.ErrorCodeAlreadyAssigned, "record %s is held by worker %s", target.GetRecord().ID, *holderWorkerID).
			WithRelatedRecord(target)
	}
	return nil
}

func assignUsableItem(op *operation.Operation, item *model.Item, worker *model.Worker) error {
	if err := requireUsable(op, item); err != nil {
		return err
	}
	item.HolderWorkerID = &worker.ID
	return saveAssignment(op, item, &item.UnitID, worker)
}

func assignKitRecord(op *operation.Operation, kit *model.Kit, worker *model.Worker) error {
	kit.HolderWorkerID = &worker.ID
	return saveAssignment(op, kit, &kit.UnitID, worker)
}

func saveAssignment(op *operation.Operation, target model.Target, unitField *string, worker *model.Worker) error {
	if err := moveToUnit(op, target, unitField, worker.UnitID); err != nil {
		return err
	}
	return op.Save(target, newAssignedEvent(worker))
}

func newAssignedEvent(worker *model.Worker) changeset.Event {
	return changeset.Event{Kind: api.EventKindAssigned, WorkerID: worker.ID, WorkerName: worker.FullName}
}

// clearHolder clears holderField, which belongs to target, if it is set.
func clearHolder(op *operation.Operation, target model.Target, holderField **string) error {
	workerID := model.GetText(*holderField)
	if workerID == "" {
		return nil
	}
	workerName, err := op.GetWorkerName(workerID)
	if err != nil {
		return err
	}
	*holderField = nil
	return op.Save(target, changeset.Event{Kind: api.EventKindReturned, WorkerID: workerID, WorkerName: workerName})
}
