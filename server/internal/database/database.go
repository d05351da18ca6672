// Package database opens the SQLite database and runs transactions on it.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/url"
	"os"
	"path/filepath"
	"runtime"

	"github.com/mattn/go-sqlite3"
	"gorm.io/driver/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// FileName is the name of the database in the data directory.
const FileName = "holdfast.db"

const (
	sharedOptions = "_busy_timeout=10000&_stmt_cache_size=64"
	durableWrites = "&_journal_mode=WAL&_synchronous=FULL&_txlock=immediate"
	// Without recursive triggers, INSERT OR REPLACE bypasses the append-only triggers.
	writerOptions = sharedOptions + durableWrites + "&_foreign_keys=on&_recursive_triggers=on&_cache_size=-32000"
	// With foreign keys on, a table rebuild would cascade to child rows.
	migrationOptions = sharedOptions + durableWrites + "&_foreign_keys=off"
	readerOptions    = sharedOptions + "&mode=ro"
)

// minReaderCount exceeds the long reads that can run at once (three pulls, two exports, two import previews and the
// digest), so that the session check of a push never waits for one.
const minReaderCount = 12

const driverName = "sqlite3_holdfast"

// The connection string has no option for these. By default each large savepoint journal goes to a temporary file, and
// the write-ahead log keeps the largest size that a long read has ever let it reach.
func init() {
	sql.Register(driverName, &sqlite3.SQLiteDriver{ConnectHook: func(connection *sqlite3.SQLiteConn) error {
		_, err := connection.Exec("PRAGMA temp_store = MEMORY; PRAGMA journal_size_limit = 64000000", nil)
		return err
	}})
}

// DB is one writer connection and a pool of read-only connections.
type DB struct {
	writer, reader         *gorm.DB
	writerPool, readerPool *sql.DB
}

// Open creates or migrates the database in dataDir and connects to it.
func Open(ctx context.Context, dataDir string) (*DB, error) {
	if err := os.MkdirAll(dataDir, 0o700); err != nil {
		return nil, fmt.Errorf("create data directory: %w", err)
	}
	path := filepath.Join(dataDir, FileName)
	if err := migrateSchema(ctx, path); err != nil {
		return nil, fmt.Errorf("migrate %s: %w", path, err)
	}
	// SQLite creates the file readable by everyone, and gives its mode to the write-ahead log.
	if err := os.Chmod(path, 0o600); err != nil {
		return nil, err
	}
	writer, writerPool, err := openPool(path, writerOptions, 1)
	if err != nil {
		return nil, err
	}
	reader, readerPool, err := openPool(path, readerOptions, max(minReaderCount, runtime.GOMAXPROCS(0)))
	if err != nil {
		return nil, errors.Join(err, writerPool.Close())
	}
	return &DB{writer: writer, reader: reader, writerPool: writerPool, readerPool: readerPool}, nil
}

// Write runs operation in a transaction, and returns after the commit is on disk. An error rolls it back.
// There is one writer connection, so operation must use tx and must not call Write.
func (db *DB) Write(ctx context.Context, operation func(tx *gorm.DB) error) error {
	return db.writer.WithContext(ctx).Transaction(operation)
}

// Read runs operation on one read-only snapshot.
func (db *DB) Read(ctx context.Context, operation func(tx *gorm.DB) error) error {
	return db.reader.WithContext(ctx).Transaction(operation)
}

// Close closes the writer last, so that it checkpoints the write-ahead log.
func (db *DB) Close() error {
	return errors.Join(db.readerPool.Close(), db.writerPool.Close())
}

// GetEpoch returns the random value that identifies this history of the database.
func GetEpoch(tx *gorm.DB) (string, error) {
	var epoch string
	err := tx.Raw("SELECT epoch FROM database_state").Row().Scan(&epoch)
	return epoch, err
}

// ReplaceEpoch invalidates every sync cursor.
func ReplaceEpoch(tx *gorm.DB) error {
	return tx.Exec("UPDATE database_state SET epoch = lower(hex(randomblob(16)))").Error
}

func openPool(path, options string, connectionCount int) (*gorm.DB, *sql.DB, error) {
	pool, err := openConnections(path, options)
	if err != nil {
		return nil, nil, err
	}
	pool.SetMaxOpenConns(connectionCount)
	pool.SetMaxIdleConns(connectionCount)
	// GORM's logger prints bound values. PrepareStmt stays off: it deadlocks with one connection.
	session, err := gorm.Open(sqlite.New(sqlite.Config{Conn: pool}),
		&gorm.Config{Logger: logger.Discard, SkipDefaultTransaction: true})
	if err != nil {
		return nil, nil, errors.Join(fmt.Errorf("open %s: %w", path, err), pool.Close())
	}
	return session, pool, nil
}

func openConnections(path, options string) (*sql.DB, error) {
	absolutePath, err := filepath.Abs(path)
	if err != nil {
		return nil, err
	}
	uri := url.URL{Scheme: "file", Path: absolutePath, RawQuery: options}
	return sql.Open(driverName, uri.String())
}
