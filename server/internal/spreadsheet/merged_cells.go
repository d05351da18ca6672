package spreadsheet

import (
	"archive/zip"
	"cmp"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"path"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"
)

// mergedRange is the first column of a merged range. The column index is zero-based.
type mergedRange struct {
	columnIndex, firstLine, lastLine int
}

// scanSheet returns the merged ranges that span rows. It also proves that the sheet is well-formed: excelize ends a
// malformed sheet early without an error, and loads the whole sheet to list its merged cells.
func scanSheet(archive *zip.Reader, sheetName string) ([]mergedRange, error) {
	sheetPath, err := findSheetPath(archive, sheetName)
	if err != nil {
		return nil, err
	}
	file, err := archive.Open(sheetPath)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	var ranges []mergedRange
	for decoder := xml.NewDecoder(file); ; {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return ranges, nil
		}
		if err != nil {
			return nil, err
		}
		element, isStart := token.(xml.StartElement)
		if !isStart || element.Name.Local != "mergeCell" || len(element.Attr) == 0 {
			continue
		}
		firstCell, lastCell, _ := strings.Cut(element.Attr[0].Value, ":")
		column, firstLine, firstErr := excelize.CellNameToCoordinates(firstCell)
		_, lastLine, lastErr := excelize.CellNameToCoordinates(cmp.Or(lastCell, firstCell))
		if err := errors.Join(firstErr, lastErr); err != nil {
			return nil, err
		}
		if lastLine > firstLine {
			ranges = append(ranges, mergedRange{column - 1, firstLine, lastLine})
		}
	}
}

func findSheetPath(archive *zip.Reader, sheetName string) (string, error) {
	var workbook struct {
		Sheets []struct {
			Name           string `xml:"name,attr"`
			RelationshipID string `xml:"id,attr"`
		} `xml:"sheets>sheet"`
	}
	var relationships struct {
		Entries []struct {
			ID     string `xml:"Id,attr"`
			Target string `xml:"Target,attr"`
		} `xml:"Relationship"`
	}
	err := errors.Join(decodePart(archive, "xl/workbook.xml", &workbook), decodePart(archive, "xl/_rels/workbook.xml.rels", &relationships))
	if err != nil {
		return "", err
	}
	for _, sheet := range workbook.Sheets {
		for _, entry := range relationships.Entries {
			if sheet.Name != sheetName || entry.ID != sheet.RelationshipID {
				continue
			}
			if path.IsAbs(entry.Target) {
				return entry.Target[1:], nil
			}
			return path.Join("xl", entry.Target), nil
		}
	}
	return "", fmt.Errorf("sheet %q has no part", sheetName)
}

func decodePart(archive *zip.Reader, name string, target any) error {
	file, err := archive.Open(name)
	if err != nil {
		return err
	}
	defer file.Close()
	return xml.NewDecoder(file).Decode(target)
}

// fillMergedCells copies the value of each range, which is stored in its first row, to its other rows.
func fillMergedCells(rows []Row, ranges []mergedRange) error {
	filledCount := 0
	for _, merged := range ranges {
		firstIndex, isFound := slices.BinarySearchFunc(rows, merged.firstLine, func(row Row, line int) int { return row.Line - line })
		if !isFound || rows[firstIndex].GetCell(merged.columnIndex) == "" {
			continue
		}
		source := rows[firstIndex]
		for index := firstIndex + 1; index < len(rows) && rows[index].Line <= merged.lastLine; index++ {
			row := &rows[index]
			if row.rawCells == nil {
				row.rawCells = slices.Clone(row.Cells)
			}
			row.Cells = setCell(row.Cells, merged.columnIndex, source.GetCell(merged.columnIndex))
			row.rawCells = setCell(row.rawCells, merged.columnIndex, source.GetRawCell(merged.columnIndex))
			if filledCount++; filledCount > maxCellCount {
				return newTooLargeError("merged ranges must cover at most %d cells", maxCellCount)
			}
		}
	}
	return nil
}

func setCell(cells []string, index int, text string) []string {
	cells = append(cells, make([]string, max(index+1-len(cells), 0))...)
	cells[index] = text
	return cells
}
