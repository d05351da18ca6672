package httpserver

import (
	"errors"
	"io"
	"io/fs"
	"mime/multipart"
	"os"

	"github.com/gofiber/fiber/v2"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/validation"
)

const (
	maxJSONByteCount = 64 << 10
	// A client that is still sending sees a connection reset instead of the error response, so a refused body is
	// read and discarded up to this size.
	maxDrainedByteCount  = 64 << 20
	chunkedContentLength = -1
)

// DecodeBody reads a JSON body of at most 64 KB into the struct that target points to, and validates it.
func DecodeBody(c *fiber.Ctx, target any) error {
	body, err := ReadBody(c, maxJSONByteCount)
	if err != nil {
		return err
	}
	return validation.DecodeJSON(body, target)
}

// ReadBody returns the whole body, or an error if it is incomplete or exceeds maxByteCount.
// Handlers must not call c.Body, which has no limit and can return part of a body.
func ReadBody(c *fiber.Ctx, maxByteCount int) ([]byte, error) {
	contentLength := c.Request().Header.ContentLength()
	if contentLength > maxByteCount {
		return nil, newTooLargeError(maxByteCount)
	}
	stream := c.Request().BodyStream()
	if stream == nil {
		return nil, nil
	}
	body, err := io.ReadAll(io.LimitReader(stream, int64(maxByteCount)+1))
	if err != nil || len(body) < contentLength {
		return nil, newIncompleteBodyError()
	}
	if len(body) > maxByteCount {
		return nil, newTooLargeError(maxByteCount)
	}
	return body, nil
}

// ReadMultipartForm streams a multipart body of at most maxByteCount to temporary files, which Fiber removes after
// the response. The parser has no limit of its own, so the request must state its Content-Length.
func ReadMultipartForm(c *fiber.Ctx, maxByteCount int) (*multipart.Form, error) {
	contentLength := c.Request().Header.ContentLength()
	if contentLength == chunkedContentLength {
		return nil, apperror.New(apperror.LengthRequired, api.ErrorCodeMalformedRequest, "a multipart request needs Content-Length")
	}
	if contentLength > maxByteCount {
		return nil, newTooLargeError(maxByteCount)
	}
	form, err := c.MultipartForm()
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError || err == nil {
		return form, err
	}
	if errors.Is(err, os.ErrDeadlineExceeded) || errors.Is(err, io.ErrUnexpectedEOF) {
		return nil, newIncompleteBodyError()
	}
	return nil, apperror.New(apperror.Malformed, api.ErrorCodeMalformedRequest, "body is not valid multipart/form-data")
}

func newTooLargeError(maxByteCount int) error {
	return apperror.New(apperror.TooLarge, api.ErrorCodePayloadTooLarge, "body must have at most %d bytes", maxByteCount)
}

// newIncompleteBodyError has a status that the app retries.
func newIncompleteBodyError() error {
	return apperror.New(apperror.Timeout, api.ErrorCodeRequestTimeout, "body ended before it was complete")
}

// drainRequestBody keeps unread body bytes from being parsed as the next request on the connection.
func drainRequestBody(c *fiber.Ctx) error {
	err := c.Next()
	stream := c.Request().BodyStream()
	if stream == nil {
		return err
	}
	// A chunked stream cannot be read again after its end, so its connection is never reused.
	contentLength := c.Request().Header.ContentLength()
	if contentLength == chunkedContentLength || contentLength > maxDrainedByteCount {
		c.Response().SetConnectionClose()
	} else if _, drainErr := io.Copy(io.Discard, stream); drainErr != nil {
		c.Response().SetConnectionClose()
	}
	return err
}

// refuseEncodedBody stops compressed bodies, which could inflate past every limit.
func refuseEncodedBody(c *fiber.Ctx) error {
	if c.Get(fiber.HeaderContentEncoding) != "" {
		return apperror.New(apperror.UnsupportedMedia, api.ErrorCodeUnsupportedMediaType, "Content-Encoding is not accepted on requests")
	}
	return c.Next()
}
