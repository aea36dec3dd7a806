package store

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"
)

// SnapshotSQLite copies the SQLite database in dataDir, as of one instant, into the existing
// directory snapshotDir. It does not block other processes that write to the database.
func SnapshotSQLite(ctx context.Context, dataDir, snapshotDir string) error {
	path, err := filepath.Abs(filepath.Join(dataDir, SQLiteFileName))
	if err != nil {
		return fmt.Errorf("resolve data directory: %w", err)
	}
	// SQLite would create a missing file, and the snapshot would be empty.
	if _, err := os.Stat(path); err != nil {
		return fmt.Errorf("find database: %w", err)
	}
	snapshotPath, err := filepath.Abs(filepath.Join(snapshotDir, SQLiteFileName))
	if err != nil {
		return fmt.Errorf("resolve snapshot directory: %w", err)
	}
	pool := newSQLitePool(path, sqliteSettings, 1)
	_, err = pool.ExecContext(ctx, "VACUUM INTO ?", snapshotPath)
	return errors.Join(err, pool.Close())
}
