// Package policy decides what a member of a company may do, and to which records.
package policy

import (
	"database/sql"
	"errors"
	"slices"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
)

// Permission names a group of operations. Every active member may read the records in their scope.
type Permission string

// The permissions.
const (
	// EditEquipment covers create, edit, delete, tag, inspect, quarantine, service and retire.
	EditEquipment   Permission = "editEquipment"
	AssignEquipment Permission = "assignEquipment"
	EditWorkers     Permission = "editWorkers"
	ReadWorkwear    Permission = "readWorkwear"
	// IssueWorkwear covers issue, return and dismiss.
	IssueWorkwear     Permission = "issueWorkwear"
	EditStock         Permission = "editStock"
	EditUnits         Permission = "editUnits"
	EditChecklists    Permission = "editChecklists"
	EditCompany       Permission = "editCompany"
	ManageMembers     Permission = "manageMembers"
	CreateRecall      Permission = "createRecall"
	DeleteRecall      Permission = "deleteRecall"
	VoidAnyInspection Permission = "voidAnyInspection"
)

var rolesByPermission = map[Permission][]api.Role{
	EditEquipment:     {api.RoleAdmin, api.RoleManager, api.RoleInspector},
	AssignEquipment:   {api.RoleAdmin, api.RoleManager},
	EditWorkers:       {api.RoleAdmin, api.RoleManager},
	ReadWorkwear:      {api.RoleAdmin, api.RoleManager},
	IssueWorkwear:     {api.RoleAdmin, api.RoleManager},
	EditStock:         {api.RoleAdmin},
	EditUnits:         {api.RoleAdmin},
	EditChecklists:    {api.RoleAdmin},
	EditCompany:       {api.RoleAdmin},
	ManageMembers:     {api.RoleAdmin},
	CreateRecall:      {api.RoleAdmin, api.RoleInspector},
	DeleteRecall:      {api.RoleAdmin},
	VoidAnyInspection: {api.RoleAdmin},
}

// Actor is a user acting through an active membership.
type Actor struct {
	UserID       string
	CompanyID    string
	MembershipID string
	Role         api.Role
	// BranchUnitID is the root of a manager's branch. It is empty for the other roles.
	BranchUnitID string
	ScopeCounter int64
}

// LoadActor returns the user's active membership of the company. Without one it returns a 403 error, whether or not
// the company exists. Call it in the transaction that acts on the result.
func LoadActor(tx *gorm.DB, userID, companyID string) (Actor, error) {
	actor := Actor{UserID: userID, CompanyID: companyID}
	err := tx.Raw(`SELECT id, role, coalesce(unit_id, ''), scope_counter FROM memberships
		WHERE user_id = ? AND company_id = ? AND status = 'active'`, userID, companyID).
		Row().Scan(&actor.MembershipID, &actor.Role, &actor.BranchUnitID, &actor.ScopeCounter)
	if errors.Is(err, sql.ErrNoRows) {
		return Actor{}, apperror.New(apperror.Forbidden, api.ErrorCodeMembershipInactive, "caller has no active membership of this company")
	}
	return actor, err
}

// HasPermission reports whether the actor's role has permission.
func (a Actor) HasPermission(permission Permission) bool {
	return slices.Contains(rolesByPermission[permission], a.Role)
}

// RequirePermission returns a 403 error unless the actor's role has permission.
func (a Actor) RequirePermission(permission Permission) error {
	if !a.HasPermission(permission) {
		return apperror.New(apperror.Forbidden, api.ErrorCodeForbidden, "role %s lacks permission %s", a.Role, permission)
	}
	return nil
}
