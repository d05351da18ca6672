// Package recalls stores manufacturers' recalls and takes the affected items out of service.
package recalls

import (
	"cmp"
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/equipment"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/serials"
)

// CreateRecall stores a recall and quarantines every matching item of the company.
func CreateRecall(op *operation.Operation, id string, payload api.RecallCreatePayload) error {
	err := operation.GetFirstError(
		validateRange("serialFrom", payload.SerialFrom, "serialTo", payload.SerialTo, serials.Compare),
		validateRange("manufacturedFrom", payload.ManufacturedFrom, "manufacturedTo", payload.ManufacturedTo, compareDates),
	)
	if err != nil {
		return err
	}
	recall := &model.Recall{
		RecallCreatePayload: payload,
		ModelKey:            serials.BuildKey(payload.Manufacturer, payload.Model),
		CreatedAt:           instant.Format(op.OccurredAt),
	}
	if err := op.Create(id, recall); err != nil {
		return err
	}
	return equipment.QuarantineRecalledItems(op, recall)
}

// ExcludeItem records that a manual check found an item not affected. It closes no defect.
func ExcludeItem(op *operation.Operation, id string, payload api.MemberPayload) error {
	recall, err := operation.Load[model.Recall](op, id)
	if err != nil {
		return err
	}
	item, err := operation.Load[model.Item](op, payload.ItemID)
	if err != nil || slices.Contains(recall.ExcludedItemIDs, item.ID) {
		return err
	}
	recall.ExcludedItemIDs = append(recall.ExcludedItemIDs, item.ID)
	if err := op.Save(recall); err != nil {
		return err
	}
	label := recall.GetIdentity().Label
	return op.SaveEdit(item, api.EventChange{Field: "excludedFromRecall", NewValue: &label})
}

// DeleteRecall stops a recall from flagging new items. The defects that it opened stay open.
func DeleteRecall(op *operation.Operation, id string) error {
	return operation.Delete[model.Recall](op, id, nil)
}

func validateRange(fromField string, from *string, toField string, to *string, compare func(a, b string) (int, bool)) error {
	switch {
	case from == nil && to == nil:
		return nil
	case from == nil:
		return operation.RefuseField(fromField, api.FieldErrorCodeRequired, "%s is required with %s", fromField, toField)
	case to == nil:
		return operation.RefuseField(toField, api.FieldErrorCodeRequired, "%s is required with %s", toField, fromField)
	}
	order, isComparable := compare(*from, *to)
	if !isComparable {
		return operation.RefuseField(toField, api.FieldErrorCodeInvalid, "%s %q cannot be compared with %s %q", toField, *to, fromField, *from)
	}
	if order > 0 {
		return operation.RefuseField(toField, api.FieldErrorCodeReversedRange, "%s %q is before %s %q", toField, *to, fromField, *from)
	}
	return nil
}

func compareDates(first, second string) (order int, isComparable bool) {
	return cmp.Compare(first, second), true
}
