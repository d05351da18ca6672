package syncapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
	"holdfast/server/internal/database"
)

func TestFirstPullIsFullResyncWithCompanyAndUnits(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	page := org.PullPage()

	assert.True(t, page.IsFullResync)
	assert.False(t, page.HasMore)
	assert.Equal(t, "Test Co", page.Records.Companies[0].Name)
	assert.Len(t, page.Records.Units, 3)
}

func TestLaterPullHoldsOnlyChangedRecords(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.CreateItem(nil)
	org.Pull()
	itemID := org.CreateItem(nil)

	page := org.PullPage()

	assert.False(t, page.IsFullResync)
	assert.Empty(t, page.Records.Units)
	require.Len(t, page.Records.Items, 1)
	assert.Equal(t, itemID, page.Records.Items[0].ID)
}

func TestPullWithoutChangesKeepsCursor(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	first := org.PullPage()

	second := org.PullPage()

	assert.Equal(t, first.Cursor, second.Cursor)
	assert.Empty(t, second.AppliedMutationIds)
}

func TestDeletedRecordArrivesAsRemoval(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.Edit("item.delete", itemID, nil)

	assert.Equal(t, []api.Removal{{Collection: api.CollectionItems, ID: itemID}}, org.PullPage().Removals)
}

func TestPullListsOnlyCallersOwnMutations(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	inspector := org.AddInspector()
	itemID := org.CreateItem(nil)
	mutationID := inspector.Apply("item.service", itemID, apitest.Object{"reason": "repair"})

	assert.Equal(t, []string{mutationID}, inspector.PullPage().AppliedMutationIds)
}

func TestPagedPullDeliversEveryRecordAndListsMutationsLast(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.Pull()
	const itemCount = 2200
	for range itemCount / 200 {
		mutations := make([]apitest.Mutation, 200)
		for index := range mutations {
			mutations[index] = org.NewCreation("item.create", org.BuildItem(nil))
		}
		org.Push(mutations...).RequireStatus(http.StatusOK)
	}

	first, last := org.PullPage(), org.PullPage()

	assert.True(t, first.HasMore)
	assert.Empty(t, first.AppliedMutationIds)
	assert.False(t, last.HasMore)
	assert.Len(t, last.AppliedMutationIds, itemCount)
	assert.Equal(t, itemCount, len(first.Records.Items)+len(last.Records.Items))
}

func TestPullIsCompressedWithGzipWhenBrotliIsAlsoOffered(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, org.Server.URL+"/sync?companyId="+org.CompanyID, nil)
	require.NoError(t, err)
	request.Header = http.Header{"Authorization": {"Bearer " + org.Token}, "Accept-Encoding": {"br, gzip"}, "Connection": {"close"}}

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestNewEpochForcesFullResync(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	before := org.PullPage()
	require.NoError(t, org.Server.DB.Write(t.Context(), database.ReplaceEpoch))

	after := org.PullPage()

	assert.True(t, after.IsFullResync)
	assert.NotEqual(t, before.Epoch, after.Epoch)
}

func TestDamagedCursorForcesFullResync(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.Cursor = "damaged"

	assert.True(t, org.PullPage().IsFullResync)
}

func TestPullHoldsNothingOfAnotherCompany(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.Server.CreateOrganization().CreateItem(nil)

	assert.False(t, org.HasRecord(itemID))
}

func TestAcceptanceCheck10ManagerReceivesNoItemOfAnotherDepartment(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	ownItemID := org.CreateItem(nil)
	otherItemID := org.CreateItem(apitest.Object{"unitId": org.DepartmentBID})

	manager := org.AddManager(org.DepartmentAID)

	assert.True(t, manager.HasRecord(ownItemID))
	assert.False(t, manager.HasRecord(otherItemID))
	assert.False(t, manager.HasRecord(org.DepartmentBID))
}

func TestManagerScopeNamesAncestorsAndManagersOfBranch(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.AddManager(org.DepartmentBID)
	manager := org.AddManager(org.DepartmentAID)

	assert.Equal(t, api.SyncScope{
		Role: api.RoleManager, UnitID: &org.DepartmentAID,
		AncestorUnits: []api.AncestorUnit{{ID: org.SiteID, Name: "Site"}},
		UnitManagers:  []api.UnitManager{{UnitID: org.DepartmentAID, UserID: manager.UserID, Name: "manager"}},
	}, manager.PullPage().Scope)
}

func TestItemThatLeavesBranchIsRemovedFromManager(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	manager := org.AddManager(org.DepartmentAID)
	manager.Pull()

	org.Edit("item.update", itemID, apitest.Object{"unitId": org.DepartmentBID})
	org.Edit("item.update", itemID, apitest.Object{"unitId": org.SiteID})

	assert.False(t, manager.HasRecord(itemID))
}

func TestItemThatLeavesAndReturnsStaysWithManager(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	manager := org.AddManager(org.DepartmentAID)
	manager.Pull()

	org.Edit("item.update", itemID, apitest.Object{"unitId": org.DepartmentBID})
	org.Edit("item.update", itemID, apitest.Object{"unitId": org.DepartmentAID})

	assert.True(t, manager.HasRecord(itemID))
}

func TestManagerReceivesNoRemovalOfRecordThatWasNeverInBranch(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	manager := org.AddManager(org.DepartmentBID)
	manager.Pull()

	org.Edit("item.delete", org.CreateItem(nil), nil)

	assert.Empty(t, manager.PullPage().Removals)
}

func TestUnitMovedIntoBranchBringsItsItems(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	manager := org.AddManager(org.DepartmentBID)
	manager.Pull()

	org.Edit("unit.update", org.DepartmentAID, apitest.Object{"parentId": org.DepartmentBID})

	assert.True(t, manager.HasRecord(itemID))
}

func TestChangedBranchReplacesManagersRecords(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	manager := org.AddManager(org.DepartmentAID)
	manager.Pull()

	org.Patch("/memberships/"+manager.MembershipID, apitest.Object{"role": "manager", "unitId": org.DepartmentBID}).RequireStatus(http.StatusOK)

	assert.False(t, manager.HasRecord(itemID))
}

func TestInspectorReceivesNoWorkwear(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	stockID := org.CreateStock(5)
	issueID := org.Create("workwearIssue.create", apitest.BuildIssue(org.CreateWorker(org.DepartmentAID), stockID, 1))

	inspector := org.AddInspector()

	assert.False(t, inspector.HasRecord(stockID))
	assert.False(t, inspector.HasRecord(issueID))
}
