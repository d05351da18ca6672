package imports

import (
	"slices"
	"strings"
	"unicode/utf8"

	"holdfast/server/api"
	"holdfast/server/internal/register"
	"holdfast/server/internal/spreadsheet"
)

// source is an uploaded file with everything that can be known about it without the database.
type source struct {
	*spreadsheet.Table
	kind               api.ImportKind
	options            api.ImportOptions
	columns            []register.Column
	indexesByField     map[api.ImportField]int
	dateOrdersByField  map[api.ImportField]api.ImportDateOrder
	periodUnitsByField map[api.ImportField]register.PeriodUnit
	questions          api.ImportQuestions
	// isExport marks a register that this server wrote. Its names are exact, so none is matched loosely.
	isExport bool
	// hasOwnCauseBySystemKey marks the systems with a row, their own or a component's, that states a cause of the system's status.
	hasOwnCauseBySystemKey map[string]bool
	// identities has an entry for each row.
	identities []rowIdentity
}

// rowIdentity relates a row to the other rows about the same item or worker.
type rowIdentity struct {
	// key is empty for a row that cannot be a duplicate.
	key string
	// firstLine is the line of an earlier row with this key, or 0.
	firstLine int
	// duplicateIndexes lists the later rows with this key, on the first row only.
	duplicateIndexes []int
}

func parseSource(content []byte, kind api.ImportKind, options api.ImportOptions) (*source, error) {
	matcher := newHeaderMatcher(kind)
	readOptions := spreadsheet.Options{Encoding: options.Encoding, SheetName: options.SheetName, IsKnownHeader: matcher.isKnownHeader}
	table, err := spreadsheet.Read(content, readOptions)
	if err != nil {
		return nil, err
	}
	s := &source{Table: table, kind: kind, options: options, columns: matcher.columns}
	if s.indexesByField, s.questions.AmbiguousFields, err = matcher.matchColumns(table.Header.Cells, options.ColumnMapping); err != nil {
		return nil, err
	}
	s.isExport = s.hasColumn(api.ImportFieldRecordType)
	s.questions.MissingFields = s.listMissingFields()
	s.resolveDateOrders()
	s.resolvePeriodUnits()
	if table.IsCSV() && options.Encoding == "" && !utf8.Valid(content) {
		s.questions.Encoding = buildEncodingQuestion(table, content, readOptions)
	}
	s.identifyRows()
	return s, nil
}

func (s *source) isReady() bool {
	return s.questions.Encoding == nil && s.questions.DateOrder == nil &&
		len(s.questions.MissingFields) == 0 && len(s.questions.AmbiguousFields) == 0
}

// hasColumn reports whether any of the fields has a column.
func (s *source) hasColumn(fields ...api.ImportField) bool {
	return slices.ContainsFunc(fields, func(field api.ImportField) bool {
		_, isMatched := s.indexesByField[field]
		return isMatched
	})
}

func isDamagedText(text string) bool {
	return strings.ContainsRune(text, utf8.RuneError)
}

func (s *source) identifyRows() {
	s.identities = make([]rowIdentity, len(s.Rows))
	s.hasOwnCauseBySystemKey = map[string]bool{}
	firstIndexesByKey := make(map[string]int, len(s.Rows))
	for index := range s.Rows {
		reader := s.newRowReader(index)
		if systemKey := reader.readSystemKey(); systemKey != "" && reader.hasCauseOfSystemStatus() {
			s.hasOwnCauseBySystemKey[systemKey] = true
		}
		key := reader.readIdentityKey()
		s.identities[index].key = key
		if firstIndex, isDuplicate := firstIndexesByKey[key]; isDuplicate {
			s.identities[index].firstLine = s.Rows[firstIndex].Line
			s.identities[firstIndex].duplicateIndexes = append(s.identities[firstIndex].duplicateIndexes, index)
		} else if key != "" {
			firstIndexesByKey[key] = index
		}
	}
}
