package mail

import (
	"embed"
	htmltemplate "html/template"
	texttemplate "text/template"

	"holdfast/server/api"
)

//go:embed templates
var templateFiles embed.FS

var (
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/message.txt.tmpl"))
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/message.html.tmpl"))
)

// Message is the content of one mail. Every string is plain text, and is escaped for the HTML part.
type Message struct {
	To       string
	Language api.Language
	Subject  string
	Heading  string
	Intro    string
	// Code is optional. It has a line of its own, so that quoted-printable encoding cannot split it.
	Code     string
	Sections []Section
	Closing  string
	Footer   string
}

// Section is a titled list.
type Section struct {
	Title    string
	IsUrgent bool
	Rows     []Row
	// Note follows the rows, and may be empty.
	Note string
}

// Row is one entry of a Section.
type Row struct {
	Title  string
	Detail string
	Value  string
}
