package operation

import (
	"encoding/json"
	"slices"

	"github.com/google/uuid"

	"holdfast/server/api"
	"holdfast/server/internal/changeset"
	"holdfast/server/internal/model"
)

// Batch is Create and Save for many records. It writes nothing before Flush, so it also serves a dry run.
type Batch struct {
	op              *Operation
	createdEntities []model.Entity
	changedEntities []model.Entity
	isPendingByID   map[string]bool
	events          []changeset.Event
}

// NewBatch returns an empty batch.
func (op *Operation) NewBatch() *Batch {
	return &Batch{op: op, isPendingByID: map[string]bool{}}
}

// NewRecord returns the shared columns of a record for Batch.Create. Time-ordered ids keep index writes sequential.
func NewRecord() model.Record {
	return model.Record{ID: uuid.Must(uuid.NewV7()).String()}
}

// Create queues a unit, worker, fall system, kit or item made with NewRecord, its `created` event and further events.
func (b *Batch) Create(entity model.Entity, events ...changeset.Event) {
	b.createdEntities = append(b.createdEntities, entity)
	b.isPendingByID[entity.GetRecord().ID] = true
	b.addEvents(entity, changeset.Event{Kind: api.EventKindCreated})
	b.addEvents(entity, events...)
}

// Save queues a stored or queued record with an event.
func (b *Batch) Save(entity model.Entity, event changeset.Event) {
	if id := entity.GetRecord().ID; !b.isPendingByID[id] {
		b.changedEntities = append(b.changedEntities, entity)
		b.isPendingByID[id] = true
	}
	b.addEvents(entity, event)
}

// SaveEdit is Save with an `edited` event.
func (b *Batch) SaveEdit(entity model.Entity, change api.EventChange) {
	b.Save(entity, changeset.Event{Kind: api.EventKindEdited, Changes: []api.EventChange{change}})
}

// ListCreated returns the queued new records of one type, in order.
func ListCreated[Entity model.Entity](b *Batch) []Entity {
	var entities []Entity
	for _, entity := range b.createdEntities {
		if typedEntity, isOfType := entity.(Entity); isOfType {
			entities = append(entities, typedEntity)
		}
	}
	return entities
}

// Flush stores the batch. Call it once.
func (b *Batch) Flush() error {
	if err := b.claimIDs(); err != nil {
		return err
	}
	// A table follows the tables that it refers to.
	for _, insertTable := range []func(*Batch) error{
		insertCreated[*model.Unit], insertCreated[*model.Worker], insertCreated[*model.FallSystem],
		insertCreated[*model.Kit], insertCreated[*model.Item],
	} {
		if err := insertTable(b); err != nil {
			return err
		}
	}
	for _, entity := range b.changedEntities {
		if err := b.op.Save(entity); err != nil {
			return err
		}
	}
	return b.op.RecordEvents(b.events)
}

func (b *Batch) addEvents(entity model.Entity, events ...changeset.Event) {
	for _, event := range events {
		b.events = append(b.events, b.op.completeEvent(entity, event))
	}
}

func (b *Batch) claimIDs() error {
	ids := make([]string, len(b.createdEntities))
	for index, entity := range b.createdEntities {
		ids[index] = entity.GetRecord().ID
		b.op.initializeRecord(ids[index], entity)
	}
	idsJSON, err := json.Marshal(ids)
	if err != nil {
		return err
	}
	return b.op.Tx.Exec("INSERT INTO record_ids (id) SELECT value FROM json_each(?)", string(idsJSON)).Error
}

func insertCreated[Entity model.Entity](b *Batch) error {
	for entities := range slices.Chunk(ListCreated[Entity](b), changeset.InsertBatchSize) {
		if err := b.op.Tx.Create(entities).Error; err != nil {
			return err
		}
	}
	return nil
}
