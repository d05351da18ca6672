package syncapi

import (
	"database/sql"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/model"
	"holdfast/server/internal/policy"
	"holdfast/server/internal/units"
)

// queryChanges returns the rows (sequence, collection index, id, record JSON) after a sequence number, in order. The
// JSON is NULL for a removal. SQLite merges the tables' sequence indexes lazily, so the caller may stop at any row.
func queryChanges(tx *gorm.DB, actor policy.Actor, sequence int64) (*sql.Rows, error) {
	branchCondition, args := actor.BuildBranchCondition("units.id")
	var selects []string
	for index, table := range collections {
		if table.permission != "" && !actor.HasPermission(table.permission) {
			continue
		}
		isInBranch, wasInBranch := "TRUE", "FALSE"
		if table.unitColumn != "" && actor.IsBranchLimited() {
			// The unary plus keeps the planner on the sequence index.
			isInBranch = "+record." + table.unitColumn + " IN scope"
			wasInBranch = "EXISTS (SELECT 1 FROM former_units WHERE record_id = record.id AND +former_units.unit_id IN scope)"
		}
		selects = append(selects, fmt.Sprintf(`SELECT sequence, %d, id, iif(deleted_at IS NULL AND %s, json_object(%s), NULL)
			FROM %s AS record WHERE company_id = ? AND sequence > ? AND (%s OR %s)`,
			index, isInBranch, table.fields, table.source, isInBranch, wasInBranch))
		args = append(args, actor.CompanyID, sequence)
	}
	return tx.Raw("WITH scope AS MATERIALIZED (SELECT id FROM units WHERE "+branchCondition+") "+
		strings.Join(selects, " UNION ALL ")+" ORDER BY 1", args...).Rows()
}

// GetRecordJSON returns a record as the feed sends it. The caller has checked that the actor may read it.
func GetRecordJSON(tx *gorm.DB, targetType api.EventTargetType, id string) (json.RawMessage, error) {
	table := collections[slices.IndexFunc(collections, func(table collection) bool { return table.targetType == targetType })]
	var encoded []byte
	err := tx.Raw("SELECT json_object("+table.fields+") FROM "+table.source+" AS record WHERE id = ?", id).Row().Scan(&encoded)
	return encoded, err
}

func getLastSequence(tx *gorm.DB, companyID string) (int64, error) {
	var sequence int64
	err := tx.Raw("SELECT last_sequence FROM companies WHERE id = ?", companyID).Row().Scan(&sequence)
	return sequence, err
}

func getScope(tx *gorm.DB, actor policy.Actor) (api.SyncScope, error) {
	scope := api.SyncScope{Role: actor.Role, AncestorUnits: []api.AncestorUnit{}, UnitManagers: []api.UnitManager{}}
	if actor.IsBranchLimited() {
		path, err := units.ListPath(tx, actor.BranchUnitID)
		if err != nil {
			return scope, err
		}
		scope.UnitID, scope.AncestorUnits = &actor.BranchUnitID, path[:len(path)-1]
	}
	branchCondition, branchArgs := actor.BuildBranchCondition("unit_id")
	err := tx.Raw(`SELECT unit_id, user_id, `+model.UserNameSQL+` AS name FROM memberships JOIN users ON users.id = user_id
		WHERE company_id = ? AND status = 'active' AND role = 'manager' AND `+branchCondition+` ORDER BY 3, 2`,
		append([]any{actor.CompanyID}, branchArgs...)...).Scan(&scope.UnitManagers).Error
	return scope, err
}
