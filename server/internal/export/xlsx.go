package export

import (
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/xuri/excelize/v2"

	"holdfast/server/api"
)

// Excel has no number for an earlier date, or a wrong one.
const earliestDateCell = "1900-03-01"

// maxSheetRowCount includes the header. Further rows continue on another sheet.
const maxSheetRowCount = excelize.TotalRows

type workbook struct {
	file                                  *excelize.File
	language                              api.Language
	headerStyle, dateStyle, dateTimeStyle int
}

// writeXLSX writes a sheet for each table. Text is always a string cell, which no spreadsheet runs as a formula.
func writeXLSX(output io.Writer, language api.Language, tables ...table) (err error) {
	book := &workbook{file: excelize.NewFile(), language: language}
	defer func() { err = errors.Join(err, book.file.Close()) }()
	book.file.SetZipWriter(func(output io.Writer) excelize.ZipWriter { return newZipWriter(output) })
	if err := book.createStyles(); err != nil {
		return err
	}
	if err := book.file.SetSheetName(book.file.GetSheetName(0), tables[0].name.GetText(language)); err != nil {
		return err
	}
	for _, content := range tables {
		if err := book.writeTable(content); err != nil {
			return err
		}
	}
	return book.file.Write(output)
}

func (b *workbook) createStyles() error {
	var headerErr, dateErr, dateTimeErr error
	b.headerStyle, headerErr = b.file.NewStyle(&excelize.Style{
		Font:      &excelize.Font{Bold: true},
		Fill:      excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{"E8E8E8"}},
		Alignment: &excelize.Alignment{WrapText: true, Vertical: "center"},
	})
	b.dateStyle, dateErr = b.file.NewStyle(&excelize.Style{CustomNumFmt: new("yyyy-mm-dd")})
	b.dateTimeStyle, dateTimeErr = b.file.NewStyle(&excelize.Style{CustomNumFmt: new("yyyy-mm-dd hh:mm")})
	return errors.Join(headerErr, dateErr, dateTimeErr)
}

func (b *workbook) writeTable(content table) error {
	name := content.name.GetText(b.language)
	sheet, err := b.startSheet(name, content)
	if err != nil {
		return err
	}
	sheetCount, rowCount := 1, 1
	err = content.produceRows(func(cells ...cell) (err error) {
		if rowCount == maxSheetRowCount {
			if err = sheet.Flush(); err != nil {
				return err
			}
			sheetCount, rowCount = sheetCount+1, 1
			if sheet, err = b.startSheet(fmt.Sprintf("%s %d", name, sheetCount), content); err != nil {
				return err
			}
		}
		rowCount++
		for index, value := range cells {
			cells[index] = b.convertCell(value)
		}
		return sheet.SetRow(fmt.Sprintf("A%d", rowCount), cells)
	})
	if err != nil {
		return err
	}
	return sheet.Flush()
}

func (b *workbook) startSheet(name string, content table) (*excelize.StreamWriter, error) {
	if _, err := b.file.NewSheet(name); err != nil {
		return nil, err
	}
	sheet, err := b.file.NewStreamWriter(name)
	if err != nil {
		return nil, err
	}
	for index, column := range content.columns {
		if err := sheet.SetColWidth(index+1, index+1, column.width); err != nil {
			return nil, err
		}
	}
	if err := sheet.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return nil, err
	}
	return sheet, sheet.SetRow("A1", content.listHeaders(b.language), excelize.RowOpts{StyleID: b.headerStyle})
}

func (b *workbook) convertCell(value cell) any {
	switch value := value.(type) {
	case date:
		parsed, err := time.Parse(time.DateOnly, string(value))
		if err != nil || value < earliestDateCell {
			return string(value)
		}
		return excelize.Cell{StyleID: b.dateStyle, Value: parsed}
	case time.Time:
		return excelize.Cell{StyleID: b.dateTimeStyle, Value: value}
	case string:
		if value == "" {
			return nil
		}
	}
	return value
}
