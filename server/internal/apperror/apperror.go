// Package apperror defines the one error type that reaches API clients.
package apperror

import "fmt"

// Kind classifies an Error. The httpserver package maps each kind to an HTTP status.
type Kind int

// The kinds of Error.
const (
	Internal Kind = iota
	Malformed
	Unauthenticated
	Forbidden
	NotFound
	MethodNotAllowed
	Timeout
	Conflict
	LengthRequired
	TooLarge
	UnsupportedMedia
	Invalid
	RateLimited
	Unavailable
	StorageFull
)

// Error is a failure that the client may see.
type Error struct {
	Kind Kind
	// Code is stable and camelCase. The app translates it.
	Code string
	// Message is technical English for developers.
	Message string
	// Fields maps the JSON path of each invalid field to the rule that it breaks.
	Fields map[string]string
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// New returns an Error with a formatted message.
func New(kind Kind, code, format string, args ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewInvalidField returns a validationFailed error for one field.
func NewInvalidField(field, rule, format string, args ...any) *Error {
	return New(Invalid, "validationFailed", format, args...).WithField(field, rule)
}

// WithField records that field breaks rule, and returns e.
func (e *Error) WithField(field, rule string) *Error {
	if e.Fields == nil {
		e.Fields = map[string]string{}
	}
	e.Fields[field] = rule
	return e
}
