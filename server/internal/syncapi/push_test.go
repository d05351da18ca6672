package syncapi_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func TestRepeatedPushIsAcknowledgedWithoutSecondEffect(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	creation := org.NewCreation("item.create", org.BuildItem(nil))
	org.Push(creation).RequireStatus(http.StatusOK)

	org.Server.RequireNoWrite(t, func() {
		response := apitest.Decode[api.PushResponse](org.Push(creation), http.StatusOK)
		assert.Equal(t, []string{creation.ID}, response.AppliedMutationIds)
	})
}

func TestMutationRepeatedWithinOnePushAppliesOnce(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	wash := org.NewMutation("item.service", itemID, apitest.Object{"reason": "wash"})

	org.Push(wash, wash).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, org.GetItem(itemID).WashCount)
}

func TestRepeatedPushIsAcknowledgedAfterMembershipEnds(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	inspector := org.AddInspector()
	creation := inspector.NewCreation("item.create", org.BuildItem(nil))
	inspector.Push(creation).RequireStatus(http.StatusOK)
	org.Delete("/memberships/" + inspector.MembershipID).RequireStatus(http.StatusNoContent)

	response := inspector.Push(creation, inspector.NewCreation("item.create", org.BuildItem(nil)))

	refused := apitest.Decode[api.PushErrorResponse](response, http.StatusForbidden)
	assert.Equal(t, []string{creation.ID}, refused.AppliedMutationIds)
	assert.Equal(t, api.ErrorCodeMembershipInactive, refused.Error.Code)
}

func TestRepeatedMutationBehindNewOneIsAcknowledgedAfterMembershipEnds(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	inspector := org.AddInspector()
	creation := inspector.NewCreation("item.create", org.BuildItem(nil))
	inspector.Push(creation).RequireStatus(http.StatusOK)
	org.Delete("/memberships/" + inspector.MembershipID).RequireStatus(http.StatusNoContent)

	response := inspector.Push(inspector.NewCreation("item.create", org.BuildItem(nil)), creation)

	refused := apitest.Decode[api.PushErrorResponse](response, http.StatusForbidden)
	assert.Equal(t, []string{creation.ID}, refused.AppliedMutationIds)
}

func TestPushStopsAtFirstRefusalAndKeepsEarlierMutations(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	first := org.NewCreation("item.create", org.BuildItem(nil))
	invalid := org.NewCreation("item.create", org.BuildItem(apitest.Object{"intervalMonths": 0}))
	last := org.NewCreation("item.create", org.BuildItem(nil))

	refused := apitest.Decode[api.PushErrorResponse](org.Push(first, invalid, last), http.StatusUnprocessableEntity)

	assert.Equal(t, []string{first.ID}, refused.AppliedMutationIds)
	assert.Equal(t, &invalid.ID, refused.Error.MutationID)
	assert.True(t, org.HasRecord(first.RecordID))
	assert.False(t, org.HasRecord(last.RecordID))
}

func TestRefusalKeepsOneEffectOfEachEarlierMutationAndNoneOfItsOwn(t *testing.T) {
	org := apitest.StartOrganization(t)
	garmentID, workerID := org.CreateGarment(0, 5), org.CreateWorker(org.DepartmentAID)
	wash := org.NewMutation("item.service", garmentID, apitest.Object{"reason": "wash"})
	// The handover assigns the garment before it finds that the kit is empty.
	handover := org.NewCreation("handover.create",
		apitest.BuildHandover(workerID, apitest.Object{"itemIds": []string{garmentID}, "kitIds": []string{org.CreateKit()}}))

	org.Push(wash, wash, handover).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeKitEmpty)

	garment := org.GetItem(garmentID)
	assert.Equal(t, 1, garment.WashCount)
	assert.Nil(t, garment.HolderWorkerID)
}

func TestStaleBaseVersionGivesConflictWithServerRecord(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	stale := org.NewEdit("item.update", itemID, apitest.Object{"notes": "mine"})
	org.Edit("item.update", itemID, apitest.Object{"notes": "theirs"})

	detail := org.RequireRefusal(stale, api.ErrorCodeVersionConflict)

	org.Pull()
	serverRecord, err := json.Marshal(detail.ServerRecord)
	require.NoError(t, err)
	assert.JSONEq(t, string(org.Replica[itemID]), string(serverRecord))
}

func TestStaleDeleteGivesConflict(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	stale := org.NewEdit("item.delete", itemID, nil)
	org.Edit("item.update", itemID, apitest.Object{"notes": "theirs"})

	org.RequireRefusal(stale, api.ErrorCodeVersionConflict)
}

func TestInspectionByColleagueCausesNoConflict(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	edit := org.NewEdit("item.update", itemID, apitest.Object{"notes": "mine"})
	org.InspectItem(itemID, api.VerdictFit, nil)

	org.Push(edit).RequireStatus(http.StatusOK)
}

func TestBaseMutationIDChainsEditsOnPendingCreate(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	creation := org.NewCreation("item.create", org.BuildItem(nil))
	first := org.NewMutation("item.update", creation.RecordID, apitest.Object{"notes": "first"})
	second := org.NewMutation("item.update", creation.RecordID, apitest.Object{"notes": "second"})
	first.BaseMutationID, second.BaseMutationID = creation.ID, first.ID

	org.Push(creation, first, second).RequireStatus(http.StatusOK)

	assert.Equal(t, 3, org.GetItem(creation.RecordID).Version)
}

func TestBaseMutationIDGivesConflictAfterAnotherEdit(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	creation := org.NewCreation("item.create", org.BuildItem(nil))
	org.Push(creation).RequireStatus(http.StatusOK)
	org.Edit("item.update", creation.RecordID, apitest.Object{"notes": "theirs"})
	edit := org.NewMutation("item.update", creation.RecordID, apitest.Object{"notes": "mine"})
	edit.BaseMutationID = creation.ID

	org.RequireRefusal(edit, api.ErrorCodeVersionConflict)
}

func TestUnappliedBaseMutationGivesConflict(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	edit := org.NewMutation("item.update", org.CreateItem(nil), apitest.Object{"notes": "mine"})
	edit.BaseMutationID = uuid.NewString()

	org.RequireRefusal(edit, api.ErrorCodeVersionConflict)
}

func TestUpdateWithoutBaseIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.RequireFieldError(org.NewMutation("item.update", org.CreateItem(nil), apitest.Object{"notes": "mine"}), "baseVersion", api.FieldErrorCodeRequired)
}

func TestUnknownMutationTypeIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.RequireRefusal(org.NewCreation("item.duplicate", nil), api.ErrorCodeUnknownMutationType)
}

func TestEveryMutationTypeOfTheContractHasAHandler(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	spec, err := apitest.LoadSpec()
	require.NoError(t, err)

	for mutationType := range spec.Components.Schemas["Mutation"].Value.Discriminator.Mapping {
		org.RequireFieldError(org.NewCreation(mutationType, apitest.Object{"unexpected": 1}), "unexpected", api.FieldErrorCodeUnknownField)
	}
}

func TestMalformedEnvelopeNamesItsMutation(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	mutationID := uuid.NewString()
	mutation := apitest.Object{"occurredAt": "yesterday", "id": mutationID, "type": "item.return", "recordId": uuid.NewString(), "payload": apitest.Object{}}

	response := org.Post("/sync/push", apitest.Object{"companyId": org.CompanyID, "mutations": []apitest.Object{mutation}})

	assert.Equal(t, &mutationID, apitest.Decode[api.PushErrorResponse](response, http.StatusBadRequest).Error.MutationID)
}

func TestPushOfMoreThan200MutationsIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	mutations := slices.Repeat([]apitest.Mutation{org.NewCreation("item.create", org.BuildItem(nil))}, 201)

	assert.Contains(t, org.Push(mutations...).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed), "mutations")
}

func TestPushIsLimitedToEightMegabytes(t *testing.T) {
	org := apitest.StartOrganization(t)
	body := `{"companyId":"` + org.CompanyID + `","mutations":[]}`
	body += strings.Repeat(" ", 8<<20-len(body))

	org.Post("/sync/push", body).RequireStatus(http.StatusOK)
	org.Post("/sync/push", body+" ").RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestRecordIDCannotBeReusedInAnotherCollection(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	kit := org.NewMutation("kit.create", org.CreateItem(nil), apitest.Object{"unitId": org.DepartmentBID, "name": "Kit"})

	org.RequireRefusal(kit, api.ErrorCodeDuplicateID)
}

func TestPayloadCannotNameRecordOfAnotherCompany(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	other := org.Server.CreateOrganization()

	org.RequireRefusal(org.NewCreation("item.create", other.BuildItem(nil)), api.ErrorCodeForbidden)
}

func TestFullDatabaseAcknowledgesNothing(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	mutations := buildLargeCreations(org)
	org.Server.FillDatabase()

	org.Server.RequireNoWrite(t, func() {
		refused := apitest.Decode[api.PushErrorResponse](org.Push(mutations...), http.StatusInsufficientStorage)
		assert.Equal(t, api.ErrorCodeStorageFull, refused.Error.Code)
		assert.Empty(t, refused.AppliedMutationIds)
		assert.Nil(t, refused.Error.MutationID)
	})
}

func TestPushSucceedsOnceFullDatabaseHasSpace(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	mutations := buildLargeCreations(org)
	org.Server.FillDatabase()
	org.Push(mutations...).RequireStatus(http.StatusInsufficientStorage)
	org.Server.Restart()

	org.Push(mutations...).RequireStatus(http.StatusOK)

	assert.Len(t, org.PullPage().Records.Items, len(mutations))
}

func TestServerErrorNamesItsMutationAndAcknowledgesNothing(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.Server.Exec("CREATE TRIGGER fail_kits BEFORE INSERT ON kits BEGIN SELECT RAISE(ABORT, 'injected'); END")
	failing := org.NewCreation("kit.create", apitest.Object{"unitId": org.SiteID, "name": "Kit"})

	org.Server.RequireNoWrite(t, func() {
		response := org.Push(org.NewCreation("item.create", org.BuildItem(nil)), failing)
		refused := apitest.Decode[api.PushErrorResponse](response, http.StatusInternalServerError)
		assert.Equal(t, &failing.ID, refused.Error.MutationID)
		assert.Empty(t, refused.AppliedMutationIds)
	})
}

// buildLargeCreations returns mutations of which the first few fit in the database's free space.
func buildLargeCreations(org *apitest.Organization) []apitest.Mutation {
	mutations := make([]apitest.Mutation, 50)
	for index := range mutations {
		mutations[index] = org.NewCreation("item.create", org.BuildItem(apitest.Object{"notes": strings.Repeat("x", 40*index)}))
	}
	return mutations
}
