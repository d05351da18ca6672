package equipment_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

const tagUID = "04A1B2C3D4E5F6"

func bindTag(org *apitest.Organization, targetType api.TargetType, id string) {
	org.Apply("tag.bind", id, apitest.Object{"targetType": targetType, "tagUid": tagUID})
}

func getTag(device *apitest.Device) *apitest.Response {
	return device.Get("/tags/" + tagUID + "?companyId=" + device.CompanyID)
}

func TestBoundTagResolvesToItsTarget(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	systemID := org.CreateFallSystem()

	bindTag(org, api.TargetTypeFallSystem, systemID)

	assert.Equal(t, api.TagTarget{TargetType: api.TargetTypeFallSystem, TargetID: systemID}, apitest.Decode[api.TagTarget](getTag(org.Device), http.StatusOK))
}

func TestTagOfAnotherCompanyIsUnknown(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	bindTag(org, api.TargetTypeItem, org.CreateItem(nil))

	getTag(org.Server.CreateOrganization().Device).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestTagOutsideBranchIsForbidden(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	bindTag(org, api.TargetTypeItem, org.CreateItem(nil))

	getTag(org.AddManager(org.DepartmentBID)).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestTagInUseNamesItsOwnerAcrossTargetTypes(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	kitID := org.CreateKit()
	bindTag(org, api.TargetTypeKit, kitID)

	detail := org.RequireRefusal(org.NewMutation("tag.bind", org.CreateItem(nil), apitest.Object{"targetType": "item", "tagUid": tagUID}), api.ErrorCodeTagInUse)

	assert.Equal(t, &api.RelatedRecord{TargetType: api.EventTargetTypeKit, ID: kitID, Label: "Roof kit"}, detail.RelatedRecord)
}

func TestRebindMovesTagAndWritesEventOnBothRecords(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	oldID, newID := org.CreateItem(nil), org.CreateItem(nil)
	bindTag(org, api.TargetTypeItem, oldID)

	org.Apply("tag.bind", newID, apitest.Object{"targetType": "item", "tagUid": tagUID, "rebind": true})

	assert.Nil(t, org.GetItem(oldID).TagUID)
	assert.Equal(t, []api.EventChange{{Field: "tagUid", OldValue: new(tagUID)}}, org.GetLatestEvent(oldID).Changes)
	assert.Equal(t, []api.EventChange{{Field: "tagUid", NewValue: new(tagUID)}}, org.GetLatestEvent(newID).Changes)
}

func TestManagerCannotRebindTagFromOutsideBranch(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	bindTag(org, api.TargetTypeItem, org.CreateItem(apitest.Object{"unitId": org.DepartmentBID}))
	rebind := org.NewMutation("tag.bind", org.CreateItem(nil), apitest.Object{"targetType": "item", "tagUid": tagUID, "rebind": true})

	assert.Nil(t, org.AddManager(org.DepartmentAID).RequireRefusal(rebind, api.ErrorCodeTagInUse).RelatedRecord)
}

func TestLowerCaseTagIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	bind := org.NewMutation("tag.bind", org.CreateItem(nil), apitest.Object{"targetType": "item", "tagUid": strings.ToLower(tagUID)})

	org.RequireFieldError(bind, "tagUid", api.FieldErrorCodeInvalid)
}

func TestUnbindRemovesTag(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	bindTag(org, api.TargetTypeItem, itemID)

	org.Apply("tag.unbind", itemID, apitest.Object{"targetType": "item", "tagUid": tagUID})

	assert.Nil(t, org.GetItem(itemID).TagUID)
}

func TestUnbindOfReplacedTagKeepsNewTag(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	bindTag(org, api.TargetTypeItem, itemID)

	org.Apply("tag.unbind", itemID, apitest.Object{"targetType": "item", "tagUid": "0A0B0C0D"})

	assert.Equal(t, new(tagUID), org.GetItem(itemID).TagUID)
}

func TestDeletedItemFreesItsTag(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	bindTag(org, api.TargetTypeItem, itemID)

	org.Edit("item.delete", itemID, nil)

	getTag(org.Device).RequireStatus(http.StatusNotFound)
}
