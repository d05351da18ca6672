package mutation

import (
	"gorm.io/gorm"

	"holdfast/server/internal/database"
	"holdfast/server/internal/operation"
)

// FindApplied returns the set of those ids that the user has applied before.
func FindApplied(tx *gorm.DB, userID string, ids []string) (map[string]bool, error) {
	var appliedIDs []string
	err := tx.Raw("SELECT id FROM applied_mutations WHERE user_id = ? AND id IN ?", userID, ids).Scan(&appliedIDs).Error
	isApplied := make(map[string]bool, len(ids))
	for _, id := range appliedIDs {
		isApplied[id] = true
	}
	return isApplied, err
}

// ListAppliedSince returns the ids of the user's mutations in the company after a sequence number, in order.
func ListAppliedSince(tx *gorm.DB, userID, companyID string, sequence int64) ([]string, error) {
	ids := []string{}
	err := tx.Raw(`SELECT id FROM applied_mutations INDEXED BY applied_mutations_by_sequence
		WHERE company_id = ? AND user_id = ? AND sequence > ? ORDER BY sequence`, companyID, userID, sequence).Scan(&ids).Error
	return ids, err
}

func insertApplied(op *operation.Operation, mutation Mutation) error {
	_, err := database.Exec(op.Tx,
		"INSERT INTO applied_mutations (user_id, id, company_id, record_id, version, sequence) VALUES (?, ?, ?, ?, ?, ?)",
		op.UserID, mutation.ID, op.CompanyID, mutation.RecordID, op.ResultVersion, op.AllocateSequence())
	return err
}

// resolveBaseVersion returns 0, which no record has, for a base mutation that produced no version of this record.
func resolveBaseVersion(op *operation.Operation, mutation Mutation) (*int, error) {
	if mutation.BaseMutationID == nil {
		return mutation.BaseVersion, nil
	}
	var version int
	err := op.Tx.Raw("SELECT version FROM applied_mutations WHERE user_id = ? AND id = ? AND record_id = ?",
		op.UserID, *mutation.BaseMutationID, mutation.RecordID).Scan(&version).Error
	return &version, err
}
