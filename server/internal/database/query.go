package database

import (
	"database/sql"

	"gorm.io/gorm"
)

// FindOne returns the first row of query, or nil if there is none.
func FindOne[Row any](query *gorm.DB) (*Row, error) {
	var row Row
	result := query.Limit(1).Find(&row)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &row, nil
}

// Exec runs a statement on the connection of tx without GORM's SQL builder, which rebuilds the text on every call.
// It is for statements that run for each mutation. Each argument is one value: a slice is not expanded.
func Exec(tx *gorm.DB, statement string, args ...any) (affectedCount int64, err error) {
	result, err := tx.Statement.ConnPool.ExecContext(tx.Statement.Context, statement, args...)
	if err != nil {
		return 0, err
	}
	return result.RowsAffected()
}

// QueryRow is Exec for a query of one row.
func QueryRow(tx *gorm.DB, query string, args ...any) *sql.Row {
	return tx.Statement.ConnPool.QueryRowContext(tx.Statement.Context, query, args...)
}
