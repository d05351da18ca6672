package companies_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func buildCompanyRequest(companyID string) apitest.Object {
	return apitest.Object{"id": companyID, "name": "Test Co", "country": "IT", "timeZone": "Europe/Rome"}
}

func TestCreateCompanyMakesTheCallerItsAdmin(t *testing.T) {
	user := apitest.Start(t).SignInNewUser("Name")
	companyID := uuid.NewString()

	created := apitest.Decode[api.CompanyMembership](user.Post("/companies", buildCompanyRequest(companyID)), http.StatusCreated)

	assert.Equal(t, api.Company{
		ID: companyID, Version: 1, Name: "Test Co", Country: "IT", TimeZone: "Europe/Rome", CreatedAt: apitest.StartTime,
		RuleSetKey: "it@1", RuleSets: created.Company.RuleSets,
	}, created.Company)
	assert.Equal(t, api.Membership{
		ID: created.Membership.ID, CompanyID: companyID, UserID: &user.UserID, Role: api.RoleAdmin,
		Status: api.MembershipStatusActive, Name: new("Name"), Email: &user.Email, CreatedAt: apitest.StartTime,
	}, created.Membership)
}

func TestCreateCompanyWritesNothingWhenRepeated(t *testing.T) {
	server := apitest.Start(t)
	company := server.CreateCompany()

	server.RequireNoWrite(t, func() {
		repeated := apitest.Decode[api.CompanyMembership](company.Admin.Post("/companies", buildCompanyRequest(company.ID)), http.StatusCreated)
		assert.Equal(t, company.Admin.MembershipID, repeated.Membership.ID)
	})
}

func TestCreateCompanyRefusesTheIDOfAnotherUsersCompany(t *testing.T) {
	server := apitest.Start(t)
	company := server.CreateCompany()
	otherUser := server.SignInNewUser("Other")

	server.RequireNoWrite(t, func() {
		otherUser.Post("/companies", buildCompanyRequest(company.ID)).RequireError(http.StatusConflict, api.ErrorCodeDuplicateID)
	})
}

func TestCreateCompanyNamesEachInvalidField(t *testing.T) {
	user := apitest.Start(t).SignInNewUser("Name")

	fields := user.Post("/companies", apitest.Object{"id": "1", "name": "", "country": "XX", "timeZone": "Local"}).
		RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)

	assert.Equal(t, api.FieldErrors{"id": "invalid", "name": "required", "country": "invalid", "timeZone": "invalid"}, fields)
}

func TestCreateCompanyReportsAFullDiskAndStoresNothingOfThatRequest(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignInNewUser("Name")
	server.FillDatabase()

	// Requests succeed until they need a new page.
	createdCount := 0
	response := user.Post("/companies", buildCompanyRequest(uuid.NewString()))
	for ; response.Status == http.StatusCreated && createdCount < 1000; createdCount++ {
		response = user.Post("/companies", buildCompanyRequest(uuid.NewString()))
	}

	response.RequireError(http.StatusInsufficientStorage, api.ErrorCodeStorageFull)
	for _, table := range []string{"companies", "memberships", "events"} {
		assert.Equal(t, createdCount, apitest.Query[int](server, "SELECT count(*) FROM "+table), table)
	}
}
