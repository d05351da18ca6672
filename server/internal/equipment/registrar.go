package equipment

import (
	"cmp"
	"database/sql"
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/changeset"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/serials"
)

// Registrar is the batched form of the create services, for equipment that is already in use. A record arrives with
// its tag, defects, retirement, holder and parent. These are facts, so an unusable item keeps its holder, who has to
// hand it in. The caller checks serials for duplicates, and puts each record in its parent's or holder's unit.
//
// The Prepare methods may refuse and queue nothing. The Add methods take a prepared record and cannot fail.
type Registrar struct {
	op                *operation.Operation
	recallsByModelKey map[string][]*model.Recall
	isBoundByTagUID   map[string]bool
	// defectsBySerialKey holds the open defects of deleted items.
	defectsBySerialKey map[string][]api.Defect
}

// LoadRegistrar reads the company's recalls, tags and deleted items. The registrar is valid until another writer changes a record.
func LoadRegistrar(op *operation.Operation) (*Registrar, error) {
	recalls, err := operation.FindAll[model.Recall](op, "TRUE")
	if err != nil {
		return nil, err
	}
	defectsBySerialKey, err := loadDeletedItemDefects(op, "TRUE")
	if err != nil {
		return nil, err
	}
	var tagUIDs []string
	err = op.Tx.Raw(`SELECT tag_uid FROM items WHERE company_id = @company AND tag_uid IS NOT NULL
		UNION ALL SELECT tag_uid FROM kits WHERE company_id = @company AND tag_uid IS NOT NULL
		UNION ALL SELECT tag_uid FROM fall_systems WHERE company_id = @company AND tag_uid IS NOT NULL`,
		sql.Named("company", op.CompanyID)).Scan(&tagUIDs).Error
	registrar := &Registrar{
		op: op, recallsByModelKey: map[string][]*model.Recall{}, isBoundByTagUID: map[string]bool{}, defectsBySerialKey: defectsBySerialKey,
	}
	for _, recall := range recalls {
		registrar.recallsByModelKey[recall.ModelKey] = append(registrar.recallsByModelKey[recall.ModelKey], recall)
	}
	for _, tagUID := range tagUIDs {
		registrar.isBoundByTagUID[tagUID] = true
	}
	return registrar, err
}

// WithOperation returns the registrar for a later transaction.
func (r *Registrar) WithOperation(op *operation.Operation) *Registrar {
	registrar := *r
	registrar.op = op
	return &registrar
}

// PrepareItem checks an item, sets its derived columns, and opens the defects that CreateItem would.
func (r *Registrar) PrepareItem(item *model.Item) error {
	err := operation.GetFirstError(r.op.RequireNotFuture("createdOn", &item.CreatedOn),
		r.op.RequireNotFuture("retiredOn", item.RetiredOn), deriveItemColumns(r.op, item), r.checkTag(item))
	if err != nil || item.IsRetired() {
		return err
	}
	for _, defect := range r.defectsBySerialKey[item.SerialKey] {
		addOpenDefect(item, defect)
	}
	if len(r.recallsByModelKey) == 0 {
		return nil
	}
	for _, recall := range r.recallsByModelKey[serials.BuildKey(item.Manufacturer, item.Model)] {
		if recall.MatchesItem(item.ItemCreatePayload) {
			addOpenDefect(item, newRecallDefect(r.op, recall))
		}
	}
	return nil
}

// MayOpenDefect reports whether PrepareItem may open a defect on an item with these fields. An empty ManufacturedOn
// stands for an unknown date, which may be in the range of any recall.
func (r *Registrar) MayOpenDefect(item api.ItemCreatePayload) bool {
	if len(r.defectsBySerialKey[serials.BuildKey(item.Manufacturer, item.Model, item.Serial)]) > 0 {
		return true
	}
	return slices.ContainsFunc(r.recallsByModelKey[serials.BuildKey(item.Manufacturer, item.Model)], func(recall *model.Recall) bool {
		candidate := item
		candidate.ManufacturedOn = cmp.Or(item.ManufacturedOn, model.GetText(recall.ManufacturedFrom))
		return recall.MatchesItem(candidate)
	})
}

// PrepareFallSystem checks a system and sets its due date.
func (r *Registrar) PrepareFallSystem(system *model.FallSystem) error {
	return operation.GetFirstError(prepareFallSystem(r.op, system), r.op.RequireNotFuture("retiredOn", system.RetiredOn), r.checkTag(system))
}

// PrepareKit checks a kit.
func (r *Registrar) PrepareKit(kit *model.Kit) error {
	return r.checkTag(kit)
}

// AddItem queues an item. holder, kit and system may be nil. A member has its kit's holder, and a component has none.
func (r *Registrar) AddItem(batch *operation.Batch, item *model.Item, holder *model.Worker, kit *model.Kit, system *model.FallSystem) {
	events := append(r.bindTag(item), listConditionEvents(item)...)
	if holder != nil {
		item.HolderWorkerID = &holder.ID
		events = append(events, newAssignedEvent(holder))
	}
	if kit != nil {
		item.KitID = &kit.ID
		events = append(events, newMovedKitEvent(nil, &kit.Name))
		batch.SaveEdit(kit, api.EventChange{Field: "memberIds", NewValue: new(item.GetIdentity().Label)})
	}
	batch.Create(item, events...)
	if system != nil {
		item.SystemID = &system.ID
		batch.SaveEdit(item, api.EventChange{Field: "systemId", NewValue: &system.Name})
		batch.SaveEdit(system, api.EventChange{Field: "componentIds", NewValue: new(item.GetIdentity().Label)})
	}
}

// AddFallSystem queues a system.
func (r *Registrar) AddFallSystem(batch *operation.Batch, system *model.FallSystem) {
	batch.Create(system, append(r.bindTag(system), listConditionEvents(system)...)...)
}

// AddKit queues an empty kit, which has no holder.
func (r *Registrar) AddKit(batch *operation.Batch, kit *model.Kit) {
	batch.Create(kit, r.bindTag(kit)...)
}

// AssignEmptyKit gives a kit the holder of its first member. Add that member to the same batch.
func (r *Registrar) AssignEmptyKit(batch *operation.Batch, kit *model.Kit, holder *model.Worker) {
	kit.HolderWorkerID = &holder.ID
	batch.Save(kit, newAssignedEvent(holder))
}

// Flush stores the batch and the defects of its new equipment.
func (r *Registrar) Flush(batch *operation.Batch) error {
	for _, equipment := range operation.ListCreated[model.Equipment](batch) {
		for _, defect := range equipment.GetCondition().OpenDefects {
			if _, err := insertDefect(r.op, equipment.GetRecord().ID, defect); err != nil {
				return err
			}
		}
	}
	return batch.Flush()
}

func (r *Registrar) checkTag(target model.Target) error {
	tagUID := target.GetInspectable().TagUID
	if tagUID == nil {
		return nil
	}
	if r.isBoundByTagUID[*tagUID] {
		return refuseBoundTag(*tagUID)
	}
	return validateTagUID(*tagUID)
}

func (r *Registrar) bindTag(target model.Target) []changeset.Event {
	tagUID := target.GetInspectable().TagUID
	if tagUID == nil {
		return nil
	}
	r.isBoundByTagUID[*tagUID] = true
	return []changeset.Event{newTaggedEvent(nil, tagUID)}
}

func listConditionEvents(equipment model.Equipment) []changeset.Event {
	var events []changeset.Event
	for _, defect := range equipment.GetCondition().OpenDefects {
		events = append(events, newQuarantinedEvent(defect, ""))
	}
	if equipment.GetCondition().IsRetired() {
		events = append(events, changeset.Event{Kind: api.EventKindRetired, Reason: string(api.RetireReasonOther)})
	}
	return events
}
