package auth

import (
	"github.com/gofiber/fiber/v2"

	"holdfast/server/api"
	"holdfast/server/internal/httpserver"
)

// RegisterPublicRoutes adds the sign-in routes, which share one rate limit for each client address.
func (s *Service) RegisterPublicRoutes(router fiber.Router, requestsPerMinute int) {
	rateLimiter := httpserver.NewClientRateLimiter(requestsPerMinute)
	router.Post("/auth/request-code", rateLimiter, s.handleRequestCode)
	router.Post("/auth/verify", rateLimiter, s.handleVerify)
}

// RegisterRoutes adds the session routes to a router that requires a session.
func (s *Service) RegisterRoutes(router fiber.Router) {
	router.Post("/auth/refresh", s.handleRefresh)
	router.Post("/auth/sign-out", s.handleSignOut)
}

func (s *Service) handleRequestCode(c *fiber.Ctx) error {
	var request api.RequestCodeRequest
	if err := httpserver.DecodeBody(c, &request); err != nil {
		return err
	}
	if err := s.requestCode(c.UserContext(), request); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (s *Service) handleVerify(c *fiber.Ctx) error {
	var request api.VerifyCodeRequest
	if err := httpserver.DecodeBody(c, &request); err != nil {
		return err
	}
	session, err := s.verifyCode(c.UserContext(), request)
	if err != nil {
		return err
	}
	return c.JSON(session)
}

func (s *Service) handleRefresh(c *fiber.Ctx) error {
	token, err := s.refreshSession(c.UserContext(), getSession(c))
	if err != nil {
		return err
	}
	return c.JSON(api.RefreshedSession{Token: token})
}

func (s *Service) handleSignOut(c *fiber.Ctx) error {
	if err := s.revokeSession(c.UserContext(), getSession(c).ID); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}
