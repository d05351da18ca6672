package httpserver

import (
	"errors"
	"log/slog"

	"github.com/gofiber/fiber/v2"

	"holdfast/server/api"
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
		return apperror.New(apperror.StorageFull, api.ErrorCodeStorageFull, "the server's disk is full; nothing was stored")
	}
	if fiberErr, ok := errors.AsType[*fiber.Error](err); ok {
		return convertFiberError(fiberErr)
	}
	return apperror.New(apperror.Internal, api.ErrorCodeInternal, "internal server error")
}

func convertFiberError(err *fiber.Error) *apperror.Error {
	switch err.Code {
	case fiber.StatusNotFound:
		return apperror.New(apperror.NotFound, api.ErrorCodeNotFound, "no route has this path")
	case fiber.StatusMethodNotAllowed:
		return apperror.New(apperror.MethodNotAllowed, api.ErrorCodeMethodNotAllowed, "no route has this method and path")
	case fiber.StatusRequestTimeout, fiber.StatusBadGateway: // Fiber reports a failed socket read as 502.
		return apperror.New(apperror.Timeout, api.ErrorCodeRequestTimeout, "request was not received in time")
	default:
		return apperror.New(apperror.Malformed, api.ErrorCodeMalformedRequest, "request is not valid HTTP")
	}
}

func newErrorHandler(logger *slog.Logger) fiber.ErrorHandler {
	return func(c *fiber.Ctx, err error) error {
		appErr := ConvertError(err)
		status := GetStatus(appErr)
		if status >= fiber.StatusInternalServerError {
			logger.Error("request failed", "method", c.Method(), "route", c.Route().Path, "status", status, "error", err)
		}
		detail := api.ErrorDetail{Code: appErr.Code, Message: appErr.Message}
		if len(appErr.Fields) > 0 {
			detail.Fields = &appErr.Fields
		}
		return c.Status(status).JSON(api.ErrorResponse{Error: detail})
	}
}
