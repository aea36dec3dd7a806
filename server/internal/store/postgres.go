package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
)

const (
	postgresConnectionCount = 16
	postgresMaxIdleTime     = 5 * time.Minute
)

// Keys of PostgreSQL advisory locks.
const (
	migrationLockKey = 0x436f756e74 + iota
	assignmentLockKey
	reportLockKey
)

func openPostgres(ctx context.Context, databaseURL string) (*Store, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(scanTimesInUTC))
	pool.SetMaxOpenConns(postgresConnectionCount)
	pool.SetMaxIdleConns(postgresConnectionCount)
	pool.SetConnMaxIdleTime(postgresMaxIdleTime)

	if err := migratePostgres(ctx, pool); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	counter := newQueryCounter()
	db, err := openGORM(postgres.New(postgres.Config{Conn: pool}), counter)
	if err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return &Store{readDB: db, writer: transactionWriter{db: db}, counter: counter}, nil
}

func scanTimesInUTC(_ context.Context, conn *pgx.Conn) error {
	conn.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// migratePostgres holds an advisory lock around the version check and the
// migrations, so replicas can start at the same time.
func migratePostgres(ctx context.Context, pool *sql.DB) error {
	lockTx, err := pool.BeginTx(ctx, nil)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	if _, err = lockTx.ExecContext(ctx, "SELECT pg_advisory_xact_lock($1)", migrationLockKey); err == nil {
		err = migrate(ctx, pool, goose.DialectPostgres, "migrations/postgres")
	}
	return errors.Join(err, lockTx.Rollback())
}

// transactionWriter gives each write its own READ COMMITTED transaction.
// Writes run concurrently, so an operation locks the rows that it depends on.
type transactionWriter struct {
	db *gorm.DB
}

func (w transactionWriter) write(ctx context.Context, operation func(*Queries) error) error {
	return w.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return runWithRecovery(tx, operation)
	})
}

// close does nothing: the writer shares the read pool, which Store.Close closes.
func (transactionWriter) close() error {
	return nil
}
