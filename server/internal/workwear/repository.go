package workwear

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
)

type movement struct {
	Kind          api.StockMovementKind
	QuantityDelta int
	Note          *string
	WorkerID      *string
}

// insertMovement records a change that stock.Quantity already includes.
func insertMovement(op *operation.Operation, stock *model.WorkwearStock, change movement) error {
	return op.Tx.Exec(`INSERT INTO stock_movements (id, stock_id, kind, quantity_delta, quantity_after, note, worker_id, user_id, at)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`, uuid.NewString(), stock.ID, change.Kind, change.QuantityDelta, stock.Quantity,
		change.Note, change.WorkerID, op.UserID, instant.Format(op.OccurredAt)).Error
}

func hasOutstandingIssues(tx *gorm.DB, stockID string) (bool, error) {
	var exists bool
	err := tx.Raw("SELECT EXISTS (SELECT 1 FROM workwear_issues WHERE stock_id = ? AND state = 'issued')", stockID).Row().Scan(&exists)
	return exists, err
}
