package companies_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func TestCompanyUpdateReachesOtherDevices(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	inspector := org.AddInspector()
	inspector.Pull()

	org.Edit("company.update", org.CompanyID, apitest.Object{"name": "New Co", "address": "Via Roma 1"})

	company := apitest.GetRecord[api.Company](inspector, org.CompanyID)
	assert.Equal(t, "New Co", company.Name)
	assert.Equal(t, new("Via Roma 1"), company.Address)
}

func TestNewTimeZoneAppliesToRestOfPush(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	creation := org.NewCreation("item.create", org.BuildItem(nil))

	org.Push(org.NewEdit("company.update", org.CompanyID, apitest.Object{"timeZone": "Pacific/Honolulu"}), creation).RequireStatus(http.StatusOK)

	assert.Equal(t, "2027-03-09", org.GetItem(creation.RecordID).CreatedOn)
}

func TestCompanyUpdateRefusesUnknownTimeZone(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.RequireFieldError(org.NewEdit("company.update", org.CompanyID, apitest.Object{"timeZone": "Local"}), "timeZone", api.FieldErrorCodeInvalid)
}

func TestStaleCompanyUpdateGivesConflict(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	stale := org.NewEdit("company.update", org.CompanyID, apitest.Object{"name": "Mine"})
	org.Edit("company.update", org.CompanyID, apitest.Object{"name": "Theirs"})

	assert.NotNil(t, org.RequireRefusal(stale, api.ErrorCodeVersionConflict).ServerRecord)
}
