package policy

import (
	"time"

	"gorm.io/gorm"

	"holdfast/server/internal/instant"
)

// gracePeriod is how long after a record has left a member's scope they may still report on its safety. A phone that
// is offline does not know of the change. Only the server's clock measures it.
const gracePeriod = 30 * 24 * time.Hour

const (
	insertFormerScopeSQL = "INSERT INTO former_scope_units (user_id, unit_id, ended_at) "
	updateFormerScopeSQL = " ON CONFLICT DO UPDATE SET ended_at = excluded.ended_at"
)

// GetGraceStart returns the earliest stored instant that is within the grace period.
func GetGraceStart(now time.Time) string {
	return instant.Format(now.Add(-gracePeriod))
}

// HadRecordInScope reports whether a record of the actor's company was in their scope within the grace period.
func (a Actor) HadRecordInScope(tx *gorm.DB, recordID string, now time.Time) (bool, error) {
	graceStart := GetGraceStart(now)
	branchCondition, branchArgs := a.BuildBranchCondition("period.unit_id")
	var wasInScope bool
	// Every move writes an event, so a record is in an event's unit until its next event.
	err := tx.Raw(`SELECT EXISTS (SELECT 1 FROM (
			SELECT unit_id, received_at AS started_at, lead(received_at) OVER (ORDER BY position) AS ended_at
			FROM events WHERE target_id = ?
		) AS period WHERE (period.ended_at IS NULL OR period.ended_at >= ?) AND (
			EXISTS (SELECT 1 FROM former_scope_units AS former WHERE former.user_id = ? AND former.unit_id = period.unit_id
				AND former.ended_at >= max(?, period.started_at))
			OR `+branchCondition+`))`,
		append([]any{recordID, graceStart, a.UserID, graceStart}, branchArgs...)...).Row().Scan(&wasInScope)
	return wasInScope, err
}

// RecordFormerScope stores the units of the actor's scope. Call it before their role, branch or status changes.
func (a Actor) RecordFormerScope(tx *gorm.DB, now time.Time) error {
	branchCondition, branchArgs := a.BuildBranchCondition("units.id")
	return tx.Exec(insertFormerScopeSQL+"SELECT ?, id, ? FROM units WHERE company_id = ? AND "+branchCondition+updateFormerScopeSQL,
		append([]any{a.UserID, instant.Format(now), a.CompanyID}, branchArgs...)...).Error
}

// RecordFormerManagers stores a unit and its descendants for the managers above it. Call it before the unit moves.
func RecordFormerManagers(tx *gorm.DB, unitID string, now time.Time) error {
	return tx.Exec(insertFormerScopeSQL+`SELECT user_id, units.id, ? FROM memberships, units
		WHERE status = 'active' AND units.id IN (`+branchQuery+`) AND memberships.unit_id IN (
			WITH RECURSIVE ancestors(id) AS (
				SELECT ? UNION SELECT parent_id FROM units JOIN ancestors USING (id)
			) SELECT id FROM ancestors)`+updateFormerScopeSQL,
		instant.Format(now), unitID, unitID).Error
}
