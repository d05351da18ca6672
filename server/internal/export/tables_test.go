package export_test

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
	"holdfast/server/internal/files"
)

var formulaLikeTexts = []string{"+1", "-1", "=1+1", "@SUM(A1)"}

func TestRegisterListsAnItemWithItsUnitHolderAndDates(t *testing.T) {
	org := apitest.StartOrganization(t)
	org.Apply("item.assign", org.CreateItem(object{"serial": "007"}), object{"workerId": org.CreateWorker(org.DepartmentAID)})

	assert.Equal(t, []row{{
		"Holdfast record": "Item", "Serial number": "007", "Manufacturer": "Petzl", "Model": "Avao", "Category": "Full-body harness",
		"Item class": "PPE", "Status": "In service", "Next inspection": "2028-01-01", "Interval (months)": "12",
		"Date of manufacture": "2020-06-01", "First use": "2027-01-01", "Unit": "Site > Dept A", "Assigned to": "Ada Rossi",
		"Registered on": apitest.Today,
	}}, exportRows(t, org.Device, "register", ""))
}

func TestRegisterShowsTheStatusOfRelatedEquipment(t *testing.T) {
	overdue, damage := object{"firstUseOn": "2026-01-01"}, object{"reason": "damage"}
	// The rows are the system or kit, then its items.
	for _, testCase := range []struct {
		name             string
		prepare          func(org *apitest.Organization)
		expectedStatuses []string
	}{
		{"a failed system stops its component", func(org *apitest.Organization) {
			org.Apply("fallSystem.quarantine", org.CreateFallSystem(org.CreateItem(nil)), damage)
		}, []string{"Out of service", "Out of service"}},
		{"an overdue component stops its system and the other components", func(org *apitest.Organization) {
			org.CreateFallSystem(org.CreateItem(overdue), org.CreateItem(nil))
		}, []string{"Overdue", "Overdue", "Overdue"}},
		{"the component of a retired system is out of service", func(org *apitest.Organization) {
			org.Apply("fallSystem.retire", org.CreateFallSystem(org.CreateItem(nil)), damage)
		}, []string{"Retired", "Out of service"}},
		{"a kit shows its worst member and does not change the others", func(org *apitest.Organization) {
			org.CreateKit(org.CreateItem(apitest.Merge(overdue, object{"serial": "A"})), org.CreateItem(object{"serial": "B"}))
		}, []string{"Overdue", "Overdue", "In service"}},
		{"a garment past its wash limit makes its kit overdue", func(org *apitest.Organization) {
			org.CreateKit(org.CreateItem(nil), org.CreateGarment(2, 1))
		}, []string{"Overdue", "In service", "Overdue"}},
		{"one garment's washes do not count against another's limit", func(org *apitest.Organization) {
			org.CreateKit(org.CreateGarment(2, 2), org.CreateGarment(0, 1))
		}, []string{"In service", "In service", "In service"}},
		{"an empty kit has no status", func(org *apitest.Organization) { org.CreateKit() }, []string{""}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			org := apitest.StartOrganization(t)
			testCase.prepare(org)

			assert.Equal(t, testCase.expectedStatuses, listColumn(exportRows(t, org.Device, "register", ""), "Status"))
		})
	}
}

func TestItalianCSVHasItalianHeadersAndSemicolons(t *testing.T) {
	org := apitest.StartOrganization(t)
	org.CreateItem(nil)

	rows := readCSV(t, requestTable(org.Device, "register", "format=csv&language=it").Body, ';')

	assert.Equal(t, []string{"In servizio"}, listColumn(rows, "Stato"))
}

func TestCSVEscapesTextThatLooksLikeAFormula(t *testing.T) {
	org := apitest.StartOrganization(t)
	for _, text := range formulaLikeTexts {
		org.CreateItem(object{"serial": text})
	}

	rows := readCSV(t, requestTable(org.Device, "register", "format=csv&language=en").Body, ',')

	assert.ElementsMatch(t, []string{"'+1", "'-1", "'=1+1", "'@SUM(A1)"}, listColumn(rows, "Serial number"))
}

func TestXLSXStoresTextThatLooksLikeAFormulaAsText(t *testing.T) {
	org := apitest.StartOrganization(t)
	org.CreateItem(object{"serial": "=1+1"})

	content := requestTable(org.Device, "register", "format=xlsx&language=en").Body

	formula, err := openWorkbook(t, content).GetCellFormula("Register", "B2")
	require.NoError(t, err)
	assert.Empty(t, formula)
	assert.Equal(t, []string{"=1+1"}, listColumn(readSheet(t, content, 0), "Serial number"))
}

func TestEveryTableKeepsToTheSelectedUnitsAndTheCallersBranch(t *testing.T) {
	org := apitest.StartOrganization(t)
	org.Server.CreateOrganization().CreateItem(nil)
	stockID := org.CreateStock(5)
	for _, unitID := range []string{org.DepartmentAID, org.DepartmentBID} {
		org.InspectItem(org.CreateItem(object{"unitId": unitID}), api.VerdictFit, nil)
		org.Create("workwearIssue.create", apitest.BuildIssue(org.CreateWorker(unitID), stockID, 1))
	}
	manager := org.AddManager(org.DepartmentAID)

	for _, kind := range []string{"register", "inspections", "workwear", "events"} {
		listUnits := func(device *apitest.Device, filter string) []string {
			return listColumn(exportRows(t, device, kind, filter), "Unit")
		}
		assert.Subset(t, listUnits(org.Device, "unitId="+org.SiteID), []string{"Site > Dept A", "Site > Dept B"}, kind)
		assert.Subset(t, []string{"Site > Dept B"}, listUnits(org.Device, "unitId="+org.DepartmentBID), kind)
		assert.Contains(t, listUnits(manager, ""), "Site > Dept A", kind)
		assert.NotContains(t, listUnits(manager, ""), "Site > Dept B", kind)
	}
	assert.Len(t, exportRows(t, org.Device, "register", ""), 2)
}

func TestPeriodIncludesBothDatesInTheCompanyTimeZone(t *testing.T) {
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	for _, doneOn := range []string{"2027-01-31T22:59:00Z", "2027-01-31T23:00:00Z", "2027-02-28T22:59:00Z", "2027-02-28T23:00:00Z"} {
		org.InspectItem(itemID, api.VerdictFit, object{"doneOn": doneOn})
	}

	rows := exportRows(t, org.Device, "inspections", "fromOn=2027-02-01&toOn=2027-02-28")

	assert.Equal(t, []string{"2027-02-01 00:00", "2027-02-28 23:59"}, listColumn(rows, "Date"))
}

func TestFailedInspectionHasItsFailedPointsAndNoDueDate(t *testing.T) {
	org := apitest.StartOrganization(t)
	org.InspectItem(org.CreateItem(nil), api.VerdictUnfit, object{"note": "Cut"})

	cells := exportRows(t, org.Device, "inspections", "")[0]

	assert.Subset(t, cells, row{"Verdict": "Unfit", "Failed points": "Webbing has no cuts", "Remarks": "Cut"})
	assert.NotContains(t, cells, "Next inspection")
}

func TestVoidInspectionIsMarkedInPlaceOfItsVerdict(t *testing.T) {
	org := apitest.StartOrganization(t)
	org.Apply("inspection.void", org.InspectItem(org.CreateItem(nil), api.VerdictFit, nil), object{"reason": "Wrong item"})

	assert.Subset(t, exportRows(t, org.Device, "inspections", "")[0], row{"Verdict": "VOID", "Reason for voiding": "Wrong item"})
	assert.NotContains(t, listColumn(exportRows(t, org.Device, "events", ""), "Verdict"), "Fit")
}

func TestWorkwearListsTheIssuesOfThePeriodWithWhatIsStillHeld(t *testing.T) {
	org := apitest.StartOrganization(t)
	issue := apitest.BuildIssue(org.CreateWorker(org.DepartmentAID), org.CreateStock(9), 3)
	org.Create("workwearIssue.create", apitest.Merge(issue, object{"issuedOn": "2027-01-05"}))
	org.Apply("workwearIssue.return", org.Create("workwearIssue.create", issue), object{"quantity": 1})

	assert.Equal(t, []row{{
		"Issued on": apitest.Today, "Worker": "Ada Rossi", "Unit": "Site > Dept A", "Garment": "Shirt", "Size": "M",
		"Issued": "3", "Returned": "1", "Dismissed": "0", "Still held": "2",
	}}, exportRows(t, org.Device, "workwear", "fromOn=2027-02-01"))
}

func TestEventsShowWhatChanged(t *testing.T) {
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(object{"serial": "S1"})
	org.Server.Clock.Advance(24 * time.Hour)
	org.Edit("item.update", itemID, object{"category": "helmet"})

	rows := exportRows(t, org.Device, "events", "fromOn=2027-03-11")

	require.Len(t, rows, 1)
	assert.Subset(t, rows[0], row{"Event": "Edited", "Name": "Petzl Avao · S1", "Changes": "Category: Full-body harness → Helmet"})
}

func TestEventsNameTheRecallThatAnItemWasExcludedFrom(t *testing.T) {
	org := apitest.StartOrganization(t)
	recallID := org.Create("recall.create", object{"manufacturer": "Kask", "model": "Plasma"})
	org.Apply("recall.excludeItem", recallID, object{"itemId": org.CreateItem(nil)})

	assert.Contains(t, listColumn(exportRows(t, org.Device, "events", ""), "Changes"), "Not affected by recall: – → Kask Plasma")
}

func TestEventsOfAnInspectorOmitWorkwearAndMembers(t *testing.T) {
	org := apitest.StartOrganization(t)
	org.CreateStock(1)

	recordTypes := listColumn(exportRows(t, org.AddInspector(), "events", ""), "Record")

	assert.Subset(t, []string{"Company", "Unit"}, recordTypes)
}

func TestInvalidParameterIsRefusedByName(t *testing.T) {
	org := apitest.StartOrganization(t)

	for query, expectedField := range map[string]string{
		"format=pdf&language=en":                                   "format",
		"format=csv&language=de":                                   "language",
		"format=csv&language=en&unitId=1":                          "unitId",
		"format=csv&language=en&fromOn=2027-02-30":                 "fromOn",
		"format=csv&language=en&fromOn=2027-02-02&toOn=2027-02-01": "toOn",
	} {
		fields := requestTable(org.Device, "events", query).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
		assert.Contains(t, fields, expectedField, query)
	}
}

func TestUnitOfAnotherCompanyIsRefused(t *testing.T) {
	org := apitest.StartOrganization(t)

	response := requestTable(org.Device, "register", "format=csv&language=en&unitId="+org.Server.CreateOrganization().SiteID)

	response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestExportsLeaveNoTemporaryFile(t *testing.T) {
	org := apitest.StartOrganization(t)

	exportRows(t, org.Device, "register", "")
	exportAuditPack(t, org.Device, "")

	assert.Eventually(t, func() bool {
		entries, err := os.ReadDir(files.GetStagingDir(org.Server.DataDir))
		return err == nil && len(entries) == 0
	}, 10*time.Second, 10*time.Millisecond)
}

func TestKitsOfOneNameTakeTheNumbersThatAreFree(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	content := "Holdfast record,Serial,Make,Model,DOM,Category,Kit,Kit code\n" +
		"Kit,,,,,,rope,A\nKit,,,,,,rope,B\nKit,,,,,,rope,C\nKit,,,,,,rope,D\nKit,,,,,,Rope (3),E\n"
	org.Import(api.ImportKindItems, []byte(content), object{"defaultUnitId": org.DepartmentAID})

	var names []string
	for _, cells := range exportRows(t, org.Device, "register", "") {
		names = append(names, cells["Kit"])
	}

	assert.Equal(t, []string{"Rope (3)", "rope", "rope (2)", "rope (4)", "rope (5)"}, names)
}
