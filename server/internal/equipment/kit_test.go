package equipment_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func newAddMember(org *apitest.Organization, kitID, itemID string) apitest.Mutation {
	return org.NewMutation("kit.addMember", kitID, apitest.Object{"itemId": itemID})
}

func createHeldKit(org *apitest.Organization, memberID string) (kitID, workerID string) {
	kitID = org.CreateKit(memberID)
	return kitID, assignToNewWorker(org, "kit.assign", kitID)
}

func TestNewMemberMovesToKitsUnit(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"unitId": org.DepartmentBID})

	kitID := org.CreateKit(itemID)

	assert.Equal(t, []string{itemID}, org.GetKit(kitID).MemberIds)
	assert.Equal(t, org.DepartmentAID, org.GetItem(itemID).UnitID)
}

func TestItemMovesBetweenKitsWithOneMovedKitEvent(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	oldKitID := org.CreateKit(itemID)
	newKitID := org.Create("kit.create", apitest.Object{"unitId": org.DepartmentAID, "name": "Rescue kit"})
	org.Pull()

	org.Apply("kit.addMember", newKitID, apitest.Object{"itemId": itemID})

	assert.Empty(t, org.GetKit(oldKitID).MemberIds)
	event := org.GetLatestEvent(itemID)
	assert.Equal(t, api.EventKindMovedKit, event.Kind)
	assert.Equal(t, []api.EventChange{{Field: "kitId", OldValue: new("Roof kit"), NewValue: new("Rescue kit")}}, event.Changes)
}

func TestMovedKitTakesItsMembers(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	org.Edit("kit.update", org.CreateKit(itemID), apitest.Object{"unitId": org.DepartmentBID})

	assert.Equal(t, org.DepartmentBID, org.GetItem(itemID).UnitID)
}

func TestUnitOfHeldKitIsReadOnly(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	kitID, _ := createHeldKit(org, org.CreateItem(nil))

	org.RequireRefusal(org.NewEdit("kit.update", kitID, apitest.Object{"unitId": org.SiteID}), api.ErrorCodeUnitReadOnly)
}

func TestItemAddedToHeldKitIsAssigned(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	kitID, workerID := createHeldKit(org, org.CreateItem(nil))
	itemID := org.CreateItem(nil)

	org.Apply("kit.addMember", kitID, apitest.Object{"itemId": itemID})

	assert.Equal(t, &workerID, org.GetItem(itemID).HolderWorkerID)
}

func TestOutOfServiceItemCannotJoinHeldKit(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	kitID, _ := createHeldKit(org, org.CreateItem(nil))
	itemID := org.CreateItem(nil)
	org.Apply("item.quarantine", itemID, apitest.Object{"reason": "damage"})

	org.RequireRefusal(newAddMember(org, kitID, itemID), api.ErrorCodeOutOfService)
}

func TestInspectorCannotAssignThroughHeldKit(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	kitID, _ := createHeldKit(org, org.CreateItem(nil))

	org.AddInspector().RequireRefusal(newAddMember(org, kitID, org.CreateItem(nil)), api.ErrorCodeForbidden)
}

func TestEmptyKitTakesHolderAndUnitOfFirstMember(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	workerID := assignToNewWorker(org, "item.assign", itemID)

	kit := org.GetKit(org.CreateKit(itemID))

	assert.Equal(t, &workerID, kit.HolderWorkerID)
	assert.Equal(t, org.DepartmentBID, kit.UnitID)
}

func TestItemOfAnotherHolderCannotJoinKit(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	kitID, _ := createHeldKit(org, org.CreateItem(nil))
	itemID := org.CreateItem(nil)
	assignToNewWorker(org, "item.assign", itemID)

	org.RequireRefusal(newAddMember(org, kitID, itemID), api.ErrorCodeHolderMismatch)
}

func TestRetiredItemCannotJoinKit(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.Apply("item.retire", itemID, apitest.Object{"reason": "other"})

	org.RequireRefusal(newAddMember(org, org.CreateKit(), itemID), api.ErrorCodeRetired)
}

func TestComponentCannotJoinKit(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.CreateFallSystem(itemID)

	org.RequireRefusal(newAddMember(org, org.CreateKit(), itemID), api.ErrorCodeItemInSystem)
}

func TestLastMemberKeepsHolderAndEmptyKitLosesIt(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	kitID, workerID := createHeldKit(org, itemID)

	org.Apply("kit.removeMember", kitID, apitest.Object{"itemId": itemID})

	assert.Equal(t, &workerID, org.GetItem(itemID).HolderWorkerID)
	assert.Nil(t, org.GetKit(kitID).HolderWorkerID)
}

func TestDeletedKitReleasesMembers(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	org.Edit("kit.delete", org.CreateKit(itemID), nil)

	assert.Nil(t, org.GetItem(itemID).KitID)
}

func TestQuarantinedKitPutsEveryMemberOutOfService(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	firstID, secondID := org.CreateItem(nil), org.CreateItem(nil)

	org.Apply("kit.quarantine", org.CreateKit(firstID, secondID), apitest.Object{"reason": "fallArrest"})

	assert.Len(t, org.GetItem(firstID).OpenDefects, 1)
	assert.Len(t, org.GetItem(secondID).OpenDefects, 1)
}

func TestLateKitQuarantineReachesMemberOfKitDeletedSince(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	kitID := org.CreateKit(itemID)
	org.Edit("kit.delete", kitID, nil)

	org.Apply("kit.quarantine", kitID, apitest.Object{"reason": "fallArrest", "memberIds": []string{itemID}})

	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}

func TestMemberQuarantinedWhileDeletedIsRestoredWithItsDefect(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	kitID := org.CreateKit(itemID)
	org.Edit("item.delete", itemID, nil)
	org.Apply("kit.quarantine", kitID, apitest.Object{"reason": "fallArrest", "memberIds": []string{itemID}})

	org.InspectItem(itemID, api.VerdictFit, nil)

	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}

func TestKitQuarantineOpensOneDefectOnListedCurrentMember(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	org.Apply("kit.quarantine", org.CreateKit(itemID), apitest.Object{"reason": "damage", "memberIds": []string{itemID}})

	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}
