package filestore

import (
	"errors"
	"io"
	"io/fs"
	"os"
	"slices"
	"strings"

	"github.com/google/uuid"
)

const scanBatchSize = 500

// Scan calls visit with batches of the store's files, and stops at the first error. It skips
// directory entries that Write cannot have created.
func (s *Store) Scan(visit func(files []fs.FileInfo) error) error {
	directory, err := os.Open(s.directory)
	if err != nil {
		return err
	}
	defer directory.Close()

	for {
		entries, err := directory.Readdir(scanBatchSize)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := visit(slices.DeleteFunc(entries, isUnmanagedEntry)); err != nil {
			return err
		}
	}
}

func isUnmanagedEntry(entry fs.FileInfo) bool {
	baseName, hasExtension := strings.CutSuffix(entry.Name(), fileExtension)
	return !entry.Mode().IsRegular() || !hasExtension || uuid.Validate(baseName) != nil
}
