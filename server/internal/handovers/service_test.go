package handovers_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func buildWorkwear(issueID, stockID string, quantity int) []apitest.Object {
	return []apitest.Object{{"issueId": issueID, "stockId": stockID, "quantity": quantity}}
}

func TestHandoverAssignsItemsKitsAndWorkwear(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	workerID, itemID, issueID := org.CreateWorker(org.DepartmentAID), org.CreateItem(nil), uuid.NewString()
	kitID := org.CreateKit(org.CreateItem(nil))

	handoverID := org.Create("handover.create", apitest.BuildHandover(workerID, apitest.Object{
		"itemIds": []string{itemID}, "kitIds": []string{kitID}, "workwear": buildWorkwear(issueID, org.CreateStock(5), 2),
	}))

	assert.Equal(t, &workerID, org.GetItem(itemID).HolderWorkerID)
	assert.Equal(t, &workerID, org.GetKit(kitID).HolderWorkerID)
	assert.Equal(t, &handoverID, apitest.GetRecord[api.WorkwearIssue](org.Device, issueID).HandoverID)
	assert.Equal(t, []string{itemID}, apitest.GetRecord[api.Handover](org.Device, handoverID).ItemIds)
}

func TestHandoverAppliesNothingWhenLastLineIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	payload := apitest.BuildHandover(org.CreateWorker(org.DepartmentAID), apitest.Object{
		"itemIds": []string{org.CreateItem(nil)}, "workwear": buildWorkwear(uuid.NewString(), org.CreateStock(1), 2),
	})

	org.RequireRefusal(org.NewCreation("handover.create", payload), api.ErrorCodeInsufficientStock)
}

func TestHandoverWithOutOfServiceItemNamesIt(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.Apply("item.quarantine", itemID, apitest.Object{"reason": "damage"})
	payload := apitest.BuildHandover(org.CreateWorker(org.DepartmentAID), apitest.Object{"itemIds": []string{itemID}})

	assert.Equal(t, itemID, org.RequireRefusal(org.NewCreation("handover.create", payload), api.ErrorCodeOutOfService).RelatedRecord.ID)
}

func TestEmptyHandoverIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	payload := apitest.BuildHandover(org.CreateWorker(org.DepartmentAID), nil)

	org.RequireFieldError(org.NewCreation("handover.create", payload), "itemIds", api.FieldErrorCodeRequired)
}

func TestReceiptIsReadableByManagerOfBranchAndNotByInspector(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	receiptRef := uuid.NewString()
	org.Upload(org.CompanyID, receiptRef, []byte("%PDF-1.7\n")).RequireStatus(http.StatusCreated)

	org.Create("handover.create", apitest.BuildHandover(org.CreateWorker(org.DepartmentAID),
		apitest.Object{"itemIds": []string{org.CreateItem(nil)}, "receiptRef": receiptRef}))

	org.AddManager(org.DepartmentAID).Get("/files/" + receiptRef).RequireStatus(http.StatusOK)
	org.AddInspector().Get("/files/" + receiptRef).RequireStatus(http.StatusForbidden)
}
