package history

import (
	"encoding/json"

	"gorm.io/gorm"

	"holdfast/server/internal/model"
	"holdfast/server/internal/policy"
)

// movementPage is an api.StockMovementPage whose movements are already JSON.
type movementPage struct {
	Movements  []json.RawMessage `json:"movements"`
	NextCursor *string           `json:"nextCursor"`
}

// listStockMovements orders by arrival, so that each quantityAfter follows from the one before. A manager sees every
// movement, but neither the worker nor the note of one outside the branch.
func listStockMovements(tx *gorm.DB, userID, stockID, cursorText string) (*movementPage, error) {
	actor, err := loadActorOfRow(tx, userID, "workwear_stocks", stockID)
	if err != nil {
		return nil, err
	}
	if err := actor.RequirePermission(policy.ReadWorkwear); err != nil {
		return nil, err
	}
	branchCondition, branchArgs := actor.BuildBranchCondition("workers.unit_id")
	query := tx.Table("stock_movements").
		Select(`at, position, json_object('id', stock_movements.id, 'stockId', stock_id, 'kind', kind,
			'quantityDelta', quantity_delta, 'quantityAfter', quantity_after, 'note', iif(worker_id IS workers.id, note, NULL),
			'workerName', workers.full_name, 'actorName', `+model.UserNameSQL+`, 'at', at) AS record`).
		Joins("JOIN users ON users.id = user_id").
		Joins("LEFT JOIN workers ON workers.id = worker_id AND "+branchCondition, branchArgs...).
		Where("stock_id = ?", stockID).Order("position DESC")
	if cursorText != "" {
		position, err := decodeCursor(cursorText)
		if err != nil {
			return nil, err
		}
		query = query.Where("position < ?", position.Position)
	}
	var page movementPage
	page.Movements, page.NextCursor, err = readPage(query)
	return &page, err
}
