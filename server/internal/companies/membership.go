package companies

import (
	"context"
	"time"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/policy"
)

// LeaveAll ends every membership of the user. It fails if a company would have active members but no admin.
func LeaveAll(tx *gorm.DB, userID string, now time.Time) error {
	memberships, err := listActiveMemberships(tx, userID)
	if err != nil {
		return err
	}
	for _, membership := range memberships {
		otherMemberCount, err := countOtherMembers(tx, membership)
		if err != nil {
			return err
		}
		if otherMemberCount > 0 {
			if err := requireRemainingAdmin(tx, membership); err != nil {
				return err
			}
		}
		if err := endMembership(tx, userID, membership, now); err != nil {
			return err
		}
	}
	return nil
}

// listMemberships returns the active members and the invites, expired ones included.
func (s *Service) listMemberships(ctx context.Context, userID, companyID string) ([]api.Membership, error) {
	var rows []membershipRow
	err := s.db.Read(ctx, func(tx *gorm.DB) error {
		if err := requireMemberManagement(tx, userID, companyID); err != nil {
			return err
		}
		return queryMemberships(tx).Where("company_id = ? AND status != 'removed'", companyID).Find(&rows).Error
	})
	if err != nil {
		return nil, err
	}
	memberships := make([]api.Membership, len(rows))
	for index, row := range rows {
		if memberships[index], err = row.toAPI(); err != nil {
			return nil, err
		}
	}
	return memberships, nil
}

// updateMembership sets the role and branch of a member or an invite.
func (s *Service) updateMembership(ctx context.Context, userID, membershipID string, request api.UpdateMembershipRequest) (api.Membership, error) {
	var after membershipRow
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		before, err := loadMembership(tx, membershipID)
		if err != nil {
			return err
		}
		if err := requireMemberManagement(tx, userID, before.CompanyID); err != nil {
			return err
		}
		if before.Status == api.MembershipStatusRemoved {
			return newMembershipNotFoundError(membershipID)
		}
		after = before
		after.Role, after.UnitID = request.Role, request.UnitID
		if err := validateBranch(tx, after); err != nil {
			return err
		}
		if after.Role == before.Role && isEqualID(after.UnitID, before.UnitID) {
			return nil
		}
		if err := requireRemainingAdmin(tx, before); err != nil {
			return err
		}
		return saveMembership(tx, userID, s.clock.Now(), api.EventKindEdited, before, after)
	})
	if err != nil {
		return api.Membership{}, err
	}
	return after.toAPI()
}

// deleteMembership revokes an invite or removes a member. Every member may delete their own. A repeat has no effect.
func (s *Service) deleteMembership(ctx context.Context, userID, membershipID string) error {
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		membership, err := loadMembership(tx, membershipID)
		if err != nil {
			return err
		}
		if !isEqualID(membership.UserID, &userID) {
			if err := requireMemberManagement(tx, userID, membership.CompanyID); err != nil {
				return err
			}
		}
		if membership.Status == api.MembershipStatusRemoved {
			return nil
		}
		if err := requireRemainingAdmin(tx, membership); err != nil {
			return err
		}
		return endMembership(tx, userID, membership, s.clock.Now())
	})
}

func endMembership(tx *gorm.DB, userID string, membership membershipRow, now time.Time) error {
	after := membership
	after.Status = api.MembershipStatusRemoved
	return saveMembership(tx, userID, now, api.EventKindDeleted, membership, after)
}

// saveMembership stores a change of role, branch or status, and makes the member's phones resync in full.
func saveMembership(tx *gorm.DB, userID string, now time.Time, kind api.EventKind, before, after membershipRow) error {
	if before.isActiveAdmin() && !after.isActiveAdmin() {
		if err := revokeInvitesBy(tx, userID, before, now); err != nil {
			return err
		}
	}
	if err := recordFormerScope(tx, before, now); err != nil {
		return err
	}
	err := updateMembershipColumns(tx, after.ID, map[string]any{
		"role": after.Role, "unit_id": after.UnitID, "status": after.Status, "scope_counter": gorm.Expr("scope_counter + 1"),
	})
	if err != nil {
		return err
	}
	return recordMembershipEvent(tx, userID, now, kind, before, after)
}

func recordFormerScope(tx *gorm.DB, membership membershipRow, now time.Time) error {
	if membership.Status != api.MembershipStatusActive {
		return nil
	}
	member, err := policy.LoadActor(tx, *membership.UserID, membership.CompanyID)
	if err != nil {
		return err
	}
	return member.RecordFormerScope(tx, now)
}

func (r membershipRow) isActiveAdmin() bool {
	return r.Role == api.RoleAdmin && r.Status == api.MembershipStatusActive
}

// countOtherMembers counts the company's other active members among the memberships that query selects.
func countOtherMembers(query *gorm.DB, membership membershipRow) (int64, error) {
	var memberCount int64
	err := query.Model(&membershipRow{}).Where("company_id = ? AND status = 'active' AND id != ?",
		membership.CompanyID, membership.ID).Count(&memberCount).Error
	return memberCount, err
}

// requireRemainingAdmin fails if the company has no active admin beside this membership.
func requireRemainingAdmin(tx *gorm.DB, membership membershipRow) error {
	adminCount, err := countOtherMembers(tx.Where("role = 'admin'"), membership)
	if err == nil && adminCount == 0 {
		return apperror.New(apperror.Conflict, api.ErrorCodeLastAdmin, "company %s must keep one active admin", membership.CompanyID)
	}
	return err
}

// revokeInvitesBy keeps a former admin from returning through a code that they prepared.
func revokeInvitesBy(tx *gorm.DB, userID string, formerAdmin membershipRow, now time.Time) error {
	query := queryMemberships(tx).Where("company_id = ? AND invited_by = ?", formerAdmin.CompanyID, formerAdmin.UserID)
	return revokeInvites(tx, query, userID, now)
}

func requireMemberManagement(tx *gorm.DB, userID, companyID string) error {
	actor, err := policy.LoadActor(tx, userID, companyID)
	if err != nil {
		return err
	}
	return actor.RequirePermission(policy.ManageMembers)
}

// validateBranch requires a live unit of the company for a manager, and no unit for the other roles.
func validateBranch(tx *gorm.DB, membership membershipRow) error {
	if membership.Role != api.RoleManager {
		if membership.UnitID != nil {
			return apperror.NewInvalidField("unitId", api.FieldErrorCodeInvalid, "unitId must be null for role %s", membership.Role)
		}
		return nil
	}
	if membership.UnitID == nil {
		return apperror.NewInvalidField("unitId", api.FieldErrorCodeRequired, "unitId is required for role manager")
	}
	unitName, err := findUnitName(tx, membership.CompanyID, membership.UnitID)
	if err == nil && unitName == nil {
		return apperror.NewInvalidField("unitId", api.FieldErrorCodeInvalid, "unitId %s is not a unit of this company", *membership.UnitID)
	}
	return err
}

func loadMembership(tx *gorm.DB, membershipID string) (membershipRow, error) {
	membership, err := findMembership(tx, membershipID)
	if err != nil {
		return membershipRow{}, err
	}
	if membership == nil {
		return membershipRow{}, newMembershipNotFoundError(membershipID)
	}
	return *membership, nil
}

func newMembershipNotFoundError(membershipID string) error {
	return apperror.New(apperror.NotFound, api.ErrorCodeNotFound, "membership %s does not exist", membershipID)
}
