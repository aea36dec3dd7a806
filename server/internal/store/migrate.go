package store

import (
	"context"
	"database/sql"
	"embed"
	"errors"
	"fmt"
	"io/fs"

	"github.com/pressly/goose/v3"
)

// ErrSchemaTooNew means that a later release has migrated the database.
var ErrSchemaTooNew = errors.New("database schema is newer than this binary; upgrade countersign")

//go:embed migrations
var migrationFiles embed.FS

// migrate applies pending migrations. The caller holds the migration lock.
func migrate(ctx context.Context, pool *sql.DB, dialect goose.Dialect, directory string) error {
	files, err := fs.Sub(migrationFiles, directory)
	if err != nil {
		return fmt.Errorf("read %s: %w", directory, err)
	}
	// The provider stays open, because closing it would close pool.
	provider, err := goose.NewProvider(dialect, pool, files)
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	current, supported, err := provider.GetVersions(ctx)
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if current > supported {
		return fmt.Errorf("%w (schema version %d, supported version %d)", ErrSchemaTooNew, current, supported)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
