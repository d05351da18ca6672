// Package migrations embeds the numbered SQL migrations that goose applies at start.
//
// Migrations run with foreign keys off, so that a table rebuild does not cascade. A rebuild drops the table's
// triggers: recreate them between StatementBegin and StatementEnd.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
