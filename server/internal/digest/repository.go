package digest

import (
	"gorm.io/gorm"

	"holdfast/server/internal/duedate"
	"holdfast/server/internal/policy"
)

type recipient struct {
	MembershipID string
	UserID       string
	CompanyID    string
	CompanyName  string
	TimeZone     string
	CreatedAt    string
	// DigestSentOn is the date of the last digest, or of the last check that found nothing due.
	DigestSentOn *string
}

type deadline struct {
	Name     string
	Serial   *string
	UnitName string
	IsExpiry bool
	duedate.Facts
	// SystemID is a component's system, or a system's own id.
	SystemID *string
}

func listRecipients(tx *gorm.DB) ([]recipient, error) {
	var recipients []recipient
	err := tx.Raw(`SELECT memberships.id AS membership_id, user_id, company_id, companies.name AS company_name,
			time_zone, memberships.created_at, digest_sent_on
		FROM memberships JOIN users ON users.id = user_id JOIN companies ON companies.id = company_id
		WHERE status = 'active' AND role IN ('admin', 'manager') AND weekly_digest
		ORDER BY memberships.rowid`).Scan(&recipients).Error
	return recipients, err
}

// listDeadlines returns the items and fall systems in the actor's scope that are due by lastDueOn, earliest first.
// Garments past their wash limit lead, whatever their dates are.
func listDeadlines(tx *gorm.DB, actor policy.Actor, lastDueOn string) ([]deadline, error) {
	selectFrom := func(table, columns string) *gorm.DB {
		return actor.SelectLiveRecords(tx, table).Where("retired_on IS NULL").
			Select(columns + `, (SELECT units.name FROM units WHERE units.id = unit_id) AS unit_name, next_due_on,
				coalesce(json_array_length(open_defects), 0) AS open_defect_count`)
	}
	var deadlines []deadline
	err := tx.Raw(`SELECT * FROM (? UNION ALL ?) WHERE next_due_on <= ? OR wash_count > wash_limit
		ORDER BY (wash_count > wash_limit) IS TRUE DESC, next_due_on, name, serial`,
		selectFrom("items", `manufacturer || ' ' || model AS name, serial, expires_on IS next_due_on AS is_expiry, system_id,
			wash_count, wash_limit`),
		selectFrom("fall_systems", "name, NULL, FALSE, id, 0, NULL"),
		lastDueOn,
	).Scan(&deadlines).Error
	return deadlines, err
}
