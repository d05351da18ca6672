package equipment_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func startWithComponent(t *testing.T) (org *apitest.Organization, systemID, itemID string) {
	t.Parallel()
	org = apitest.StartOrganization(t)
	itemID = org.CreateItem(nil)
	return org, org.CreateFallSystem(itemID), itemID
}

func removeComponent(org *apitest.Organization, systemID, itemID string) {
	org.Apply("fallSystem.removeComponent", systemID, apitest.Object{"itemId": itemID})
}

func buildFallArrest(componentIDs ...string) apitest.Object {
	return apitest.Object{"reason": "fallArrest", "componentIds": componentIDs}
}

func listDefectKinds(defects []api.Defect) []api.DefectKind {
	var kinds []api.DefectKind
	for _, defect := range defects {
		kinds = append(kinds, defect.Kind)
	}
	return kinds
}

func TestSystemQuarantineReachesAComponentThatHasLeft(t *testing.T) {
	org, systemID, itemID := startWithComponent(t)
	removeComponent(org, systemID, itemID)

	org.Apply("fallSystem.quarantine", systemID, buildFallArrest(itemID))

	assert.Equal(t, []api.DefectKind{api.DefectKindFallArrest}, listDefectKinds(org.GetItem(itemID).OpenDefects))
}

func TestSystemQuarantineReachesTheComponentsOfADeletedSystem(t *testing.T) {
	org, systemID, itemID := startWithComponent(t)
	org.Edit("fallSystem.delete", systemID, nil)

	org.Apply("fallSystem.quarantine", systemID, buildFallArrest(itemID))

	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}

func TestSystemQuarantineOpensNoDefectOnACurrentComponent(t *testing.T) {
	org, systemID, itemID := startWithComponent(t)

	org.Apply("fallSystem.quarantine", systemID, buildFallArrest(itemID))

	assert.Empty(t, org.GetItem(itemID).OpenDefects)
}

func TestSystemQuarantineIsAcceptedWithAnUnknownComponent(t *testing.T) {
	org, systemID, _ := startWithComponent(t)

	org.Apply("fallSystem.quarantine", systemID, buildFallArrest(uuid.NewString()))

	assert.Len(t, org.GetFallSystem(systemID).OpenDefects, 1)
}

func TestSystemQuarantineIsRefusedWithAComponentOutsideTheBranch(t *testing.T) {
	org, systemID, _ := startWithComponent(t)
	payload := buildFallArrest(org.CreateItem(apitest.Object{"unitId": org.DepartmentBID}))

	org.AddManager(org.DepartmentAID).RequireRefusal(org.NewMutation("fallSystem.quarantine", systemID, payload), api.ErrorCodeForbidden)
}

func TestSystemRetirementReachesAComponentThatHasLeft(t *testing.T) {
	org, systemID, itemID := startWithComponent(t)
	removeComponent(org, systemID, itemID)

	org.Apply("fallSystem.retire", systemID, buildFallArrest(itemID))

	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}

func TestComponentOfARetiredSystemStaysOutOfServiceWhenRemoved(t *testing.T) {
	org, systemID, itemID := startWithComponent(t)
	org.Apply("fallSystem.retire", systemID, buildFallArrest(itemID))

	removeComponent(org, systemID, itemID)

	assert.Equal(t, []api.DefectKind{api.DefectKindComponentRemoved}, listDefectKinds(org.GetItem(itemID).OpenDefects))
}

func TestFailedSystemInspectionReachesAComponentThatHasLeft(t *testing.T) {
	org, systemID, itemID := startWithComponent(t)
	removeComponent(org, systemID, itemID)

	org.Create("inspection.create", org.BuildInspection(api.TargetTypeFallSystem, systemID, api.VerdictUnfit,
		apitest.Object{"members": []apitest.Object{apitest.BuildMemberInspection(itemID, api.VerdictFit)}}))

	assert.Equal(t, []api.DefectKind{api.DefectKindFailedInspection}, listDefectKinds(org.GetItem(itemID).OpenDefects))
}

func TestDefectThatAVoidReopensReachesAComponentThatHasLeft(t *testing.T) {
	org, systemID, itemID := startWithComponent(t)
	defectID := org.Apply("fallSystem.quarantine", systemID, buildFallArrest(itemID))
	inspectionID := org.Create("inspection.create", org.BuildInspection(api.TargetTypeFallSystem, systemID, api.VerdictFit, apitest.Object{
		"clearedDefectIds": []string{defectID}, "note": "Load tested",
		"members": []apitest.Object{apitest.BuildMemberInspection(itemID, api.VerdictFit)},
	}))
	removeComponent(org, systemID, itemID)

	org.Apply("inspection.void", inspectionID, apitest.Object{"reason": "Wrong system"})

	assert.Equal(t, []api.DefectKind{api.DefectKindFallArrest}, listDefectKinds(org.GetItem(itemID).OpenDefects))
}

func TestQuarantineOfADeletedItemReachesTheItemWithItsSerial(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"serial": "A-1"})
	kitID := org.CreateKit(itemID)
	org.Edit("item.delete", itemID, nil)
	successorID := org.CreateItem(apitest.Object{"serial": "A-1"})

	org.Apply("item.quarantine", itemID, apitest.Object{"reason": "damage"})
	org.Apply("kit.quarantine", kitID, apitest.Object{"reason": "fallArrest", "memberIds": []string{itemID}})

	assert.Equal(t, []api.DefectKind{api.DefectKindDamage, api.DefectKindFallArrest}, listDefectKinds(org.GetItem(successorID).OpenDefects))
}

func TestItemKeepsItsDefectWhenDeletedAndRegisteredAgain(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"serial": "A-1"})
	org.Apply("item.quarantine", itemID, apitest.Object{"reason": "fallArrest"})
	expectedDefects := org.GetItem(itemID).OpenDefects
	org.Edit("item.delete", itemID, nil)

	successorID := org.CreateItem(apitest.Object{"serial": "a-1"})

	assert.Equal(t, expectedDefects, org.GetItem(successorID).OpenDefects)
}

func TestComponentKeepsItsSystemsDefectWhenDeletedAndRegisteredAgain(t *testing.T) {
	org, systemID, itemID := startWithComponent(t)
	serial := org.GetItem(itemID).Serial
	org.Apply("fallSystem.quarantine", systemID, buildFallArrest(itemID))
	org.Edit("item.delete", itemID, nil)

	successorID := org.CreateItem(apitest.Object{"serial": serial})

	assert.Equal(t, []api.DefectKind{api.DefectKindFallArrest}, listDefectKinds(org.GetItem(successorID).OpenDefects))
}

func createDeletedUnsafeItem(org *apitest.Organization, serial string) {
	itemID := org.CreateItem(apitest.Object{"serial": serial})
	org.Apply("item.quarantine", itemID, apitest.Object{"reason": "fallArrest"})
	org.Edit("item.delete", itemID, nil)
}

func TestItemTakesTheDefectOfADeletedItemWhenItsSerialIsCorrected(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	createDeletedUnsafeItem(org, "A-1")
	successorID := org.CreateItem(apitest.Object{"serial": "A-11"})

	org.Edit("item.update", successorID, apitest.Object{"serial": "A-1"})

	assert.Equal(t, []api.DefectKind{api.DefectKindFallArrest}, listDefectKinds(org.GetItem(successorID).OpenDefects))
}

func TestRestoredItemTakesTheDefectOfItsDeletedSuccessor(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"serial": "A-1"})
	org.Edit("item.delete", itemID, nil)
	createDeletedUnsafeItem(org, "A-1")

	org.InspectItem(itemID, api.VerdictFit, nil)

	assert.Equal(t, []api.DefectKind{api.DefectKindFallArrest}, listDefectKinds(org.GetItem(itemID).OpenDefects))
}

func TestRetirementOfADeletedItemReachesTheItemWithItsSerial(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"serial": "A-1"})
	org.Edit("item.delete", itemID, nil)
	successorID := org.CreateItem(apitest.Object{"serial": "A-1"})

	org.Apply("item.retire", itemID, apitest.Object{"reason": "fallArrest"})

	assert.NotNil(t, org.GetItem(successorID).RetiredOn)
}

func TestItemThatWasRetiredAsUnsafeHasADefectWhenDeletedAndRegisteredAgain(t *testing.T) {
	t.Parallel()
	for reason, expectedKinds := range map[string][]api.DefectKind{"fallArrest": {api.DefectKindFallArrest}, "other": nil} {
		org := apitest.StartOrganization(t)
		itemID := org.CreateItem(apitest.Object{"serial": "A-1"})
		org.Apply("item.retire", itemID, apitest.Object{"reason": reason})
		org.Edit("item.delete", itemID, nil)

		successorID := org.CreateItem(apitest.Object{"serial": "A-1"})

		assert.Equal(t, expectedKinds, listDefectKinds(org.GetItem(successorID).OpenDefects), reason)
	}
}
