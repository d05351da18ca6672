package backup

import (
	"context"
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"time"

	"holdfast/server/internal/config"
)

// abandonedPartialAge is the age at which an incomplete backup is taken to be left by a crash.
const abandonedPartialAge = 24 * time.Hour

type entry struct {
	path      string
	createdAt time.Time
}

// CreateIfDue creates a backup when the newest one is at least one interval old, then deletes the oldest ones.
// After any failure it deletes no complete backup, because an older one may hold the only intact copy of a file.
func CreateIfDue(ctx context.Context, dataDir string, settings config.Backup, now time.Time) error {
	backups, err := listBackups(settings.Dir)
	if err != nil {
		return err
	}
	if len(backups) > 0 && now.Sub(backups[len(backups)-1].createdAt) < settings.Interval {
		return nil
	}
	if err := deleteAbandonedPartials(settings.Dir, now); err != nil {
		return err
	}
	if _, err := Create(ctx, dataDir, settings.Dir, now); err != nil {
		return err
	}
	return deleteEntries(backups[:max(0, len(backups)+1-settings.RetentionCount)])
}

func deleteAbandonedPartials(parentDir string, now time.Time) error {
	partials, err := listEntries(parentDir, nameLayout+partialSuffix)
	if err != nil {
		return err
	}
	return deleteEntries(slices.DeleteFunc(partials, func(partial entry) bool {
		return now.Sub(partial.createdAt) < abandonedPartialAge
	}))
}

func deleteEntries(entries []entry) error {
	for _, entry := range entries {
		if err := os.RemoveAll(entry.path); err != nil {
			return err
		}
	}
	return nil
}

// listBackups returns the complete backups in parentDir, oldest first.
func listBackups(parentDir string) ([]entry, error) {
	return listEntries(parentDir, nameLayout)
}

func listEntries(parentDir, layout string) ([]entry, error) {
	children, err := os.ReadDir(parentDir)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, err
	}
	var entries []entry
	for _, child := range children {
		if createdAt, err := time.Parse(layout, child.Name()); err == nil {
			entries = append(entries, entry{path: filepath.Join(parentDir, child.Name()), createdAt: createdAt})
		}
	}
	return entries, nil
}
