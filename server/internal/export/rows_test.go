package export

import (
	"database/sql"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"holdfast/server/internal/database"
)

// overflowRowCount is more than the reader can queue.
const overflowRowCount = (maxQueuedBatchCount + 3) * rowBatchSize

func scanNumber(number *int, rows *sql.Rows) error { return rows.Scan(number) }

func ignoreNumber(*int) error { return nil }

// visitNumbers visits the SQL expression for each n from 1 to rowCount.
func visitNumbers(t *testing.T, expression string, rowCount int, scan func(*int, *sql.Rows) error, visit func(*int) error) error {
	db, err := database.Open(t.Context(), t.TempDir())
	require.NoError(t, err)
	defer db.Close()
	return db.Read(t.Context(), func(tx *gorm.DB) error {
		return visitScannedRows(tx.Raw(`WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?)
			SELECT `+expression+` FROM numbers`, rowCount), scan, visit)
	})
}

func TestEveryRowIsVisitedInOrder(t *testing.T) {
	for _, rowCount := range []int{1, rowBatchSize, overflowRowCount + 1} {
		var numbers []int

		err := visitNumbers(t, "n", rowCount, scanNumber, func(number *int) error {
			numbers = append(numbers, *number)
			return nil
		})

		require.NoError(t, err)
		assert.Len(t, numbers, rowCount)
		assert.True(t, slices.IsSorted(numbers))
	}
}

func TestErrorOfVisitStopsTheReader(t *testing.T) {
	scannedCount := 0

	err := visitNumbers(t, "n", 2*overflowRowCount, func(*int, *sql.Rows) error {
		scannedCount++
		return nil
	}, func(*int) error { return assert.AnError })

	require.ErrorIs(t, err, assert.AnError)
	assert.LessOrEqual(t, scannedCount, overflowRowCount)
}

func TestDatabaseErrorInALateRowIsReturned(t *testing.T) {
	err := visitNumbers(t, "iif(n = 1000, json('malformed'), n)", overflowRowCount, scanNumber, ignoreNumber)

	assert.ErrorContains(t, err, "malformed JSON")
}

func TestPanicOfScanIsReturnedAsAnError(t *testing.T) {
	err := visitNumbers(t, "n", 1, func(*int, *sql.Rows) error { panic("scan failed") }, ignoreNumber)

	assert.ErrorContains(t, err, "scan failed")
}
