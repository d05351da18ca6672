package files

import (
	"errors"
	"io"
	"mime/multipart"
	"net/url"

	"github.com/gofiber/fiber/v2"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/auth"
	"holdfast/server/internal/httpserver"
	"holdfast/server/internal/validation"
)

const multipartOverheadByteCount = 16 << 10

type uploadFields struct {
	CompanyID string `json:"companyId" validate:"uuid"`
	ID        string `json:"id" validate:"uuid"`
}

// RegisterRoutes adds the file routes to a router that requires a session.
func (s *Service) RegisterRoutes(router fiber.Router) {
	router.Post("/files", s.handleUpload)
	router.Get("/files/:fileRef", s.handleDownload)
}

// UploadedContent is the file of a multipart request. The handler closes it.
type UploadedContent struct {
	multipart.File
	ByteCount int64
}

// OpenUploadForm returns the text fields of a multipart request, and its one part named file, of at most MaxByteCount.
func OpenUploadForm(c *fiber.Ctx) (url.Values, *UploadedContent, error) {
	form, err := httpserver.ReadMultipartForm(c, MaxByteCount+multipartOverheadByteCount)
	if appErr, ok := errors.AsType[*apperror.Error](err); ok && appErr.Kind == apperror.TooLarge {
		return nil, nil, newFileTooLargeError()
	}
	if err != nil {
		return nil, nil, err
	}
	parts := form.File["file"]
	if len(parts) != 1 {
		return nil, nil, apperror.NewInvalidField("file", api.FieldErrorCodeRequired, "expected 1 part named file, got %d", len(parts))
	}
	if parts[0].Size > MaxByteCount {
		return nil, nil, newFileTooLargeError()
	}
	file, err := parts[0].Open()
	return form.Value, &UploadedContent{file, parts[0].Size}, err
}

func (s *Service) handleUpload(c *fiber.Ctx) error {
	values, content, err := OpenUploadForm(c)
	if err != nil {
		return err
	}
	defer content.Close()
	fields := uploadFields{CompanyID: values.Get("companyId"), ID: values.Get("id")}
	if err := validation.ValidateStruct(fields); err != nil {
		return err
	}
	err = s.uploadFile(c.UserContext(), upload{
		userID: auth.GetUserID(c), companyID: fields.CompanyID, fileID: fields.ID,
		content: io.NewSectionReader(content, 0, content.ByteCount),
	})
	if err != nil {
		return err
	}
	return c.Status(fiber.StatusCreated).JSON(api.UploadedFile{FileRef: fields.ID})
}

func (s *Service) handleDownload(c *fiber.Ctx) error {
	fileID := c.Params("fileRef")
	if err := validation.ValidateValue("fileRef", fileID, "uuid"); err != nil {
		return err
	}
	content, row, err := s.openFile(c.UserContext(), auth.GetUserID(c), fileID)
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, row.ContentType)
	c.Set(fiber.HeaderContentDisposition, "attachment")
	// SendStream closes content. SendFile would cache handles and put paths in errors.
	return c.SendStream(content, int(row.ByteCount))
}
