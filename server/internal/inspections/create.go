// Package inspections stores signed inspections, which are append-only, and keeps their targets' facts in step.
package inspections

import (
	"slices"
	"strings"

	"holdfast/server/api"
	"holdfast/server/internal/changeset"
	"holdfast/server/internal/equipment"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/units"
)

// CreateInspection stores an inspection and one child per member. It accepts whatever has happened to the targets
// since the inspection was signed.
func CreateInspection(op *operation.Operation, id string, payload api.InspectionCreatePayload) error {
	target, err := loadInspectedTarget(op, payload.TargetType, payload.TargetID)
	if err != nil {
		return err
	}
	if err := validateInspection(payload); err != nil {
		return err
	}
	parent := newInspection(op, payload, api.MemberInspection{
		ID: id, Results: payload.Results, Verdict: payload.Verdict, Note: payload.Note,
		ClearedDefectIds: payload.ClearedDefectIds, Photos: payload.Photos, Snapshot: payload.Snapshot,
	})
	parent.AbsentMemberIDs = payload.AbsentMemberIds
	isOwnFailure := hasOutcome(payload.Results, api.OutcomeFail) || !hasFailedMember(payload)
	if err := saveInspection(op, parent, target, isOwnFailure); err != nil {
		return err
	}
	var memberIDs []string
	for _, member := range payload.Members {
		item, err := loadInspectedTarget(op, api.TargetTypeItem, member.TargetID)
		if err != nil {
			return err
		}
		child := newInspection(op, payload, member)
		child.ParentInspectionID = &id
		memberIDs = append(memberIDs, item.GetRecord().ID)
		if err := saveInspection(op, child, item, true); err != nil {
			return err
		}
		// The parent's report prints the child's photos, and the member may later move to another branch.
		if err := op.LinkFiles(target, child.listPhotoRefs()...); err != nil {
			return err
		}
	}
	if payload.TargetType == api.TargetTypeFallSystem && payload.Verdict == api.VerdictUnfit && isOwnFailure {
		if err := equipment.QuarantineFormerComponents(op, parent.TargetID, memberIDs, newFailureDefect(parent), ""); err != nil {
			return err
		}
	}
	missing := api.Defect{ID: id, Kind: api.DefectKindMissing, At: parent.EffectiveAt}
	return equipment.QuarantineItems(op, payload.AbsentMemberIds, missing, "")
}

func newInspection(op *operation.Operation, payload api.InspectionCreatePayload, findings api.MemberInspection) *inspection {
	return &inspection{
		ID: findings.ID, CompanyID: op.CompanyID, BatchID: payload.BatchID, InspectorUserID: op.UserID,
		DoneOn: payload.DoneOn, EffectiveAt: op.LimitToNow(payload.DoneOn),
		SignatureRef: payload.SignatureRef, ReportRef: payload.ReportRef,
		Results: findings.Results, Verdict: findings.Verdict, Note: findings.Note,
		ClearedDefectIDs: findings.ClearedDefectIds, Photos: findings.Photos, Snapshot: findings.Snapshot,
	}
}

// loadInspectedTarget restores a deleted target, unless a live item has taken its serial: then it returns that item.
func loadInspectedTarget(op *operation.Operation, targetType api.TargetType, id string) (target model.Target, err error) {
	if targetType == api.TargetTypeItem {
		target, err = equipment.LoadItemOrSuccessor(op, id)
	} else {
		target, err = equipment.LoadTargetIncludingDeleted(op, targetType, id)
	}
	if err != nil || !operation.IsDeleted(target) {
		return target, err
	}
	if err := units.RestoreUnit(op, target.GetIdentity().UnitID); err != nil {
		return nil, err
	}
	item, isItem := target.(*model.Item)
	if err := op.Restore(target); err != nil || !isItem {
		return target, err
	}
	if err := equipment.InheritPredecessorDefects(op, item); err != nil {
		return nil, err
	}
	return item, equipment.ApplyRecalls(op, item, nil)
}

// saveInspection applies one inspection to its target. isOwnFailure is false when only members explain an unfit verdict.
func saveInspection(op *operation.Operation, record *inspection, target model.Target, isOwnFailure bool) error {
	record.TargetType, record.TargetID = api.TargetType(target.GetIdentity().Type), target.GetRecord().ID
	clearedDefects, err := clearDefects(op, record, target)
	if err != nil {
		return err
	}
	if record.Snapshot == nil {
		if record.Snapshot, err = buildSnapshot(op, record, target, clearedDefects); err != nil {
			return err
		}
	}
	if err := insertInspection(op, record); err != nil {
		return err
	}
	if failed, ok := target.(model.Equipment); ok && record.Verdict == api.VerdictUnfit && isOwnFailure {
		if _, err := equipment.OpenDefect(op, failed, newFailureDefect(record)); err != nil {
			return err
		}
	}
	target.GetInspectable().InspectionCount++
	if instant.Format(record.EffectiveAt) >= model.GetText(target.GetInspectable().LastInspectionAt) {
		setLastInspection(op, target, record)
	}
	if err := saveFacts(op, target); err != nil {
		return err
	}
	if err := op.LinkFiles(target, append(record.listPhotoRefs(), record.SignatureRef)...); err != nil {
		return err
	}
	if err := op.LinkReport(target, record.ReportRef); err != nil {
		return err
	}
	return op.RecordEventOn(target, changeset.Event{
		Kind: api.EventKindInspected, At: record.EffectiveAt, InspectionID: record.ID, Detail: model.GetText(record.Note),
	})
}

func newFailureDefect(record *inspection) api.Defect {
	return api.Defect{ID: record.ID, Kind: api.DefectKindFailedInspection, At: record.EffectiveAt, Note: record.Note}
}

// clearDefects closes the defects that a fit inspection lists. It reduces the list to the defects that the target has
// had, so that an id that is unknown now can never close a later defect. Outside the actor's branch it closes none.
func clearDefects(op *operation.Operation, record *inspection, target model.Target) ([]api.Defect, error) {
	listedIDs := record.ClearedDefectIDs
	record.ClearedDefectIDs = nil
	cleared, isEquipment := target.(model.Equipment)
	if !isEquipment || record.Verdict != api.VerdictFit || len(listedIDs) == 0 || !op.Branch.ContainsUnit(target.GetIdentity().UnitID) {
		return []api.Defect{}, nil
	}
	defects, err := listDefects(op.Tx, record.TargetID, "id IN ?", listedIDs)
	if err != nil {
		return nil, err
	}
	for _, defect := range defects {
		needsNote := defect.Kind == api.DefectKindFallArrest || defect.Kind == api.DefectKindRecall
		if needsNote && strings.TrimSpace(model.GetText(record.Note)) == "" {
			return nil, operation.Refuse(api.ErrorCodeClearanceNoteRequired, "note is required to clear %s defect %s", defect.Kind, defect.ID).
				WithField("note", api.FieldErrorCodeRequired).WithRelatedRecord(target)
		}
		record.ClearedDefectIDs = append(record.ClearedDefectIDs, defect.ID)
	}
	condition := cleared.GetCondition()
	condition.OpenDefects = slices.DeleteFunc(condition.OpenDefects, func(defect api.Defect) bool {
		return slices.Contains(listedIDs, defect.ID)
	})
	return defects, nil
}
