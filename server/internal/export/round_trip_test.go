package export_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

// createVariedRegister creates equipment in every status, and every kind of relation.
func createVariedRegister(org *apitest.Organization) {
	damage := object{"reason": "damage", "note": "Cut; \"deep\"\nnear the buckle"}
	for _, text := range append(formulaLikeTexts, "007", "1234567890123456789", "'=quoted") {
		org.CreateItem(object{"serial": text, "notes": text, "firstUseOn": nil})
	}
	org.CreateItem(object{
		"serial": "FULL", "manufacturer": "Société à part", "category": "Own category", "type": "workwear", "batchNumber": "0012",
		"purchasedOn": "2020-07-04", "priorInspectedOn": "2026-10-01", "intervalMonths": 6, "serviceLifeYears": 10,
		"expiresOn": "2030-06-01", "washLimit": 50, "unitId": org.Create("unit.create", object{"name": "A > B", "kind": "site"}),
	})
	org.CreateItem(object{"serial": "EXPIRED", "expiresOn": "2027-02-01"})
	org.InspectItem(org.CreateItem(object{"serial": "FIT"}), api.VerdictFit, nil)
	org.InspectItem(org.CreateItem(object{"serial": "UNFIT"}), api.VerdictUnfit, nil)
	org.Apply("item.retire", org.CreateItem(object{"serial": "RETIRED"}), damage)
	org.Apply("tag.bind", org.CreateItem(object{"serial": "TAGGED"}), object{"targetType": "item", "tagUid": "04112233445566"})

	workerID := org.CreateWorker(org.DepartmentAID)
	heldItemID := org.CreateItem(object{"serial": "HELD-DAMAGED"})
	org.Apply("item.assign", heldItemID, object{"workerId": workerID})
	org.Apply("item.quarantine", heldItemID, damage)
	org.Apply("kit.assign", org.CreateKit(org.CreateItem(object{"serial": "HELD-OVERDUE", "firstUseOn": "2026-03-20"})), object{"workerId": workerID})
	org.CreateKit(org.CreateItem(object{"serial": "SAME-KIT-NAME"}))
	org.CreateKit()

	org.CreateFallSystem(org.CreateItem(object{"serial": "ON-SOUND-LINE"}))
	org.Apply("fallSystem.quarantine", org.CreateFallSystem(org.CreateItem(object{"serial": "ON-FAILED-LINE"})), damage)
	org.Apply("fallSystem.retire", org.CreateFallSystem(org.CreateItem(object{"serial": "ON-RETIRED-LINE"})), damage)
	for _, name := range []string{"Stair rail", "Stair  rail."} {
		org.Edit("fallSystem.update", org.CreateFallSystem(org.CreateItem(object{"serial": name})), object{"name": name})
	}
	failedAnchorID := org.CreateItem(object{"serial": "FAILED-ANCHOR"})
	org.CreateFallSystem(failedAnchorID, org.CreateItem(object{"serial": "BESIDE-FAILED-ANCHOR"}))
	org.Apply("item.quarantine", failedAnchorID, damage)
}

type itemFacts struct {
	Serial, NextDueOn, CreatedOn string
	RetiredOn                    *string
	HasDefect                    bool
}

func listItemFacts(org *apitest.Organization, companyID string) []itemFacts {
	return apitest.Query[[]itemFacts](org.Server, `SELECT serial, next_due_on, created_on, retired_on,
		coalesce(json_array_length(open_defects), 0) > 0 AS has_defect FROM items WHERE company_id = ? ORDER BY serial`, companyID)
}

// exportWithoutDefects omits the text of open defects, because an import records them as one of its own kind.
func exportWithoutDefects(t *testing.T, device *apitest.Device) []row {
	rows := exportRows(t, device, "register", "")
	for _, cells := range rows {
		delete(cells, "Open defects")
	}
	return rows
}

func TestExportedRegisterImportsIntoAnEmptyCompanyUnchanged(t *testing.T) {
	org := apitest.StartOrganization(t)
	createVariedRegister(org)
	// An import that took its own date for createdOn would move the due dates.
	org.Server.Clock.Advance(20 * 24 * time.Hour)

	for _, query := range []string{"format=csv&language=en", "format=csv&language=it", "format=xlsx&language=en", "format=xlsx&language=it"} {
		t.Run(query, func(t *testing.T) {
			source, company := org.WithTest(t), org.Server.CreateCompany()
			destination := company.NewDevice(company.Admin).WithTest(t)
			content := requestTable(source, "register", query).RequireStatus(http.StatusOK).Body
			require.Empty(t, destination.PreviewImport(api.ImportKindItems, content, nil).Errors)

			destination.Import(api.ImportKindItems, content, nil)

			assert.Equal(t, listItemFacts(org, org.CompanyID), listItemFacts(org, company.ID))
			assert.ElementsMatch(t, exportWithoutDefects(t, source), exportWithoutDefects(t, destination))
		})
	}
}

func TestManufacturerContactSurvivesExportAndImport(t *testing.T) {
	org := apitest.StartOrganization(t)
	const expectedContact = "Via Roma 1, Lecco, +39 0341 000000"
	org.CreateItem(object{"manufacturerContact": expectedContact})
	company := org.Server.CreateCompany()
	destination := company.NewDevice(company.Admin)

	destination.Import(api.ImportKindItems, requestTable(org.Device, "register", "format=csv&language=en").RequireStatus(http.StatusOK).Body, nil)

	assert.Equal(t, new(expectedContact), destination.PullPage().Records.Items[0].ManufacturerContact)
}
