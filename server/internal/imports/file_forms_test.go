package imports_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

// A register as Italian Excel saves it: a title, semicolons, empty rows, CRLF and windows-1252.
var italianRegister = []byte("Elenco attrezzature;;;;;;\r\n;;;;;;\r\n" +
	"Numero di serie;Produttore;Modello;Data di fabbricazione;Ultima ispezione;Esito;Reparto\r\n" +
	"000456;Kestrel;Corda 10,5 mm;05/2022;31/08/2026;Idoneo;Propriet\xe0\r\n;;;;;;\r\n" +
	"22E0000054321;Kestrel;Cima 3;2022;04/02/2026;Non idoneo;propriet\xe0 \r\n")

func TestPreviewAsksForTheEncodingOfAWindowsFile(t *testing.T) {
	f := startFixture(t)

	preview := f.previewItems(italianRegister, nil)

	assert.False(t, preview.IsReady)
	assert.Equal(t, &api.ImportEncodingQuestion{Line: 4, Western: "Proprietà", CentralEuropean: "Proprietŕ"}, preview.Questions.Encoding)
}

func TestPreviewAsksForTheEncodingWhenTheFirstAccentIsFarDown(t *testing.T) {
	f := startFixture(t)

	preview := f.previewItems(append(buildRegister(3000), "S-X,Kestrel,Niccol\xf2,2020\n"...), nil)

	assert.Equal(t, 3002, preview.Questions.Encoding.Line)
}

func TestWrongEncodingMakesARowError(t *testing.T) {
	f := startFixture(t)

	preview := f.previewItems(italianRegister, object{"encoding": "utf-8"})

	assert.Equal(t, map[int]api.ImportErrorCode{4: "damagedText", 6: "damagedText"}, getErrorCodesByLine(preview))
}

func TestItalianRegisterKeepsItsTextAndDates(t *testing.T) {
	f := startFixture(t)

	f.importItems(italianRegister, object{"encoding": "windows-1252"})

	rope, failed := f.findItem("000456"), f.findItem("22E0000054321")
	assert.Equal(t, []string{"Corda 10,5 mm", "2022-05-01", "2026-08-31", "2027-08-31"},
		[]string{rope.Model, rope.ManufacturedOn, *rope.PriorInspectedOn, rope.NextDueOn})
	assert.Equal(t, []string{"2022-01-01", "2026-02-04"}, []string{failed.ManufacturedOn, *failed.PriorInspectedOn})
}

func TestItalianRegisterPutsOnlyItsFailedItemOutOfService(t *testing.T) {
	f := startFixture(t)

	counts := f.importItems(italianRegister, object{"encoding": "windows-1252"})

	assert.Equal(t, api.ImportCounts{NewCount: 2, OutOfServiceCount: 1}, counts)
	assert.Equal(t, api.DefectKindImportedUnfit, f.findItem("22E0000054321").OpenDefects[0].Kind)
}

func TestItalianRegisterImportsIntoOneNewUnit(t *testing.T) {
	f := startFixture(t)

	f.importItems(italianRegister, object{"encoding": "windows-1252"})

	unitID := f.findItem("000456").UnitID
	assert.Equal(t, unitID, f.findItem("22E0000054321").UnitID)
	assert.Equal(t, "Proprietà", apitest.GetRecord[api.Unit](f.Device, unitID).Name)
}

func TestImportingAFileAgainChangesNothing(t *testing.T) {
	f := startFixture(t)
	f.importItems(italianRegister, object{"encoding": "windows-1252"})
	eventCount := f.countRows("events")

	counts := f.importItems(italianRegister, object{"encoding": "windows-1252"})

	assert.Equal(t, api.ImportCounts{ExistingCount: 2}, counts)
	assert.Equal(t, eventCount, f.countRows("events"))
}

var faultyRegister = joinLines("Serial No.,Make,Model,DOM,First use,Expiry Date",
	"K-1,Kestrel,Oval,02/2018,30/11/2022,N/A",
	"K-2,Kestrel,Oval,02/2018,30/02/2022,N/A",
	"4.51207E+15,Kestrel,Oval,02/2018,,",
	"K-4,Kestrel,Oval,02/2018,,Pass",
	"k-1 ,KESTREL,oval,02/2018,,",
	"K-6,Kestrel,=2+2,02/2018,,")

func TestPreviewNamesTheLineAndCauseOfEachError(t *testing.T) {
	f := startFixture(t)

	preview := f.previewItems(faultyRegister, nil)

	assert.Equal(t, map[int]api.ImportErrorCode{3: "invalidDate", 4: "damagedNumber", 5: "invalidDate", 6: "duplicateRow"}, getErrorCodesByLine(preview))
	assert.Equal(t, []string{"Expiry Date", "Pass"}, []string{preview.Errors[2].Header, preview.Errors[2].Value})
	assert.Equal(t, "Duplicate of line 2.", preview.Errors[3].Message)
}

func TestValidRowsImportBesideFailedOnes(t *testing.T) {
	f := startFixture(t)

	counts := f.importItems(faultyRegister, nil)

	assert.Equal(t, api.ImportCounts{NewCount: 2, FailedCount: 4}, counts)
	assert.Equal(t, "2022-11-30", *f.findItem("K-1").FirstUseOn)
	assert.Nil(t, f.findItem("K-1").ExpiresOn)
	assert.Equal(t, "=2+2", f.findItem("K-6").Model)
}

var ambiguousRegister = joinLines(requiredHeaders+",Last Inspection Date", "M-1,Kestrel,Oval,05/22,11/06/26", "M-2,Kestrel,Oval,07/22,02/05/26")

func TestAmbiguousDatesBlockTheCommit(t *testing.T) {
	f := startFixture(t)

	preview := f.previewItems(ambiguousRegister, nil)

	assert.Equal(t, &api.ImportDateQuestion{
		Line: 2, Header: "Last Inspection Date", Value: "11/06/26", DayFirstOn: "2026-06-11", MonthFirstOn: "2026-11-06",
	}, preview.Questions.DateOrder)
	f.Server.RequireNoWrite(t, func() {
		f.Post("/imports/"+preview.ID+"/commit", nil).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
	})
}

func TestDateOrderAppliesOnlyToTheColumnsThatProveNoOrder(t *testing.T) {
	f := startFixture(t)
	content := joinLines(requiredHeaders+",Last inspection", "M-1,Kestrel,Oval,03/04/2020,11/06/26", "M-2,Kestrel,Oval,25/04/2020,")

	f.importItems(content, object{"dateOrder": "monthFirst"})

	assert.Equal(t, "2020-04-03", f.findItem("M-1").ManufacturedOn)
	assert.Equal(t, "2026-11-06", *f.findItem("M-1").PriorInspectedOn)
}

func TestColumnWithBothOrdersAsksInsteadOfGuessing(t *testing.T) {
	f := startFixture(t)

	preview := f.previewItems(joinLines(requiredHeaders, "1,K,Oval,25/04/2020", "2,K,Oval,04/25/2020", "3,K,Oval,03/04/2020"), nil)

	assert.Equal(t, 4, preview.Questions.DateOrder.Line)
}

func TestEveryFormOfARegisterGivesTheSameItem(t *testing.T) {
	f := startFixture(t)
	plain := "Serial,Make,Model,DOM,Result\n0071,Kestrel,Città,15/04/2021,Fail\n"
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(strings.ReplaceAll(plain, ",", "\t"))
	require.NoError(t, err)
	headers := []any{"Serial", "Make", "Model", "DOM", "Result"}

	for name, content := range map[string]string{
		"plain":            plain,
		"byte order mark":  "\ufeff" + plain,
		"UTF-16 with tabs": utf16,
		"separator hint":   "sep=;\n" + strings.ReplaceAll(plain, ",", ";"),
		"carriage returns": strings.ReplaceAll(plain, "\n", "\r"),
		"title with comma": "Register, 2026\n\n" + strings.ReplaceAll(plain, ",", ";"),
		"header spelling":  " S/N ,BRAND,modèle,DOM (dd/mm/yyyy),Result*\n0071,Kestrel,Città,15/04/2021,Fail",
		"quotes and space": "Serial,Make,Model,DOM,Result\n\"0071\" , \"Kestrel\",Città\u00a0, 15.04.2021,FAIL\n",
		"text formula":     "Serial,Make,Model,DOM,Result\n=\"0071\",Kestrel,Città,15-Apr-21,Fail\n",
		"final delimiter":  strings.Replace(plain, "Fail", "Fail,", 1),
		"repeated header":  plain + "Serial,Make,Model,DOM,Result\n",
		"typed workbook": string(buildWorkbook(t, [][]any{{"Register"}, {}, headers,
			{71, "Kestrel", "Città", time.Date(2021, 4, 15, 0, 0, 0, 0, time.UTC), "Fail"}}, func(workbook *excelize.File) {
			setNumberFormat(t, workbook, "A4", "0000")
			setNumberFormat(t, workbook, "D4", "mm/yy")
		})),
		"1904 workbook": string(buildWorkbook(t, [][]any{headers, {"0071", "Kestrel", "Città", 42839, "Fail"}}, func(workbook *excelize.File) {
			require.NoError(t, workbook.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)}))
		})),
	} {
		preview := f.previewItems([]byte(content), nil)

		require.Len(t, preview.NewRows, 1, "%s: %+v", name, preview)
		row := preview.NewRows[0]
		assert.Equal(t, []any{"Kestrel Città · 0071", "2021-04-15", true, 1}, []any{row.Label, *row.ManufacturedOn, *row.IsOutOfService, preview.RowCount}, name)
	}
}

func TestBrokenRowFailsAloneAndKeepsLineNumbers(t *testing.T) {
	f := startFixture(t)

	preview := f.previewItems(joinLines(requiredHeaders, `1,Kestrel,"Oval,2020`, `2,Kestrel,5" hook,2020`, "3,Kestrel,Rope 10,5,2020",
		"4,Kestrel,\"Two\nlines\",2020", "5,Kestrel,Oval,"), nil)

	assert.Equal(t, map[int]api.ImportErrorCode{2: "unclosedQuote", 4: "extraCells", 7: "required"}, getErrorCodesByLine(preview))
	assert.Equal(t, `Kestrel 5" hook · 2`, preview.NewRows[0].Label)
}

func TestFailedResultThatAStrayCommaShiftedIsARowError(t *testing.T) {
	f := startFixture(t)

	preview := f.previewItems(joinLines(requiredHeaders+",Kit,Holder,Result,Notes", "1,K,Oval,2020,,,Pass,", "2,K,Oval,2020,Kit 1,5,,Fail,"), nil)

	assert.Equal(t, map[int]api.ImportErrorCode{3: "extraCells"}, getErrorCodesByLine(preview))
}

func TestMergedResultAppliesToEveryRowOfItsRange(t *testing.T) {
	f := startFixture(t)
	rows := [][]any{{"Serial", "Make", "Model", "DOM", "Result"}, {"1", "K", "Oval", 2020, "Fail"}, {"2", "K", "Oval", 2020}, {"3", "K", "Oval", 2020}}

	preview := f.previewItems(buildWorkbook(t, rows, func(workbook *excelize.File) {
		require.NoError(t, workbook.MergeCell("Sheet1", "E2", "E3"))
	}), nil)

	assert.Equal(t, api.ImportCounts{NewCount: 3, OutOfServiceCount: 2}, preview.Counts)
}

func TestNumericSerialCellFailsOnlyWhenItHasLostDigits(t *testing.T) {
	f := startFixture(t)
	rows := [][]any{{"Serial", "Make", "Model", "DOM"}, {123456789012345, "K", "Oval", 2020}, {6377020000000120, "K", "Oval", 2020}}

	preview := f.previewItems(buildWorkbook(t, rows, nil), nil)

	assert.Equal(t, "K Oval · 123456789012345", preview.NewRows[0].Label)
	assert.Equal(t, map[int]api.ImportErrorCode{3: "damagedNumber"}, getErrorCodesByLine(preview))
}

func TestPreviewSelectsTheSheetWithTheRegisterAndListsTheOthers(t *testing.T) {
	f := startFixture(t)
	content := buildWorkbook(t, [][]any{{"Instructions"}, {"Fill in the next sheet"}}, func(workbook *excelize.File) {
		_, err := workbook.NewSheet("Gear")
		require.NoError(t, err)
		require.NoError(t, workbook.SetSheetRow("Gear", "A1", &[]any{"Serial", "Make", "Model", "DOM"}))
		require.NoError(t, workbook.SetSheetRow("Gear", "A2", &[]any{"1", "K", "Oval", 2020}))
	})

	preview := f.previewItems(content, nil)

	assert.Equal(t, []string{"Sheet1", "Gear"}, preview.SheetNames)
	assert.Equal(t, "Gear", preview.SheetName)
}

func TestTwoResultColumnsAreAQuestionUntilOneIsChosen(t *testing.T) {
	f := startFixture(t)
	content := joinLines(requiredHeaders+",Result,Outcome", "1,K,Oval,2020,Pass,Fail")

	assert.Equal(t, []api.ImportField{"result"}, f.previewItems(content, nil).Questions.AmbiguousFields)
	assert.Equal(t, 1, f.previewItems(content, object{"columnMapping": object{"result": 5}}).Counts.OutOfServiceCount)
}

func TestPreviewListsRequiredFieldsWithoutAColumnOrDefault(t *testing.T) {
	f := startFixture(t)

	preview := f.PreviewImport(api.ImportKindItems, joinLines("Ref,Make,Model,DOM", "1,K,Oval,2020"), nil)

	assert.Equal(t, []api.ImportField{"serial", "category", "unit"}, preview.Questions.MissingFields)
}
