package imports

import (
	"io"
	"net/url"

	"github.com/gofiber/fiber/v2"

	"holdfast/server/api"
	"holdfast/server/internal/auth"
	"holdfast/server/internal/files"
	"holdfast/server/internal/httpserver"
	"holdfast/server/internal/spreadsheet"
	"holdfast/server/internal/validation"
)

type uploadFields struct {
	CompanyID string         `json:"companyId" validate:"uuid"`
	Kind      api.ImportKind `json:"kind" validate:"oneof=items workers"`
}

type templateQuery struct {
	Kind     api.ImportKind `json:"kind" validate:"oneof=items workers"`
	Language api.Language   `json:"language" validate:"oneof=en it"`
}

// RegisterRoutes adds the import routes to a router that requires a session.
func (s *Service) RegisterRoutes(router fiber.Router) {
	router.Post("/imports", s.handleCreate)
	router.Get("/imports/:id", s.handleGet)
	router.Patch("/imports/:id", s.handleReplaceOptions)
	router.Post("/imports/:id/commit", s.handleCommit)
	router.Get("/imports/:id/failed-rows", s.handleFailedRows)
	router.Get("/import-template", handleTemplate)
}

func (s *Service) handleCreate(c *fiber.Ctx) error {
	values, content, err := files.OpenUploadForm(c)
	if err != nil {
		return err
	}
	defer content.Close()
	row, err := decodeUploadFields(values)
	if err != nil {
		return err
	}
	row.UserID = auth.GetUserID(c)
	preview, err := s.createImport(c.UserContext(), row, func() ([]byte, error) { return io.ReadAll(content) })
	if err != nil {
		return err
	}
	return c.Status(fiber.StatusCreated).JSON(preview)
}

func decodeUploadFields(values url.Values) (*importRow, error) {
	fields := uploadFields{CompanyID: values.Get("companyId"), Kind: api.ImportKind(values.Get("kind"))}
	row := &importRow{CompanyID: fields.CompanyID, Kind: fields.Kind}
	if err := validation.ValidateStruct(fields); err != nil || values.Get("options") == "" {
		return row, err
	}
	return row, validation.DecodeJSON([]byte(values.Get("options")), &row.Options)
}

func (s *Service) handleGet(c *fiber.Ctx) error {
	row, err := s.getImport(c.UserContext(), auth.GetUserID(c), c.Params("id"))
	if err != nil {
		return err
	}
	return c.JSON(row.getProgress())
}

func (s *Service) handleReplaceOptions(c *fiber.Ctx) error {
	var options api.ImportOptions
	if err := httpserver.DecodeBody(c, &options); err != nil {
		return err
	}
	preview, err := s.replaceOptions(c.UserContext(), auth.GetUserID(c), c.Params("id"), options)
	if err != nil {
		return err
	}
	return c.JSON(preview)
}

func (s *Service) handleCommit(c *fiber.Ctx) error {
	progress, err := s.commitImport(c.UserContext(), auth.GetUserID(c), c.Params("id"))
	if err != nil {
		return err
	}
	return c.JSON(progress)
}

func (s *Service) handleFailedRows(c *fiber.Ctx) error {
	workbook, err := s.buildFailedRowsWorkbook(c.UserContext(), auth.GetUserID(c), c.Params("id"))
	if err != nil {
		return err
	}
	return sendWorkbook(c, "failed-rows.xlsx", workbook)
}

func handleTemplate(c *fiber.Ctx) error {
	query := templateQuery{api.ImportKind(c.Query("kind")), api.Language(c.Query("language"))}
	if err := validation.ValidateStruct(query); err != nil {
		return err
	}
	workbook, err := buildTemplate(query.Kind, query.Language)
	if err != nil {
		return err
	}
	return sendWorkbook(c, "template.xlsx", workbook)
}

func sendWorkbook(c *fiber.Ctx, fileName string, workbook []byte) error {
	c.Attachment(fileName)
	c.Set(fiber.HeaderContentType, spreadsheet.ContentTypeXLSX)
	return c.Send(workbook)
}
