package digest

import (
	"fmt"
	"strings"
	"time"

	"holdfast/server/api"
	"holdfast/server/internal/calendar"
	"holdfast/server/internal/duedate"
	"holdfast/server/internal/mail"
	"holdfast/server/internal/status"
	"holdfast/server/internal/users"
)

const maxRowCount = 25

type texts struct {
	subjectFormat      string // company, overdue count, due count
	headingFormat      string // company
	introFormat        string // date
	overdueTitleFormat string // count
	dueTitleFormat     string // last date of the window, count
	remainderFormat    string // count
	washesFormat       string // wash count, wash limit
	inspection, expiry string
	washLimit          string
	closing, footer    string
	monthNames         []string
}

var textsByLanguage = map[api.Language]texts{
	api.LanguageEn: {
		subjectFormat:      "%s: %d overdue, %d due soon",
		headingFormat:      "Deadlines at %s",
		introFormat:        "This is what needs attention as of %s.",
		overdueTitleFormat: "Overdue, do not use (%d)",
		dueTitleFormat:     "Due by %s (%d)",
		remainderFormat:    "%d more in the app.",
		inspection:         "Inspection",
		expiry:             "Expiry",
		washLimit:          "Wash limit",
		washesFormat:       "%d of %d washes",
		closing:            "Open Deadlines in the Holdfast app to plan the work. Equipment that is out of service is not listed here.",
		footer:             "You get this email once a week when something is due. You can turn it off in the app's Settings.",
		monthNames:         strings.Fields("Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec"),
	},
	api.LanguageIt: {
		subjectFormat:      "%s: %d in ritardo, %d in scadenza",
		headingFormat:      "Scadenze di %s",
		introFormat:        "Situazione aggiornata al giorno %s.",
		overdueTitleFormat: "In ritardo, non utilizzare (%d)",
		dueTitleFormat:     "In scadenza entro il giorno %s (%d)",
		remainderFormat:    "Altre voci nell'app: %d.",
		inspection:         "Ispezione",
		expiry:             "Fine vita",
		washLimit:          "Limite di lavaggi",
		washesFormat:       "%d lavaggi su %d",
		closing:            "Apri Scadenze nell'app Holdfast per pianificare il lavoro. Le attrezzature fuori servizio non sono in questo elenco.",
		footer:             "Ricevi questa email una volta a settimana, quando ci sono scadenze. Puoi disattivarla nelle Impostazioni dell'app.",
		monthNames:         strings.Fields("gen feb mar apr mag giu lug ago set ott nov dic"),
	},
}

// buildMessage returns a message without sections when nothing is overdue or due.
func buildMessage(user users.User, companyName, today string, deadlines []deadline, statuses status.Resolver) mail.Message {
	deadlinesByStatus := map[duedate.Status][]deadline{}
	for _, deadline := range deadlines {
		shownStatus := statuses.GetStatus(deadline.Facts, deadline.SystemID)
		deadlinesByStatus[shownStatus] = append(deadlinesByStatus[shownStatus], deadline)
	}
	overdue, due := deadlinesByStatus[duedate.Overdue], deadlinesByStatus[duedate.Due]

	texts := textsByLanguage[user.GetMailLanguage()]
	message := mail.Message{
		To: user.GetEmail(), Language: user.GetMailLanguage(),
		Subject: fmt.Sprintf(texts.subjectFormat, companyName, len(overdue), len(due)),
		Heading: fmt.Sprintf(texts.headingFormat, companyName),
		Intro:   fmt.Sprintf(texts.introFormat, texts.formatDate(today)),
		Closing: texts.closing, Footer: texts.footer,
	}
	if len(overdue) > 0 {
		section := texts.buildSection(fmt.Sprintf(texts.overdueTitleFormat, len(overdue)), overdue)
		section.IsUrgent = true
		message.Sections = append(message.Sections, section)
	}
	if len(due) > 0 {
		lastDueOn := texts.formatDate(calendar.AddDays(today, user.ReminderDays))
		message.Sections = append(message.Sections, texts.buildSection(fmt.Sprintf(texts.dueTitleFormat, lastDueOn, len(due)), due))
	}
	return message
}

func (t texts) buildSection(title string, deadlines []deadline) mail.Section {
	section := mail.Section{Title: title}
	if len(deadlines) > maxRowCount {
		section.Note = fmt.Sprintf(t.remainderFormat, len(deadlines)-maxRowCount)
		deadlines = deadlines[:maxRowCount]
	}
	for _, deadline := range deadlines {
		reason, value := t.describeDeadline(deadline)
		label := deadline.Name
		if deadline.Serial != nil {
			label += " · " + *deadline.Serial
		}
		section.Rows = append(section.Rows, mail.Row{Title: label, Detail: reason + " · " + deadline.UnitName, Value: value})
	}
	return section
}

func (t texts) describeDeadline(deadline deadline) (reason, value string) {
	switch {
	case deadline.IsPastWashLimit():
		return t.washLimit, fmt.Sprintf(t.washesFormat, deadline.WashCount, *deadline.WashLimit)
	case deadline.IsExpiry:
		return t.expiry, t.formatDate(deadline.NextDueOn)
	default:
		return t.inspection, t.formatDate(deadline.NextDueOn)
	}
}

func (t texts) formatDate(date string) string {
	// Stored dates are validated, so parsing cannot fail.
	parsed, _ := time.Parse(time.DateOnly, date)
	return fmt.Sprintf("%d %s %d", parsed.Day(), t.monthNames[parsed.Month()-time.January], parsed.Year())
}
