package rulesets_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
	"holdfast/server/internal/rulesets"
)

// fixture is an Italian company on a server with a rule set directory.
type fixture struct {
	*apitest.Organization
	t         *testing.T
	directory string
}

func startFixture(t *testing.T) fixture {
	t.Helper()
	directory := t.TempDir()
	server := apitest.StartWithEnvironment(t, map[string]string{"HOLDFAST_RULE_SET_DIR": directory})
	f := fixture{server.CreateOrganization(), t, directory}
	f.Pull()
	return f
}

func (f fixture) writeFile(name, content string) {
	require.NoError(f.t, os.WriteFile(filepath.Join(f.directory, name), []byte(content), 0o600))
}

func (f fixture) publish(overrides object) {
	f.writeFile("rules.json", buildFile(f.t, overrides))
	require.NoError(f.t, f.Server.RunJob("ruleSets"))
}

func (f fixture) getCompany() api.Company {
	return apitest.GetRecord[api.Company](f.Device, f.Company.ID)
}

func (f fixture) listRuleSetKeys() []string {
	var keys []string
	for _, ruleSet := range f.getCompany().RuleSets {
		keys = append(keys, rulesets.GetKey(ruleSet))
	}
	return keys
}

func (f fixture) newApplication(key string) apitest.Mutation {
	return f.NewEdit("company.update", f.Company.ID, object{"ruleSetKey": key})
}

func TestChangingTheCountryAppliesItsRuleSet(t *testing.T) {
	f := startFixture(t)
	for country, expectedKey := range map[string]string{
		"GB": "uk@1", "DE": "de@1", "FR": "fr@1", "ES": "es@1", "US": "us@1", "AT": "eu@1", "JP": "general@1",
	} {
		f.Edit("company.update", f.Company.ID, object{"country": country})

		assert.Equal(t, expectedKey, f.getCompany().RuleSetKey)
		assert.Equal(t, []string{expectedKey}, f.listRuleSetKeys())
	}
}

func TestPublishingOffersTheNewVersionWithoutApplyingIt(t *testing.T) {
	f := startFixture(t)

	f.publish(nil)

	assert.Equal(t, "it@1", f.getCompany().RuleSetKey)
	assert.Equal(t, []string{"it@1", "it@2"}, f.listRuleSetKeys())
}

func TestStartingPublishesTheDirectory(t *testing.T) {
	f := startFixture(t)
	f.writeFile("rules.json", buildFile(t, nil))

	f.Server.Restart()

	assert.Equal(t, []string{"it@1", "it@2"}, f.listRuleSetKeys())
}

func TestANewCompanyStartsOnTheLatestVersion(t *testing.T) {
	f := startFixture(t)
	f.publish(nil)

	f.Organization = f.Server.CreateOrganization()

	assert.Equal(t, []string{"it@2"}, f.listRuleSetKeys())
}

func TestANationalSetReplacesTheRegionalOne(t *testing.T) {
	f := startFixture(t)
	f.Edit("company.update", f.Company.ID, object{"country": "PT"})

	f.publish(object{"id": "pt", "version": 1, "countries": []string{"PT"}})

	assert.Equal(t, []string{"eu@1", "pt@1"}, f.listRuleSetKeys())
}

func TestPublishingAgainWritesNothing(t *testing.T) {
	f := startFixture(t)
	f.publish(nil)

	f.Server.RequireNoWrite(t, func() { f.publish(nil) })
}

func TestPublishingRefusesOtherContentForAPublishedVersion(t *testing.T) {
	f := startFixture(t)

	f.Server.RequireNoWrite(t, func() { f.publish(object{"version": 1}) })

	assert.Contains(t, f.Server.Log.String(), "version must be raised: it@1")
}

func TestPublishingLogsAMalformedFileAndKeepsTheOthers(t *testing.T) {
	f := startFixture(t)
	f.writeFile("broken.json", "{\n,}")

	f.publish(nil)

	assert.Contains(t, f.Server.Log.String(), `file=broken.json error="line 2:`)
	assert.Equal(t, []string{"it@1", "it@2"}, f.listRuleSetKeys())
}

func TestApplyingLeavesOnlyTheNewVersion(t *testing.T) {
	f := startFixture(t)
	f.publish(nil)

	f.Push(f.newApplication("it@2")).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"it@2"}, f.listRuleSetKeys())
}

func TestApplyingKeepsIntervalsChecklistsAndReports(t *testing.T) {
	f := startFixture(t)
	itemID := f.CreateItem(object{"category": "rope", "intervalMonths": 9})
	checklistID := f.Create("checklist.create", object{"category": "rope", "points": []object{{"key": "own", "text": "Dry"}}})
	inspectionID := f.InspectItem(itemID, api.VerdictFit, nil)
	item, checklist := f.GetItem(itemID), apitest.GetRecord[api.Checklist](f.Device, checklistID)
	f.publish(nil)

	f.Push(f.newApplication("it@2")).RequireStatus(http.StatusOK)

	assert.Equal(t, item, f.GetItem(itemID))
	assert.Equal(t, checklist, apitest.GetRecord[api.Checklist](f.Device, checklistID))
	detail := apitest.Decode[api.InspectionDetail](f.Company.Admin.Get("/inspections/"+inspectionID), http.StatusOK)
	assert.Equal(t, new("Italy v1"), detail.Inspection.Snapshot.RuleSetVersion)
}

func TestApplyingAcceptsAVersionThatHasBeenSupersededMeanwhile(t *testing.T) {
	f := startFixture(t)
	f.publish(nil)
	f.publish(object{"version": 3})

	f.Push(f.newApplication("it@2")).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"it@2", "it@3"}, f.listRuleSetKeys())
}

func TestApplyingRefusesAnOlderForeignOrUnknownSet(t *testing.T) {
	f := startFixture(t)
	f.publish(nil)
	f.Push(f.newApplication("it@2")).RequireStatus(http.StatusOK)

	for _, key := range []string{"it@1", "uk@1", "it@9"} {
		f.RequireFieldError(f.newApplication(key), "ruleSetKey", api.FieldErrorCodeInvalid)
	}
}
