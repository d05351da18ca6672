package imports

import (
	"strings"
	"unicode"

	"holdfast/server/api"
	"holdfast/server/internal/register"
)

const (
	monthsPerYear = 12
	daysPerWeek   = 7
	daysPerYear   = 365
	// roundingDayCount lets 30 days count as a month, and 360 as a year.
	roundingDayCount = 5
)

// defaultUnitsByField lists the columns that hold a period.
var defaultUnitsByField = map[api.ImportField]register.PeriodUnit{
	api.ImportFieldIntervalMonths:   register.Months,
	api.ImportFieldServiceLifeYears: register.Years,
}

func (s *source) resolvePeriodUnits() {
	s.periodUnitsByField = map[api.ImportField]register.PeriodUnit{}
	for field, defaultUnit := range defaultUnitsByField {
		if index, isMatched := s.indexesByField[field]; isMatched {
			s.periodUnitsByField[field] = getHeaderUnit(s.Header.GetCell(index), defaultUnit)
		}
	}
}

// getHeaderUnit returns the unit of a column's bare numbers. It returns "" when the header suggests a meaning that is
// not understood, as in "Frequency (per year)".
func getHeaderUnit(header string, defaultUnit register.PeriodUnit) register.PeriodUnit {
	if hint := register.NormalizeTerm(headerHintPattern.FindString(header)); hint != "" {
		unit, _ := register.PeriodUnits.Parse(strings.TrimPrefix(hint, "in"))
		return unit
	}
	for word := range strings.FieldsFuncSeq(header, func(character rune) bool { return !unicode.IsLetter(character) }) {
		if unit, isKnown := register.PeriodUnits.Parse(word); isKnown && unit != defaultUnit {
			return ""
		}
	}
	return defaultUnit
}

// readMonthCount reads a period in the unit of its cell, or else of its header, and rounds it down to whole months.
func (r *rowReader) readMonthCount(field api.ImportField) *int {
	count, unitText := r.readQuantity(field)
	if count == nil {
		return nil
	}
	unit := r.periodUnitsByField[field]
	if unitText != "" {
		unit, _ = register.PeriodUnits.Parse(unitText)
	}
	switch unit {
	case register.Days:
		return new(convertDaysToMonths(*count))
	case register.Weeks:
		return new(convertDaysToMonths(*count * daysPerWeek))
	case register.Months:
		return count
	case register.Years:
		return new(*count * monthsPerYear)
	default:
		r.fail(api.ImportErrorCodeInvalidNumber, field)
		return nil
	}
}

// readServiceLifeYears returns nil for a life of less than a year, which only the expiry can express.
func (r *rowReader) readServiceLifeYears() *int {
	monthCount := r.readMonthCount(api.ImportFieldServiceLifeYears)
	if monthCount == nil || (*monthCount > 0 && *monthCount < monthsPerYear) {
		return nil
	}
	return new(*monthCount / monthsPerYear)
}

func convertDaysToMonths(dayCount int) int {
	return (dayCount + roundingDayCount) * monthsPerYear / daysPerYear
}
