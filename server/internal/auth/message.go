package auth

import (
	"holdfast/server/api"
	"holdfast/server/internal/mail"
)

var codeMessagesByLanguage = map[api.Language]mail.Message{
	api.LanguageEn: {
		Subject: "Your Holdfast sign-in code",
		Heading: "Your sign-in code",
		Intro:   "Enter this code in the Holdfast app.",
		Closing: "It works once and expires in 10 minutes. Never share it with anyone.",
		Footer:  "Didn't ask for a code? You can ignore this email. Nobody can sign in without it.",
	},
	api.LanguageIt: {
		Subject: "Il tuo codice di accesso a Holdfast",
		Heading: "Il tuo codice di accesso",
		Intro:   "Inserisci questo codice nell'app Holdfast.",
		Closing: "Vale una sola volta e scade tra 10 minuti. Non comunicarlo a nessuno.",
		Footer:  "Non hai richiesto un codice? Puoi ignorare questa email: senza il codice nessuno può accedere.",
	},
}

func buildCodeMessage(email, code string, language api.Language) mail.Message {
	message := codeMessagesByLanguage[language]
	message.To, message.Code, message.Language = email, code, language
	return message
}
