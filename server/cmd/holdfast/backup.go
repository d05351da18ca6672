package main

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/jonboulle/clockwork"

	"holdfast/server/internal/backup"
	"holdfast/server/internal/config"
)

const restoreNotice = `Restored. Start the server.
Phones will resync, and send again the records, inspections, voids, quarantines, retirements, services and component changes that they saved in the last 14 days.
Edits, assignments, imports and membership changes since the backup must be redone. Members removed since then have access again.`

func runBackup(ctx context.Context, parentDir string, environment map[string]string, output io.Writer) error {
	storage, err := config.LoadStorage(environment)
	if err != nil {
		return err
	}
	path, err := backup.Create(ctx, storage.DataDir, parentDir, clockwork.NewRealClock().Now())
	if path != "" {
		fmt.Fprintln(output, path)
	}
	return err
}

func runRestore(ctx context.Context, backupDir string, environment map[string]string, output io.Writer) error {
	storage, err := config.LoadStorage(environment)
	if err != nil {
		return err
	}
	err = backup.Restore(ctx, backupDir, storage.DataDir)
	if _, isRestored := errors.AsType[*backup.DamagedFilesError](err); isRestored || err == nil {
		fmt.Fprintln(output, restoreNotice)
	}
	return err
}
