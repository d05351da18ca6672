package equipment_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func TestSystemIsDueOneIntervalAfterPaperInspection(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	systemID := org.CreateFallSystem()

	org.Edit("fallSystem.update", systemID, apitest.Object{"priorInspectedOn": "2027-02-15"})

	assert.Equal(t, "2028-02-15", org.GetFallSystem(systemID).NextDueOn)
}

func TestFutureInstallationIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	edit := org.NewEdit("fallSystem.update", org.CreateFallSystem(), apitest.Object{"installedOn": "2027-03-11"})

	org.RequireFieldError(edit, "installedOn", api.FieldErrorCodeFutureDate)
}

func TestMovedSystemTakesItsComponents(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	org.Edit("fallSystem.update", org.CreateFallSystem(itemID), apitest.Object{"unitId": org.DepartmentBID})

	assert.Equal(t, org.DepartmentBID, org.GetItem(itemID).UnitID)
}

func TestSystemGoesOutOfServiceHoweverComponentLeaves(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	for name, removeComponent := range map[string]func(systemID, itemID string){
		"removed": func(systemID, itemID string) {
			org.Apply("fallSystem.removeComponent", systemID, apitest.Object{"itemId": itemID})
		},
		"retired": func(_, itemID string) { org.Apply("item.retire", itemID, apitest.Object{"reason": "damage"}) },
		"deleted": func(_, itemID string) { org.Edit("item.delete", itemID, nil) },
		"moved":   func(_, itemID string) { org.CreateFallSystem(itemID) },
	} {
		itemID := org.CreateItem(nil)
		systemID := org.CreateFallSystem(itemID)

		removeComponent(systemID, itemID)

		defects := org.GetFallSystem(systemID).OpenDefects
		require.Len(t, defects, 1, name)
		assert.Equal(t, api.DefectKindComponentRemoved, defects[0].Kind, name)
	}
}

func TestKitMemberCannotBecomeComponent(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.CreateKit(itemID)

	org.RequireRefusal(org.NewMutation("fallSystem.addComponent", org.CreateFallSystem(), apitest.Object{"itemId": itemID}), api.ErrorCodeItemInKit)
}

func TestHeldItemCannotBecomeComponent(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	assignToNewWorker(org, "item.assign", itemID)

	org.RequireRefusal(org.NewMutation("fallSystem.addComponent", org.CreateFallSystem(), apitest.Object{"itemId": itemID}), api.ErrorCodeAlreadyAssigned)
}

func TestComponentCannotBeAssigned(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.CreateFallSystem(itemID)

	org.RequireRefusal(newAssignment(org, "item.assign", itemID), api.ErrorCodeItemInSystem)
}

func TestRetiredSystemKeepsItsComponents(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	systemID := org.CreateFallSystem(itemID)

	org.Apply("fallSystem.retire", systemID, apitest.Object{"reason": "endOfLife"})

	assert.Equal(t, new(apitest.Today), org.GetFallSystem(systemID).RetiredOn)
	assert.Equal(t, &systemID, org.GetItem(itemID).SystemID)
}

func TestDeletedSystemReleasesComponents(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	org.Edit("fallSystem.delete", org.CreateFallSystem(itemID), nil)

	assert.Nil(t, org.GetItem(itemID).SystemID)
}

func TestQuarantinedSystemStaysOutOfServiceAfterRepair(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	systemID := org.CreateFallSystem()

	org.Apply("fallSystem.quarantine", systemID, apitest.Object{"reason": "fallArrest"})
	org.Apply("fallSystem.service", systemID, apitest.Object{"reason": "repair"})

	assert.Len(t, org.GetFallSystem(systemID).OpenDefects, 1)
}

func TestComponentKeepsTheDefectOfTheSystemThatItLeaves(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	for name, leaveSystem := range map[string]func(systemID, itemID string){
		"removed": func(systemID, itemID string) {
			org.Apply("fallSystem.removeComponent", systemID, apitest.Object{"itemId": itemID})
		},
		"moved": func(_, itemID string) {
			org.Apply("fallSystem.addComponent", org.CreateFallSystem(), apitest.Object{"itemId": itemID})
		},
		"system deleted": func(systemID, _ string) { org.Edit("fallSystem.delete", systemID, apitest.Object{}) },
	} {
		itemID := org.CreateItem(nil)
		systemID := org.CreateFallSystem(itemID)
		org.Apply("fallSystem.quarantine", systemID, apitest.Object{"reason": "fallArrest"})
		expectedDefects := org.GetFallSystem(systemID).OpenDefects

		leaveSystem(systemID, itemID)

		assert.Equal(t, expectedDefects, org.GetItem(itemID).OpenDefects, name)
	}
}
