package export

import (
	"encoding/csv"
	"fmt"
	"io"
	"time"

	"holdfast/server/api"
	"holdfast/server/internal/register"
)

// Excel reads a CSV file as UTF-8 only after a byte order mark.
const byteOrderMark = "\uFEFF"

func writeCSV(output io.Writer, language api.Language, content table) error {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	if language == api.LanguageIt {
		// Excel splits at the list separator of the reader's region.
		writer.Comma = ';'
	}
	fields := make([]string, len(content.columns))
	writeRow := func(cells ...cell) error {
		for index := range fields {
			fields[index] = formatCSVField(cells[index])
		}
		return writer.Write(fields)
	}
	if err := writeRow(content.listHeaders(language)...); err != nil {
		return err
	}
	if err := content.produceRows(writeRow); err != nil {
		return err
	}
	writer.Flush()
	return writer.Error()
}

func formatCSVField(value cell) string {
	switch value := value.(type) {
	case nil:
		return ""
	case string:
		return register.EscapeCSVText(value)
	case time.Time:
		return value.Format(time.DateTime)
	default:
		return fmt.Sprint(value)
	}
}
