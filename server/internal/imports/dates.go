package imports

import (
	"cmp"
	"regexp"
	"strconv"
	"strings"
	"time"
	"unicode"

	"github.com/xuri/excelize/v2"

	"holdfast/server/api"
	"holdfast/server/internal/register"
)

const (
	minYear, maxYear = 1900, 2199
	// A two-digit year from this one on is in the 20th century.
	twoDigitYearPivot = 70
	// Day numbers from 1954 to 2119. Other five-digit numbers are not dates.
	minDayNumber, maxDayNumber = 20_000, 80_000
)

var (
	timeOfDayPattern = regexp.MustCompile(`(?i)[ T,]+\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?\s*([AP]M)?\s*(Z|UTC|[+-]\d{2}:?\d{2})?$`)
	// monthSpellings are in English, Italian, French and German.
	monthSpellings = []string{
		"january jan gennaio gen janvier janv januar", "february feb febbraio fevrier fevr februar",
		"march mar marzo mars marz mrz", "april apr aprile avril avr", "may maggio mag mai", "june jun giugno giu juin juni",
		"july jul luglio lug juillet juil juli", "august aug agosto ago aout", "september sep sept settembre set septembre",
		"october oct ottobre ott octobre oktober okt", "november nov novembre", "december dec dicembre dic decembre dezember dez",
	}
	monthsByName = indexMonthNames()
)

// dateReadings are the dates that a text can mean, as YYYY-MM-DD. A reading is empty when no such date exists.
// They are equal when the text does not depend on the order of day and month.
type dateReadings struct {
	dayFirstOn, monthFirstOn string
}

func (r dateReadings) isAmbiguous() bool {
	return r.dayFirstOn != "" && r.monthFirstOn != "" && r.dayFirstOn != r.monthFirstOn
}

// selectDate takes an empty order only for a column without ambiguous values.
func (r dateReadings) selectDate(order api.ImportDateOrder) string {
	switch order {
	case api.ImportDateOrderDayFirst:
		return r.dayFirstOn
	case api.ImportDateOrderMonthFirst:
		return r.monthFirstOn
	default:
		return cmp.Or(r.dayFirstOn, r.monthFirstOn)
	}
}

// parseDate reads a full date, a month and year, a year, or a spreadsheet's day number. A partial date is the first
// day of its period.
func parseDate(text string, uses1904Dates bool) dateReadings {
	if date := convertDayNumber(text, uses1904Dates); date != "" {
		return dateReadings{date, date}
	}
	if strings.Contains(text, ":") {
		text = timeOfDayPattern.ReplaceAllString(text, "")
	}
	parts := strings.FieldsFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || strings.ContainsRune("/.,-–", character)
	})
	var date string
	switch {
	case len(parts) == 1 && len(text) == len("20210415"):
		date = buildDate(text[:4], text[4:6], text[6:])
	case len(parts) == 1 && len(text) == len("2021"):
		date = buildDate(text, "1", "1")
	case len(parts) == 2 && isFullYear(parts[0]):
		date = buildDate(parts[0], parts[1], "1")
	case len(parts) == 2:
		date = buildDate(parts[1], parts[0], "1")
	case len(parts) == 3 && isFullYear(parts[0]):
		date = buildDate(parts[0], parts[1], parts[2])
	case len(parts) == 3 && isDigits(parts[0]) && isDigits(parts[1]):
		return dateReadings{buildDate(parts[2], parts[1], parts[0]), buildDate(parts[2], parts[0], parts[1])}
	case len(parts) == 3:
		date = cmp.Or(buildDate(parts[2], parts[1], trimOrdinal(parts[0])), buildDate(parts[2], parts[0], trimOrdinal(parts[1])))
	}
	return dateReadings{date, date}
}

// convertDayNumber returns "" unless text is a day number, with or without a fraction for the time of day.
func convertDayNumber(text string, uses1904Dates bool) string {
	wholePart, fraction, hasFraction := strings.Cut(text, ".")
	if !isDigits(wholePart) || (hasFraction && !isDigits(fraction)) {
		return ""
	}
	dayNumber, err := strconv.Atoi(wholePart)
	if err != nil || dayNumber < minDayNumber || dayNumber > maxDayNumber {
		return ""
	}
	date, err := excelize.ExcelDateToTime(float64(dayNumber), uses1904Dates)
	if err != nil {
		return ""
	}
	return date.Format(time.DateOnly)
}

// buildDate returns "" for a date that does not exist. monthText is a number or a name.
func buildDate(yearText, monthText, dayText string) string {
	year, day, month := parseDigits(yearText), parseDigits(dayText), parseDigits(monthText)
	if month < 0 {
		month = monthsByName[register.NormalizeTerm(monthText)]
	}
	if len(yearText) == 2 && year >= twoDigitYearPivot {
		year += 1900
	} else if len(yearText) == 2 {
		year += 2000
	}
	date := time.Date(year, time.Month(month), day, 0, 0, 0, 0, time.UTC)
	if !isDigits(yearText) || year < minYear || year > maxYear || int(date.Month()) != month || date.Day() != day {
		return ""
	}
	return date.Format(time.DateOnly)
}

// parseDigits returns -1 for text that is not a whole number.
func parseDigits(text string) int {
	number, err := strconv.Atoi(text)
	if err != nil || !isDigits(text) {
		return -1
	}
	return number
}

func isDigits(text string) bool {
	return text != "" && !strings.ContainsFunc(text, func(character rune) bool { return character < '0' || character > '9' })
}

func isFullYear(text string) bool {
	return len(text) == len("2021") && isDigits(text)
}

// trimOrdinal turns "1st" and "1er" into "1".
func trimOrdinal(text string) string {
	return strings.TrimRightFunc(text, unicode.IsLetter)
}

func indexMonthNames() map[string]int {
	months := map[string]int{}
	for index, spellings := range monthSpellings {
		for name := range strings.FieldsSeq(spellings) {
			months[name] = index + 1
		}
	}
	return months
}
