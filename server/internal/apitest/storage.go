package apitest

import (
	"io/fs"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"holdfast/server/internal/database"
)

type storageSnapshot struct {
	RowsByTable map[string][]map[string]any
	FilePaths   []string
}

// RequireNoWrite fails t if action changes any table or stored file.
func (s *Server) RequireNoWrite(t testing.TB, action func()) {
	t.Helper()
	before := s.takeSnapshot(t)
	action()
	require.Equal(t, before, s.takeSnapshot(t), "stored data changed")
}

// Exec runs one statement on the writer connection.
func (s *Server) Exec(statement string, args ...any) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Write(s.t.Context(), func(tx *gorm.DB) error { return tx.Exec(statement, args...).Error }))
}

// Query scans the result of query into a value, a struct or a slice of either.
func Query[Result any](s *Server, query string, args ...any) Result {
	s.t.Helper()
	var result Result
	require.NoError(s.t, s.DB.Read(s.t.Context(), func(tx *gorm.DB) error { return tx.Raw(query, args...).Scan(&result).Error }))
	return result
}

// FillDatabase makes the database behave as on a full disk: it may not grow past its present size.
func (s *Server) FillDatabase() {
	s.t.Helper()
	s.Exec("PRAGMA max_page_count = 1")
}

func (s *Server) takeSnapshot(t testing.TB) storageSnapshot {
	t.Helper()
	snapshot := storageSnapshot{RowsByTable: map[string][]map[string]any{}}
	for _, table := range Query[[]string](s, "SELECT name FROM sqlite_schema WHERE type = 'table'") {
		snapshot.RowsByTable[table] = Query[[]map[string]any](s, "SELECT * FROM "+table)
	}
	require.NoError(t, filepath.WalkDir(s.DataDir, func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() && !strings.HasPrefix(entry.Name(), database.FileName) {
			snapshot.FilePaths = append(snapshot.FilePaths, path)
		}
		return err
	}))
	return snapshot
}
