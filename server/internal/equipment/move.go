package equipment

import (
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
)

// MoveHeldEquipment moves everything that a worker holds to the worker's unit.
func MoveHeldEquipment(op *operation.Operation, worker *model.Worker) error {
	kits, err := operation.FindAll[model.Kit](op, "holder_worker_id = ?", worker.ID)
	if err != nil {
		return err
	}
	for _, kit := range kits {
		if err := moveToUnit(op, kit, &kit.UnitID, worker.UnitID); err != nil {
			return err
		}
	}
	return moveItems(op, "holder_worker_id", worker.ID, worker.UnitID)
}

// moveItems moves the items whose column equals id.
func moveItems(op *operation.Operation, column, id, unitID string) error {
	return visitItems(op, column, id, func(item *model.Item) error {
		return moveToUnit(op, item, &item.UnitID, unitID)
	})
}

// moveToUnit sets unitField, which belongs to target. The move is a cascade, so it does not raise the version.
func moveToUnit(op *operation.Operation, target model.Target, unitField *string, unitID string) error {
	if *unitField == unitID {
		return nil
	}
	change, err := op.DescribeChange("unitId", *unitField, unitID)
	if err != nil {
		return err
	}
	*unitField = unitID
	return op.SaveEdit(target, change)
}
