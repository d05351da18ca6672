package rulesets

import (
	"cmp"
	"slices"

	"gorm.io/gorm"

	"holdfast/server/api"
)

// fallbackIntervalMonths is the interval of a category for which no rule sets a figure.
const fallbackIntervalMonths = 12

// LoadApplied returns the rule set that a company has applied.
func LoadApplied(tx *gorm.DB, companyID string) (api.RuleSet, error) {
	var key string
	if err := tx.Raw("SELECT rule_set_key FROM companies WHERE id = ?", companyID).Row().Scan(&key); err != nil {
		return api.RuleSet{}, err
	}
	ruleSets, err := LoadAll(tx, []string{key})
	if err != nil {
		return api.RuleSet{}, err
	}
	return ruleSets[0], nil
}

// GetDefaultInterval returns the months between inspections of new equipment, from the rule with the shortest maximum.
// The category of a fall system is its kind.
func GetDefaultInterval(ruleSet api.RuleSet, category string) int {
	var strictest *api.InspectionRule
	for index, rule := range ruleSet.Rules {
		if rule.MaxIntervalMonths == nil || !slices.Contains(rule.Categories, category) {
			continue
		}
		if strictest == nil || *rule.MaxIntervalMonths < *strictest.MaxIntervalMonths {
			strictest = &ruleSet.Rules[index]
		}
	}
	if strictest == nil {
		return fallbackIntervalMonths
	}
	return *cmp.Or(strictest.DefaultIntervalMonths, strictest.MaxIntervalMonths)
}
