package companies_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

const inviteeEmail = "invitee@example.com"

func joinCompany(user *apitest.Client, inviteCode string) *apitest.Response {
	return user.Post("/memberships/join", apitest.Object{"inviteCode": inviteCode})
}

func inviteByEmail(company *apitest.Company, email string) *apitest.Response {
	return company.Admin.Post("/memberships", apitest.Object{"companyId": company.ID, "role": "inspector", "email": email})
}

func TestInviteHasATwelveCharacterCodeThatExpiresInFourteenDays(t *testing.T) {
	invite := apitest.Start(t).CreateCompany().Invite(api.RoleInspector, "")

	assert.Regexp(t, `^[A-HJ-NP-Z2-9]{4}(-[A-HJ-NP-Z2-9]{4}){2}$`, *invite.InviteCode)
	assert.Equal(t, apitest.StartTime.AddDate(0, 0, 14), *invite.InviteExpiresAt)
}

func TestInviteRefusesAnInvalidBranch(t *testing.T) {
	server := apitest.Start(t)
	company := server.CreateCompany()
	unitID, foreignUnitID := company.CreateUnit("Site", ""), server.CreateCompany().CreateUnit("Site", "")

	for name, testCase := range map[string]struct {
		role         api.Role
		unitID       *string
		expectedCode api.FieldErrorCode
	}{
		"manager without a unit":     {api.RoleManager, nil, api.FieldErrorCodeRequired},
		"unit of another company":    {api.RoleManager, &foreignUnitID, api.FieldErrorCodeInvalid},
		"unit for an unlimited role": {api.RoleInspector, &unitID, api.FieldErrorCodeInvalid},
	} {
		t.Run(name, func(t *testing.T) {
			server.RequireNoWrite(t, func() {
				fields := company.Admin.WithTest(t).
					Post("/memberships", apitest.Object{"companyId": company.ID, "role": testCase.role, "unitId": testCase.unitID}).
					RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
				assert.Equal(t, api.FieldErrors{"unitId": testCase.expectedCode}, fields)
			})
		})
	}
}

func TestInviteMailsTheCode(t *testing.T) {
	server := apitest.Start(t)

	invite := apitest.Decode[api.Membership](inviteByEmail(server.CreateCompany(), inviteeEmail), http.StatusCreated)

	assert.Equal(t, new(true), invite.IsEmailSent)
	message := server.SMTP.ListMessages(inviteeEmail)[0]
	assert.Equal(t, "You're invited to Test Co on Holdfast", message.Subject)
	assert.Contains(t, message.Text, "\n"+*invite.InviteCode+"\n")
}

func TestInviteMailUsesTheLanguageOfTheRecipientOrElseOfTheInviter(t *testing.T) {
	server := apitest.Start(t)
	company := server.CreateCompany()
	company.Admin.Patch("/me", apitest.Object{"language": "it"}).RequireStatus(http.StatusOK)
	englishUser := server.SignInNewUser("Name")

	inviteByEmail(company, inviteeEmail).RequireStatus(http.StatusCreated)
	inviteByEmail(company, englishUser.Email).RequireStatus(http.StatusCreated)

	assert.Contains(t, server.SMTP.ListMessages(inviteeEmail)[0].Text, "con il ruolo di ispettore")
	assert.Contains(t, server.SMTP.ListMessages(englishUser.Email)[1].Text, "as an inspector")
}

func TestInviteStaysUsableWhenItsMailFails(t *testing.T) {
	server := apitest.Start(t)
	company, invitee := server.CreateCompany(), server.SignIn(inviteeEmail)
	server.SMTP.SetRecipientError(&smtp.SMTPError{Code: 451, Message: "unavailable"})

	invite := apitest.Decode[api.Membership](inviteByEmail(company, inviteeEmail), http.StatusCreated)

	assert.Equal(t, new(false), invite.IsEmailSent)
	joinCompany(invitee, *invite.InviteCode).RequireStatus(http.StatusOK)
}

func TestInviteRefusesTheAddressOfAMember(t *testing.T) {
	company := apitest.Start(t).CreateCompany()

	inviteByEmail(company, strings.ToUpper(company.Admin.Email)).RequireError(http.StatusConflict, api.ErrorCodeAlreadyMember)
}

func TestInviteMailsAreLimitedToOneHundredADay(t *testing.T) {
	server := apitest.Start(t)
	company := server.CreateCompany()
	for index := range 100 {
		inviteByEmail(company, fmt.Sprintf("invitee%d@example.com", index)).RequireStatus(http.StatusCreated)
	}

	inviteByEmail(company, inviteeEmail).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	server.Clock.Advance(24 * time.Hour)
	inviteByEmail(company, inviteeEmail).RequireStatus(http.StatusCreated)
}

func TestJoinGrantsTheInvitedRoleAndBranch(t *testing.T) {
	server := apitest.Start(t)
	company, user := server.CreateCompany(), server.SignInNewUser("Name")
	invite := company.Invite(api.RoleManager, company.CreateUnit("Site", ""))

	joined := apitest.Decode[api.CompanyMembership](joinCompany(user, *invite.InviteCode), http.StatusOK)

	assert.Equal(t, api.Membership{
		ID: invite.ID, CompanyID: company.ID, UserID: &user.UserID, Role: api.RoleManager, UnitID: invite.UnitID,
		Status: api.MembershipStatusActive, Name: new("Name"), Email: &user.Email, CreatedAt: apitest.StartTime,
	}, joined.Membership)
}

func TestJoinIgnoresCaseSpacesAndHyphens(t *testing.T) {
	server := apitest.Start(t)
	invite := server.CreateCompany().Invite(api.RoleInspector, "")
	typedCode := " " + strings.Replace(strings.ToLower(*invite.InviteCode), "-", " ", 1) + "\n"

	joinCompany(server.SignInNewUser("Name"), typedCode).RequireStatus(http.StatusOK)
}

func TestJoinWritesNothingWhenRepeated(t *testing.T) {
	server := apitest.Start(t)
	invite, user := server.CreateCompany().Invite(api.RoleInspector, ""), server.SignInNewUser("Name")
	joinCompany(user, *invite.InviteCode).RequireStatus(http.StatusOK)

	server.RequireNoWrite(t, func() { joinCompany(user, *invite.InviteCode).RequireStatus(http.StatusOK) })
}

func TestJoinRefusesACodeThatIsNoLongerValid(t *testing.T) {
	type scenario struct {
		server  *apitest.Server
		company *apitest.Company
		user    *apitest.Client
		invite  api.Membership
	}
	for name, invalidate := range map[string]func(scenario){
		"expired":         func(s scenario) { s.server.Clock.Advance(14 * 24 * time.Hour) },
		"revoked":         func(s scenario) { s.company.Admin.Delete("/memberships/" + s.invite.ID) },
		"used by another": func(s scenario) { joinCompany(s.server.SignInNewUser("Other"), *s.invite.InviteCode) },
		"unit deleted":    func(s scenario) { s.server.Exec("UPDATE units SET deleted_at = '2027-03-10T09:00:00.000Z'") },
		"member removed": func(s scenario) {
			joinCompany(s.user, *s.invite.InviteCode)
			s.company.Admin.Delete("/memberships/" + s.invite.ID)
		},
		"inviter removed": func(s scenario) {
			s.company.AddMember(api.RoleAdmin, "").Delete("/memberships/" + s.company.Admin.MembershipID)
		},
	} {
		t.Run(name, func(t *testing.T) {
			server := apitest.Start(t)
			company, user := server.CreateCompany(), server.SignInNewUser("Name")
			invite := company.Invite(api.RoleManager, company.CreateUnit("Site", ""))
			invalidate(scenario{server, company, user, invite})

			server.RequireNoWrite(t, func() {
				joinCompany(user, *invite.InviteCode).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidInviteCode)
			})
		})
	}
}

func TestJoinByAMemberLeavesTheInviteUnused(t *testing.T) {
	server := apitest.Start(t)
	company := server.CreateCompany()
	invite := company.Invite(api.RoleInspector, "")

	server.RequireNoWrite(t, func() {
		joinCompany(company.Admin, *invite.InviteCode).RequireError(http.StatusConflict, api.ErrorCodeAlreadyMember)
	})
}

func TestJoinAfterRemovalContinuesTheScopeCounter(t *testing.T) {
	server := apitest.Start(t)
	company := server.CreateCompany()
	member := company.AddMember(api.RoleInspector, "")
	member.Delete("/memberships/" + member.MembershipID).RequireStatus(http.StatusNoContent)
	invite := company.Invite(api.RoleInspector, "")

	joinCompany(member, *invite.InviteCode).RequireStatus(http.StatusOK)

	require.Greater(t, getScopeCounter(server, invite.ID), getScopeCounter(server, member.MembershipID))
}

func createEmailedInviteCode(company *apitest.Company, email string) string {
	return *apitest.Decode[api.Membership](inviteByEmail(company, email), http.StatusCreated).InviteCode
}

func TestRemovedMemberCannotRejoinWithASecondInviteToTheirAddress(t *testing.T) {
	server := apitest.Start(t)
	company, invitee := server.CreateCompany(), server.SignIn(inviteeEmail)
	firstCode, secondCode := createEmailedInviteCode(company, inviteeEmail), createEmailedInviteCode(company, inviteeEmail)
	joined := apitest.Decode[api.CompanyMembership](joinCompany(invitee, firstCode), http.StatusOK)

	company.Admin.Delete("/memberships/" + joined.Membership.ID).RequireStatus(http.StatusNoContent)

	joinCompany(invitee, secondCode).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidInviteCode)
}

func TestJoinKeepsAnotherCompanysInviteToTheSameAddress(t *testing.T) {
	server := apitest.Start(t)
	invitee := server.SignIn(inviteeEmail)
	otherCompanyCode := createEmailedInviteCode(server.CreateCompany(), inviteeEmail)

	joinCompany(invitee, createEmailedInviteCode(server.CreateCompany(), inviteeEmail)).RequireStatus(http.StatusOK)

	joinCompany(invitee, otherCompanyCode).RequireStatus(http.StatusOK)
}
