package database

import "gorm.io/gorm"

// FindOne returns the first row of query, or nil if there is none.
func FindOne[Row any](query *gorm.DB) (*Row, error) {
	var row Row
	result := query.Limit(1).Find(&row)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &row, nil
}
