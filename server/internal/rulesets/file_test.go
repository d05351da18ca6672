package rulesets_test

import (
	"encoding/json"
	"os"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/internal/apitest"
	"holdfast/server/internal/rulesets"
)

type object = apitest.Object

func buildRule(overrides object) object {
	return apitest.Merge(object{"source": "Test Decree", "force": "law", "categories": []string{"rope"}, "maxIntervalMonths": 6}, overrides)
}

// buildFile returns version 2 of the Italian rule set.
func buildFile(t *testing.T, overrides object) string {
	t.Helper()
	text := object{"en": "Italy", "it": "Italia"}
	content, err := json.Marshal(apitest.Merge(object{
		"id": "it", "version": 2, "name": text, "summary": text, "countries": []string{"IT"}, "reviewedOn": "2027-03-01",
		"rules": []object{buildRule(nil)}, "productStandards": object{},
	}, overrides))
	require.NoError(t, err)
	return string(content)
}

func TestReadFileAcceptsEveryEmbeddedFile(t *testing.T) {
	entries, err := os.ReadDir("defaults")
	require.NoError(t, err)
	require.NotEmpty(t, entries)
	for _, entry := range entries {
		ruleSet, err := rulesets.ReadFile(os.DirFS("defaults"), entry.Name())

		require.NoError(t, err, entry.Name())
		assert.Equal(t, strings.Replace(rulesets.GetKey(ruleSet), "@", ".", 1)+".json", entry.Name())
	}
}

func TestReadFileNamesTheLineOrFieldOfAMalformedFile(t *testing.T) {
	withRule := func(overrides object) string { return buildFile(t, object{"rules": []object{buildRule(overrides)}}) }
	contentByExpectedText := map[string]string{
		"line 3":                         "{\n\"id\": \"it\",\n\"version\" 2\n}",
		"line 1":                         "",
		"version has the wrong type":     buildFile(t, object{"version": "2"}),
		"reviewedOn":                     buildFile(t, object{"reviewedOn": "March"}),
		"countries[0]":                   buildFile(t, object{"countries": []string{"UK"}}),
		"countries must be empty":        buildFile(t, object{"countries": []string{}}),
		"summary.it":                     buildFile(t, object{"summary": object{"en": "Only English"}}),
		"name.en":                        buildFile(t, object{"name": object{"en": strings.Repeat("a", 51), "it": "a"}}),
		"productStandards must name":     buildFile(t, object{"productStandards": object{"harnes": "EN 361"}}),
		"maxMonths is not a known field": withRule(object{"maxMonths": 6}),
		"rules[0].force":                 withRule(object{"force": "custom"}),
		"rules[0].maxIntervalMonths":     withRule(object{"maxIntervalMonths": 0}),
		"rules[0].defaultIntervalMonths": withRule(object{"defaultIntervalMonths": 7}),
		"rules[0].categories":            withRule(object{"categories": []string{"harnes"}}),
		"larger than 65536 bytes":        strings.Repeat(" ", 65537),
	}
	for expectedText, content := range contentByExpectedText {
		t.Run(expectedText, func(t *testing.T) {
			_, err := rulesets.ReadFile(fstest.MapFS{"it.json": {Data: []byte(content)}}, "it.json")

			assert.ErrorContains(t, err, expectedText)
		})
	}
}
