// Package instant formats instants for storage.
package instant

import "time"

const layout = "2006-01-02T15:04:05.000Z"

// Format returns t as fixed-width RFC 3339 text in UTC, so that stored instants sort as strings.
func Format(t time.Time) string {
	return t.UTC().Format(layout)
}

// Parse reads text that Format wrote.
func Parse(text string) (time.Time, error) {
	return time.Parse(layout, text)
}
