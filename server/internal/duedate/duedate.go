// Package duedate holds the due date and status rules. The app has the same rules, and both are tested against
// testdata/due-date-and-status.json.
package duedate

import "holdfast/server/internal/calendar"

// Schedule holds the facts that decide a due date.
type Schedule struct {
	// CreatedOn is the installation date for a fall system.
	CreatedOn        string
	FirstUseOn       *string
	PriorInspectedOn *string
	LastInspectedOn  *string
	IntervalMonths   int
	ExpiresOn        *string
}

// ComputeNextDueOn adds the interval to the latest inspection, or else to first use or creation. Expiry caps it.
func ComputeNextDueOn(schedule Schedule) string {
	baseOn := schedule.CreatedOn
	if inspectedOn := GetLatestInspectedOn(schedule); inspectedOn != nil {
		baseOn = *inspectedOn
	} else if schedule.FirstUseOn != nil {
		baseOn = *schedule.FirstUseOn
	}
	nextDueOn := calendar.AddMonths(baseOn, schedule.IntervalMonths)
	if schedule.ExpiresOn != nil {
		return min(nextDueOn, *schedule.ExpiresOn)
	}
	return nextDueOn
}

// GetLatestInspectedOn returns the later of the recorded and the paper inspection date, or nil without either.
func GetLatestInspectedOn(schedule Schedule) *string {
	last, prior := schedule.LastInspectedOn, schedule.PriorInspectedOn
	if last == nil || (prior != nil && *prior > *last) {
		return prior
	}
	return last
}

// Status says whether equipment may be used.
type Status string

// The statuses.
const (
	InService    Status = "inService"
	Due          Status = "due"
	Overdue      Status = "overdue"
	OutOfService Status = "outOfService"
	Retired      Status = "retired"
)

// Facts holds the stored facts that decide a status.
type Facts struct {
	NextDueOn       string
	OpenDefectCount int
	RetiredOn       *string
	WashCount       int
	WashLimit       *int
}

// IsPastWashLimit reports whether a garment has had more washes than its label allows.
func (f Facts) IsPastWashLimit() bool {
	return f.WashLimit != nil && f.WashCount > *f.WashLimit
}

// GetStatus returns the status on the date today. The reminder window includes its last day.
func GetStatus(facts Facts, today string, reminderDays int) Status {
	switch {
	case facts.RetiredOn != nil:
		return Retired
	case facts.OpenDefectCount > 0:
		return OutOfService
	case today > facts.NextDueOn || facts.IsPastWashLimit():
		return Overdue
	case facts.NextDueOn <= calendar.AddDays(today, reminderDays):
		return Due
	default:
		return InService
	}
}
