package units

import (
	"database/sql"
	"iter"
	"slices"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/operation"
)

// ListPath returns the unit's ancestors, root first, and then the unit. It is empty for an unknown id.
func ListPath(tx *gorm.DB, unitID string) ([]api.AncestorUnit, error) {
	path := []api.AncestorUnit{}
	err := tx.Raw(`WITH RECURSIVE path(id, name, parent_id, depth) AS (
		SELECT id, name, parent_id, 0 FROM units WHERE id = ?
		UNION ALL
		SELECT units.id, units.name, units.parent_id, depth + 1 FROM units JOIN path ON units.id = path.parent_id
	) SELECT id, name FROM path ORDER BY depth DESC`, unitID).Scan(&path).Error
	return path, err
}

// countContents counts an open invite as a manager, because accepting it must not give a deleted branch.
func countContents(op *operation.Operation, unitID string) (api.UnitContents, error) {
	var contents api.UnitContents
	err := op.Tx.Raw(`SELECT
		(SELECT count(*) FROM units WHERE parent_id = @unit AND deleted_at IS NULL) AS unit_count,
		(SELECT count(*) FROM workers WHERE unit_id = @unit AND deleted_at IS NULL) AS worker_count,
		(SELECT count(*) FROM items WHERE unit_id = @unit AND deleted_at IS NULL) AS item_count,
		(SELECT count(*) FROM kits WHERE unit_id = @unit AND deleted_at IS NULL) AS kit_count,
		(SELECT count(*) FROM fall_systems WHERE unit_id = @unit AND deleted_at IS NULL) AS fall_system_count,
		(SELECT count(*) FROM memberships WHERE company_id = @company AND unit_id = @unit
			AND (status = 'active' OR (status = 'invited' AND invite_expires_at > @now ))) AS manager_count`,
		sql.Named("unit", unitID), sql.Named("company", op.CompanyID), sql.Named("now", instant.Format(op.Now)),
	).Scan(&contents).Error
	return contents, err
}

// FindCommonAncestor returns the id of the lowest unit that contains all the units, or nil if they have no common root.
func FindCommonAncestor(tx *gorm.DB, unitIDs iter.Seq[string]) (*string, error) {
	var commonPath []api.AncestorUnit
	for unitID := range unitIDs {
		path, err := ListPath(tx, unitID)
		if err != nil {
			return nil, err
		}
		if commonPath == nil {
			commonPath = path
		}
		commonPath = slices.DeleteFunc(commonPath, func(unit api.AncestorUnit) bool { return !slices.Contains(path, unit) })
	}
	if len(commonPath) == 0 {
		return nil, nil
	}
	return &commonPath[len(commonPath)-1].ID, nil
}
