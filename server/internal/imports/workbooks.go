package imports

import (
	"slices"
	"strconv"
	"strings"

	"holdfast/server/api"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/register"
	"holdfast/server/internal/spreadsheet"
)

var (
	lineHeader    = register.Term{English: "Original line", Italian: "Riga originale"}
	problemHeader = register.Term{English: "Problem", Italian: "Problema"}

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
	p := newPlanner(s)
	if err := p.attachOperation(op); err != nil {
		return nil, err
	}
	var rows [][]string
	err := p.planAll(func(outcomes []outcome, _ *operation.Batch) {
		for _, outcome := range outcomes {
			if outcome.err != nil {
				rows = append(rows, s.buildFailedRow(outcome.rowIndex, *outcome.err))
			} else if isCommitted && !outcome.isExisting {
				rows = append(rows, s.buildFailedRow(outcome.rowIndex, rowError{code: api.ImportErrorCodeNotImported}))
			}
		}
	})
	return rows, err
}

// buildFailedRow writes dates as YYYY-MM-DD, because the rows that settled a column's order may not be in the result.
func (s *source) buildFailedRow(rowIndex int, err rowError) []string {
	cells := slices.Clone(s.Rows[rowIndex].Cells)
	reader := s.newRowReader(rowIndex)
	for _, column := range s.columns {
		index, isMatched := s.indexesByField[column.Field]
		if !isMatched || index >= len(cells) {
			continue
		}
		if column.Type != register.Date {
			cells[index] = reader.readOriginalText(column.Field)
		} else if date := reader.readDate(column.Field); date != nil {
			cells[index] = *date
		}
	}
	description := s.describeError(rowIndex, err)
	problem := strings.TrimPrefix(description.Header+": "+description.Message, ": ")
	return append([]string{strconv.Itoa(description.Line), problem}, cells...)
}

// listFailedRowHeaders keeps the file's headers, so that the corrected workbook is matched in the same way.
func (s *source) listFailedRowHeaders() []string {
	return append([]string{lineHeader.GetText(s.options.Language), problemHeader.GetText(s.options.Language)}, s.Header.Cells...)
}
