package auth

import (
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
)

// SigningKeyFileName is the file in the data directory that holds the signing key.
const SigningKeyFileName = "signing.key"

const signingKeySize = 32

// LoadSigningKey reads the signing key in dataDirectory and generates it on first use.
func LoadSigningKey(dataDirectory string) ([]byte, error) {
	path := filepath.Join(dataDirectory, SigningKeyFileName)
	if _, err := os.Stat(path); errors.Is(err, fs.ErrNotExist) {
		if err := createSigningKey(path); err != nil {
			return nil, fmt.Errorf("create signing key: %w", err)
		}
	}
	key, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read signing key: %w", err)
	}
	if len(key) != signingKeySize {
		return nil, fmt.Errorf("signing key %s has %d bytes, expected %d; delete it to generate a new key", path, len(key), signingKeySize)
	}
	return key, nil
}

// createSigningKey publishes a complete file with a hard link, which fails if path exists.
// Replicas that start at the same time therefore agree on one key.
func createSigningKey(path string) error {
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	file, err := os.CreateTemp(filepath.Dir(path), ".signing-key-*")
	if err != nil {
		return err
	}
	defer func() { _ = os.Remove(file.Name()) }()

	key := make([]byte, signingKeySize)
	_, _ = rand.Read(key) // Documented never to return an error.
	_, writeErr := file.Write(key)
	if err := errors.Join(writeErr, file.Sync(), file.Close()); err != nil {
		return err
	}
	if err := os.Link(file.Name(), path); !errors.Is(err, fs.ErrExist) {
		return err
	}
	return nil
}
