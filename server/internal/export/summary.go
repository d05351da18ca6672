package export

import (
	"cmp"
	"fmt"
	"time"

	"holdfast/server/api"
	"holdfast/server/internal/duedate"
	"holdfast/server/internal/model"
	"holdfast/server/internal/policy"
	"holdfast/server/internal/register"
)

var unusableFields = []api.ImportField{
	api.ImportFieldStatus, api.ImportFieldRecordType, api.ImportFieldSerial, api.ImportFieldManufacturer, api.ImportFieldModel,
	api.ImportFieldFallSystem, api.ImportFieldKit, api.ImportFieldNextDueOn, api.ImportFieldExpiresOn, api.ImportFieldDefects,
	api.ImportFieldUnit, api.ImportFieldHolder,
}

var summaryStatuses = []duedate.Status{duedate.OutOfService, duedate.Overdue, duedate.Due, duedate.InService, duedate.Retired}

// statusCollector keeps what the summary needs from the rows of the register.
type statusCollector struct {
	itemCountsByStatus map[duedate.Status]int
	unusableRows       [][]cell
}

func (c *statusCollector) addRow(row equipmentRow) {
	if row.targetType == api.TargetTypeItem {
		c.itemCountsByStatus[row.status]++
	}
	if row.status == duedate.Overdue || row.status == duedate.OutOfService {
		c.unusableRows = append(c.unusableRows, row.listCells(unusableFields))
	}
}

// buildUnusableTable lists the equipment that is overdue or out of service.
func (c *statusCollector) buildUnusableTable() table {
	name := newTerm("Overdue or out of service", "Da non usare")
	return table{name, listRegisterColumns(unusableFields), func(writeRow rowWriter) error {
		for _, cells := range c.unusableRows {
			if err := writeRow(cells...); err != nil {
				return err
			}
		}
		return nil
	}}
}

type summaryFact struct {
	label register.Term
	value cell
}

// buildSummaryTable says what the pack covers, and counts its items and documents.
func buildSummaryTable(s *selection, itemCountsByStatus map[duedate.Status]int, documents []*document) table {
	columns := []column{{newTerm("Audit pack", "Fascicolo di audit"), wide}, {width: wide}}
	return table{newTerm("Summary", "Riepilogo"), columns, func(writeRow rowWriter) error {
		facts, err := listScopeFacts(s)
		if err != nil {
			return err
		}
		for _, itemStatus := range summaryStatuses {
			label := newTerm("Items: "+register.Statuses.Format(itemStatus, api.LanguageEn),
				"Articoli: "+register.Statuses.Format(itemStatus, api.LanguageIt))
			facts = append(facts, summaryFact{label, itemCountsByStatus[itemStatus]})
		}
		for _, fact := range append(facts, listDocumentFacts(s, documents)...) {
			if err := writeRow(fact.label.GetText(s.language), fact.value); err != nil {
				return err
			}
		}
		return nil
	}}
}

func listScopeFacts(s *selection) ([]summaryFact, error) {
	var companyName, userName string
	err := s.tx.Raw("SELECT companies.name, "+model.UserNameSQL+" FROM companies, users WHERE companies.id = ? AND users.id = ?",
		s.actor.CompanyID, s.actor.UserID).Row().Scan(&companyName, &userName)
	unitPath := s.unitPathsByID[cmp.Or(s.unitID, s.actor.BranchUnitID)]
	return []summaryFact{
		{newTerm("Company", "Azienda"), companyName},
		{newTerm("Unit", "Unità"), cmp.Or(unitPath, newTerm("All units", "Tutte le unità").GetText(s.language))},
		{newTerm("Documents from", "Documenti dal"), cmp.Or(s.fromOn, newTerm("The first record", "Primo documento").GetText(s.language))},
		{newTerm("Documents to", "Documenti al"), cmp.Or(s.toOn, s.getToday())},
		{newTerm("Register and statuses as of", "Registro e stati al"), fmt.Sprintf("%s (%s)", s.now.Format(time.DateTime), s.now.Location())},
		{newTerm("Exported by", "Esportato da"), userName},
	}, err
}

func listDocumentFacts(s *selection, documents []*document) []summaryFact {
	countsByKind := map[*documentKind]int{}
	var voidCount, absentCount int
	for _, entry := range documents {
		countsByKind[entry.kind]++
		if entry.isVoid() {
			voidCount++
		}
		if entry.path == "" {
			absentCount++
		}
	}
	var receiptCount cell = countsByKind[receiptKind]
	if !s.actor.HasPermission(policy.ReadWorkwear) {
		receiptCount = newTerm("Not available to an inspector", "Non disponibili per un ispettore").GetText(s.language)
	}
	return []summaryFact{
		{reportKind.directory, countsByKind[reportKind]},
		{certificateKind.directory, countsByKind[certificateKind]},
		{receiptKind.directory, receiptCount},
		{newTerm("Void documents", "Documenti annullati"), voidCount},
		{newTerm("Documents not uploaded yet", "Documenti non ancora caricati"), absentCount},
	}
}
