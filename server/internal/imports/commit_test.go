package imports_test

import (
	"bytes"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

func TestInterruptedCommitResumesAfterARestart(t *testing.T) {
	f := startFixture(t)
	id := f.previewItems(buildRegister(1200), nil).ID
	f.Server.Exec("CREATE TRIGGER fail_insert BEFORE INSERT ON items WHEN NEW.serial = 'S-1100' BEGIN SELECT RAISE(ABORT, 'failure'); END")
	f.Post("/imports/"+id+"/commit", nil).RequireStatus(http.StatusInternalServerError)
	assert.Equal(t, 1000, apitest.Decode[api.ImportProgress](f.Get("/imports/"+id), http.StatusOK).ProcessedRowCount)
	f.Server.Exec("DROP TRIGGER fail_insert")
	f.Server.Restart()

	progress := f.CommitImport(id)

	assert.Equal(t, api.ImportCounts{NewCount: 1200}, progress.Counts)
	assert.Equal(t, 1200, f.countRows("items"))
}

func TestConcurrentCommitsStoreEachRecordOnce(t *testing.T) {
	f := startFixture(t)
	content := bytes.ReplaceAll(buildRegister(2100), []byte("2020\n"), []byte("2020,Roofs\n"))
	id := f.previewItems(bytes.Replace(content, []byte("DOM"), []byte("DOM,Unit"), 1), nil).ID

	var commits sync.WaitGroup
	for range 2 {
		commits.Go(func() { assert.Equal(t, api.ImportCounts{NewCount: 2100}, f.CommitImport(id).Counts) })
	}
	commits.Wait()

	assert.Equal(t, 1, apitest.Query[int](f.Server, "SELECT count(*) FROM units WHERE name = 'Roofs'"))
}

func TestCommitSeesChangesMadeAfterThePreview(t *testing.T) {
	f := startFixture(t)
	id := f.previewItems(buildRegister(2), nil).ID
	f.CreateItem(object{"manufacturer": "Kestrel", "model": "Oval", "serial": "S-0"})
	f.Create("recall.create", object{"manufacturer": "Kestrel", "model": "Oval"})

	assert.Equal(t, api.ImportCounts{NewCount: 1, OutOfServiceCount: 1, ExistingCount: 1}, f.CommitImport(id).Counts)
}

func TestReplacedOptionsApplyToTheStoredFile(t *testing.T) {
	f := startFixture(t)
	id := f.previewItems(ambiguousRegister, nil).ID

	f.Patch("/imports/"+id, f.buildOptions(object{"dateOrder": "dayFirst"})).RequireStatus(http.StatusOK)
	f.CommitImport(id)

	assert.Equal(t, "2026-06-11", *f.findItem("M-1").PriorInspectedOn)
}

func TestColumnMappingOutsideTheFileIsRefused(t *testing.T) {
	f := startFixture(t)

	fields := f.UploadImport(api.ImportKindItems, buildRegister(1), object{"columnMapping": object{"serial": 4}}).
		RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)

	assert.Contains(t, fields, "columnMapping")
}

// editDownload fills cells of the workbook at path, and returns its rows as downloaded and the edited file.
func editDownload(f *fixture, path string, valuesByCell map[string]string) ([][]string, []byte) {
	workbook, err := excelize.OpenReader(bytes.NewReader(f.Get(path).RequireStatus(http.StatusOK).Body))
	require.NoError(f.t, err)
	rows, err := workbook.GetRows("Sheet1")
	require.NoError(f.t, err)
	for cell, value := range valuesByCell {
		require.NoError(f.t, workbook.SetCellStr("Sheet1", cell, value))
	}
	buffer, err := workbook.WriteToBuffer()
	require.NoError(f.t, err)
	return rows, buffer.Bytes()
}

func TestEveryTemplateColumnIsMatched(t *testing.T) {
	f := startFixture(t)

	for _, kind := range []api.ImportKind{api.ImportKindItems, api.ImportKindWorkers} {
		for _, language := range []string{"en", "it"} {
			_, content := editDownload(f, "/import-template?kind="+string(kind)+"&language="+language, map[string]string{"A2": "1"})

			preview := f.PreviewImport(kind, content, nil)

			assert.True(t, preview.IsReady)
			for _, column := range preview.Columns {
				assert.NotNil(t, column.Field, column.Header)
			}
		}
	}
}

func TestUploadIsDeletedAfterAWeek(t *testing.T) {
	f := startFixture(t)
	id := f.previewItems(buildRegister(1), nil).ID
	f.Server.Clock.Advance(8 * 24 * time.Hour)

	require.NoError(t, f.Server.RunJob("import-cleanup"))

	f.Get("/imports/"+id).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.NoFileExists(t, filepath.Join(f.Server.DataDir, "imports", id))
}

func TestUserKeepsTheirTenLatestUploads(t *testing.T) {
	f := startFixture(t)

	for range 11 {
		f.previewItems(buildRegister(1), nil)
	}

	uploads, err := os.ReadDir(filepath.Join(f.Server.DataDir, "imports"))
	require.NoError(t, err)
	assert.Len(t, uploads, 10)
}
