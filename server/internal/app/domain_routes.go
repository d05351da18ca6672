package app

import (
	"log/slog"

	"github.com/gofiber/fiber/v2"
	"github.com/jonboulle/clockwork"

	"holdfast/server/internal/database"
	"holdfast/server/internal/history"
	"holdfast/server/internal/syncapi"
)

// registerDomainRoutes adds the sync and history routes to a router that requires a session.
func registerDomainRoutes(router fiber.Router, db *database.DB, clock clockwork.Clock, logger *slog.Logger) {
	syncapi.RegisterRoutes(router, db, clock, logger)
	history.RegisterRoutes(router, db)
}
