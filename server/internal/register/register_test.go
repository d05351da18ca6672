package register

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
)

func TestUnitPathSurvivesARoundTrip(t *testing.T) {
	names := []string{"North", "Height > 2 m", ">", "A/B"}

	assert.Equal(t, names, ParseUnitPath(FormatUnitPath(names)))
}

func TestCSVTextSurvivesARoundTrip(t *testing.T) {
	for _, text := range []string{"=1+1", "+39", "-", "@home", "'=1", "'quoted'", "plain", "", "a;=1", "a;'=1", `a;"=1"`, "a\n- b", "a;'b"} {
		assert.Equal(t, text, UnescapeCSVText(EscapeCSVText(text)))
	}
}

func TestEscapeCSVTextCoversTheCellsThatAnotherSeparatorWouldStart(t *testing.T) {
	assert.Equal(t, "a;'=1,'@b\n'+2;'\"=3 - 4", EscapeCSVText("a;=1,@b\n+2;\"=3 - 4"))
}

func TestNoStatusSpellingHasTwoMeanings(t *testing.T) {
	for status, term := range Statuses.terms {
		for _, key := range term.ListKeys() {
			assert.Equal(t, status, Statuses.valuesByKey[key], key)
		}
	}
}

func TestCategoriesEqualThoseOfTheApp(t *testing.T) {
	for _, language := range []api.Language{api.LanguageEn, api.LanguageIt} {
		content, err := os.ReadFile("../../../mobile/src/i18n/locales/" + string(language) + "/catalog.json")
		require.NoError(t, err)
		var catalog struct{ Category map[string]string }
		require.NoError(t, json.Unmarshal(content, &catalog))

		namesByCategory := map[string]string{}
		for category := range Categories.terms {
			namesByCategory[category] = Categories.Format(category, language)
		}

		assert.Equal(t, catalog.Category, namesByCategory)
	}
}
