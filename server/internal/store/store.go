// Package store holds all SQL. Every query runs unchanged on SQLite and on
// PostgreSQL; only the migrations differ.
package store

import (
	"context"
	"errors"
	"fmt"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// ErrNotFound is returned by a query for one row that matches none.
var ErrNotFound = gorm.ErrRecordNotFound

// ReplaceNotFound returns replacement if err is ErrNotFound, and otherwise err.
func ReplaceNotFound(err, replacement error) error {
	if errors.Is(err, ErrNotFound) {
		return replacement
	}
	return err
}

// Options selects the database.
type Options struct {
	// DataDir holds the SQLite file. It is created if it does not exist.
	DataDir string
	// DatabaseURL is a PostgreSQL address. Empty selects SQLite.
	DatabaseURL string
}

// Store is an open, migrated database.
type Store struct {
	readDB  *gorm.DB
	writer  writer
	counter *queryCounter
}

// Queries runs statements on the read pool or inside one write transaction.
type Queries struct {
	db *gorm.DB
}

type writer interface {
	write(ctx context.Context, operation func(*Queries) error) error
	close() error
}

// Open connects to the database and applies pending migrations.
func Open(ctx context.Context, options Options) (*Store, error) {
	if options.DatabaseURL != "" {
		return openPostgres(ctx, options.DatabaseURL)
	}
	return openSQLite(ctx, options.DataDir)
}

// Read returns the handle for short read-only queries. They ignore the
// cancellation of ctx, because watching it costs more than the query itself.
func (s *Store) Read(ctx context.Context) *Queries {
	return s.ReadCancelable(context.WithoutCancel(ctx))
}

// ReadCancelable returns the handle for long read-only queries, which stop
// when ctx is cancelled.
func (s *Store) ReadCancelable(ctx context.Context) *Queries {
	return &Queries{db: s.readDB.WithContext(ctx)}
}

// Write runs operation atomically and returns once its changes are durable. If
// operation returns an error, nothing changes and Write returns that error.
//
// On SQLite all operations run one at a time, so operation must not call Write
// or do slow work such as hashing a password.
func (s *Store) Write(ctx context.Context, operation func(*Queries) error) error {
	if err := ctx.Err(); err != nil {
		return err
	}
	return s.writer.write(context.WithoutCancel(ctx), operation)
}

// Ping checks that the database answers a query.
func (s *Store) Ping(ctx context.Context) error {
	return s.readDB.WithContext(ctx).Exec("SELECT 1").Error
}

// GetQueryCount returns the number of statements run since Open.
func (s *Store) GetQueryCount() int64 {
	return s.counter.count.Load()
}

// Close waits for running writes and closes all connections.
func (s *Store) Close() error {
	return errors.Join(s.writer.close(), closePool(s.readDB))
}

// NewID returns a UUID v7. Time-ordered ids keep inserts at the end of an index.
func NewID() string {
	return uuid.Must(uuid.NewV7()).String()
}

// NormalizeTime converts t to the zone and precision that both databases store.
func NormalizeTime(t time.Time) time.Time {
	return t.UTC().Truncate(time.Microsecond)
}

func (q *Queries) isPostgres() bool {
	return q.db.Name() == "postgres"
}

// queryCounter replaces GORM's logger, which would log bound values.
type queryCounter struct {
	logger.Interface
	count atomic.Int64
}

func newQueryCounter() *queryCounter {
	return &queryCounter{Interface: logger.Discard}
}

func (c *queryCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.count.Add(1)
}

func openGORM(dialector gorm.Dialector, counter *queryCounter) (*gorm.DB, error) {
	db, err := gorm.Open(dialector, &gorm.Config{
		Logger:                 counter,
		NowFunc:                func() time.Time { return NormalizeTime(time.Now()) },
		SkipDefaultTransaction: true,
		CreateBatchSize:        500,
	})
	if err != nil {
		return nil, fmt.Errorf("open %s database: %w", dialector.Name(), err)
	}
	return db, nil
}

func closePool(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}
