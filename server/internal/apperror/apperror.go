// Package apperror defines the one error type that reaches API clients.
package apperror

import (
	"fmt"

	"holdfast/server/api"
)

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
	// Code is stable. The app translates it.
	Code api.ErrorCode
	// Message is technical English for developers.
	Message string
	// Fields maps the JSON path of each invalid field to its error.
	Fields api.FieldErrors
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// New returns an Error with a formatted message.
func New(kind Kind, code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewInvalidField returns a validationFailed error for one field.
func NewInvalidField(field string, code api.FieldErrorCode, format string, args ...any) *Error {
	return New(Invalid, api.ErrorCodeValidationFailed, format, args...).WithField(field, code)
}

// WithField records the error of one field, and returns e.
func (e *Error) WithField(field string, code api.FieldErrorCode) *Error {
	if e.Fields == nil {
		e.Fields = api.FieldErrors{}
	}
	e.Fields[field] = code
	return e
}
