// Package account lets users read, edit and delete their own account.
package account

import (
	"context"

	"github.com/jonboulle/clockwork"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/auth"
	"holdfast/server/internal/companies"
	"holdfast/server/internal/database"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/users"
)

// Service holds what the account routes depend on.
type Service struct {
	db    *database.DB
	clock clockwork.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clockwork.Clock) *Service {
	return &Service{db: db, clock: clock}
}

func (s *Service) getAccount(ctx context.Context, userID string) (me api.Me, err error) {
	err = s.db.Read(ctx, func(tx *gorm.DB) error {
		user, err := users.Load(tx, userID)
		if err != nil {
			return err
		}
		me.User = user.ToAPI()
		me.Memberships, err = companies.ListForUser(tx, userID)
		return err
	})
	return me, err
}

func (s *Service) updateProfile(ctx context.Context, userID string, request api.UpdateProfileRequest) error {
	valuesByColumn := map[string]any{}
	for column, field := range map[string]nullable.Nullable[string]{
		"name": request.Name, "firm": request.Firm, "qualification": request.Qualification,
		"qualification_expires_on": request.QualificationExpiresOn, "language": request.Language,
	} {
		if field.IsNull() {
			valuesByColumn[column] = nil
		} else if field.IsSpecified() {
			valuesByColumn[column] = field.MustGet()
		}
	}
	if request.ReminderDays != nil {
		valuesByColumn["reminder_days"] = *request.ReminderDays
	}
	if request.WeeklyDigest != nil {
		valuesByColumn["weekly_digest"] = *request.WeeklyDigest
	}
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		return updateUserColumns(tx, userID, valuesByColumn)
	})
}

// deleteAccount erases the profile and frees the address. The name stays, because history must say who acted.
func (s *Service) deleteAccount(ctx context.Context, userID string) error {
	now := s.clock.Now()
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		user, err := users.Load(tx, userID)
		if err != nil {
			return err
		}
		if err := companies.LeaveAll(tx, userID, now); err != nil {
			return err
		}
		if err := auth.DeleteCredentials(tx, userID, user.GetEmail()); err != nil {
			return err
		}
		return updateUserColumns(tx, userID, map[string]any{
			"email": nil, "firm": nil, "qualification": nil, "qualification_expires_on": nil, "deleted_at": instant.Format(now),
		})
	})
}

func updateUserColumns(tx *gorm.DB, userID string, valuesByColumn map[string]any) error {
	return tx.Model(&users.User{}).Where("id = ?", userID).Updates(valuesByColumn).Error
}
