package equipment

import (
	"cmp"
	"encoding/json"
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
)

// recalledItemColumns are those that Recall.MatchesItem and Item.GetIdentity read.
var recalledItemColumns = []string{"id", "unit_id", "manufacturer", "model", "serial", "manufactured_on"}

// recallChunkSize bounds the journal that SQLite keeps in memory for one statement.
const recallChunkSize = 500

// QuarantineRecalledItems is quarantineEquipment for the live items that a recall matches, which may be tens of thousands.
func QuarantineRecalledItems(op *operation.Operation, recall *model.Recall) error {
	items, err := findRecalledItems(op, recall)
	if err != nil {
		return err
	}
	defect := newRecallDefect(op, recall)
	for chunk := range slices.Chunk(items, recallChunkSize) {
		newItems, err := insertDefects(op, chunk, defect)
		if err != nil {
			return err
		}
		if err := appendOpenDefect(op, newItems, defect); err != nil {
			return err
		}
		if err := operation.RecordEventOnEach(op, newItems, newQuarantinedEvent(defect, "")); err != nil {
			return err
		}
	}
	return nil
}

// findRecalledItems loads only recalledItemColumns.
func findRecalledItems(op *operation.Operation, recall *model.Recall) ([]*model.Item, error) {
	var items []*model.Item
	// In a serial key, the model key is followed by a digit, and ':' sorts after every digit.
	err := op.SelectLive("serial_key > ? AND serial_key < ? AND retired_on IS NULL", recall.ModelKey, recall.ModelKey+":").
		Select(recalledItemColumns).Find(&items).Error
	items = slices.DeleteFunc(items, func(item *model.Item) bool { return !recall.MatchesItem(item.ItemCreatePayload) })
	// In id order, consecutive writes share the pages of the indexes that start with the item's id.
	slices.SortFunc(items, func(first, second *model.Item) int { return cmp.Compare(first.ID, second.ID) })
	return items, err
}

// insertDefects returns the items that have not had this defect before.
func insertDefects(op *operation.Operation, items []*model.Item, defect api.Defect) ([]*model.Item, error) {
	ids := make([]string, len(items))
	for index, item := range items {
		ids[index] = item.ID
	}
	idsJSON, err := json.Marshal(ids)
	if err != nil {
		return nil, err
	}
	var insertedIDs []string
	// Without a WHERE clause, SQLite parses ON as part of a join.
	err = op.Tx.Raw(`INSERT INTO defects (target_id, id, kind, at, note) SELECT value, ?, ?, ?, ? FROM json_each(?) WHERE TRUE
		ON CONFLICT DO NOTHING RETURNING target_id`,
		defect.ID, defect.Kind, instant.Format(defect.At), defect.Note, string(idsJSON)).Scan(&insertedIDs).Error
	return slices.DeleteFunc(slices.Clone(items), func(item *model.Item) bool { return !slices.Contains(insertedIDs, item.ID) }), err
}

// appendOpenDefect adds defect to the stored open defects of items, and publishes them to the sync feed.
func appendOpenDefect(op *operation.Operation, items []*model.Item, defect api.Defect) error {
	sequencesByID := make(map[string]int64, len(items))
	for _, item := range items {
		sequencesByID[item.ID] = op.AllocateSequence()
	}
	sequencesJSON, sequencesErr := json.Marshal(sequencesByID)
	defectJSON, defectErr := json.Marshal(defect)
	if err := operation.GetFirstError(sequencesErr, defectErr); err != nil {
		return err
	}
	return op.Tx.Exec(`UPDATE items
		SET sequence = sequences.value, open_defects = json_insert(coalesce(open_defects, '[]'), '$[#]', json(?))
		FROM json_each(?) AS sequences WHERE items.id = sequences.key`, string(defectJSON), string(sequencesJSON)).Error
}
