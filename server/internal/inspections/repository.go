package inspections

import (
	"database/sql"
	"database/sql/driver"
	"encoding/json"
	"errors"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/database"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
)

const isVoidSQL = "EXISTS (SELECT 1 FROM inspection_voids WHERE inspection_id = inspections.id)"

// header is what the rules need of a stored inspection.
type header struct {
	ID                 string
	CompanyID          string
	ParentInspectionID *string
	TargetType         api.TargetType
	TargetID           string
	// UnitID is the target's current unit.
	UnitID          string
	InspectorUserID string
	InspectorName   string
	Verdict         api.Verdict
	IsVoid          bool
}

func insertInspection(op *operation.Operation, record *inspection) error {
	insertedCount, err := database.Exec(op.Tx, `INSERT INTO inspections (id, company_id, parent_inspection_id, batch_id, target_type, target_id,
		inspector_user_id, done_on, received_at, effective_at, results, verdict, note, cleared_defect_ids, absent_member_ids,
		photos, signature_ref, report_ref, snapshot)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
		record.ID, record.CompanyID, record.ParentInspectionID, record.BatchID, record.TargetType, record.TargetID,
		record.InspectorUserID, instant.Format(record.DoneOn), instant.Format(op.Now), instant.Format(record.EffectiveAt),
		newJSONList(record.Results), record.Verdict, record.Note, newJSONList(record.ClearedDefectIDs),
		newJSONList(record.AbsentMemberIDs), newJSONList(record.Photos), record.SignatureRef, record.ReportRef,
		jsonValue{record.Snapshot})
	if err == nil && insertedCount == 0 {
		return operation.RefuseDuplicateID(record.ID)
	}
	return err
}

// saveFacts is op.Save for the columns that an inspection changes. It spares SQLite the upkeep of the other indexes.
func saveFacts(op *operation.Operation, target model.Target) error {
	inspectable := target.GetInspectable()
	assignments := "sequence = ?, inspection_count = ?, last_inspection = ?, last_inspection_at = ?"
	args := []any{op.AllocateSequence(), inspectable.InspectionCount, jsonValue{inspectable.LastInspection}, inspectable.LastInspectionAt}
	if equipment, ok := target.(model.Equipment); ok {
		condition := equipment.GetCondition()
		assignments += ", last_inspected_on = ?, next_due_on = ?, open_defects = ?"
		args = append(args, condition.LastInspectedOn, condition.NextDueOn, newJSONList(condition.OpenDefects))
	}
	table := tableByTargetType[target.GetIdentity().Type]
	_, err := database.Exec(op.Tx, "UPDATE "+table+" SET "+assignments+" WHERE id = ?", append(args, target.GetRecord().ID)...)
	return err
}

var tableByTargetType = map[api.EventTargetType]string{
	api.EventTargetTypeItem:       "items",
	api.EventTargetTypeKit:        "kits",
	api.EventTargetTypeFallSystem: "fall_systems",
}

func insertVoid(op *operation.Operation, inspectionID, reason string) error {
	return op.Tx.Exec("INSERT INTO inspection_voids (inspection_id, user_id, reason, at) VALUES (?, ?, ?, ?)",
		inspectionID, op.UserID, reason, instant.Format(op.OccurredAt)).Error
}

func listHeaders(tx *gorm.DB, condition string, args ...any) ([]header, error) {
	var headers []header
	err := tx.Raw(`SELECT id, company_id, parent_inspection_id, target_type, target_id, inspector_user_id, verdict,
		snapshot ->> '$.inspector.name' AS inspector_name, `+isVoidSQL+` AS is_void,
		(SELECT unit_id FROM record_scopes WHERE record_scopes.id = target_id) AS unit_id
		FROM inspections WHERE `+condition, args...).Scan(&headers).Error
	return headers, err
}

// findLatestInspection returns the fields that setLastInspection reads, or nil when every inspection is void.
func findLatestInspection(tx *gorm.DB, targetID string) (*inspection, error) {
	record := inspection{Snapshot: &api.InspectionSnapshot{}}
	inspector := &record.Snapshot.Inspector
	var doneOn, effectiveAt string
	err := tx.Raw(`SELECT id, parent_inspection_id, done_on, effective_at, verdict, inspector_user_id, report_ref,
		snapshot ->> '$.inspector.name', snapshot ->> '$.inspector.qualification', snapshot ->> '$.inspector.qualificationExpiresOn'
		FROM inspections WHERE target_id = ? AND NOT `+isVoidSQL+`
		ORDER BY effective_at DESC, rowid DESC LIMIT 1`, targetID).Row().Scan(&record.ID, &record.ParentInspectionID,
		&doneOn, &effectiveAt, &record.Verdict, &record.InspectorUserID, &record.ReportRef, &inspector.Name,
		&inspector.Qualification, &inspector.QualificationExpiresOn)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	if record.DoneOn, err = instant.Parse(doneOn); err != nil {
		return nil, err
	}
	record.EffectiveAt, err = instant.Parse(effectiveAt)
	return &record, err
}

// listDefects returns the target's defects, open or closed, that match the SQL condition, oldest first.
func listDefects(tx *gorm.DB, targetID, condition string, args ...any) ([]api.Defect, error) {
	var encoded []byte
	err := tx.Raw(`SELECT json_group_array(json_object('id', id, 'kind', kind, 'at', at, 'note', note) ORDER BY rowid)
		FROM defects WHERE target_id = ? AND `+condition, append([]any{targetID}, args...)...).Row().Scan(&encoded)
	if err != nil {
		return nil, err
	}
	var defects []api.Defect
	err = json.Unmarshal(encoded, &defects)
	return defects, err
}

func listOpenDefects(tx *gorm.DB, targetID string) ([]api.Defect, error) {
	return listDefects(tx, targetID, `id NOT IN (SELECT cleared.value FROM inspections, json_each(cleared_defect_ids) AS cleared
		WHERE inspections.target_id = ? AND NOT `+isVoidSQL+`)`, targetID)
}

// jsonValue binds a value as JSON text.
type jsonValue struct{ value any }

// Value implements driver.Valuer.
func (v jsonValue) Value() (driver.Value, error) {
	encoded, err := json.Marshal(v.value)
	return string(encoded), err
}

// newJSONList binds a nil slice as an empty array.
func newJSONList[T any](values []T) jsonValue {
	return jsonValue{append([]T{}, values...)}
}
