package operation

import (
	"encoding/json"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"strconv"
	"strings"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/changeset"
	"holdfast/server/internal/model"
	"holdfast/server/internal/validation"
)

// Patch is the payload of an update: the new value of each changed field by its JSON name. nil clears a field.
type Patch map[string]any

// ApplyPatch checks the base version, replaces *fields, which are the editable fields of entity, with their patched
// and validated values, and raises the version. It returns no changes when the patch repeats the current values.
// It refuses a new unitId or parentId that RequireUnit refuses. It stores nothing: check the rules, then call SaveEdit.
func ApplyPatch[Fields any](op *Operation, entity model.Editable, fields *Fields, patch Patch) ([]api.EventChange, error) {
	if err := op.requireBaseVersion(entity); err != nil {
		return nil, err
	}
	oldValues, err := convertToPatch(fields)
	if err != nil {
		return nil, err
	}
	mergedValues := maps.Clone(oldValues)
	for field, value := range patch {
		// encoding/json matches names in any letter case, which would change a field without listing the change.
		if _, isKnown := oldValues[field]; !isKnown {
			return nil, RefuseField(field, api.FieldErrorCodeUnknownField, "%s is not an editable field", field)
		}
		mergedValues[field] = value
	}
	mergedJSON, err := json.Marshal(mergedValues)
	if err != nil {
		return nil, err
	}
	var newFields Fields
	if err := validation.DecodeJSON(mergedJSON, &newFields); err != nil {
		return nil, err
	}
	newValues, err := convertToPatch(&newFields)
	if err != nil {
		return nil, err
	}
	var changes []api.EventChange
	for _, field := range slices.Sorted(maps.Keys(patch)) {
		if reflect.DeepEqual(oldValues[field], newValues[field]) {
			continue
		}
		change, err := op.DescribeChange(field, oldValues[field], newValues[field])
		if err != nil {
			return nil, err
		}
		changes = append(changes, change)
	}
	*fields = newFields
	if len(changes) > 0 {
		entity.GetVersioned().Version++
	}
	op.ResultVersion = entity.GetVersioned().Version
	return changes, nil
}

// SaveEdit is Save with an `edited` event.
func (op *Operation) SaveEdit(entity model.Entity, changes ...api.EventChange) error {
	return op.Save(entity, changeset.Event{Kind: api.EventKindEdited, Changes: changes})
}

// DescribeChange returns the change of a field, given as decoded JSON values, as the text that a timeline shows.
func (op *Operation) DescribeChange(field string, oldValue, newValue any) (api.EventChange, error) {
	oldText, oldErr := op.describeValue(field, oldValue)
	newText, newErr := op.describeValue(field, newValue)
	return api.EventChange{Field: field, OldValue: oldText, NewValue: newText}, GetFirstError(oldErr, newErr)
}

func (op *Operation) describeValue(field string, value any) (*string, error) {
	switch value := value.(type) {
	case nil:
		return nil, nil
	case string:
		if field != "unitId" && field != "parentId" {
			return &value, nil
		}
		unit, err := Load[model.Unit](op, value)
		if err != nil {
			return nil, err
		}
		return &unit.Name, nil
	case float64:
		return new(strconv.FormatFloat(value, 'f', -1, 64)), nil
	case []any:
		if field == "documents" {
			return new(joinDocumentNames(value)), nil
		}
		return new(strconv.Itoa(len(value))), nil
	default:
		return new(fmt.Sprint(value)), nil
	}
}

func joinDocumentNames(documents []any) string {
	names := make([]string, len(documents))
	for index, document := range documents {
		fields, _ := document.(map[string]any)
		names[index], _ = fields["name"].(string)
	}
	return strings.Join(names, ", ")
}

// convertToPatch returns every field of a struct as a decoded JSON value. One that `omitempty` drops is nil.
func convertToPatch[Fields any](fields *Fields) (Patch, error) {
	values := Patch{}
	for field := range reflect.TypeFor[Fields]().Fields() {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		values[name] = nil
	}
	encoded, err := json.Marshal(fields)
	if err != nil {
		return nil, err
	}
	err = json.Unmarshal(encoded, &values)
	return values, err
}

func (op *Operation) requireBaseVersion(entity model.Editable) error {
	if op.BaseVersion == nil {
		return RefuseField("baseVersion", api.FieldErrorCodeRequired, "an update or delete needs baseVersion or baseMutationId")
	}
	if version := entity.GetVersioned().Version; version != *op.BaseVersion {
		refusal := Refuse(api.ErrorCodeVersionConflict, "record is at version %d, got base version %d", version, *op.BaseVersion)
		refusal.Cause.Kind = apperror.Conflict
		return refusal.WithServerRecord(entity)
	}
	return nil
}
