// Package backup copies the database and the files to a directory, and restores them from one.
package backup

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"time"

	"gorm.io/gorm"

	"holdfast/server/internal/database"
	"holdfast/server/internal/disk"
	"holdfast/server/internal/files"
)

const (
	nameLayout    = "holdfast-20060102T150405Z"
	partialSuffix = ".partial"
)

// DamagedFilesError reports a backup or restore that is complete except for some files.
type DamagedFilesError struct {
	FileIDs []string
}

func (e *DamagedFilesError) Error() string {
	return fmt.Sprintf("%d files are missing or damaged and were left out: %v", len(e.FileIDs), e.FileIDs)
}

// Create writes a backup of dataDir to a new directory in parentDir, and returns its path. The server may be running.
// The directory gets its final name only when complete. The path is also valid with a *DamagedFilesError.
func Create(ctx context.Context, dataDir, parentDir string, now time.Time) (string, error) {
	if err := os.MkdirAll(parentDir, 0o700); err != nil {
		return "", err
	}
	earlierBackups, err := listBackups(parentDir)
	if err != nil {
		return "", err
	}
	path := filepath.Join(parentDir, now.UTC().Format(nameLayout))
	partialPath := path + partialSuffix
	if err := os.Mkdir(partialPath, 0o700); err != nil {
		return "", err
	}
	damagedFileIDs, err := copyData(ctx, dataDir, partialPath, earlierBackups)
	if err == nil {
		err = disk.Rename(partialPath, path)
	}
	if err != nil {
		return "", errors.Join(err, os.RemoveAll(partialPath))
	}
	return path, reportDamage(damagedFileIDs)
}

// copyData copies the database first. Files are immutable and are on disk before their row, so each file that the
// copy lists can be read afterwards.
func copyData(ctx context.Context, dataDir, destinationDir string, earlierBackups []entry) ([]string, error) {
	if err := database.WriteSnapshot(ctx, dataDir, destinationDir); err != nil {
		return nil, err
	}
	return copyFiles(ctx, destinationDir, destinationDir, func(checksum files.Checksum) error {
		// Linking fails when the previous backup has no intact copy, or the file system has no links.
		if len(earlierBackups) > 0 && files.HardLink(earlierBackups[len(earlierBackups)-1].path, destinationDir, checksum) == nil {
			return nil
		}
		return files.Copy(dataDir, destinationDir, checksum)
	})
}

// copyFiles calls copyFile for each file that the database in databaseDir lists, and returns the damaged ones.
func copyFiles(ctx context.Context, databaseDir, destinationDir string, copyFile func(files.Checksum) error) ([]string, error) {
	var checksums []files.Checksum
	err := database.ReadDirectory(ctx, databaseDir, func(session *gorm.DB) (err error) {
		checksums, err = files.ListChecksums(session)
		return err
	})
	if err != nil {
		return nil, err
	}
	if err := files.PrepareDirectories(destinationDir); err != nil {
		return nil, err
	}
	var damagedFileIDs []string
	for _, checksum := range checksums {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		if err := copyFile(checksum); errors.Is(err, files.ErrDamaged) {
			damagedFileIDs = append(damagedFileIDs, checksum.ID)
		} else if err != nil {
			return nil, err
		}
	}
	return damagedFileIDs, nil
}

func reportDamage(fileIDs []string) error {
	if len(fileIDs) == 0 {
		return nil
	}
	return &DamagedFilesError{FileIDs: fileIDs}
}
