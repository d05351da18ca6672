package export

import (
	"holdfast/server/api"
	"holdfast/server/internal/model"
)

type workwearRow struct {
	model.WorkwearIssue
	FullName     string
	EmployeeCode *string
}

var workwearColumns = []column{
	{newTerm("Issued on", "Consegnato il"), narrow}, workerColumn, getRegisterColumn(api.ImportFieldEmployeeCode),
	getRegisterColumn(api.ImportFieldUnit), {newTerm("Garment", "Indumento"), medium}, {newTerm("Size", "Taglia"), narrow},
	{newTerm("Issued", "Consegnati"), narrow}, {newTerm("Returned", "Restituiti"), narrow}, {newTerm("Dismissed", "Scartati"), narrow},
	{newTerm("Still held", "Ancora in dotazione"), narrow}, {newTerm("Closed on", "Chiuso il"), narrow},
	{newTerm("Receipt number", "Numero della ricevuta"), wide},
}

func buildWorkwearTable(s *selection) table {
	return table{newTerm("Workwear", "Indumenti"), workwearColumns, func(writeRow rowWriter) error {
		query := s.selectRecords("workwear_issues").Select("workwear_issues.*, full_name, employee_code").
			Joins("JOIN workers ON workers.id = worker_id").
			Where("issued_on >= ? AND (? = '' OR issued_on <= ?)", s.fromOn, s.toOn, s.toOn).
			Order("issued_on, workwear_issues.rowid")
		return visitRows(query, func(row *workwearRow) error {
			return writeRow(date(row.IssuedOn), row.FullName, toCell(row.EmployeeCode), s.unitPathsByID[row.UnitID], row.GarmentType,
				row.Size, row.Quantity, row.ReturnedQuantity, row.DismissedQuantity, row.GetOutstandingQuantity(),
				toDateCell(row.ReturnedOn), toCell(row.HandoverID))
		})
	}}
}
