package speechmodel

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"os"
	"path/filepath"
)

// The server may run as another user than the operator who imports.
const (
	directoryMode = 0o755
	fileMode      = 0o644
)

type directoryStore struct {
	rootDirectory string
}

func (s directoryStore) buildPath(key string) string {
	return filepath.Join(s.rootDirectory, filepath.FromSlash(key))
}

func (s directoryStore) writeObject(ctx context.Context, key string, content io.ReadSeeker) error {
	path := s.buildPath(key)
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return err
	}
	temporaryFile, err := os.CreateTemp(filepath.Dir(path), ".import-*")
	if err != nil {
		return err
	}
	defer os.Remove(temporaryFile.Name())

	_, err = io.Copy(temporaryFile, content)
	err = errors.Join(err, temporaryFile.Chmod(fileMode), temporaryFile.Sync(), temporaryFile.Close(), ctx.Err())
	if err != nil {
		return err
	}
	return os.Rename(temporaryFile.Name(), path)
}

func (s directoryStore) openObject(_ context.Context, key string) (io.ReadSeekCloser, error) {
	return os.Open(s.buildPath(key))
}

func (s directoryStore) listObjectNames(_ context.Context, directory string) ([]string, error) {
	entries, err := os.ReadDir(s.buildPath(directory))
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, err
	}
	names := make([]string, len(entries))
	for index, entry := range entries {
		names[index] = entry.Name()
	}
	return names, nil
}
