package export

import (
	"context"
	"database/sql"
	"fmt"

	"gorm.io/gorm"
)

const (
	// rowBatchSize spreads the cost of a channel send over many rows.
	rowBatchSize = 256
	// maxQueuedBatchCount bounds the memory of the rows that are read and not yet visited.
	maxQueuedBatchCount = 8
)

// visitRows is visitScannedRows with GORM's mapping of columns to fields.
func visitRows[Row any](query *gorm.DB, visit func(*Row) error) error {
	return visitScannedRows(query, func(row *Row, rows *sql.Rows) error { return query.ScanRows(rows, row) }, visit)
}

// visitScannedRows passes the rows of query to visit in order, and keeps none. Reading a row takes about as long as
// writing it to a sheet, so another goroutine reads ahead and calls scan. It has ended when this function returns.
func visitScannedRows[Row any](query *gorm.DB, scan func(*Row, *sql.Rows) error, visit func(*Row) error) error {
	ctx, cancel := context.WithCancel(query.Statement.Context)
	batches := make(chan []*Row, maxQueuedBatchCount)
	var readErr error
	go func() {
		defer close(batches)
		readErr = convertPanic(func() error { return readBatches(ctx, query, scan, batches) })
	}()
	defer func() {
		cancel()
		for range batches {
			// Receiving lets the reader reach its check of ctx and close the channel.
		}
	}()
	for batch := range batches {
		for _, row := range batch {
			if err := visit(row); err != nil {
				return err
			}
		}
	}
	return readErr
}

func readBatches[Row any](ctx context.Context, query *gorm.DB, scan func(*Row, *sql.Rows) error, batches chan<- []*Row) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	for ctx.Err() == nil {
		batch := make([]*Row, 0, rowBatchSize)
		for len(batch) < rowBatchSize && rows.Next() {
			row := new(Row)
			if err := scan(row, rows); err != nil {
				return err
			}
			batch = append(batch, row)
		}
		batches <- batch
		if len(batch) < rowBatchSize {
			return rows.Err()
		}
	}
	return ctx.Err()
}

// convertPanic returns a panic of work as an error. The recover middleware covers only the goroutine of the request.
func convertPanic(work func() error) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v", value)
		}
	}()
	return work()
}
