package files

import (
	"errors"
	"io/fs"
	"os"

	"gorm.io/gorm"
)

// ErrDamaged means that a stored file is missing or does not match its checksum.
var ErrDamaged = errors.New("file is missing or does not match its checksum")

// Checksum identifies the content of a stored file.
type Checksum struct {
	ID     string
	SHA256 string `gorm:"column:sha256"`
}

// ListChecksums returns every stored file.
func ListChecksums(tx *gorm.DB) ([]Checksum, error) {
	var checksums []Checksum
	err := tx.Model(&fileRow{}).Find(&checksums).Error
	return checksums, err
}

// Copy copies one file between data directories, and verifies it. destinationDir must have been prepared.
func Copy(sourceDir, destinationDir string, checksum Checksum) error {
	source, err := os.Open(GetPath(sourceDir, checksum.ID))
	if errors.Is(err, fs.ErrNotExist) {
		return ErrDamaged
	}
	if err != nil {
		return err
	}
	defer source.Close()
	staged, err := stageFile(destinationDir, source)
	if err != nil {
		return err
	}
	defer staged.discard()
	if staged.sha256 != checksum.SHA256 {
		return ErrDamaged
	}
	return staged.publish(destinationDir, checksum.ID)
}

// Forget deletes the row of a file whose content is lost, so that a phone can upload it again.
func Forget(tx *gorm.DB, fileID string) error {
	return tx.Exec("DELETE FROM files WHERE id = ?", fileID).Error
}
