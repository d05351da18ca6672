package imports

import (
	"cmp"
	"regexp"
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/calendar"
	"holdfast/server/internal/duedate"
	"holdfast/server/internal/model"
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

// hasCauseOfSystemStatus is hasOwnCause, except that a retired item is no component, and so explains nothing.
func (r *rowReader) hasCauseOfSystemStatus() bool {
	isRetired := r.readText(api.ImportFieldRetiredOn) != "" ||
		readTerm(r, api.ImportFieldStatus, register.Statuses, api.ImportErrorCodeUnknownResult) == duedate.Retired
	return r.hasOwnCause() && (!isRetired || r.readRecordType() == api.TargetTypeFallSystem)
}

// isPass reports whether no result, status, defect or retirement in the row speaks against the use of its equipment.
func (r *rowReader) isPass() bool {
	status := r.readStatus()
	return r.err == nil && (status == duedate.InService || status == duedate.Due) && !r.hasOwnCause()
}

// hasUnfitDuplicate reports whether a later row about this item does not show it as usable.
func (r *rowReader) hasUnfitDuplicate(today string) bool {
	return slices.ContainsFunc(r.identity.duplicateIndexes, func(rowIndex int) bool {
		duplicate := r.newRowReader(rowIndex)
		return duplicate.isPastServiceLife(today) || !duplicate.isPass()
	})
}

// isPastServiceLife reports whether the row's item has expired or is past its wash limit.
func (r *rowReader) isPastServiceLife(today string) bool {
	washes := duedate.Facts{WashCount: *cmp.Or(r.readInteger(api.ImportFieldWashCount), new(0)), WashLimit: r.readInteger(api.ImportFieldWashLimit)}
	expiresOn := r.readExpiresOn()
	return washes.IsPastWashLimit() || (expiresOn != nil && *expiresOn < today)
}

// readExpiresOn returns the stated expiry, or else the end of the service life. An export states every expiry.
func (r *rowReader) readExpiresOn() *string {
	if expiresOn := r.readDate(api.ImportFieldExpiresOn); expiresOn != nil || r.isExport {
		return expiresOn
	}
	if lifeMonthCount := r.readMonthCount(api.ImportFieldServiceLifeYears); lifeMonthCount != nil {
		if manufacturedOn := r.readRequiredDate(api.ImportFieldManufacturedOn); manufacturedOn != "" {
			return new(calendar.AddMonths(manufacturedOn, *lifeMonthCount))
		}
	}
	return nil
}

// readEarliestDueOn returns the earlier of the stated next inspection and the one that the row's other dates give.
func (r *rowPlanner) readEarliestDueOn() string {
	dueOn := duedate.ComputeNextDueOn(duedate.Schedule{
		CreatedOn:        *cmp.Or(r.readDate(api.ImportFieldInstalledOn), r.readDate(api.ImportFieldCreatedOn), new(r.op.GetOccurredOn())),
		FirstUseOn:       r.readDate(api.ImportFieldFirstUseOn),
		PriorInspectedOn: r.readDate(api.ImportFieldPriorInspectedOn),
		IntervalMonths:   r.readIntervalMonths(r.readCategory()),
	})
	return min(dueOn, *cmp.Or(r.readDate(api.ImportFieldNextDueOn), &dueOn))
}

// isUsable reports whether the own status of prepared or stored equipment allows its use today.
func (p *planner) isUsable(equipment model.Equipment) bool {
	if item, isItem := equipment.(*model.Item); isItem && item.GetStatusFacts().IsPastWashLimit() {
		return false
	}
	return !isWithdrawn(equipment) && equipment.GetCondition().NextDueOn >= p.op.GetOccurredOn()
}

// isWithdrawn reports whether equipment is retired or has an open defect.
func isWithdrawn(equipment model.Equipment) bool {
	return equipment.GetCondition().IsRetired() || len(equipment.GetCondition().OpenDefects) > 0
}

// checkStoredCondition keeps an unsafe row from being skipped in silence. An import never changes a stored record, so
// the user has to act, and this error replaces any other.
func (r *rowPlanner) checkStoredCondition(stored, imported model.Equipment) {
	failedOn := max(model.GetText(imported.GetSchedule().PriorInspectedOn), model.GetText(imported.GetCondition().RetiredOn))
	isSuperseded := failedOn != "" && model.GetText(stored.GetCondition().LastInspectedOn) > failedOn
	hasNewFailure := !isWithdrawn(stored) && isWithdrawn(imported) && !isSuperseded
	if hasNewFailure || (r.isUsable(stored) && (r.isPastServiceLife(r.op.GetOccurredOn()) || r.statesMissedInspection(stored))) {
		r.err = &rowError{code: api.ImportErrorCodeExistsInService, field: api.ImportFieldSerial}
	}
}

// statesMissedInspection reports whether the row says that it is overdue, and stored has no inspection after the row's
// dates. An exported status may be that of the fall system.
func (r *rowPlanner) statesMissedInspection(stored model.Equipment) bool {
	dueOn := r.readDate(api.ImportFieldNextDueOn)
	isPastDue := dueOn != nil && *dueOn < r.op.GetOccurredOn() && isInLaterMonth(stored.GetCondition().NextDueOn, *dueOn)
	statedOn := cmp.Or(r.readDate(api.ImportFieldPriorInspectedOn), dueOn)
	isSuperseded := statedOn != nil && model.GetText(duedate.GetLatestInspectedOn(stored.GetSchedule())) > *statedOn
	return (isPastDue || (r.readStatus() == duedate.Overdue && !r.isExport)) && !isSuperseded
}

func isUnusable(status duedate.Status) bool {
	return status == duedate.OutOfService || status == duedate.Retired
}
