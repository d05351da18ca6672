package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"

	"holdfast/server/migrations"
)

func migrateSchema(ctx context.Context, path string) (err error) {
	pool, err := openConnections(path, migrationOptions)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, pool.Close()) }()

	provider, err := goose.NewProvider(goose.DialectSQLite3, pool, migrations.Files)
	if err != nil {
		return err
	}
	currentVersion, latestVersion, err := provider.GetVersions(ctx)
	if err != nil {
		return err
	}
	if currentVersion > latestVersion {
		return fmt.Errorf("schema version %d is newer than this binary's version %d; run a newer release",
			currentVersion, latestVersion)
	}
	_, err = provider.Up(ctx)
	return err
}
