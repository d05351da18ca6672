package export_test

import (
	"archive/zip"
	"bytes"
	"io"
	"maps"
	"net/http"
	"os"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
	"holdfast/server/internal/files"
)

var workbookPaths = []string{"Index.xlsx", "Summary.xlsx", "Register.xlsx"}

func uploadPDF(org *apitest.Organization) string {
	return org.Company.UploadFile(org.Client, apitest.PDF)
}

func inspectWithReport(org *apitest.Organization, item object) string {
	return org.InspectItem(org.CreateItem(item), api.VerdictFit, object{"reportRef": uploadPDF(org)})
}

// signBatch inspects one item in each unit, without uploading their reports, and returns the inspections' ids.
func signBatch(org *apitest.Organization, unitIDs ...string) []string {
	batchID := uuid.NewString()
	var inspectionIDs []string
	for _, unitID := range unitIDs {
		inspectionIDs = append(inspectionIDs, org.InspectItem(org.CreateItem(object{"unitId": unitID}), api.VerdictFit, object{"batchId": batchID}))
	}
	org.Apply("inspectionBatch.create", batchID, object{
		"inspectionIds": inspectionIDs, "doneOn": apitest.StartTime, "signatureRef": uuid.NewString(), "certificateRef": uploadPDF(org),
	})
	return inspectionIDs
}

func signHandover(org *apitest.Organization) {
	org.Create("handover.create", apitest.BuildHandover(org.CreateWorker(org.DepartmentAID),
		object{"itemIds": []string{org.CreateItem(nil)}, "receiptRef": uploadPDF(org)}))
}

func exportIndex(t *testing.T, device *apitest.Device, filter string) []row {
	return readSheet(t, exportAuditPack(t, device, filter)["Index.xlsx"], 0)
}

func TestAuditPackHoldsTheWorkbooksAndEverySignedDocument(t *testing.T) {
	org := apitest.StartOrganization(t)
	inspectWithReport(org, object{"serial": "S1"})
	signBatch(org, org.DepartmentAID)
	signHandover(org)

	pack := exportAuditPack(t, org.Device, "")

	documentPaths := []string{
		"Reports/0001 2027-03-10 S1 Petzl Avao.pdf", "Certificates/0003 2027-03-10 admin.pdf", "Receipts/0004 2027-03-10 Ada Rossi.pdf",
	}
	assert.ElementsMatch(t, slices.Concat(workbookPaths, documentPaths), slices.Collect(maps.Keys(pack)))
	assert.Subset(t, listColumn(readSheet(t, pack["Index.xlsx"], 0), "File"), documentPaths)
	assert.Equal(t, apitest.PDF, pack[documentPaths[0]])
}

func TestIndexListsAReportThatIsNotUploadedYet(t *testing.T) {
	org := apitest.StartOrganization(t)
	inspectionID := org.InspectItem(org.CreateItem(nil), api.VerdictFit, nil)

	assert.Subset(t, exportIndex(t, org.Device, "")[0], row{"File": "Not uploaded yet", "Document number": inspectionID})
}

func TestVoidReportIsMarkedInTheIndexAndInItsFileName(t *testing.T) {
	org := apitest.StartOrganization(t)
	org.Apply("inspection.void", inspectWithReport(org, object{"serial": "S1"}), object{"reason": "Wrong item"})

	assert.Subset(t, exportIndex(t, org.Device, "")[0],
		row{"Verdict": "VOID", "Notes": "Wrong item", "File": "Reports/0001 VOID 2027-03-10 S1 Petzl Avao.pdf"})
}

func TestIndexCountsTheVoidInspectionsOfACertificate(t *testing.T) {
	org := apitest.StartOrganization(t)
	org.Apply("inspection.void", signBatch(org, org.DepartmentAID, org.DepartmentAID)[0], object{"reason": "Wrong item"})

	assert.Equal(t, "Void inspections: 1 of 2", exportIndex(t, org.Device, "")[2]["Notes"])
}

func TestIndexNamesTheCertificateThatCoversAReport(t *testing.T) {
	org := apitest.StartOrganization(t)
	signBatch(org, org.DepartmentAID)

	index := exportIndex(t, org.Device, "")

	assert.Equal(t, index[1]["Document number"], index[0]["Also on certificate"])
}

func TestKitReportIsListedOnceUnderTheKit(t *testing.T) {
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.Create("inspection.create", org.BuildInspection(api.TargetTypeKit, org.CreateKit(itemID), api.VerdictFit,
		object{"members": []object{apitest.BuildMemberInspection(itemID, api.VerdictFit)}, "reportRef": uploadPDF(org)}))

	assert.Equal(t, []string{"Reports/0001 2027-03-10 Roof kit.pdf"}, listColumn(exportIndex(t, org.Device, ""), "File"))
}

func TestFileNameKeepsOnlySafeCharacters(t *testing.T) {
	org := apitest.StartOrganization(t)
	inspectWithReport(org, object{"serial": `../..\C:*?"<è>|`})

	assert.Contains(t, exportAuditPack(t, org.Device, ""), "Reports/0001 2027-03-10 C è Petzl Avao.pdf")
}

func TestAuditPackKeepsToTheUnitAndPeriod(t *testing.T) {
	org := apitest.StartOrganization(t)
	inspectWithReport(org, nil)
	signBatch(org, org.DepartmentAID)
	signHandover(org)

	assert.Empty(t, exportIndex(t, org.Device, "unitId="+org.DepartmentBID))
	assert.Empty(t, exportIndex(t, org.Device, "toOn=2027-03-09"))
	assert.Empty(t, exportIndex(t, org.AddManager(org.DepartmentBID), ""))
}

func TestCertificateOfTwoUnitsIsIncludedOnlyForACallerWhoMayReadBoth(t *testing.T) {
	org := apitest.StartOrganization(t)
	signBatch(org, org.DepartmentAID, org.DepartmentBID)

	assert.Contains(t, listColumn(exportIndex(t, org.Device, "unitId="+org.DepartmentAID), "Document"), "Inspection certificate")
	assert.Equal(t, []string{"Inspection report"}, listColumn(exportIndex(t, org.AddManager(org.DepartmentAID), ""), "Document"))
}

func TestAuditPackOfAnInspectorHasNoReceipts(t *testing.T) {
	org := apitest.StartOrganization(t)
	signHandover(org)

	assert.Empty(t, exportIndex(t, org.AddInspector(), ""))
}

func TestAuditPackOmitsAFileThatAnInspectionNamesButItsAuthorMayNotRead(t *testing.T) {
	org := apitest.StartOrganization(t)
	manager := org.AddManager(org.DepartmentAID)
	manager.Create("inspection.create",
		org.BuildInspection(api.TargetTypeItem, org.CreateItem(nil), api.VerdictFit, object{"reportRef": uploadPDF(org)}))

	assert.ElementsMatch(t, workbookPaths, slices.Collect(maps.Keys(exportAuditPack(t, manager, ""))))
}

func TestSummaryCountsAndListsWhatIsOverdueOrOutOfService(t *testing.T) {
	org := apitest.StartOrganization(t)
	org.CreateItem(object{"serial": "A", "firstUseOn": "2026-01-01"})
	org.Apply("item.quarantine", org.CreateItem(object{"serial": "B"}), object{"reason": "damage"})
	org.CreateItem(object{"serial": "C"})

	summary := exportAuditPack(t, org.Device, "")["Summary.xlsx"]

	assert.Contains(t, readSheet(t, summary, 0), row{"Audit pack": "Items: Overdue", "": "1"})
	assert.Equal(t, []string{"A", "B"}, listColumn(readSheet(t, summary, 1), "Serial number"))
}

func TestAuditPackWithAnUnreadableFileDoesNotArriveAsAValidZIP(t *testing.T) {
	for name, damageFile := range map[string]func(path string) error{
		"lost":    os.Remove,
		"changed": func(path string) error { return os.WriteFile(path, []byte("%PDF"), 0o600) },
	} {
		t.Run(name, func(t *testing.T) {
			org := apitest.StartOrganization(t)
			fileID := uploadPDF(org)
			org.InspectItem(org.CreateItem(nil), api.VerdictFit, object{"reportRef": fileID})
			require.NoError(t, damageFile(files.GetPath(org.Server.DataDir, fileID)))
			request, err := http.NewRequestWithContext(t.Context(), http.MethodGet,
				org.Server.URL+"/exports/audit-pack?language=en&companyId="+org.CompanyID, nil)
			require.NoError(t, err)
			request.Header.Set("Authorization", "Bearer "+org.Token)

			response, err := http.DefaultClient.Do(request)
			require.NoError(t, err)
			defer response.Body.Close()
			content, err := io.ReadAll(response.Body)

			require.ErrorIs(t, err, io.ErrUnexpectedEOF)
			_, err = zip.NewReader(bytes.NewReader(content), int64(len(content)))
			assert.ErrorIs(t, err, zip.ErrFormat)
		})
	}
}
