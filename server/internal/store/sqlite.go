package store

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"
	"runtime"
	"time"

	"github.com/gofrs/flock"
	"github.com/mattn/go-sqlite3"
	"github.com/pressly/goose/v3"
	"gorm.io/driver/sqlite"
)

// SQLiteFileName is the name of the database file in the data directory.
const SQLiteFileName = "countersign.db"

const (
	// The busy timeout outlasts a large import in another process, and ends before the app's 20 s request timeout.
	sqliteSettings = "_journal_mode=WAL&_synchronous=FULL&_foreign_keys=on&_busy_timeout=15000" +
		"&_stmt_cache_size=128&_mutex=no"
	sqliteWriteSettings = sqliteSettings + "&_txlock=immediate&_cache_size=-12288"
	sqliteReadSettings  = sqliteSettings + "&_query_only=on&_cache_size=-6144"

	// The driver has no DSN parameter for these. A savepoint's journal otherwise spills to a temporary
	// file, and a longer WAL lets one checkpoint write a page that many commits changed.
	sqlitePragmas = "PRAGMA temp_store = MEMORY; PRAGMA wal_autocheckpoint = 4000"

	// spareReadConnectionCount keeps a connection for each core free during long reads, such as exports.
	spareReadConnectionCount = 2

	migrationLockRetryDelay = 20 * time.Millisecond
)

func openSQLite(ctx context.Context, dataDir string) (*Store, error) {
	if err := os.MkdirAll(dataDir, 0o700); err != nil {
		return nil, fmt.Errorf("create data directory: %w", err)
	}
	path, err := filepath.Abs(filepath.Join(dataDir, SQLiteFileName))
	if err != nil {
		return nil, fmt.Errorf("resolve data directory: %w", err)
	}
	if err := createPrivateFile(path); err != nil {
		return nil, fmt.Errorf("create database file: %w", err)
	}

	writePool := newSQLitePool(path, sqliteWriteSettings, 1)
	if err := migrateSQLite(ctx, writePool, path+".lock"); err != nil {
		return nil, errors.Join(err, writePool.Close())
	}
	readPool := newSQLitePool(path, sqliteReadSettings, runtime.GOMAXPROCS(0)+spareReadConnectionCount)

	counter := newQueryCounter()
	writeDB, writeErr := openGORM(sqlite.New(sqlite.Config{Conn: writePool}), counter)
	readDB, readErr := openGORM(sqlite.New(sqlite.Config{Conn: readPool}), counter)
	if writeErr != nil || readErr != nil {
		return nil, errors.Join(writeErr, readErr, writePool.Close(), readPool.Close())
	}
	return &Store{readDB: readDB, writer: startBatchWriter(writeDB), counter: counter}, nil
}

// createPrivateFile creates path with mode 0600 unless it exists. SQLite would use 0644, and
// gives its WAL files the mode of the database file. An existing file is not opened, because
// closing a descriptor releases the process's POSIX locks on it.
func createPrivateFile(path string) error {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if errors.Is(err, fs.ErrExist) {
		return nil
	}
	if err != nil {
		return err
	}
	return file.Close()
}

// migrateSQLite holds a file lock, because two processes that create or
// migrate the database at once both fail.
func migrateSQLite(ctx context.Context, pool *sql.DB, lockPath string) error {
	lock := flock.New(lockPath)
	if _, err := lock.TryLockContext(ctx, migrationLockRetryDelay); err != nil {
		return fmt.Errorf("lock %s: %w", lockPath, err)
	}
	return errors.Join(migrate(ctx, pool, goose.DialectSQLite3, "migrations/sqlite"), lock.Unlock())
}

func newSQLitePool(path, settings string, connectionCount int) *sql.DB {
	dsn := url.URL{Scheme: "file", Path: filepath.ToSlash(path), RawQuery: settings}
	pool := sql.OpenDB(sqliteConnector{dsn: dsn.String()})
	pool.SetMaxOpenConns(connectionCount)
	pool.SetMaxIdleConns(connectionCount)
	return pool
}

type sqliteConnector struct {
	dsn string
}

func (c sqliteConnector) Driver() driver.Driver {
	return &sqlite3.SQLiteDriver{ConnectHook: func(conn *sqlite3.SQLiteConn) error {
		_, err := conn.Exec(sqlitePragmas, nil)
		return err
	}}
}

func (c sqliteConnector) Connect(context.Context) (driver.Conn, error) {
	conn, err := c.Driver().Open(c.dsn)
	if err != nil {
		return nil, err
	}
	return utcConn{conn.(*sqlite3.SQLiteConn)}, nil
}

// utcConn binds every time in UTC. SQLite stores a time as text with its
// offset, so times in different zones would compare wrongly.
type utcConn struct {
	*sqlite3.SQLiteConn
}

func (utcConn) CheckNamedValue(argument *driver.NamedValue) error {
	value, err := driver.DefaultParameterConverter.ConvertValue(argument.Value)
	if t, isTime := value.(time.Time); isTime {
		value = NormalizeTime(t)
	}
	argument.Value = value
	return err
}
