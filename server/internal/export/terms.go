package export

import (
	"slices"
	"strings"

	"holdfast/server/api"
	"holdfast/server/internal/register"
)

const (
	listSeparator  = " | "
	labelSeparator = " · "
)

// terms translates stored values.
type terms map[string]register.Term

// format returns a value without a term as it is.
func (t terms) format(value string, language api.Language) string {
	if term, isKnown := t[value]; isKnown {
		return term.GetText(language)
	}
	return value
}

func newTerm(english, italian string) register.Term {
	return register.Term{English: english, Italian: italian}
}

// joinTexts skips empty texts.
func joinTexts(separator string, texts ...string) string {
	return strings.Join(slices.DeleteFunc(texts, func(text string) bool { return text == "" }), separator)
}

func truncateText(text string, maxCharacterCount int) string {
	characters := []rune(text)
	return string(characters[:min(len(characters), maxCharacterCount)])
}

var (
	dateTimeColumn   = column{newTerm("Date", "Data"), medium}
	recordTypeColumn = column{newTerm("Record", "Scheda"), narrow}
	nameColumn       = column{newTerm("Name", "Nome"), wide}
	workerColumn     = column{newTerm("Worker", "Lavoratore"), medium}
	voidTerm         = newTerm("VOID", "ANNULLATA")
)

var verdictTerms = terms{
	"fit":   newTerm("Fit", "Idoneo"),
	"unfit": newTerm("Unfit", "Non idoneo"),
}

var eventKindTerms = terms{
	"created":     newTerm("Created", "Creato"),
	"edited":      newTerm("Edited", "Modificato"),
	"tagged":      newTerm("Tag changed", "Tag modificato"),
	"assigned":    newTerm("Assigned", "Assegnato"),
	"returned":    newTerm("Returned", "Restituito"),
	"inspected":   newTerm("Inspected", "Ispezionato"),
	"retired":     newTerm("Retired", "Dismesso"),
	"movedKit":    newTerm("Kit changed", "Kit modificato"),
	"deleted":     newTerm("Deleted", "Eliminato"),
	"quarantined": newTerm("Quarantined", "In quarantena"),
	"serviced":    newTerm("Serviced", "Manutenzione"),
	"voided":      newTerm("Inspection voided", "Ispezione annullata"),
	"issued":      newTerm("Issued", "Consegnato"),
	"dismissed":   newTerm("Dismissed", "Scartato"),
}

// reasonTerms includes the kinds of defect.
var reasonTerms = terms{
	"failedInspection":    newTerm("Failed inspection", "Ispezione non superata"),
	"fallArrest":          newTerm("Arrested a fall", "Ha arrestato una caduta"),
	"damage":              newTerm("Damaged", "Danneggiato"),
	"recall":              newTerm("Recalled", "Oggetto di richiamo"),
	"missing":             newTerm("Missing", "Mancante"),
	"importedUnfit":       newTerm("Imported as unfit", "Importato come non idoneo"),
	"componentRemoved":    newTerm("Component removed", "Componente rimosso"),
	"endOfLife":           newTerm("End of life", "Fine vita"),
	"other":               newTerm("Other reason", "Altro motivo"),
	"wash":                newTerm("Washed", "Lavato"),
	"repair":              newTerm("Repaired", "Riparato"),
	"manufacturerService": newTerm("Serviced by the manufacturer", "Revisionato dal fabbricante"),
	"receive":             newTerm("Delivery received", "Fornitura ricevuta"),
	"correct":             newTerm("Count corrected", "Conteggio corretto"),
}

var targetTypeTerms = terms{
	"company":         newTerm("Company", "Azienda"),
	"membership":      newTerm("Member", "Membro"),
	"unit":            newTerm("Unit", "Unità"),
	"worker":          newTerm("Worker", "Lavoratore"),
	"item":            newTerm("Item", "Articolo"),
	"fallSystem":      newTerm("Fall system", "Sistema anticaduta"),
	"kit":             newTerm("Kit", "Kit"),
	"checklist":       newTerm("Checklist", "Lista di controllo"),
	"workwearStock":   newTerm("Workwear stock", "Scorta di indumenti"),
	"workwearIssue":   newTerm("Workwear issue", "Consegna di indumenti"),
	"handover":        newTerm("Handover", "Consegna"),
	"recall":          newTerm("Recall", "Richiamo"),
	"inspectionBatch": newTerm("Batch inspection", "Ispezione in serie"),
}

var fieldTerms = terms{
	"name":                newTerm("Name", "Nome"),
	"country":             newTerm("Country", "Paese"),
	"timeZone":            newTerm("Time zone", "Fuso orario"),
	"address":             newTerm("Address", "Indirizzo"),
	"role":                newTerm("Role", "Ruolo"),
	"status":              newTerm("Status", "Stato"),
	"parentId":            newTerm("Parent unit", "Unità superiore"),
	"kind":                newTerm("Kind", "Tipo"),
	"unitId":              newTerm("Unit", "Unità"),
	"fullName":            newTerm("Name", "Nome"),
	"employeeCode":        newTerm("Employee code", "Matricola"),
	"active":              newTerm("Active", "Attivo"),
	"type":                newTerm("Type", "Tipo"),
	"category":            newTerm("Category", "Categoria"),
	"manufacturer":        newTerm("Manufacturer", "Fabbricante"),
	"model":               newTerm("Model", "Modello"),
	"serial":              newTerm("Serial number", "Numero di serie"),
	"manufacturerContact": newTerm("Manufacturer contact", "Recapiti del produttore"),
	"batchNumber":         newTerm("Batch number", "Numero di lotto"),
	"manufacturedOn":      newTerm("Manufacture date", "Data di fabbricazione"),
	"purchasedOn":         newTerm("Purchase date", "Data di acquisto"),
	"firstUseOn":          newTerm("First use", "Primo utilizzo"),
	"priorInspectedOn":    newTerm("Last inspection on paper", "Ultima ispezione su carta"),
	"installedOn":         newTerm("Installation date", "Data di installazione"),
	"intervalMonths":      newTerm("Inspection interval (months)", "Intervallo di ispezione (mesi)"),
	"serviceLifeYears":    newTerm("Service life (years)", "Vita utile (anni)"),
	"expiresOn":           newTerm("Expiry date", "Data di fine vita"),
	"washLimit":           newTerm("Wash limit", "Limite di lavaggi"),
	"notes":               newTerm("Notes", "Note"),
	"documents":           newTerm("Documents", "Documenti"),
	"locationNote":        newTerm("Location", "Posizione"),
	"code":                newTerm("Code", "Codice"),
	"points":              newTerm("Checklist points", "Punti di controllo"),
	"garmentType":         newTerm("Garment", "Indumento"),
	"size":                newTerm("Size", "Taglia"),
	"lowStockLevel":       newTerm("Low-stock level", "Scorta minima"),
	"tagUid":              newTerm("NFC tag", "Tag NFC"),
	"kitId":               newTerm("Kit", "Kit"),
	"systemId":            newTerm("Fall system", "Sistema anticaduta"),
	"memberIds":           newTerm("Item", "Articolo"),
	"componentIds":        newTerm("Component", "Componente"),
	"ruleSetKey":          newTerm("Rule set", "Quadro normativo"),
	"excludedFromRecall":  newTerm("Not affected by recall", "Non interessato dal richiamo"),
	"photoRef":            newTerm("Photo", "Foto"),
}

// valueTerms are the values of the fields kind, role, status and active.
var valueTerms = terms{
	"site":       newTerm("Site", "Sede"),
	"department": newTerm("Department", "Reparto"),
	"area":       newTerm("Area", "Area"),
	"admin":      newTerm("Admin", "Amministratore"),
	"manager":    newTerm("Manager", "Responsabile"),
	"inspector":  newTerm("Inspector", "Ispettore"),
	"invited":    newTerm("Invited", "Invitato"),
	"active":     newTerm("Active", "Attivo"),
	"removed":    newTerm("Removed", "Rimosso"),
	"true":       newTerm("Yes", "Sì"),
	"false":      newTerm("No", "No"),
}
