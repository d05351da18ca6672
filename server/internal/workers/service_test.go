package workers_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func TestMovedWorkerTakesEquipmentAndWorkwearOutOfBranch(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	workerID, itemID, memberID := org.CreateWorker(org.DepartmentAID), org.CreateItem(nil), org.CreateItem(nil)
	kitID, issueID := org.CreateKit(memberID), uuid.NewString()
	handoverID := org.Create("handover.create", apitest.BuildHandover(workerID, apitest.Object{
		"itemIds": []string{itemID}, "kitIds": []string{kitID},
		"workwear": []apitest.Object{{"issueId": issueID, "stockId": org.CreateStock(1), "quantity": 1}},
	}))
	oldManager, newManager := org.AddManager(org.DepartmentAID), org.AddManager(org.DepartmentBID)
	oldManager.Pull()
	newManager.Pull()

	org.Edit("worker.update", workerID, apitest.Object{"unitId": org.DepartmentBID})

	for _, id := range []string{workerID, itemID, memberID, kitID, issueID, handoverID} {
		assert.False(t, oldManager.HasRecord(id))
		assert.True(t, newManager.HasRecord(id))
	}
}

func TestMovedWorkerLeavesVersionOfHeldItem(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	workerID, itemID := org.CreateWorker(org.DepartmentAID), org.CreateItem(nil)
	org.Apply("item.assign", itemID, apitest.Object{"workerId": workerID})

	org.Edit("worker.update", workerID, apitest.Object{"unitId": org.DepartmentBID})

	assert.Equal(t, 1, org.GetItem(itemID).Version)
	assert.Equal(t, []api.EventChange{{Field: "unitId", OldValue: new("Dept A"), NewValue: new("Dept B")}}, org.GetLatestEvent(itemID).Changes)
}

func TestManagerCannotMoveWorkerOutOfBranch(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	move := org.NewEdit("worker.update", org.CreateWorker(org.DepartmentAID), apitest.Object{"unitId": org.DepartmentBID})

	org.AddManager(org.DepartmentAID).RequireRefusal(move, api.ErrorCodeForbidden)
}

func TestWorkerCanBeDeactivated(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	workerID := org.CreateWorker(org.DepartmentAID)

	org.Edit("worker.update", workerID, apitest.Object{"active": false})

	assert.False(t, apitest.GetRecord[api.Worker](org.Device, workerID).Active)
}

func TestActiveCannotBeCleared(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.RequireFieldError(org.NewEdit("worker.update", org.CreateWorker(org.SiteID), apitest.Object{"active": nil}), "active", api.FieldErrorCodeRequired)
}

func TestWorkerWhoHoldsItemCannotBeDeleted(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	workerID := org.CreateWorker(org.DepartmentAID)
	org.Apply("item.assign", org.CreateItem(nil), apitest.Object{"workerId": workerID})

	org.RequireRefusal(org.NewEdit("worker.delete", workerID, nil), api.ErrorCodeWorkerHasRecords)
}

func TestWorkerWithoutRecordsCanBeDeleted(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	workerID := org.CreateWorker(org.DepartmentAID)

	org.Edit("worker.delete", workerID, nil)

	assert.False(t, org.HasRecord(workerID))
}
