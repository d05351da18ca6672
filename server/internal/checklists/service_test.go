package checklists_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

var harnessChecklist = apitest.Object{"category": "fullBodyHarness", "points": []apitest.Object{{"key": "webbing", "text": nil}}}

func TestUpdateReplacesPoints(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	checklistID := org.Create("checklist.create", harnessChecklist)
	points := []api.ChecklistPoint{{Key: "label", Text: new("Label is legible")}, {Key: "webbing"}}

	org.Edit("checklist.update", checklistID, apitest.Object{"points": points})

	assert.Equal(t, points, apitest.GetRecord[api.Checklist](org.AddInspector(), checklistID).Points)
}

func TestSecondChecklistForCategoryIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.Create("checklist.create", harnessChecklist)

	org.RequireRefusal(org.NewCreation("checklist.create", harnessChecklist), api.ErrorCodeDuplicateChecklist)
}

func TestDeletedChecklistFreesItsCategory(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.Edit("checklist.delete", org.Create("checklist.create", harnessChecklist), nil)

	assert.True(t, org.HasRecord(org.Create("checklist.create", harnessChecklist)))
}

func TestRepeatedPointKeyIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	creation := org.NewCreation("checklist.create", apitest.Object{"category": "helmet", "points": []apitest.Object{{"key": "shell"}, {"key": "shell"}}})

	org.RequireFieldError(creation, "points[1].key", api.FieldErrorCodeDuplicate)
}

func TestChecklistCannotLoseItsLastPoint(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	edit := org.NewEdit("checklist.update", org.Create("checklist.create", harnessChecklist), apitest.Object{"points": []apitest.Object{}})

	assert.Contains(t, *org.RequireRefusal(edit, api.ErrorCodeValidationFailed).Fields, "points")
}
