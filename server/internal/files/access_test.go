package files_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func TestFileThatIsReferencedBeforeItsUploadBecomesReadable(t *testing.T) {
	org := apitest.StartOrganization(t)
	fileID := uuid.NewString()
	org.CreateItem(apitest.Object{"documents": []apitest.Object{{"name": "Manual", "fileRef": fileID}}})

	org.Upload(org.CompanyID, fileID, apitest.PDF).RequireStatus(http.StatusCreated)

	org.AddManager(org.DepartmentAID).Get("/files/" + fileID).RequireStatus(http.StatusOK)
}

func TestFileAccessFollowsItsRecordToAnotherBranch(t *testing.T) {
	org := apitest.StartOrganization(t)
	fileID := org.Company.UploadFile(org.Client, apitest.PDF)
	itemID := org.CreateItem(apitest.Object{"photoRef": fileID})

	org.Edit("item.update", itemID, apitest.Object{"unitId": org.DepartmentBID})

	org.AddManager(org.DepartmentAID).Get("/files/"+fileID).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	org.AddManager(org.DepartmentBID).Get("/files/" + fileID).RequireStatus(http.StatusOK)
}

func TestReaderMayAttachAFileToASecondRecord(t *testing.T) {
	org := apitest.StartOrganization(t)
	fileID := org.Company.UploadFile(org.Client, apitest.PDF)
	org.CreateItem(apitest.Object{"photoRef": fileID})

	org.AddInspector().Create("item.create", org.BuildItem(apitest.Object{"unitId": org.DepartmentBID, "photoRef": fileID}))

	org.AddManager(org.DepartmentBID).Get("/files/" + fileID).RequireStatus(http.StatusOK)
}

func TestNamingAFileOfAnotherBranchGrantsNoAccess(t *testing.T) {
	org := apitest.StartOrganization(t)
	manager := org.AddManager(org.DepartmentAID)
	uploadedFileID, pendingFileID := org.Company.UploadFile(org.Client, apitest.PDF), uuid.NewString()

	for _, fileID := range []string{uploadedFileID, pendingFileID} {
		org.CreateItem(apitest.Object{"unitId": org.DepartmentBID, "photoRef": fileID})
		manager.Create("item.create", org.BuildItem(apitest.Object{"photoRef": fileID}))
		org.Upload(org.CompanyID, fileID, apitest.PDF).RequireStatus(http.StatusCreated)

		manager.Get("/files/"+fileID).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestNamingAFileOfAnotherCompanyGrantsNoAccess(t *testing.T) {
	org := apitest.StartOrganization(t)
	otherOrg, fileID := org.Server.CreateOrganization(), uuid.NewString()
	otherOrg.CreateItem(apitest.Object{"photoRef": fileID})

	org.Upload(org.CompanyID, fileID, apitest.PDF).RequireStatus(http.StatusCreated)

	otherOrg.Get("/files/"+fileID).RequireError(http.StatusForbidden, api.ErrorCodeMembershipInactive)
}

func TestReaderCannotSupplyAnAbsentSignatureByNamingItAsTheirOwnReport(t *testing.T) {
	org := apitest.StartOrganization(t)
	inspector, itemID, signatureRef := org.AddInspector(), org.CreateItem(nil), uuid.NewString()
	org.InspectItem(itemID, api.VerdictFit, apitest.Object{"signatureRef": signatureRef})
	inspector.Create("inspection.create",
		org.BuildInspection(api.TargetTypeItem, org.CreateItem(nil), api.VerdictFit, apitest.Object{"reportRef": signatureRef}))

	inspector.Upload(org.CompanyID, signatureRef, apitest.PDF).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestUploaderLosesAccessWhenRemovedFromTheCompany(t *testing.T) {
	company := apitest.Start(t).CreateCompany()
	inspector := company.AddMember(api.RoleInspector, "")
	fileID := company.UploadFile(inspector, apitest.PDF)

	company.Admin.Delete("/memberships/" + inspector.MembershipID).RequireStatus(http.StatusNoContent)

	inspector.Get("/files/"+fileID).RequireError(http.StatusForbidden, api.ErrorCodeMembershipInactive)
}
