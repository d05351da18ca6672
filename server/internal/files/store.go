package files

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"io"
	"os"
	"path/filepath"

	"holdfast/server/internal/disk"
)

const (
	filesDirName      = "files"
	stagingDirName    = "uploads"
	shardSuffixLength = 2
)

// GetPath returns where the file with this UUID lives under dataDir. The directory is named after the last
// characters, which are random in every UUID version.
func GetPath(dataDir, fileID string) string {
	return filepath.Join(dataDir, filesDirName, fileID[len(fileID)-shardSuffixLength:], fileID)
}

// GetStagingDir returns the directory for temporary files, which every start of the server empties.
func GetStagingDir(dataDir string) string {
	return filepath.Join(dataDir, stagingDirName)
}

// stagedFile is an upload that is on disk but not yet visible under its id.
type stagedFile struct {
	path      string
	byteCount int64
	sha256    string
}

// PrepareDirectories creates the file directories in dataDir, and removes the uploads that a crash interrupted.
func PrepareDirectories(dataDir string) error {
	path := GetStagingDir(dataDir)
	if err := os.RemoveAll(path); err != nil {
		return err
	}
	return errors.Join(disk.CreateDirectory(path), disk.CreateDirectory(filepath.Join(dataDir, filesDirName)))
}

func stageFile(dataDir string, content io.Reader) (stagedFile, error) {
	path := filepath.Join(GetStagingDir(dataDir), rand.Text())
	hash := sha256.New()
	byteCount, err := disk.WriteFile(path, io.TeeReader(content, hash))
	return stagedFile{path: path, byteCount: byteCount, sha256: hex.EncodeToString(hash.Sum(nil))}, err
}

func (f stagedFile) publish(dataDir, fileID string) error {
	path := GetPath(dataDir, fileID)
	if err := disk.CreateDirectory(filepath.Dir(path)); err != nil {
		return err
	}
	return disk.Rename(f.path, path)
}

// discard removes the file unless it was published. The next start removes it if this fails.
func (f stagedFile) discard() {
	_ = os.Remove(f.path)
}
