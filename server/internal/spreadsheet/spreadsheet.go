// Package spreadsheet reads CSV and XLSX files into rows of text, within fixed limits.
package spreadsheet

import (
	"bytes"
	"slices"
	"strings"
	"unicode"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
)

// ContentTypeXLSX is the media type of a workbook.
const ContentTypeXLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

// MaxExactDigitCount is how many digits of a number a spreadsheet keeps. It replaces the rest with zeros.
const MaxExactDigitCount = 15

const (
	maxRowCount    = 50_000
	maxColumnCount = 256
	maxCellCount   = 2_500_000
	// A workbook stores a shared or merged text once, so its size does not bound the text of its cells.
	maxTextByteCount = 100 << 20
	// The header is among this many first rows that are not empty.
	headerSearchRowCount = 30
)

var (
	zipSignature = []byte("PK\x03\x04")
	// Both an encrypted workbook and an XLS file are compound files.
	compoundFileSignature = []byte("\xD0\xCF\x11\xE0")
)

// Options say how to read a file.
type Options struct {
	// Encoding applies to a CSV file without a byte order mark. The default is UTF-8.
	Encoding api.ImportEncoding
	// SheetName selects a sheet of a workbook. The default is the visible sheet with the best header.
	SheetName string
	// IsKnownHeader tells the header from a title above it.
	IsKnownHeader func(text string) bool
}

// Row is a row with at least one value.
type Row struct {
	// Line is the one-based line of a CSV file, or row of a sheet, on which the row starts.
	Line int
	// Cells are the values as a spreadsheet shows them, trimmed, without the empty ones at the end.
	Cells []string
	// HasExtraCells marks a CSV row in which an unquoted delimiter may have shifted the values.
	HasExtraCells bool
	// HasUnclosedQuote marks a CSV row whose cell boundaries are unknown.
	HasUnclosedQuote bool
	// fieldCount is the number of cells in the file, the empty ones at the end included.
	fieldCount int
	// rawCells are the stored values of an XLSX row, before number formats.
	rawCells []string
}

// GetCell returns the text at a zero-based column index, or "" past the end of the row.
func (r Row) GetCell(index int) string {
	if index >= len(r.Cells) {
		return ""
	}
	return r.Cells[index]
}

// GetRawCell is GetCell without the number format. For a date cell it returns the day number.
func (r Row) GetRawCell(index int) string {
	if index >= len(r.rawCells) {
		return r.GetCell(index)
	}
	return r.rawCells[index]
}

// Table is a header and the rows below it.
type Table struct {
	Header Row
	Rows   []Row
	// SheetNames lists the visible sheets of a workbook. It is empty for a CSV file.
	SheetNames []string
	SheetName  string
	// Uses1904Dates says that day numbers count from 1904, not 1900.
	Uses1904Dates bool
}

// IsCSV reports whether the table came from a CSV file.
func (t *Table) IsCSV() bool { return len(t.SheetNames) == 0 }

// Read parses a CSV or XLSX file. Every error is an *apperror.Error that names the cause.
func Read(content []byte, options Options) (*Table, error) {
	read := readCSV
	switch {
	case bytes.HasPrefix(content, zipSignature):
		read = readXLSX
	case bytes.HasPrefix(content, compoundFileSignature):
		return nil, apperror.New(apperror.Invalid, api.ErrorCodeProtectedSpreadsheet, "file is an encrypted workbook or an XLS file")
	}
	table, err := read(content, options)
	if err != nil {
		return nil, err
	}
	if len(table.Rows) > 0 {
		headerIndex, _ := findHeader(table.Rows, options)
		table.Header = table.Rows[headerIndex]
		// A printed register repeats its header on every page.
		table.Rows = slices.DeleteFunc(table.Rows[headerIndex+1:], func(row Row) bool { return slices.Equal(row.Cells, table.Header.Cells) })
	}
	if len(table.Rows) == 0 {
		return nil, apperror.New(apperror.Invalid, api.ErrorCodeEmptySpreadsheet, "file has no rows below a header")
	}
	if len(table.Rows) > maxRowCount {
		return nil, newTooManyRowsError()
	}
	if table.IsCSV() {
		markExtraCells(table)
	}
	return table, nil
}

// markExtraCells allows empty cells past the header only if every row has them.
func markExtraCells(table *Table) {
	shortestRow := slices.MinFunc(table.Rows, func(first, second Row) int { return first.fieldCount - second.fieldCount })
	for index, row := range table.Rows {
		table.Rows[index].HasExtraCells = len(row.Cells) > table.Header.fieldCount ||
			row.fieldCount > max(table.Header.fieldCount, shortestRow.fieldCount)
	}
}

// findHeader returns the first of the leading rows with the highest score: the most known headers, then the most cells.
func findHeader(rows []Row, options Options) (headerIndex, bestScore int) {
	for index, row := range rows[:min(len(rows), headerSearchRowCount)] {
		knownCount, filledCount := 0, 0
		for _, cell := range row.Cells {
			if cell != "" {
				filledCount++
			}
			if options.IsKnownHeader(cell) {
				knownCount++
			}
		}
		if score := knownCount*(maxColumnCount+1) + filledCount; score > bestScore {
			headerIndex, bestScore = index, score
		}
	}
	return headerIndex, bestScore
}

// rowCollector drops empty rows and enforces the limits while a file is read.
type rowCollector struct {
	rows   []Row
	budget cellBudget
}

func (c *rowCollector) addRow(row Row) error {
	row.fieldCount = len(row.Cells)
	row.Cells, row.rawCells = trimCells(row.Cells), trimCells(row.rawCells)
	if len(row.Cells) == 0 {
		return nil
	}
	c.rows = append(c.rows, row)
	if len(c.rows) > maxRowCount+headerSearchRowCount {
		return newTooManyRowsError()
	}
	if len(row.Cells) > maxColumnCount {
		return newTooManyColumnsError()
	}
	return c.budget.addCells(row.Cells...)
}

// cellBudget counts cells and their text against the limits.
type cellBudget struct {
	cellCount, textByteCount int
}

func (b *cellBudget) addCells(cells ...string) error {
	b.cellCount += len(cells)
	for _, cell := range cells {
		b.textByteCount += len(cell)
	}
	if b.cellCount > maxCellCount || b.textByteCount > maxTextByteCount {
		return newTooLargeError("file must have at most %d cells and %d bytes of text", maxCellCount, maxTextByteCount)
	}
	return nil
}

// trimCells returns a copy, so that a row does not keep its reader's larger array alive.
func trimCells(cells []string) []string {
	length := 0
	for index, cell := range cells {
		if cells[index] = strings.TrimFunc(cell, isInvisible); cells[index] != "" {
			length = index + 1
		}
	}
	return slices.Clone(cells[:length])
}

// isInvisible covers white space, control characters and zero-width characters.
func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.IsControl(character) || unicode.Is(unicode.Cf, character)
}

func newTooManyRowsError() error {
	return apperror.New(apperror.Invalid, api.ErrorCodeTooManyRows, "file must have at most %d rows", maxRowCount)
}

func newTooManyColumnsError() error {
	return newTooLargeError("file must have at most %d columns", maxColumnCount)
}

func newTooLargeError(format string, args ...any) error {
	return apperror.New(apperror.Invalid, api.ErrorCodeSpreadsheetTooLarge, format, args...)
}

func newUnreadableError(cause any) error {
	return apperror.New(apperror.Invalid, api.ErrorCodeUnreadableSpreadsheet, "file is not valid CSV or XLSX: %v", cause)
}
