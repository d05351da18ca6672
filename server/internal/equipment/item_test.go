package equipment_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func TestAcceptanceCheck3ItemIsDueOneIntervalAfterFirstUse(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	item := org.GetItem(org.CreateItem(apitest.Object{"firstUseOn": "2027-01-01", "intervalMonths": 12}))

	assert.Equal(t, "2028-01-01", item.NextDueOn)
	assert.Empty(t, item.OpenDefects)
}

func TestEveryEditableFieldReachesReplica(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	payload := org.BuildItem(apitest.Object{
		"serial": "000123", "batchNumber": "L7", "purchasedOn": "2020-07-01", "priorInspectedOn": "2027-02-01", "serviceLifeYears": 10,
		"expiresOn": "2030-06-01", "washLimit": 50, "notes": "\"Niccolò\" <b>'; --\n", "photoRef": uuid.NewString(),
		"documents": []apitest.Object{{"name": "Manual", "fileRef": uuid.NewString()}},
	})

	record := apitest.GetRecord[map[string]json.RawMessage](org.Device, org.Create("item.create", payload))

	for field, value := range payload {
		expected, err := json.Marshal(value)
		require.NoError(t, err)
		assert.JSONEq(t, string(expected), string(record[field]), field)
	}
}

func TestInvalidItemFieldIsNamed(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	for _, test := range []struct {
		field        string
		value        any
		expectedRule api.FieldErrorCode
	}{
		{"serial", "  ", api.FieldErrorCodeRequired},
		{"serial", strings.Repeat("x", 101), api.FieldErrorCodeTooLong},
		{"intervalMonths", 0, api.FieldErrorCodeOutOfRange},
		{"intervalMonths", 61, api.FieldErrorCodeOutOfRange},
		{"type", "rope", api.FieldErrorCodeInvalid},
		{"manufacturedOn", "2026-02-30", api.FieldErrorCodeInvalid},
		{"manufacturedOn", "2027-03-11", api.FieldErrorCodeFutureDate},
		{"firstUseOn", "2027-03-11", api.FieldErrorCodeFutureDate},
		{"purchasedOn", "2027-03-11", api.FieldErrorCodeFutureDate},
		{"priorInspectedOn", "2027-03-11", api.FieldErrorCodeFutureDate},
		{"firstUseOn", "2020-05-31", api.FieldErrorCodeBeforeManufacture},
		{"expiresOn", "2020-06-01", api.FieldErrorCodeNotAfterManufacture},
		{"nextDueOn", "2040-01-01", api.FieldErrorCodeUnknownField},
	} {
		t.Run(test.field+" "+string(test.expectedRule), func(t *testing.T) {
			creation := org.NewCreation("item.create", org.BuildItem(apitest.Object{test.field: test.value}))
			org.WithTest(t).RequireFieldError(creation, test.field, test.expectedRule)
		})
	}
}

func TestDuplicateSerialNamesExistingItem(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	existingID := org.CreateItem(apitest.Object{"serial": "ab-1"})

	detail := org.RequireRefusal(org.NewCreation("item.create", org.BuildItem(apitest.Object{"serial": " AB-1 "})), api.ErrorCodeDuplicateSerial)

	assert.Equal(t, existingID, detail.RelatedRecord.ID)
	assert.NotNil(t, detail.ServerRecord)
}

func TestDuplicateSerialOutsideBranchIsNotNamed(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.CreateItem(apitest.Object{"serial": "A1", "unitId": org.DepartmentBID})
	creation := org.NewCreation("item.create", org.BuildItem(apitest.Object{"serial": "A1"}))

	detail := org.AddManager(org.DepartmentAID).RequireRefusal(creation, api.ErrorCodeDuplicateSerial)

	assert.Nil(t, detail.RelatedRecord)
	assert.Nil(t, detail.ServerRecord)
}

func TestUpdateToExistingSerialIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.CreateItem(apitest.Object{"serial": "A1"})

	org.RequireRefusal(org.NewEdit("item.update", org.CreateItem(nil), apitest.Object{"serial": "A1"}), api.ErrorCodeDuplicateSerial)
}

func TestShorterIntervalMovesDueDate(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	org.Edit("item.update", itemID, apitest.Object{"intervalMonths": 6})

	assert.Equal(t, "2027-07-01", org.GetItem(itemID).NextDueOn)
}

func TestNullClearsFieldAndAbsentKeepsIt(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"notes": "Spare", "batchNumber": "L7"})

	org.Edit("item.update", itemID, apitest.Object{"notes": nil})

	item := org.GetItem(itemID)
	assert.Nil(t, item.Notes)
	assert.Equal(t, new("L7"), item.BatchNumber)
}

func TestNullCannotClearRequiredField(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.RequireFieldError(org.NewEdit("item.update", org.CreateItem(nil), apitest.Object{"serial": nil}), "serial", api.FieldErrorCodeRequired)
}

func TestUpdateWithFieldNameInOtherCaseIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	edit := org.NewEdit("item.update", org.CreateItem(nil), apitest.Object{"unitid": org.DepartmentBID, "notes": "Moved"})

	org.AddManager(org.DepartmentAID).RequireFieldError(edit, "unitid", api.FieldErrorCodeUnknownField)
}

func TestUpdateWithCurrentValuesKeepsVersion(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	org.Edit("item.update", itemID, apitest.Object{"model": "Avao", "documents": []apitest.Object{}})

	assert.Equal(t, 1, org.GetItem(itemID).Version)
}

func TestEditEventListsOldAndNewValues(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	org.Edit("item.update", itemID, apitest.Object{"intervalMonths": 6, "documents": []apitest.Object{{"name": "Manual", "fileRef": uuid.NewString()}}})

	assert.Equal(t, []api.EventChange{
		{Field: "documents", NewValue: new("Manual")},
		{Field: "intervalMonths", OldValue: new("12"), NewValue: new("6")},
	}, org.GetLatestEvent(itemID).Changes)
}

func TestAttachedDocumentIsReadableOnlyInItemsBranch(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	fileRef := uuid.NewString()
	org.Upload(org.CompanyID, fileRef, []byte("%PDF-1.7\n")).RequireStatus(http.StatusCreated)

	org.CreateItem(apitest.Object{"documents": []apitest.Object{{"name": "Manual", "fileRef": fileRef}}})

	org.AddManager(org.DepartmentAID).Get("/files/" + fileRef).RequireStatus(http.StatusOK)
	org.AddManager(org.DepartmentBID).Get("/files/" + fileRef).RequireStatus(http.StatusForbidden)
}

func TestInspectedItemCannotBeDeleted(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.InspectItem(itemID, api.VerdictFit, nil)

	org.RequireRefusal(org.NewEdit("item.delete", itemID, nil), api.ErrorCodeHasInspections)
}

func TestRetiredItemLosesHolderAndKitAndKeepsTag(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	kitID := org.CreateKit(itemID, org.CreateItem(nil))
	bindTag(org, api.TargetTypeItem, itemID)
	org.Apply("kit.assign", kitID, apitest.Object{"workerId": org.CreateWorker(org.DepartmentAID)})

	org.Apply("item.retire", itemID, apitest.Object{"reason": "damage"})

	item := org.GetItem(itemID)
	assert.Equal(t, new(apitest.Today), item.RetiredOn)
	assert.Equal(t, new(tagUID), item.TagUID)
	assert.Nil(t, item.HolderWorkerID)
	assert.Nil(t, item.KitID)
	assert.NotContains(t, org.GetKit(kitID).MemberIds, itemID)
}

func TestQuarantineOpensDefectWithMutationID(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	mutationID := org.Apply("item.quarantine", itemID, apitest.Object{"reason": "fallArrest", "note": "Fall of 2 m"})

	expected := api.Defect{ID: mutationID, Kind: api.DefectKindFallArrest, At: apitest.StartTime, Note: new("Fall of 2 m")}
	assert.Equal(t, []api.Defect{expected}, org.GetItem(itemID).OpenDefects)
}

func TestQuarantinePhotoIsReadableFromTimeline(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID, photoRef := org.CreateItem(nil), uuid.NewString()
	org.Upload(org.CompanyID, photoRef, []byte("\x89PNG\r\n\x1a\n")).RequireStatus(http.StatusCreated)

	org.Apply("item.quarantine", itemID, apitest.Object{"reason": "damage", "photoRef": photoRef})

	inspector := org.AddInspector()
	inspector.Get("/files/" + *inspector.GetLatestEvent(itemID).PhotoRef).RequireStatus(http.StatusOK)
}

func TestRepairClosesNoDefect(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.Apply("item.quarantine", itemID, apitest.Object{"reason": "damage"})

	org.Apply("item.service", itemID, apitest.Object{"reason": "repair"})

	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}

func TestOnlyWashRaisesWashCount(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"type": "workwear"})

	org.Apply("item.service", itemID, apitest.Object{"reason": "wash"})
	org.Apply("item.service", itemID, apitest.Object{"reason": "repair"})

	assert.Equal(t, 1, org.GetItem(itemID).WashCount)
}

func TestRetiredItemCannotBeServiced(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.Apply("item.retire", itemID, apitest.Object{"reason": "other"})

	org.RequireRefusal(org.NewMutation("item.service", itemID, apitest.Object{"reason": "repair"}), api.ErrorCodeRetired)
}
