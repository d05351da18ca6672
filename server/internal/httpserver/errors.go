package httpserver

import (
	"errors"
	"log/slog"

	"github.com/gofiber/fiber/v2"

	"holdfast/server/internal/apperror"
	"holdfast/server/internal/database"
)

var statusByKind = map[apperror.Kind]int{
	apperror.Internal:         fiber.StatusInternalServerError,
	apperror.Malformed:        fiber.StatusBadRequest,
	apperror.Unauthenticated:  fiber.StatusUnauthorized,
	apperror.Forbidden:        fiber.StatusForbidden,
	apperror.NotFound:         fiber.StatusNotFound,
	apperror.MethodNotAllowed: fiber.StatusMethodNotAllowed,
	apperror.Timeout:          fiber.StatusRequestTimeout,
	apperror.Conflict:         fiber.StatusConflict,
	apperror.LengthRequired:   fiber.StatusLengthRequired,
	apperror.TooLarge:         fiber.StatusRequestEntityTooLarge,
	apperror.UnsupportedMedia: fiber.StatusUnsupportedMediaType,
	apperror.Invalid:          fiber.StatusUnprocessableEntity,
	apperror.RateLimited:      fiber.StatusTooManyRequests,
	apperror.Unavailable:      fiber.StatusServiceUnavailable,
	apperror.StorageFull:      fiber.StatusInsufficientStorage,
}

type errorBody struct {
	Code    string            `json:"code"`
	Message string            `json:"message"`
	Fields  map[string]string `json:"fields,omitempty"`
}

// GetStatus returns the HTTP status of err.
func GetStatus(err *apperror.Error) int {
	return statusByKind[err.Kind]
}

// ConvertError returns what the client may see of err. The text of an unexpected error stays on the server.
func ConvertError(err error) *apperror.Error {
	if appErr, ok := errors.AsType[*apperror.Error](err); ok {
		return appErr
	}
	if database.IsStorageFull(err) {
		return apperror.New(apperror.StorageFull, "storageFull", "the server's disk is full; nothing was stored")
	}
	if fiberErr, ok := errors.AsType[*fiber.Error](err); ok {
		return convertFiberError(fiberErr)
	}
	return apperror.New(apperror.Internal, "internal", "internal server error")
}

func convertFiberError(err *fiber.Error) *apperror.Error {
	switch err.Code {
	case fiber.StatusNotFound:
		return apperror.New(apperror.NotFound, "notFound", "no route has this path")
	case fiber.StatusMethodNotAllowed:
		return apperror.New(apperror.MethodNotAllowed, "notFound", "no route has this method and path")
	case fiber.StatusRequestTimeout, fiber.StatusBadGateway: // Fiber reports a failed socket read as 502.
		return apperror.New(apperror.Timeout, "requestTimeout", "request was not received in time")
	default:
		return apperror.New(apperror.Malformed, "malformedRequest", "request is not valid HTTP")
	}
}

func newErrorHandler(logger *slog.Logger) fiber.ErrorHandler {
	return func(c *fiber.Ctx, err error) error {
		appErr := ConvertError(err)
		status := GetStatus(appErr)
		if status >= fiber.StatusInternalServerError {
			logger.Error("request failed", "method", c.Method(), "route", c.Route().Path, "status", status, "error", err)
		}
		return c.Status(status).JSON(fiber.Map{"error": errorBody{appErr.Code, appErr.Message, appErr.Fields}})
	}
}
