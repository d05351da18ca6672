package main

import (
	"io"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/internal/apitest"
	"holdfast/server/internal/database"
)

func TestUnknownCommandReturnsTheUsage(t *testing.T) {
	for _, args := range [][]string{nil, {"start"}, {"backup"}, {"serve", "now"}} {
		assert.EqualError(t, runCommand(t.Context(), args, map[string]string{}, io.Discard), usage)
	}
}

func TestServeRefusesToStartWithoutASecret(t *testing.T) {
	assert.ErrorContains(t, runCommand(t.Context(), []string{"serve"}, map[string]string{}, io.Discard), "HOLDFAST_JWT_SECRET")
}

func TestBackupPrintsAPathThatRestoreAccepts(t *testing.T) {
	server, restoredDir := apitest.Start(t), t.TempDir()
	var backupOutput, restoreOutput strings.Builder

	require.NoError(t, runCommand(t.Context(), []string{"backup", t.TempDir()},
		map[string]string{"HOLDFAST_DATA_DIR": server.DataDir}, &backupOutput))
	require.NoError(t, runCommand(t.Context(), []string{"restore", strings.TrimSpace(backupOutput.String())},
		map[string]string{"HOLDFAST_DATA_DIR": restoredDir}, &restoreOutput))

	assert.FileExists(t, filepath.Join(restoredDir, database.FileName))
	assert.Contains(t, restoreOutput.String(), "must be redone")
}
