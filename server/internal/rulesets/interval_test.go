package rulesets_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/internal/rulesets"
)

func TestGetDefaultIntervalFollowsTheRuleOfTheCategory(t *testing.T) {
	ruleSet, err := rulesets.ReadFile(os.DirFS("defaults"), "uk.1.json")
	require.NoError(t, err)

	for category, expectedMonths := range map[string]int{"fullBodyHarness": 6, "connector": 6, "anchorPoint": 12, "gloves": 12} {
		assert.Equal(t, expectedMonths, rulesets.GetDefaultInterval(ruleSet, category), category)
	}
}
