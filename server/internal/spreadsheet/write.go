package spreadsheet

import (
	"errors"

	"github.com/xuri/excelize/v2"
)

const (
	textNumberFormatID = 49
	columnWidth        = 22
)

// WriteTextWorkbook returns a workbook whose columns are formatted as text. A spreadsheet program then keeps what the
// user types: it drops no leading zero, rounds no serial and runs no formula.
func WriteTextWorkbook(headers []string, rows [][]string) ([]byte, error) {
	workbook := excelize.NewFile()
	defer workbook.Close()
	textStyleID, textErr := workbook.NewStyle(&excelize.Style{NumFmt: textNumberFormatID})
	headerStyleID, headerErr := workbook.NewStyle(&excelize.Style{NumFmt: textNumberFormatID, Font: &excelize.Font{Bold: true}})
	writer, writerErr := workbook.NewStreamWriter(workbook.GetSheetName(0))
	if err := errors.Join(textErr, headerErr, writerErr); err != nil {
		return nil, err
	}
	err := errors.Join(writer.SetColWidth(1, len(headers), columnWidth), writer.SetColStyle(1, len(headers), textStyleID),
		writeRow(writer, 1, headers, headerStyleID))
	if err != nil {
		return nil, err
	}
	for index, row := range rows {
		if err := writeRow(writer, index+2, row, textStyleID); err != nil {
			return nil, err
		}
	}
	if err := writer.Flush(); err != nil {
		return nil, err
	}
	buffer, err := workbook.WriteToBuffer()
	if err != nil {
		return nil, err
	}
	return buffer.Bytes(), nil
}

func writeRow(writer *excelize.StreamWriter, line int, texts []string, styleID int) error {
	cells := make([]any, len(texts))
	for index, text := range texts {
		cells[index] = excelize.Cell{StyleID: styleID, Value: text}
	}
	firstCell, err := excelize.CoordinatesToCellName(1, line)
	if err != nil {
		return err
	}
	return writer.SetRow(firstCell, cells)
}
