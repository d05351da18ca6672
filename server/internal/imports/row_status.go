package imports

import (
	"regexp"
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/duedate"
	"holdfast/server/internal/register"
)

var (
	// passPattern allows no mark that could deny or doubt a pass, as in "OK?" or "✗ OK".
	passPattern = regexp.MustCompile(`^[\pL\pM\s._/()✓✔✅☑-]*$`)
	// statusesBySeverity is ordered from the best to the worst.
	statusesBySeverity = []duedate.Status{duedate.InService, duedate.Due, duedate.Overdue, duedate.OutOfService, duedate.Retired}
)

// readStatus returns the worse of the result and the status. In an export, a system and its components show each
// other's status, so it is ignored where one of them states its own defect or retirement.
func (r *rowReader) readStatus() duedate.Status {
	severity := 0
	for _, field := range []api.ImportField{api.ImportFieldResult, api.ImportFieldStatus} {
		status := readTerm(r, field, register.Statuses, api.ImportErrorCodeUnknownResult)
		if status == duedate.InService && !passPattern.MatchString(r.readText(field)) {
			r.fail(api.ImportErrorCodeUnknownResult, field)
		}
		if field == api.ImportFieldStatus && r.isExport && r.hasOwnCauseBySystemKey[r.readSystemKey()] {
			continue
		}
		severity = max(severity, slices.Index(statusesBySeverity, status))
	}
	return statusesBySeverity[severity]
}

// hasOwnCause reports whether the row states a defect or a retirement.
func (r *rowReader) hasOwnCause() bool {
	return r.readText(api.ImportFieldDefects) != "" || r.readText(api.ImportFieldRetiredOn) != ""
}

// isPass reports whether nothing in the row speaks against the use of its equipment.
func (r *rowReader) isPass() bool {
	status := r.readStatus()
	return r.err == nil && (status == duedate.InService || status == duedate.Due) && !r.hasOwnCause()
}

func isUnusable(status duedate.Status) bool {
	return status == duedate.OutOfService || status == duedate.Retired
}
