package imports_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
	"holdfast/server/migrations"
)

const (
	usableMemberRow    = "first,K,Oval,2020,Rope kit,,Pass"
	unsafeMemberRow    = "1111,K,Oval,2020,Rope kit,,Fail"
	unsafeComponentRow = "Item,1111,K,Oval,2020,Connector,Roof line,,,,Cracked,,"
)

// buildChunkRows returns enough rows to fill one transaction. format takes the serial.
func buildChunkRows(format string) []string {
	rows := make([]string, 1000)
	for index := range rows {
		rows[index] = fmt.Sprintf(format, fmt.Sprintf("S-%d", index))
	}
	return rows
}

func buildLooseItemRows() []string { return buildChunkRows("%s,K,Oval,2020,,,Pass") }

// commitWithConcurrentEdit gives a stored, usable item the serial 1111 at the end of the commit's first transaction.
func (f *fixture) commitWithConcurrentEdit(lines []string) api.ImportCounts {
	f.CreateItem(object{"manufacturer": "K", "model": "Oval", "serial": "2222"})
	id := f.previewItems(joinLines(lines...), nil).ID
	f.Server.Exec(`CREATE TRIGGER edit_serial AFTER UPDATE ON imports BEGIN
		UPDATE items SET serial = '1111', serial_key = replace(serial_key, '2222', '1111') WHERE serial = '2222'; END`)
	return f.CommitImport(id).Counts
}

// commitUntilSerial makes the commit fail in the transaction that stores the item with this serial.
func (f *fixture) commitUntilSerial(lines []string, serial string) api.ImportProgress {
	id := f.previewItems(joinLines(lines...), nil).ID
	f.Server.Exec("CREATE TRIGGER fail_insert BEFORE INSERT ON items WHEN NEW.serial = '" + serial + "' BEGIN SELECT RAISE(ABORT, 'failure'); END")
	f.Post("/imports/"+id+"/commit", nil).RequireStatus(http.StatusInternalServerError)
	return apitest.Decode[api.ImportProgress](f.Get("/imports/"+id), http.StatusOK)
}

func TestUnsafeMemberThatFailsDuringTheCommitKeepsItsKitFromImporting(t *testing.T) {
	f := startFixture(t)

	counts := f.commitWithConcurrentEdit(slices.Concat([]string{kitHeaders}, buildLooseItemRows(), []string{usableMemberRow, unsafeMemberRow}))

	assert.Equal(t, api.ImportCounts{NewCount: 1000, FailedCount: 2}, counts)
	assert.Zero(t, f.countRows("kits"))
}

func TestUnsafeComponentThatFailsDuringTheCommitKeepsItsSystemFromImporting(t *testing.T) {
	f := startFixture(t)
	kitRows := buildChunkRows("Kit,,,,,,,,,,,,,%s")

	counts := f.commitWithConcurrentEdit(slices.Concat([]string{systemHeaders + ",Kit"}, kitRows, []string{systemRow + ",,,,", unsafeComponentRow}))

	assert.Equal(t, api.ImportCounts{NewCount: 1000, FailedCount: 2}, counts)
	assert.Zero(t, f.countRows("fall_systems"))
}

func TestHolderWhoIsRenamedDuringTheCommitGetsNoKitWithoutItsUnsafeMember(t *testing.T) {
	f := startFixture(t)
	f.Create("worker.create", object{"unitId": f.DepartmentAID, "fullName": "Bo Neri", "employeeCode": "7"})
	kitRows := []string{"first,K,Oval,2020,Rope kit,7,Pass", "1111,K,Oval,someday,Rope kit,7,Fail"}
	id := f.previewItems(joinLines(slices.Concat([]string{kitHeaders}, buildLooseItemRows(), kitRows)...), nil).ID
	f.Server.Exec(`CREATE TRIGGER rename_worker AFTER UPDATE ON companies WHEN EXISTS (SELECT 1 FROM workers WHERE full_name = 'Bo Neri') BEGIN
		UPDATE workers SET full_name = 'Bo Rossi'; UPDATE companies SET last_sequence = last_sequence + 1; END`)

	assert.Equal(t, api.ImportCounts{NewCount: 1000, FailedCount: 2}, f.CommitImport(id).Counts)
}

func TestInterruptedCommitStoresNoKitWithoutItsUnsafeMember(t *testing.T) {
	f := startFixture(t)

	f.commitUntilSerial(slices.Concat([]string{kitHeaders, usableMemberRow}, buildLooseItemRows(), []string{unsafeMemberRow}), "1111")

	assert.Zero(t, f.countRows("kits"))
}

func TestInterruptedCommitStoresNoSystemWithoutItsUnsafeComponent(t *testing.T) {
	f := startFixture(t)
	componentRows := buildChunkRows("Item,%s,K,Oval,2020,Connector,Roof line,,,,,,")

	f.commitUntilSerial(slices.Concat([]string{systemHeaders, systemRow + ",,,,"}, componentRows, []string{unsafeComponentRow}), "1111")

	assert.Zero(t, f.countRows("fall_systems"))
}

func TestUpgradeRestartsAnUnfinishedCommit(t *testing.T) {
	f := startFixture(t)
	id := f.commitUntilSerial(slices.Concat([]string{kitHeaders}, buildLooseItemRows(), []string{usableMemberRow}), "first").ID
	f.Server.Exec("DROP TRIGGER fail_insert")
	migration, err := migrations.Files.ReadFile("00010_restart_unfinished_imports.sql")
	require.NoError(t, err)

	f.Server.Exec(string(migration))

	assert.Equal(t, api.ImportCounts{ExistingCount: 1000, NewCount: 1}, f.CommitImport(id).Counts)
}

func TestUnsafeMemberDoesNotExtendTheTransactionOfAnotherHoldersKit(t *testing.T) {
	f := startFixture(t)
	lines := slices.Concat([]string{kitHeaders, "first,K,Oval,2020,Rope kit,Bo Neri,Pass"}, buildLooseItemRows(),
		[]string{"1111,K,Oval,2020,Rope kit,Cy Blu,Fail"})

	assert.Equal(t, 1000, f.commitUntilSerial(lines, "1111").ProcessedRowCount)
}

func TestDistantComponentOfAnExportDoesNotExtendTheTransactionOfItsSystem(t *testing.T) {
	f := startFixture(t)
	itemRows := buildChunkRows("Item,%s,K,Oval,2020,Connector,,,,,,,")

	progress := f.commitUntilSerial(slices.Concat([]string{systemHeaders, systemRow + ",,,,"}, itemRows, []string{unsafeComponentRow}), "S-999")

	assert.Equal(t, api.ImportCounts{NewCount: 1000, OutOfServiceCount: 1}, progress.Counts)
}
