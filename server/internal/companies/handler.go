package companies

import (
	"github.com/gofiber/fiber/v2"

	"holdfast/server/api"
	"holdfast/server/internal/auth"
	"holdfast/server/internal/httpserver"
	"holdfast/server/internal/validation"
)

// RegisterRoutes adds the company and membership routes to a router that requires a session.
func (s *Service) RegisterRoutes(router fiber.Router) {
	router.Post("/companies", s.handleCreateCompany)
	router.Get("/memberships", s.handleListMemberships)
	router.Post("/memberships", s.handleCreateInvite)
	router.Post("/memberships/join", s.handleJoin)
	router.Patch("/memberships/:id", s.handleUpdateMembership)
	router.Delete("/memberships/:id", s.handleDeleteMembership)
}

func (s *Service) handleCreateCompany(c *fiber.Ctx) error {
	var request api.CreateCompanyRequest
	if err := httpserver.DecodeBody(c, &request); err != nil {
		return err
	}
	result, err := s.createCompany(c.UserContext(), auth.GetUserID(c), request)
	if err != nil {
		return err
	}
	return c.Status(fiber.StatusCreated).JSON(result)
}

func (s *Service) handleListMemberships(c *fiber.Ctx) error {
	companyID := c.Query("companyId")
	if err := validation.ValidateValue("companyId", companyID, "uuid"); err != nil {
		return err
	}
	memberships, err := s.listMemberships(c.UserContext(), auth.GetUserID(c), companyID)
	if err != nil {
		return err
	}
	return c.JSON(api.MembershipList{Memberships: memberships})
}

func (s *Service) handleCreateInvite(c *fiber.Ctx) error {
	var request api.CreateMembershipRequest
	if err := httpserver.DecodeBody(c, &request); err != nil {
		return err
	}
	membership, err := s.createInvite(c.UserContext(), auth.GetUserID(c), request)
	if err != nil {
		return err
	}
	return c.Status(fiber.StatusCreated).JSON(membership)
}

func (s *Service) handleJoin(c *fiber.Ctx) error {
	var request api.JoinCompanyRequest
	if err := httpserver.DecodeBody(c, &request); err != nil {
		return err
	}
	result, err := s.joinCompany(c.UserContext(), auth.GetUserID(c), request.InviteCode)
	if err != nil {
		return err
	}
	return c.JSON(result)
}

func (s *Service) handleUpdateMembership(c *fiber.Ctx) error {
	membershipID := c.Params("id")
	if err := validation.ValidateValue("id", membershipID, "uuid"); err != nil {
		return err
	}
	var request api.UpdateMembershipRequest
	if err := httpserver.DecodeBody(c, &request); err != nil {
		return err
	}
	membership, err := s.updateMembership(c.UserContext(), auth.GetUserID(c), membershipID, request)
	if err != nil {
		return err
	}
	return c.JSON(membership)
}

func (s *Service) handleDeleteMembership(c *fiber.Ctx) error {
	membershipID := c.Params("id")
	if err := validation.ValidateValue("id", membershipID, "uuid"); err != nil {
		return err
	}
	if err := s.deleteMembership(c.UserContext(), auth.GetUserID(c), membershipID); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}
