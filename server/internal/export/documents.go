package export

import (
	"fmt"
	"strings"
	"time"
	"unicode"

	"holdfast/server/api"
	"holdfast/server/internal/model"
	"holdfast/server/internal/policy"
	"holdfast/server/internal/register"
)

// maxLabelLength keeps an extracted path within the 260 characters of Windows, and a name within 255 bytes.
const maxLabelLength = 50

var extensionsByContentType = map[string]string{"application/pdf": ".pdf", "image/jpeg": ".jpg", "image/png": ".png"}

type documentKind struct {
	name, directory register.Term
}

var (
	reportKind      = &documentKind{newTerm("Inspection report", "Rapporto di ispezione"), newTerm("Reports", "Rapporti")}
	certificateKind = &documentKind{newTerm("Inspection certificate", "Certificato di ispezione"), newTerm("Certificates", "Certificati")}
	receiptKind     = &documentKind{newTerm("Handover receipt", "Ricevuta di consegna"), newTerm("Receipts", "Ricevute")}
)

// document is a signed record, and the file that it names.
type document struct {
	// Number is the id that the file prints.
	Number     string
	FileID     string
	SignedAt   string
	Subject    string
	SignerName string
	UnitID     *string
	Verdict    api.Verdict
	// VoidCount of the InspectionCount inspections that the document vouches for were voided after it was signed.
	InspectionCount, VoidCount int
	VoidReason                 *string
	// BatchID is the number of the certificate that also covers a report's inspection.
	BatchID *string
	// ContentType and SHA256 are nil while the file is not uploaded.
	ContentType *string
	SHA256      *string `gorm:"column:sha256"`

	kind *documentKind
	// path is the name in the archive, and is empty while the file is not uploaded.
	path string
}

func (d *document) isVoid() bool { return d.VoidCount > 0 && d.VoidCount == d.InspectionCount }

// buildFileJoin joins the file that fileColumn names. A record can name any id, so the file counts only if
// files.Link tied it to the record.
func buildFileJoin(table, fileColumn, targetColumn string) string {
	return fmt.Sprintf(`LEFT JOIN files ON files.id = %[1]s.%[2]s AND files.company_id = %[1]s.company_id
		AND EXISTS (SELECT 1 FROM file_references AS link
			WHERE link.company_id = files.company_id AND link.file_id = files.id AND link.target_id = %[1]s.%[3]s)`,
		table, fileColumn, targetColumn)
}

// listDocuments returns the reports, certificates and receipts that the actor may read, each kind oldest first.
func listDocuments(s *selection) ([]*document, error) {
	var documents []*document
	isListedByNumber := map[string]bool{}
	collect := func(kind *documentKind) func(*document) error {
		return func(found *document) error {
			// The members of a kit or system share its report.
			if isListedByNumber[found.Number] {
				return nil
			}
			isListedByNumber[found.Number] = true
			found.kind = kind
			documents = append(documents, found)
			found.path = buildDocumentPath(s, found, len(documents))
			return nil
		}
	}
	for _, visit := range []func() error{
		func() error { return visitReports(s, collect(reportKind)) },
		func() error { return visitCertificates(s, collect(certificateKind)) },
		func() error { return visitReceipts(s, collect(receiptKind)) },
	} {
		if err := visit(); err != nil {
			return nil, err
		}
	}
	return documents, nil
}

func visitReports(s *selection, visit func(*document) error) error {
	return visitRows(s.selectInspections().Joins(buildFileJoin("inspections", "report_ref", "target_id")).
		Select(`coalesce(parent_inspection_id, inspections.id) AS number, report_ref AS file_id, effective_at AS signed_at,
			concat_ws(' · ', snapshot ->> '$.target.serial', snapshot ->> '$.target.name') AS subject,
			snapshot ->> '$.inspector.name' AS signer_name, `+targetUnitSQL+` AS unit_id, verdict, 1 AS inspection_count,
			void.reason IS NOT NULL AS void_count, void.reason AS void_reason, batch_id, content_type, sha256`), visit)
}

// visitCertificates includes a batch that reaches beyond the selected units, if the actor may read all of it.
func visitCertificates(s *selection, visit func(*document) error) error {
	const listedIDs = "(SELECT value FROM json_each(batch.inspection_ids))"
	selectedInspections := s.tx.Table("inspections").Select("1").Where("inspections.id IN "+listedIDs).
		Scopes(s.scopeToUnits(targetUnitSQL), s.scopeToPeriod("effective_at"))
	return visitRows(s.tx.Table("inspection_batches AS batch").Joins(buildFileJoin("batch", "certificate_ref", "id")).
		Select(`batch.id AS number, certificate_ref AS file_id, done_on AS signed_at, inspector_name AS subject,
			inspector_name AS signer_name, unit_id, fit_count + unfit_count AS inspection_count,
			(SELECT count(*) FROM inspection_voids WHERE inspection_id IN `+listedIDs+`) AS void_count, content_type, sha256`).
		Where("batch.company_id = ? AND EXISTS (?)", s.actor.CompanyID, selectedInspections).
		Scopes(s.actor.ScopeToBranch("batch.unit_id")).Order("done_on, batch.rowid"), visit)
}

func visitReceipts(s *selection, visit func(*document) error) error {
	if !s.actor.HasPermission(policy.ReadWorkwear) {
		return nil
	}
	return visitRows(s.selectRecords("handovers").Joins(buildFileJoin("handovers", "receipt_ref", "id")).
		Select(`handovers.id AS number, receipt_ref AS file_id, signed_at, snapshot ->> '$.workerName' AS subject,
			snapshot ->> '$.workerName' AS signer_name, unit_id, content_type, sha256`).
		Scopes(s.scopeToPeriod("signed_at")).Order("signed_at, handovers.rowid"), visit)
}

// buildDocumentPath makes the name unique with entryNumber, the document's row in the index.
func buildDocumentPath(s *selection, entry *document, entryNumber int) string {
	if entry.ContentType == nil {
		return ""
	}
	voidMark := ""
	if entry.isVoid() {
		voidMark = voidTerm.GetText(s.language)
	}
	name := joinTexts(" ", fmt.Sprintf("%04d", entryNumber), voidMark, s.parseLocalTime(entry.SignedAt).Format(time.DateOnly),
		toSafeFileName(entry.Subject))
	return entry.kind.directory.GetText(s.language) + "/" + name + extensionsByContentType[*entry.ContentType]
}

// toSafeFileName keeps letters, digits and hyphens, with one space for each run of anything else.
func toSafeFileName(text string) string {
	words := strings.FieldsFunc(text, func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character) && character != '-'
	})
	return strings.TrimSpace(truncateText(strings.Join(words, " "), maxLabelLength))
}

var indexColumns = []column{
	{newTerm("No.", "N."), narrow}, {newTerm("Document", "Documento"), medium}, dateTimeColumn, {newTerm("Subject", "Oggetto"), wide},
	getRegisterColumn(api.ImportFieldUnit), {newTerm("Signed by", "Firmato da"), medium}, {newTerm("Verdict", "Esito"), narrow},
	getRegisterColumn(api.ImportFieldNotes), {newTerm("File", "File"), wide},
	{newTerm("Document number", "Numero del documento"), wide}, {newTerm("Also on certificate", "Anche nel certificato"), wide},
	{newTerm("SHA-256", "SHA-256"), wide},
}

var (
	notUploadedTerm = newTerm("Not uploaded yet", "Non ancora caricato")
	voidCountFormat = newTerm("Void inspections: %d of %d", "Ispezioni annullate: %d su %d")
)

func buildIndexTable(s *selection, documents []*document) table {
	return table{newTerm("Index", "Indice"), indexColumns, func(writeRow rowWriter) error {
		for index, entry := range documents {
			note, file := toCell(entry.VoidReason), entry.path
			if entry.kind == certificateKind && entry.VoidCount > 0 {
				note = fmt.Sprintf(voidCountFormat.GetText(s.language), entry.VoidCount, entry.InspectionCount)
			}
			if file == "" {
				file = notUploadedTerm.GetText(s.language)
			}
			err := writeRow(index+1, entry.kind.name.GetText(s.language), s.parseLocalTime(entry.SignedAt), entry.Subject,
				s.unitPathsByID[model.GetText(entry.UnitID)], entry.SignerName, formatVerdict(entry.Verdict, entry.isVoid(), s.language),
				note, file, entry.Number, toCell(entry.BatchID), toCell(entry.SHA256))
			if err != nil {
				return err
			}
		}
		return nil
	}}
}
