// Package imports creates items and workers from an uploaded spreadsheet. docs/import-export.md describes the rules.
package imports

import (
	"context"
	"errors"
	"path/filepath"
	"reflect"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/database"
	"holdfast/server/internal/disk"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/spreadsheet"
)

// maxConcurrentFileCount bounds the memory that parsed files take.
const maxConcurrentFileCount = 2

// Service previews and commits imports.
type Service struct {
	db            *database.DB
	clock         clockwork.Clock
	directoryPath string
	fileSemaphore chan struct{}
}

// NewService keeps uploads in a directory inside dataDir.
func NewService(db *database.DB, clock clockwork.Clock, dataDir string) (*Service, error) {
	service := &Service{db, clock, filepath.Join(dataDir, directoryName), make(chan struct{}, maxConcurrentFileCount)}
	return service, disk.CreateDirectory(service.directoryPath)
}

// createImport stores the upload only if it can be read.
func (s *Service) createImport(ctx context.Context, row *importRow, readContent func() ([]byte, error)) (api.ImportPreview, error) {
	err := s.db.Read(ctx, func(tx *gorm.DB) error { return requirePermission(tx, row.UserID, row.CompanyID, row.Kind) })
	if err != nil {
		return api.ImportPreview{}, err
	}
	defer s.acquireFileSlot()()
	content, err := readContent()
	if err != nil {
		return api.ImportPreview{}, err
	}
	row.ID, row.CreatedAt = uuid.NewString(), instant.Format(s.clock.Now())
	preview, err := s.previewContent(ctx, row, content)
	if err != nil {
		return preview, err
	}
	row.RowCount = preview.RowCount
	return preview, s.storeUpload(ctx, row, content)
}

// replaceOptions resets the progress. Rows that an earlier commit stored then count as existing.
func (s *Service) replaceOptions(ctx context.Context, userID, id string, options api.ImportOptions) (api.ImportPreview, error) {
	row, err := s.getImport(ctx, userID, id)
	if err != nil {
		return api.ImportPreview{}, err
	}
	defer s.acquireFileSlot()()
	content, err := s.readUpload(id)
	if err != nil {
		return api.ImportPreview{}, err
	}
	row.Options = options
	preview, err := s.previewContent(ctx, row, content)
	if err != nil {
		return preview, err
	}
	row.RowCount, row.ProcessedRowCount, row.Counts = preview.RowCount, 0, api.ImportCounts{}
	return preview, s.db.Write(ctx, func(tx *gorm.DB) error { return updateImport(tx, row) })
}

func (s *Service) previewContent(ctx context.Context, row *importRow, content []byte) (preview api.ImportPreview, err error) {
	source, err := parseSource(content, row.Kind, row.Options)
	if err != nil {
		return preview, err
	}
	err = s.runReadOnly(ctx, row, func(op *operation.Operation) error {
		preview, err = buildPreview(op, source)
		return err
	})
	preview.ID = row.ID
	return preview, err
}

// commitImport stores the remaining rows in several transactions, each with the progress.
func (s *Service) commitImport(ctx context.Context, userID, id string) (api.ImportProgress, error) {
	row, err := s.getImport(ctx, userID, id)
	if err != nil {
		return api.ImportProgress{}, err
	}
	if row.isCommitted() {
		return row.getProgress(), nil
	}
	defer s.acquireFileSlot()()
	source, err := s.loadReadySource(row)
	if err != nil {
		return api.ImportProgress{}, err
	}
	var p *planner
	err = s.runReadOnly(ctx, row, func(op *operation.Operation) error {
		p, err = loadPlanner(op, source)
		return err
	})
	if err != nil {
		return api.ImportProgress{}, err
	}
	for {
		err = s.db.Write(ctx, func(tx *gorm.DB) (err error) {
			// Another request may have stored rows, or replaced the options, since the last transaction.
			if row, err = loadImport(tx, userID, id); err != nil {
				return err
			}
			return operation.Run(tx, userID, row.CompanyID, s.clock.Now(), func(op *operation.Operation) error { return commitRows(op, p, row) })
		})
		switch {
		case errors.Is(err, errUnsafeRowSkipped):
			continue
		case err != nil:
			return api.ImportProgress{}, err
		case row.isCommitted():
			return row.getProgress(), nil
		}
	}
}

func commitRows(op *operation.Operation, p *planner, row *importRow) error {
	if !reflect.DeepEqual(row.Options, p.source.options) {
		return apperror.New(apperror.Conflict, api.ErrorCodeVersionConflict, "options of import %s changed during its commit", row.ID)
	}
	if err := p.attachOperation(op); err != nil {
		return err
	}
	if err := p.storeTransactionRows(row); err != nil {
		return err
	}
	return updateImport(op.Tx, row)
}

func (s *Service) buildFailedRowsWorkbook(ctx context.Context, userID, id string) ([]byte, error) {
	row, err := s.getImport(ctx, userID, id)
	if err != nil {
		return nil, err
	}
	defer s.acquireFileSlot()()
	source, err := s.loadReadySource(row)
	if err != nil {
		return nil, err
	}
	var failedRows [][]string
	err = s.runReadOnly(ctx, row, func(op *operation.Operation) error {
		failedRows, err = listFailedRows(op, source, row.isCommitted())
		return err
	})
	if err != nil {
		return nil, err
	}
	return spreadsheet.WriteTextWorkbook(source.listFailedRowHeaders(), failedRows)
}

func (s *Service) getImport(ctx context.Context, userID, id string) (row *importRow, err error) {
	err = s.db.Read(ctx, func(tx *gorm.DB) error {
		row, err = loadImport(tx, userID, id)
		return err
	})
	return row, err
}

func (s *Service) loadReadySource(row *importRow) (*source, error) {
	content, err := s.readUpload(row.ID)
	if err != nil {
		return nil, err
	}
	source, err := parseSource(content, row.Kind, row.Options)
	if err == nil && !source.isReady() {
		return nil, apperror.NewInvalidField("options", api.FieldErrorCodeRequired, "options must answer the questions of the preview")
	}
	return source, err
}

func (s *Service) runReadOnly(ctx context.Context, row *importRow, work func(*operation.Operation) error) error {
	return s.db.Read(ctx, func(tx *gorm.DB) error { return operation.Run(tx, row.UserID, row.CompanyID, s.clock.Now(), work) })
}

func (s *Service) acquireFileSlot() (release func()) {
	s.fileSemaphore <- struct{}{}
	return func() { <-s.fileSemaphore }
}
