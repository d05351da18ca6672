package files

import (
	"gorm.io/gorm"

	"holdfast/server/internal/database"
)

type fileRow struct {
	ID          string
	CompanyID   string
	UploadedBy  string
	ContentType string
	ByteCount   int64
	SHA256      string `gorm:"column:sha256"`
	CreatedAt   string `gorm:"autoCreateTime:false"`
}

func (fileRow) TableName() string { return "files" }

func findFile(tx *gorm.DB, fileID string) (*fileRow, error) {
	return database.FindOne[fileRow](tx.Where("id = ?", fileID))
}

func sumCompanyByteCount(tx *gorm.DB, companyID string) (int64, error) {
	var byteCount int64
	err := tx.Raw("SELECT coalesce(sum(byte_count), 0) FROM files WHERE company_id = ?", companyID).Row().Scan(&byteCount)
	return byteCount, err
}
