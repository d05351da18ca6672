package imports_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/xuri/excelize/v2"

	"holdfast/server/api"
)

func TestFailedRowsCanBeDownloadedFixedAndImported(t *testing.T) {
	f := startFixture(t)
	content := joinLines(requiredHeaders+",Result", "001,K,Oval,25/04/2020,Pass", "002,K,=1+1,03/04/2020,Boh")
	id := f.Import(api.ImportKindItems, content, f.buildOptions(object{"language": "it"})).ID

	rows, fixedContent := editDownload(f, "/imports/"+id+"/failed-rows", map[string]string{"G2": "Idoneo"})
	counts := f.importItems(fixedContent, nil)

	assert.Equal(t, [][]string{
		{"Riga originale", "Problema", "Serial", "Make", "Model", "DOM", "Result"},
		{"3", "Result: Non è chiaro se si può usare. Scrivi Idoneo, Non idoneo o Dismesso.", "002", "K", "=1+1", "2020-04-03", "Boh"},
	}, rows)
	assert.Equal(t, api.ImportCounts{NewCount: 1}, counts)
}

func TestFailedRowKeepsAResultThatTheUserMapped(t *testing.T) {
	f := startFixture(t)
	content := joinLines(requiredHeaders+",Final say", "1,K,Oval,someday,Fail")
	id := f.Import(api.ImportKindItems, content, f.buildOptions(object{"columnMapping": object{"result": 4}})).ID

	_, fixedContent := editDownload(f, "/imports/"+id+"/failed-rows", map[string]string{"F2": "2020"})

	assert.Equal(t, api.ImportCounts{NewCount: 1, OutOfServiceCount: 1}, f.importItems(fixedContent, nil))
}

func TestFailedRowKeepsTheUnitOfAnIntervalThatTheUserMapped(t *testing.T) {
	f := startFixture(t)
	content := joinLines(requiredHeaders+",Check every (weeks)", "1,K,Oval,someday,26")
	id := f.Import(api.ImportKindItems, content, f.buildOptions(object{"columnMapping": object{"intervalMonths": 4}})).ID

	_, fixedContent := editDownload(f, "/imports/"+id+"/failed-rows", map[string]string{"F2": "2020"})
	f.importItems(fixedContent, nil)

	assert.Equal(t, 6, f.findItem("1").IntervalMonths)
}

func TestFailedRowKeepsTheDigitsOfANumericSerial(t *testing.T) {
	f := startFixture(t)
	content := buildWorkbook(t, [][]any{{"Serial", "Make", "Model", "DOM"}, {1234567, "K", "Oval", "someday"}},
		func(workbook *excelize.File) { setNumberFormat(t, workbook, "A2", "#,##0") })
	id := f.Import(api.ImportKindItems, content, f.buildOptions(nil)).ID

	rows, _ := editDownload(f, "/imports/"+id+"/failed-rows", nil)

	assert.Equal(t, "1234567", rows[1][2])
}
