package backup

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"gorm.io/gorm"

	"holdfast/server/internal/database"
	"holdfast/server/internal/disk"
	"holdfast/server/internal/files"
)

const restoreDirName = "restore" + partialSuffix

// Restore fills dataDir from the backup in backupDir, and replaces the epoch so that phones resync and replay.
// It never overwrites a database. The database appears last, so an interrupted restore can be run again.
// With a *DamagedFilesError the restore is otherwise complete.
func Restore(ctx context.Context, backupDir, dataDir string) (err error) {
	if err := requireNoDatabase(dataDir); err != nil {
		return err
	}
	stagingDir := filepath.Join(dataDir, restoreDirName)
	if err := errors.Join(os.RemoveAll(stagingDir), os.MkdirAll(stagingDir, 0o700)); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(stagingDir)) }()

	if err := database.ReadDirectory(ctx, backupDir, database.CheckIntegrity); err != nil {
		return fmt.Errorf("%s is not an intact backup: %w", backupDir, err)
	}
	if err := database.WriteSnapshot(ctx, backupDir, stagingDir); err != nil {
		return err
	}
	damagedFileIDs, err := copyFiles(ctx, stagingDir, dataDir, func(checksum files.Checksum) error {
		return files.Copy(backupDir, dataDir, checksum)
	})
	if err != nil {
		return err
	}
	if err := startNewEpoch(ctx, stagingDir, damagedFileIDs); err != nil {
		return err
	}
	if err := disk.Rename(filepath.Join(stagingDir, database.FileName), filepath.Join(dataDir, database.FileName)); err != nil {
		return err
	}
	return reportDamage(damagedFileIDs)
}

// requireNoDatabase also refuses a leftover write-ahead log, which would corrupt the restored database.
func requireNoDatabase(dataDir string) error {
	for _, name := range []string{database.FileName, database.FileName + "-wal"} {
		path := filepath.Join(dataDir, name)
		if _, err := os.Stat(path); err == nil {
			return fmt.Errorf("%s exists; stop the server and move the data directory aside first", path)
		}
	}
	return nil
}

func startNewEpoch(ctx context.Context, databaseDir string, damagedFileIDs []string) error {
	db, err := database.Open(ctx, databaseDir)
	if err != nil {
		return err
	}
	err = db.Write(ctx, func(tx *gorm.DB) error {
		for _, fileID := range damagedFileIDs {
			if err := files.DeleteRow(tx, fileID); err != nil {
				return err
			}
		}
		return database.ReplaceEpoch(tx)
	})
	return errors.Join(err, db.Close())
}
