package app_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

// unscopedOperations concern the caller alone and name no company, so no role applies.
var unscopedOperations = []string{
	"GET /health", "POST /auth/request-code", "POST /auth/verify", "POST /auth/refresh", "POST /auth/sign-out",
	"GET /me", "PATCH /me", "DELETE /me", "POST /companies", "POST /memberships/join", "GET /import-template",
}

func prepareRequest(method, path string, body any) request {
	return func(device *apitest.Device) *apitest.Response { return device.SendJSON(method, path, body) }
}

func prepareGet(path string) request {
	return prepareRequest(http.MethodGet, path, nil)
}

func (f *roleFixture) createImportPath() string {
	return "/imports/" + f.PreviewImport(api.ImportKindWorkers, []byte("Full name,Unit\nAda Rossi,Dept A"), nil).ID
}

var endpointCases = []struct {
	operation      string
	variant        string
	allowedCallers []caller
	prepare        func(f *roleFixture) request
}{
	{"GET /memberships", "", admins, func(f *roleFixture) request {
		return prepareGet("/memberships?companyId=" + f.CompanyID)
	}},
	{"POST /memberships", "", admins, func(f *roleFixture) request {
		return prepareRequest(http.MethodPost, "/memberships", object{"companyId": f.CompanyID, "role": "admin"})
	}},
	{"PATCH /memberships/{id}", "", admins, func(f *roleFixture) request {
		return prepareRequest(http.MethodPatch, "/memberships/"+f.AddInspector().MembershipID, object{"role": "admin"})
	}},
	{"DELETE /memberships/{id}", "member", admins, func(f *roleFixture) request {
		return prepareRequest(http.MethodDelete, "/memberships/"+f.AddInspector().MembershipID, nil)
	}},
	{"DELETE /memberships/{id}", "invite", admins, func(f *roleFixture) request {
		return prepareRequest(http.MethodDelete, "/memberships/"+f.Company.Invite(api.RoleInspector, "").ID, nil)
	}},
	{"GET /sync", "", members, func(f *roleFixture) request {
		return prepareGet("/sync?companyId=" + f.CompanyID)
	}},
	{"POST /sync/push", "no mutations", members, func(f *roleFixture) request {
		return prepareRequest(http.MethodPost, "/sync/push", object{"companyId": f.CompanyID, "mutations": []object{}})
	}},
	{"POST /imports", "items", members, func(f *roleFixture) request {
		return func(device *apitest.Device) *apitest.Response {
			return device.UploadImport(api.ImportKindItems, []byte("Serial,Model\n1,Oval"), nil)
		}
	}},
	{"POST /imports", "workers", adminsAndManagers, func(f *roleFixture) request {
		return func(device *apitest.Device) *apitest.Response {
			return device.UploadImport(api.ImportKindWorkers, []byte("Full name\nAda Rossi"), nil)
		}
	}},
	{"POST /imports", "default unit", branchReaders, func(f *roleFixture) request {
		return func(device *apitest.Device) *apitest.Response {
			return device.UploadImport(api.ImportKindItems, []byte("Serial,Model\n1,Oval"), object{"defaultUnitId": f.DepartmentAID})
		}
	}},
	{"GET /imports/{id}", "of the admin", admins, func(f *roleFixture) request {
		return prepareGet(f.createImportPath())
	}},
	{"PATCH /imports/{id}", "of the admin", admins, func(f *roleFixture) request {
		return prepareRequest(http.MethodPatch, f.createImportPath(), object{})
	}},
	{"POST /imports/{id}/commit", "of the admin", admins, func(f *roleFixture) request {
		return prepareRequest(http.MethodPost, f.createImportPath()+"/commit", nil)
	}},
	{"GET /imports/{id}/failed-rows", "of the admin", admins, func(f *roleFixture) request {
		return prepareGet(f.createImportPath() + "/failed-rows")
	}},
	{"POST /files", "", members, func(f *roleFixture) request {
		return func(device *apitest.Device) *apitest.Response {
			return device.Upload(f.CompanyID, uuid.NewString(), apitest.PDF)
		}
	}},
	{"POST /files", "absent report", branchReaders, func(f *roleFixture) request {
		return prepareInspectionUpload(f, "reportRef")
	}},
	{"POST /files", "absent signature of the admin", admins, func(f *roleFixture) request {
		return prepareInspectionUpload(f, "signatureRef")
	}},
	{"GET /files/{fileRef}", "unreferenced upload of the admin", admins, func(f *roleFixture) request {
		return prepareGet("/files/" + f.Company.UploadFile(f.Client, apitest.PDF))
	}},
	{"GET /files/{fileRef}", "item photo", branchReaders, func(f *roleFixture) request {
		fileID := f.Company.UploadFile(f.Client, apitest.PDF)
		f.CreateItem(object{"photoRef": fileID})
		return prepareGet("/files/" + fileID)
	}},
	{"GET /files/{fileRef}", "handover receipt", adminsAndBranchManager, func(f *roleFixture) request {
		fileID := f.Company.UploadFile(f.Client, apitest.PDF)
		f.Create("handover.create", apitest.BuildHandover(f.createWorker(), object{"itemIds": []string{f.CreateItem(nil)}, "receiptRef": fileID}))
		return prepareGet("/files/" + fileID)
	}},
	{"GET /events", "company", members, func(f *roleFixture) request {
		return prepareGet("/events?companyId=" + f.CompanyID)
	}},
	{"GET /events", "item", branchReaders, func(f *roleFixture) request {
		return prepareGet("/events?companyId=" + f.CompanyID + "&targetId=" + f.CreateItem(nil))
	}},
	{"GET /events", "worker", branchReaders, func(f *roleFixture) request {
		return prepareGet("/events?companyId=" + f.CompanyID + "&workerId=" + f.createWorker())
	}},
	{"GET /events", "workwear issue", adminsAndBranchManager, func(f *roleFixture) request {
		return prepareGet("/events?companyId=" + f.CompanyID + "&targetId=" + f.createIssue())
	}},
	{"GET /tags/{tagUid}", "", branchReaders, func(f *roleFixture) request {
		_, tagUID := f.createTaggedItem()
		return prepareGet("/tags/" + tagUID + "?companyId=" + f.CompanyID)
	}},
	{"GET /inspections/{id}", "", branchReaders, func(f *roleFixture) request {
		return prepareGet("/inspections/" + f.InspectItem(f.CreateItem(nil), api.VerdictFit, nil))
	}},
	{"GET /inspection-batches/{id}", "", branchReaders, func(f *roleFixture) request {
		batch := f.buildBatch()
		f.author.Push(batch).RequireStatus(http.StatusOK)
		return prepareGet("/inspection-batches/" + batch.RecordID)
	}},
	{"GET /exports/tables/{kind}", "register", members, func(f *roleFixture) request {
		return prepareGet("/exports/tables/register?format=csv&language=en&companyId=" + f.CompanyID)
	}},
	{"GET /exports/tables/{kind}", "inspections of a unit", branchReaders, func(f *roleFixture) request {
		return prepareGet("/exports/tables/inspections?format=csv&language=en&companyId=" + f.CompanyID + "&unitId=" + f.DepartmentAID)
	}},
	{"GET /exports/tables/{kind}", "workwear", adminsAndManagers, func(f *roleFixture) request {
		return prepareGet("/exports/tables/workwear?format=csv&language=en&companyId=" + f.CompanyID)
	}},
	{"GET /exports/audit-pack", "unit", branchReaders, func(f *roleFixture) request {
		return prepareGet("/exports/audit-pack?language=en&companyId=" + f.CompanyID + "&unitId=" + f.DepartmentAID)
	}},
	{"GET /workwear-stocks/{id}/movements", "", adminsAndManagers, func(f *roleFixture) request {
		return prepareGet("/workwear-stocks/" + f.createStock(1) + "/movements")
	}},
}

// prepareInspectionUpload saves an inspection as the admin, and uploads the file that its field names.
func prepareInspectionUpload(f *roleFixture, field string) request {
	fileID := uuid.NewString()
	f.InspectItem(f.CreateItem(nil), api.VerdictFit, object{field: fileID})
	return func(device *apitest.Device) *apitest.Response { return device.Upload(f.CompanyID, fileID, apitest.PDF) }
}

func TestEachEndpointAllowsExactlyItsRoles(t *testing.T) {
	for _, testCase := range endpointCases {
		t.Run(testCase.operation+" "+testCase.variant, func(t *testing.T) {
			t.Parallel()
			f := startRoleFixture(t)
			f.checkEveryCaller(t, testCase.allowedCallers, func() request { return testCase.prepare(f) })
		})
	}
}

func TestRoleMatrixCoversEveryOperation(t *testing.T) {
	uncoveredOperations := listOperations(t)
	for _, testCase := range endpointCases {
		delete(uncoveredOperations, testCase.operation)
	}

	assert.ElementsMatch(t, unscopedOperations, slices.Collect(maps.Keys(uncoveredOperations)))
}

func TestMemberCannotChangeTheirOwnRole(t *testing.T) {
	f := startRoleFixture(t)

	for _, caller := range []caller{insideManager, inspector, removedAdmin} {
		device := f.devicesByCaller[caller]
		f.Server.RequireNoWrite(t, func() {
			device.Patch("/memberships/"+device.MembershipID, object{"role": "admin"}).RequireError(getExpectedRefusal(caller))
		})
	}
}

func TestPullAndActivityShowEachRecordOnlyToItsReaders(t *testing.T) {
	f := startRoleFixture(t)
	batch := f.buildBatch()
	f.author.Push(batch).RequireStatus(http.StatusOK)
	handover := apitest.BuildHandover(f.createWorker(), object{"itemIds": []string{f.CreateItem(nil)}})

	for name, testCase := range map[string]struct {
		recordID        string
		expectedReaders []caller
	}{
		"company":          {f.CompanyID, members},
		"checklist":        {f.Create("checklist.create", buildChecklist()), members},
		"recall":           {f.Create("recall.create", buildRecall()), members},
		"unit":             {f.DepartmentAID, branchReaders},
		"worker":           {f.createWorker(), branchReaders},
		"item":             {f.CreateItem(nil), branchReaders},
		"kit":              {f.CreateKit(), branchReaders},
		"fall system":      {f.CreateFallSystem(), branchReaders},
		"inspection batch": {batch.RecordID, branchReaders},
		"workwear stock":   {f.createStock(1), adminsAndManagers},
		"workwear issue":   {f.createIssue(), adminsAndBranchManager},
		"handover":         {f.Create("handover.create", handover), adminsAndBranchManager},
	} {
		for _, caller := range members {
			device, isReader := f.devicesByCaller[caller], slices.Contains(testCase.expectedReaders, caller)
			hasEvent := slices.ContainsFunc(device.ListEvents(""), func(event api.Event) bool { return event.TargetID == testCase.recordID })
			assert.Equal(t, isReader, device.HasRecord(testCase.recordID), "%s pulls %s", caller, name)
			assert.False(t, hasEvent && !isReader, "%s sees an event of %s", caller, name)
		}
	}
}
