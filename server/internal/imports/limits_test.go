package imports_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"holdfast/server/api"
)

// rewriteSheet returns a workbook whose first sheet has been passed through edit.
func rewriteSheet(t *testing.T, edit func(sheetXML []byte) []byte) []byte {
	content := buildWorkbook(t, [][]any{{"Serial", "Make"}, {"1", "K"}, {"2", "K"}}, nil)
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	var result bytes.Buffer
	writer := zip.NewWriter(&result)
	for _, file := range archive.File {
		part, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		if file.Name == "xl/worksheets/sheet1.xml" {
			part = edit(part)
		}
		partWriter, err := writer.Create(file.Name)
		require.NoError(t, err)
		_, err = partWriter.Write(part)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return result.Bytes()
}

func TestUnusableFileIsRefusedWithItsCause(t *testing.T) {
	f := startFixture(t)
	longText := strings.Repeat("a", 30_000)

	for name, testCase := range map[string]struct {
		content      []byte
		expectedCode api.ErrorCode
	}{
		"empty":         {nil, api.ErrorCodeEmptySpreadsheet},
		"header only":   {joinLines(requiredHeaders), api.ErrorCodeEmptySpreadsheet},
		"50,001 rows":   {buildRegister(50_001), api.ErrorCodeTooManyRows},
		"300 columns":   {joinLines(strings.Repeat("a,", 300), "1"), api.ErrorCodeSpreadsheetTooLarge},
		"binary":        {[]byte("\x89PNG\x00\x00\x00\x0dIHDR"), api.ErrorCodeUnreadableSpreadsheet},
		"encrypted":     {[]byte("\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1"), api.ErrorCodeProtectedSpreadsheet},
		"truncated zip": {[]byte("PK\x03\x04rest"), api.ErrorCodeUnreadableSpreadsheet},
		"malformed sheet": {rewriteSheet(t, func(sheetXML []byte) []byte {
			return sheetXML[:bytes.Index(sheetXML, []byte(`<row r="3"`))]
		}), api.ErrorCodeUnreadableSpreadsheet},
		"blank cell in column XFD": {buildWorkbook(t, [][]any{{"Serial"}, {"1"}}, func(workbook *excelize.File) {
			require.NoError(t, workbook.SetCellStr("Sheet1", "XFD2", " "))
		}), api.ErrorCodeSpreadsheetTooLarge},
		"120 MB of shared text": {
			buildWorkbook(t, slices.Concat([][]any{{"Serial", "Notes"}}, slices.Repeat([][]any{{"1", longText}}, 4000)), nil),
			api.ErrorCodeSpreadsheetTooLarge,
		},
		"120 MB of merged text": {
			buildWorkbook(t, slices.Concat([][]any{{"Serial", "Notes"}, {"1", longText}}, slices.Repeat([][]any{{"1"}}, 4000)),
				func(workbook *excelize.File) { require.NoError(t, workbook.MergeCell("Sheet1", "B2", "B4002")) }),
			api.ErrorCodeSpreadsheetTooLarge,
		},
		"101 MB unzipped": {rewriteSheet(t, func([]byte) []byte { return make([]byte, 101<<20) }), api.ErrorCodeSpreadsheetTooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			f.Server.RequireNoWrite(t, func() {
				f.WithTest(t).UploadImport(api.ImportKindItems, testCase.content, nil).RequireError(http.StatusUnprocessableEntity, testCase.expectedCode)
			})
		})
	}
}

func TestFileOver20MBIsRefused(t *testing.T) {
	f := startFixture(t)

	f.UploadImport(api.ImportKindItems, make([]byte, 20<<20+1), nil).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeFileTooLarge)
}

func TestFileOf50000RowsIsAccepted(t *testing.T) {
	f := startFixture(t)

	assert.Equal(t, 50_000, f.PreviewImport(api.ImportKindItems, buildRegister(50_000), nil).RowCount)
}

func TestCommitOnAFullDiskStoresNothing(t *testing.T) {
	f := startFixture(t)
	id := f.previewItems(buildRegister(500), nil).ID
	f.Server.FillDatabase()

	f.Server.RequireNoWrite(t, func() {
		f.Post("/imports/"+id+"/commit", nil).RequireError(http.StatusInsufficientStorage, api.ErrorCodeStorageFull)
	})
}
