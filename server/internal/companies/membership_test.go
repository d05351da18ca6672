package companies_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func getScopeCounter(server *apitest.Server, membershipID string) int {
	return apitest.Query[int](server, "SELECT scope_counter FROM memberships WHERE id = ?", membershipID)
}

func listMemberships(company *apitest.Company) []api.Membership {
	return apitest.Decode[api.MembershipList](company.Admin.Get("/memberships?companyId="+company.ID), http.StatusOK).Memberships
}

func TestListShowsMembersAndInvitesButNotRemovedMembers(t *testing.T) {
	server := apitest.Start(t)
	company := server.CreateCompany()
	server.CreateCompany()
	company.Admin.Delete("/memberships/" + company.AddMember(api.RoleInspector, "").MembershipID)
	invite := company.Invite(api.RoleInspector, "")

	memberships := listMemberships(company)

	require.Len(t, memberships, 2)
	assert.Equal(t, company.Admin.MembershipID, memberships[0].ID)
	assert.Equal(t, invite, memberships[1])
}

func TestUpdateChangesRoleAndBranchAndRaisesTheScopeCounter(t *testing.T) {
	server := apitest.Start(t)
	company := server.CreateCompany()
	member, unitID := company.AddMember(api.RoleInspector, ""), company.CreateUnit("Site", "")

	company.Admin.Patch("/memberships/"+member.MembershipID, apitest.Object{"role": "manager", "unitId": unitID}).RequireStatus(http.StatusOK)

	membership := listMemberships(company)[1]
	assert.Equal(t, api.RoleManager, membership.Role)
	assert.Equal(t, &unitID, membership.UnitID)
	assert.Equal(t, 2, getScopeCounter(server, member.MembershipID))
}

func TestUpdateClearsTheBranchWhenAManagerGetsAnotherRole(t *testing.T) {
	company := apitest.Start(t).CreateCompany()
	manager := company.AddMember(api.RoleManager, company.CreateUnit("Site", ""))

	company.Admin.Patch("/memberships/"+manager.MembershipID, apitest.Object{"role": "admin"}).RequireStatus(http.StatusOK)

	assert.Nil(t, listMemberships(company)[1].UnitID)
}

func TestUpdateWritesNothingWhenNothingChanges(t *testing.T) {
	server := apitest.Start(t)
	admin := server.CreateCompany().Admin

	server.RequireNoWrite(t, func() {
		admin.Patch("/memberships/"+admin.MembershipID, apitest.Object{"role": "admin"}).RequireStatus(http.StatusOK)
	})
}

func TestUpdateAnswers404ForAnUnknownOrRemovedMembership(t *testing.T) {
	company := apitest.Start(t).CreateCompany()
	removedID := company.AddMember(api.RoleInspector, "").MembershipID
	company.Admin.Delete("/memberships/" + removedID).RequireStatus(http.StatusNoContent)

	for _, membershipID := range []string{uuid.NewString(), removedID} {
		company.Admin.Patch("/memberships/"+membershipID, apitest.Object{"role": "admin"}).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestLastAdminCanNeitherLeaveNorChangeRoleWhileAnotherIsOnlyInvited(t *testing.T) {
	server := apitest.Start(t)
	company := server.CreateCompany()
	company.Invite(api.RoleAdmin, "")
	path := "/memberships/" + company.Admin.MembershipID

	server.RequireNoWrite(t, func() {
		company.Admin.Delete(path).RequireError(http.StatusConflict, api.ErrorCodeLastAdmin)
		company.Admin.Patch(path, apitest.Object{"role": "inspector"}).RequireError(http.StatusConflict, api.ErrorCodeLastAdmin)
	})
}

func TestAdminCanLeaveWhenAnotherAdminIsActive(t *testing.T) {
	company := apitest.Start(t).CreateCompany()
	company.AddMember(api.RoleAdmin, "")

	company.Admin.Delete("/memberships/" + company.Admin.MembershipID).RequireStatus(http.StatusNoContent)

	company.Admin.Get("/memberships?companyId="+company.ID).RequireError(http.StatusForbidden, api.ErrorCodeMembershipInactive)
}

func TestDeleteWritesNothingWhenRepeated(t *testing.T) {
	server := apitest.Start(t)
	member := server.CreateCompany().AddMember(api.RoleInspector, "")
	path := "/memberships/" + member.MembershipID
	member.Delete(path).RequireStatus(http.StatusNoContent)

	server.RequireNoWrite(t, func() { member.Delete(path).RequireStatus(http.StatusNoContent) })
}

func TestEachMembershipChangeWritesOneEvent(t *testing.T) {
	server := apitest.Start(t)
	company := server.CreateCompany()
	member := company.AddMember(api.RoleInspector, "")
	path := "/memberships/" + member.MembershipID
	company.Admin.Patch(path, apitest.Object{"role": "manager", "unitId": company.CreateUnit("Site", "")})
	company.Admin.Delete(path)

	type event struct{ Kind, UserID, Changes string }
	events := apitest.Query[[]event](server, "SELECT * FROM events WHERE target_id = ? ORDER BY position", member.MembershipID)

	assert.Equal(t, []event{
		{"created", company.Admin.UserID, `[{"field":"status","newValue":"invited","oldValue":null},{"field":"role","newValue":"inspector","oldValue":null}]`},
		{"edited", member.UserID, `[{"field":"status","newValue":"active","oldValue":"invited"}]`},
		{"edited", company.Admin.UserID, `[{"field":"role","newValue":"manager","oldValue":"inspector"},{"field":"unitId","newValue":"Site","oldValue":null}]`},
		{"deleted", company.Admin.UserID, `[{"field":"status","newValue":"removed","oldValue":"active"}]`},
	}, events)
}
