package inspections_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

var damage = apitest.Object{"reason": "damage"}

// startWithMovedItem returns a manager of department A, and an item that has just moved from there to department B.
func startWithMovedItem(t *testing.T) (org *apitest.Organization, manager *apitest.Device, itemID string) {
	t.Parallel()
	org = apitest.StartOrganization(t)
	manager, itemID = org.AddManager(org.DepartmentAID), org.CreateItem(nil)
	org.Server.Clock.Advance(40 * day)
	org.Edit("item.update", itemID, apitest.Object{"unitId": org.DepartmentBID})
	return org, manager, itemID
}

func setAccess(org *apitest.Organization, member *apitest.Device, unitID string) {
	org.Patch("/memberships/"+member.MembershipID, apitest.Object{"role": "manager", "unitId": unitID}).RequireStatus(http.StatusOK)
}

func TestUnfitInspectionIsAcceptedAfterTheItemLeftTheScope(t *testing.T) {
	t.Parallel()
	for name, leaveScope := range map[string]func(org *apitest.Organization, itemID, areaID string) *apitest.Device{
		"item moved": func(org *apitest.Organization, itemID, _ string) *apitest.Device {
			manager := org.AddManager(org.DepartmentAID)
			org.Edit("item.update", itemID, apitest.Object{"unitId": org.DepartmentBID})
			return manager
		},
		"item moved and deleted": func(org *apitest.Organization, itemID, _ string) *apitest.Device {
			manager := org.AddManager(org.DepartmentAID)
			org.Edit("item.update", itemID, apitest.Object{"unitId": org.DepartmentBID})
			org.Edit("item.delete", itemID, nil)
			return manager
		},
		"item assigned elsewhere": func(org *apitest.Organization, itemID, _ string) *apitest.Device {
			manager := org.AddManager(org.DepartmentAID)
			org.Apply("item.assign", itemID, apitest.Object{"workerId": org.CreateWorker(org.DepartmentBID)})
			return manager
		},
		"unit moved": func(org *apitest.Organization, _, areaID string) *apitest.Device {
			manager := org.AddManager(org.DepartmentAID)
			org.Edit("unit.update", areaID, apitest.Object{"parentId": org.DepartmentBID})
			return manager
		},
		"branch changed": func(org *apitest.Organization, _, _ string) *apitest.Device {
			manager := org.AddManager(org.DepartmentAID)
			setAccess(org, manager, org.DepartmentBID)
			return manager
		},
		"inspector became a manager": func(org *apitest.Organization, _, _ string) *apitest.Device {
			member := org.AddInspector()
			setAccess(org, member, org.DepartmentBID)
			return member
		},
	} {
		t.Run(name, func(t *testing.T) {
			org := apitest.StartOrganization(t)
			areaID := org.Create("unit.create", apitest.Object{"name": "Area", "kind": "area", "parentId": org.DepartmentAID})
			itemID := org.CreateItem(apitest.Object{"unitId": areaID})
			author := leaveScope(org, itemID, areaID)

			author.Create("inspection.create", org.BuildInspection(api.TargetTypeItem, itemID, api.VerdictUnfit, nil))

			assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
		})
	}
}

func TestQuarantineIsAccepted30DaysAfterTheItemLeftTheBranch(t *testing.T) {
	org, manager, itemID := startWithMovedItem(t)
	org.Server.Clock.Advance(30 * day)

	manager.Apply("item.quarantine", itemID, damage)

	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}

func TestQuarantineIsRefused31DaysAfterTheItemLeftTheBranch(t *testing.T) {
	org, manager, itemID := startWithMovedItem(t)
	backdatedQuarantine := org.NewMutation("item.quarantine", itemID, damage)
	org.Server.Clock.Advance(31 * day)

	manager.RequireRefusal(backdatedQuarantine, api.ErrorCodeForbidden)
}

func TestQuarantineIsRefused31DaysAfterTheBranchChanged(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	manager, itemID := org.AddManager(org.DepartmentAID), org.CreateItem(nil)
	setAccess(org, manager, org.DepartmentBID)
	org.Server.Clock.Advance(31 * day)

	manager.RequireRefusal(org.NewMutation("item.quarantine", itemID, damage), api.ErrorCodeForbidden)
}

func TestQuarantineIsRefusedForAnItemThatEnteredTheFormerBranchLater(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	manager := org.AddManager(org.DepartmentAID)
	setAccess(org, manager, org.DepartmentBID)
	org.Server.Clock.Advance(day)

	manager.RequireRefusal(org.NewMutation("item.quarantine", org.CreateItem(nil), damage), api.ErrorCodeForbidden)
}

func TestRetirementIsAcceptedAfterTheItemJoinedAKitOutsideTheBranch(t *testing.T) {
	org, manager, itemID := startWithMovedItem(t)
	kitID := org.Create("kit.create", apitest.Object{"unitId": org.DepartmentBID, "name": "Kit"})
	org.Apply("kit.addMember", kitID, apitest.Object{"itemId": itemID})

	manager.Apply("item.retire", itemID, damage)

	assert.NotNil(t, org.GetItem(itemID).RetiredOn)
}

func TestKitInspectionIsAcceptedAfterAMemberLeftTheBranch(t *testing.T) {
	org, manager, itemID := startWithMovedItem(t)

	manager.Create("inspection.create",
		buildKitInspection(org, org.CreateKit(), api.VerdictUnfit, apitest.BuildMemberInspection(itemID, api.VerdictUnfit)))

	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}

func TestBatchIsAcceptedAfterAnItemLeftTheBranch(t *testing.T) {
	org, manager, itemID := startWithMovedItem(t)
	inspectionID := manager.Create("inspection.create", org.BuildInspection(api.TargetTypeItem, itemID, api.VerdictFit, nil))

	batchID := manager.Create("inspectionBatch.create", apitest.Object{
		"inspectionIds": []string{inspectionID}, "doneOn": apitest.StartTime,
		"signatureRef": uuid.NewString(), "certificateRef": uuid.NewString(),
	})

	assert.True(t, org.HasRecord(batchID))
}

func TestFitInspectionFromOutsideTheBranchClosesNoDefect(t *testing.T) {
	org, manager, itemID := startWithMovedItem(t)
	defectID := org.Apply("item.quarantine", itemID, damage)

	manager.Create("inspection.create",
		org.BuildInspection(api.TargetTypeItem, itemID, api.VerdictFit, apitest.Object{"clearedDefectIds": []string{defectID}}))

	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}

func TestInspectionFromOutsideTheBranchGivesNoReadAccess(t *testing.T) {
	org, manager, itemID := startWithMovedItem(t)

	inspectionID := manager.Create("inspection.create", org.BuildInspection(api.TargetTypeItem, itemID, api.VerdictUnfit, nil))

	assert.False(t, manager.HasRecord(itemID))
	manager.Get("/inspections/"+inspectionID).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestOtherChangesAreRefusedAfterTheItemLeftTheBranch(t *testing.T) {
	org, manager, itemID := startWithMovedItem(t)
	inspectionID := manager.Create("inspection.create", org.BuildInspection(api.TargetTypeItem, itemID, api.VerdictFit, nil))

	for _, mutation := range []apitest.Mutation{
		org.NewEdit("item.update", itemID, apitest.Object{"notes": "Moved"}),
		org.NewMutation("item.service", itemID, apitest.Object{"reason": "repair"}),
		org.NewMutation("inspection.void", inspectionID, voidPayload),
	} {
		manager.RequireRefusal(mutation, api.ErrorCodeForbidden)
	}
}

func TestQuarantineDoesNotWidenTheScopeOfTheNextMutation(t *testing.T) {
	org, manager, itemID := startWithMovedItem(t)

	response := manager.Push(org.NewMutation("item.quarantine", itemID, damage),
		org.NewMutation("item.service", itemID, apitest.Object{"reason": "repair"}))

	assert.Len(t, apitest.Decode[api.PushErrorResponse](response, http.StatusForbidden).AppliedMutationIds, 1)
}

func TestInspectionOfADeletedItemReachesItsSuccessorOutsideTheBranch(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"serial": "A-1"})
	org.Edit("item.delete", itemID, nil)
	successorID := org.CreateItem(apitest.Object{"serial": "A-1", "unitId": org.DepartmentBID})

	org.AddManager(org.DepartmentAID).Create("inspection.create", org.BuildInspection(api.TargetTypeItem, itemID, api.VerdictUnfit, nil))

	assert.Len(t, org.GetItem(successorID).OpenDefects, 1)
}

func TestSuccessorOutsideTheBranchIsRefused31DaysAfterTheDeletion(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"serial": "A-1"})
	org.Edit("item.delete", itemID, nil)
	org.CreateItem(apitest.Object{"serial": "A-1", "unitId": org.DepartmentBID})
	org.Server.Clock.Advance(31 * day)

	org.AddManager(org.DepartmentAID).RequireRefusal(org.NewMutation("item.quarantine", itemID, damage), api.ErrorCodeForbidden)
}

func TestKitInspectionRevealsNoUnitOrHolderOfAMemberOutsideTheBranch(t *testing.T) {
	org, manager, itemID := startWithMovedItem(t)
	org.Apply("item.assign", itemID, apitest.Object{"workerId": org.CreateWorker(org.DepartmentBID)})

	inspectionID := manager.Create("inspection.create",
		buildKitInspection(org, org.CreateKit(), api.VerdictUnfit, apitest.BuildMemberInspection(itemID, api.VerdictUnfit)))

	member := apitest.Decode[api.InspectionDetail](manager.Get("/inspections/"+inspectionID), http.StatusOK).Children[0]
	assert.Nil(t, member.Snapshot.Target.UnitName)
	assert.Nil(t, member.Snapshot.Target.HolderName)
}
