package imports

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"holdfast/server/api"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/register"
	"holdfast/server/internal/spreadsheet"
)

var (
	lineHeader    = register.Term{English: "Original line", Italian: "Riga originale"}
	problemHeader = register.Term{English: "Problem", Italian: "Problema"}

	codeFields = []api.ImportField{
		api.ImportFieldSerial, api.ImportFieldBatchNumber, api.ImportFieldEmployeeCode, api.ImportFieldKitCode, api.ImportFieldTagUID,
	}

	templateFieldsByKind = map[api.ImportKind][]api.ImportField{
		api.ImportKindItems: {
			api.ImportFieldSerial, api.ImportFieldManufacturer, api.ImportFieldModel, api.ImportFieldCategory,
			api.ImportFieldManufacturedOn, api.ImportFieldUnit, api.ImportFieldFirstUseOn, api.ImportFieldPriorInspectedOn,
			api.ImportFieldResult, api.ImportFieldIntervalMonths, api.ImportFieldExpiresOn, api.ImportFieldHolder,
			api.ImportFieldKit, api.ImportFieldNotes,
		},
		api.ImportKindWorkers: {api.ImportFieldFullName, api.ImportFieldEmployeeCode, api.ImportFieldUnit, api.ImportFieldActive},
	}
)

func buildTemplate(kind api.ImportKind, language api.Language) ([]byte, error) {
	var headers []string
	columns := register.ListImportColumns(kind)
	for _, field := range templateFieldsByKind[kind] {
		index := slices.IndexFunc(columns, func(column register.Column) bool { return column.Field == field })
		headers = append(headers, columns[index].Header.GetText(language))
	}
	return spreadsheet.WriteTextWorkbook(headers, nil)
}

// listFailedRows returns the rows that are in error now. After a commit it also returns a valid row that is still not
// stored, because its cause of failure has gone since.
func listFailedRows(op *operation.Operation, s *source, isCommitted bool) ([][]string, error) {
	p, err := loadPlanner(op, s)
	if err != nil {
		return nil, err
	}
	var rows [][]string
	err = p.planAll(func(outcomes []outcome, _ *operation.Batch) {
		for _, outcome := range outcomes {
			if outcome.err != nil {
				rows = append(rows, p.buildFailedRow(outcome.rowIndex, *outcome.err))
			} else if isCommitted && !outcome.isExisting {
				rows = append(rows, p.buildFailedRow(outcome.rowIndex, rowError{code: api.ImportErrorCodeNotImported}))
			}
		}
	})
	return rows, err
}

func (p *planner) buildFailedRow(rowIndex int, err rowError) []string {
	s := p.source
	cells := slices.Clone(s.Rows[rowIndex].Cells)
	reader := s.newRowReader(rowIndex)
	for _, column := range s.columns {
		if index, isMatched := s.indexesByField[column.Field]; isMatched && index < len(cells) {
			cells[index] = cmp.Or(reader.formatPortableCell(column), reader.readOriginalText(column.Field))
		}
	}
	description := p.describeError(rowIndex, err)
	problem := strings.TrimPrefix(description.Header+": "+description.Message, ": ")
	return append([]string{strconv.Itoa(description.Line), problem}, cells...)
}

// formatPortableCell returns a value in a form that depends on neither the other rows, the header nor a number format.
// It returns "" when the original text serves, or cannot be read.
func (r *rowReader) formatPortableCell(column register.Column) string {
	switch {
	case column.Type == register.Date:
		return model.GetText(r.readDate(column.Field))
	case slices.Contains(codeFields, column.Field):
		return r.readCode(column.Field)
	case defaultUnitsByField[column.Field] != "":
		if monthCount := r.readMonthCount(column.Field); monthCount != nil {
			return fmt.Sprintf("%d %s", *monthCount, register.PeriodUnits.Format(register.Months, r.options.Language))
		}
	}
	return ""
}

// listFailedRowHeaders keeps the file's headers. Where the user mapped a column by hand, the field's name precedes the
// header, so that the corrected workbook is matched in the same way.
func (s *source) listFailedRowHeaders() []string {
	headers, matcher := slices.Clone(s.Header.Cells), newHeaderMatcher(s.kind)
	for _, column := range s.columns {
		index, isMatched := s.indexesByField[column.Field]
		if isMatched && !slices.Contains(matcher.keysByField[column.Field], matcher.getKey(headers[index])) {
			fieldName := headerHintPattern.ReplaceAllString(column.Header.GetText(s.options.Language), "")
			headers[index] = fmt.Sprintf("%s (%s)", fieldName, headers[index])
		}
	}
	return append([]string{lineHeader.GetText(s.options.Language), problemHeader.GetText(s.options.Language)}, headers...)
}
