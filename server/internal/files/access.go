package files

import (
	"gorm.io/gorm"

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
	err := tx.Raw(`SELECT EXISTS (SELECT 1 FROM files WHERE id = ?)
		OR EXISTS (SELECT 1 FROM file_references WHERE company_id = ? AND file_id = ?)`,
		reference.FileID, actor.CompanyID, reference.FileID).Row().Scan(&isKnown)
	if err != nil {
		return err
	}
	if isKnown {
		if isAllowed, err := canReadFile(tx, actor, reference.FileID); err != nil || !isAllowed {
			return err
		}
	}
	return tx.Exec(`INSERT INTO file_references (company_id, file_id, target_id, author_id, is_report)
		VALUES (?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
		actor.CompanyID, reference.FileID, reference.TargetID, actor.UserID, reference.IsReport).Error
}

// canReadFile reports whether actor uploaded the file or may read a record that references it.
func canReadFile(tx *gorm.DB, actor policy.Actor, fileID string) (bool, error) {
	uploads := tx.Table("files").Select("1").
		Where("id = ? AND company_id = ? AND uploaded_by = ?", fileID, actor.CompanyID, actor.UserID)
	references := tx.Table("file_references").Select("1").
		Where("company_id = ? AND file_id = ?", actor.CompanyID, fileID)
	if actor.IsBranchLimited() {
		references = references.Where("EXISTS (?)", tx.Table("record_scopes").Select("1").
			Where("record_scopes.id = file_references.target_id").Scopes(actor.ScopeToBranch("record_scopes.unit_id")))
	}
	var isAllowed bool
	err := tx.Raw("SELECT EXISTS (?) OR EXISTS (?)", uploads, references).Row().Scan(&isAllowed)
	return isAllowed, err
}
