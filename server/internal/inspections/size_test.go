package inspections_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

// A signed inspection cannot be edited, so the limits of its payload must exceed what the app can produce.

func TestInspectionOfASystemWith201ComponentsIsAccepted(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	var members []apitest.Object
	for range 201 {
		members = append(members, apitest.BuildMemberInspection(org.CreateItem(nil), api.VerdictFit))
	}

	inspectionID := org.Create("inspection.create",
		org.BuildInspection(api.TargetTypeFallSystem, org.CreateFallSystem(), api.VerdictFit, apitest.Object{"members": members}))

	assert.Len(t, getInspection(org.Device, inspectionID).Children, 201)
}

func TestInspectionWithAFullChecklistAndItsFormerPointsIsAccepted(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	results := apitest.BuildResults(slices.Repeat([]api.Outcome{api.OutcomeFail}, 201)...)

	inspectionID := org.InspectItem(org.CreateItem(nil), api.VerdictUnfit, apitest.Object{"results": results})

	assert.Len(t, getInspection(org.Device, inspectionID).Inspection.Results, 201)
}

func TestInspectionUnderTheLongestRuleSetNameIsAccepted(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	snapshot := getInspection(org.Device, org.InspectItem(itemID, api.VerdictFit, nil)).Inspection.Snapshot
	snapshot.RuleSetVersion = new(strings.Repeat("n", 1000) + " v9999")

	inspectionID := org.InspectItem(itemID, api.VerdictFit, apitest.Object{"snapshot": snapshot})

	assert.Equal(t, snapshot.RuleSetVersion, getInspection(org.Device, inspectionID).Inspection.Snapshot.RuleSetVersion)
}
