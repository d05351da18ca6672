package inspections_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

var voidPayload = apitest.Object{"reason": "Wrong item"}

func TestVoidKeepsOriginalAndShowsItAsVoid(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	inspectionID := org.InspectItem(itemID, api.VerdictFit, nil)

	org.Apply("inspection.void", inspectionID, voidPayload)

	assert.Equal(t, "Wrong item", getInspection(org.Device, inspectionID).Inspection.Void.Reason)
	assert.True(t, org.ListEvents("kind=inspected")[0].Inspection.IsVoid)
	assert.Equal(t, api.EventKindVoided, org.GetLatestEvent(itemID).Kind)
}

func TestVoidReturnsToPreviousInspection(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.InspectItem(itemID, api.VerdictFit, apitest.Object{"doneOn": apitest.StartTime.Add(-5 * day)})
	expected := org.GetItem(itemID)

	org.Apply("inspection.void", org.InspectItem(itemID, api.VerdictFit, nil), voidPayload)

	item := org.GetItem(itemID)
	assert.Equal(t, expected.LastInspection, item.LastInspection)
	assert.Equal(t, "2028-03-05", item.NextDueOn)
}

func TestVoidOfOnlyInspectionReturnsToFirstUse(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	org.Apply("inspection.void", org.InspectItem(itemID, api.VerdictFit, nil), voidPayload)

	item := org.GetItem(itemID)
	assert.Nil(t, item.LastInspection)
	assert.Equal(t, "2028-01-01", item.NextDueOn)
}

func TestVoidReopensClearedDefect(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	defectID := org.InspectItem(itemID, api.VerdictUnfit, nil)

	org.Apply("inspection.void", org.InspectItem(itemID, api.VerdictFit, apitest.Object{"clearedDefectIds": []string{defectID}}), voidPayload)

	assert.Equal(t, []string{defectID}, listDefectIDs(org.GetItem(itemID).OpenDefects))
}

func TestVoidLeavesDefectClosedByAnotherInspection(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	clearance := apitest.Object{"clearedDefectIds": []string{org.InspectItem(itemID, api.VerdictUnfit, nil)}}
	firstID := org.InspectItem(itemID, api.VerdictFit, clearance)
	org.InspectItem(itemID, api.VerdictFit, clearance)

	org.Apply("inspection.void", firstID, voidPayload)

	assert.Empty(t, org.GetItem(itemID).OpenDefects)
}

func TestVoidKeepsDefectThatInspectionOpened(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	inspectionID := org.InspectItem(itemID, api.VerdictUnfit, nil)

	org.Apply("inspection.void", inspectionID, voidPayload)

	assert.Equal(t, []string{inspectionID}, listDefectIDs(org.GetItem(itemID).OpenDefects))
}

func TestDefectListedBeforeItExistedStaysOpenAfterVoid(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	quarantine := org.NewMutation("item.quarantine", itemID, apitest.Object{"reason": "fallArrest"})
	org.InspectItem(itemID, api.VerdictFit, apitest.Object{"clearedDefectIds": []string{quarantine.ID}})
	org.Push(quarantine).RequireStatus(http.StatusOK)

	org.Apply("inspection.void", org.InspectItem(itemID, api.VerdictFit, nil), voidPayload)

	assert.Equal(t, []string{quarantine.ID}, listDefectIDs(org.GetItem(itemID).OpenDefects))
}

func TestVoidOfParentVoidsChildren(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	payload := buildKitInspection(org, org.CreateKit(itemID), api.VerdictFit, apitest.BuildMemberInspection(itemID, api.VerdictFit))

	org.Apply("inspection.void", org.Create("inspection.create", payload), voidPayload)

	assert.Nil(t, org.GetItem(itemID).LastInspectedOn)
}

func TestVoidOfChildIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.Create("inspection.create",
		buildKitInspection(org, org.CreateKit(itemID), api.VerdictFit, apitest.BuildMemberInspection(itemID, api.VerdictFit)))

	org.RequireRefusal(org.NewMutation("inspection.void", org.GetItem(itemID).LastInspection.ID, voidPayload), api.ErrorCodeChildInspection)
}

func TestSecondVoidIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	inspectionID := org.InspectItem(org.CreateItem(nil), api.VerdictFit, nil)
	org.Apply("inspection.void", inspectionID, voidPayload)

	org.RequireRefusal(org.NewMutation("inspection.void", inspectionID, voidPayload), api.ErrorCodeAlreadyVoid)
}

func TestInspectorCannotVoidInspectionOfAnotherUser(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	inspectionID := org.InspectItem(org.CreateItem(nil), api.VerdictFit, nil)

	org.AddInspector().RequireRefusal(org.NewMutation("inspection.void", inspectionID, voidPayload), api.ErrorCodeForbidden)
}

func TestInspectorVoidsOwnInspection(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	inspector := org.AddInspector()
	inspectionID := inspector.Create("inspection.create", org.BuildInspection(api.TargetTypeItem, org.CreateItem(nil), api.VerdictFit, nil))

	inspector.Apply("inspection.void", inspectionID, voidPayload)

	assert.Equal(t, "inspector", getInspection(inspector, inspectionID).Inspection.Void.ActorName)
}
