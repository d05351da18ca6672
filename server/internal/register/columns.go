// Package register defines the spreadsheet form of the equipment register and the worker list: columns, headers and
// cell values. Export writes this form and import reads it, so an exported register imports unchanged.
package register

import "holdfast/server/api"

// ValueType says how a column's cells are written.
type ValueType int

// The value types. A Date is YYYY-MM-DD text or a date cell.
const (
	Text ValueType = iota
	Date
	Integer
)

// Column is one field as a spreadsheet column.
type Column struct {
	Field api.ImportField
	Type  ValueType
	// Header's aliases are ordered from the most to the least specific.
	Header Term
}

var (
	siteColumn = Column{api.ImportFieldSite, Text, Term{"Site", "Sede", "stabilimento|cantiere|standort|depot|plant"}}
	unitColumn = Column{api.ImportFieldUnit, Text, Term{"Unit", "Unità",
		"department|dept|reparto|abteilung|location|ubicazione|luogo|lieu|lagerort|einsatzort|ort|area|team|squadra"}}
)

// EquipmentColumns are the columns of the register, in export order. A row is an item, unless its record type says
// that it is a kit or a fall system.
var EquipmentColumns = []Column{
	{api.ImportFieldRecordType, Text, Term{"Holdfast record", "Scheda Holdfast", ""}},
	{api.ImportFieldSerial, Text, Term{"Serial number", "Numero di serie",
		"serial|serial no|serial nr|serial num|s/n|n. di serie|n. serie|nr serie|numero serie|seriale|matricola|numéro de série|" +
			"n° de série|no de série|seriennummer|seriennr|individual number|unique id"}},
	{api.ImportFieldManufacturer, Text, Term{"Manufacturer", "Produttore",
		"make|brand|maker|mfr|fabbricante|costruttore|marca|fabricant|marque|hersteller"}},
	{api.ImportFieldModel, Text, Term{"Model", "Modello",
		"modèle|modell|model name|name/description|product|product name|prodotto|description|descrizione|désignation|" +
			"beschreibung|bezeichnung|item|name"}},
	{api.ImportFieldCategory, Text, Term{"Category", "Categoria",
		"catégorie|kategorie|equipment type|product type|tipo dpi|tipologia|type|tipo|typ"}},
	{api.ImportFieldItemType, Text, Term{"Item class", "Classe articolo", ""}},
	{api.ImportFieldStatus, Text, Term{"Status", "Stato", "state|condition|condizione|état|statut|zustand"}},
	{api.ImportFieldNextDueOn, Date, Term{"Next inspection", "Prossima ispezione",
		"next inspection date|next inspection due|inspection due|next due|next due date|due date|due|prossimo controllo|" +
			"prossima verifica|prossima revisione|scadenza ispezione|prochain contrôle|nächste prüfung"}},
	{api.ImportFieldPriorInspectedOn, Date, Term{"Last inspection", "Ultima ispezione",
		"last inspection date|date of last inspection|last inspected|inspection date|date inspected|inspected on|last check|" +
			"data ultima ispezione|data ispezione|ultimo controllo|ultima verifica|ultima revisione|dernier contrôle|letzte prüfung"}},
	{api.ImportFieldResult, Text, Term{"Result", "Esito",
		"last result|inspection result|last inspection result|outcome|verdict|pass/fail|esito ispezione|esito controllo|" +
			"esito verifica|risultato|résultat|ergebnis|prüfergebnis"}},
	{api.ImportFieldDefects, Text, Term{"Open defects", "Difetti aperti", ""}},
	{api.ImportFieldIntervalMonths, Integer, Term{"Interval (months)", "Intervallo (mesi)",
		"inspection interval (months)|inspection interval|interval|inspection frequency|frequency|intervallo|periodicità|" +
			"périodicité|prüfintervall"}},
	{api.ImportFieldManufacturedOn, Date, Term{"Date of manufacture", "Data di fabbricazione",
		"dom|manufacture date|manufacturing date|manufactured|mfg date|year of manufacture|production date|" +
			"data fabbricazione|data di produzione|data produzione|anno di fabbricazione|anno di produzione|" +
			"date de fabrication|baujahr|herstelldatum|herstellungsdatum"}},
	{api.ImportFieldPurchasedOn, Date, Term{"Purchase date", "Data di acquisto",
		"date of purchase|purchased|data acquisto|date d'achat|kaufdatum"}},
	{api.ImportFieldFirstUseOn, Date, Term{"First use", "Primo utilizzo",
		"date of first use|first use date|first used|in service date|data primo utilizzo|data di primo utilizzo|" +
			"messa in servizio|mise en service|date de mise en service|erstbenutzung"}},
	{api.ImportFieldExpiresOn, Date, Term{"Expiry date", "Scadenza",
		"expiry|expires|expiration date|expiration|date of expiry|end of life|obsolescence date|data di scadenza|" +
			"data scadenza|fine vita|fin d'utilisation|date de péremption|ablegereife"}},
	{api.ImportFieldServiceLifeYears, Integer, Term{"Service life (years)", "Vita utile (anni)", "service life|lifespan|vita utile"}},
	{api.ImportFieldBatchNumber, Text, Term{"Batch number", "Numero di lotto", "batch|batch no|lot|lot number|lotto|chargennummer"}},
	unitColumn,
	{api.ImportFieldHolder, Text, Term{"Assigned to", "Assegnato a",
		"holder|issued to|user|worker|employee|assegnatario|utilizzatore|lavoratore|dipendente|utilisateur|anwender|benutzer"}},
	{api.ImportFieldEmployeeCode, Text, Term{"Employee code", "Codice dipendente", "employee id|employee number|personalnummer"}},
	{api.ImportFieldKit, Text, Term{"Kit", "Kit", "kit name|group|gruppo|groupe|gruppe|set"}},
	{api.ImportFieldKitCode, Text, Term{"Kit code", "Codice kit", ""}},
	{api.ImportFieldFallSystem, Text, Term{"Fall system", "Sistema anticaduta", ""}},
	{api.ImportFieldInstalledOn, Date, Term{"Installation date", "Data di installazione", ""}},
	{api.ImportFieldTagUID, Text, Term{"NFC tag", "Tag NFC", "nfc|nfc uid"}},
	{api.ImportFieldWashCount, Integer, Term{"Washes", "Lavaggi", ""}},
	{api.ImportFieldWashLimit, Integer, Term{"Wash limit", "Limite di lavaggi", ""}},
	{api.ImportFieldNotes, Text, Term{"Notes", "Note", "comments|comment|remarks|osservazioni|remarques|bemerkungen|bemerkung"}},
	{api.ImportFieldCreatedOn, Date, Term{"Registered on", "Registrato il", ""}},
	{api.ImportFieldRetiredOn, Date, Term{"Retired on", "Dismesso il",
		"date retired|retired|disposal date|date withdrawn|data dismissione|data di dismissione"}},
	{api.ImportFieldManufacturerContact, Text, Term{"Manufacturer contact", "Recapiti del produttore", ""}},
}

var workerColumns = []Column{
	{api.ImportFieldFullName, Text, Term{"Full name", "Nome e cognome",
		"cognome e nome|nominativo|employee name|worker name|worker|employee|lavoratore|dipendente|mitarbeiter"}},
	{api.ImportFieldFirstName, Text, Term{"First name", "Nome", "given name|forename|prénom|vorname|name"}},
	{api.ImportFieldLastName, Text, Term{"Last name", "Cognome", "surname|family name|nachname|nom|name"}},
	{api.ImportFieldEmployeeCode, Text, Term{"Employee code", "Matricola",
		"employee id|employee number|employee no|staff number|payroll number|codice dipendente|matricule|personalnummer|" +
			"badge|code|codice|id"}},
	unitColumn,
	{api.ImportFieldActive, Text, Term{"Active", "Attivo", "actif|aktiv|status|stato"}},
}

// ListImportColumns returns every column that an import of this kind reads. A site column precedes the unit's path.
func ListImportColumns(kind api.ImportKind) []Column {
	columns := EquipmentColumns
	if kind == api.ImportKindWorkers {
		columns = workerColumns
	}
	return append(columns[:len(columns):len(columns)], siteColumn)
}
