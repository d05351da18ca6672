package operation

import (
	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/changeset"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/model"
)

// EntityPointer lets a generic function take a model type and use its pointer methods.
type EntityPointer[T any] interface {
	*T
	model.Entity
}

// LoadIncludingDeleted returns the record with this id. It refuses an unknown id and a record outside the actor's
// company or branch.
func LoadIncludingDeleted[T any, P EntityPointer[T]](op *Operation, id string) (P, error) {
	entity, err := LoadReferenced[T, P](op, id)
	if err != nil {
		return nil, err
	}
	return entity, op.RequireInScope(entity)
}

// LoadReferenced returns a record, deleted or not, that a loaded record refers to, such as its kit. It checks no
// scope, so id must never come from a request.
func LoadReferenced[T any, P EntityPointer[T]](op *Operation, id string) (P, error) {
	entity := P(new(T))
	result := op.Tx.Where("id = ?", id).Find(entity)
	if result.Error != nil {
		return nil, result.Error
	}
	if result.RowsAffected == 0 {
		return nil, RefuseUnknownRecord(id)
	}
	return entity, nil
}

// Load is LoadIncludingDeleted that also refuses a deleted record.
func Load[T any, P EntityPointer[T]](op *Operation, id string) (P, error) {
	entity, err := LoadIncludingDeleted[T, P](op, id)
	if err == nil && IsDeleted(entity) {
		return nil, RefuseUnknownRecord(id)
	}
	return entity, err
}

// IsDeleted reports whether the record was deleted.
func IsDeleted(entity model.Entity) bool {
	return entity.GetRecord().DeletedAt != nil
}

// SelectLive returns a query for the company's live records that match the SQL condition, in every branch.
func (op *Operation) SelectLive(condition string, args ...any) *gorm.DB {
	// likely() keeps the planner on the condition's index instead of one that starts with company_id.
	return op.Tx.Where("likely(company_id = ?) AND deleted_at IS NULL AND ("+condition+")", append([]any{op.CompanyID}, args...)...)
}

// FindAll returns the records of SelectLive.
func FindAll[T any](op *Operation, condition string, args ...any) ([]*T, error) {
	var entities []*T
	err := op.SelectLive(condition, args...).Find(&entities).Error
	return entities, err
}

// FindOne is FindAll for a unique condition. It returns nil when nothing matches.
func FindOne[T any](op *Operation, condition string, args ...any) (*T, error) {
	entities, err := FindAll[T](op, condition, args...)
	if err != nil || len(entities) == 0 {
		return nil, err
	}
	return entities[0], nil
}

// Insert stores entity as a new record with this id, and appends event to its history.
func (op *Operation) Insert(id string, entity model.Entity, event changeset.Event) error {
	claim := op.Tx.Exec("INSERT INTO record_ids (id) VALUES (?) ON CONFLICT DO NOTHING", id)
	if claim.Error != nil {
		return claim.Error
	}
	if claim.RowsAffected == 0 {
		return RefuseDuplicateID(id)
	}
	op.initializeRecord(id, entity)
	if err := op.Tx.Create(entity).Error; err != nil {
		return err
	}
	return op.RecordEventOn(entity, event)
}

func (op *Operation) initializeRecord(id string, entity model.Entity) {
	*entity.GetRecord() = model.Record{ID: id, CompanyID: op.CompanyID, Sequence: op.AllocateSequence()}
	if editable, ok := entity.(model.Editable); ok {
		editable.GetVersioned().Version, op.ResultVersion = 1, 1
	}
}

// Create is Insert with a plain `created` event.
func (op *Operation) Create(id string, entity model.Entity) error {
	return op.Insert(id, entity, changeset.Event{Kind: api.EventKindCreated})
}

// Save stores a loaded record, publishes it to the sync feed, and appends events to its history.
func (op *Operation) Save(entity model.Entity, events ...changeset.Event) error {
	entity.GetRecord().Sequence = op.AllocateSequence()
	if err := op.Tx.Select("*").Updates(entity).Error; err != nil {
		return err
	}
	for _, event := range events {
		if err := op.RecordEventOn(entity, event); err != nil {
			return err
		}
	}
	return nil
}

// Delete marks a record as deleted. For an editable record it first checks the base version. It then calls prepare,
// if not nil, which may refuse or detach other records. Deleting a deleted record changes nothing.
func Delete[T any, P EntityPointer[T]](op *Operation, id string, prepare func(P) error) error {
	entity, err := LoadIncludingDeleted[T, P](op, id)
	if err != nil || IsDeleted(entity) {
		return err
	}
	if editable, ok := any(entity).(model.Editable); ok {
		if err := op.requireBaseVersion(editable); err != nil {
			return err
		}
	}
	if prepare != nil {
		if err := prepare(entity); err != nil {
			return err
		}
	}
	entity.GetRecord().DeletedAt = new(instant.Format(op.Now))
	return op.Save(entity, changeset.Event{Kind: api.EventKindDeleted})
}

// Restore reverses Delete.
func (op *Operation) Restore(entity model.Entity) error {
	entity.GetRecord().DeletedAt = nil
	return op.Save(entity, changeset.Event{Kind: api.EventKindCreated})
}

// RequireUnit refuses a unit id that is unknown, deleted or outside the actor's scope.
func (op *Operation) RequireUnit(unitID string) error {
	_, err := Load[model.Unit](op, unitID)
	return err
}

// GetWorkerName returns the name of a worker that a stored record refers to.
func (op *Operation) GetWorkerName(workerID string) (string, error) {
	var name string
	err := op.Tx.Raw("SELECT full_name FROM workers WHERE id = ?", workerID).Row().Scan(&name)
	return name, err
}
