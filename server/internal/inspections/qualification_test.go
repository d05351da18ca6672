package inspections_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func TestLastInspectionJudgesTheQualificationOnItsDay(t *testing.T) {
	cases := map[string]struct {
		profile       apitest.Object
		expectedIssue *api.QualificationIssue
	}{
		"none":          {apitest.Object{"qualification": nil}, new(api.QualificationIssueMissing)},
		"ended":         {apitest.Object{"qualification": "Level 2", "qualificationExpiresOn": "2027-03-09"}, new(api.QualificationIssueLapsed)},
		"ending on day": {apitest.Object{"qualification": "Level 2", "qualificationExpiresOn": apitest.Today}, nil},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			o := apitest.StartOrganization(t)
			o.Company.Admin.Patch("/me", testCase.profile).RequireStatus(http.StatusOK)
			itemID := o.CreateItem(nil)

			o.InspectItem(itemID, api.VerdictFit, nil)

			assert.Equal(t, testCase.expectedIssue, o.GetItem(itemID).LastInspection.QualificationIssue)
		})
	}
}

func TestVoidingRestoresTheQualificationOfTheEarlierInspection(t *testing.T) {
	o := apitest.StartOrganization(t)
	itemID := o.CreateItem(nil)
	o.Company.Admin.Patch("/me", apitest.Object{"qualification": "Level 2"}).RequireStatus(http.StatusOK)
	o.InspectItem(itemID, api.VerdictFit, nil)
	o.Company.Admin.Patch("/me", apitest.Object{"qualification": nil}).RequireStatus(http.StatusOK)
	laterID := o.InspectItem(itemID, api.VerdictFit, nil)

	o.Apply("inspection.void", laterID, apitest.Object{"reason": "Wrong item"})

	assert.Nil(t, o.GetItem(itemID).LastInspection.QualificationIssue)
}
