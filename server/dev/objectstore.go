package main

import (
	"context"
	"errors"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"

	"amberline/server/internal/objectstore"
)

// directoryStore stands in for S3. Unlike memory, it keeps photos across restarts, as the database
// keeps their tickets.
type directoryStore struct {
	directory string
}

func newDirectoryStore() (directoryStore, error) {
	directory := filepath.Join(os.TempDir(), "amberline-dev-objects")
	return directoryStore{directory: directory}, os.MkdirAll(directory, 0o700)
}

func (s directoryStore) Put(_ context.Context, key, _ string, content []byte) error {
	return os.WriteFile(s.getPath(key), content, 0o600)
}

func (s directoryStore) Get(_ context.Context, key string) ([]byte, error) {
	content, err := os.ReadFile(s.getPath(key))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, objectstore.ErrNotFound
	}
	return content, err
}

func (s directoryStore) Delete(_ context.Context, key string) error {
	return os.RemoveAll(s.getPath(key))
}

func (s directoryStore) getPath(key string) string {
	return filepath.Join(s.directory, url.PathEscape(key))
}
