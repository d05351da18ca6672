package imports_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
)

const (
	systemHeaders = "Holdfast record," + requiredHeaders + ",Category,Fall system,Installation date,NFC tag,Status,Open defects,Retired on,Expiry"
	// systemRow and componentRow lack the last five cells.
	systemRow    = "Fall system,,,,,Rigid rail,Roof line,2027-01-01,"
	componentRow = "Item,1,K,Oval,2020,Connector,Roof line,,"
	kitHeaders   = requiredHeaders + ",Kit,Holder,Result"
)

type errorCodesByLine = map[int]api.ImportErrorCode

func TestSkippedUnsafeComponentKeepsItsSystemFromImporting(t *testing.T) {
	f := startFixture(t)

	for _, cells := range []string{"Out of service,,,", ",Cracked,,", "Retired,,,", ",,2026-05-01,", ",,,2026-01-01", "Monitor,,,"} {
		content := joinLines(systemHeaders, systemRow+",,,,", componentRow+",,,,", "Item,2,K,Oval,someday,Connector,Roof line,,,"+cells)

		assert.Equal(t, errorCodesByLine{2: "unsafeRowSkipped", 3: "unsafeRowSkipped", 4: "invalidDate"},
			getErrorCodesByLine(f.previewItems(content, nil)), cells)
		assert.Equal(t, api.ImportCounts{FailedCount: 3}, f.importItems(content, nil), cells)
	}
}

func TestSkippedUsableComponentLetsItsSystemImport(t *testing.T) {
	f := startFixture(t)

	counts := f.importItems(joinLines(systemHeaders, systemRow+",,,,", "Item,2,K,Oval,someday,Connector,Roof line,,,In service,,,"), nil)

	assert.Equal(t, api.ImportCounts{NewCount: 1, FailedCount: 1}, counts)
}

func TestSkippedRecalledComponentKeepsItsSystemFromImporting(t *testing.T) {
	f := startFixture(t)
	f.Create("recall.create", object{"manufacturer": "K", "model": "Oval", "manufacturedFrom": "2020-01-01", "manufacturedTo": "2020-12-31"})

	// A date that cannot be read may be in the recall's range.
	for _, manufacturedOn := range []string{"2020", "someday"} {
		content := joinLines(systemHeaders, systemRow+",,,,", "Item,2,K,Oval,"+manufacturedOn+",Connector,Roof line,,no tag,,,,")

		assert.Equal(t, api.ImportCounts{FailedCount: 2}, f.importItems(content, nil), manufacturedOn)
	}
}

func TestSkippedComponentOutsideARecallLetsItsSystemImport(t *testing.T) {
	f := startFixture(t)
	f.Create("recall.create", object{"manufacturer": "K", "model": "Oval", "manufacturedFrom": "2019-01-01", "manufacturedTo": "2019-12-31"})

	counts := f.importItems(joinLines(systemHeaders, systemRow+",,,,", componentRow+"no tag,,,,"), nil)

	assert.Equal(t, api.ImportCounts{NewCount: 1, FailedCount: 1}, counts)
}

func TestSkippedComponentThatWasDeletedWithADefectKeepsItsSystemFromImporting(t *testing.T) {
	f := startFixture(t)
	f.importItems(joinLines(requiredHeaders, "1,K,Oval,2020"), nil)
	itemID := f.findItem("1").ID
	f.Apply("item.quarantine", itemID, object{"reason": "fallArrest"})
	f.Edit("item.delete", itemID, nil)

	counts := f.importItems(joinLines(systemHeaders, systemRow+",,,,", componentRow+"no tag,,,,"), nil)

	assert.Equal(t, api.ImportCounts{FailedCount: 2}, counts)
}

func TestUnsafeComponentKeepsItsOwnErrorWhenItsSystemIsRefused(t *testing.T) {
	f := startFixture(t)

	preview := f.previewItems(joinLines(systemHeaders, systemRow+",,,,", componentRow+"no tag,,Cracked,,"), nil)

	assert.Equal(t, errorCodesByLine{2: "unsafeRowSkipped", 3: "invalid"}, getErrorCodesByLine(preview))
}

func TestUnsafeComponentWithAWrongUnitKeepsItsSystemFromImporting(t *testing.T) {
	f := startFixture(t)

	preview := f.previewItems(joinLines(systemHeaders+",Unit", systemRow+",,,,,Roofs", componentRow+",,Cracked,,,Rofs"), nil)

	assert.Equal(t, errorCodesByLine{2: "unsafeRowSkipped", 3: "unknownFallSystem"}, getErrorCodesByLine(preview))
}

func TestCorrectedFailedRowsImportTheSystemWithItsUnsafeComponent(t *testing.T) {
	f := startFixture(t)
	content := joinLines(systemHeaders, systemRow+",Out of service,,,", componentRow+"no tag,Out of service,Cracked,,")
	id := f.Import(api.ImportKindItems, content, f.buildOptions(nil)).ID

	_, fixedContent := editDownload(f, "/imports/"+id+"/failed-rows", map[string]string{"K3": ""})

	assert.Equal(t, api.ImportCounts{NewCount: 2, OutOfServiceCount: 1}, f.importItems(fixedContent, nil))
}

func TestComponentDoesNotJoinAStoredSystemWhoseUnsafeRowIsRefused(t *testing.T) {
	f := startFixture(t)
	f.importItems(joinLines(systemHeaders, systemRow+",,,,"), nil)

	preview := f.previewItems(joinLines(systemHeaders, systemRow+",Out of service,Frayed,,", componentRow+",Out of service,,,"), nil)

	assert.Equal(t, errorCodesByLine{2: "existsInService", 3: "unsafeRowSkipped"}, getErrorCodesByLine(preview))
}

func TestSystemThatIsRepeatedAsUnsafeImportsOutOfService(t *testing.T) {
	f := startFixture(t)

	counts := f.importItems(joinLines(systemHeaders, systemRow+",,,,", systemRow+",,Frayed,,"), nil)

	assert.Equal(t, api.ImportCounts{NewCount: 1, OutOfServiceCount: 1, FailedCount: 1}, counts)
}

func TestRetiredComponentDoesNotHideTheStatusOfItsSystem(t *testing.T) {
	f := startFixture(t)

	counts := f.importItems(joinLines(systemHeaders, systemRow+",Out of service,,,", componentRow+",Retired,,2026-05-01,"), nil)

	assert.Equal(t, api.ImportCounts{NewCount: 2, OutOfServiceCount: 1}, counts)
}

func TestSkippedUnsafeMemberRefusesOnlyTheKitOfItsHolder(t *testing.T) {
	f := startFixture(t)

	preview := f.previewItems(joinLines(kitHeaders, "1,K,Oval,2020,Rope kit,Bo Neri,Pass", "2,K,Oval,2020,Rope kit,Cy Blu,Pass",
		"3,K,Oval,someday,Rope kit,NERI Bo,Fail"), nil)

	assert.Equal(t, errorCodesByLine{2: "unsafeRowSkipped", 4: "invalidDate"}, getErrorCodesByLine(preview))
}

func TestSkippedMemberWhoseDatesMakeItOverdueKeepsItsKitFromImporting(t *testing.T) {
	f := startFixture(t)

	for _, cells := range []string{"2021-01-01,,", ",2026-01-01,", ",,5 years"} {
		content := joinLines(requiredHeaders+",Kit,Last inspection,Next due,Service life", "1,K,Oval,2020,Rope kit,,,", "2,,Oval,2020,Rope kit,"+cells)

		assert.Equal(t, api.ImportCounts{FailedCount: 2}, f.previewItems(content, nil).Counts, cells)
	}
}

func TestValidUnsafeMemberImportsBesideASkippedOne(t *testing.T) {
	f := startFixture(t)

	counts := f.importItems(joinLines(kitHeaders, "1,K,Oval,2020,Rope kit,,Fail", "2,K,Oval,someday,Rope kit,,Fail"), nil)

	assert.Equal(t, api.ImportCounts{NewCount: 1, OutOfServiceCount: 1, FailedCount: 1}, counts)
}

func TestUnsafeMemberThatIsSkippedInALaterTransactionKeepsItsKitFromImporting(t *testing.T) {
	f := startFixture(t)
	lines := []string{kitHeaders, "first,K,Oval,2020,Rope kit,,Pass"}
	for index := range 1000 {
		lines = append(lines, fmt.Sprintf("%d,K,Oval,2020,,,Pass", index))
	}

	f.importItems(joinLines(append(lines, "last,K,Oval,someday,Rope kit,,Fail")...), nil)

	assert.Zero(t, f.countRows("kits"))
}

func TestUnsafeMemberThatFailsBecauseOfARefusedRowKeepsItsKitFromImporting(t *testing.T) {
	f := startFixture(t)

	// Only the first row has the name of the worker with code 7.
	counts := f.importItems(joinLines(kitHeaders+",Employee code", "1,K,Oval,2020,Rope kit,Bo Neri,Pass,7", "2,K,Oval,someday,Rope kit,,Fail,",
		"3,K,Oval,2020,Roof kit,,Pass,", "4,K,Oval,2020,Roof kit,,Fail,7"), nil)

	assert.Equal(t, api.ImportCounts{FailedCount: 4}, counts)
}

func TestUnsafeMemberThatIsStoredOutsideItsKitKeepsTheKitFromImporting(t *testing.T) {
	f := startFixture(t)
	f.importItems(joinLines(kitHeaders, "1,K,Oval,2020,,,Fail"), nil)

	counts := f.importItems(joinLines(kitHeaders, "1,K,Oval,2020,Rope kit,,Fail", "2,K,Oval,2020,Rope kit,,Pass"), nil)

	assert.Equal(t, api.ImportCounts{ExistingCount: 1, FailedCount: 1}, counts)
}

func TestUnsafeMemberThatIsStoredInItsKitLetsAnotherJoin(t *testing.T) {
	f := startFixture(t)
	f.importItems(joinLines(kitHeaders, "1,K,Oval,2020,Rope kit,,Fail"), nil)

	counts := f.importItems(joinLines(kitHeaders, "1,K,Oval,2020,Rope kit,,Fail", "2,K,Oval,2020,Rope kit,,Pass"), nil)

	assert.Equal(t, api.ImportCounts{ExistingCount: 1, NewCount: 1}, counts)
}

func TestDuplicatePastItsServiceLifePutsTheFirstRowOutOfService(t *testing.T) {
	f := startFixture(t)

	for _, cells := range []string{"2026-01-01,,,", ",5 years,,", ",,50,51"} {
		content := joinLines(requiredHeaders+",Expiry,Service life,Wash limit,Washes", "1,K,Oval,2020,,,,", "1,K,Oval,2020,"+cells)

		assert.Equal(t, 1, f.previewItems(content, nil).Counts.OutOfServiceCount, cells)
	}
}

func TestUnsafeRowOfAUsableStoredItemSaysSoBeforeAnyOtherError(t *testing.T) {
	f := startFixture(t)
	f.importItems(joinLines(requiredHeaders, "1,K,Oval,2020"), nil)

	for _, cells := range []string{"someday,Fail,,", "2020,Expired,,", "2020,,2026-01-01,", "2020,,,2026-01-01"} {
		preview := f.previewItems(joinLines(requiredHeaders+",Result,Expiry,Next due", "1,K,Oval,"+cells), nil)

		assert.Equal(t, errorCodesByLine{2: "existsInService"}, getErrorCodesByLine(preview), cells)
	}
}

func TestOverdueRowOfAStoredItemIsNoErrorAfterALaterInspection(t *testing.T) {
	f := startFixture(t)
	content := joinLines(requiredHeaders+",Last inspection,Status", "1,K,Oval,2020,2021-01-01,Overdue")
	f.importItems(content, nil)

	f.InspectItem(f.findItem("1").ID, api.VerdictFit, nil)

	assert.Equal(t, api.ImportCounts{ExistingCount: 1}, f.previewItems(content, nil).Counts)
}

func TestMessagesNameTheSkippedLineAndWarnAgainstItsKit(t *testing.T) {
	f := startFixture(t)
	content := joinLines(kitHeaders, "1,K,Oval,2020,Rope kit,,Pass", "2,K,Oval,someday,Rope kit,,Fail")

	for language, expectedTexts := range map[string][]string{"en": {"because of line 3", "do not use it"}, "it": {"della riga 3", "non usarlo"}} {
		rowErrors := f.previewItems(content, object{"language": language}).Errors

		require.Len(t, rowErrors, 2)
		assert.Contains(t, rowErrors[0].Message, expectedTexts[0])
		assert.Contains(t, rowErrors[1].Message, expectedTexts[1])
	}
}
