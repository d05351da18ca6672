package inspections

import (
	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/changeset"
	"holdfast/server/internal/equipment"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/policy"
)

// VoidInspection voids an inspection and its children. They then set no date and clear no defect, but the defects
// that they opened stay open.
func VoidInspection(op *operation.Operation, id string, payload api.InspectionVoidPayload) error {
	headers, err := loadHeaders(op, []string{id})
	if err != nil {
		return err
	}
	parent := headers[0]
	if parent.InspectorUserID != op.UserID {
		if err := op.Actor.RequirePermission(policy.VoidAnyInspection); err != nil {
			return err
		}
	}
	if parent.ParentInspectionID != nil {
		return operation.Refuse(api.ErrorCodeChildInspection, "inspection %s is part of inspection %s", id, *parent.ParentInspectionID)
	}
	if parent.IsVoid {
		return operation.Refuse(api.ErrorCodeAlreadyVoid, "inspection %s is already void", id)
	}
	children, err := listHeaders(op.Tx, "parent_inspection_id = ?", id)
	if err != nil {
		return err
	}
	for _, voided := range append(headers, children...) {
		if err := saveVoid(op, voided, payload.Reason); err != nil {
			return err
		}
	}
	if parent.TargetType != api.TargetTypeFallSystem {
		return nil
	}
	return shareReopenedDefects(op, parent, children)
}

// shareReopenedDefects opens the defects that a void inspection had closed on its system on the inspected components
// that have left since. A componentRemoved defect says nothing of the other components.
func shareReopenedDefects(op *operation.Operation, parent header, children []header) error {
	defects, err := listDefects(op.Tx, parent.TargetID, `kind <> 'componentRemoved'
		AND id IN (SELECT value FROM inspections, json_each(cleared_defect_ids) WHERE inspections.id = ?)
		AND id IN (SELECT value ->> 'id' FROM fall_systems, json_each(open_defects) WHERE fall_systems.id = ?)`, parent.ID, parent.TargetID)
	if err != nil {
		return err
	}
	var itemIDs []string
	for _, child := range children {
		itemIDs = append(itemIDs, child.TargetID)
	}
	for _, defect := range defects {
		if err := equipment.QuarantineFormerComponents(op, parent.TargetID, itemIDs, defect, ""); err != nil {
			return err
		}
	}
	return nil
}

// loadHeaders refuses an unknown inspection, and one whose target is outside the actor's company or branch.
func loadHeaders(op *operation.Operation, ids []string) ([]header, error) {
	headers, err := listHeaders(op.Tx, "id IN ?", ids)
	if err != nil {
		return nil, err
	}
	for _, found := range headers {
		if found.CompanyID != op.CompanyID {
			return nil, apperror.New(apperror.Forbidden, api.ErrorCodeForbidden, "inspection %s belongs to another company", found.ID)
		}
		if err := op.RequireInBranch(found.TargetID, found.UnitID); err != nil {
			return nil, err
		}
	}
	if len(headers) < len(ids) {
		return nil, operation.Refuse(api.ErrorCodeRecordNotFound, "%d of %d inspections do not exist", len(ids)-len(headers), len(ids))
	}
	return headers, nil
}

func saveVoid(op *operation.Operation, voided header, reason string) error {
	target, err := equipment.LoadTargetIncludingDeleted(op, voided.TargetType, voided.TargetID)
	if err != nil {
		return err
	}
	if err := insertVoid(op, voided.ID, reason); err != nil {
		return err
	}
	latest, err := findLatestInspection(op.Tx, voided.TargetID)
	if err != nil {
		return err
	}
	setLastInspection(op, target, latest)
	if equipment, ok := target.(model.Equipment); ok {
		if equipment.GetCondition().OpenDefects, err = listOpenDefects(op.Tx, voided.TargetID); err != nil {
			return err
		}
	}
	return op.Save(target, changeset.Event{Kind: api.EventKindVoided, InspectionID: voided.ID, Detail: reason})
}
