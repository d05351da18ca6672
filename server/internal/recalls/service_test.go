package recalls_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

var serialRecall = apitest.Object{"manufacturer": "PETZL", "model": "avao", "serialFrom": "K-0098", "serialTo": "K-0147"}

func TestRecallQuarantinesOnlyItemsInSerialRange(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	affectedID := org.CreateItem(apitest.Object{"serial": "K-0100"})
	unaffectedIDs := []string{
		org.CreateItem(apitest.Object{"serial": "K-0148"}), org.CreateItem(apitest.Object{"serial": "K-0100", "model": "Avao Bod"}), org.CreateItem(apitest.Object{"serial": "100"}),
	}

	recallID := org.Create("recall.create", serialRecall)

	assert.Equal(t, []api.Defect{{ID: recallID, Kind: api.DefectKindRecall, At: apitest.StartTime}}, org.GetItem(affectedID).OpenDefects)
	for _, itemID := range unaffectedIDs {
		assert.Empty(t, org.GetItem(itemID).OpenDefects)
	}
}

func TestRecallQuarantinesOnlyItemsInDateRange(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	affectedID, unaffectedID := org.CreateItem(apitest.Object{"manufacturedOn": "2021-09-30"}), org.CreateItem(apitest.Object{"manufacturedOn": "2021-10-01"})

	org.Create("recall.create", apitest.Object{"manufacturer": "Petzl", "model": "Avao", "manufacturedFrom": "2021-01-01", "manufacturedTo": "2021-09-30"})

	assert.Len(t, org.GetItem(affectedID).OpenDefects, 1)
	assert.Empty(t, org.GetItem(unaffectedID).OpenDefects)
}

func TestRecallKeepsAnItemsEarlierDefects(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"serial": "K-0100"})
	damageID := org.Apply("item.quarantine", itemID, apitest.Object{"reason": "damage"})
	note := `Stop use: "gate" <opens>`

	recallID := org.Create("recall.create", apitest.Merge(serialRecall, apitest.Object{"note": note}))

	assert.Equal(t, []api.Defect{
		{ID: damageID, Kind: api.DefectKindDamage, At: apitest.StartTime},
		{ID: recallID, Kind: api.DefectKindRecall, At: apitest.StartTime, Note: &note},
	}, org.GetItem(itemID).OpenDefects)
}

func TestRecallSkipsARetiredItem(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"serial": "K-0100"})
	org.Apply("item.retire", itemID, apitest.Object{"reason": "other"})

	org.Create("recall.create", serialRecall)

	assert.Empty(t, org.GetItem(itemID).OpenDefects)
}

func TestRecallEventNamesTheItemAndItsUnit(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"serial": "K-0100"})

	org.Create("recall.create", serialRecall)

	event := org.GetLatestEvent(itemID)
	assert.Equal(t, api.EventKindQuarantined, event.Kind)
	assert.Equal(t, "Petzl Avao · K-0100", event.TargetLabel)
	assert.Equal(t, org.GetItem(itemID).UnitID, apitest.Query[string](org.Server, "SELECT unit_id FROM events WHERE id = ?", event.ID))
}

func TestLargeRecallPublishesEveryItemWithItsDefectAndEvent(t *testing.T) {
	t.Parallel()
	const itemCount = 501
	org := apitest.StartOrganization(t)
	content := []byte("Serial,Make,Model,DOM\n")
	for index := range itemCount {
		content = fmt.Appendf(content, "S-%d,Petzl,Avao,2024\n", index)
	}
	progress := org.Import(api.ImportKindItems, content, apitest.Object{"defaultUnitId": org.DepartmentAID, "defaultCategory": "harness"})
	require.Equal(t, itemCount, progress.Counts.NewCount)

	org.Create("recall.create", apitest.Object{"manufacturer": "Petzl", "model": "Avao"})

	for _, query := range []string{
		"SELECT count(DISTINCT sequence) FROM items WHERE json_array_length(open_defects) = 1 AND sequence > (SELECT sequence FROM recalls)",
		"SELECT count(*) FROM defects",
		"SELECT count(*) FROM events WHERE kind = 'quarantined'",
	} {
		assert.Equal(t, itemCount, apitest.Query[int](org.Server, query), query)
	}
}

func TestRecallLeavesItemsOfAnotherCompany(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"serial": "K-0100"})

	org.Server.CreateOrganization().Create("recall.create", serialRecall)

	assert.Empty(t, org.GetItem(itemID).OpenDefects)
}

func TestItemAddedAfterRecallIsQuarantined(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.Create("recall.create", serialRecall)

	itemID := org.AddManager(org.DepartmentAID).Create("item.create", org.BuildItem(apitest.Object{"serial": "K-0100"}))

	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}

func TestItemEditedIntoRecallIsQuarantined(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.Create("recall.create", serialRecall)
	itemID := org.CreateItem(apitest.Object{"serial": "K-1000"})

	org.Edit("item.update", itemID, apitest.Object{"serial": "K-0100"})

	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}

func TestItemRestoredAfterRecallIsQuarantined(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"serial": "K-0100"})
	org.Edit("item.delete", itemID, nil)
	org.Create("recall.create", serialRecall)

	org.InspectItem(itemID, api.VerdictFit, nil)

	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}

func TestClearedItemStaysClearAfterUnrelatedEdit(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"serial": "K-0100"})
	recallID := org.Create("recall.create", serialRecall)
	org.InspectItem(itemID, api.VerdictFit, apitest.Object{"clearedDefectIds": []string{recallID}, "note": "Buckle replaced"})

	org.Edit("item.update", itemID, apitest.Object{"notes": "Spare"})

	assert.Empty(t, org.GetItem(itemID).OpenDefects)
}

func TestDeletedRecallKeepsDefectsAndFlagsNoNewItem(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	affectedID := org.CreateItem(apitest.Object{"serial": "K-0100"})

	org.Apply("recall.delete", org.Create("recall.create", serialRecall), nil)

	assert.Len(t, org.GetItem(affectedID).OpenDefects, 1)
	assert.Empty(t, org.GetItem(org.CreateItem(apitest.Object{"serial": "K-0101"})).OpenDefects)
}

func TestInvalidSerialRangeIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	for expectedRule, serialTo := range map[api.FieldErrorCode]any{
		api.FieldErrorCodeReversedRange: "K-0097", api.FieldErrorCodeInvalid: "147", api.FieldErrorCodeRequired: nil,
	} {
		org.RequireFieldError(org.NewCreation("recall.create", apitest.Merge(serialRecall, apitest.Object{"serialTo": serialTo})), "serialTo", expectedRule)
	}
}

func TestExcludedItemIsListedOnce(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"serial": "100"})
	recallID := org.Create("recall.create", serialRecall)

	org.Apply("recall.excludeItem", recallID, apitest.Object{"itemId": itemID})
	org.Apply("recall.excludeItem", recallID, apitest.Object{"itemId": itemID})

	assert.Equal(t, []string{itemID}, org.PullPage().Records.Recalls[0].ExcludedItemIds)
}

func TestExcludingAnAffectedItemKeepsItsDefect(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"serial": "K-0100"})

	org.Apply("recall.excludeItem", org.Create("recall.create", serialRecall), apitest.Object{"itemId": itemID})

	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}

func TestQuarantineForARecallListsTheItemOnceAsConfirmed(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"serial": "100"})
	payload := apitest.Object{"reason": "recall", "recallId": org.Create("recall.create", serialRecall)}

	org.Apply("item.quarantine", itemID, payload)
	org.Apply("item.quarantine", itemID, payload)

	assert.Equal(t, []string{itemID}, org.PullPage().Records.Recalls[0].ConfirmedItemIds)
}

func TestQuarantineForADeletedRecallIsAccepted(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"serial": "100"})
	recallID := org.Create("recall.create", serialRecall)
	org.Apply("recall.delete", recallID, nil)

	org.Apply("item.quarantine", itemID, apitest.Object{"reason": "recall", "recallId": recallID})

	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}
