package history

import (
	"database/sql"
	"errors"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/equipment"
	"holdfast/server/internal/policy"
)

// loadActorOfRow returns the user's membership of the company that a row belongs to. table is SQL text.
func loadActorOfRow(tx *gorm.DB, userID, table, id string) (policy.Actor, error) {
	var companyID string
	err := tx.Raw("SELECT company_id FROM "+table+" WHERE id = ?", id).Row().Scan(&companyID)
	if errors.Is(err, sql.ErrNoRows) {
		return policy.Actor{}, apperror.New(apperror.NotFound, api.ErrorCodeNotFound, "no record has this id")
	}
	if err != nil {
		return policy.Actor{}, err
	}
	return policy.LoadActor(tx, userID, companyID)
}

// requireReadable refuses a record outside the actor's company, role or branch. It accepts an unknown id, because a
// phone asks for the history of a record whose creation it has not pushed yet.
func requireReadable(tx *gorm.DB, actor policy.Actor, id string) error {
	branchCondition, branchArgs := actor.BuildBranchCondition("unit_id")
	var isRefused bool
	err := tx.Raw(`SELECT EXISTS (SELECT 1 FROM record_scopes WHERE id = ?
		AND (company_id = ? AND (? OR NOT is_workwear) AND `+branchCondition+`) IS NOT TRUE)`,
		append([]any{id, actor.CompanyID, actor.HasPermission(policy.ReadWorkwear)}, branchArgs...)...).Row().Scan(&isRefused)
	if err == nil && isRefused {
		return apperror.New(apperror.Forbidden, api.ErrorCodeForbidden, "record %s is outside the caller's scope", id)
	}
	return err
}

func findTag(tx *gorm.DB, userID, companyID, tagUID string) (*api.TagTarget, error) {
	actor, err := policy.LoadActor(tx, userID, companyID)
	if err != nil {
		return nil, err
	}
	owner, err := equipment.FindTagOwner(tx, companyID, tagUID)
	if err != nil {
		return nil, err
	}
	if owner == nil {
		return nil, apperror.New(apperror.NotFound, api.ErrorCodeNotFound, "tagUid %s is not bound", tagUID)
	}
	branch, err := actor.LoadBranch(tx)
	if err != nil {
		return nil, err
	}
	return &owner.TagTarget, branch.RequireUnit(owner.UnitID)
}
