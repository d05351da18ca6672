// Package syncapi serves the two requests that keep a phone and the server in step: pull and push.
package syncapi

import (
	"cmp"
	"context"
	"errors"
	"log/slog"

	"github.com/gofiber/fiber/v2"
	"github.com/jonboulle/clockwork"
	"github.com/mattn/go-sqlite3"
	"github.com/valyala/fasthttp"
	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/auth"
	"holdfast/server/internal/database"
	"holdfast/server/internal/httpserver"
	"holdfast/server/internal/mutation"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/validation"
)

const (
	maxPushByteCount = 8 << 20
	// The limit bounds the uncompressed pages in memory. It is below the size of the read pool, so that many full
	// pulls at once cannot delay the session check of a push.
	maxConcurrentPullCount = 3
)

type handler struct {
	db     *database.DB
	clock  clockwork.Clock
	logger *slog.Logger
	// pullSlots is a semaphore.
	pullSlots chan struct{}
}

// RegisterRoutes adds the routes to a router that requires a session.
func RegisterRoutes(router fiber.Router, db *database.DB, clock clockwork.Clock, logger *slog.Logger) {
	h := handler{db, clock, logger, make(chan struct{}, maxConcurrentPullCount)}
	router.Get("/sync", h.handlePull)
	router.Post("/sync/push", h.handlePush)
}

func (h handler) handlePull(c *fiber.Ctx) error {
	companyID := c.Query("companyId")
	if err := validation.ValidateValue("companyId", companyID, "uuid"); err != nil {
		return err
	}
	h.pullSlots <- struct{}{}
	defer func() { <-h.pullSlots }()
	var result *page
	err := h.db.Read(c.UserContext(), func(tx *gorm.DB) (err error) {
		result, err = pullChanges(tx, auth.GetUserID(c), companyID, c.Query("since"))
		return err
	})
	if err != nil {
		return err
	}
	body, err := result.encodeJSON()
	if err != nil {
		return err
	}
	// Fiber's compress middleware prefers Brotli, which is about three times slower on a full page.
	if c.Request().Header.HasAcceptEncoding("gzip") {
		body = fasthttp.AppendGzipBytesLevel(nil, body, fasthttp.CompressBestSpeed)
		c.Set(fiber.HeaderContentEncoding, "gzip")
	}
	c.Vary(fiber.HeaderAcceptEncoding)
	// A body that is not raw is copied to a buffer that the connection keeps for as long as it is open.
	c.Type("json").Response().SetBodyRaw(body)
	return nil
}

func (h handler) handlePush(c *fiber.Ctx) error {
	body, err := httpserver.ReadBody(c, maxPushByteCount)
	if err != nil {
		return err
	}
	var request api.PushRequest
	if err := validation.DecodeJSON(body, &request); err != nil {
		return err
	}
	result, err := h.commitPush(c.UserContext(), auth.GetUserID(c), request.CompanyID, mutation.DecodeAll(request.Mutations))
	switch {
	case err != nil && (result.failedMutationID == "" || isStorageError(err)):
		return err
	case err != nil:
		// Naming the mutation lets the phone set it aside after repeated failures, so that it cannot block the rest.
		h.logger.Error("mutation failed", "mutationId", result.failedMutationID, "error", err)
		return sendPushError(c, pushResult{appliedMutationIDs: []string{}, refusal: err, failedMutationID: result.failedMutationID})
	case result.refusal != nil:
		return sendPushError(c, result)
	default:
		return c.JSON(api.PushResponse{AppliedMutationIds: result.appliedMutationIDs})
	}
}

// commitPush first tries without savepoints, because a refusal is rare. After one, it rolls back and starts again with
// them, so that the mutations before the refused one commit.
func (h handler) commitPush(ctx context.Context, userID, companyID string, mutations []mutation.Mutation) (pushResult, error) {
	result := pushResult{appliedMutationIDs: []string{}}
	err := h.db.Write(ctx, func(tx *gorm.DB) error {
		err := result.pushMutations(tx, userID, companyID, h.clock.Now(), mutation.WithoutSavepoints(mutations))
		return cmp.Or(err, result.refusal)
	})
	if result.refusal == nil {
		return result, err
	}
	result = pushResult{appliedMutationIDs: []string{}}
	err = h.db.Write(ctx, func(tx *gorm.DB) error {
		return result.pushMutations(tx, userID, companyID, h.clock.Now(), mutations)
	})
	return result, err
}

// isStorageError reports a failure of the disk or the database, for which no mutation is to blame.
func isStorageError(err error) bool {
	sqliteErr, isSQLiteErr := errors.AsType[sqlite3.Error](err)
	return isSQLiteErr && sqliteErr.Code != sqlite3.ErrConstraint
}

func sendPushError(c *fiber.Ctx, result pushResult) error {
	appErr := httpserver.ConvertError(result.refusal)
	return c.Status(httpserver.GetStatus(appErr)).JSON(fiber.Map{
		"appliedMutationIds": result.appliedMutationIDs,
		"error":              describePushError(appErr, result),
	})
}

func describePushError(appErr *apperror.Error, result pushResult) api.PushErrorDetail {
	detail := api.PushErrorDetail{Code: appErr.Code, Message: appErr.Message}
	if len(appErr.Fields) > 0 {
		detail.Fields = &appErr.Fields
	}
	if result.failedMutationID != "" {
		detail.MutationID = &result.failedMutationID
	}
	if result.serverRecord != nil {
		detail.ServerRecord = new(api.VersionedRecord(result.serverRecord))
	}
	if refusal, hasDetails := errors.AsType[*operation.Refusal](result.refusal); hasDetails {
		detail.RelatedRecord, detail.UnitContents = refusal.RelatedRecord, refusal.UnitContents
		detail.AvailableQuantity = refusal.AvailableQuantity
	}
	return detail
}
