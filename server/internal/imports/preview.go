package imports

import (
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/register"
)

const (
	maxListedCount      = 100
	maxListedErrorCount = 1000
)

// buildPreview describes the file and, once no question is open, what each row would do.
func buildPreview(op *operation.Operation, s *source) (api.ImportPreview, error) {
	noNames := api.ImportNames{Names: []string{}}
	preview := api.ImportPreview{
		SheetNames: append([]string{}, s.SheetNames...), SheetName: s.SheetName, Columns: s.describeColumns(),
		RowCount: len(s.Rows), IsReady: s.isReady(), Questions: s.questions,
		NewUnits: noNames, NewWorkers: noNames, NewKits: noNames, NewFallSystems: noNames,
		NewRows: []api.ImportRow{}, ExistingRows: []api.ImportRow{}, Errors: []api.ImportRowError{},
	}
	for _, column := range s.columns {
		preview.Fields = append(preview.Fields, column.Field)
	}
	if !s.isReady() {
		return preview, newPlanner(s, nil).attachOperation(op)
	}
	p, err := loadPlanner(op, s)
	if err != nil {
		return preview, err
	}
	err = p.planAll(func(outcomes []outcome, batch *operation.Batch) {
		addToCounts(&preview.Counts, outcomes)
		addRows(&preview, p, outcomes)
		for _, unit := range operation.ListCreated[*model.Unit](batch) {
			addName(&preview.NewUnits, register.FormatUnitPath(p.names.listPathNames(unit)))
		}
		addNames[*model.Worker](&preview.NewWorkers, batch)
		addNames[*model.Kit](&preview.NewKits, batch)
		addNames[*model.FallSystem](&preview.NewFallSystems, batch)
	})
	slices.SortFunc(preview.Errors, func(first, second api.ImportRowError) int { return first.Line - second.Line })
	return preview, err
}

func (s *source) describeColumns() []api.ImportColumn {
	columns := make([]api.ImportColumn, len(s.Header.Cells))
	for index, header := range s.Header.Cells {
		columns[index].Header = shortenText(header)
		for _, row := range s.Rows {
			if columns[index].Sample = shortenText(row.GetCell(index)); columns[index].Sample != "" {
				break
			}
		}
	}
	for field, index := range s.indexesByField {
		columns[index].Field = &field
	}
	return columns
}

func addRows(preview *api.ImportPreview, p *planner, outcomes []outcome) {
	for _, outcome := range outcomes {
		rows := &preview.NewRows
		if outcome.isExisting {
			rows = &preview.ExistingRows
		}
		if outcome.err != nil && len(preview.Errors) < maxListedErrorCount {
			preview.Errors = append(preview.Errors, p.describeError(outcome.rowIndex, *outcome.err))
		} else if outcome.err == nil && len(*rows) < maxListedCount {
			*rows = append(*rows, describeRow(p.source.Rows[outcome.rowIndex].Line, outcome.entity))
		}
	}
}

func describeRow(line int, entity model.Entity) api.ImportRow {
	row := api.ImportRow{Line: line, Label: entity.GetIdentity().Label}
	if equipment, isEquipment := entity.(model.Equipment); isEquipment {
		condition := equipment.GetCondition()
		row.PriorInspectedOn, row.NextDueOn = equipment.GetSchedule().PriorInspectedOn, &condition.NextDueOn
		row.IsOutOfService, row.IsRetired = new(isOutOfService(entity)), new(condition.IsRetired())
	}
	if item, isItem := entity.(*model.Item); isItem {
		row.ManufacturedOn = &item.ManufacturedOn
	}
	return row
}

func addNames[Entity model.Entity](names *api.ImportNames, batch *operation.Batch) {
	for _, entity := range operation.ListCreated[Entity](batch) {
		addName(names, entity.GetIdentity().Label)
	}
}

func addName(names *api.ImportNames, name string) {
	if names.Count++; len(names.Names) < maxListedCount {
		names.Names = append(names.Names, name)
	}
}
