package spreadsheet

import (
	"encoding/csv"
	"errors"
	"io"
	"math"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"holdfast/server/api"
)

// A spreadsheet program may write a delimiter for each of its 16,384 columns.
const maxLineByteCount = 64 << 10

var (
	delimiters      = []rune{',', ';', '\t', '|'}
	lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	encodingsByName = map[api.ImportEncoding]encoding.Encoding{
		"":                            unicode.UTF8,
		api.ImportEncodingUTF8:        unicode.UTF8,
		api.ImportEncodingWindows1252: charmap.Windows1252,
		api.ImportEncodingWindows1250: charmap.Windows1250,
	}
)

func readCSV(content []byte, options Options) (*Table, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(encodingsByName[options.Encoding].NewDecoder()), content)
	if err != nil {
		return nil, newUnreadableError(err)
	}
	text := lineEndReplacer.Replace(string(decoded))
	if strings.ContainsRune(strings.TrimRight(text, "\x00"), 0) {
		return nil, newUnreadableError("text contains NUL characters")
	}
	for line := range strings.Lines(text) {
		if len(line) > maxLineByteCount {
			return nil, newTooLargeError("a line must have at most %d bytes, got %d", maxLineByteCount, len(line))
		}
	}
	delimiter, err := selectDelimiter(text, options)
	if err != nil {
		return nil, err
	}
	rows, err := parseRows(text, delimiter, math.MaxInt)
	return &Table{Rows: rows}, err
}

// selectDelimiter returns the delimiter that gives the best header.
func selectDelimiter(text string, options Options) (rune, error) {
	bestDelimiter, bestScore := delimiters[0], 0
	for _, delimiter := range delimiters {
		rows, err := parseRows(text, delimiter, headerSearchRowCount)
		if err != nil {
			return 0, err
		}
		if _, score := findHeader(rows, options); score > bestScore {
			bestDelimiter, bestScore = delimiter, score
		}
	}
	return bestDelimiter, nil
}

// parseRows reads strictly, because lazy quoting lets one unclosed quote swallow the rows after it. A line that fails
// is read alone, and strict reading resumes on the next line.
func parseRows(text string, delimiter rune, rowLimit int) ([]Row, error) {
	var collector rowCollector
	reader, lineOffset := newCSVReader(text, delimiter), 0
	for len(collector.rows) < rowLimit {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		var row Row
		if parseErr, isMalformed := errors.AsType[*csv.ParseError](err); isMalformed {
			var line string
			for range parseErr.StartLine {
				line, text, _ = strings.Cut(text, "\n")
			}
			reader, lineOffset = newCSVReader(text, delimiter), lineOffset+parseErr.StartLine
			row = parseMalformedLine(line, delimiter, lineOffset)
		} else {
			line, _ := reader.FieldPos(0)
			row = Row{Line: lineOffset + line, Cells: cells}
		}
		if err := collector.addRow(row); err != nil {
			return nil, err
		}
	}
	return collector.rows, nil
}

// parseMalformedLine accepts a quote inside a cell, as in `5" hook`, and space after a closing quote.
func parseMalformedLine(line string, delimiter rune, lineNumber int) Row {
	separator := string(delimiter)
	cells := strings.Split(line, separator)
	for index, cell := range cells {
		if trimmedCell := strings.TrimRight(cell, " "); strings.HasSuffix(trimmedCell, `"`) {
			cells[index] = trimmedCell
		}
	}
	// With a line end, a quoted cell that is never closed ends in one.
	reader := newCSVReader(strings.Join(cells, separator)+"\n", delimiter)
	reader.LazyQuotes = true
	lazyCells, err := reader.Read()
	if err != nil || strings.HasSuffix(lazyCells[len(lazyCells)-1], "\n") {
		return Row{Line: lineNumber, Cells: cells, HasUnclosedQuote: true}
	}
	return Row{Line: lineNumber, Cells: lazyCells}
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord, reader.ReuseRecord = delimiter, -1, true
	// Trimming would also remove the tabs around an empty cell.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}
