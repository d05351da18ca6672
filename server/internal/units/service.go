// Package units edits the organization tree.
package units

import (
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/policy"
)

// CreateUnit adds a unit at the root or under a parent.
func CreateUnit(op *operation.Operation, id string, payload api.UnitCreatePayload) error {
	if payload.ParentID != nil {
		if err := op.RequireUnit(*payload.ParentID); err != nil {
			return err
		}
	}
	return op.Create(id, &model.Unit{UnitCreatePayload: payload})
}

// UpdateUnit renames or moves a unit. A move can change any manager's branch, so every manager resyncs.
func UpdateUnit(op *operation.Operation, id string, patch operation.Patch) error {
	unit, err := operation.Load[model.Unit](op, id)
	if err != nil {
		return err
	}
	oldParentID := model.GetText(unit.ParentID)
	changes, err := operation.ApplyPatch(op, unit, &unit.UnitCreatePayload, patch)
	if err != nil || len(changes) == 0 {
		return err
	}
	if parentID := model.GetText(unit.ParentID); parentID != oldParentID {
		path, err := ListPath(op.Tx, parentID)
		if err != nil {
			return err
		}
		if slices.ContainsFunc(path, func(ancestor api.AncestorUnit) bool { return ancestor.ID == id }) {
			return operation.Refuse(api.ErrorCodeUnitCycle, "parentId %s is inside unit %s", parentID, id)
		}
		if err := policy.RecordFormerManagers(op.Tx, id, op.Now); err != nil {
			return err
		}
		if err := policy.RaiseManagerScopeCounters(op.Tx, op.CompanyID); err != nil {
			return err
		}
	}
	return op.SaveEdit(unit, changes...)
}

// DeleteUnit deletes an empty unit.
func DeleteUnit(op *operation.Operation, id string) error {
	return operation.Delete(op, id, func(*model.Unit) error {
		contents, err := countContents(op, id)
		if err != nil || contents == (api.UnitContents{}) {
			return err
		}
		refusal := operation.Refuse(api.ErrorCodeUnitNotEmpty, "unit %s is not empty: %+v", id, contents)
		refusal.UnitContents = &contents
		return refusal
	})
}

// RestoreUnit restores a unit and its ancestors, where deleted, so that a restored record has a unit to be in.
func RestoreUnit(op *operation.Operation, id string) error {
	unit, err := operation.LoadReferenced[model.Unit](op, id)
	if err != nil || !operation.IsDeleted(unit) {
		return err
	}
	if unit.ParentID != nil {
		if err := RestoreUnit(op, *unit.ParentID); err != nil {
			return err
		}
	}
	return op.Restore(unit)
}
