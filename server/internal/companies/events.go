package companies

import (
	"time"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/changeset"
)

func recordEvent(tx *gorm.DB, companyID, userID string, now time.Time, event changeset.Event) error {
	return changeset.Apply(tx, companyID, userID, now, func(changes *changeset.Changeset) error {
		return changes.RecordEvent(event)
	})
}

// recordMembershipEvent records how a membership differs from before, which is the zero value for a new one.
// Events can never be erased, so they hold the member's name but no email address or invite code.
func recordMembershipEvent(tx *gorm.DB, userID string, now time.Time, kind api.EventKind, before, after membershipRow) error {
	oldUnitName, err := findUnitName(tx, after.CompanyID, before.UnitID)
	if err != nil {
		return err
	}
	newUnitName, err := findUnitName(tx, after.CompanyID, after.UnitID)
	if err != nil {
		return err
	}
	event := changeset.Event{TargetType: api.EventTargetTypeMembership, TargetID: after.ID, Kind: kind}
	if after.UserName != nil {
		event.TargetLabel = *after.UserName
	}
	if before.Status != after.Status {
		event.Changes = append(event.Changes, buildChange("status", before.Status, after.Status))
	}
	if before.Role != after.Role {
		event.Changes = append(event.Changes, buildChange("role", before.Role, after.Role))
	}
	if !isEqualID(before.UnitID, after.UnitID) {
		event.Changes = append(event.Changes, api.EventChange{Field: "unitId", OldValue: oldUnitName, NewValue: newUnitName})
	}
	return recordEvent(tx, after.CompanyID, userID, now, event)
}

func buildChange[Value ~string](field string, oldValue, newValue Value) api.EventChange {
	change := api.EventChange{Field: field, NewValue: new(string(newValue))}
	if oldValue != "" {
		change.OldValue = new(string(oldValue))
	}
	return change
}

func isEqualID(first, second *string) bool {
	if first == nil || second == nil {
		return first == second
	}
	return *first == *second
}
