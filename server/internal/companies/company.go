// Package companies creates companies and manages their memberships and invites.
package companies

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/changeset"
	"holdfast/server/internal/database"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/mail"
	"holdfast/server/internal/rulesets"
)

// Service holds what companies and memberships depend on.
type Service struct {
	db     *database.DB
	clock  clockwork.Clock
	sender *mail.Sender
	logger *slog.Logger
}

// NewService returns a Service that mails invites through sender.
func NewService(db *database.DB, clock clockwork.Clock, sender *mail.Sender, logger *slog.Logger) *Service {
	return &Service{db: db, clock: clock, sender: sender, logger: logger}
}

// ListForUser returns the user's active memberships, oldest first.
func ListForUser(tx *gorm.DB, userID string) ([]api.CompanyMembership, error) {
	rows, err := listActiveMemberships(tx, userID)
	if err != nil {
		return nil, err
	}
	results := make([]api.CompanyMembership, len(rows))
	for index, row := range rows {
		if results[index], err = loadCompanyMembership(tx, row.ID); err != nil {
			return nil, err
		}
	}
	return results, nil
}

// createCompany makes the user the admin of a new company. A repeat by the creator returns the existing one.
func (s *Service) createCompany(ctx context.Context, userID string, request api.CreateCompanyRequest) (result api.CompanyMembership, err error) {
	err = s.db.Write(ctx, func(tx *gorm.DB) error {
		existing, err := findCompany(tx, request.ID)
		if err != nil {
			return err
		}
		if existing == nil {
			if err := s.insertCompany(tx, userID, request); err != nil {
				return err
			}
		}
		membership, err := findActiveMembership(tx, userID, request.ID)
		if err != nil {
			return err
		}
		if membership == nil || (existing != nil && existing.CreatedBy != userID) {
			return apperror.New(apperror.Conflict, api.ErrorCodeDuplicateID, "company id %s is in use", request.ID).
				WithField("id", api.FieldErrorCodeDuplicate)
		}
		result, err = loadCompanyMembership(tx, membership.ID)
		return err
	})
	return result, err
}

func (s *Service) insertCompany(tx *gorm.DB, userID string, request api.CreateCompanyRequest) error {
	now := s.clock.Now()
	ruleSetKey, err := rulesets.FindLatestKey(tx, request.Country)
	if err != nil {
		return err
	}
	company := companyRow{
		ID: request.ID, Name: request.Name, Country: request.Country, TimeZone: request.TimeZone,
		CreatedBy: userID, CreatedAt: instant.Format(now), Version: 1, RuleSetKey: ruleSetKey, LatestRuleSetKey: ruleSetKey,
	}
	if err := tx.Create(&company).Error; err != nil {
		return err
	}
	membership := membershipRow{
		ID: uuid.NewString(), CompanyID: company.ID, UserID: &userID, Role: api.RoleAdmin,
		Status: api.MembershipStatusActive, CreatedAt: company.CreatedAt,
	}
	if err := tx.Create(&membership).Error; err != nil {
		return err
	}
	return recordEvent(tx, company.ID, userID, now, changeset.Event{
		TargetType: api.EventTargetTypeCompany, TargetID: company.ID, TargetLabel: company.Name, Kind: api.EventKindCreated,
	})
}
