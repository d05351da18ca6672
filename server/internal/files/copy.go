package files

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"gorm.io/gorm"

	"holdfast/server/internal/disk"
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

// HardLink is Copy without using more space. It fails unless both directories are on one file system that has links.
func HardLink(sourceDir, destinationDir string, checksum Checksum) error {
	if err := WriteVerified(io.Discard, sourceDir, checksum); err != nil {
		return err
	}
	path := GetPath(destinationDir, checksum.ID)
	if err := disk.CreateDirectory(filepath.Dir(path)); err != nil {
		return err
	}
	if err := os.Link(GetPath(sourceDir, checksum.ID), path); err != nil {
		return err
	}
	return disk.Sync(filepath.Dir(path))
}

// WriteVerified writes a stored file to output. With ErrDamaged, output has already received the damaged content.
func WriteVerified(output io.Writer, dataDir string, checksum Checksum) error {
	content, err := os.Open(GetPath(dataDir, checksum.ID))
	if err != nil {
		return err
	}
	defer content.Close()
	hash := sha256.New()
	if _, err := io.Copy(output, io.TeeReader(content, hash)); err != nil {
		return err
	}
	if hex.EncodeToString(hash.Sum(nil)) != checksum.SHA256 {
		return fmt.Errorf("file %s: %w", checksum.ID, ErrDamaged)
	}
	return nil
}

// DeleteRow deletes the row of a file whose content is lost, so that a phone can upload it again.
func DeleteRow(tx *gorm.DB, fileID string) error {
	return tx.Exec("DELETE FROM files WHERE id = ?", fileID).Error
}
