package equipment

import (
	"holdfast/server/api"
	"holdfast/server/internal/changeset"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
)

// RetireItem takes an item out of use for good. It loses its holder, kit and system, and keeps its tag.
func RetireItem(op *operation.Operation, id string, payload api.RetirePayload) error {
	item, err := LoadItemOrSuccessor(op, id)
	if err != nil {
		return err
	}
	if operation.IsDeleted(item) {
		return operation.RefuseUnknownRecord(id)
	}
	if item.IsRetired() {
		return nil
	}
	if err := detachItem(op, item); err != nil {
		return err
	}
	return retireEquipment(op, item, payload)
}

// RetireFallSystem takes a system out of use for good. It keeps its components. Those that have left since the user
// saw it are quarantined.
func RetireFallSystem(op *operation.Operation, id string, payload api.FallSystemRetirePayload) error {
	system, err := operation.LoadIncludingDeleted[model.FallSystem](op, id)
	if err != nil {
		return err
	}
	err = QuarantineFormerComponents(op, id, payload.ComponentIds, newRetiredSystemDefect(op, system), "")
	if err != nil || system.IsRetired() {
		return err
	}
	return retireEquipment(op, system, api.RetirePayload{Reason: payload.Reason, Note: payload.Note})
}

// ServiceItem records a wash, repair or manufacturer's service. Only an inspection closes a defect.
func ServiceItem(op *operation.Operation, id string, payload api.ServicePayload) error {
	item, err := operation.Load[model.Item](op, id)
	if err != nil {
		return err
	}
	if payload.Reason == api.ServiceReasonWash {
		item.WashCount++
	}
	return saveService(op, item, payload)
}

// ServiceFallSystem records a repair or manufacturer's service of a system.
func ServiceFallSystem(op *operation.Operation, id string, payload api.ServicePayload) error {
	system, err := operation.Load[model.FallSystem](op, id)
	if err != nil {
		return err
	}
	return saveService(op, system, payload)
}

func retireEquipment(op *operation.Operation, equipment model.Equipment, payload api.RetirePayload) error {
	equipment.GetCondition().RetiredOn = new(op.GetOccurredOn())
	return op.Save(equipment, changeset.Event{
		Kind: api.EventKindRetired, Reason: string(payload.Reason), Detail: model.GetText(payload.Note),
	})
}

func saveService(op *operation.Operation, equipment model.Equipment, payload api.ServicePayload) error {
	if err := requireNotRetired(equipment); err != nil {
		return err
	}
	return op.Save(equipment, changeset.Event{
		Kind: api.EventKindServiced, Reason: string(payload.Reason), Detail: model.GetText(payload.Note),
	})
}
