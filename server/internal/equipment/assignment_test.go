package equipment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func newAssignment(org *apitest.Organization, mutationType, id string) apitest.Mutation {
	return org.NewMutation(mutationType, id, apitest.Object{"workerId": org.CreateWorker(org.DepartmentBID)})
}

// assignToNewWorker assigns to a worker in department B, and returns the worker's id.
func assignToNewWorker(org *apitest.Organization, mutationType, id string) string {
	workerID := org.CreateWorker(org.DepartmentBID)
	org.Apply(mutationType, id, apitest.Object{"workerId": workerID})
	return workerID
}

func TestAssignedItemMovesToHoldersUnit(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	workerID := assignToNewWorker(org, "item.assign", itemID)

	item := org.GetItem(itemID)
	assert.Equal(t, &workerID, item.HolderWorkerID)
	assert.Equal(t, org.DepartmentBID, item.UnitID)
}

func TestAcceptanceCheck7OutOfServiceItemCannotBeAssigned(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.InspectItem(itemID, api.VerdictUnfit, nil)

	org.RequireRefusal(newAssignment(org, "item.assign", itemID), api.ErrorCodeOutOfService)
}

func TestRetiredItemCannotBeAssigned(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.Apply("item.retire", itemID, apitest.Object{"reason": "other"})

	org.RequireRefusal(newAssignment(org, "item.assign", itemID), api.ErrorCodeRetired)
}

func TestExpiredItemCannotBeAssigned(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.RequireRefusal(newAssignment(org, "item.assign", org.CreateItem(apitest.Object{"expiresOn": "2027-03-09"})), api.ErrorCodeExpired)
}

func TestGarmentAtItsWashLimitCanBeAssigned(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)

	org.Push(newAssignment(org, "item.assign", org.CreateGarment(2, 2))).RequireStatus(http.StatusOK)
}

func TestGarmentPastItsWashLimitIsRefusedOnEveryRouteToAWorker(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	workerID := org.CreateWorker(org.DepartmentAID)
	heldKitID := org.CreateKit(org.CreateItem(nil))
	org.Apply("kit.assign", heldKitID, apitest.Object{"workerId": workerID})
	garmentID := org.CreateGarment(3, 2)

	for _, mutation := range []apitest.Mutation{
		newAssignment(org, "item.assign", garmentID),
		newAssignment(org, "kit.assign", org.CreateKit(org.CreateGarment(3, 2))),
		org.NewMutation("kit.addMember", heldKitID, apitest.Object{"itemId": garmentID}),
		org.NewCreation("handover.create", apitest.BuildHandover(workerID, apitest.Object{"itemIds": []string{garmentID}})),
	} {
		org.RequireRefusal(mutation, api.ErrorCodeWashLimitExceeded)
	}
}

func TestFitInspectionLeavesAGarmentPastItsWashLimitUnassignable(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	garmentID := org.CreateGarment(3, 2)

	org.InspectItem(garmentID, api.VerdictFit, nil)

	org.RequireRefusal(newAssignment(org, "item.assign", garmentID), api.ErrorCodeWashLimitExceeded)
}

func TestItemDueTodayBecomesUnassignableAtCompanyMidnight(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	dueToday := apitest.Object{"firstUseOn": "2026-03-10"}
	firstID, secondID := org.CreateItem(dueToday), org.CreateItem(dueToday)

	org.Server.Clock.Advance(13*time.Hour + 30*time.Minute) // 23:30 in Rome
	assignToNewWorker(org, "item.assign", firstID)
	org.Server.Clock.Advance(time.Hour) // 00:30 in Rome, while UTC is on the same date

	org.RequireRefusal(newAssignment(org, "item.assign", secondID), api.ErrorCodeOverdue)
}

func TestAssignmentThatWasValidOfflineSyncsAfterDueDate(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	assignment := newAssignment(org, "item.assign", org.CreateItem(apitest.Object{"firstUseOn": "2026-03-10"}))
	org.Server.Clock.Advance(72 * time.Hour)

	org.Push(assignment).RequireStatus(http.StatusOK)
}

func TestEarlierAssignmentIsRefusedAfterQuarantine(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	assignment := newAssignment(org, "item.assign", itemID)
	org.Server.Clock.Advance(time.Hour)
	org.Apply("item.quarantine", itemID, apitest.Object{"reason": "damage"})

	org.RequireRefusal(assignment, api.ErrorCodeOutOfService)
}

func TestInactiveWorkerReceivesNoItem(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	workerID := org.Create("worker.create", apitest.Object{"unitId": org.SiteID, "fullName": "Ada Rossi", "active": false})

	org.RequireRefusal(org.NewMutation("item.assign", org.CreateItem(nil), apitest.Object{"workerId": workerID}), api.ErrorCodeWorkerInactive)
}

func TestHeldItemCannotGoToSecondWorker(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	assignToNewWorker(org, "item.assign", itemID)

	org.RequireRefusal(newAssignment(org, "item.assign", itemID), api.ErrorCodeAlreadyAssigned)
}

func TestManagerCannotAssignToWorkerOutsideBranch(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.AddManager(org.DepartmentAID).RequireRefusal(newAssignment(org, "item.assign", org.CreateItem(nil)), api.ErrorCodeForbidden)
}

func TestUnitOfHeldItemIsReadOnly(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	assignToNewWorker(org, "item.assign", itemID)

	org.RequireRefusal(org.NewEdit("item.update", itemID, apitest.Object{"unitId": org.SiteID}), api.ErrorCodeUnitReadOnly)
}

func TestQuarantinedItemCanBeReturned(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	assignToNewWorker(org, "item.assign", itemID)
	org.Apply("item.quarantine", itemID, apitest.Object{"reason": "damage"})

	org.Apply("item.return", itemID, nil)

	assert.Nil(t, org.GetItem(itemID).HolderWorkerID)
}

func TestSecondReturnWritesNoEvent(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	assignToNewWorker(org, "item.assign", itemID)

	org.Apply("item.return", itemID, nil)
	org.Apply("item.return", itemID, nil)

	assert.Len(t, org.ListEvents("kind=returned"), 1)
}

func TestAssignedKitGivesEveryMemberItsHolderAndUnit(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	memberIDs := []string{org.CreateItem(nil), org.CreateItem(nil)}
	kitID := org.CreateKit(memberIDs...)

	workerID := assignToNewWorker(org, "kit.assign", kitID)

	assert.Equal(t, &workerID, org.GetKit(kitID).HolderWorkerID)
	for _, itemID := range memberIDs {
		assert.Equal(t, &workerID, org.GetItem(itemID).HolderWorkerID)
		assert.Equal(t, org.DepartmentBID, org.GetItem(itemID).UnitID)
	}
}

func TestKitWithOverdueMemberAssignsNothingAndNamesIt(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	usableID, overdueID := org.CreateItem(nil), org.CreateItem(apitest.Object{"firstUseOn": "2025-01-01"})

	detail := org.RequireRefusal(newAssignment(org, "kit.assign", org.CreateKit(usableID, overdueID)), api.ErrorCodeOverdue)

	assert.Equal(t, overdueID, detail.RelatedRecord.ID)
}

func TestEmptyKitCannotBeAssigned(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.RequireRefusal(newAssignment(org, "kit.assign", org.CreateKit()), api.ErrorCodeKitEmpty)
}

func TestKitMemberCannotBeAssignedAlone(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.CreateKit(itemID)

	org.RequireRefusal(newAssignment(org, "item.assign", itemID), api.ErrorCodeItemInKit)
}

func TestReturnedKitClearsEveryHolder(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	kitID := org.CreateKit(itemID)
	assignToNewWorker(org, "kit.assign", kitID)

	org.Apply("kit.return", kitID, nil)

	assert.Nil(t, org.GetKit(kitID).HolderWorkerID)
	assert.Nil(t, org.GetItem(itemID).HolderWorkerID)
}

func TestReturnedMemberLeavesHeldKit(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	returnedID, keptID := org.CreateItem(nil), org.CreateItem(nil)
	kitID := org.CreateKit(returnedID, keptID)
	workerID := assignToNewWorker(org, "kit.assign", kitID)

	org.Apply("item.return", returnedID, nil)

	kit := org.GetKit(kitID)
	assert.Equal(t, []string{keptID}, kit.MemberIds)
	assert.Equal(t, &workerID, kit.HolderWorkerID)
}
