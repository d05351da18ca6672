package export

import (
	"cmp"
	"database/sql"
	"encoding/json"
	"strings"

	"holdfast/server/api"
	"holdfast/server/internal/history"
	"holdfast/server/internal/model"
	"holdfast/server/internal/policy"
	"holdfast/server/internal/register"
)

type eventRow struct {
	At          string
	TargetType  string
	TargetLabel string
	UnitID      *string
	Kind        string
	ActorName   string
	Reason      *string
	Detail      *string
	ChangesJSON []byte
	WorkerName  *string
	Quantity    *int
	Verdict     string
	IsVoid      bool
}

// eventColumnsSQL is in the order of eventRow.scan.
const eventColumnsSQL = `at, target_type, target_label, ` + targetUnitSQL + `, kind,
	coalesce((SELECT ` + model.UserNameSQL + ` FROM users WHERE users.id = user_id), ''),
	reason, detail, nullif(changes, '[]'), worker_name, quantity,
	coalesce((SELECT verdict FROM inspections WHERE inspections.id = inspection_id), ''),
	EXISTS (SELECT 1 FROM inspection_voids AS void WHERE void.inspection_id = events.inspection_id)`

// scan replaces GORM's mapping, which takes a quarter of the time of this largest table.
func (r *eventRow) scan(rows *sql.Rows) error {
	return rows.Scan(&r.At, &r.TargetType, &r.TargetLabel, &r.UnitID, &r.Kind, &r.ActorName,
		&r.Reason, &r.Detail, &r.ChangesJSON, &r.WorkerName, &r.Quantity, &r.Verdict, &r.IsVoid)
}

var eventColumns = []column{
	dateTimeColumn, {newTerm("Event", "Evento"), medium}, recordTypeColumn, nameColumn, getRegisterColumn(api.ImportFieldUnit),
	{newTerm("Done by", "Eseguito da"), medium}, {newTerm("Verdict", "Esito"), narrow}, {newTerm("Reason", "Motivo"), medium},
	workerColumn, {newTerm("Quantity", "Quantità"), narrow}, {newTerm("Changes", "Modifiche"), wide},
	getRegisterColumn(api.ImportFieldNotes),
}

func buildEventTable(s *selection) table {
	return table{newTerm("History", "Cronologia"), eventColumns, func(writeRow rowWriter) error {
		query := s.tx.Table("events").Select(eventColumnsSQL).Where("company_id = ?", s.actor.CompanyID).
			Scopes(history.ScopeToReadableEvents(s.actor), s.scopeToPeriod("at")).Order("at, position")
		if s.unitID != "" {
			query = query.Scopes(policy.ScopeToUnit(targetUnitSQL, s.unitID))
		}
		return visitScannedRows(query, (*eventRow).scan, func(row *eventRow) error {
			changesText, err := formatChanges(row.ChangesJSON, s.language)
			if err != nil {
				return err
			}
			if row.TargetType == string(api.EventTargetTypeChecklist) {
				row.TargetLabel = register.Categories.Format(row.TargetLabel, s.language)
			}
			return writeRow(s.parseLocalTime(row.At), eventKindTerms.format(row.Kind, s.language),
				targetTypeTerms.format(row.TargetType, s.language), row.TargetLabel, s.unitPathsByID[model.GetText(row.UnitID)],
				row.ActorName, formatVerdict(api.Verdict(row.Verdict), row.IsVoid, s.language),
				reasonTerms.format(model.GetText(row.Reason), s.language), toCell(row.WorkerName),
				toCell(row.Quantity), changesText, toCell(row.Detail))
		})
	}}
}

// formatChanges takes nil for an event without changes.
func formatChanges(changesJSON []byte, language api.Language) (string, error) {
	if changesJSON == nil {
		return "", nil
	}
	var changes []api.EventChange
	if err := json.Unmarshal(changesJSON, &changes); err != nil {
		return "", err
	}
	texts := make([]string, len(changes))
	for index, change := range changes {
		texts[index] = fieldTerms.format(change.Field, language) + ": " +
			formatFieldValue(change.Field, change.OldValue, language) + " → " + formatFieldValue(change.Field, change.NewValue, language)
	}
	return strings.Join(texts, listSeparator), nil
}

func formatFieldValue(field string, value *string, language api.Language) string {
	text := cmp.Or(model.GetText(value), "–")
	switch field {
	case "type":
		return register.ItemTypes.Format(api.ItemType(text), language)
	case "category":
		return register.Categories.Format(text, language)
	case "kind":
		return register.Categories.Format(valueTerms.format(text, language), language)
	case "role", "status", "active":
		return valueTerms.format(text, language)
	default:
		return text
	}
}
