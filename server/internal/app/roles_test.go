package app_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

// caller is a column of the role matrix. The records under test are in department A.
type caller string

const (
	admin          caller = "admin"
	insideManager  caller = "manager inside the branch"
	outsideManager caller = "manager outside the branch"
	inspector      caller = "inspector"
	removedAdmin   caller = "removed admin"
	foreignAdmin   caller = "admin of another company"
	anonymous      caller = "no token"
)

var (
	admins                 = []caller{admin}
	adminsAndInspectors    = []caller{admin, inspector}
	adminsAndManagers      = []caller{admin, insideManager, outsideManager}
	adminsAndBranchManager = []caller{admin, insideManager}
	branchReaders          = []caller{admin, insideManager, inspector}
	members                = []caller{admin, insideManager, outsideManager, inspector}
)

// roleFixture is a company with a device for every caller.
type roleFixture struct {
	*apitest.Organization
	devicesByCaller map[caller]*apitest.Device
	foreignCompany  *apitest.Company
	// author signs the records that only their author may use. It is the caller under test, if that caller may sign.
	author *apitest.Device
}

func startRoleFixture(t testing.TB) *roleFixture {
	org := apitest.StartOrganization(t)
	removedMember := org.Company.AddMember(api.RoleAdmin, "")
	org.Delete("/memberships/" + removedMember.MembershipID).RequireStatus(http.StatusNoContent)
	foreignCompany := org.Server.CreateCompany()
	return &roleFixture{Organization: org, author: org.Device, foreignCompany: foreignCompany, devicesByCaller: map[caller]*apitest.Device{
		admin:          org.Device,
		insideManager:  org.AddManager(org.DepartmentAID),
		outsideManager: org.AddManager(org.DepartmentBID),
		inspector:      org.AddInspector(),
		removedAdmin:   org.Company.NewDevice(removedMember),
		foreignAdmin:   org.Company.NewDevice(foreignCompany.Admin),
		anonymous:      org.Company.NewDevice(org.Server.NewClient("")),
	}}
}

// request sends the request under test from one device.
type request func(device *apitest.Device) *apitest.Response

// checkEveryCaller calls prepare anew for each caller. An allowed caller must succeed. Any other must be refused for
// the right reason, with nothing written.
func (f *roleFixture) checkEveryCaller(t *testing.T, allowedCallers []caller, prepare func() request) {
	for caller, device := range f.devicesByCaller {
		f.author = f.Device
		if slices.Contains(branchReaders, caller) {
			f.author = device
		}
		send := prepare()
		t.Run(string(caller), func(t *testing.T) {
			if slices.Contains(allowedCallers, caller) {
				response := send(device.WithTest(t))
				require.Less(t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
				return
			}
			f.Server.RequireNoWrite(t, func() { send(device.WithTest(t)).RequireError(getExpectedRefusal(caller)) })
		})
	}
}

func getExpectedRefusal(refused caller) (int, api.ErrorCode) {
	switch refused {
	case anonymous:
		return http.StatusUnauthorized, api.ErrorCodeUnauthorized
	case removedAdmin, foreignAdmin:
		return http.StatusForbidden, api.ErrorCodeMembershipInactive
	default:
		return http.StatusForbidden, api.ErrorCodeForbidden
	}
}

// The helpers below create records in department A that can be created many times over.

func (f *roleFixture) createWorker() string {
	return f.CreateWorker(f.DepartmentAID)
}

func (f *roleFixture) createStock(quantity int) string {
	return f.Create("workwearStock.create", apitest.Object{"garmentType": uuid.NewString(), "size": "M", "quantity": quantity})
}

func (f *roleFixture) createIssue() string {
	return f.Create("workwearIssue.create", apitest.BuildIssue(f.createWorker(), f.createStock(1), 1))
}

func (f *roleFixture) createTaggedItem() (itemID, tagUID string) {
	itemID, tagUID = f.CreateItem(nil), generateTagUID()
	f.Apply("tag.bind", itemID, apitest.Object{"targetType": "item", "tagUid": tagUID})
	return itemID, tagUID
}

// buildBatch creates one inspection by the author, and returns the mutation that closes its batch.
func (f *roleFixture) buildBatch() apitest.Mutation {
	batchID := uuid.NewString()
	inspectionID := f.author.Create("inspection.create",
		f.BuildInspection(api.TargetTypeItem, f.CreateItem(nil), api.VerdictFit, apitest.Object{"batchId": batchID}))
	return f.NewMutation("inspectionBatch.create", batchID, apitest.Object{
		"inspectionIds": []string{inspectionID}, "doneOn": apitest.StartTime,
		"signatureRef": uuid.NewString(), "certificateRef": uuid.NewString(),
	})
}

func generateTagUID() string {
	return fmt.Sprintf("%016X", rand.Uint64())
}
