// Package calendar does arithmetic on calendar dates, which are valid YYYY-MM-DD strings and so compare as text.
package calendar

import "time"

// GetDateInZone returns the date that a wall clock in location shows at the instant.
func GetDateInZone(at time.Time, location *time.Location) string {
	return at.In(location).Format(time.DateOnly)
}

// GetStartOfDay returns the first instant of date in location.
func GetStartOfDay(date string, location *time.Location) time.Time {
	year, month, day := parseDate(date).Date()
	start := time.Date(year, month, day, 0, 0, 0, 0, location)
	if start.Day() != day {
		// Daylight saving skips midnight in this zone, so the day starts at the transition.
		_, start = start.ZoneBounds()
	}
	return start
}

// AddDays returns the date dayCount days after date.
func AddDays(date string, dayCount int) string {
	return parseDate(date).AddDate(0, 0, dayCount).Format(time.DateOnly)
}

// AddMonths returns the date monthCount months after date. Unlike time.AddDate, it clamps to the end of the month.
func AddMonths(date string, monthCount int) string {
	year, month, day := parseDate(date).Date()
	lastDay := time.Date(year, month+time.Month(monthCount)+1, 0, 0, 0, 0, 0, time.UTC)
	return lastDay.AddDate(0, 0, min(day-lastDay.Day(), 0)).Format(time.DateOnly)
}

func parseDate(date string) time.Time {
	parsed, err := time.Parse(time.DateOnly, date)
	if err != nil {
		panic("calendar: date was not validated: " + err.Error())
	}
	return parsed
}
