package register

import (
	"holdfast/server/api"
	"holdfast/server/internal/duedate"
)

// RecordTypes are the values of the record type column.
var RecordTypes = newVocabulary(map[api.TargetType]Term{
	api.TargetTypeItem:       {"Item", "Articolo", ""},
	api.TargetTypeKit:        {"Kit", "Kit", ""},
	api.TargetTypeFallSystem: {"Fall system", "Sistema anticaduta", ""},
})

// ItemTypes are the values of the item class column.
var ItemTypes = newVocabulary(map[api.ItemType]Term{
	api.ItemTypePpe:        {"PPE", "DPI", ""},
	api.ItemTypeFallSystem: {"Fall system", "Sistema anticaduta", ""},
	api.ItemTypeLifeline:   {"Lifeline", "Linea vita", ""},
	api.ItemTypeWorkwear:   {"Workwear", "Indumento da lavoro", ""},
})

// Statuses are the values of the status and result columns. "Yes" and "No" are absent on purpose: their meaning
// depends on the header.
var Statuses = newVocabulary(map[duedate.Status]Term{
	duedate.InService: {"In service", "In servizio",
		"pass|passed|ok|fit|fit for use|good|safe|serviceable|satisfactory|in use|active|available|in stock|assigned|issued|new|" +
			"idoneo|idonea|conforme|positivo|superato|buono|in uso|attivo|disponibile|assegnato|nuovo|" +
			"apte|bon|en service|i.o.|in ordnung|bestanden"},
	duedate.Due:     {"Due", "In scadenza", "due soon"},
	duedate.Overdue: {"Overdue", "Ispezione scaduta", "expired|fine vita|scaduto|scaduta|in ritardo|überfällig"},
	duedate.OutOfService: {"Out of service", "Fuori servizio",
		"fail|failed|not ok|nok|ko|unfit|not fit|unsafe|unserviceable|unsatisfactory|reject|rejected|quarantine|quarantined|" +
			"damaged|defective|repair|to repair|do not use|missing|lost|recalled|" +
			"non idoneo|non idonea|inidoneo|non conforme|negativo|non superato|fuori uso|quarantena|in quarantena|danneggiato|" +
			"da riparare|smarrito|inapte|hors service|n.i.o.|nicht in ordnung|nicht bestanden|defekt|gesperrt"},
	duedate.Retired: {"Retired", "Dismesso",
		"scrapped|scrap|destroyed|disposed|withdrawn|dismessa|ritirato|rottamato|scartato|eliminato|rebut|réformé|ausgesondert"},
})

// WorkerState is a value of a worker's active column.
type WorkerState string

// The worker states.
const (
	WorkerActive   WorkerState = "active"
	WorkerInactive WorkerState = "inactive"
)

// WorkerStates are the values of a worker's active column.
var WorkerStates = newVocabulary(map[WorkerState]Term{
	WorkerActive:   {"Yes", "Sì", "y|true|1|x|vero|attivo|attiva|in forza|oui|ja"},
	WorkerInactive: {"No", "No", "n|false|0|left|falso|inattivo|non attivo|cessato|non|nein"},
})

// PeriodUnit is the unit of an interval or a service life.
type PeriodUnit string

// The period units.
const (
	Days   PeriodUnit = "days"
	Weeks  PeriodUnit = "weeks"
	Months PeriodUnit = "months"
	Years  PeriodUnit = "years"
)

// PeriodUnits are the words after the number of a period, or in its header.
var PeriodUnits = newVocabulary(map[PeriodUnit]Term{
	Days:   {"days", "giorni", "day|giorno|gg|jours|tage|tagen"},
	Weeks:  {"weeks", "settimane", "week|wk|wks|settimana|semaines|wochen"},
	Months: {"months", "mesi", "m|mo|mth|mths|month|mese|mois|monat|monate|monaten"},
	Years:  {"years", "anni", "y|yr|yrs|year|anno|an|ans|années|jahr|jahre|jahren"},
})

// Categories are the app's built-in categories. They include the kinds of fall system.
var Categories = newVocabulary(map[string]Term{
	"fullBodyHarness":         {"Full-body harness", "Imbracatura completa", "harness|imbracatura|imbrago|harnais|auffanggurt"},
	"sitHarness":              {"Sit harness", "Imbracatura bassa", "sitzgurt"},
	"lanyard":                 {"Lanyard", "Cordino", "longe|verbindungsmittel"},
	"energyAbsorber":          {"Energy absorber", "Assorbitore d'energia", "shock absorber|assorbitore|assorbitore di energia"},
	"connector":               {"Connector", "Connettore", "carabiner|karabiner|moschettone|mousqueton"},
	"retractableFallArrester": {"Retractable fall arrester", "Anticaduta retrattile", "srl|inertia reel|retrattile"},
	"guidedFallArrester":      {"Guided fall arrester", "Anticaduta guidato", "rope grab"},
	"rope":                    {"Low-stretch rope", "Corda semistatica", "corda|fune|corde|seil"},
	"sling":                   {"Sling or anchor strap", "Anello o fettuccia di ancoraggio", "anchor strap|fettuccia|sangle"},
	"descender":               {"Descender", "Discensore", "descendeur"},
	"ascender":                {"Ascender", "Bloccante", "bloqueur"},
	"pulley":                  {"Pulley", "Carrucola", "poulie"},
	"helmet":                  {"Helmet", "Casco", "hard hat|elmetto|casque|helm"},
	"tripodWinch":             {"Tripod or winch", "Treppiede o verricello", "tripod|winch|treppiede|verricello"},
	"eyeProtection":           {"Eye protection", "Protezione degli occhi", "goggles|safety glasses|occhiali"},
	"hearingProtection":       {"Hearing protection", "Protezione dell'udito", "ear defenders|otoprotettori"},
	"respiratoryProtection":   {"Respiratory protection", "Protezione delle vie respiratorie", "respirator|respiratore"},
	"gloves":                  {"Gloves", "Guanti", ""},
	"footwear":                {"Safety footwear", "Calzature di sicurezza", "safety boots|calzature"},
	"highVisibility":          {"High-visibility workwear", "Indumenti ad alta visibilità", "hi-vis|alta visibilità"},
	"flameResistant":          {"Flame-resistant workwear", "Indumenti ignifughi", ""},
	"anchorPoint":             {"Anchor point", "Punto di ancoraggio", ""},
	"horizontalLifeline":      {"Horizontal lifeline", "Linea vita orizzontale", ""},
	"verticalLifeline":        {"Vertical lifeline", "Linea vita verticale", ""},
	"rigidRail":               {"Rigid rail", "Binario rigido", ""},
})

// GetDefaultItemType returns the item type that the app preselects for a category.
func GetDefaultItemType(category string) api.ItemType {
	switch category {
	case "highVisibility", "flameResistant":
		return api.ItemTypeWorkwear
	case "anchorPoint", "rigidRail":
		return api.ItemTypeFallSystem
	case "horizontalLifeline", "verticalLifeline":
		return api.ItemTypeLifeline
	default:
		return api.ItemTypePpe
	}
}
