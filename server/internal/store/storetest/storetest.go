// Package storetest gives each test an empty database: SQLite by default, or
// PostgreSQL when COUNTERSIGN_TEST_DATABASE_URL is set.
package storetest

import (
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"countersign/internal/store"
)

// DatabaseURLVariable names the environment variable with the address of a
// PostgreSQL server on which tests may create databases.
const DatabaseURLVariable = "COUNTERSIGN_TEST_DATABASE_URL"

// Open returns an empty, migrated store that is closed when the test ends.
func Open(t testing.TB) *store.Store {
	t.Helper()
	return OpenWithOptions(t, NewOptions(t))
}

// OpenWithOptions opens the database that options names. Two calls with the
// same options act as two replicas.
func OpenWithOptions(t testing.TB, options store.Options) *store.Store {
	t.Helper()
	database, err := store.Open(context.Background(), options)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close()) })
	return database
}

// NewOptions returns the options of a new database that is removed when the test ends.
func NewOptions(t testing.TB) store.Options {
	t.Helper()
	options := store.Options{DataDir: t.TempDir()}
	if serverURL := os.Getenv(DatabaseURLVariable); serverURL != "" {
		options.DatabaseURL = createDatabase(t, serverURL)
	}
	return options
}

func createDatabase(t testing.TB, serverURL string) string {
	t.Helper()
	databaseURL, err := url.Parse(serverURL)
	require.NoError(t, err)
	name := "countersign_test_" + strings.ToLower(rand.Text())
	databaseURL.Path = "/" + name

	execStatement(t, serverURL, "CREATE DATABASE "+name)
	t.Cleanup(func() { execStatement(t, serverURL, "DROP DATABASE "+name+" WITH (FORCE)") })
	return databaseURL.String()
}

func execStatement(t testing.TB, serverURL, statement string) {
	t.Helper()
	ctx := context.Background()
	conn, err := pgx.Connect(ctx, serverURL)
	require.NoError(t, err)
	defer func() { require.NoError(t, conn.Close(ctx)) }()
	_, err = conn.Exec(ctx, statement)
	require.NoError(t, err)
}
