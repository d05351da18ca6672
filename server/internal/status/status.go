// Package status gives equipment the status that the app shows, which includes that of related records.
package status

import (
	"gorm.io/gorm"

	"holdfast/server/internal/duedate"
	"holdfast/server/internal/policy"
)

// Resolver answers for one actor's scope, on one date.
type Resolver struct {
	today        string
	reminderDays int
	// factsByGroupID holds the worst facts of each fall system with its components, and of each kit's members.
	factsByGroupID map[string]duedate.Facts
}

// LoadResolver reads the kits and fall systems in the actor's scope. Their members and components share their unit.
func LoadResolver(tx *gorm.DB, actor policy.Actor, today string, reminderDays int) (Resolver, error) {
	var groups []struct {
		ID string
		duedate.Facts
	}
	systems := actor.SelectLiveRecords(tx, "fall_systems").
		Select("id, next_due_on, retired_on, open_defects, 0 AS wash_count, NULL AS wash_limit")
	parts := actor.SelectLiveRecords(tx, "items").Where("coalesce(system_id, kit_id) IS NOT NULL").
		Select("coalesce(system_id, kit_id), next_due_on, NULL, open_defects, wash_count, wash_limit")
	err := tx.Raw(`SELECT id, min(next_due_on) AS next_due_on, max(retired_on) AS retired_on,
			coalesce(sum(json_array_length(open_defects)), 0) AS open_defect_count,
			coalesce(max(wash_count) FILTER (WHERE wash_count > wash_limit), 0) AS wash_count,
			min(wash_limit) FILTER (WHERE wash_count > wash_limit) AS wash_limit
		FROM (? UNION ALL ?) GROUP BY id`, systems, parts).Scan(&groups).Error
	resolver := Resolver{today: today, reminderDays: reminderDays, factsByGroupID: make(map[string]duedate.Facts, len(groups))}
	for _, group := range groups {
		resolver.factsByGroupID[group.ID] = group.Facts
	}
	return resolver, err
}

// GetGroupStatus returns the worst status of a fall system and its components, or of a kit's members.
// It is empty for a kit without members.
func (r Resolver) GetGroupStatus(groupID string) duedate.Status {
	facts, hasFacts := r.factsByGroupID[groupID]
	if !hasFacts {
		return ""
	}
	return duedate.GetStatus(facts, r.today, r.reminderDays)
}

// GetStatus returns the status of equipment. Whatever is part of a system takes the system's, which is never better
// than its own.
func (r Resolver) GetStatus(facts duedate.Facts, systemID *string) duedate.Status {
	if systemID == nil {
		return duedate.GetStatus(facts, r.today, r.reminderDays)
	}
	if systemStatus := r.GetGroupStatus(*systemID); systemStatus != duedate.Retired {
		return systemStatus
	}
	// The component is not retired itself, but nobody may hang from it.
	return duedate.OutOfService
}
