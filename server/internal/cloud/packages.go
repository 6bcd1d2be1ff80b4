package cloud

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"time"

	"halfrope/server/internal/climbpackage"
	"halfrope/server/internal/database"
)

// validationQueueTimeout bounds an upload's wait for the validator under overload.
const validationQueueTimeout = time.Minute

// Download is an open package. The caller closes Content.
type Download struct {
	Content   io.ReadCloser
	SizeBytes int64
}

// storedPackage is a valid package in a durable file.
type storedPackage struct {
	climbpackage.Metadata
	fileName  string
	sizeBytes int64
}

// storePackage writes and validates content, then calls writeRow under the account's lock.
func (s *Service) storePackage(
	ctx context.Context,
	accountID database.AccountID,
	content io.Reader,
	writeRow func(context.Context, *database.AccountTx, storedPackage) error,
) error {
	var metadata climbpackage.Metadata
	fileName, sizeBytes, err := s.Files.Write(content, func(written io.Reader) (err error) {
		ctx, cancel := context.WithTimeout(ctx, validationQueueTimeout)
		defer cancel()
		metadata, err = s.Validator.Validate(ctx, written)
		return err
	})
	if err != nil {
		return err
	}

	err = s.DB.WithAccountLock(ctx, accountID, func(ctx context.Context, tx *database.AccountTx) error {
		return writeRow(ctx, tx, storedPackage{Metadata: metadata, fileName: fileName, sizeBytes: sizeBytes})
	})
	// After an ambiguous commit a row may refer to the file.
	if err != nil && !errors.Is(err, database.ErrAmbiguousCommit) {
		s.removeFiles(ctx, fileName)
	}
	return err
}

// openPackage opens the file that getFileName reads from a row. A concurrent write can remove
// that file between the two steps, so it rereads the row for as long as the row changes.
func (s *Service) openPackage(getFileName func() (string, error)) (Download, error) {
	var missingFileName string
	for {
		fileName, err := getFileName()
		if err != nil {
			return Download{}, err
		}
		file, sizeBytes, err := s.Files.Open(fileName)
		if err == nil {
			return Download{Content: file, SizeBytes: sizeBytes}, nil
		}
		if !errors.Is(err, fs.ErrNotExist) || fileName == missingFileName {
			return Download{}, fmt.Errorf("open package: %w", err)
		}
		missingFileName = fileName
	}
}

// removeFiles removes files that no row refers to. A failure leaves only an orphan, so it is
// logged and not returned.
func (s *Service) removeFiles(ctx context.Context, fileNames ...string) {
	for _, fileName := range fileNames {
		if err := s.Files.Remove(fileName); err != nil {
			s.Logger.WarnContext(ctx, "file removal failed", "error", err)
		}
	}
}
