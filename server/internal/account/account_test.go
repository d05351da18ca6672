package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func updateProfile(user *apitest.Client, fields apitest.Object) api.User {
	return apitest.Decode[api.Me](user.Patch("/me", fields), http.StatusOK).User
}

func TestUpdateStoresEveryField(t *testing.T) {
	user := apitest.Start(t).SignIn("user@example.com")

	profile := updateProfile(user, apitest.Object{
		"name": "Name", "firm": "Firm", "qualification": "EN 365", "qualificationExpiresOn": "2028-02-29",
		"language": "it", "reminderDays": 45, "weeklyDigest": false,
	})

	assert.Equal(t, api.User{
		ID: user.UserID, Email: user.Email, Name: new("Name"), Firm: new("Firm"), Qualification: new("EN 365"),
		QualificationExpiresOn: new("2028-02-29"), Language: new(api.LanguageIt), ReminderDays: 45, WeeklyDigest: false,
	}, profile)
}

func TestUpdateClearsNullFieldsAndKeepsAbsentOnes(t *testing.T) {
	user := apitest.Start(t).SignInNewUser("Name")
	updateProfile(user, apitest.Object{"firm": "Firm"})

	profile := updateProfile(user, apitest.Object{"firm": nil})

	assert.Nil(t, profile.Firm)
	assert.Equal(t, new("Name"), profile.Name)
}

func TestUpdateWritesNothingWhenNoFieldIsGiven(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignInNewUser("Name")

	server.RequireNoWrite(t, func() { updateProfile(user, apitest.Object{}) })
}

func TestUpdateNamesEachInvalidFieldAndWritesNothing(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignInNewUser("Name")

	server.RequireNoWrite(t, func() {
		fields := user.Patch("/me", apitest.Object{
			"name": " ", "firm": strings.Repeat("x", 121), "qualification": "valid",
			"qualificationExpiresOn": "2027-02-29", "language": "xx", "reminderDays": 0,
		}).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)

		assert.Equal(t, api.FieldErrors{
			"name": "required", "firm": "tooLong", "qualificationExpiresOn": "invalid", "language": "invalid", "reminderDays": "outOfRange",
		}, fields)
	})
}

func TestGetListsOnlyActiveMemberships(t *testing.T) {
	server := apitest.Start(t)
	formerCompany, currentCompany := server.CreateCompany(), server.CreateCompany()
	inspector := formerCompany.AddMember(api.RoleInspector, "")
	inspector.Post("/memberships/join", apitest.Object{"inviteCode": currentCompany.Invite(api.RoleInspector, "").InviteCode})
	formerCompany.Admin.Delete("/memberships/" + inspector.MembershipID).RequireStatus(http.StatusNoContent)

	memberships := apitest.Decode[api.Me](inspector.Get("/me"), http.StatusOK).Memberships

	if assert.Len(t, memberships, 1) {
		assert.Equal(t, currentCompany.ID, memberships[0].Company.ID)
	}
}

func TestDeleteRevokesEverySession(t *testing.T) {
	server := apitest.Start(t)
	firstDevice, secondDevice := server.SignIn("user@example.com"), server.SignIn("user@example.com")

	firstDevice.Delete("/me").RequireStatus(http.StatusNoContent)

	secondDevice.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestDeleteErasesTheProfileExceptTheName(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignInNewUser("Name")
	updateProfile(user, apitest.Object{"firm": "Firm", "qualification": "EN 365"})

	user.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, "Name", apitest.Query[string](server, "SELECT concat(name, email, firm, qualification) FROM users"))
}

func TestSignInAfterDeleteCreatesANewAccountWithoutMemberships(t *testing.T) {
	server := apitest.Start(t)
	inspector := server.CreateCompany().AddMember(api.RoleInspector, "")
	inspector.Delete("/me").RequireStatus(http.StatusNoContent)

	me := apitest.Decode[api.Me](server.SignIn(inspector.Email).Get("/me"), http.StatusOK)

	assert.NotEqual(t, inspector.UserID, me.User.ID)
	assert.Empty(t, me.Memberships)
}

func TestDeleteIsRefusedForTheLastAdminOfACompanyWithOtherMembers(t *testing.T) {
	server := apitest.Start(t)
	clientCompany := server.CreateCompany()
	invite := clientCompany.Invite(api.RoleInspector, "")
	ownCompany := server.CreateCompany()
	ownCompany.AddMember(api.RoleInspector, "")
	admin := ownCompany.Admin
	admin.Post("/memberships/join", apitest.Object{"inviteCode": invite.InviteCode}).RequireStatus(http.StatusOK)

	server.RequireNoWrite(t, func() { admin.Delete("/me").RequireError(http.StatusConflict, api.ErrorCodeLastAdmin) })
}

func TestDeleteLeavesSignedRecordsIntact(t *testing.T) {
	org := apitest.StartOrganization(t)
	inspector, itemID := org.AddInspector(), org.CreateItem(nil)
	updateProfile(inspector.Client, apitest.Object{"qualification": "EN 365"})
	reportRef := org.Company.UploadFile(inspector.Client, apitest.PDF)
	inspectionID := inspector.Create("inspection.create",
		org.BuildInspection(api.TargetTypeItem, itemID, api.VerdictFit, apitest.Object{"reportRef": reportRef}))
	inspectionBefore := org.Get("/inspections/" + inspectionID).RequireStatus(http.StatusOK).Body

	inspector.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.JSONEq(t, string(inspectionBefore), string(org.Get("/inspections/"+inspectionID).Body))
	assert.Equal(t, "inspector", org.GetLatestEvent(itemID).ActorName)
	assert.Equal(t, apitest.PDF, org.Get("/files/"+reportRef).Body)
}

func TestDeleteByTheOnlyMemberRevokesTheCompanysInvites(t *testing.T) {
	server := apitest.Start(t)
	company := server.CreateCompany()
	invite := company.Invite(api.RoleAdmin, "")

	company.Admin.Delete("/me").RequireStatus(http.StatusNoContent)

	server.SignInNewUser("Name").Post("/memberships/join", apitest.Object{"inviteCode": invite.InviteCode}).
		RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidInviteCode)
}
