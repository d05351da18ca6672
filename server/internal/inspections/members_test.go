package inspections_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func buildKitInspection(org *apitest.Organization, kitID string, verdict api.Verdict, members ...apitest.Object) apitest.Object {
	return org.BuildInspection(api.TargetTypeKit, kitID, verdict, apitest.Object{"results": apitest.BuildResults(), "members": members})
}

func TestAcceptanceCheck6UnfitMemberMakesKitUnfitAndMemberOutOfService(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	firstID, secondID, failedID := org.CreateItem(nil), org.CreateItem(nil), org.CreateItem(nil)
	kitID := org.CreateKit(firstID, secondID, failedID)

	org.Create("inspection.create", buildKitInspection(org, kitID, api.VerdictUnfit,
		apitest.BuildMemberInspection(firstID, api.VerdictFit), apitest.BuildMemberInspection(secondID, api.VerdictFit),
		apitest.BuildMemberInspection(failedID, api.VerdictUnfit)))

	assert.Equal(t, api.VerdictUnfit, org.GetKit(kitID).LastInspection.Verdict)
	assert.Len(t, org.GetItem(failedID).OpenDefects, 1)
	assert.Empty(t, org.GetItem(firstID).OpenDefects)
}

func TestKitInspectionStoresChildWithSharedReport(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	inspectionID := org.Create("inspection.create",
		buildKitInspection(org, org.CreateKit(itemID), api.VerdictFit, apitest.BuildMemberInspection(itemID, api.VerdictFit)))

	detail := getInspection(org.Device, inspectionID)
	require.Len(t, detail.Children, 1)
	assert.Equal(t, &inspectionID, detail.Children[0].ParentInspectionID)
	assert.Equal(t, detail.Inspection.ReportRef, detail.Children[0].ReportRef)
}

func TestFitKitWithUnfitMemberIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	payload := buildKitInspection(org, org.CreateKit(itemID), api.VerdictFit, apitest.BuildMemberInspection(itemID, api.VerdictUnfit))

	org.RequireRefusal(org.NewCreation("inspection.create", payload), api.ErrorCodeVerdictMismatch)
}

func TestFitKitWithAbsentMemberIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	payload := apitest.Merge(buildKitInspection(org, org.CreateKit(itemID), api.VerdictFit), apitest.Object{"absentMemberIds": []string{itemID}})

	org.RequireRefusal(org.NewCreation("inspection.create", payload), api.ErrorCodeVerdictMismatch)
}

func TestKitInspectionWithoutMembersIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.RequireRefusal(org.NewCreation("inspection.create", buildKitInspection(org, org.CreateKit(), api.VerdictFit)), api.ErrorCodeKitEmpty)
}

func TestAbsentMemberIsQuarantinedAsMissing(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	payload := apitest.Merge(buildKitInspection(org, org.CreateKit(itemID), api.VerdictUnfit), apitest.Object{"absentMemberIds": []string{itemID}})

	inspectionID := org.Create("inspection.create", payload)

	item := org.GetItem(itemID)
	assert.Equal(t, []api.Defect{{ID: inspectionID, Kind: api.DefectKindMissing, At: apitest.StartTime}}, item.OpenDefects)
	assert.Nil(t, item.LastInspectedOn)
}

func TestKitInspectionIsAcceptedAfterMemberLeft(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	kitID := org.CreateKit(itemID)
	org.Apply("kit.removeMember", kitID, apitest.Object{"itemId": itemID})

	org.Create("inspection.create", buildKitInspection(org, kitID, api.VerdictUnfit, apitest.BuildMemberInspection(itemID, api.VerdictUnfit)))

	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}

func TestMemberOutsideBranchRefusesWholeInspection(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	member := apitest.BuildMemberInspection(org.CreateItem(apitest.Object{"unitId": org.DepartmentBID}), api.VerdictFit)
	creation := org.NewCreation("inspection.create", buildKitInspection(org, org.CreateKit(), api.VerdictFit, member))

	org.AddManager(org.DepartmentAID).RequireRefusal(creation, api.ErrorCodeForbidden)
}

func TestSystemWithFailedPointOpensOwnDefect(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	systemID := org.CreateFallSystem(itemID)

	org.Create("inspection.create", org.BuildInspection(api.TargetTypeFallSystem, systemID, api.VerdictUnfit,
		apitest.Object{"members": []apitest.Object{apitest.BuildMemberInspection(itemID, api.VerdictUnfit)}}))

	assert.Len(t, org.GetFallSystem(systemID).OpenDefects, 1)
}

func TestSystemUnfitOnlyThroughComponentOpensNoOwnDefect(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	systemID := org.CreateFallSystem(itemID)

	org.Create("inspection.create", org.BuildInspection(api.TargetTypeFallSystem, systemID, api.VerdictUnfit, apitest.Object{
		"results": apitest.BuildResults(api.OutcomePass), "members": []apitest.Object{apitest.BuildMemberInspection(itemID, api.VerdictUnfit)},
	}))

	assert.Empty(t, org.GetFallSystem(systemID).OpenDefects)
	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}

func TestFitSystemInspectionMovesDueDate(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	systemID := org.CreateFallSystem()

	org.Create("inspection.create", org.BuildInspection(api.TargetTypeFallSystem, systemID, api.VerdictFit, nil))

	assert.Equal(t, "2028-03-10", org.GetFallSystem(systemID).NextDueOn)
}
