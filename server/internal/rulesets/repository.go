package rulesets

import (
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/database"
)

type ruleSetRow struct {
	Key     string `gorm:"primaryKey"`
	ID      string
	Version int
	Content string
}

func (ruleSetRow) TableName() string { return "rule_sets" }

func findRow(tx *gorm.DB, key string) (*ruleSetRow, error) {
	return database.FindOne[ruleSetRow](tx.Where("key = ?", key))
}

// LoadAll returns the rule sets of keys, in the same order.
func LoadAll(tx *gorm.DB, keys []string) ([]api.RuleSet, error) {
	ruleSets := make([]api.RuleSet, len(keys))
	for index, key := range keys {
		var content []byte
		if err := tx.Raw("SELECT content FROM rule_sets WHERE key = ?", key).Row().Scan(&content); err != nil {
			return nil, fmt.Errorf("read rule set %s: %w", key, err)
		}
		if err := json.Unmarshal(content, &ruleSets[index]); err != nil {
			return nil, err
		}
	}
	return ruleSets, nil
}

// GetAppliedLabel returns the name and version of a company's rule set, as a report prints them.
func GetAppliedLabel(tx *gorm.DB, companyID string, language api.Language) (string, error) {
	var label string
	err := tx.Raw(`SELECT (content ->> '$.name' ->> ?) || ' v' || rule_sets.version
		FROM companies JOIN rule_sets ON key = rule_set_key WHERE companies.id = ?`, language, companyID).Row().Scan(&label)
	return label, err
}

// FindLatestKey returns the newest rule set for a country. Of several sets that list it, the one with the fewest
// countries wins, so a national set replaces a regional one. Without any, it returns the general set.
func FindLatestKey(tx *gorm.DB, country string) (string, error) {
	var key string
	err := tx.Raw(`SELECT key FROM rule_sets AS candidate
		WHERE version = (SELECT max(version) FROM rule_sets WHERE id = candidate.id)
			AND (id = ? OR ? IN (SELECT value FROM json_each(content, '$.countries')))
		ORDER BY id = ?, json_array_length(content, '$.countries'), id LIMIT 1`,
		generalID, country, generalID).Row().Scan(&key)
	return key, err
}

// IsUpgrade reports whether requestedKey is a version of the same set as latestKey, and newer than appliedKey. It need
// not be latestKey itself: an admin may apply a version offline while the next one is published.
func IsUpgrade(tx *gorm.DB, appliedKey, requestedKey, latestKey string) (bool, error) {
	var isUpgrade bool
	err := tx.Raw(`SELECT EXISTS (SELECT 1 FROM rule_sets AS applied, rule_sets AS requested, rule_sets AS latest
		WHERE applied.key = ? AND requested.key = ? AND latest.key = ? AND requested.id = latest.id
			AND (requested.id <> applied.id OR requested.version > applied.version))`,
		appliedKey, requestedKey, latestKey).Row().Scan(&isUpgrade)
	return isUpgrade, err
}

// offerLatestVersions resequences each company whose country has a new latest rule set, so that its phones pull it.
func offerLatestVersions(tx *gorm.DB) error {
	var countries []string
	if err := tx.Raw("SELECT DISTINCT country FROM companies").Scan(&countries).Error; err != nil {
		return err
	}
	for _, country := range countries {
		key, err := FindLatestKey(tx, country)
		if err != nil {
			return err
		}
		err = tx.Exec(`UPDATE companies SET latest_rule_set_key = ?, sequence = last_sequence + 1, last_sequence = last_sequence + 1
			WHERE country = ? AND latest_rule_set_key <> ?`, key, country, key).Error
		if err != nil {
			return err
		}
	}
	return nil
}
