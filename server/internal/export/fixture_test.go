package export_test

import (
	"archive/zip"
	"bytes"
	"encoding/csv"
	"io/fs"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"holdfast/server/internal/apitest"
)

type object = apitest.Object

// row holds the cells of a row by header.
type row = map[string]string

// requestTable takes a query string such as "format=csv&language=en".
func requestTable(device *apitest.Device, kind, query string) *apitest.Response {
	return device.Get("/exports/tables/" + kind + "?companyId=" + device.CompanyID + "&" + query)
}

// exportRows returns an English XLSX export. filter is a query string, and may be empty.
func exportRows(t *testing.T, device *apitest.Device, kind, filter string) []row {
	return readSheet(t, requestTable(device, kind, "format=xlsx&language=en&"+filter).RequireStatus(http.StatusOK).Body, 0)
}

func openWorkbook(t *testing.T, content []byte) *excelize.File {
	workbook, err := excelize.OpenReader(bytes.NewReader(content))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, workbook.Close()) })
	return workbook
}

func readSheet(t *testing.T, content []byte, sheetIndex int) []row {
	workbook := openWorkbook(t, content)
	lines, err := workbook.GetRows(workbook.GetSheetName(sheetIndex))
	require.NoError(t, err)
	return toRows(lines)
}

func readCSV(t *testing.T, content []byte, separator rune) []row {
	text, hasByteOrderMark := bytes.CutPrefix(content, []byte("\uFEFF"))
	require.True(t, hasByteOrderMark)
	reader := csv.NewReader(bytes.NewReader(text))
	reader.Comma = separator
	lines, err := reader.ReadAll()
	require.NoError(t, err)
	return toRows(lines)
}

// toRows leaves out empty cells.
func toRows(lines [][]string) []row {
	var rows []row
	for _, line := range lines[1:] {
		cells := row{}
		for index, text := range line {
			if text == "" {
				continue
			}
			header := ""
			if index < len(lines[0]) {
				header = lines[0][index]
			}
			cells[header] = text
		}
		rows = append(rows, cells)
	}
	return rows
}

func listColumn(rows []row, header string) []string {
	var texts []string
	for _, cells := range rows {
		texts = append(texts, cells[header])
	}
	return texts
}

// exportAuditPack returns the content of each file by its path.
func exportAuditPack(t *testing.T, device *apitest.Device, filter string) map[string][]byte {
	content := device.Get("/exports/audit-pack?language=en&companyId=" + device.CompanyID + "&" + filter).RequireStatus(http.StatusOK).Body
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	contentsByPath := map[string][]byte{}
	for _, entry := range archive.File {
		contentsByPath[entry.Name], err = fs.ReadFile(archive, entry.Name)
		require.NoError(t, err)
	}
	return contentsByPath
}
