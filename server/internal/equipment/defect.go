package equipment

import (
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/changeset"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/serials"
)

// QuarantineItem puts an item out of service. Its holder stays, so that it can be collected.
func QuarantineItem(op *operation.Operation, id string, payload api.QuarantinePayload) error {
	item, err := LoadItemOrSuccessor(op, id)
	if err != nil {
		return err
	}
	err = quarantineEquipment(op, item, newReportedDefect(op, payload.Reason, payload.Note), model.GetText(payload.PhotoRef))
	if err != nil || payload.RecallID == nil {
		return err
	}
	return confirmRecalledItem(op, *payload.RecallID, item.ID)
}

// confirmRecalledItem records that a manual check found an item affected. An unknown recall must not refuse the quarantine.
func confirmRecalledItem(op *operation.Operation, recallID, itemID string) error {
	recall, err := operation.FindOne[model.Recall](op, "id = ?", recallID)
	if err != nil || recall == nil || slices.Contains(recall.ConfirmedItemIDs, itemID) {
		return err
	}
	recall.ConfirmedItemIDs = append(recall.ConfirmedItemIDs, itemID)
	return op.Save(recall)
}

// QuarantineFallSystem puts out of service a system, and every item that was a component when the user saw it.
func QuarantineFallSystem(op *operation.Operation, id string, payload api.FallSystemQuarantinePayload) error {
	system, err := operation.LoadIncludingDeleted[model.FallSystem](op, id)
	if err != nil {
		return err
	}
	defect, photoRef := newReportedDefect(op, payload.Reason, payload.Note), model.GetText(payload.PhotoRef)
	if err := quarantineEquipment(op, system, defect, photoRef); err != nil {
		return err
	}
	return QuarantineFormerComponents(op, id, payload.ComponentIds, defect, photoRef)
}

// QuarantineFormerComponents opens a system's defect on those of itemIDs that have left it, which is what they would
// have inherited had the defect arrived first. It ignores an unknown id. photoRef may be empty.
func QuarantineFormerComponents(op *operation.Operation, systemID string, itemIDs []string, defect api.Defect, photoRef string) error {
	var formerIDs []string
	err := op.Tx.Raw("SELECT id FROM items WHERE id IN ? AND system_id IS NOT ?", itemIDs, systemID).Scan(&formerIDs).Error
	if err != nil {
		return err
	}
	return QuarantineItems(op, formerIDs, defect, photoRef)
}

// QuarantineKit puts out of service every member of a kit, and every item that was a member when the user saw it.
// A kit has no defects of its own.
func QuarantineKit(op *operation.Operation, id string, payload api.KitQuarantinePayload) error {
	kit, err := operation.LoadIncludingDeleted[model.Kit](op, id)
	if err != nil {
		return err
	}
	if len(payload.MemberIds) == 0 {
		if err := requireMembers(op, id); err != nil {
			return err
		}
	}
	defect, photoRef := newReportedDefect(op, payload.Reason, payload.Note), model.GetText(payload.PhotoRef)
	err = visitItems(op, "kit_id", id, func(member *model.Item) error { return quarantineEquipment(op, member, defect, photoRef) })
	if err != nil {
		return err
	}
	if err := QuarantineItems(op, payload.MemberIds, defect, photoRef); err != nil {
		return err
	}
	return recordQuarantine(op, kit, defect, photoRef)
}

// QuarantineItems opens one defect on each listed item. photoRef may be empty.
func QuarantineItems(op *operation.Operation, itemIDs []string, defect api.Defect, photoRef string) error {
	for _, itemID := range itemIDs {
		item, err := LoadItemOrSuccessor(op, itemID)
		if err != nil {
			return err
		}
		if err := quarantineEquipment(op, item, defect, photoRef); err != nil {
			return err
		}
	}
	return nil
}

// quarantineEquipment opens a defect with a `quarantined` event, unless the equipment is retired or had this defect
// before. Deleted equipment gets the defect without an event, because it may be restored or registered again.
// photoRef may be empty.
func quarantineEquipment(op *operation.Operation, equipment model.Equipment, defect api.Defect, photoRef string) error {
	if equipment.GetCondition().IsRetired() {
		return nil
	}
	if isNew, err := OpenDefect(op, equipment, defect); err != nil || !isNew {
		return err
	}
	if err := op.Save(equipment); err != nil || operation.IsDeleted(equipment) {
		return err
	}
	return recordQuarantine(op, equipment, defect, photoRef)
}

// OpenDefect stores a defect and adds it to the open defects of equipment, which the caller saves.
func OpenDefect(op *operation.Operation, equipment model.Equipment, defect api.Defect) (isNew bool, err error) {
	if isNew, err := insertDefect(op, equipment.GetRecord().ID, defect); err != nil || !isNew {
		return false, err
	}
	condition := equipment.GetCondition()
	condition.OpenDefects = append(condition.OpenDefects, defect)
	return true, nil
}

func insertDefect(op *operation.Operation, targetID string, defect api.Defect) (isNew bool, err error) {
	result := op.Tx.Exec("INSERT INTO defects (target_id, id, kind, at, note) VALUES (?, ?, ?, ?, ?) ON CONFLICT DO NOTHING",
		targetID, defect.ID, defect.Kind, instant.Format(defect.At), defect.Note)
	return result.RowsAffected > 0, result.Error
}

func newRecallDefect(op *operation.Operation, recall *model.Recall) api.Defect {
	return api.Defect{ID: recall.ID, Kind: api.DefectKindRecall, At: op.OccurredAt, Note: recall.Note}
}

// ApplyRecalls quarantines an item for each stored recall that matches it now and did not match oldFields, if given.
func ApplyRecalls(op *operation.Operation, item *model.Item, oldFields *api.ItemCreatePayload) error {
	recalls, err := operation.FindAll[model.Recall](op, "model_key = ?", serials.BuildKey(item.Manufacturer, item.Model))
	if err != nil {
		return err
	}
	for _, recall := range recalls {
		if !recall.MatchesItem(item.ItemCreatePayload) || (oldFields != nil && recall.MatchesItem(*oldFields)) {
			continue
		}
		if err := quarantineEquipment(op, item, newRecallDefect(op, recall), ""); err != nil {
			return err
		}
	}
	return nil
}

func newReportedDefect(op *operation.Operation, reason api.QuarantineReason, note *string) api.Defect {
	return api.Defect{ID: op.MutationID, Kind: api.DefectKind(reason), At: op.OccurredAt, Note: note}
}

func recordQuarantine(op *operation.Operation, target model.Target, defect api.Defect, photoRef string) error {
	if err := op.LinkFiles(target, photoRef); err != nil {
		return err
	}
	return op.RecordEventOn(target, newQuarantinedEvent(defect, photoRef))
}

func newQuarantinedEvent(defect api.Defect, photoRef string) changeset.Event {
	return changeset.Event{
		Kind: api.EventKindQuarantined, At: defect.At, Reason: string(defect.Kind), Detail: model.GetText(defect.Note), PhotoRef: photoRef,
	}
}
