package export

import (
	"strings"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/model"
	"holdfast/server/internal/register"
)

type inspectionRow struct {
	ID          string
	EffectiveAt string
	TargetType  api.TargetType
	UnitID      string
	Verdict     api.Verdict
	Note        *string
	Results     []api.InspectionResult `gorm:"serializer:json"`
	Snapshot    api.InspectionSnapshot `gorm:"serializer:json"`
	// ParentID is the inspection of the kit or system that this one is part of.
	ParentID   *string
	ParentName *string
	VoidReason *string
}

// selectInspections returns the inspections of the period whose target is now in the selected units.
func (s *selection) selectInspections() *gorm.DB {
	return s.tx.Table("inspections").Joins("LEFT JOIN inspection_voids AS void ON void.inspection_id = inspections.id").
		Where("inspections.company_id = ?", s.actor.CompanyID).
		Scopes(s.scopeToUnits(targetUnitSQL), s.scopeToPeriod("effective_at")).Order("effective_at, inspections.rowid")
}

var inspectionColumns = []column{
	dateTimeColumn, recordTypeColumn, nameColumn, getRegisterColumn(api.ImportFieldSerial), getRegisterColumn(api.ImportFieldCategory),
	getRegisterColumn(api.ImportFieldUnit), getRegisterColumn(api.ImportFieldHolder), {newTerm("Verdict", "Esito"), narrow},
	getRegisterColumn(api.ImportFieldNextDueOn), {newTerm("Failed points", "Punti non superati"), wide},
	{newTerm("Not presented", "Non presentati"), medium}, {newTerm("Remarks", "Osservazioni"), wide},
	{newTerm("Inspector", "Ispettore"), medium}, {newTerm("Firm", "Ditta"), medium}, {newTerm("Qualification", "Qualifica"), medium},
	{newTerm("Inspected with", "Ispezionato con"), medium}, {newTerm("Reason for voiding", "Motivo dell'annullamento"), medium},
	{newTerm("Report number", "Numero del rapporto"), wide},
}

func buildInspectionTable(s *selection) table {
	return table{newTerm("Inspections", "Ispezioni"), inspectionColumns, func(writeRow rowWriter) error {
		query := s.selectInspections().Select(`inspections.id, effective_at, target_type, verdict, note, results, snapshot,
			parent_inspection_id AS parent_id, void.reason AS void_reason, ` + targetUnitSQL + ` AS unit_id,
			(SELECT parent.snapshot ->> '$.target.name' FROM inspections AS parent
				WHERE parent.id = inspections.parent_inspection_id) AS parent_name`)
		return visitRows(query, func(row *inspectionRow) error { return writeRow(s.listInspectionCells(row)...) })
	}}
}

func (s *selection) listInspectionCells(row *inspectionRow) []cell {
	target, inspector := row.Snapshot.Target, row.Snapshot.Inspector
	var failedPoints, absentMembers []string
	for _, result := range row.Results {
		if result.Outcome == api.OutcomeFail {
			failedPoints = append(failedPoints, joinTexts(": ", result.Text, model.GetText(result.Note)))
		}
	}
	for _, member := range row.Snapshot.AbsentMembers {
		absentMembers = append(absentMembers, joinTexts(labelSeparator, member.Name, member.Serial))
	}
	var nextDueOn cell
	if row.Verdict == api.VerdictFit && row.VoidReason == nil {
		nextDueOn = toDateCell(row.Snapshot.NextDueOn)
	}
	reportNumber := row.ID
	if row.ParentID != nil {
		reportNumber = *row.ParentID
	}
	return []cell{
		s.parseLocalTime(row.EffectiveAt), register.RecordTypes.Format(row.TargetType, s.language), target.Name, toCell(target.Serial),
		register.Categories.Format(model.GetText(target.Category), s.language), s.unitPathsByID[row.UnitID], toCell(target.HolderName),
		formatVerdict(row.Verdict, row.VoidReason != nil, s.language), nextDueOn, strings.Join(failedPoints, listSeparator),
		strings.Join(absentMembers, listSeparator), toCell(row.Note), inspector.Name, toCell(inspector.Firm),
		toCell(inspector.Qualification), toCell(row.ParentName), toCell(row.VoidReason), reportNumber,
	}
}

// formatVerdict leaves out the verdict of a void inspection, so that no filter for "Fit" finds it.
func formatVerdict(verdict api.Verdict, isVoid bool, language api.Language) string {
	if isVoid {
		return voidTerm.GetText(language)
	}
	return verdictTerms.format(string(verdict), language)
}
