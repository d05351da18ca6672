package inspections_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

const day = 24 * time.Hour

func getInspection(device *apitest.Device, id string) api.InspectionDetail {
	return apitest.Decode[api.InspectionDetail](device.Get("/inspections/"+id), http.StatusOK)
}

func listDefectIDs(defects []api.Defect) []string {
	var ids []string
	for _, defect := range defects {
		ids = append(ids, defect.ID)
	}
	return ids
}

func TestFitInspectionMovesDueDate(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	inspectionID := org.InspectItem(itemID, api.VerdictFit, nil)

	item := org.GetItem(itemID)
	assert.Equal(t, new(apitest.Today), item.LastInspectedOn)
	assert.Equal(t, "2028-03-10", item.NextDueOn)
	assert.Equal(t, inspectionID, item.LastInspection.ID)
}

func TestAcceptanceCheck11TimelineShowsInspectorTimeAndReport(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID, reportRef := org.CreateItem(nil), uuid.NewString()
	inspector := org.AddInspector()
	inspector.Create("inspection.create", org.BuildInspection(api.TargetTypeItem, itemID, api.VerdictFit, apitest.Object{"reportRef": reportRef}))
	inspector.Upload(org.CompanyID, reportRef, []byte("%PDF-1.7\n")).RequireStatus(http.StatusCreated)

	manager := org.AddManager(org.DepartmentAID)
	event := manager.GetLatestEvent(itemID)

	assert.Equal(t, api.EventKindInspected, event.Kind)
	assert.Equal(t, "inspector", event.ActorName)
	assert.Equal(t, apitest.StartTime, event.At)
	manager.Get("/files/" + event.Inspection.ReportRef).RequireStatus(http.StatusOK)
}

func TestInspectionDateIsReadInCompanyTimeZone(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	org.InspectItem(itemID, api.VerdictFit, apitest.Object{"doneOn": "2027-03-04T23:30:00Z"})

	assert.Equal(t, new("2027-03-05"), org.GetItem(itemID).LastInspectedOn)
}

func TestFutureDoneOnCannotPostponeDueDate(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	org.InspectItem(itemID, api.VerdictFit, apitest.Object{"doneOn": "2030-01-01T00:00:00Z"})

	assert.Equal(t, "2028-03-10", org.GetItem(itemID).NextDueOn)
}

func TestFutureDoneOnShowsAsTheArrivalInTheLastInspection(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	org.InspectItem(itemID, api.VerdictFit, apitest.Object{"doneOn": "2030-01-01T00:00:00Z"})

	assert.WithinDuration(t, apitest.StartTime, org.GetItem(itemID).LastInspection.DoneOn, 0)
}

func TestOlderInspectionThatArrivesLateKeepsLatestDate(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	latestID := org.InspectItem(itemID, api.VerdictFit, nil)

	org.InspectItem(itemID, api.VerdictFit, apitest.Object{"doneOn": apitest.StartTime.Add(-5 * day)})

	assert.Equal(t, latestID, org.GetItem(itemID).LastInspection.ID)
}

func TestUnfitInspectionOpensDefectWithItsID(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	inspectionID := org.InspectItem(itemID, api.VerdictUnfit, apitest.Object{"note": "Cut strap"})

	expected := api.Defect{ID: inspectionID, Kind: api.DefectKindFailedInspection, At: apitest.StartTime, Note: new("Cut strap")}
	assert.Equal(t, []api.Defect{expected}, org.GetItem(itemID).OpenDefects)
}

func TestFitInspectionClosesOnlyListedDefects(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	seenID := org.InspectItem(itemID, api.VerdictUnfit, nil)
	unseenID := org.Apply("item.quarantine", itemID, apitest.Object{"reason": "damage"})

	org.InspectItem(itemID, api.VerdictFit, apitest.Object{"clearedDefectIds": []string{seenID}})

	assert.Equal(t, []string{unseenID}, listDefectIDs(org.GetItem(itemID).OpenDefects))
}

func TestUnfitInspectionClosesNoDefect(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	firstID := org.InspectItem(itemID, api.VerdictUnfit, nil)

	secondID := org.InspectItem(itemID, api.VerdictUnfit, apitest.Object{"clearedDefectIds": []string{firstID}})

	assert.Equal(t, []string{firstID, secondID}, listDefectIDs(org.GetItem(itemID).OpenDefects))
}

func TestClearingFallArrestWithoutNoteIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	defectID := org.Apply("item.quarantine", itemID, apitest.Object{"reason": "fallArrest"})
	payload := org.BuildInspection(api.TargetTypeItem, itemID, api.VerdictFit, apitest.Object{"clearedDefectIds": []string{defectID}, "note": " "})

	org.RequireRefusal(org.NewCreation("inspection.create", payload), api.ErrorCodeClearanceNoteRequired)
}

func TestClearingFallArrestWithNoteClosesIt(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	defectID := org.Apply("item.quarantine", itemID, apitest.Object{"reason": "fallArrest"})

	org.InspectItem(itemID, api.VerdictFit, apitest.Object{"clearedDefectIds": []string{defectID}, "note": "Cleared by the manufacturer"})

	assert.Empty(t, org.GetItem(itemID).OpenDefects)
}

func TestFitVerdictIsRefusedWithoutPassingResults(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	for name, results := range map[string][]apitest.Object{
		"one point fails": apitest.BuildResults(api.OutcomePass, api.OutcomeFail),
		"all points N/A":  apitest.BuildResults(api.OutcomeNa),
		"no points":       apitest.BuildResults(),
	} {
		t.Run(name, func(t *testing.T) {
			payload := org.BuildInspection(api.TargetTypeItem, itemID, api.VerdictFit, apitest.Object{"results": results})
			org.WithTest(t).RequireRefusal(org.NewCreation("inspection.create", payload), api.ErrorCodeVerdictMismatch)
		})
	}
}

func TestUnfitVerdictIsAcceptedWithoutFailedPoint(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)

	org.InspectItem(itemID, api.VerdictUnfit, apitest.Object{"results": apitest.BuildResults(api.OutcomePass)})

	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}

func TestInspectionOfRetiredItemLeavesItRetired(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.Apply("item.retire", itemID, apitest.Object{"reason": "endOfLife"})

	org.InspectItem(itemID, api.VerdictFit, nil)

	assert.NotNil(t, org.GetItem(itemID).RetiredOn)
}

func TestInspectionRestoresDeletedItemAndItsUnit(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	org.Edit("item.delete", itemID, nil)
	org.Edit("unit.delete", org.DepartmentAID, nil)

	org.InspectItem(itemID, api.VerdictUnfit, nil)

	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
	assert.True(t, org.HasRecord(org.DepartmentAID))
}

func TestInspectionOfDeletedItemAttachesToItemWithSameSerial(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	deletedID := org.CreateItem(apitest.Object{"serial": "A1"})
	org.Edit("item.delete", deletedID, nil)
	successorID := org.CreateItem(apitest.Object{"serial": "a1"})

	org.InspectItem(deletedID, api.VerdictUnfit, nil)

	assert.Len(t, org.GetItem(successorID).OpenDefects, 1)
	assert.False(t, org.HasRecord(deletedID))
}

func TestInspectionIDCannotBeReused(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	inspectionID := org.InspectItem(itemID, api.VerdictUnfit, nil)
	payload := org.BuildInspection(api.TargetTypeItem, itemID, api.VerdictFit, nil)

	org.RequireRefusal(org.NewMutation("inspection.create", inspectionID, payload), api.ErrorCodeDuplicateID)
}

func TestFilledInSnapshotSurvivesLaterEdit(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(apitest.Object{"serial": "A1", "priorInspectedOn": "2026-05-01"})
	inspectionID := org.InspectItem(itemID, api.VerdictFit, nil)

	org.Edit("item.update", itemID, apitest.Object{"serial": "B2"})

	snapshot := getInspection(org.Device, inspectionID).Inspection.Snapshot
	assert.Equal(t, new("A1"), snapshot.Target.Serial)
	assert.Equal(t, new("Dept A"), snapshot.Target.UnitName)
	assert.Equal(t, "admin", snapshot.Inspector.Name)
	assert.Equal(t, new("2026-05-01"), snapshot.PreviousInspectedOn)
	assert.Equal(t, new("2028-03-10"), snapshot.NextDueOn)
}

func TestSentSnapshotIsStoredUnchanged(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	snapshot := api.InspectionSnapshot{
		Language: api.LanguageIt, Company: api.CompanySnapshot{Name: "Old name", TimeZone: "Europe/Rome"},
		Inspector: api.InspectorSnapshot{Name: "Niccolò <b>"}, Target: api.TargetSnapshot{Name: "Petzl Avao"},
		ClearedDefects: []api.Defect{}, AbsentMembers: []api.AbsentMemberSnapshot{},
	}

	inspectionID := org.InspectItem(org.CreateItem(nil), api.VerdictFit, apitest.Object{"snapshot": snapshot})

	assert.Equal(t, snapshot, getInspection(org.Device, inspectionID).Inspection.Snapshot)
}

func TestDatabaseRefusesToChangeInspections(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	org.InspectItem(org.CreateItem(nil), api.VerdictUnfit, nil)

	for _, statement := range []string{
		"UPDATE inspections SET verdict = 'fit'", "DELETE FROM inspections", "INSERT OR REPLACE INTO inspections SELECT * FROM inspections",
	} {
		err := org.Server.DB.Write(t.Context(), func(tx *gorm.DB) error { return tx.Exec(statement).Error })
		assert.ErrorContains(t, err, "append-only", statement)
	}
}

func TestManagerCannotReadInspectionOutsideBranch(t *testing.T) {
	t.Parallel()
	org := apitest.StartOrganization(t)
	inspectionID := org.InspectItem(org.CreateItem(nil), api.VerdictFit, nil)

	org.AddManager(org.DepartmentBID).Get("/inspections/"+inspectionID).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}
