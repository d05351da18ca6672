package spreadsheet

import (
	"archive/zip"
	"bytes"
	"math"
	"slices"

	"github.com/xuri/excelize/v2"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
)

const maxUnzippedByteCount = 100 << 20

func readXLSX(content []byte, options Options) (*Table, error) {
	archive, err := openArchive(content)
	if err != nil {
		return nil, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: maxUnzippedByteCount, ShortDatePattern: "yyyy-mm-dd"})
	if err != nil {
		return nil, newUnreadableError(err)
	}
	defer workbook.Close()
	properties, err := workbook.GetWorkbookProps()
	if err != nil {
		return nil, newUnreadableError(err)
	}
	table := &Table{SheetNames: listVisibleSheets(workbook), Uses1904Dates: properties.Date1904 != nil && *properties.Date1904}
	if table.SheetName, err = selectSheet(workbook, table.SheetNames, options); err != nil {
		return nil, err
	}
	if table.Rows, err = readSheetRows(workbook, table.SheetName, math.MaxInt); err != nil {
		return nil, err
	}
	scan, err := scanSheet(archive, table.SheetName)
	if err != nil {
		return nil, newUnreadableError(err)
	}
	markRoundedCells(table.Rows, scan.roundedCellNames)
	return table, fillMergedCells(table.Rows, scan.mergedRanges)
}

// openArchive checks the declared sizes, which archive/zip enforces while it reads.
func openArchive(content []byte) (*zip.Reader, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, newUnreadableError(err)
	}
	var remainingByteCount uint64 = maxUnzippedByteCount
	for _, file := range archive.File {
		if file.UncompressedSize64 > remainingByteCount {
			return nil, newTooLargeError("workbook must unzip to at most %d bytes", maxUnzippedByteCount)
		}
		remainingByteCount -= file.UncompressedSize64
	}
	return archive, nil
}

func listVisibleSheets(workbook *excelize.File) []string {
	return slices.DeleteFunc(workbook.GetSheetList(), func(name string) bool {
		isVisible, err := workbook.GetSheetVisible(name)
		return err != nil || !isVisible
	})
}

func selectSheet(workbook *excelize.File, sheetNames []string, options Options) (string, error) {
	if len(sheetNames) == 0 {
		return "", newUnreadableError("workbook has no visible sheet")
	}
	if options.SheetName != "" {
		if !slices.Contains(sheetNames, options.SheetName) {
			return "", apperror.NewInvalidField("sheetName", api.FieldErrorCodeInvalid, "workbook has no sheet %q", options.SheetName)
		}
		return options.SheetName, nil
	}
	bestName, bestScore := sheetNames[0], 0
	for _, name := range sheetNames {
		// A sheet that cannot be read, such as a chart, has no rows and loses.
		rows, _ := readSheetRows(workbook, name, headerSearchRowCount)
		if _, score := findHeader(rows, options); score > bestScore {
			bestName, bestScore = name, score
		}
	}
	return bestName, nil
}

// readSheetRows reads each row twice. Only the formatted value keeps the zeros of 000123, and only the raw value
// keeps the day and month of a date apart.
func readSheetRows(workbook *excelize.File, sheetName string, rowLimit int) ([]Row, error) {
	formattedRows, err := workbook.Rows(sheetName)
	if err != nil {
		return nil, newUnreadableError(err)
	}
	defer formattedRows.Close()
	rawRows, err := workbook.Rows(sheetName)
	if err != nil {
		return nil, newUnreadableError(err)
	}
	defer rawRows.Close()

	var collector rowCollector
	for line := 1; len(collector.rows) < rowLimit && formattedRows.Next() && rawRows.Next(); line++ {
		row := Row{Line: line}
		if row.Cells, err = formattedRows.Columns(); err != nil {
			return nil, newUnreadableError(err)
		}
		// Blank cells count here: the reader allocates every column before the last one, for each of a million rows.
		if len(row.Cells) > maxColumnCount {
			return nil, newTooManyColumnsError()
		}
		if row.rawCells, err = rawRows.Columns(excelize.Options{RawCellValue: true}); err != nil {
			return nil, newUnreadableError(err)
		}
		if slices.Equal(row.Cells, row.rawCells) {
			row.rawCells = nil
		}
		if err := collector.addRow(row); err != nil {
			return nil, err
		}
	}
	if err := formattedRows.Error(); err != nil {
		return nil, newUnreadableError(err)
	}
	return collector.rows, nil
}
