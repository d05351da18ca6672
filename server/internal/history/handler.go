// Package history serves what is too large to sync and is read on demand: events, inspections and stock movements.
// It also resolves tags, which a manager's phone cannot do for other branches.
package history

import (
	"github.com/gofiber/fiber/v2"
	"gorm.io/gorm"

	"holdfast/server/internal/auth"
	"holdfast/server/internal/database"
	"holdfast/server/internal/validation"
)

// readFunc returns the response body of a request by a user.
type readFunc func(tx *gorm.DB, userID string, c *fiber.Ctx) (any, error)

// RegisterRoutes adds the routes to a router that requires a session.
func RegisterRoutes(router fiber.Router, db *database.DB) {
	router.Get("/events", newReadHandler(db, func(tx *gorm.DB, userID string, c *fiber.Ctx) (any, error) {
		filter := eventFilter{
			CompanyID: c.Query("companyId"), TargetID: c.Query("targetId"), WorkerID: c.Query("workerId"), Kind: c.Query("kind"),
			UserID: c.Query("userId"), FromOn: c.Query("fromOn"), ToOn: c.Query("toOn"), Cursor: c.Query("cursor"),
		}
		return listEvents(tx, userID, filter)
	}))
	router.Get("/tags/:tagUid", newReadHandler(db, func(tx *gorm.DB, userID string, c *fiber.Ctx) (any, error) {
		if err := validation.ValidateValue("companyId", c.Query("companyId"), "uuid"); err != nil {
			return nil, err
		}
		return findTag(tx, userID, c.Query("companyId"), c.Params("tagUid"))
	}))
	router.Get("/inspections/:id", newReadHandler(db, func(tx *gorm.DB, userID string, c *fiber.Ctx) (any, error) {
		return getInspection(tx, userID, c.Params("id"))
	}))
	router.Get("/inspection-batches/:id", newReadHandler(db, func(tx *gorm.DB, userID string, c *fiber.Ctx) (any, error) {
		return getInspectionBatch(tx, userID, c.Params("id"))
	}))
	router.Get("/workwear-stocks/:id/movements", newReadHandler(db, func(tx *gorm.DB, userID string, c *fiber.Ctx) (any, error) {
		return listStockMovements(tx, userID, c.Params("id"), c.Query("cursor"))
	}))
}

func newReadHandler(db *database.DB, read readFunc) fiber.Handler {
	return func(c *fiber.Ctx) error {
		return db.Read(c.UserContext(), func(tx *gorm.DB) error {
			body, err := read(tx, auth.GetUserID(c), c)
			if err != nil {
				return err
			}
			return c.JSON(body)
		})
	}
}
