package policy

import (
	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
)

// branchQuery selects a unit and its descendants. It includes deleted units, which still scope events.
const branchQuery = `WITH RECURSIVE branch(id) AS (
	SELECT ? UNION SELECT child.id FROM units child JOIN branch ON child.parent_id = branch.id
) SELECT id FROM branch`

// IsBranchLimited reports whether the actor sees only one branch of the company.
func (a Actor) IsBranchLimited() bool {
	return a.Role == api.RoleManager
}

// BuildBranchCondition returns an SQL condition, and its arguments, that holds when unitColumn is in the actor's
// scope. It does not restrict the company. unitColumn is SQL text and must never come from a request.
func (a Actor) BuildBranchCondition(unitColumn string) (string, []any) {
	if !a.IsBranchLimited() {
		return "TRUE", nil
	}
	return unitColumn + " IN (" + branchQuery + ")", []any{a.BranchUnitID}
}

// ScopeToBranch returns BuildBranchCondition as a GORM scope.
func (a Actor) ScopeToBranch(unitColumn string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		condition, args := a.BuildBranchCondition(unitColumn)
		return query.Where(condition, args...)
	}
}

// ScopeToUnit keeps the rows whose unitColumn is the unit or one of its descendants. The caller has checked that the
// unit is in the actor's scope.
func ScopeToUnit(unitColumn, unitID string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where(unitColumn+" IN ("+branchQuery+")", unitID)
	}
}

// Branch is the actor's scope in memory, for requests that check many records.
type Branch struct {
	// unitIDs is nil when the scope is the whole company.
	unitIDs map[string]bool
}

// LoadBranch reads the actor's scope. It runs a query only for a manager.
func (a Actor) LoadBranch(tx *gorm.DB) (Branch, error) {
	if !a.IsBranchLimited() {
		return Branch{}, nil
	}
	var unitIDs []string
	if err := tx.Raw(branchQuery, a.BranchUnitID).Scan(&unitIDs).Error; err != nil {
		return Branch{}, err
	}
	branch := Branch{unitIDs: make(map[string]bool, len(unitIDs))}
	for _, unitID := range unitIDs {
		branch.unitIDs[unitID] = true
	}
	return branch, nil
}

// ContainsUnit reports whether unitID, which the caller has checked to be of the actor's company, is in scope.
func (b Branch) ContainsUnit(unitID string) bool {
	return b.unitIDs == nil || b.unitIDs[unitID]
}

// RequireUnit returns a 403 error unless ContainsUnit holds.
func (b Branch) RequireUnit(unitID string) error {
	if !b.ContainsUnit(unitID) {
		return apperror.New(apperror.Forbidden, api.ErrorCodeForbidden, "record is outside the caller's branch")
	}
	return nil
}

// RaiseManagerScopeCounters makes every manager of the company resync in full. Call it when a unit moves.
func RaiseManagerScopeCounters(tx *gorm.DB, companyID string) error {
	return tx.Exec(`UPDATE memberships SET scope_counter = scope_counter + 1
		WHERE company_id = ? AND role = 'manager' AND status = 'active'`, companyID).Error
}
