package inspections_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func buildBatch(inspectionIDs ...string) apitest.Object {
	return apitest.Object{
		"doneOn": apitest.StartTime, "inspectionIds": inspectionIDs, "signatureRef": uuid.NewString(), "certificateRef": uuid.NewString(),
	}
}

func TestBatchCountsVerdictsAndListsInspections(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	fitID := org.InspectItem(org.CreateItem(nil), api.VerdictFit, nil)
	unfitID := org.InspectItem(org.CreateItem(nil), api.VerdictUnfit, nil)

	batchID := org.Create("inspectionBatch.create", buildBatch(fitID, unfitID))

	detail := apitest.Decode[api.InspectionBatchDetail](org.Get("/inspection-batches/"+batchID), http.StatusOK)
	assert.Equal(t, 1, detail.Batch.FitCount)
	assert.Equal(t, 1, detail.Batch.UnfitCount)
	assert.Len(t, detail.Inspections, 2)
}

func TestBatchAcrossDepartmentsIsReadableOnlyFromCommonAncestor(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	batchID := org.Create("inspectionBatch.create", buildBatch(
		org.InspectItem(org.CreateItem(nil), api.VerdictFit, nil),
		org.InspectItem(org.CreateItem(apitest.Object{"unitId": org.DepartmentBID}), api.VerdictFit, nil)))

	assert.True(t, org.AddManager(org.SiteID).HasRecord(batchID))
	assert.False(t, org.AddManager(org.DepartmentAID).HasRecord(batchID))
}

func TestBatchAcrossSitesIsHiddenFromEveryManager(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	otherSiteID := org.Create("unit.create", apitest.Object{"name": "Other site", "kind": "site"})
	batchID := org.Create("inspectionBatch.create", buildBatch(
		org.InspectItem(org.CreateItem(nil), api.VerdictFit, nil),
		org.InspectItem(org.CreateItem(apitest.Object{"unitId": otherSiteID}), api.VerdictFit, nil)))

	manager := org.AddManager(org.SiteID)

	assert.False(t, manager.HasRecord(batchID))
	manager.Get("/inspection-batches/"+batchID).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestBatchWithUnknownInspectionIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.RequireRefusal(org.NewCreation("inspectionBatch.create", buildBatch(uuid.NewString())), api.ErrorCodeRecordNotFound)
}

func TestBatchWithInspectionOfAnotherUserIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	creation := org.NewCreation("inspectionBatch.create", buildBatch(org.InspectItem(org.CreateItem(nil), api.VerdictFit, nil)))

	org.AddInspector().RequireFieldError(creation, "inspectionIds", api.FieldErrorCodeInvalid)
}
