package account

import (
	"github.com/gofiber/fiber/v2"

	"holdfast/server/api"
	"holdfast/server/internal/auth"
	"holdfast/server/internal/httpserver"
)

// RegisterRoutes adds the account routes to a router that requires a session.
func (s *Service) RegisterRoutes(router fiber.Router) {
	router.Get("/me", s.handleGet)
	router.Patch("/me", s.handleUpdate)
	router.Delete("/me", s.handleDelete)
}

func (s *Service) handleGet(c *fiber.Ctx) error {
	me, err := s.getAccount(c.UserContext(), auth.GetUserID(c))
	if err != nil {
		return err
	}
	return c.JSON(me)
}

func (s *Service) handleUpdate(c *fiber.Ctx) error {
	var request api.UpdateProfileRequest
	if err := httpserver.DecodeBody(c, &request); err != nil {
		return err
	}
	if err := s.updateProfile(c.UserContext(), auth.GetUserID(c), request); err != nil {
		return err
	}
	return s.handleGet(c)
}

func (s *Service) handleDelete(c *fiber.Ctx) error {
	if err := s.deleteAccount(c.UserContext(), auth.GetUserID(c)); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}
