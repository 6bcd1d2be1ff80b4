// Package filestore keeps packages in one directory, as immutable files with random names.
package filestore

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"syscall"

	"github.com/google/uuid"
)

const fileExtension = ".json.gz"

// ErrLowDiskSpace means that the volume is full or below its configured reserve.
var ErrLowDiskSpace = errors.New("low disk space")

// Store is a package directory. Several processes may share one.
type Store struct {
	directory    string
	minFreeBytes int64
}

// New creates the directory if it is absent and checks that it is writable.
func New(directory string, minFreeBytes int64) (*Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, err
	}
	store := &Store{directory: directory, minFreeBytes: minFreeBytes}
	file, err := store.createFile()
	if err != nil {
		return nil, err
	}
	if err := errors.Join(file.Close(), os.Remove(file.Name())); err != nil {
		return nil, err
	}
	return store, nil
}

// Write copies content to a new file and passes the written bytes to validate. If it returns no
// error the file is durable; otherwise the file is removed.
func (s *Store) Write(content io.Reader, validate func(io.Reader) error) (name string, sizeBytes int64, err error) {
	if err := s.checkFreeSpace(); err != nil {
		return "", 0, err
	}
	file, err := s.createFile()
	if err != nil {
		return "", 0, classifyWriteError(err)
	}
	defer file.Close()

	sizeBytes, err = s.writeFile(file, content, validate)
	if err != nil {
		// If the removal fails too, the file is an orphan, which cleanup removes.
		_ = os.Remove(file.Name())
		return "", 0, classifyWriteError(err)
	}
	return filepath.Base(file.Name()), sizeBytes, nil
}

// Open returns a file and its size. The file stays readable if it is removed afterwards.
func (s *Store) Open(name string) (file *os.File, sizeBytes int64, err error) {
	file, err = os.Open(filepath.Join(s.directory, name))
	if err != nil {
		return nil, 0, err
	}
	info, err := file.Stat()
	if err != nil {
		return nil, 0, errors.Join(err, file.Close())
	}
	return file, info.Size(), nil
}

// Remove removes a file. An absent file is not an error.
func (s *Store) Remove(name string) error {
	err := os.Remove(filepath.Join(s.directory, name))
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}

// Ping checks that the directory is accessible.
func (s *Store) Ping() error {
	_, err := os.Stat(s.directory)
	return err
}

func (s *Store) createFile() (*os.File, error) {
	path := filepath.Join(s.directory, uuid.NewString()+fileExtension)
	return os.OpenFile(path, os.O_RDWR|os.O_CREATE|os.O_EXCL, 0o600)
}

func (s *Store) writeFile(file *os.File, content io.Reader, validate func(io.Reader) error) (int64, error) {
	sizeBytes, err := io.Copy(file, content)
	if err != nil {
		return 0, err
	}

	// Validation is CPU-bound and fsync waits for the disk, so they overlap.
	syncResult := make(chan error, 1)
	go func() { syncResult <- s.syncFile(file) }()
	validationErr := validate(io.NewSectionReader(file, 0, sizeBytes))
	syncErr := <-syncResult
	if validationErr != nil {
		return 0, validationErr
	}
	return sizeBytes, syncErr
}

// syncFile makes the file's content and its directory entry durable.
func (s *Store) syncFile(file *os.File) error {
	if err := file.Sync(); err != nil {
		return err
	}
	directory, err := os.Open(s.directory)
	if err != nil {
		return err
	}
	defer directory.Close()
	return directory.Sync()
}

func (s *Store) checkFreeSpace() error {
	var stats syscall.Statfs_t
	if err := syscall.Statfs(s.directory, &stats); err != nil {
		return fmt.Errorf("statfs %s: %w", s.directory, err)
	}
	if freeBytes := stats.Bavail * uint64(stats.Bsize); freeBytes < uint64(s.minFreeBytes) {
		return fmt.Errorf("%w: %d bytes free, minimum %d", ErrLowDiskSpace, freeBytes, s.minFreeBytes)
	}
	return nil
}

func classifyWriteError(err error) error {
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) {
		return fmt.Errorf("%w: %w", ErrLowDiskSpace, err)
	}
	return err
}
