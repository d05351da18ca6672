package files

import (
	"database/sql"
	"errors"

	"gorm.io/gorm"

	"holdfast/server/internal/database"
	"holdfast/server/internal/policy"
)

// Reference ties a file to the record through which it can be read.
type Reference struct {
	FileID string
	// TargetID is a row of the record_scopes view. An inspection's files name the inspected record.
	TargetID string
	// IsReport lets every reader of the target upload the file while it is absent.
	IsReport bool
}

// Link stores reference on behalf of actor, who must already have been authorized for the target. The file may be
// absent. Naming a file that is known but not readable by actor stores nothing, so it grants no access.
func Link(tx *gorm.DB, actor policy.Actor, reference Reference) error {
	var isKnown bool
	err := database.QueryRow(tx, `SELECT EXISTS (SELECT 1 FROM files WHERE id = ?)
		OR EXISTS (SELECT 1 FROM file_references WHERE company_id = ? AND file_id = ?)`,
		reference.FileID, actor.CompanyID, reference.FileID).Scan(&isKnown)
	if err != nil {
		return err
	}
	if isKnown {
		if isAllowed, err := canReadFile(tx, actor, reference.FileID); err != nil || !isAllowed {
			return err
		}
	}
	_, err = database.Exec(tx, `INSERT INTO file_references (company_id, file_id, target_id, author_id, is_report)
		VALUES (?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
		actor.CompanyID, reference.FileID, reference.TargetID, actor.UserID, reference.IsReport)
	return err
}

// canReadFile reports whether actor uploaded the file or may read a record that references it.
func canReadFile(tx *gorm.DB, actor policy.Actor, fileID string) (bool, error) {
	uploads := tx.Table("files").Select("1").
		Where("id = ? AND company_id = ? AND uploaded_by = ?", fileID, actor.CompanyID, actor.UserID)
	references := tx.Table("file_references").Select("1").
		Where("company_id = ? AND file_id = ?", actor.CompanyID, fileID)
	// An admin reads every reference. The other roles read those whose target is in their scope.
	if canReadWorkwear := actor.HasPermission(policy.ReadWorkwear); actor.IsBranchLimited() || !canReadWorkwear {
		readableTargets := tx.Table("record_scopes").Select("1").
			Where("record_scopes.id = file_references.target_id AND (? OR NOT record_scopes.is_workwear)", canReadWorkwear).
			Scopes(actor.ScopeToBranch("record_scopes.unit_id"))
		references = references.Where("EXISTS (?)", readableTargets)
	}
	var isAllowed bool
	err := tx.Raw("SELECT EXISTS (?) OR EXISTS (?)", uploads, references).Row().Scan(&isAllowed)
	return isAllowed, err
}

// canUploadFile reports whether actor may supply the content of an absent file. That is the author of its first
// reference, so that a reader of an inspection cannot supply its signature or photos.
func canUploadFile(tx *gorm.DB, actor policy.Actor, fileID string) (bool, error) {
	var authorID string
	var isReport bool
	err := tx.Raw(`SELECT author_id, is_report FROM file_references WHERE company_id = ? AND file_id = ?
		ORDER BY position LIMIT 1`, actor.CompanyID, fileID).Row().Scan(&authorID, &isReport)
	switch {
	case errors.Is(err, sql.ErrNoRows):
		return true, nil
	case err != nil:
		return false, err
	case authorID == actor.UserID:
		return true, nil
	case isReport:
		return canReadFile(tx, actor, fileID)
	default:
		return false, nil
	}
}
