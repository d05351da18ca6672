package spreadsheet

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"holdfast/server/internal/apperror"
)

// xmlValuePattern matches an attribute's value or an element's text, with its delimiters.
var xmlValuePattern = regexp.MustCompile(`"[^"<>]*"|>[^<>]+<`)

var fuzzedPartNames = []string{
	"xl/worksheets/sheet1.xml", "xl/sharedStrings.xml", "xl/styles.xml", "xl/workbook.xml", "xl/_rels/workbook.xml.rels",
}

func requireTableOrClientError(t *testing.T, content []byte) {
	table, err := Read(content, Options{IsKnownHeader: func(text string) bool { return text == "Serial" }})
	if err != nil {
		require.IsType(t, &apperror.Error{}, err)
		return
	}
	require.True(t, slices.IsSortedFunc(table.Rows, func(first, second Row) int { return first.Line - second.Line }))
}

func FuzzReadCSVGivesOrderedRowsOrAClientError(f *testing.F) {
	for _, seed := range []string{"Serial,Model\n1,Oval", "Serial;Model\r\"1;5\" hook\r2;\"", "\xff\xfeS\x00\n\x001", "Serial\n\"a\nb\" ,c\n\x00"} {
		f.Add([]byte(seed))
	}
	f.Fuzz(requireTableOrClientError)
}

// FuzzReadXLSXGivesOrderedRowsOrAClientError replaces one value in the XML of a valid workbook.
func FuzzReadXLSXGivesOrderedRowsOrAClientError(f *testing.F) {
	const sheetValueCount = 60
	for valueIndex := range uint(sheetValueCount) {
		f.Add(uint(0), valueIndex, "-1")
	}
	archive := buildValidArchive(f)
	f.Fuzz(func(t *testing.T, partIndex, valueIndex uint, value string) {
		partName := fuzzedPartNames[partIndex%uint(len(fuzzedPartNames))]
		requireTableOrClientError(t, replaceValue(t, archive, partName, valueIndex, value))
	})
}

func buildValidArchive(t testing.TB) *zip.Reader {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", &[]any{"Serial", "Date", "Result"}))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A2", &[]any{1234567890123456789, time.Date(2021, 4, 15, 0, 0, 0, 0, time.UTC), "Fail"}))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A3", &[]any{2}))
	require.NoError(t, workbook.MergeCell("Sheet1", "C2", "C3"))
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	archive, err := openArchive(buffer.Bytes())
	require.NoError(t, err)
	return archive
}

func replaceValue(t *testing.T, archive *zip.Reader, partName string, valueIndex uint, value string) []byte {
	var result bytes.Buffer
	writer := zip.NewWriter(&result)
	for _, file := range archive.File {
		if file.Name != partName {
			require.NoError(t, writer.Copy(file))
		}
	}
	part, err := fs.ReadFile(archive, partName)
	require.NoError(t, err)
	matches := xmlValuePattern.FindAllIndex(part, -1)
	match := matches[valueIndex%uint(len(matches))]
	partWriter, err := writer.CreateHeader(&zip.FileHeader{Name: partName})
	require.NoError(t, err)
	_, err = partWriter.Write(slices.Concat(part[:match[0]+1], []byte(value), part[match[1]-1:]))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return result.Bytes()
}
