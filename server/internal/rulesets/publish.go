package rulesets

import (
	"context"
	"embed"
	"encoding/json"
	"fmt"
	"io/fs"
	"log/slog"
	"os"
	"path"

	"gorm.io/gorm"

	"holdfast/server/internal/database"
)

//go:embed defaults/*.json
var embeddedFiles embed.FS

// PublishAtStart publishes the embedded rule sets, then those of directory unless it is empty.
func PublishAtStart(ctx context.Context, db *database.DB, directory string, logger *slog.Logger) error {
	defaults, err := fs.Sub(embeddedFiles, "defaults")
	if err != nil {
		return err
	}
	if err := publishFiles(ctx, db, defaults, logger); err != nil || directory == "" {
		return err
	}
	return PublishDirectory(ctx, db, directory, logger)
}

// PublishDirectory stores the new rule sets among the *.json files of directory, and offers them to the companies
// that they cover. A refused file is logged and skipped, so that it stops neither the other files nor the server.
func PublishDirectory(ctx context.Context, db *database.DB, directory string, logger *slog.Logger) error {
	if err := publishFiles(ctx, db, os.DirFS(directory), logger); err != nil {
		return fmt.Errorf("publish the rule sets of %s: %w", directory, err)
	}
	return nil
}

func publishFiles(ctx context.Context, db *database.DB, directory fs.FS, logger *slog.Logger) error {
	files, err := readRows(directory, logger)
	if err != nil || len(files) == 0 {
		return err
	}
	return db.Write(ctx, func(tx *gorm.DB) error {
		for _, file := range files {
			stored, err := findRow(tx, file.row.Key)
			if err != nil {
				return err
			}
			if stored == nil {
				if err := tx.Create(&file.row).Error; err != nil {
					return err
				}
			} else if stored.Content != file.row.Content {
				logRefusal(logger, file.name, fmt.Errorf("version must be raised: %s is published with other content", stored.Key))
			}
		}
		return offerLatestVersions(tx)
	})
}

type fileRow struct {
	name string
	row  ruleSetRow
}

func readRows(directory fs.FS, logger *slog.Logger) ([]fileRow, error) {
	entries, err := fs.ReadDir(directory, ".")
	if err != nil {
		return nil, err
	}
	var rows []fileRow
	for _, entry := range entries {
		if path.Ext(entry.Name()) != ".json" {
			continue
		}
		ruleSet, err := ReadFile(directory, entry.Name())
		if err != nil {
			logRefusal(logger, entry.Name(), err)
			continue
		}
		// Encoded again, so that the layout of a file takes no part in comparing its content.
		content, err := json.Marshal(ruleSet)
		if err != nil {
			return nil, err
		}
		rows = append(rows, fileRow{entry.Name(), ruleSetRow{GetKey(ruleSet), ruleSet.ID, ruleSet.Version, string(content)}})
	}
	return rows, nil
}

func logRefusal(logger *slog.Logger, fileName string, err error) {
	logger.Error("rule set refused", "file", fileName, "error", err)
}
