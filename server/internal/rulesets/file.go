// Package rulesets publishes the versioned inspection rules of each jurisdiction. docs/rule-sets.md describes the files.
package rulesets

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"maps"
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/register"
	"holdfast/server/internal/validation"
)

const (
	// generalID names the set of every country that no other set lists.
	generalID        = "general"
	maxFileByteCount = 64 << 10
	// nameRule leaves room for the version in a snapshot's ruleSetVersion.
	nameRule = "max=50"
)

// GetKey returns the identifier of one version of a rule set.
func GetKey(ruleSet api.RuleSet) string {
	return fmt.Sprintf("%s@%d", ruleSet.ID, ruleSet.Version)
}

// ReadFile reads and validates a rule set. The error of a malformed file names its line or field.
func ReadFile(directory fs.FS, name string) (ruleSet api.RuleSet, err error) {
	file, err := directory.Open(name)
	if err != nil {
		return ruleSet, err
	}
	content, readErr := io.ReadAll(io.LimitReader(file, maxFileByteCount+1))
	if err := errors.Join(readErr, file.Close()); err != nil {
		return ruleSet, err
	}
	if len(content) > maxFileByteCount {
		return ruleSet, fmt.Errorf("file is larger than %d bytes", maxFileByteCount)
	}
	if syntaxErr, ok := errors.AsType[*json.SyntaxError](json.Unmarshal(content, new(any))); ok {
		return ruleSet, fmt.Errorf("line %d: %w", 1+bytes.Count(content[:syntaxErr.Offset], []byte("\n")), syntaxErr)
	}
	if err := validation.DecodeJSON(content, &ruleSet); err != nil {
		return ruleSet, err
	}
	return ruleSet, validateRuleSet(ruleSet)
}

// validateRuleSet checks what the struct tags cannot express.
func validateRuleSet(ruleSet api.RuleSet) error {
	errs := []error{
		validation.ValidateValue("name.en", ruleSet.Name.En, nameRule),
		validation.ValidateValue("name.it", ruleSet.Name.It, nameRule),
		validateCategories("productStandards", slices.Sorted(maps.Keys(ruleSet.ProductStandards))),
	}
	if (ruleSet.ID == generalID) != (len(ruleSet.Countries) == 0) {
		errs = append(errs, fmt.Errorf("countries must be empty if and only if id is %q", generalID))
	}
	for index, rule := range ruleSet.Rules {
		errs = append(errs, validateCategories(fmt.Sprintf("rules[%d].categories", index), rule.Categories))
		if rule.DefaultIntervalMonths != nil && (rule.MaxIntervalMonths == nil || *rule.DefaultIntervalMonths > *rule.MaxIntervalMonths) {
			errs = append(errs, fmt.Errorf("rules[%d].defaultIntervalMonths needs a maxIntervalMonths of at least %d", index, *rule.DefaultIntervalMonths))
		}
	}
	return errors.Join(errs...)
}

func validateCategories(field string, categories []string) error {
	for _, category := range categories {
		if !register.Categories.HasValue(category) {
			return fmt.Errorf("%s must name built-in categories, got %q", field, category)
		}
	}
	return nil
}
