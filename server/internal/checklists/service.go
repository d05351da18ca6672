// Package checklists stores a company's replacements for the app's default checklists.
package checklists

import (
	"fmt"

	"holdfast/server/api"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
)

// CreateChecklist replaces the default points of a category.
func CreateChecklist(op *operation.Operation, id string, payload api.ChecklistCreatePayload) error {
	if err := validatePoints(payload.Points); err != nil {
		return err
	}
	duplicate, err := operation.FindOne[model.Checklist](op, "category = ?", payload.Category)
	if err != nil {
		return err
	}
	if duplicate != nil {
		return operation.Refuse(api.ErrorCodeDuplicateChecklist, "category %q already has a checklist", payload.Category).
			WithRelatedRecord(duplicate).WithServerRecord(duplicate)
	}
	return op.Create(id, &model.Checklist{ChecklistCreatePayload: payload})
}

// UpdateChecklist replaces the points of a checklist.
func UpdateChecklist(op *operation.Operation, id string, patch operation.Patch) error {
	checklist, err := operation.Load[model.Checklist](op, id)
	if err != nil {
		return err
	}
	changes, err := operation.ApplyPatch(op, checklist, &checklist.ChecklistCreatePayload, patch)
	if err != nil || len(changes) == 0 {
		return err
	}
	if err := validatePoints(checklist.Points); err != nil {
		return err
	}
	return op.SaveEdit(checklist, changes...)
}

// DeleteChecklist returns a category to its default points.
func DeleteChecklist(op *operation.Operation, id string) error {
	return operation.Delete[model.Checklist](op, id, nil)
}

func validatePoints(points []api.ChecklistPoint) error {
	seenKeys := map[string]bool{}
	for index, point := range points {
		if seenKeys[point.Key] {
			field := fmt.Sprintf("points[%d].key", index)
			return operation.RefuseField(field, api.FieldErrorCodeDuplicate, "%s repeats key %q", field, point.Key)
		}
		seenKeys[point.Key] = true
	}
	return nil
}
