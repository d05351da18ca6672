package imports

import (
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/register"
	"holdfast/server/internal/spreadsheet"
)

func (s *source) listMissingFields() []api.ImportField {
	missingFields := []api.ImportField{}
	require := func(field api.ImportField, hasSubstitute bool) {
		if !hasSubstitute && !s.hasColumn(field) && !slices.Contains(s.questions.AmbiguousFields, field) {
			missingFields = append(missingFields, field)
		}
	}
	if s.kind == api.ImportKindWorkers {
		require(api.ImportFieldFullName, s.hasColumn(api.ImportFieldFirstName, api.ImportFieldLastName))
	} else {
		require(api.ImportFieldSerial, false)
		require(api.ImportFieldManufacturer, false)
		require(api.ImportFieldModel, false)
		require(api.ImportFieldManufacturedOn, false)
		require(api.ImportFieldCategory, s.options.DefaultCategory != "")
	}
	require(api.ImportFieldUnit, s.options.DefaultUnitID != "" || s.hasColumn(api.ImportFieldSite))
	return missingFields
}

// resolveDateOrders gives each date column the order that its own values prove. A column that proves none, or both,
// takes the user's answer if one of its values needs it.
func (s *source) resolveDateOrders() {
	s.dateOrdersByField = map[api.ImportField]api.ImportDateOrder{}
	for _, column := range s.columns {
		index, isMatched := s.indexesByField[column.Field]
		if !isMatched || column.Type != register.Date {
			continue
		}
		provenOrder, question := s.scanDateColumn(index)
		switch {
		case provenOrder != "" || question == nil:
			s.dateOrdersByField[column.Field] = provenOrder
		case s.options.DateOrder != "":
			s.dateOrdersByField[column.Field] = s.options.DateOrder
		case s.questions.DateOrder == nil:
			s.questions.DateOrder = question
		}
	}
}

// scanDateColumn returns the order that the column proves, or "", and its first ambiguous value, or nil.
func (s *source) scanDateColumn(index int) (provenOrder api.ImportDateOrder, question *api.ImportDateQuestion) {
	var hasDayFirst, hasMonthFirst bool
	for _, row := range s.Rows {
		readings := parseDate(row.GetRawCell(index), s.Uses1904Dates)
		hasDayFirst = hasDayFirst || (readings.dayFirstOn != "" && readings.monthFirstOn == "")
		hasMonthFirst = hasMonthFirst || (readings.monthFirstOn != "" && readings.dayFirstOn == "")
		if question == nil && readings.isAmbiguous() {
			question = &api.ImportDateQuestion{
				Line: row.Line, Header: shortenText(s.Header.GetCell(index)), Value: row.GetCell(index),
				DayFirstOn: readings.dayFirstOn, MonthFirstOn: readings.monthFirstOn,
			}
		}
	}
	if hasDayFirst && !hasMonthFirst {
		return api.ImportDateOrderDayFirst, question
	}
	if hasMonthFirst && !hasDayFirst {
		return api.ImportDateOrderMonthFirst, question
	}
	return "", question
}

// buildEncodingQuestion shows the first damaged cell in both code pages. It returns nil when neither repairs the cell,
// as in a file with a byte order mark.
func buildEncodingQuestion(table *spreadsheet.Table, content []byte, options spreadsheet.Options) *api.ImportEncodingQuestion {
	line, columnIndex := findDamagedCell(table)
	readCell := func(encoding api.ImportEncoding) string {
		options.Encoding = encoding
		decoded, err := spreadsheet.Read(content, options)
		if err != nil {
			return ""
		}
		for _, row := range append(decoded.Rows, decoded.Header) {
			if row.Line == line {
				return shortenText(row.GetCell(columnIndex))
			}
		}
		return ""
	}
	if line == 0 {
		return nil
	}
	question := &api.ImportEncodingQuestion{
		Line: line, Western: readCell(api.ImportEncodingWindows1252), CentralEuropean: readCell(api.ImportEncodingWindows1250),
	}
	if isDamagedText(question.Western) && isDamagedText(question.CentralEuropean) {
		return nil
	}
	return question
}

// findDamagedCell returns line 0 when there is none. It prefers a value to the header.
func findDamagedCell(table *spreadsheet.Table) (line, columnIndex int) {
	for _, row := range append(slices.Clip(table.Rows), table.Header) {
		if index := slices.IndexFunc(row.Cells, isDamagedText); index >= 0 {
			return row.Line, index
		}
	}
	return 0, 0
}
