package history

import (
	"encoding/json"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/model"
	"holdfast/server/internal/syncapi"
)

const inspectionSummaryJSON = `json_object('id', inspections.id, 'parentInspectionId', parent_inspection_id, 'doneOn', done_on,
	'verdict', verdict, 'inspectorUserId', inspector_user_id, 'inspectorName', snapshot ->> '$.inspector.name',
	'reportRef', report_ref,
	'isVoid', json(iif(EXISTS (SELECT 1 FROM inspection_voids WHERE inspection_voids.inspection_id = inspections.id), 'true', 'false')))`

const inspectionJSON = `json_object('id', id, 'companyId', company_id, 'parentInspectionId', parent_inspection_id,
	'batchId', batch_id, 'targetType', target_type, 'targetId', target_id, 'inspectorUserId', inspector_user_id,
	'doneOn', done_on, 'receivedAt', received_at, 'results', json(results), 'verdict', verdict, 'note', note,
	'clearedDefectIds', json(cleared_defect_ids), 'absentMemberIds', json(absent_member_ids), 'photos', json(photos),
	'signatureRef', signature_ref, 'reportRef', report_ref, 'snapshot', json(snapshot),
	'void', json((SELECT json_object('reason', reason, 'at', at, 'userId', user_id, 'actorName', ` + model.UserNameSQL + `)
		FROM inspection_voids JOIN users ON users.id = user_id WHERE inspection_id = inspections.id)))`

// inspectionDetail is an api.InspectionDetail whose inspections are already JSON.
type inspectionDetail struct {
	Inspection json.RawMessage   `json:"inspection"`
	Children   []json.RawMessage `json:"children"`
}

// batchDetail is an api.InspectionBatchDetail whose records are already JSON.
type batchDetail struct {
	Batch       json.RawMessage   `json:"batch"`
	Inspections []json.RawMessage `json:"inspections"`
}

// getInspection includes every child, wherever its item is now, because one report prints them all.
func getInspection(tx *gorm.DB, userID, id string) (*inspectionDetail, error) {
	actor, err := loadActorOfRow(tx, userID, "inspections", id)
	if err != nil {
		return nil, err
	}
	var targetID string
	if err := tx.Raw("SELECT target_id FROM inspections WHERE id = ?", id).Row().Scan(&targetID); err != nil {
		return nil, err
	}
	if err := requireReadable(tx, actor, targetID); err != nil {
		return nil, err
	}
	// A parent is stored before its children.
	inspections, err := listInspections(tx, "id = ? OR parent_inspection_id = ?", id, id)
	if err != nil {
		return nil, err
	}
	return &inspectionDetail{Inspection: inspections[0], Children: inspections[1:]}, nil
}

func getInspectionBatch(tx *gorm.DB, userID, id string) (*batchDetail, error) {
	actor, err := loadActorOfRow(tx, userID, "inspection_batches", id)
	if err != nil {
		return nil, err
	}
	if err := requireReadable(tx, actor, id); err != nil {
		return nil, err
	}
	var detail batchDetail
	if detail.Batch, err = syncapi.GetRecordJSON(tx, api.EventTargetTypeInspectionBatch, id); err != nil {
		return nil, err
	}
	detail.Inspections, err = listInspections(tx,
		"id IN (SELECT value FROM json_each((SELECT inspection_ids FROM inspection_batches WHERE inspection_batches.id = ?)))", id)
	return &detail, err
}

// listInspections returns the inspections that match the SQL condition, in order of arrival.
func listInspections(tx *gorm.DB, condition string, args ...any) ([]json.RawMessage, error) {
	var records []string
	err := tx.Raw("SELECT "+inspectionJSON+" FROM inspections WHERE "+condition+" ORDER BY rowid", args...).Scan(&records).Error
	inspections := make([]json.RawMessage, len(records))
	for index, record := range records {
		inspections[index] = json.RawMessage(record)
	}
	return inspections, err
}
