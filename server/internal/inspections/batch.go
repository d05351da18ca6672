package inspections

import (
	"maps"

	"holdfast/server/api"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/units"
)

// CreateBatch stores the certificate of inspections that were signed together.
func CreateBatch(op *operation.Operation, id string, payload api.InspectionBatchCreatePayload) error {
	if err := operation.ValidateInstant("doneOn", payload.DoneOn); err != nil {
		return err
	}
	headers, err := loadHeaders(op, payload.InspectionIds)
	if err != nil {
		return err
	}
	batch := &model.InspectionBatch{
		InspectorUserID: op.UserID, DoneOn: instant.Format(payload.DoneOn), InspectionIDs: payload.InspectionIds,
		SignatureRef: payload.SignatureRef, CertificateRef: payload.CertificateRef,
	}
	unitIDs := map[string]bool{}
	for _, listed := range headers {
		if listed.InspectorUserID != op.UserID {
			return operation.RefuseField("inspectionIds", api.FieldErrorCodeInvalid, "inspection %s was signed by another user", listed.ID)
		}
		if listed.Verdict == api.VerdictFit {
			batch.FitCount++
		} else {
			batch.UnfitCount++
		}
		batch.InspectorName = listed.InspectorName
		unitIDs[listed.UnitID] = true
	}
	if batch.UnitID, err = units.FindCommonAncestor(op.Tx, maps.Keys(unitIDs)); err != nil {
		return err
	}
	if err := op.Create(id, batch); err != nil {
		return err
	}
	if err := op.LinkFiles(batch, batch.SignatureRef); err != nil {
		return err
	}
	return op.LinkReport(batch, batch.CertificateRef)
}
