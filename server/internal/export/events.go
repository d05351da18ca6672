package export

import (
	"cmp"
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
	Changes     []api.EventChange `gorm:"serializer:json"`
	WorkerName  *string
	Quantity    *int
	Verdict     api.Verdict
	IsVoid      bool
}

var eventColumns = []column{
	dateTimeColumn, {newTerm("Event", "Evento"), medium}, recordTypeColumn, nameColumn, getRegisterColumn(api.ImportFieldUnit),
	{newTerm("Done by", "Eseguito da"), medium}, {newTerm("Verdict", "Esito"), narrow}, {newTerm("Reason", "Motivo"), medium},
	workerColumn, {newTerm("Quantity", "Quantità"), narrow}, {newTerm("Changes", "Modifiche"), wide},
	getRegisterColumn(api.ImportFieldNotes),
}

func buildEventTable(s *selection) table {
	return table{newTerm("History", "Cronologia"), eventColumns, func(writeRow rowWriter) error {
		query := s.tx.Table("events").Select(`at, target_type, target_label, kind, reason, detail, worker_name, quantity,
			nullif(changes, '[]') AS changes, `+targetUnitSQL+` AS unit_id,
			(SELECT `+model.UserNameSQL+` FROM users WHERE users.id = user_id) AS actor_name,
			coalesce((SELECT verdict FROM inspections WHERE inspections.id = inspection_id), '') AS verdict,
			EXISTS (SELECT 1 FROM inspection_voids AS void WHERE void.inspection_id = events.inspection_id) AS is_void`).
			Where("company_id = ?", s.actor.CompanyID).
			Scopes(history.ScopeToReadableEvents(s.actor), s.scopeToPeriod("at")).Order("at, position")
		if s.unitID != "" {
			query = query.Scopes(policy.ScopeToUnit(targetUnitSQL, s.unitID))
		}
		return visitRows(query, func(row *eventRow) error {
			if row.TargetType == string(api.EventTargetTypeChecklist) {
				row.TargetLabel = register.Categories.Format(row.TargetLabel, s.language)
			}
			return writeRow(s.parseLocalTime(row.At), eventKindTerms.format(row.Kind, s.language),
				targetTypeTerms.format(row.TargetType, s.language), row.TargetLabel, s.unitPathsByID[model.GetText(row.UnitID)],
				row.ActorName, formatVerdict(row.Verdict, row.IsVoid, s.language), reasonTerms.format(model.GetText(row.Reason), s.language),
				toCell(row.WorkerName), toCell(row.Quantity), formatChanges(row.Changes, s.language), toCell(row.Detail))
		})
	}}
}

func formatChanges(changes []api.EventChange, language api.Language) string {
	texts := make([]string, len(changes))
	for index, change := range changes {
		texts[index] = fieldTerms.format(change.Field, language) + ": " +
			formatFieldValue(change.Field, change.OldValue, language) + " → " + formatFieldValue(change.Field, change.NewValue, language)
	}
	return strings.Join(texts, listSeparator)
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
