package app_test

import (
	"bytes"
	"flag"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

const maxSmallDiskByteCount = 32 << 20

var smallDiskDirectory = flag.String("small-disk", "", "directory on a file system of 8 to 32 MB, which the full-disk tests fill")

// startOnFullDisk returns a company with one item, after filling the disk that holds the data directory and TMPDIR.
func startOnFullDisk(t *testing.T) (org *apitest.Organization, itemID string, freeSpace func()) {
	if *smallDiskDirectory == "" {
		t.Skip("needs -small-disk")
	}
	t.Setenv("TMPDIR", *smallDiskDirectory)
	org = apitest.StartOrganization(t)
	itemID = org.CreateItem(nil)
	fillerPath := filepath.Join(t.TempDir(), "filler")
	require.ErrorIs(t, os.WriteFile(fillerPath, make([]byte, maxSmallDiskByteCount), 0o600), syscall.ENOSPC)
	return org, itemID, func() { require.NoError(t, os.Remove(fillerPath)) }
}

// pushUntilRefused fills the space that the write-ahead log had allocated before the disk was full.
func pushUntilRefused(t *testing.T, org *apitest.Organization, itemID string) (refused apitest.Mutation, acknowledgedCount int) {
	for acknowledgedCount := range 1000 {
		mutation := org.NewCreation("inspection.create", org.BuildInspection(api.TargetTypeItem, itemID, api.VerdictFit, nil))
		if response := org.Push(mutation); response.Status != http.StatusOK {
			response.RequireError(http.StatusInsufficientStorage, api.ErrorCodeStorageFull)
			return mutation, acknowledgedCount
		}
	}
	require.FailNow(t, "no push was refused")
	return refused, 0
}

func TestFullDiskKeepsExactlyTheAcknowledgedInspectionsReadable(t *testing.T) {
	org, itemID, _ := startOnFullDisk(t)

	_, acknowledgedCount := pushUntilRefused(t, org, itemID)

	assert.Equal(t, acknowledgedCount, org.GetItem(itemID).InspectionCount)
}

func TestFullDiskAcceptsTheRefusedPushOnceItHasSpace(t *testing.T) {
	org, itemID, freeSpace := startOnFullDisk(t)
	refused, acknowledgedCount := pushUntilRefused(t, org, itemID)

	freeSpace()
	org.Push(refused).RequireStatus(http.StatusOK)

	assert.Equal(t, acknowledgedCount+1, org.GetItem(itemID).InspectionCount)
	assert.Equal(t, "ok", apitest.Query[string](org.Server, "PRAGMA integrity_check"))
}

func TestFullDiskLosesNothingInARestart(t *testing.T) {
	org, itemID, _ := startOnFullDisk(t)
	_, acknowledgedCount := pushUntilRefused(t, org, itemID)

	org.Server.Restart()

	assert.Equal(t, acknowledgedCount, org.GetItem(itemID).InspectionCount)
}

func TestFullDiskRefusesAnUploadAndStoresNothing(t *testing.T) {
	org, _, _ := startOnFullDisk(t)
	// The larger upload already fails while it is buffered in TMPDIR.
	largePDF := slices.Concat(apitest.PDF, bytes.Repeat([]byte(" "), 1<<20))

	for _, content := range [][]byte{apitest.PDF, largePDF} {
		org.Server.RequireNoWrite(t, func() {
			org.Upload(org.CompanyID, uuid.NewString(), content).RequireError(http.StatusInsufficientStorage, api.ErrorCodeStorageFull)
		})
	}
}
