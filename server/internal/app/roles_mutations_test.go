package app_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

type object = apitest.Object

// mutationCase builds a valid mutation on records that the admin has just created, at version 1.
type mutationCase struct {
	allowedCallers []caller
	build          func(f *roleFixture) (recordID string, payload object)
}

var (
	damage      = object{"reason": "damage"}
	repair      = object{"reason": "repair"}
	newName     = object{"name": "New name"}
	oneGarment  = object{"quantity": 1, "reason": "Worn out"}
	emptyObject = object{}
)

// typesWithoutReferences name no existing record, so they are valid in any company.
var typesWithoutReferences = []string{"checklist.create", "recall.create", "workwearStock.create"}

var mutationCasesByType = map[string]mutationCase{
	"company.update": {admins, func(f *roleFixture) (string, object) { return f.CompanyID, newName }},

	"unit.create": {admins, func(f *roleFixture) (string, object) {
		return uuid.NewString(), object{"name": "Area", "kind": "area", "parentId": f.DepartmentAID}
	}},
	"unit.update": {admins, func(f *roleFixture) (string, object) { return f.Company.CreateUnit("Area", f.DepartmentAID), newName }},
	"unit.delete": {admins, func(f *roleFixture) (string, object) {
		return f.Company.CreateUnit("Area", f.DepartmentAID), emptyObject
	}},

	"worker.create": {adminsAndBranchManager, func(f *roleFixture) (string, object) {
		return uuid.NewString(), object{"unitId": f.DepartmentAID, "fullName": "Worker"}
	}},
	"worker.update": {adminsAndBranchManager, func(f *roleFixture) (string, object) { return f.createWorker(), object{"active": false} }},
	"worker.delete": {adminsAndBranchManager, func(f *roleFixture) (string, object) { return f.createWorker(), emptyObject }},

	"item.create":     {branchReaders, func(f *roleFixture) (string, object) { return uuid.NewString(), f.BuildItem(nil) }},
	"item.update":     {branchReaders, func(f *roleFixture) (string, object) { return f.CreateItem(nil), object{"notes": "Note"} }},
	"item.delete":     {branchReaders, func(f *roleFixture) (string, object) { return f.CreateItem(nil), emptyObject }},
	"item.retire":     {branchReaders, func(f *roleFixture) (string, object) { return f.CreateItem(nil), damage }},
	"item.quarantine": {branchReaders, func(f *roleFixture) (string, object) { return f.CreateItem(nil), damage }},
	"item.service":    {branchReaders, func(f *roleFixture) (string, object) { return f.CreateItem(nil), repair }},
	"item.assign": {adminsAndBranchManager, func(f *roleFixture) (string, object) {
		return f.CreateItem(nil), object{"workerId": f.createWorker()}
	}},
	"item.return": {adminsAndBranchManager, func(f *roleFixture) (string, object) {
		itemID := f.CreateItem(nil)
		f.Apply("item.assign", itemID, object{"workerId": f.createWorker()})
		return itemID, emptyObject
	}},

	"kit.create": {branchReaders, func(f *roleFixture) (string, object) {
		return uuid.NewString(), object{"unitId": f.DepartmentAID, "name": "Kit"}
	}},
	"kit.update":     {branchReaders, func(f *roleFixture) (string, object) { return f.CreateKit(), newName }},
	"kit.delete":     {branchReaders, func(f *roleFixture) (string, object) { return f.CreateKit(), emptyObject }},
	"kit.quarantine": {branchReaders, func(f *roleFixture) (string, object) { return f.CreateKit(f.CreateItem(nil)), damage }},
	"kit.addMember":  {branchReaders, func(f *roleFixture) (string, object) { return f.CreateKit(), object{"itemId": f.CreateItem(nil)} }},
	"kit.removeMember": {branchReaders, func(f *roleFixture) (string, object) {
		itemID := f.CreateItem(nil)
		return f.CreateKit(itemID), object{"itemId": itemID}
	}},
	"kit.assign": {adminsAndBranchManager, func(f *roleFixture) (string, object) {
		return f.CreateKit(f.CreateItem(nil)), object{"workerId": f.createWorker()}
	}},
	"kit.return": {adminsAndBranchManager, func(f *roleFixture) (string, object) {
		kitID := f.CreateKit(f.CreateItem(nil))
		f.Apply("kit.assign", kitID, object{"workerId": f.createWorker()})
		return kitID, emptyObject
	}},

	"fallSystem.create":     {branchReaders, func(f *roleFixture) (string, object) { return uuid.NewString(), buildFallSystem(f.DepartmentAID) }},
	"fallSystem.update":     {branchReaders, func(f *roleFixture) (string, object) { return f.CreateFallSystem(), newName }},
	"fallSystem.delete":     {branchReaders, func(f *roleFixture) (string, object) { return f.CreateFallSystem(), emptyObject }},
	"fallSystem.retire":     {branchReaders, func(f *roleFixture) (string, object) { return f.CreateFallSystem(), damage }},
	"fallSystem.quarantine": {branchReaders, func(f *roleFixture) (string, object) { return f.CreateFallSystem(), damage }},
	"fallSystem.service":    {branchReaders, func(f *roleFixture) (string, object) { return f.CreateFallSystem(), repair }},
	"fallSystem.addComponent": {branchReaders, func(f *roleFixture) (string, object) {
		return f.CreateFallSystem(), object{"itemId": f.CreateItem(nil)}
	}},
	"fallSystem.removeComponent": {branchReaders, func(f *roleFixture) (string, object) {
		itemID := f.CreateItem(nil)
		return f.CreateFallSystem(itemID), object{"itemId": itemID}
	}},

	"tag.bind": {branchReaders, func(f *roleFixture) (string, object) {
		return f.CreateItem(nil), object{"targetType": "item", "tagUid": generateTagUID()}
	}},
	"tag.unbind": {branchReaders, func(f *roleFixture) (string, object) {
		itemID, tagUID := f.createTaggedItem()
		return itemID, object{"targetType": "item", "tagUid": tagUID}
	}},

	"inspection.create": {branchReaders, func(f *roleFixture) (string, object) {
		return uuid.NewString(), f.BuildInspection(api.TargetTypeItem, f.CreateItem(nil), api.VerdictFit, nil)
	}},
	// Only an admin voids another author's inspection. Here the author is the inspector.
	"inspection.void": {adminsAndInspectors, func(f *roleFixture) (string, object) {
		payload := f.BuildInspection(api.TargetTypeItem, f.CreateItem(nil), api.VerdictFit, nil)
		return f.devicesByCaller[inspector].Create("inspection.create", payload), object{"reason": "Wrong item"}
	}},
	"inspectionBatch.create": {branchReaders, func(f *roleFixture) (string, object) {
		batch := f.buildBatch()
		return batch.RecordID, batch.Payload.(object)
	}},

	"recall.create": {adminsAndInspectors, func(*roleFixture) (string, object) { return uuid.NewString(), buildRecall() }},
	"recall.excludeItem": {branchReaders, func(f *roleFixture) (string, object) {
		return f.Create("recall.create", buildRecall()), object{"itemId": f.CreateItem(nil)}
	}},
	"recall.delete": {admins, func(f *roleFixture) (string, object) { return f.Create("recall.create", buildRecall()), emptyObject }},

	"checklist.create": {admins, func(*roleFixture) (string, object) { return uuid.NewString(), buildChecklist() }},
	"checklist.update": {admins, func(f *roleFixture) (string, object) {
		return f.Create("checklist.create", buildChecklist()), object{"points": []object{{"key": "buckles", "text": "Buckles lock"}}}
	}},
	"checklist.delete": {admins, func(f *roleFixture) (string, object) {
		return f.Create("checklist.create", buildChecklist()), emptyObject
	}},

	"workwearStock.create": {admins, func(*roleFixture) (string, object) {
		return uuid.NewString(), object{"garmentType": "Shirt", "size": "M"}
	}},
	"workwearStock.update": {admins, func(f *roleFixture) (string, object) { return f.createStock(0), object{"size": "L"} }},
	"workwearStock.delete": {admins, func(f *roleFixture) (string, object) { return f.createStock(0), emptyObject }},
	"workwearStock.adjust": {admins, func(f *roleFixture) (string, object) {
		return f.createStock(0), object{"quantityDelta": 1, "reason": "receive"}
	}},

	"workwearIssue.create": {adminsAndBranchManager, func(f *roleFixture) (string, object) {
		return uuid.NewString(), apitest.BuildIssue(f.createWorker(), f.createStock(1), 1)
	}},
	"workwearIssue.return":  {adminsAndBranchManager, func(f *roleFixture) (string, object) { return f.createIssue(), oneGarment }},
	"workwearIssue.dismiss": {adminsAndBranchManager, func(f *roleFixture) (string, object) { return f.createIssue(), oneGarment }},

	"handover.create": {adminsAndBranchManager, func(f *roleFixture) (string, object) {
		return uuid.NewString(), apitest.BuildHandover(f.createWorker(), object{"itemIds": []string{f.CreateItem(nil)}})
	}},
}

func buildChecklist() object {
	return object{"category": uuid.NewString(), "points": []object{{"key": "webbing", "text": "Webbing has no cuts"}}}
}

func buildRecall() object {
	return object{"manufacturer": "Maker", "model": uuid.NewString()}
}

func buildFallSystem(unitID string) object {
	return object{"unitId": unitID, "name": "Rail", "kind": "rigidRail", "installedOn": apitest.Today, "intervalMonths": 12}
}

// newMutation returns a mutation whose base version, where the type needs one, is that of a new record.
func (f *roleFixture) newMutation(mutationType, recordID string, payload object) apitest.Mutation {
	mutation := f.NewMutation(mutationType, recordID, payload)
	mutation.BaseVersion = 1
	return mutation
}

func (f *roleFixture) buildCaseMutation(mutationType string) apitest.Mutation {
	recordID, payload := mutationCasesByType[mutationType].build(f)
	return f.newMutation(mutationType, recordID, payload)
}

func TestEachMutationTypeAllowsExactlyItsRoles(t *testing.T) {
	for mutationType, testCase := range mutationCasesByType {
		t.Run(mutationType, func(t *testing.T) {
			t.Parallel()
			f := startRoleFixture(t)
			f.checkEveryCaller(t, testCase.allowedCallers, func() request {
				mutation := f.buildCaseMutation(mutationType)
				return func(device *apitest.Device) *apitest.Response { return device.Push(mutation) }
			})
		})
	}
}

func TestAdminCannotReachAnotherCompanysRecordsThroughTheirOwnCompany(t *testing.T) {
	f := startRoleFixture(t)
	foreignDevice := f.foreignCompany.NewDevice(f.foreignCompany.Admin)

	for mutationType := range mutationCasesByType {
		if slices.Contains(typesWithoutReferences, mutationType) {
			continue
		}
		mutation := f.buildCaseMutation(mutationType)
		t.Run(mutationType, func(t *testing.T) { foreignDevice.WithTest(t).RequireRefusal(mutation, api.ErrorCodeForbidden) })
	}
}

func TestManagerCannotNameARecordOutsideTheBranchInAPayload(t *testing.T) {
	f := startRoleFixture(t)
	outsideUnit := object{"unitId": f.DepartmentBID}
	outsideItemID, outsideWorkerID := f.CreateItem(outsideUnit), f.CreateWorker(f.DepartmentBID)
	outsideKitID := f.Create("kit.create", object{"unitId": f.DepartmentBID, "name": "Kit"})
	buildKitInspection := func(overrides object) apitest.Mutation {
		return f.NewCreation("inspection.create", f.BuildInspection(api.TargetTypeKit, f.CreateKit(), api.VerdictUnfit, overrides))
	}

	for name, mutation := range map[string]apitest.Mutation{
		"item moves out":       f.newMutation("item.update", f.CreateItem(nil), outsideUnit),
		"kit moves out":        f.newMutation("kit.update", f.CreateKit(), outsideUnit),
		"system moves out":     f.newMutation("fallSystem.update", f.CreateFallSystem(), outsideUnit),
		"worker moves out":     f.newMutation("worker.update", f.createWorker(), outsideUnit),
		"item moves in":        f.newMutation("item.update", outsideItemID, object{"unitId": f.DepartmentAID}),
		"item holder":          f.NewMutation("item.assign", f.CreateItem(nil), object{"workerId": outsideWorkerID}),
		"kit holder":           f.NewMutation("kit.assign", f.CreateKit(f.CreateItem(nil)), object{"workerId": outsideWorkerID}),
		"kit member":           f.NewMutation("kit.addMember", f.CreateKit(), object{"itemId": outsideItemID}),
		"system component":     f.NewMutation("fallSystem.addComponent", f.CreateFallSystem(), object{"itemId": outsideItemID}),
		"inspected member":     buildKitInspection(object{"members": []object{apitest.BuildMemberInspection(outsideItemID, api.VerdictUnfit)}}),
		"absent member":        buildKitInspection(object{"absentMemberIds": []string{outsideItemID}}),
		"handed over item":     f.NewCreation("handover.create", apitest.BuildHandover(f.createWorker(), object{"itemIds": []string{outsideItemID}})),
		"handed over kit":      f.NewCreation("handover.create", apitest.BuildHandover(f.createWorker(), object{"kitIds": []string{outsideKitID}})),
		"parent of the branch": f.NewCreation("fallSystem.create", buildFallSystem(f.SiteID)),
	} {
		t.Run(name, func(t *testing.T) {
			f.devicesByCaller[insideManager].WithTest(t).RequireRefusal(mutation, api.ErrorCodeForbidden)
		})
	}
}

func TestManagerOfAParentUnitMayChangeItsDescendants(t *testing.T) {
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(object{"unitId": org.Company.CreateUnit("Area", org.DepartmentAID)})

	org.AddManager(org.SiteID).Push(org.NewMutation("item.quarantine", itemID, damage)).RequireStatus(http.StatusOK)
}

func TestRoleMatrixCoversEveryMutationType(t *testing.T) {
	spec, err := apitest.LoadSpec()
	require.NoError(t, err)
	expectedTypes := maps.Keys(spec.Components.Schemas["Mutation"].Value.Discriminator.Mapping)

	assert.ElementsMatch(t, slices.Collect(expectedTypes), slices.Collect(maps.Keys(mutationCasesByType)))
}
