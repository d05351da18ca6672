// Package validation decodes JSON strictly and checks it against `validate` struct tags.
//
// Beside the validator's built-in tags there are `notblank` (not only white space) and `date` (YYYY-MM-DD).
// A nullable.Nullable field is validated as a pointer that is nil when absent or null: start its tag with `omitnil`.
package validation

import (
	"errors"
	"reflect"
	"strings"
	_ "time/tzdata" // Time zones must resolve on a host without zoneinfo.

	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"
	"github.com/oapi-codegen/nullable"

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
	result := apperror.New(apperror.Invalid, "validationFailed", "")
	var messages []string
	for _, fieldError := range fieldErrors[:min(len(fieldErrors), maxReportedFieldCount)] {
		_, path, _ := strings.Cut(fieldError.Namespace(), ".")
		result = result.WithField(path, fieldError.Tag())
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
	return apperror.NewInvalidField(name, fieldErrors[0].Tag(), "%s", describeFieldError(name, fieldErrors[0]))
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
	validate.RegisterAlias("date", "datetime=2006-01-02")
	if err := validate.RegisterValidation("notblank", validators.NotBlank); err != nil {
		panic(err)
	}
	registerNullable[string](validate)
	registerNullable[int](validate)
	return validate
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
