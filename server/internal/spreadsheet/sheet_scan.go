package spreadsheet

import (
	"archive/zip"
	"bytes"
	"cmp"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"path"
	"slices"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"
)

// mergedRange is the first column of a merged range. The column index is zero-based.
type mergedRange struct {
	columnIndex, firstLine, lastLine int
}

// sheetScan holds what excelize's row reader does not report.
type sheetScan struct {
	// mergedRanges are those that span rows.
	mergedRanges []mergedRange
	// roundedCellNames name the number cells with more digits than a spreadsheet keeps.
	roundedCellNames []string
}

// scanSheet also proves that the sheet is well-formed: excelize ends a malformed sheet early without an error. Its own
// ways to read merged ranges and cell types load the whole sheet.
func scanSheet(archive *zip.Reader, sheetName string) (sheetScan, error) {
	var scan sheetScan
	sheetPath, err := findSheetPath(archive, sheetName)
	if err != nil {
		return scan, err
	}
	file, err := archive.Open(sheetPath)
	if err != nil {
		return scan, err
	}
	defer file.Close()
	// numberCellName is empty inside a cell of another type.
	var numberCellName string
	for decoder := xml.NewDecoder(file); ; {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return scan, nil
		}
		switch token := token.(type) {
		case xml.StartElement:
			switch token.Name.Local {
			case "c":
				numberCellName = getNumberCellName(token)
			case "mergeCell":
				err = scan.addMergedRange(getAttribute(token, "ref"))
			}
		case xml.CharData:
			if numberCellName != "" && len(token) > MaxExactDigitCount && len(bytes.Trim(token, "0123456789")) == 0 {
				scan.roundedCellNames = append(scan.roundedCellNames, numberCellName)
			}
		}
		if err != nil {
			return scan, err
		}
	}
}

func getNumberCellName(cell xml.StartElement) string {
	if cellType := getAttribute(cell, "t"); cellType != "" && cellType != "n" {
		return ""
	}
	return getAttribute(cell, "r")
}

func getAttribute(element xml.StartElement, name string) string {
	for _, attribute := range element.Attr {
		if attribute.Name.Local == name {
			return attribute.Value
		}
	}
	return ""
}

func (s *sheetScan) addMergedRange(reference string) error {
	firstCell, lastCell, _ := strings.Cut(reference, ":")
	column, firstLine, firstErr := excelize.CellNameToCoordinates(firstCell)
	_, lastLine, lastErr := excelize.CellNameToCoordinates(cmp.Or(lastCell, firstCell))
	if lastLine > firstLine {
		s.mergedRanges = append(s.mergedRanges, mergedRange{column - 1, firstLine, lastLine})
	}
	return errors.Join(firstErr, lastErr)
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
	var filled cellBudget
	for _, merged := range ranges {
		firstIndex, isFound := findRowIndex(rows, merged.firstLine)
		if !isFound || rows[firstIndex].GetCell(merged.columnIndex) == "" {
			continue
		}
		source := rows[firstIndex]
		for index := firstIndex + 1; index < len(rows) && rows[index].Line <= merged.lastLine; index++ {
			rows[index].setCell(merged.columnIndex, source.GetCell(merged.columnIndex), source.GetRawCell(merged.columnIndex))
			if err := filled.addCells(source.GetCell(merged.columnIndex)); err != nil {
				return err
			}
		}
	}
	return nil
}

// markRoundedCells rewrites rounded numbers in scientific notation, as a spreadsheet does in a CSV file.
func markRoundedCells(rows []Row, cellNames []string) {
	for _, cellName := range cellNames {
		column, line, nameErr := excelize.CellNameToCoordinates(cellName)
		index, isFound := findRowIndex(rows, line)
		if nameErr != nil || !isFound {
			continue
		}
		if number, err := strconv.ParseFloat(rows[index].GetRawCell(column-1), 64); err == nil {
			text := strconv.FormatFloat(number, 'E', -1, 64)
			rows[index].setCell(column-1, text, text)
		}
	}
}

func findRowIndex(rows []Row, line int) (index int, isFound bool) {
	return slices.BinarySearchFunc(rows, line, func(row Row, line int) int { return row.Line - line })
}

func (r *Row) setCell(index int, text, rawText string) {
	if r.rawCells == nil {
		r.rawCells = slices.Clone(r.Cells)
	}
	extendCells := func(cells []string) []string { return append(cells, make([]string, max(index+1-len(cells), 0))...) }
	r.Cells, r.rawCells = extendCells(r.Cells), extendCells(r.rawCells)
	r.Cells[index], r.rawCells[index] = text, rawText
}
