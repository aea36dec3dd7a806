package auth_test

import (
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"countersign/internal/auth"
)

func loadKey(t *testing.T, dataDirectory string) []byte {
	t.Helper()
	key, err := auth.LoadSigningKey(dataDirectory)
	assert.NoError(t, err)
	return key
}

func TestEachDataDirectoryGetsItsOwnKey(t *testing.T) {
	assert.NotEqual(t, loadKey(t, t.TempDir()), loadKey(t, t.TempDir()))
}

func TestConcurrentStartsAgreeOnOneKey(t *testing.T) {
	dataDirectory := t.TempDir()
	keys := make([][]byte, 8)

	var starts sync.WaitGroup
	for index := range keys {
		starts.Go(func() { keys[index] = loadKey(t, dataDirectory) })
	}
	starts.Wait()

	for _, key := range keys {
		assert.Equal(t, loadKey(t, dataDirectory), key)
	}
}

func TestKeyIsReadableByItsOwnerOnly(t *testing.T) {
	dataDirectory := t.TempDir()
	loadKey(t, dataDirectory)

	info, err := os.Stat(filepath.Join(dataDirectory, auth.SigningKeyFileName))

	require.NoError(t, err)
	assert.Equal(t, os.FileMode(0o600), info.Mode().Perm())
}

func TestTruncatedKeyIsRefused(t *testing.T) {
	dataDirectory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(dataDirectory, auth.SigningKeyFileName), nil, 0o600))

	_, err := auth.LoadSigningKey(dataDirectory)

	assert.ErrorContains(t, err, "has 0 bytes, expected 32")
}
