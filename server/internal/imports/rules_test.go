package imports_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func TestResultThatIsNotUnderstoodIsARowError(t *testing.T) {
	f := startFixture(t)

	preview := f.previewItems(joinLines(requiredHeaders+",Result", "1,K,Oval,2020,Monitor", "2,K,Oval,2020,No", "3,K,Oval,2020,OK?", "4,K,Oval,2020,✗"), nil)

	assert.Equal(t, map[int]api.ImportErrorCode{2: "unknownResult", 3: "unknownResult", 4: "unknownResult", 5: "unknownResult"}, getErrorCodesByLine(preview))
}

func TestTheWorseOfResultAndStatusDecides(t *testing.T) {
	f := startFixture(t)

	f.importItems(joinLines(requiredHeaders+",Result,Status", "1,K,Oval,2020,Pass,Quarantined", "2,K,Oval,2020,Pass,Scrapped"), nil)

	assert.Len(t, f.findItem("1").OpenDefects, 1)
	assert.Equal(t, new(apitest.Today), f.findItem("2").RetiredOn)
}

func TestPassWithAMarkOtherThanATickIsARowError(t *testing.T) {
	f := startFixture(t)

	preview := f.previewItems(joinLines(requiredHeaders+",Result", "1,K,Oval,2020,✗ OK", "2,K,Oval,2020,☐ Pass", "3,K,Oval,2020,✓ OK", "4,K,Oval,2020,i.O."), nil)

	assert.Equal(t, map[int]api.ImportErrorCode{2: "unknownResult", 3: "unknownResult"}, getErrorCodesByLine(preview))
}

func TestDuplicateThatIsNotAPassPutsTheFirstRowOutOfService(t *testing.T) {
	f := startFixture(t)

	for _, duplicateCells := range []string{"Fail,,", "Expired,,", ",2026-05-01,", ",,Cut strap"} {
		content := joinLines(requiredHeaders+",Result,Retired on,Open defects", "1,K,Oval,2020,Pass,,", "1,K,Oval,2020,"+duplicateCells)

		assert.Equal(t, 1, f.previewItems(content, nil).Counts.OutOfServiceCount, duplicateCells)
	}
}

func TestFailureThatIsNotOlderThanTheStoredInspectionIsARowError(t *testing.T) {
	f := startFixture(t)
	f.InspectItem(f.CreateItem(object{"serial": "1"}), api.VerdictFit, object{"doneOn": "2027-02-01T09:00:00Z"})

	for _, cells := range []string{",Fail,", "2027-01-15,Pass,2027-03-01", "2027-01-15,Scrapped,"} {
		preview := f.previewItems(joinLines(requiredHeaders+",Last inspection,Result,Retired on", "1,Petzl,Avao,2020,"+cells), nil)

		assert.Equal(t, map[int]api.ImportErrorCode{2: "existsInService"}, getErrorCodesByLine(preview), cells)
	}
}

func TestFailedResultOfAUsableStoredItemIsARowErrorUntilALaterInspection(t *testing.T) {
	f := startFixture(t)
	itemID := f.CreateItem(object{"serial": "1"})
	content := joinLines(requiredHeaders+",Last inspection,Result", "1,Petzl,Avao,2020,2027-02-01,Fail")
	assert.Equal(t, map[int]api.ImportErrorCode{2: "existsInService"}, getErrorCodesByLine(f.previewItems(content, nil)))

	f.InspectItem(itemID, api.VerdictFit, nil)

	assert.Equal(t, api.ImportCounts{ExistingCount: 1}, f.previewItems(content, nil).Counts)
}

func TestStoredRecallPutsMatchingItemsOutOfService(t *testing.T) {
	f := startFixture(t)
	recallID := f.Create("recall.create", object{"manufacturer": "kestrel", "model": "oval", "serialFrom": "S-1", "serialTo": "S-2"})

	counts := f.importItems(buildRegister(4), nil)

	assert.Equal(t, api.ImportCounts{NewCount: 4, OutOfServiceCount: 2}, counts)
	assert.Equal(t, recallID, f.findItem("S-2").OpenDefects[0].ID)
}

func TestRecallMatchesAModelWrittenWithANoBreakSpace(t *testing.T) {
	f := startFixture(t)
	f.Create("recall.create", object{"manufacturer": "K", "model": "Cima 3"})

	assert.Equal(t, 1, f.previewItems(joinLines(requiredHeaders, "1,K,Cima\u00a03,2020"), nil).Counts.OutOfServiceCount)
}

func TestSpellingsOfAUnitNameGiveOneUnit(t *testing.T) {
	f := startFixture(t)

	preview := f.previewItems(joinLines(requiredHeaders+",Unit", "1,K,Oval,2020,Roof team", "2,K,Oval,2020,ROOF  TEAM.", "3,K,Oval,2020,Ｒoof team"), nil)

	assert.Equal(t, []string{"Roof team"}, preview.NewUnits.Names)
}

func TestFitInspectionClosesAnImportedDefectAndItsVoidReopensIt(t *testing.T) {
	f := startFixture(t)
	f.importItems(joinLines(requiredHeaders+",Result", "1,K,Oval,2020,Fail"), nil)
	item := f.findItem("1")

	inspectionID := f.InspectItem(item.ID, api.VerdictFit, object{"clearedDefectIds": []string{item.OpenDefects[0].ID}})
	assert.Empty(t, f.findItem("1").OpenDefects)
	f.Apply("inspection.void", inspectionID, object{"reason": "Wrong item"})

	assert.Equal(t, item.OpenDefects, f.findItem("1").OpenDefects)
}

func TestItemIsNeverDueInALaterMonthThanTheFileSays(t *testing.T) {
	f := startFixture(t)

	counts := f.importItems(joinLines(requiredHeaders+",Last inspection,Next due,Interval,Status",
		"six months,K,Oval,2020,2026-08-20,2027-02-20,,",
		"no history,K,Oval,2020,,2027-01-15,,",
		"contradiction,K,Oval,2020,2026-08-20,2027-02-20,12 months,",
		"no dates,K,Oval,2020,,,,Overdue"), nil)

	assert.Equal(t, "2027-02-20", f.findItem("six months").NextDueOn)
	assert.Equal(t, "2027-01-15", f.findItem("no history").NextDueOn)
	assert.Equal(t, api.ImportCounts{NewCount: 2, FailedCount: 2}, counts)
}

func TestRowWithoutAnIntervalTakesThatOfTheRuleSet(t *testing.T) {
	f := startFixture(t)
	f.Server.Exec("UPDATE companies SET rule_set_key = 'uk@1'")

	f.importItems(joinLines(requiredHeaders+",Category", "1,K,Cima,2020,Harness"), nil)

	assert.Equal(t, 6, f.findItem("1").IntervalMonths)
}

func TestServiceLifeGivesTheExpiryOfARowWithoutOne(t *testing.T) {
	f := startFixture(t)

	f.importItems(joinLines(requiredHeaders+",Service life", "1,K,Oval,03/2015,10 years"), nil)

	assert.Equal(t, new("2025-03-01"), f.findItem("1").ExpiresOn)
}

func TestRulesOfItemCreationApplyToRows(t *testing.T) {
	f := startFixture(t)

	preview := f.previewItems(joinLines(requiredHeaders+",First use,Interval,NFC tag",
		"1,K,Oval,2028,,,", "2,K,Oval,2020,2019,,", "3,K,Oval,2020,,61,", "4,,Oval,2020,,,", "5,K,Oval,2020,,,04:a1:b2:c3", "6,K,Oval,2020,,,04A1B2C3"), nil)

	assert.Equal(t, map[int]api.ImportErrorCode{2: "futureDate", 3: "beforeManufacture", 4: "outOfRange", 5: "required", 7: "tagInUse"},
		getErrorCodesByLine(preview))
}

var kitRegister = joinLines(requiredHeaders+",Department,Assigned to,Kit",
	"1,K,Oval,2020,Site > Roofs,Bo Neri,Rope kit", "2,K,Oval,2020,Site > Roofs,,rope kit", "3,K,Oval,someday,Cellar,Cy Blu,Other kit")

func TestPreviewListsNewUnitsWorkersAndKitsOfValidRowsAndWritesNone(t *testing.T) {
	f := startFixture(t)
	eventCount := f.countRows("events")

	preview := f.previewItems(kitRegister, nil)

	assert.Equal(t, [][]string{{"Site > Roofs"}, {"Bo Neri"}, {"Rope kit"}}, [][]string{preview.NewUnits.Names, preview.NewWorkers.Names, preview.NewKits.Names})
	assert.Equal(t, []int{0, eventCount}, []int{f.countRows("items"), f.countRows("events")})
}

func TestKitAndMembersShareHolderAndUnit(t *testing.T) {
	f := startFixture(t)

	f.importItems(kitRegister, nil)

	first, second := f.findItem("1"), f.findItem("2")
	kit := f.GetKit(*first.KitID)
	require.NotNil(t, kit.HolderWorkerID)
	assert.ElementsMatch(t, []string{first.ID, second.ID}, kit.MemberIds)
	assert.Equal(t, []any{kit.HolderWorkerID, kit.UnitID}, []any{second.HolderWorkerID, second.UnitID})
}

func TestImportWritesTheEventsOfTheEquivalentChanges(t *testing.T) {
	f := startFixture(t)

	f.importItems(kitRegister, nil)

	var kinds []api.EventKind
	for _, event := range f.ListEvents("&targetId=" + f.findItem("1").ID) {
		kinds = append(kinds, event.Kind)
	}
	assert.Equal(t, []api.EventKind{"movedKit", "assigned", "created"}, kinds)
}

func TestItemJoinsAStoredKitAndPhonesReceiveTheKit(t *testing.T) {
	f := startFixture(t)
	kitID := f.CreateKit(f.CreateItem(nil))
	f.Pull()

	f.importItems(joinLines(requiredHeaders+",Kit", "1,K,Oval,2020,ROOF KIT"), nil)

	assert.Len(t, f.GetKit(kitID).MemberIds, 2)
}

func TestHeldItemIsInItsStoredHoldersUnit(t *testing.T) {
	f := startFixture(t)
	workerID := f.CreateWorker(f.DepartmentBID)

	f.importItems(joinLines(requiredHeaders+",Holder", "1,K,Oval,2020,ROSSI Ada"), nil)

	assert.Equal(t, []string{workerID, f.DepartmentBID}, []string{*f.findItem("1").HolderWorkerID, f.findItem("1").UnitID})
}

func TestHolderNameOfTwoWorkersIsARowError(t *testing.T) {
	f := startFixture(t)
	f.CreateWorker(f.SiteID)
	f.CreateWorker(f.DepartmentBID)

	preview := f.previewItems(joinLines(requiredHeaders+",Holder", "1,K,Oval,2020,Ada Rossi"), nil)

	assert.Equal(t, map[int]api.ImportErrorCode{2: "ambiguousName"}, getErrorCodesByLine(preview))
}

func TestManagerImportsOnlyIntoTheirBranch(t *testing.T) {
	f := startFixture(t)
	f.CreateItem(object{"serial": "4", "unitId": f.DepartmentBID})
	content := joinLines(requiredHeaders+",Unit", "1,K,Oval,2020,Dept A", "2,K,Oval,2020,Dept B", "3,K,Oval,2020,Dept A > New", "4,Petzl,Avao,2020,Dept A")

	preview := f.AddManager(f.DepartmentAID).PreviewImport(api.ImportKindItems, content, f.buildOptions(nil))

	assert.Equal(t, map[int]api.ImportErrorCode{3: "unitNotAllowed", 4: "unitNotAllowed", 5: "existsOutsideBranch"}, getErrorCodesByLine(preview))
	assert.Empty(t, preview.ExistingRows)
}

func TestInspectorCannotAssignThroughAnImport(t *testing.T) {
	f := startFixture(t)
	f.CreateWorker(f.DepartmentAID)
	content := joinLines(requiredHeaders+",Holder", "1,K,Oval,2020,Ada Rossi", "2,K,Oval,2020,Bo Neri", "3,K,Oval,2020,")

	preview := f.AddInspector().PreviewImport(api.ImportKindItems, content, f.buildOptions(nil))

	assert.Equal(t, map[int]api.ImportErrorCode{2: "holderNotAllowed", 3: "holderNotAllowed"}, getErrorCodesByLine(preview))
}

func TestRegisterWithRecordTypesRestoresSystemsAndStates(t *testing.T) {
	f := startFixture(t)

	counts := f.importItems(joinLines("Holdfast record,"+requiredHeaders+",Category,Status,Fall system,Installation date,Registered on,Retired on",
		"Item,1,K,'=1+1,2020,Connector,In service,Roof line,,2026-05-01,",
		"Item,2,K,Oval,2020,Casco,Retired,,,2026-05-01,2026-06-01",
		"Fall system,,,,,Rigid rail,Out of service,Roof line,2025-01-01,,"), nil)

	require.Equal(t, api.ImportCounts{NewCount: 3, OutOfServiceCount: 1}, counts)
	component, retired := f.findItem("1"), f.findItem("2")
	assert.Equal(t, []string{"=1+1", "2027-05-01"}, []string{component.Model, component.NextDueOn})
	assert.Len(t, f.GetFallSystem(*component.SystemID).OpenDefects, 1)
	assert.Equal(t, []string{"helmet", "2026-06-01"}, []string{retired.Category, *retired.RetiredOn})
}

func TestExportedStatusOfASystemDoesNotBecomeADefectOfItsComponents(t *testing.T) {
	f := startFixture(t)

	f.importItems(joinLines("Holdfast record,"+requiredHeaders+",Category,Status,Open defects,Fall system,Installation date",
		"Item,1,K,Oval,2020,Connector,Out of service,,Roof line,",
		"Fall system,,,,,Rigid rail,Out of service,Damaged,Roof line,2025-01-01"), nil)

	assert.Empty(t, f.findItem("1").OpenDefects)
	assert.Equal(t, new("Damaged"), f.GetFallSystem(*f.findItem("1").SystemID).OpenDefects[0].Note)
}

func TestWorkersImportOnceByCodeOrByNameAndUnit(t *testing.T) {
	f := startFixture(t)
	f.CreateWorker(f.DepartmentAID)
	content := joinLines("Cognome;Nome;Matricola;Reparto;Attivo", "Rossi;Ada;;Dept A;", "Rossi;Ada;;Dept B;", "Neri;Bo;007;Dept B;No", "Blu;Cy;007;Dept B;")

	assert.Equal(t, api.ImportCounts{NewCount: 2, ExistingCount: 1, FailedCount: 1}, f.Import(api.ImportKindWorkers, content, nil).Counts)
	assert.Equal(t, api.ImportCounts{ExistingCount: 3, FailedCount: 1}, f.Import(api.ImportKindWorkers, content, nil).Counts)
	assert.Equal(t, "Bo Neri", apitest.Query[string](f.Server, "SELECT full_name FROM workers WHERE employee_code = '007' AND NOT active"))
}
