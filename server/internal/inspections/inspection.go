package inspections

import (
	"slices"
	"strings"
	"time"

	"holdfast/server/api"
	"holdfast/server/internal/calendar"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
)

type inspection struct {
	ID                 string
	CompanyID          string
	ParentInspectionID *string
	BatchID            *string
	TargetType         api.TargetType
	TargetID           string
	InspectorUserID    string
	DoneOn             time.Time
	// EffectiveAt is the earlier of DoneOn and the arrival, so a phone's clock cannot postpone a due date.
	EffectiveAt      time.Time
	Results          []api.InspectionResult
	Verdict          api.Verdict
	Note             *string
	ClearedDefectIDs []string
	AbsentMemberIDs  []string
	Photos           []string
	SignatureRef     string
	ReportRef        string
	Snapshot         *api.InspectionSnapshot
}

func (i *inspection) listPhotoRefs() []string {
	photoRefs := slices.Clone(i.Photos)
	for _, result := range i.Results {
		photoRefs = append(photoRefs, result.Photos...)
	}
	return photoRefs
}

// setLastInspection makes record, which is nil when there is none, the inspection that sets the target's dates.
func setLastInspection(op *operation.Operation, target model.Target, record *inspection) {
	inspectable := target.GetInspectable()
	inspectable.LastInspection, inspectable.LastInspectionAt = nil, nil
	var lastInspectedOn *string
	if record != nil {
		inspectable.LastInspection = &api.InspectionSummary{
			ID: record.ID, ParentInspectionID: record.ParentInspectionID, DoneOn: record.EffectiveAt.UTC(), Verdict: record.Verdict,
			InspectorUserID: record.InspectorUserID, InspectorName: record.Snapshot.Inspector.Name, ReportRef: record.ReportRef,
			QualificationIssue: findQualificationIssue(record.Snapshot.Inspector, calendar.GetDateInZone(record.DoneOn, op.Location)),
		}
		inspectable.LastInspectionAt = new(instant.Format(record.EffectiveAt))
		lastInspectedOn = new(calendar.GetDateInZone(record.EffectiveAt, op.Location))
	}
	if equipment, ok := target.(model.Equipment); ok {
		equipment.GetCondition().LastInspectedOn = lastInspectedOn
		model.RefreshNextDueOn(equipment)
	}
}

// findQualificationIssue judges the qualification that the report printed. It returns nil for one valid on inspectedOn.
func findQualificationIssue(inspector api.InspectorSnapshot, inspectedOn string) *api.QualificationIssue {
	switch {
	case inspector.Qualification == nil || strings.TrimSpace(*inspector.Qualification) == "":
		return new(api.QualificationIssueMissing)
	case inspector.QualificationExpiresOn != nil && inspectedOn > *inspector.QualificationExpiresOn:
		return new(api.QualificationIssueLapsed)
	default:
		return nil
	}
}
