// Package operation is what every mutation service works with: the transaction, the actor's scope, and record
// storage that enforces that scope.
package operation

import (
	"time"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/calendar"
	"holdfast/server/internal/changeset"
	"holdfast/server/internal/files"
	"holdfast/server/internal/model"
	"holdfast/server/internal/policy"
)

// Operation is one actor's work in one write transaction.
type Operation struct {
	*changeset.Changeset
	Actor  policy.Actor
	Branch policy.Branch
	// Location is the company's time zone.
	Location *time.Location

	// MutationID identifies the current mutation. A defect that it opens takes this id.
	MutationID string
	// OccurredAt is when the user made the current mutation, and is never after Now.
	OccurredAt time.Time
	// IsSafetyReport is true while the current mutation may name equipment that has recently left the actor's scope.
	IsSafetyReport bool
	// BaseVersion is the version that the current update or delete was made on.
	BaseVersion *int
	// ResultVersion is the version that the current create or update produced, or 0.
	ResultVersion int
}

// Run calls work with an Operation for the user's active membership of the company. tx is a write transaction.
func Run(tx *gorm.DB, userID, companyID string, now time.Time, work func(*Operation) error) error {
	actor, err := policy.LoadActor(tx, userID, companyID)
	if err != nil {
		return err
	}
	branch, err := actor.LoadBranch(tx)
	if err != nil {
		return err
	}
	location, err := LoadLocation(tx, companyID)
	if err != nil {
		return err
	}
	return changeset.Apply(tx, companyID, userID, now, func(changes *changeset.Changeset) error {
		return work(&Operation{Changeset: changes, Actor: actor, Branch: branch, Location: location, OccurredAt: now})
	})
}

// LoadLocation returns the company's time zone.
func LoadLocation(tx *gorm.DB, companyID string) (*time.Location, error) {
	var timeZone string
	if err := tx.Raw("SELECT time_zone FROM companies WHERE id = ?", companyID).Row().Scan(&timeZone); err != nil {
		return nil, err
	}
	return time.LoadLocation(timeZone)
}

// GetOccurredOn returns the company's date at OccurredAt.
func (op *Operation) GetOccurredOn() string {
	return calendar.GetDateInZone(op.OccurredAt, op.Location)
}

// LimitToNow returns the earlier of a phone's instant and the server's clock, in UTC.
func (op *Operation) LimitToNow(at time.Time) time.Time {
	if at.After(op.Now) {
		return op.Now.UTC()
	}
	return at.UTC()
}

// RequireNotFuture refuses a date after the company's today. date may be nil.
func (op *Operation) RequireNotFuture(field string, date *string) error {
	today := calendar.GetDateInZone(op.Now, op.Location)
	if date != nil && *date > today {
		return RefuseField(field, api.FieldErrorCodeFutureDate, "%s must not be after %s, got %s", field, today, *date)
	}
	return nil
}

// RequireInScope returns a 403 error unless the record is in the actor's company and branch.
func (op *Operation) RequireInScope(entity model.Entity) error {
	if entity.GetRecord().CompanyID != op.CompanyID {
		return apperror.New(apperror.Forbidden, api.ErrorCodeForbidden, "record %s belongs to another company", entity.GetRecord().ID)
	}
	if unitID := entity.GetIdentity().UnitID; unitID != "" {
		return op.RequireInBranch(entity.GetRecord().ID, unitID)
	}
	return nil
}

// RequireInBranch is RequireInScope for a record of the actor's company that is in unitID.
func (op *Operation) RequireInBranch(recordID, unitID string) error {
	refusal := op.Branch.RequireUnit(unitID)
	if refusal == nil || !op.IsSafetyReport {
		return refusal
	}
	if wasInScope, err := op.Actor.HadRecordInScope(op.Tx, recordID, op.Now); err != nil || wasInScope {
		return err
	}
	return refusal
}

// RecordEventOn appends event to the history of entity. A zero event.At means OccurredAt.
func (op *Operation) RecordEventOn(entity model.Entity, event changeset.Event) error {
	return op.RecordEvent(op.completeEvent(entity, event))
}

// RecordEventOnEach is RecordEventOn for many records, with few statements.
func RecordEventOnEach[Entity model.Entity](op *Operation, entities []Entity, event changeset.Event) error {
	events := make([]changeset.Event, len(entities))
	for index, entity := range entities {
		events[index] = op.completeEvent(entity, event)
	}
	return op.RecordEvents(events)
}

func (op *Operation) completeEvent(entity model.Entity, event changeset.Event) changeset.Event {
	identity := entity.GetIdentity()
	event.TargetType, event.TargetLabel, event.UnitID = identity.Type, identity.Label, identity.UnitID
	event.TargetID, event.MutationID = entity.GetRecord().ID, op.MutationID
	if event.At.IsZero() {
		event.At = op.OccurredAt
	}
	return event
}

// LinkFiles makes the files readable by the readers of entity. It skips empty references.
func (op *Operation) LinkFiles(entity model.Entity, fileRefs ...string) error {
	for _, fileRef := range fileRefs {
		if fileRef == "" {
			continue
		}
		if err := files.Link(op.Tx, op.Actor, files.Reference{FileID: fileRef, TargetID: entity.GetRecord().ID}); err != nil {
			return err
		}
	}
	return nil
}

// LinkReport is LinkFiles for a PDF that any reader of entity may render again and upload while it is absent.
func (op *Operation) LinkReport(entity model.Entity, fileRef string) error {
	return files.Link(op.Tx, op.Actor, files.Reference{FileID: fileRef, TargetID: entity.GetRecord().ID, IsReport: true})
}
