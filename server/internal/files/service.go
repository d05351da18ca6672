// Package files stores immutable uploads on disk and decides who may read them.
package files

import (
	"context"
	"errors"
	"io"
	"net/http"
	"os"
	"slices"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/database"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/policy"
)

const (
	// MaxByteCount is the size limit of one file.
	MaxByteCount   = 20 << 20
	sniffByteCount = 512
)

var allowedContentTypes = []string{"image/jpeg", "image/png", "application/pdf"}

// Service uploads and opens files.
type Service struct {
	db                    *database.DB
	clock                 clockwork.Clock
	dataDir               string
	companyQuotaByteCount int64
}

type upload struct {
	userID, companyID, fileID string
	content                   *io.SectionReader
}

// NewService prepares the file directories in dataDir.
func NewService(db *database.DB, clock clockwork.Clock, dataDir string, companyQuotaMB int64) (*Service, error) {
	service := &Service{db: db, clock: clock, dataDir: dataDir, companyQuotaByteCount: companyQuotaMB << 20}
	return service, PrepareDirectories(dataDir)
}

// uploadFile returns after the content and its row are on disk. A repeat keeps the first content.
func (s *Service) uploadFile(ctx context.Context, input upload) error {
	var isStored bool
	err := s.db.Read(ctx, func(tx *gorm.DB) (err error) {
		isStored, err = s.authorizeUpload(tx, input)
		return err
	})
	if err != nil || isStored {
		return err
	}
	contentType, err := checkContent(input.content)
	if err != nil {
		return err
	}
	// Copying happens outside the transaction, so that it does not hold the only writer.
	staged, err := stageFile(s.dataDir, input.content)
	if err != nil {
		return err
	}
	defer staged.discard()

	return s.db.Write(ctx, func(tx *gorm.DB) error {
		if isStored, err := s.authorizeUpload(tx, input); err != nil || isStored {
			return err
		}
		err := tx.Create(&fileRow{
			ID: input.fileID, CompanyID: input.companyID, UploadedBy: input.userID, ContentType: contentType,
			ByteCount: staged.byteCount, SHA256: staged.sha256, CreatedAt: instant.Format(s.clock.Now()),
		}).Error
		if err != nil {
			return err
		}
		return staged.publish(s.dataDir, input.fileID)
	})
}

func (s *Service) authorizeUpload(tx *gorm.DB, input upload) (isStored bool, err error) {
	actor, err := policy.LoadActor(tx, input.userID, input.companyID)
	if err != nil {
		return false, err
	}
	existing, err := findFile(tx, input.fileID)
	if err != nil {
		return false, err
	}
	if existing != nil {
		if existing.CompanyID != input.companyID {
			return false, newForbiddenError()
		}
		return true, requireAccess(canReadFile(tx, actor, input.fileID))
	}
	if err := requireAccess(canUploadFile(tx, actor, input.fileID)); err != nil {
		return false, err
	}
	usedByteCount, err := sumCompanyByteCount(tx, input.companyID)
	if err == nil && usedByteCount+input.content.Size() > s.companyQuotaByteCount {
		return false, apperror.New(apperror.StorageFull, api.ErrorCodeStorageFull,
			"the company's files would exceed the quota of %d bytes", s.companyQuotaByteCount)
	}
	return false, err
}

// openFile returns the file's content, which the caller closes.
func (s *Service) openFile(ctx context.Context, userID, fileID string) (*os.File, *fileRow, error) {
	var row *fileRow
	err := s.db.Read(ctx, func(tx *gorm.DB) (err error) {
		if row, err = findFile(tx, fileID); err != nil {
			return err
		}
		if row == nil {
			return apperror.New(apperror.NotFound, api.ErrorCodeNotFound, "file %s has not been uploaded", fileID)
		}
		actor, err := policy.LoadActor(tx, userID, row.CompanyID)
		if err != nil {
			return err
		}
		return requireAccess(canReadFile(tx, actor, fileID))
	})
	if err != nil {
		return nil, nil, err
	}
	content, err := os.Open(GetPath(s.dataDir, fileID))
	return content, row, err
}

// checkContent returns the content type that the first bytes indicate. The client's claim is ignored.
func checkContent(content *io.SectionReader) (string, error) {
	prefix := make([]byte, sniffByteCount)
	byteCount, err := content.ReadAt(prefix, 0)
	if err != nil && !errors.Is(err, io.EOF) {
		return "", err
	}
	contentType := http.DetectContentType(prefix[:byteCount])
	if !slices.Contains(allowedContentTypes, contentType) {
		return "", apperror.New(apperror.UnsupportedMedia, api.ErrorCodeUnsupportedFileType,
			"file must be JPEG, PNG or PDF, got %s", contentType).WithField("file", api.FieldErrorCodeInvalid)
	}
	return contentType, nil
}

func requireAccess(isAllowed bool, err error) error {
	if err == nil && !isAllowed {
		return newForbiddenError()
	}
	return err
}

func newForbiddenError() error {
	return apperror.New(apperror.Forbidden, api.ErrorCodeForbidden, "caller has no access to this file")
}

func newFileTooLargeError() error {
	return apperror.New(apperror.TooLarge, api.ErrorCodeFileTooLarge, "file must have at most %d bytes", MaxByteCount).
		WithField("file", api.FieldErrorCodeTooLong)
}
