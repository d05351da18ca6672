package database

import (
	"context"
	"errors"
	"fmt"
	"path/filepath"

	"gorm.io/gorm"

	"holdfast/server/internal/disk"
)

// WriteSnapshot copies the database in dataDir to destinationDir, consistently and without blocking the writer.
// A plain copy of the file would lack the transactions in the write-ahead log.
func WriteSnapshot(ctx context.Context, dataDir, destinationDir string) error {
	destinationPath := filepath.Join(destinationDir, FileName)
	err := ReadDirectory(ctx, dataDir, func(session *gorm.DB) error {
		return session.Exec("VACUUM INTO ?", destinationPath).Error
	})
	if err != nil {
		return fmt.Errorf("copy the database in %s: %w", dataDir, err)
	}
	return errors.Join(disk.Sync(destinationPath), disk.Sync(destinationDir))
}

// ReadDirectory runs operation on a read-only connection to the database in directory, without migrating it.
func ReadDirectory(ctx context.Context, directory string, operation func(session *gorm.DB) error) error {
	session, pool, err := openPool(filepath.Join(directory, FileName), readerOptions, 1)
	if err != nil {
		return err
	}
	return errors.Join(operation(session.WithContext(ctx)), pool.Close())
}

// CheckIntegrity returns an error that describes the first damage that SQLite finds.
func CheckIntegrity(tx *gorm.DB) error {
	var result string
	if err := tx.Raw("PRAGMA integrity_check(1)").Row().Scan(&result); err != nil {
		return err
	}
	if result != "ok" {
		return fmt.Errorf("database is damaged: %s", result)
	}
	return nil
}
