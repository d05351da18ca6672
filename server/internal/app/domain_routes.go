package app

import (
	"github.com/gofiber/fiber/v2"
	"github.com/jonboulle/clockwork"

	"holdfast/server/internal/database"
)

// registerDomainRoutes adds the sync and history routes to a router that requires a session.
func registerDomainRoutes(router fiber.Router, db *database.DB, clock clockwork.Clock) {
}
