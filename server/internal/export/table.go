package export

import (
	"holdfast/server/api"
	"holdfast/server/internal/register"
)

// The column widths, in characters.
const (
	narrow = 14
	medium = 24
	wide   = 44
)

// cell is nil, a string, an int, a date, or a time.Time in the company's time zone.
type cell = any

// date is a calendar date, YYYY-MM-DD.
type date string

type column struct {
	header register.Term
	width  float64
}

// table is the content of a CSV file or a sheet.
type table struct {
	name    register.Term
	columns []column
	// produceRows passes each row to writeRow, and stops at its first error.
	produceRows func(writeRow rowWriter) error
}

// rowWriter takes one cell for each column.
type rowWriter func(cells ...cell) error

func (t table) listHeaders(language api.Language) []cell {
	headers := make([]cell, len(t.columns))
	for index, column := range t.columns {
		headers[index] = column.header.GetText(language)
	}
	return headers
}

func toCell[Value string | int](value *Value) cell {
	if value == nil {
		return nil
	}
	return *value
}

func toDateCell(value *string) cell {
	if value == nil {
		return nil
	}
	return date(*value)
}
