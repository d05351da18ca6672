package export

import (
	"errors"
	"io"
	"os"

	"holdfast/server/internal/files"
)

// temporaryFile is removed by Close, or else by the next start of the server.
type temporaryFile struct {
	*os.File
	byteCount int64
}

// writeTemporaryFile returns the content of write, ready to be read from its start.
func writeTemporaryFile(dataDir string, write func(io.Writer) error) (*temporaryFile, error) {
	handle, err := os.CreateTemp(files.GetStagingDir(dataDir), "export-")
	if err != nil {
		return nil, err
	}
	file := &temporaryFile{File: handle}
	if err := file.fill(write); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return file, nil
}

func (f *temporaryFile) fill(write func(io.Writer) error) (err error) {
	if err = write(f); err != nil {
		return err
	}
	if f.byteCount, err = f.Seek(0, io.SeekCurrent); err != nil {
		return err
	}
	_, err = f.Seek(0, io.SeekStart)
	return err
}

// Close implements io.Closer.
func (f *temporaryFile) Close() error {
	return errors.Join(f.File.Close(), os.Remove(f.Name()))
}
