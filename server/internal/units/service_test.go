package units_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func TestAcceptanceCheck2SiteCannotBeDeletedUntilItsDepartmentsAre(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	detail := org.RequireRefusal(org.NewEdit("unit.delete", org.SiteID, nil), api.ErrorCodeUnitNotEmpty)
	assert.Equal(t, &api.UnitContents{UnitCount: 2}, detail.UnitContents)

	org.Edit("unit.delete", org.DepartmentAID, nil)
	org.Edit("unit.delete", org.DepartmentBID, nil)
	org.Edit("unit.delete", org.SiteID, nil)

	assert.False(t, org.HasRecord(org.SiteID))
}

func TestDeleteRefusalCountsEverythingInUnit(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.CreateWorker(org.DepartmentAID)
	org.CreateKit(org.CreateItem(nil))
	org.CreateFallSystem()
	org.AddManager(org.DepartmentAID)
	org.Company.Invite(api.RoleManager, org.DepartmentAID)

	detail := org.RequireRefusal(org.NewEdit("unit.delete", org.DepartmentAID, nil), api.ErrorCodeUnitNotEmpty)

	assert.Equal(t, &api.UnitContents{WorkerCount: 1, ItemCount: 1, KitCount: 1, FallSystemCount: 1, ManagerCount: 2}, detail.UnitContents)
}

func TestUnitCannotMoveUnderItselfOrItsDescendant(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	for _, parentID := range []string{org.SiteID, org.DepartmentAID} {
		org.RequireRefusal(org.NewEdit("unit.update", org.SiteID, apitest.Object{"parentId": parentID}), api.ErrorCodeUnitCycle)
	}
}

func TestNullParentMovesUnitToRoot(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.Edit("unit.update", org.DepartmentAID, apitest.Object{"parentId": nil})

	assert.Nil(t, apitest.GetRecord[api.Unit](org.Device, org.DepartmentAID).ParentID)
}

func TestUnitCannotMoveUnderUnitOfAnotherCompany(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	parentID := org.Server.CreateOrganization().SiteID

	org.RequireRefusal(org.NewEdit("unit.update", org.DepartmentAID, apitest.Object{"parentId": parentID}), api.ErrorCodeForbidden)
}

func TestDeletedUnitTakesNoNewChild(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.Edit("unit.delete", org.DepartmentBID, nil)

	creation := org.NewCreation("unit.create", apitest.Object{"name": "Area", "kind": "area", "parentId": org.DepartmentBID})

	org.RequireRefusal(creation, api.ErrorCodeRecordNotFound)
}
