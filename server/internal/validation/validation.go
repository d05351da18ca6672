// Package validation decodes JSON strictly and checks it against `validate` struct tags.
//
// Beside the validator's built-in tags there is `notblank` (not only white space).
// A nullable.Nullable field is validated as a pointer that is nil when absent or null: start its tag with `omitnil`.
package validation

import (
	"errors"
	"reflect"
	"strings"
	_ "time/tzdata" // Time zones must resolve on a host without zoneinfo.

	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"
	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
)

const maxReportedFieldCount = 20

var sharedValidator = newValidator()

// ValidateStruct returns a validationFailed error that names each invalid field by its JSON path.
func ValidateStruct(value any) error {
	err := sharedValidator.Struct(value)
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	result := apperror.New(apperror.Invalid, api.ErrorCodeValidationFailed, "")
	var messages []string
	for _, fieldError := range fieldErrors[:min(len(fieldErrors), maxReportedFieldCount)] {
		_, path, _ := strings.Cut(fieldError.Namespace(), ".")
		result = result.WithField(path, getFieldErrorCode(fieldError))
		messages = append(messages, describeFieldError(path, fieldError))
	}
	result.Message = strings.Join(messages, "; ")
	return result
}

// ValidateValue checks one value, such as a query parameter, against a validator tag.
func ValidateValue(name string, value any, tag string) error {
	err := sharedValidator.Var(value, tag)
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	return apperror.NewInvalidField(name, getFieldErrorCode(fieldErrors[0]), "%s", describeFieldError(name, fieldErrors[0]))
}

func getFieldErrorCode(fieldError validator.FieldError) api.FieldErrorCode {
	hasLength := fieldError.Kind() == reflect.String || fieldError.Kind() == reflect.Slice
	switch tag := fieldError.Tag(); {
	case tag == "required" || tag == "notblank" || fieldError.Value() == "":
		return api.FieldErrorCodeRequired
	case tag == "min" && hasLength:
		return api.FieldErrorCodeTooShort
	case tag == "max" && hasLength:
		return api.FieldErrorCodeTooLong
	case tag == "min" || tag == "max":
		return api.FieldErrorCodeOutOfRange
	case tag == "unique":
		return api.FieldErrorCodeDuplicate
	default:
		return api.FieldErrorCodeInvalid
	}
}

func describeFieldError(path string, fieldError validator.FieldError) string {
	rule := fieldError.ActualTag()
	if fieldError.Param() != "" {
		rule += "=" + fieldError.Param()
	}
	return path + " must satisfy " + rule
}

func newValidator() *validator.Validate {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	err := errors.Join(
		validate.RegisterValidation("notblank", validators.NotBlank),
		validate.RegisterValidation("uuid", isLowerCaseUUID),
	)
	if err != nil {
		panic(err)
	}
	registerNullable[string](validate)
	return validate
}

// isLowerCaseUUID replaces the built-in rule, which accepts upper case and so allows two spellings of one id.
func isLowerCaseUUID(field validator.FieldLevel) bool {
	text := field.Field().String()
	parsed, err := uuid.Parse(text)
	return err == nil && parsed.String() == text
}

// registerNullable makes tags apply to the wrapped value. The validator would otherwise see a map.
func registerNullable[T any](validate *validator.Validate) {
	validate.RegisterCustomTypeFunc(func(field reflect.Value) any {
		wrapper, _ := reflect.TypeAssert[nullable.Nullable[T]](field)
		value, err := wrapper.Get()
		if err != nil {
			return (*T)(nil)
		}
		return &value
	}, nullable.Nullable[T]{})
}
