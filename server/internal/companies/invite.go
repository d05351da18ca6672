package companies

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/database"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/mail"
	"holdfast/server/internal/users"
)

const (
	inviteLifetime = 14 * 24 * time.Hour
	// The limit keeps the server from being used to send bulk mail.
	maxEmailedInviteCount = 100
	emailedInviteWindow   = 24 * time.Hour
)

// createInvite stores an invite, then mails it if it has an address. The code works even if the mail fails.
func (s *Service) createInvite(ctx context.Context, userID string, request api.CreateMembershipRequest) (api.Membership, error) {
	now := s.clock.Now()
	invite := membershipRow{
		ID: uuid.NewString(), CompanyID: request.CompanyID, Role: request.Role, UnitID: request.UnitID,
		Status: api.MembershipStatusInvited, InviteCode: new(generateInviteCode()), InvitedBy: &userID,
		InviteExpiresAt: new(instant.Format(now.Add(inviteLifetime))), CreatedAt: instant.Format(now),
	}
	var message mail.Message
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		if err := requireMemberManagement(tx, userID, invite.CompanyID); err != nil {
			return err
		}
		if err := validateBranch(tx, invite); err != nil {
			return err
		}
		if request.Email != nil {
			invite.InviteEmail = new(users.NormalizeEmail(*request.Email))
			if err := checkEmailedInvite(tx, invite, now); err != nil {
				return err
			}
			if message, err = buildInviteMessage(tx, invite); err != nil {
				return err
			}
		}
		if err := tx.Create(&invite).Error; err != nil {
			return err
		}
		return recordMembershipEvent(tx, userID, now, api.EventKindCreated, membershipRow{}, invite)
	})
	if err != nil {
		return api.Membership{}, err
	}
	membership, err := invite.toAPI()
	if err != nil || invite.InviteEmail == nil {
		return membership, err
	}
	sendErr := s.sender.Send(ctx, message)
	if sendErr != nil {
		s.logger.Error("invite was not sent", "membershipId", invite.ID, "error", sendErr)
	}
	membership.IsEmailSent = new(sendErr == nil)
	return membership, nil
}

func checkEmailedInvite(tx *gorm.DB, invite membershipRow, now time.Time) error {
	member, err := database.FindOne[membershipRow](queryMemberships(tx).
		Where("company_id = ? AND status = 'active' AND users.email = ?", invite.CompanyID, invite.InviteEmail))
	if err != nil {
		return err
	}
	if member != nil {
		return newAlreadyMemberError().WithField("email", api.FieldErrorCodeDuplicate)
	}
	var inviteCount int64
	err = tx.Model(&membershipRow{}).Where("invited_by = ? AND created_at > ? AND invite_email IS NOT NULL",
		invite.InvitedBy, instant.Format(now.Add(-emailedInviteWindow))).Count(&inviteCount).Error
	if err == nil && inviteCount >= maxEmailedInviteCount {
		return apperror.New(apperror.RateLimited, api.ErrorCodeRateLimited,
			"caller has emailed %d invites in %s", inviteCount, emailedInviteWindow)
	}
	return err
}

// joinCompany turns an invite into the user's membership. A repeat by the same user returns it again.
func (s *Service) joinCompany(ctx context.Context, userID, inviteCode string) (result api.CompanyMembership, err error) {
	err = s.db.Write(ctx, func(tx *gorm.DB) error {
		invite, err := database.FindOne[membershipRow](queryMemberships(tx).
			Where("invite_code = ?", normalizeInviteCode(inviteCode)))
		if err != nil {
			return err
		}
		if invite == nil {
			return newInvalidInviteCodeError()
		}
		isRepeat := invite.Status == api.MembershipStatusActive && isEqualID(invite.UserID, &userID)
		if !isRepeat {
			if err := acceptInvite(tx, userID, *invite, s.clock.Now()); err != nil {
				return err
			}
		}
		result, err = loadCompanyMembership(tx, invite.ID)
		return err
	})
	return result, err
}

func acceptInvite(tx *gorm.DB, userID string, invite membershipRow, now time.Time) error {
	unitName, err := findUnitName(tx, invite.CompanyID, invite.UnitID)
	if err != nil {
		return err
	}
	isUnitDeleted := invite.UnitID != nil && unitName == nil
	if invite.Status != api.MembershipStatusInvited || *invite.InviteExpiresAt <= instant.Format(now) || isUnitDeleted {
		return newInvalidInviteCodeError()
	}
	existing, err := findActiveMembership(tx, userID, invite.CompanyID)
	if err != nil {
		return err
	}
	if existing != nil {
		return newAlreadyMemberError()
	}
	// The counter continues from the user's earlier memberships, so that none of their cursors is still valid.
	err = updateMembershipColumns(tx, invite.ID, map[string]any{
		"user_id": userID, "status": api.MembershipStatusActive, "invite_email": nil,
		"scope_counter": gorm.Expr(`(SELECT coalesce(max(scope_counter), 0) + 1 FROM memberships
			WHERE company_id = ? AND user_id = ?)`, invite.CompanyID, userID),
	})
	if err != nil {
		return err
	}
	membership, err := findMembership(tx, invite.ID)
	if err != nil {
		return err
	}
	if err := recordMembershipEvent(tx, userID, now, api.EventKindEdited, invite, *membership); err != nil {
		return err
	}
	return revokeInvitesTo(tx, *membership, now)
}

// revokeInvitesTo revokes the company's other invites to the member's email address. Each would let the
// member return after a removal.
func revokeInvitesTo(tx *gorm.DB, member membershipRow, now time.Time) error {
	query := queryMemberships(tx).Where("company_id = ? AND invite_email = ?", member.CompanyID, member.UserEmail)
	return revokeInvites(tx, query, *member.UserID, now)
}

// revokeInvites revokes the open invites among the memberships that query selects, on behalf of userID.
func revokeInvites(tx, query *gorm.DB, userID string, now time.Time) error {
	var invites []membershipRow
	if err := query.Where("status = 'invited'").Find(&invites).Error; err != nil {
		return err
	}
	for _, invite := range invites {
		if err := endMembership(tx, userID, invite, now); err != nil {
			return err
		}
	}
	return nil
}

func newInvalidInviteCodeError() error {
	return apperror.New(apperror.Invalid, api.ErrorCodeInvalidInviteCode, "inviteCode is unknown, expired, revoked or used").
		WithField("inviteCode", api.FieldErrorCodeInvalid)
}

func newAlreadyMemberError() *apperror.Error {
	return apperror.New(apperror.Conflict, api.ErrorCodeAlreadyMember, "user is already an active member of this company")
}
