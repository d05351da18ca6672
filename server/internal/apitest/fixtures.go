package apitest

import (
	"net/http"
	"regexp"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
)

// Object is a JSON object in a request.
type Object = map[string]any

// PDF is the shortest content that is recognized as a PDF file.
var PDF = []byte("%PDF-1.4")

var signInCodePattern = regexp.MustCompile(`(?m)^\d{6}$`)

// Company is a company in Europe/Rome and its first admin.
type Company struct {
	ID    string
	Admin *Client

	server *Server
}

// RequestCode asks for a sign-in code and returns it from the mail.
func (s *Server) RequestCode(email string) string {
	s.t.Helper()
	s.NewClient("").Post("/auth/request-code", Object{"email": email}).RequireStatus(http.StatusNoContent)
	return s.GetLatestCode(email)
}

// GetLatestCode returns the sign-in code in the latest mail to email.
func (s *Server) GetLatestCode(email string) string {
	s.t.Helper()
	messages := s.SMTP.ListMessages(email)
	require.NotEmpty(s.t, messages, "no mail was sent to %s", email)
	return signInCodePattern.FindString(messages[len(messages)-1].Text)
}

// SignIn signs in through the API and the emailed code.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	response := s.NewClient("").Post("/auth/verify", Object{"email": email, "code": s.RequestCode(email)})
	session := Decode[api.Session](response, http.StatusOK)
	client := s.NewClient(session.Token)
	client.UserID, client.Email = session.User.ID, email
	return client
}

// SignInNewUser signs in with a new address, and sets the user's name.
func (s *Server) SignInNewUser(name string) *Client {
	s.t.Helper()
	client := s.SignIn(uuid.NewString() + "@example.com")
	client.Patch("/me", Object{"name": name}).RequireStatus(http.StatusOK)
	return client
}

// CreateCompany creates "Test Co" with a new user, named "admin", as its admin.
func (s *Server) CreateCompany() *Company {
	s.t.Helper()
	admin := s.SignInNewUser(string(api.RoleAdmin))
	created := Decode[api.CompanyMembership](admin.Post("/companies", Object{
		"id": uuid.NewString(), "name": "Test Co", "country": "IT", "timeZone": "Europe/Rome",
	}), http.StatusCreated)
	admin.MembershipID = created.Membership.ID
	return &Company{ID: created.Company.ID, Admin: admin, server: s}
}

// Invite creates an invite. unitID is empty unless role is manager.
func (c *Company) Invite(role api.Role, unitID string) api.Membership {
	c.server.t.Helper()
	request := Object{"companyId": c.ID, "role": role}
	if unitID != "" {
		request["unitId"] = unitID
	}
	return Decode[api.Membership](c.Admin.Post("/memberships", request), http.StatusCreated)
}

// AddMember lets a new user, named after role, join. unitID is empty unless role is manager.
func (c *Company) AddMember(role api.Role, unitID string) *Client {
	c.server.t.Helper()
	invite := c.Invite(role, unitID)
	member := c.server.SignInNewUser(string(role))
	member.Post("/memberships/join", Object{"inviteCode": invite.InviteCode}).RequireStatus(http.StatusOK)
	member.MembershipID = invite.ID
	return member
}

// CreateUnit returns the id of a new department. parentID is empty for a root unit.
func (c *Company) CreateUnit(name, parentID string) string {
	c.server.t.Helper()
	payload := Object{"name": name, "kind": api.UnitKindDepartment}
	if parentID != "" {
		payload["parentId"] = parentID
	}
	return c.NewDevice(c.Admin).Create("unit.create", payload)
}

// UploadFile uploads content as member, and returns the new file's id.
func (c *Company) UploadFile(member *Client, content []byte) string {
	c.server.t.Helper()
	fileID := uuid.NewString()
	member.Upload(c.ID, fileID, content).RequireStatus(http.StatusCreated)
	return fileID
}
