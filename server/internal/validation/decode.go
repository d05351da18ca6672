package validation

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"strings"
	"unicode/utf8"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
)

// DecodeJSON decodes data into the struct that target points to, and validates it. It refuses unknown fields,
// trailing content and invalid UTF-8. Every error is an *apperror.Error.
func DecodeJSON(data []byte, target any) error {
	if !utf8.Valid(data) {
		return apperror.New(apperror.Malformed, api.ErrorCodeMalformedRequest, "body is not valid UTF-8")
	}
	decoder := json.NewDecoder(bytes.NewReader(data))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(target); err != nil {
		return convertDecodeError(err)
	}
	if _, err := decoder.Token(); !errors.Is(err, io.EOF) {
		return apperror.New(apperror.Malformed, api.ErrorCodeMalformedRequest, "body has content after the JSON value")
	}
	return ValidateStruct(target)
}

func convertDecodeError(err error) error {
	if typeErr, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeErr.Field != "" {
		return apperror.NewInvalidField(typeErr.Field, api.FieldErrorCodeInvalid, "%s has the wrong type, got %s", typeErr.Field, typeErr.Value)
	}
	// encoding/json has no error type for an unknown field.
	if quotedName, ok := strings.CutPrefix(err.Error(), "json: unknown field "); ok {
		name := strings.Trim(quotedName, `"`)
		return apperror.NewInvalidField(name, api.FieldErrorCodeUnknownField, "%s is not a known field", name)
	}
	return apperror.New(apperror.Malformed, api.ErrorCodeMalformedRequest, "body is not the expected JSON: %v", err)
}
