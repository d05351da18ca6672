package database_test

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"holdfast/server/internal/apitest"
	"holdfast/server/internal/database"
)

func openDatabase(t *testing.T, dataDir string) *database.DB {
	db, err := database.Open(t.Context(), dataDir)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	return db
}

func executeWrite(t *testing.T, db *database.DB, statement string) error {
	return db.Write(t.Context(), func(tx *gorm.DB) error { return tx.Exec(statement).Error })
}

func readEpoch(t *testing.T, db *database.DB) (epoch string) {
	require.NoError(t, db.Read(t.Context(), func(tx *gorm.DB) (err error) {
		epoch, err = database.GetEpoch(tx)
		return err
	}))
	return epoch
}

func TestWriterIsDurableAndEnforcesForeignKeys(t *testing.T) {
	db := openDatabase(t, t.TempDir())

	for pragma, expectedValue := range map[string]string{"journal_mode": "wal", "synchronous": "2", "foreign_keys": "1"} {
		var value string
		require.NoError(t, db.Write(t.Context(), func(tx *gorm.DB) error { return tx.Raw("PRAGMA " + pragma).Row().Scan(&value) }))
		assert.Equal(t, expectedValue, value, pragma)
	}
}

func TestWriteRollsBackWhenTheOperationFails(t *testing.T) {
	db := openDatabase(t, t.TempDir())
	epoch := readEpoch(t, db)

	err := db.Write(t.Context(), func(tx *gorm.DB) error { return errors.Join(database.ReplaceEpoch(tx), assert.AnError) })

	require.ErrorIs(t, err, assert.AnError)
	assert.Equal(t, epoch, readEpoch(t, db))
}

func TestConcurrentReadThenWriteTransactionsAllCommit(t *testing.T) {
	db := openDatabase(t, t.TempDir())
	require.NoError(t, executeWrite(t, db, "UPDATE database_state SET epoch = '0'"))

	var group sync.WaitGroup
	for range 200 {
		group.Go(func() {
			assert.NoError(t, db.Write(t.Context(), func(tx *gorm.DB) error {
				epoch, err := database.GetEpoch(tx)
				return errors.Join(err, tx.Exec("UPDATE database_state SET epoch = ? + 1", epoch).Error)
			}))
		})
	}
	group.Wait()

	assert.Equal(t, "200", readEpoch(t, db))
}

func TestReadRefusesToWrite(t *testing.T) {
	assert.ErrorContains(t, openDatabase(t, t.TempDir()).Read(t.Context(), database.ReplaceEpoch), "readonly")
}

func TestReadSeesOneSnapshotWhileAWriteCommits(t *testing.T) {
	db := openDatabase(t, t.TempDir())

	require.NoError(t, db.Read(t.Context(), func(tx *gorm.DB) error {
		epochBefore, errBefore := database.GetEpoch(tx)
		require.NoError(t, db.Write(t.Context(), database.ReplaceEpoch))
		epochAfter, errAfter := database.GetEpoch(tx)
		assert.Equal(t, epochBefore, epochAfter)
		return errors.Join(errBefore, errAfter)
	}))
}

func TestReadProceedsBesideEightLongReads(t *testing.T) {
	db := openDatabase(t, t.TempDir())
	ctx, cancel := context.WithTimeout(t.Context(), 10*time.Second)
	defer cancel()
	var openReads func(readCount int) error
	openReads = func(readCount int) error {
		if readCount == 0 {
			return nil
		}
		return db.Read(ctx, func(*gorm.DB) error { return openReads(readCount - 1) })
	}

	assert.NoError(t, openReads(9))
}

func TestOpenKeepsTheEpochOfAnExistingDatabase(t *testing.T) {
	dataDir := t.TempDir()

	assert.Equal(t, readEpoch(t, openDatabase(t, dataDir)), readEpoch(t, openDatabase(t, dataDir)))
}

func TestOpenMakesTheDatabaseAndItsLogPrivate(t *testing.T) {
	dataDir := t.TempDir()

	require.NoError(t, openDatabase(t, dataDir).Write(t.Context(), database.ReplaceEpoch))

	for _, name := range []string{database.FileName, database.FileName + "-wal"} {
		info, err := os.Stat(filepath.Join(dataDir, name))
		require.NoError(t, err)
		assert.Equal(t, fs.FileMode(0o600), info.Mode(), name)
	}
}

func TestOpenAcceptsURICharactersInThePath(t *testing.T) {
	dataDir := filepath.Join(t.TempDir(), "a b?c#d%20")

	openDatabase(t, dataDir)

	assert.FileExists(t, filepath.Join(dataDir, database.FileName))
}

func TestOpenRefusesADatabaseFromANewerRelease(t *testing.T) {
	dataDir := t.TempDir()
	require.NoError(t, executeWrite(t, openDatabase(t, dataDir), "INSERT INTO goose_db_version (version_id, is_applied) VALUES (99999, 1)"))

	_, err := database.Open(t.Context(), dataDir)

	assert.ErrorContains(t, err, "schema version 99999 is newer")
}

func TestEventsRefuseUpdateDeleteAndReplace(t *testing.T) {
	server := apitest.Start(t)
	server.CreateCompany()

	for _, statement := range []string{
		"UPDATE events SET kind = 'edited'", "DELETE FROM events", "INSERT OR REPLACE INTO events SELECT * FROM events",
	} {
		assert.ErrorContains(t, executeWrite(t, server.DB, statement), "append-only", statement)
	}
}

func TestIsStorageFullRecognizesOnlyAFullDiskOrQuota(t *testing.T) {
	for errno, isExpectedFull := range map[syscall.Errno]bool{syscall.ENOSPC: true, syscall.EDQUOT: true, syscall.EACCES: false} {
		err := fmt.Errorf("upload: %w", &fs.PathError{Op: "write", Path: "file", Err: errno})
		assert.Equal(t, isExpectedFull, database.IsStorageFull(err), errno.Error())
	}
}
