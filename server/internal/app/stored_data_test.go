package app_test

import (
	"encoding/json"
	"flag"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
	"holdfast/server/internal/database"
)

// A fixture is a data directory of one release, and what that release answered from it. Never change one: when the
// stored format changes, add another with -write-stored-data.
const (
	storedDataPattern = "testdata/stored-data-*"
	dataDirectoryName = "data"
	expectationsName  = "expected.json"
)

var newFixtureDirectory = flag.String("write-stored-data", "", "new directory for a stored-data fixture of this release")

type storedDataExpectations struct {
	AdminEmail      string            `json:"adminEmail"`
	CompanyID       string            `json:"companyId"`
	ResponsesByPath map[string]any    `json:"responsesByPath"`
	ContentsByPath  map[string]string `json:"contentsByPath"`
}

// forEachStoredData runs check as the admin of a server that was started on a copy of each fixture.
func forEachStoredData(t *testing.T, check func(*testing.T, *apitest.Server, *apitest.Device, storedDataExpectations)) {
	directories, err := filepath.Glob(storedDataPattern)
	require.NoError(t, err)
	require.NotEmpty(t, directories)
	for _, directory := range directories {
		t.Run(filepath.Base(directory), func(t *testing.T) {
			content, err := os.ReadFile(filepath.Join(directory, expectationsName))
			require.NoError(t, err)
			var expected storedDataExpectations
			require.NoError(t, json.Unmarshal(content, &expected))
			dataDirectory := t.TempDir()
			require.NoError(t, os.CopyFS(dataDirectory, os.DirFS(filepath.Join(directory, dataDirectoryName))))
			server := apitest.StartWithEnvironment(t, map[string]string{"HOLDFAST_DATA_DIR": dataDirectory})
			check(t, server, (&apitest.Company{ID: expected.CompanyID}).NewDevice(server.SignIn(expected.AdminEmail)), expected)
		})
	}
}

func TestStoredDataGivesEveryValueThatItsReleaseGave(t *testing.T) {
	forEachStoredData(t, func(t *testing.T, _ *apitest.Server, admin *apitest.Device, expected storedDataExpectations) {
		for path, expectedResponse := range expected.ResponsesByPath {
			assertContainsJSON(t, path, expectedResponse, apitest.Decode[any](admin.Get(path), http.StatusOK))
		}
	})
}

func TestStoredDataServesItsFiles(t *testing.T) {
	forEachStoredData(t, func(t *testing.T, _ *apitest.Server, admin *apitest.Device, expected storedDataExpectations) {
		for path, expectedContent := range expected.ContentsByPath {
			assert.Equal(t, expectedContent, string(admin.Get(path).RequireStatus(http.StatusOK).Body))
		}
	})
}

func TestStoredDataIsConsistentAfterMigration(t *testing.T) {
	forEachStoredData(t, func(t *testing.T, server *apitest.Server, _ *apitest.Device, _ storedDataExpectations) {
		require.NoError(t, server.DB.Read(t.Context(), database.CheckIntegrity))
		assert.Empty(t, apitest.Query[[]object](server, "PRAGMA foreign_key_check"))
	})
}

func TestStoredDataAcceptsANewMutation(t *testing.T) {
	forEachStoredData(t, func(t *testing.T, server *apitest.Server, admin *apitest.Device, _ storedDataExpectations) {
		itemID := apitest.Query[string](server, "SELECT id FROM items WHERE tag_uid IS NOT NULL")
		admin.Pull()

		admin.Apply("item.quarantine", itemID, damage)

		assert.Len(t, admin.GetItem(itemID).OpenDefects, 1)
	})
}

// assertContainsJSON allows the fields that a later release adds to an object.
func assertContainsJSON(t *testing.T, path string, expected, actual any) {
	switch expected := expected.(type) {
	case object:
		require.IsType(t, expected, actual, path)
		for name, value := range expected {
			// A company also receives the newest rule set for its country, which comes with the binary.
			if name != "ruleSets" {
				assertContainsJSON(t, path+" ."+name, value, actual.(object)[name])
			}
		}
	case []any:
		require.Len(t, actual, len(expected), path)
		for index, value := range expected {
			assertContainsJSON(t, fmt.Sprintf("%s[%d]", path, index), value, actual.([]any)[index])
		}
	default:
		assert.Equal(t, expected, actual, path)
	}
}

func TestWriteStoredDataFixture(t *testing.T) {
	if *newFixtureDirectory == "" {
		t.Skip("needs -write-stored-data")
	}
	f := startRoleFixture(t)
	expected := fillEveryTable(t, f)
	content, err := json.MarshalIndent(expected, "", "  ")
	require.NoError(t, err)
	f.Server.Stop()

	require.NoError(t, os.CopyFS(filepath.Join(*newFixtureDirectory, dataDirectoryName), os.DirFS(f.Server.DataDir)))
	require.NoError(t, os.WriteFile(filepath.Join(*newFixtureDirectory, expectationsName), append(content, '\n'), 0o644))
}

func fillEveryTable(t *testing.T, f *roleFixture) storedDataExpectations {
	for _, mutationType := range []string{
		"tag.bind", "kit.assign", "fallSystem.addComponent", "item.delete", "item.retire", "inspection.void",
		"checklist.create", "recall.create", "workwearIssue.return", "handover.create",
	} {
		f.Push(f.buildCaseMutation(mutationType)).RequireStatus(http.StatusOK)
	}
	f.Edit("item.update", f.CreateItem(nil), object{"unitId": f.DepartmentBID})
	f.Apply("item.quarantine", f.CreateItem(object{"manufacturerContact": "service@example.com"}),
		object{"reason": "recall", "recallId": f.Create("recall.create", buildRecall())})
	f.Company.Invite(api.RoleManager, f.DepartmentBID)
	f.Server.RequestCode(uuid.NewString() + "@example.com")
	paths := []string{"/me", "/memberships?companyId=" + f.CompanyID, "/sync?companyId=" + f.CompanyID, f.createImportPath()}
	for _, pathPrefix := range []string{"/inspection-batches/", "/inspections/"} {
		paths = append(paths, pathPrefix+createRecordForPath(f, pathPrefix))
	}
	paths = append(paths, "/workwear-stocks/"+apitest.Query[string](f.Server, "SELECT stock_id FROM workwear_issues LIMIT 1")+"/movements")

	expected := storedDataExpectations{f.Email, f.CompanyID, map[string]any{}, map[string]string{}}
	uploadFile := func(content string) string {
		fileID := f.Company.UploadFile(f.Client, []byte(content))
		expected.ContentsByPath["/files/"+fileID] = content
		return fileID
	}
	garmentID := f.CreateGarment(2, 25)
	f.Edit("item.update", garmentID, object{"documents": []object{{"name": "Città.pdf", "fileRef": uploadFile("%PDF-1.4 manual")}}})
	paths = append(paths, "/events?companyId="+f.CompanyID+"&targetId="+garmentID, "/inspections/"+f.Create("inspection.create",
		f.BuildInspection(api.TargetTypeKit, f.CreateKit(garmentID), api.VerdictUnfit, object{
			"members": []object{apitest.BuildMemberInspection(garmentID, api.VerdictUnfit)}, "reportRef": uploadFile("%PDF-1.4 report"),
		})))

	for _, path := range append(paths, "/events?companyId="+f.CompanyID) {
		expected.ResponsesByPath[path] = apitest.Decode[any](f.Get(path), http.StatusOK)
	}
	for _, table := range apitest.Query[[]string](f.Server, "SELECT name FROM sqlite_schema WHERE type = 'table'") {
		assert.NotZero(t, apitest.Query[int](f.Server, "SELECT count(*) FROM "+table), "table %s is empty", table)
	}
	return expected
}
