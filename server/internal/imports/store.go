package imports

import (
	"bytes"
	"context"
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/database"
	"holdfast/server/internal/disk"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/policy"
)

const (
	directoryName   = "imports"
	retentionPeriod = 7 * 24 * time.Hour
	// A user's oldest upload gives way to a new one, which bounds the disk space that uploads take.
	maxUploadsPerUser = 10
)

// importRow is a row of the imports table.
type importRow struct {
	ID                string
	CompanyID         string
	UserID            string
	Kind              api.ImportKind
	Options           api.ImportOptions `gorm:"serializer:json"`
	RowCount          int
	ProcessedRowCount int
	Counts            api.ImportCounts `gorm:"embedded"`
	CreatedAt         string
}

func (importRow) TableName() string { return "imports" }

func (r *importRow) getProgress() api.ImportProgress {
	return api.ImportProgress{ID: r.ID, RowCount: r.RowCount, ProcessedRowCount: r.ProcessedRowCount, Counts: r.Counts}
}

func (r *importRow) isCommitted() bool {
	return r.ProcessedRowCount == r.RowCount
}

// loadImport returns an import to its uploader, while they may still import in its company.
func loadImport(tx *gorm.DB, userID, id string) (*importRow, error) {
	row, err := database.FindOne[importRow](tx.Where("id = ?", id))
	if err != nil {
		return nil, err
	}
	if row == nil {
		return nil, newNotFoundError(id)
	}
	if err := requirePermission(tx, userID, row.CompanyID, row.Kind); err != nil {
		return nil, err
	}
	if row.UserID != userID {
		return nil, apperror.New(apperror.Forbidden, api.ErrorCodeForbidden, "import %s belongs to another user", id)
	}
	return row, nil
}

func requirePermission(tx *gorm.DB, userID, companyID string, kind api.ImportKind) error {
	actor, err := policy.LoadActor(tx, userID, companyID)
	if err != nil {
		return err
	}
	return actor.RequirePermission(getPermission(kind))
}

func updateImport(tx *gorm.DB, row *importRow) error {
	return tx.Select("*").Updates(row).Error
}

func newNotFoundError(id string) error {
	return apperror.New(apperror.NotFound, api.ErrorCodeNotFound, "import %s does not exist or has expired", id)
}

// storeUpload writes the row first, so that the cleanup finds every file.
func (s *Service) storeUpload(ctx context.Context, row *importRow, content []byte) error {
	if err := s.db.Write(ctx, func(tx *gorm.DB) error { return tx.Create(row).Error }); err != nil {
		return err
	}
	if _, err := disk.WriteFile(filepath.Join(s.directoryPath, row.ID), bytes.NewReader(content)); err != nil {
		return err
	}
	return s.deleteUploads(ctx, "id IN (SELECT id FROM imports WHERE user_id = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?)",
		row.UserID, maxUploadsPerUser)
}

// readUpload reports a missing file as an expired import. A backup holds no uploads.
func (s *Service) readUpload(id string) ([]byte, error) {
	content, err := os.ReadFile(filepath.Join(s.directoryPath, id))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, newNotFoundError(id)
	}
	return content, err
}

// DeleteExpired removes the uploads that are older than a week.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.deleteUploads(ctx, "created_at < ?", instant.Format(s.clock.Now().Add(-retentionPeriod)))
}

func (s *Service) deleteUploads(ctx context.Context, condition string, args ...any) error {
	var ids []string
	err := s.db.Read(ctx, func(tx *gorm.DB) error {
		return tx.Model(&importRow{}).Where(condition, args...).Pluck("id", &ids).Error
	})
	if err != nil {
		return err
	}
	for _, id := range ids {
		if err := os.RemoveAll(filepath.Join(s.directoryPath, id)); err != nil {
			return err
		}
		if err := s.db.Write(ctx, func(tx *gorm.DB) error { return tx.Exec("DELETE FROM imports WHERE id = ?", id).Error }); err != nil {
			return err
		}
	}
	return nil
}
