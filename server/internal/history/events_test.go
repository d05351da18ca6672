package history_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func listKinds(events []api.Event) []api.EventKind {
	var kinds []api.EventKind
	for _, event := range events {
		kinds = append(kinds, event.Kind)
	}
	return kinds
}

func TestTimelineIsNewestFirstByWhenItHappened(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.Server.Clock.Advance(time.Hour)
	offlineRepair := org.NewMutation("item.service", itemID, apitest.Object{"reason": "repair"})
	org.Server.Clock.Advance(time.Hour)
	org.InspectItem(itemID, api.VerdictFit, nil)

	org.Push(offlineRepair).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.EventKind{api.EventKindInspected, api.EventKindServiced, api.EventKindCreated}, listKinds(org.ListEvents("targetId="+itemID)))
}

func TestEventCarriesItsMutationIDReasonAndNote(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	mutationID := org.Apply("item.retire", itemID, apitest.Object{"reason": "damage", "note": "Cut strap"})

	event := org.GetLatestEvent(itemID)
	assert.Equal(t, []*string{&mutationID, new("damage"), new("Cut strap")}, []*string{event.MutationID, event.Reason, event.Detail})
}

func TestPagesCoverEventsOfOneInstantOnce(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	washes := make([]apitest.Mutation, 99)
	for index := range washes {
		washes[index] = org.NewMutation("item.service", itemID, apitest.Object{"reason": "wash"})
	}
	org.Push(washes...).RequireStatus(http.StatusOK)
	path := "/events?companyId=" + org.CompanyID + "&targetId=" + itemID

	first := apitest.Decode[api.EventPage](org.Get(path), http.StatusOK)
	last := apitest.Decode[api.EventPage](org.Get(path+"&cursor="+*first.NextCursor), http.StatusOK)

	eventIDs := map[string]bool{}
	for _, event := range slices.Concat(first.Events, last.Events) {
		eventIDs[event.ID] = true
	}
	assert.Len(t, eventIDs, 100)
	assert.Nil(t, last.NextCursor)
}

func TestActivityNamesDeletedItemToManagerOfItsBranchOnly(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.Edit("item.delete", org.CreateItem(apitest.Object{"serial": "A1"}), nil)

	events := org.AddManager(org.DepartmentAID).ListEvents("kind=deleted")

	require.Len(t, events, 1)
	assert.Equal(t, "Petzl Avao · A1", events[0].TargetLabel)
	assert.Empty(t, org.AddManager(org.DepartmentBID).ListEvents("kind=deleted"))
}

func TestActivityOfManagerHasCompanyWideEvents(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	stockID := org.CreateStock(5)
	recallID := org.Create("recall.create", apitest.Object{"manufacturer": "Petzl", "model": "Avao"})

	var targetIDs []string
	for _, event := range org.AddManager(org.DepartmentAID).ListEvents("") {
		targetIDs = append(targetIDs, event.TargetID)
	}

	assert.Subset(t, targetIDs, []string{org.CompanyID, stockID, recallID, org.DepartmentAID})
}

func TestActivityFiltersByUser(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	inspector := org.AddInspector()
	itemID := inspector.Create("item.create", org.BuildItem(nil))

	events := inspector.ListEvents("userId=" + inspector.UserID)

	require.Len(t, events, 1)
	assert.Equal(t, itemID, events[0].TargetID)
}

func TestActivityDatesAreInclusiveInCompanyTimeZone(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.Server.Clock.Advance(14*time.Hour + 30*time.Minute) // 00:30 on 11 March in Rome
	org.Apply("item.service", itemID, apitest.Object{"reason": "repair"})

	assert.Equal(t, []api.EventKind{api.EventKindServiced}, listKinds(org.ListEvents("fromOn=2027-03-11&toOn=9999-12-31")))
	assert.Equal(t, []api.EventKind{api.EventKindCreated}, listKinds(org.ListEvents("toOn=2027-03-10&targetId="+itemID)))
}

func TestWorkerHistoryHoldsAssignmentsAndWorkwear(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	workerID, itemID := org.CreateWorker(org.DepartmentAID), org.CreateItem(nil)
	org.Apply("item.assign", itemID, apitest.Object{"workerId": workerID})
	org.Apply("item.return", itemID, nil)
	org.Create("workwearIssue.create", apitest.BuildIssue(workerID, org.CreateStock(5), 2))

	expected := []api.EventKind{api.EventKindIssued, api.EventKindReturned, api.EventKindAssigned, api.EventKindCreated}
	assert.Equal(t, expected, listKinds(org.AddManager(org.DepartmentAID).ListEvents("workerId="+workerID)))
}

func TestWholeHistoryFollowsItemToItsNewBranch(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	org.Edit("item.update", itemID, apitest.Object{"unitId": org.DepartmentBID})

	assert.Len(t, org.AddManager(org.DepartmentBID).ListEvents("targetId="+itemID), 2)
	org.AddManager(org.DepartmentAID).Get("/events?companyId="+org.CompanyID+"&targetId="+itemID).
		RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestInspectorSeesNoWorkwearOrMembershipEvents(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.Create("workwearIssue.create", apitest.BuildIssue(org.CreateWorker(org.DepartmentAID), org.CreateStock(5), 2))

	events := org.AddInspector().ListEvents("")

	require.NotEmpty(t, events)
	for _, event := range events {
		assert.Contains(t, []api.EventTargetType{api.EventTargetTypeCompany, api.EventTargetTypeUnit, api.EventTargetTypeWorker}, event.TargetType)
	}
}

func TestHistoryOfRecordNotPushedYetIsEmpty(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	assert.Empty(t, org.ListEvents("targetId="+uuid.NewString()))
}

func TestInvalidFilterIsNamed(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	for field, value := range map[string]string{"targetId": "1", "kind": "painted", "fromOn": "10-03-2027"} {
		response := org.Get("/events?companyId=" + org.CompanyID + "&" + field + "=" + value)
		assert.Contains(t, response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed), field)
	}
}

func TestDamagedCursorIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.Get("/events?companyId="+org.CompanyID+"&cursor=damaged").RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidCursor)
}

func TestDatabaseRefusesToChangeEvents(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	for _, statement := range []string{"UPDATE events SET kind = 'edited'", "DELETE FROM events"} {
		err := org.Server.DB.Write(t.Context(), func(tx *gorm.DB) error { return tx.Exec(statement).Error })
		assert.ErrorContains(t, err, "append-only", statement)
	}
}
