package imports

import (
	"errors"
	"fmt"
	"maps"
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/register"
)

const maxDisplayedTextLength = 200

// rowError is the reason why a row is not imported.
type rowError struct {
	code api.ImportErrorCode
	// field is empty when the whole row is at fault.
	field api.ImportField
	// skippedLine is the cause of an unsafeRowSkipped error.
	skippedLine int
}

// unsafeGroupWarning follows the message of a row that may make its kit or fall system unsafe, which may be stored already.
var unsafeGroupWarning = register.Term{
	English: "Its kit or fall system may be unsafe: do not use it until this row is imported.",
	Italian: "Il suo kit o sistema anticaduta potrebbe non essere sicuro: non usarlo finché questa riga non è importata.",
}

// messagesByCode is on the server because the workbook of failed rows holds the same text as the preview.
var messagesByCode = map[api.ImportErrorCode][2]string{
	api.ImportErrorCodeRequired:            {"Fill in this value.", "Inserisci questo valore."},
	api.ImportErrorCodeInvalid:             {"This value is not one that the column accepts.", "Questo valore non è tra quelli ammessi nella colonna."},
	api.ImportErrorCodeTooLong:             {"This text is too long. Shorten it.", "Questo testo è troppo lungo. Accorcialo."},
	api.ImportErrorCodeOutOfRange:          {"This number is too small or too large.", "Questo numero è troppo piccolo o troppo grande."},
	api.ImportErrorCodeFutureDate:          {"This date is in the future.", "Questa data è nel futuro."},
	api.ImportErrorCodeBeforeManufacture:   {"This date is before the date of manufacture.", "Questa data precede la data di fabbricazione."},
	api.ImportErrorCodeNotAfterManufacture: {"The expiry must be after the date of manufacture.", "La scadenza deve seguire la data di fabbricazione."},
	api.ImportErrorCodeInvalidDate: {
		"This is not a valid date. Write it like 2024-04-15.", "Questa non è una data valida. Scrivila come 2024-04-15."},
	api.ImportErrorCodeInvalidNumber: {
		"Write a whole number. Give a period with its unit, such as 6 months or 10 years.",
		"Scrivi un numero intero. Indica un periodo con la sua unità, ad esempio 6 mesi o 10 anni."},
	api.ImportErrorCodeUnknownResult: {
		"It is not clear whether this can be used. Write Pass, Fail or Retired.",
		"Non è chiaro se si può usare. Scrivi Idoneo, Non idoneo o Dismesso."},
	api.ImportErrorCodeDamagedNumber: {
		"The spreadsheet has rounded this number. Format the column as text, and type it again from the label.",
		"Il foglio di calcolo ha arrotondato questo numero. Formatta la colonna come testo e riscrivilo dall'etichetta."},
	api.ImportErrorCodeDamagedText: {
		"A character in this text is unreadable. Type it again.", "Un carattere di questo testo è illeggibile. Riscrivilo."},
	api.ImportErrorCodeUnclosedQuote: {
		"A quotation mark in this row is never closed.", "In questa riga ci sono virgolette mai chiuse."},
	api.ImportErrorCodeExtraCells: {
		"This row has more cells than the header. A value may hold a separator.",
		"Questa riga ha più celle dell'intestazione. Forse un valore contiene un separatore."},
	api.ImportErrorCodeDuplicateRow: {"Duplicate of line %d.", "Duplicato della riga %d."},
	api.ImportErrorCodeExistsOutsideBranch: {
		"This is already registered outside your units.", "È già registrato fuori dalle tue unità."},
	api.ImportErrorCodeExistsInService: {
		"The file says that this must not be used, but it is already registered as usable. Open it and take it out of service.",
		"Secondo il file non va usato, ma è già registrato come utilizzabile. Aprilo e mettilo fuori servizio."},
	api.ImportErrorCodeUnsafeRowSkipped: {
		"This kit or fall system may be unsafe because of line %d, which is not imported. Correct that line and import them together.",
		"Questo kit o sistema anticaduta potrebbe non essere sicuro a causa della riga %d, non importata. Correggila e importale insieme."},
	api.ImportErrorCodeDueDateMismatch: {
		"The last inspection and the interval give a later due date than the file states. Correct the dates or the interval.",
		"L'ultima ispezione e l'intervallo danno una scadenza successiva a quella del file. Correggi le date o l'intervallo."},
	api.ImportErrorCodeUnitNotAllowed: {
		"This is not one of your units, and only an admin can add one.",
		"Non è una delle tue unità e solo un amministratore può aggiungerne."},
	api.ImportErrorCodeAmbiguousName: {
		"Several records have this name. Write a unit as Site > Department, and give a worker's employee code.",
		"Più schede hanno questo nome. Scrivi l'unità come Sede > Reparto e indica il codice del lavoratore."},
	api.ImportErrorCodeHolderNotAllowed: {
		"Your role cannot assign equipment. Leave this column out.", "Il tuo ruolo non può assegnare attrezzature. Escludi questa colonna."},
	api.ImportErrorCodeWorkerInactive: {
		"This worker is inactive and cannot hold equipment.", "Questo lavoratore non è attivo e non può avere attrezzature."},
	api.ImportErrorCodeEmployeeCodeInUse: {
		"A worker with another name has this employee code.", "Un lavoratore con un altro nome ha questo codice."},
	api.ImportErrorCodeUnknownFallSystem: {
		"This unit has no fall system in use with this name. Add the system first.",
		"In questa unità non c'è un sistema anticaduta in uso con questo nome. Aggiungi prima il sistema."},
	api.ImportErrorCodeComponentConflict: {
		"A part of a fall system cannot also have a kit or a holder.",
		"Un componente di un sistema anticaduta non può avere anche un kit o un assegnatario."},
	api.ImportErrorCodeTagInUse:    {"This tag is on other equipment.", "Questo tag è su un'altra attrezzatura."},
	api.ImportErrorCodeNotImported: {"This row was not imported. Import it again.", "Questa riga non è stata importata. Importala di nuovo."},
}

// checkRule records the refusal of a shared rule, if err is one. A field that is no column, such as a kit's name, is
// reported as fallbackField.
func (r *rowReader) checkRule(err error, fallbackField api.ImportField) {
	if err == nil {
		return
	}
	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	if !isRefusal || len(refusal.Fields) == 0 {
		r.fail(api.ImportErrorCodeInvalid, fallbackField)
		return
	}
	name := slices.Min(slices.Collect(maps.Keys(refusal.Fields)))
	code, field := api.ImportErrorCode(refusal.Fields[name]), api.ImportField(name)
	if refusal.Code == api.ErrorCodeTagInUse {
		code = api.ImportErrorCodeTagInUse
	} else if !code.Valid() {
		code = api.ImportErrorCodeInvalid
	}
	if !slices.ContainsFunc(r.columns, func(column register.Column) bool { return column.Field == field }) {
		field = fallbackField
	}
	r.fail(code, field)
}

// describeError returns an error of the row at rowIndex in the user's terms.
func (p *planner) describeError(rowIndex int, err rowError) api.ImportRowError {
	s := p.source
	row, messages := s.Rows[rowIndex], messagesByCode[err.code]
	description := api.ImportRowError{
		Line: row.Line, Code: err.code, Message: register.Term{English: messages[0], Italian: messages[1]}.GetText(s.options.Language),
	}
	if err.code == api.ImportErrorCodeDuplicateRow {
		description.Message = fmt.Sprintf(description.Message, s.identities[rowIndex].firstLine)
	}
	if err.code == api.ImportErrorCodeUnsafeRowSkipped {
		description.Message = fmt.Sprintf(description.Message, err.skippedLine)
	} else if p.unsafeGroups.errorsByLine[row.Line] != nil && err.code != api.ImportErrorCodeExistsInService {
		description.Message += " " + unsafeGroupWarning.GetText(s.options.Language)
	}
	if index, isMatched := s.indexesByField[err.field]; isMatched {
		description.Header, description.Value = shortenText(s.Header.GetCell(index)), shortenText(row.GetCell(index))
	} else if index := slices.IndexFunc(s.columns, func(column register.Column) bool { return column.Field == err.field }); index >= 0 {
		description.Header = s.columns[index].Header.GetText(s.options.Language)
	}
	return description
}

func shortenText(text string) string {
	return truncateText(text, maxDisplayedTextLength)
}

func truncateText(text string, maxLength int) string {
	if characters := []rune(text); len(characters) > maxLength {
		return string(characters[:maxLength-1]) + "…"
	}
	return text
}
