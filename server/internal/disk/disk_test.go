package disk_test

import (
	"io"
	"path/filepath"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/internal/disk"
)

func TestWriteFileLeavesNoFileWhenCopyingFails(t *testing.T) {
	path := filepath.Join(t.TempDir(), "file")

	_, err := disk.WriteFile(path, io.MultiReader(strings.NewReader("prefix"), iotest.ErrReader(assert.AnError)))

	require.ErrorIs(t, err, assert.AnError)
	assert.NoFileExists(t, path)
}
