package validation_test

import (
	"testing"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/validation"
)

type line struct {
	Key string `json:"key" validate:"notblank"`
}

type request struct {
	Note     nullable.Nullable[string] `json:"note" validate:"omitnil,notblank,max=5"`
	Count    *int                      `json:"count,omitempty" validate:"omitnil,min=1"`
	Lines    []line                    `json:"lines" validate:"omitnil,min=1,unique,dive"`
	TimeZone *string                   `json:"timeZone" validate:"omitnil,timezone"`
}

func decodeInvalidJSON(t *testing.T, body string) *apperror.Error {
	var appErr *apperror.Error
	require.ErrorAs(t, validation.DecodeJSON([]byte(body), &request{}), &appErr, body)
	return appErr
}

func TestDecodeJSONAcceptsAbsentNullAndValidFields(t *testing.T) {
	for _, body := range []string{`{}`, `{"note":null}`, `{"note":"èèèèè","timeZone":"Europe/Rome"}` + "\n"} {
		assert.NoError(t, validation.DecodeJSON([]byte(body), &request{}), body)
	}
}

func TestDecodeJSONNamesTheInvalidFieldByItsJSONPath(t *testing.T) {
	for body, expectedFields := range map[string]api.FieldErrors{
		`{"note":"sixsix"}`:                   {"note": "tooLong"},
		`{"note":""}`:                         {"note": "required"},
		`{"count":0}`:                         {"count": "outOfRange"},
		`{"count":"1"}`:                       {"count": "invalid"},
		`{"lines":[]}`:                        {"lines": "tooShort"},
		`{"lines":[{"key":"a"},{"key":"a"}]}`: {"lines": "duplicate"},
		`{"lines":[{"key":"a"},{"key":" "}]}`: {"lines[1].key": "required"},
		`{"timeZone":"Local"}`:                {"timeZone": "invalid"},
		`{"timeZone":""}`:                     {"timeZone": "required"},
		`{"role":"admin"}`:                    {"role": "unknownField"},
	} {
		assert.Equal(t, expectedFields, decodeInvalidJSON(t, body).Fields, body)
	}
}

func TestDecodeJSONRefusesMalformedText(t *testing.T) {
	for _, body := range []string{``, `{`, `[]`, `{} {}`, `note=a`, "{\"note\":\"\xff\"}"} {
		assert.Equal(t, api.ErrorCodeMalformedRequest, decodeInvalidJSON(t, body).Code, body)
	}
}

func FuzzDecodeJSONFailsOnlyWithAClientError(f *testing.F) {
	f.Add(`{"note":"a","count":1,"lines":[{"key":"a"}],"timeZone":"UTC"}`)
	f.Add(`{"note":5}`)
	f.Add(`null`)
	f.Fuzz(func(t *testing.T, body string) {
		if err := validation.DecodeJSON([]byte(body), &request{}); err != nil {
			assert.IsType(t, &apperror.Error{}, err)
		}
	})
}
