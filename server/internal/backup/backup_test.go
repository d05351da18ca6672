package backup_test

import (
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
	"holdfast/server/internal/backup"
	"holdfast/server/internal/database"
	"holdfast/server/internal/files"
)

func createBackup(t *testing.T, server *apitest.Server) string {
	path, err := backup.Create(t.Context(), server.DataDir, t.TempDir(), server.Clock.Now())
	require.NoError(t, err)
	return path
}

// restoreBackup replaces the server's data, and returns the error of the restore.
func restoreBackup(t *testing.T, server *apitest.Server, backupDir string) error {
	server.Stop()
	require.NoError(t, os.RemoveAll(server.DataDir))
	defer server.Restart()
	return backup.Restore(t.Context(), backupDir, server.DataDir)
}

func listNames(t *testing.T, directory string) (names []string) {
	children, err := os.ReadDir(directory)
	require.NoError(t, err)
	for _, child := range children {
		names = append(names, child.Name())
	}
	return names
}

func TestRestoreReturnsToTheRecordsAndFilesOfTheBackup(t *testing.T) {
	server := apitest.Start(t)
	company := server.CreateCompany()
	earlierFileID := company.UploadFile(company.Admin, apitest.PDF)
	backupDir := createBackup(t, server)
	laterFileID := company.UploadFile(company.Admin, apitest.PDF)

	require.NoError(t, restoreBackup(t, server, backupDir))

	assert.Equal(t, apitest.PDF, company.Admin.Get("/files/"+earlierFileID).Body)
	company.Admin.Get("/files/" + laterFileID).RequireStatus(http.StatusNotFound)
}

func TestEachRestoreStartsANewEpoch(t *testing.T) {
	server := apitest.Start(t)
	backupDir := createBackup(t, server)
	epochs := map[string]bool{apitest.Query[string](server, "SELECT epoch FROM database_state"): true}

	for range 2 {
		require.NoError(t, restoreBackup(t, server, backupDir))
		epochs[apitest.Query[string](server, "SELECT epoch FROM database_state")] = true
	}

	assert.Len(t, epochs, 3)
}

func TestUserCreatedAfterTheBackupGetsTheSameIDAgain(t *testing.T) {
	server := apitest.Start(t)
	backupDir := createBackup(t, server)
	user := server.SignInNewUser("Name")

	require.NoError(t, restoreBackup(t, server, backupDir))

	user.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	assert.Equal(t, user.UserID, server.SignIn(user.Email).UserID)
}

func TestBackupIsCompleteWhileFilesAreBeingUploaded(t *testing.T) {
	server := apitest.Start(t)
	company := server.CreateCompany()
	var uploads sync.WaitGroup
	uploads.Go(func() {
		for range 40 {
			company.UploadFile(company.Admin, apitest.PDF)
		}
	})

	for range 5 {
		assert.NoError(t, backup.Restore(t.Context(), createBackup(t, server), t.TempDir()))
	}
	uploads.Wait()
}

func TestBackupWorksWhileTheServerIsStopped(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignInNewUser("Name")
	server.Stop()

	require.NoError(t, restoreBackup(t, server, createBackup(t, server)))

	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestBackupOfAMissingDatabaseFailsAndLeavesNothing(t *testing.T) {
	parentDir := t.TempDir()

	_, err := backup.Create(t.Context(), t.TempDir(), parentDir, apitest.StartTime)

	require.Error(t, err)
	assert.Empty(t, listNames(t, parentDir))
}

func TestBackupReportsADamagedFileAndKeepsTheRest(t *testing.T) {
	server := apitest.Start(t)
	company := server.CreateCompany()
	damagedFileID, intactFileID := company.UploadFile(company.Admin, apitest.PDF), company.UploadFile(company.Admin, apitest.PDF)
	require.NoError(t, os.WriteFile(files.GetPath(server.DataDir, damagedFileID), []byte("damaged"), 0o600))

	backupDir, err := backup.Create(t.Context(), server.DataDir, t.TempDir(), apitest.StartTime)

	assert.Equal(t, &backup.DamagedFilesError{FileIDs: []string{damagedFileID}}, err)
	assert.FileExists(t, files.GetPath(backupDir, intactFileID))
}

func TestRestoreReportsAMissingFileAndAcceptsItsUploadAgain(t *testing.T) {
	server := apitest.Start(t)
	company := server.CreateCompany()
	fileID := company.UploadFile(company.Admin, apitest.PDF)
	backupDir := createBackup(t, server)
	require.NoError(t, os.Remove(files.GetPath(backupDir, fileID)))

	require.ErrorContains(t, restoreBackup(t, server, backupDir), fileID)

	company.Admin.Upload(company.ID, fileID, apitest.PDF).RequireStatus(http.StatusCreated)
	assert.Equal(t, apitest.PDF, company.Admin.Get("/files/"+fileID).Body)
}

func TestRestoreRefusesADirectoryWithADatabaseOrItsLog(t *testing.T) {
	backupDir := createBackup(t, apitest.Start(t))

	for _, name := range []string{database.FileName, database.FileName + "-wal"} {
		dataDir := t.TempDir()
		require.NoError(t, os.WriteFile(filepath.Join(dataDir, name), nil, 0o600))

		require.ErrorContains(t, backup.Restore(t.Context(), backupDir, dataDir), "move the data directory aside")
		assert.Equal(t, []string{name}, listNames(t, dataDir))
	}
}

func TestRestoreRefusesATruncatedDatabase(t *testing.T) {
	backupDir, dataDir := createBackup(t, apitest.Start(t)), t.TempDir()
	require.NoError(t, os.Truncate(filepath.Join(backupDir, database.FileName), 20_000))

	require.ErrorContains(t, backup.Restore(t.Context(), backupDir, dataDir), "not an intact backup")
	assert.Empty(t, listNames(t, dataDir))
}

func startScheduledServer(t *testing.T) (server *apitest.Server, parentDir string) {
	parentDir = t.TempDir()
	return apitest.StartWithEnvironment(t, map[string]string{
		"HOLDFAST_BACKUP_DIR": parentDir, "HOLDFAST_BACKUP_RETENTION_COUNT": "2",
	}), parentDir
}

func TestScheduleBacksUpOncePerIntervalAndKeepsTheNewest(t *testing.T) {
	server, parentDir := startScheduledServer(t)
	require.NoError(t, os.Mkdir(filepath.Join(parentDir, "holdfast-20270301T090000Z.partial"), 0o700))
	require.NoError(t, os.Mkdir(filepath.Join(parentDir, "unrelated"), 0o700))

	for range 6 {
		require.NoError(t, server.RunJob("backup"))
		server.Clock.Advance(12 * time.Hour)
	}

	assert.Equal(t, []string{"holdfast-20270311T090000Z", "holdfast-20270312T090000Z", "unrelated"}, listNames(t, parentDir))
}

func TestScheduledBackupsShareUnchangedFiles(t *testing.T) {
	server, parentDir := startScheduledServer(t)
	company := server.CreateCompany()
	fileID := company.UploadFile(company.Admin, apitest.PDF)
	require.NoError(t, server.RunJob("backup"))
	server.Clock.Advance(24 * time.Hour)
	require.NoError(t, server.RunJob("backup"))

	var copies []os.FileInfo
	for _, name := range listNames(t, parentDir) {
		info, err := os.Stat(files.GetPath(filepath.Join(parentDir, name), fileID))
		require.NoError(t, err)
		copies = append(copies, info)
	}

	assert.True(t, os.SameFile(copies[0], copies[1]))
}

func TestDeviceResyncsAfterARestoreAndReplaysTheInspectionThatTheBackupLacked(t *testing.T) {
	org := apitest.StartOrganization(t)
	itemID := org.CreateItem(nil)
	backupDir := createBackup(t, org.Server)
	inspection := org.NewCreation("inspection.create", org.BuildInspection(api.TargetTypeItem, itemID, api.VerdictUnfit, nil))
	org.Push(inspection).RequireStatus(http.StatusOK)
	org.Pull()

	require.NoError(t, restoreBackup(t, org.Server, backupDir))

	require.True(t, org.PullPage().IsFullResync)
	require.Empty(t, org.GetItem(itemID).OpenDefects)
	org.Push(inspection).RequireStatus(http.StatusOK)
	assert.Len(t, org.GetItem(itemID).OpenDefects, 1)
}

func TestBackupDoesNotInheritDamageFromThePreviousBackup(t *testing.T) {
	server := apitest.Start(t)
	company := server.CreateCompany()
	fileID := company.UploadFile(company.Admin, apitest.PDF)
	previousDir := createBackup(t, server)
	require.NoError(t, os.WriteFile(files.GetPath(previousDir, fileID), []byte("damaged"), 0o600))

	backupDir, err := backup.Create(t.Context(), server.DataDir, filepath.Dir(previousDir), apitest.StartTime.Add(time.Hour))

	require.NoError(t, err)
	assert.NoError(t, backup.Restore(t.Context(), backupDir, t.TempDir()))
}
