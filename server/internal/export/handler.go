// Package export serves a company's records as spreadsheets, and as an audit pack with the signed documents.
package export

import (
	"context"
	"fmt"
	"io"
	"log/slog"

	"github.com/gofiber/fiber/v2"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/auth"
	"holdfast/server/internal/database"
	"holdfast/server/internal/policy"
	"holdfast/server/internal/spreadsheet"
	"holdfast/server/internal/validation"
)

// maxConcurrentBuildCount bounds the memory of exports, and leaves read connections for other requests.
const maxConcurrentBuildCount = 2

var tableBuilders = map[api.ExportKind]func(*selection) table{
	api.ExportKindRegister:    buildRegisterTable,
	api.ExportKindInspections: buildInspectionTable,
	api.ExportKindWorkwear:    buildWorkwearTable,
	api.ExportKindEvents:      buildEventTable,
}

type handler struct {
	db         *database.DB
	clock      clockwork.Clock
	logger     *slog.Logger
	dataDir    string
	buildSlots chan struct{}
}

// RegisterRoutes adds the routes to a router that requires a session.
func RegisterRoutes(router fiber.Router, db *database.DB, clock clockwork.Clock, logger *slog.Logger, dataDir string) {
	h := &handler{db: db, clock: clock, logger: logger, dataDir: dataDir, buildSlots: make(chan struct{}, maxConcurrentBuildCount)}
	router.Get("/exports/tables/:kind", h.handleTable)
	router.Get("/exports/audit-pack", h.handleAuditPack)
}

func (h *handler) handleTable(c *fiber.Ctx) error {
	kind, format := api.ExportKind(c.Params("kind")), api.ExportFormat(c.Query("format"))
	if !kind.Valid() {
		return apperror.NewInvalidField("kind", api.FieldErrorCodeInvalid, "kind must be an ExportKind")
	}
	if err := validation.ValidateValue("format", format, "oneof=xlsx csv"); err != nil {
		return err
	}
	file, err := h.buildFile(c.UserContext(), readRequest(c), func(s *selection, output io.Writer) error {
		if kind == api.ExportKindWorkwear {
			if err := s.actor.RequirePermission(policy.ReadWorkwear); err != nil {
				return err
			}
		}
		if format == api.ExportFormatCsv {
			return writeCSV(output, s.language, tableBuilders[kind](s))
		}
		return writeXLSX(output, s.language, tableBuilders[kind](s))
	})
	if err != nil {
		return err
	}
	contentType := spreadsheet.ContentTypeXLSX
	if format == api.ExportFormatCsv {
		contentType = "text/csv; charset=utf-8"
	}
	setAttachment(c, contentType, fmt.Sprintf("%s.%s", kind, format))
	// SendStream closes the file.
	return c.SendStream(file, int(file.byteCount))
}

func (h *handler) handleAuditPack(c *fiber.Ctx) error {
	pack := &auditPack{dataDir: h.dataDir}
	workbooks, err := h.buildFile(c.UserContext(), readRequest(c), pack.prepare)
	if err != nil {
		return err
	}
	setAttachment(c, "application/zip", "audit-pack.zip")
	return c.SendStream(h.streamOutput(func(output io.Writer) error {
		defer workbooks.Close()
		return pack.write(output, workbooks)
	}))
}

// buildFile writes from one snapshot to a temporary file, so that a slow download holds no database connection.
func (h *handler) buildFile(ctx context.Context, request request, write func(*selection, io.Writer) error) (*temporaryFile, error) {
	if err := request.validate(); err != nil {
		return nil, err
	}
	h.buildSlots <- struct{}{}
	defer func() { <-h.buildSlots }()
	return writeTemporaryFile(h.dataDir, func(output io.Writer) error {
		return h.db.Read(ctx, func(tx *gorm.DB) error {
			s, err := loadSelection(tx, request, h.clock.Now())
			if err != nil {
				return err
			}
			return write(s, output)
		})
	})
}

// streamOutput returns a body that write fills while it is sent. An error breaks the connection before the last
// chunk, so the client cannot take a part for the whole.
func (h *handler) streamOutput(write func(io.Writer) error) io.Reader {
	reader, writer := io.Pipe()
	go func() {
		err := convertPanic(func() error { return write(writer) })
		if err != nil {
			h.logger.Error("export was not sent in full", "error", err)
		}
		writer.CloseWithError(err)
	}()
	return reader
}

func readRequest(c *fiber.Ctx) request {
	return request{
		UserID: auth.GetUserID(c), CompanyID: c.Query("companyId"), Language: api.Language(c.Query("language")),
		UnitID: c.Query("unitId"), FromOn: c.Query("fromOn"), ToOn: c.Query("toOn"),
	}
}

func setAttachment(c *fiber.Ctx, contentType, fileName string) {
	c.Attachment(fileName)
	c.Set(fiber.HeaderContentType, contentType)
}
