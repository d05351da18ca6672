package companies

import (
	"fmt"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/mail"
	"holdfast/server/internal/users"
)

type inviteTexts struct {
	subjectFormat   string // company
	headingFormat   string // company
	introFormat     string // inviter, role
	closing, footer string
	namesByRole     map[api.Role]string
}

var inviteTextsByLanguage = map[api.Language]inviteTexts{
	api.LanguageEn: {
		subjectFormat: "You're invited to %s on Holdfast",
		headingFormat: "Join %s",
		introFormat:   "%s invited you as %s. Sign in to the Holdfast app, choose to join a company and enter this invite code.",
		closing:       "The code works once and expires in 14 days.",
		footer:        "Holdfast tracks inspections of PPE and fall protection systems. If you didn't expect this invite, you can ignore it.",
		namesByRole: map[api.Role]string{
			api.RoleAdmin: "an admin", api.RoleManager: "a manager", api.RoleInspector: "an inspector",
		},
	},
	api.LanguageIt: {
		subjectFormat: "Hai un invito da %s su Holdfast",
		headingFormat: "Unisciti a %s",
		introFormat:   "%s ti invita con il ruolo di %s. Accedi all'app Holdfast, scegli di unirti a un'azienda e inserisci questo codice di invito.",
		closing:       "Il codice vale una sola volta e scade tra 14 giorni.",
		footer:        "Holdfast gestisce le ispezioni di DPI e sistemi anticaduta. Se non aspettavi questo invito, puoi ignorarlo.",
		namesByRole: map[api.Role]string{
			api.RoleAdmin: "amministratore", api.RoleManager: "responsabile", api.RoleInspector: "ispettore",
		},
	},
}

// buildInviteMessage writes in the recipient's language, or in the inviter's if the recipient has no account.
func buildInviteMessage(tx *gorm.DB, invite membershipRow) (mail.Message, error) {
	company, err := findCompany(tx, invite.CompanyID)
	if err != nil {
		return mail.Message{}, err
	}
	inviter, err := users.Load(tx, *invite.InvitedBy)
	if err != nil {
		return mail.Message{}, err
	}
	recipient, err := users.FindByEmail(tx, *invite.InviteEmail)
	if err != nil {
		return mail.Message{}, err
	}
	language := inviter.GetMailLanguage()
	if recipient != nil {
		language = recipient.GetMailLanguage()
	}
	inviterLabel := inviter.GetEmail()
	if inviter.Name != nil {
		inviterLabel = fmt.Sprintf("%s (%s)", *inviter.Name, inviter.GetEmail())
	}
	texts := inviteTextsByLanguage[language]
	return mail.Message{
		To: *invite.InviteEmail, Language: language,
		Subject: fmt.Sprintf(texts.subjectFormat, company.Name),
		Heading: fmt.Sprintf(texts.headingFormat, company.Name),
		Intro:   fmt.Sprintf(texts.introFormat, inviterLabel, texts.namesByRole[invite.Role]),
		Code:    formatInviteCode(*invite.InviteCode), Closing: texts.closing, Footer: texts.footer,
	}, nil
}
