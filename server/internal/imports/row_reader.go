package imports

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"holdfast/server/api"
	"holdfast/server/internal/register"
	"holdfast/server/internal/serials"
	"holdfast/server/internal/spreadsheet"
)

const maxPlaceholderLength = len("nessuno")

var (
	placeholders = []string{"n/a", "na", "n.a.", "n.a", "n/d", "n.d.", "nd", "#n/a", "null", "none", "nessuno", "nessuna", "-", "--", "–", "—", "/"}
	// noDateTerms say that there is no such date, as in "Expiry: unlimited".
	noDateTerms       = []string{"unlimited", "indefinite", "never", "illimitata", "illimitato", "mai", "illimitee", "unbegrenzt"}
	scientificPattern = regexp.MustCompile(`^\d+([.,]\d+)?[Ee]\+\d+$`)
	// A spreadsheet turns a typed "04/21" into 21 April of the current year, and shows it without the year.
	yearlessDatePattern = regexp.MustCompile(`^\d{1,2}-\pL{3}$`)
	integerPattern      = regexp.MustCompile(`^(\d{1,9})(?:[.,]0{1,2})?\s*(\pL*)$`)
)

// rowReader converts the cells of one row. After a failure it returns zero values, and keeps the first error.
type rowReader struct {
	*source
	row      spreadsheet.Row
	identity rowIdentity
	err      *rowError
}

func (s *source) newRowReader(rowIndex int) *rowReader {
	reader := &rowReader{source: s, row: s.Rows[rowIndex], identity: s.identities[rowIndex]}
	if reader.row.HasUnclosedQuote {
		reader.fail(api.ImportErrorCodeUnclosedQuote, "")
	} else if reader.row.HasExtraCells {
		reader.fail(api.ImportErrorCodeExtraCells, "")
	}
	return reader
}

// fail takes an empty field when the whole row is at fault.
func (r *rowReader) fail(code api.ImportErrorCode, field api.ImportField) {
	if r.err == nil {
		r.err = &rowError{code: code, field: field}
	}
}

// readOriginalText returns "" for a field without a column.
func (r *rowReader) readOriginalText(field api.ImportField) string {
	index, isMatched := r.indexesByField[field]
	if !isMatched {
		return ""
	}
	if r.IsCSV() {
		return register.UnescapeCSVText(r.row.GetCell(index))
	}
	return r.row.GetCell(index)
}

// readText also returns "" for a placeholder such as "N/A".
func (r *rowReader) readText(field api.ImportField) string {
	text := r.readOriginalText(field)
	if text == "" {
		return ""
	}
	if isDamagedText(text) {
		r.fail(api.ImportErrorCodeDamagedText, field)
	}
	if r.isExport {
		return text
	}
	if len(text) <= maxPlaceholderLength && slices.Contains(placeholders, strings.ToLower(text)) {
		return ""
	}
	if field == api.ImportFieldNotes || !strings.ContainsFunc(text, unicode.IsSpace) {
		return text
	}
	// A no-break space or a line break in a model would keep it from matching a recall or a stored item.
	return strings.Join(strings.Fields(text), " ")
}

func (r *rowReader) readOptionalText(field api.ImportField) *string {
	return getPointerUnlessEmpty(r.readText(field))
}

// readCode reads an identifier that a spreadsheet may have treated as a number.
func (r *rowReader) readCode(field api.ImportField) string {
	text := r.readText(field)
	if text == "" || r.isExport {
		return text
	}
	// ="000123" is the usual way to keep leading zeros in CSV.
	if quotedText, isFormula := strings.CutPrefix(text, `="`); isFormula {
		return strings.TrimSuffix(quotedText, `"`)
	}
	rawText := r.row.GetRawCell(r.indexesByField[field])
	isExactNumber := isDigits(rawText) && len(rawText) <= spreadsheet.MaxExactDigitCount
	switch {
	case isExactNumber && (scientificPattern.MatchString(text) || strings.ReplaceAll(text, ",", "") == rawText):
		return rawText
	case scientificPattern.MatchString(text) || scientificPattern.MatchString(rawText):
		r.fail(api.ImportErrorCodeDamagedNumber, field)
	}
	return text
}

func (r *rowReader) readDate(field api.ImportField) *string {
	text := r.readText(field)
	if text == "" {
		return nil
	}
	readings := parseDate(r.row.GetRawCell(r.indexesByField[field]), r.Uses1904Dates)
	if date := readings.selectDate(r.dateOrdersByField[field]); date != "" && !yearlessDatePattern.MatchString(text) {
		return &date
	}
	if !slices.Contains(noDateTerms, register.NormalizeTerm(text)) {
		r.fail(api.ImportErrorCodeInvalidDate, field)
	}
	return nil
}

func (r *rowReader) readRequiredDate(field api.ImportField) string {
	date := r.readDate(field)
	if date == nil {
		r.fail(api.ImportErrorCodeRequired, field)
		return ""
	}
	return *date
}

func (r *rowReader) readInteger(field api.ImportField) *int {
	count, unitText := r.readQuantity(field)
	if unitText != "" {
		r.fail(api.ImportErrorCodeInvalidNumber, field)
	}
	return count
}

// readQuantity returns a whole number and the word after it, which may be empty.
func (r *rowReader) readQuantity(field api.ImportField) (count *int, unitText string) {
	text := r.readText(field)
	if text == "" {
		return nil, ""
	}
	if number, err := strconv.ParseFloat(text, 64); err == nil && scientificPattern.MatchString(text) {
		text = strconv.FormatFloat(number, 'f', -1, 64)
	}
	match := integerPattern.FindStringSubmatch(norm.NFKC.String(text))
	if match == nil {
		r.fail(api.ImportErrorCodeInvalidNumber, field)
		return nil, ""
	}
	return new(parseDigits(match[1])), match[2]
}

// readTerm returns "" for an empty cell, and fails with code for text that is not in the vocabulary.
func readTerm[Value ~string](r *rowReader, field api.ImportField, vocabulary register.Vocabulary[Value], code api.ImportErrorCode) Value {
	text := r.readText(field)
	if text == "" {
		return ""
	}
	value, isKnown := vocabulary.Parse(text)
	if !isKnown {
		r.fail(code, field)
	}
	return value
}

func (r *rowReader) readRecordType() api.TargetType {
	return cmp.Or(readTerm(r, api.ImportFieldRecordType, register.RecordTypes, api.ImportErrorCodeInvalid), api.TargetTypeItem)
}

func (r *rowReader) readUnitPath() []string {
	return append(register.ParseUnitPath(r.readText(api.ImportFieldSite)), register.ParseUnitPath(r.readText(api.ImportFieldUnit))...)
}

// readSystemKey returns "" for a row that is neither a fall system nor a component.
func (r *rowReader) readSystemKey() string {
	if name := r.readText(api.ImportFieldFallSystem); name != "" {
		return register.BuildPathKey(append(r.readUnitPath(), name)...)
	}
	return ""
}

func (r *rowReader) readFullName() string {
	return cmp.Or(r.readText(api.ImportFieldFullName),
		strings.TrimSpace(r.readText(api.ImportFieldFirstName)+" "+r.readText(api.ImportFieldLastName)))
}

// readIdentityKey returns an item's serial key, or a worker's code, or else the worker's name and unit.
func (r *rowReader) readIdentityKey() string {
	if r.kind == api.ImportKindWorkers {
		if code := r.readCode(api.ImportFieldEmployeeCode); code != "" {
			return serials.BuildKey(code)
		}
		if fullName := r.readFullName(); fullName != "" {
			return serials.BuildKey(append(r.readUnitPath(), "", fullName)...)
		}
	}
	serial := r.readCode(api.ImportFieldSerial)
	if serial == "" {
		return ""
	}
	return serials.BuildKey(r.readText(api.ImportFieldManufacturer), r.readText(api.ImportFieldModel), serial)
}

// readKitName names a kit that has only a code after it.
func (r *rowReader) readKitName() (name, code string) {
	code = r.readCode(api.ImportFieldKitCode)
	return cmp.Or(r.readText(api.ImportFieldKit), code), code
}

func (r *rowReader) readTagUID() *string {
	return getPointerUnlessEmpty(strings.ToUpper(register.NormalizeTerm(r.readCode(api.ImportFieldTagUID))))
}

func getPointerUnlessEmpty(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
