package operation

import (
	"time"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/model"
)

// Instants outside these years may not survive conversion to UTC text.
const (
	minInstantYear = 1900
	maxInstantYear = 9000
)

// Refusal is an *apperror.Error with the details that let the user resolve it.
type Refusal struct {
	Cause *apperror.Error
	// ServerRecord names the record whose current state the answer includes.
	ServerRecord      *api.RelatedRecord
	RelatedRecord     *api.RelatedRecord
	UnitContents      *api.UnitContents
	AvailableQuantity *int
}

func (r *Refusal) Error() string { return r.Cause.Error() }

func (r *Refusal) Unwrap() error { return r.Cause }

// Refuse returns the 422 refusal of a domain rule.
func Refuse(code api.ErrorCode, format string, args ...any) *Refusal {
	return &Refusal{Cause: apperror.New(apperror.Invalid, code, format, args...)}
}

// RefuseField returns the refusal of one payload field.
func RefuseField(field string, rule api.FieldErrorCode, format string, args ...any) *Refusal {
	return Refuse(api.ErrorCodeValidationFailed, format, args...).WithField(field, rule)
}

// WithField names the payload field that caused the refusal.
func (r *Refusal) WithField(field string, rule api.FieldErrorCode) *Refusal {
	r.Cause = r.Cause.WithField(field, rule)
	return r
}

// WithRelatedRecord names the record that caused the refusal. The actor must be allowed to read it.
func (r *Refusal) WithRelatedRecord(entity model.Entity) *Refusal {
	r.RelatedRecord = describeRecord(entity)
	return r
}

// WithServerRecord adds the current state of a record. The actor must be allowed to read it.
func (r *Refusal) WithServerRecord(entity model.Entity) *Refusal {
	r.ServerRecord = describeRecord(entity)
	return r
}

// RefuseUnknownRecord returns the refusal of an id that names no live record.
func RefuseUnknownRecord(id string) *Refusal {
	return Refuse(api.ErrorCodeRecordNotFound, "record %s does not exist", id)
}

// RefuseDuplicateID returns the refusal of a new record's id that is in use.
func RefuseDuplicateID(id string) *Refusal {
	return Refuse(api.ErrorCodeDuplicateID, "id %s is already in use", id)
}

// ValidateInstant refuses an instant that cannot be stored. A merely wrong clock passes.
func ValidateInstant(field string, at time.Time) error {
	if at.Year() < minInstantYear || at.Year() > maxInstantYear {
		return RefuseField(field, api.FieldErrorCodeOutOfRange, "the year of %s must be between %d and %d, got %d",
			field, minInstantYear, maxInstantYear, at.Year())
	}
	return nil
}

// GetFirstError returns the first error that is not nil.
func GetFirstError(errs ...error) error {
	for _, err := range errs {
		if err != nil {
			return err
		}
	}
	return nil
}

func describeRecord(entity model.Entity) *api.RelatedRecord {
	identity := entity.GetIdentity()
	return &api.RelatedRecord{TargetType: identity.Type, ID: entity.GetRecord().ID, Label: identity.Label}
}
