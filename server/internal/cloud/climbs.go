package cloud

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"

	"halfrope/server/internal/climbpackage"
	"halfrope/server/internal/database"
)

// ListClimbs returns the account's climbs, newest first.
func (s *Service) ListClimbs(ctx context.Context, accountID database.AccountID) ([]database.Climb, error) {
	return s.DB.ListClimbs(ctx, accountID)
}

// OpenClimb returns a climb's package and its content hash, ErrUnknownKey or database.ErrNotFound.
// It checks key and finds the climb in one query, since a query takes about as long as the transfer.
func (s *Service) OpenClimb(
	ctx context.Context, key string, climbID uuid.UUID,
) (download Download, contentHash string, err error) {
	download, err = s.openPackage(func() (string, error) {
		file, err := s.DB.GetClimbFile(ctx, hashSecret(key), climbID)
		contentHash = file.ContentHash
		return file.FileName, err
	})
	if errors.Is(err, database.ErrNotFound) {
		if _, err := s.Authenticate(ctx, key); err != nil {
			return Download{}, "", err
		}
	}
	return download, contentHash, err
}

// SaveClimb replaces the version that has expectedHash, or creates the climb if expectedHash is
// empty. Content identical to the stored version is accepted whatever expectedHash is, so a
// retry is safe. It still replaces the file, which repairs a lost or damaged one.
func (s *Service) SaveClimb(
	ctx context.Context, accountID database.AccountID, climbID uuid.UUID, expectedHash string, content io.Reader,
) (database.Climb, error) {
	var saved database.Climb
	var replacedFileName string
	writeRow := func(ctx context.Context, tx *database.AccountTx, stored storedPackage) (err error) {
		if stored.ClimbID != climbID {
			return fmt.Errorf("%w: climb.id must equal cloudId", climbpackage.ErrInvalid)
		}
		saved = database.Climb{
			ID:          stored.ClimbID,
			Name:        stored.Name,
			CreatedAt:   stored.CreatedAt,
			Revision:    stored.Revision,
			ContentHash: stored.ContentHash,
			FileName:    stored.fileName,
			SizeBytes:   stored.sizeBytes,
		}
		replacedFileName, err = s.writeClimbRow(ctx, tx, saved, expectedHash)
		return err
	}
	if err := s.storePackage(ctx, accountID, content, writeRow); err != nil {
		return database.Climb{}, err
	}
	if replacedFileName != "" {
		s.removeFiles(ctx, replacedFileName)
	}
	return saved, nil
}

func (s *Service) writeClimbRow(
	ctx context.Context, tx *database.AccountTx, climb database.Climb, expectedHash string,
) (replacedFileName string, err error) {
	current, exists, err := tx.FindClimb(ctx, climb.ID)
	if err != nil {
		return "", err
	}
	// An absent climb has an empty ContentHash, so it matches only an empty expectedHash.
	if current.ContentHash != expectedHash && current.ContentHash != climb.ContentHash {
		return "", ErrPreconditionFailed
	}

	if !exists {
		if err := s.checkQuota(ctx, tx, database.Usage{ClimbCount: 1, SizeBytes: climb.SizeBytes}); err != nil {
			return "", err
		}
		return "", tx.InsertClimb(ctx, climb)
	}
	if err := s.checkQuota(ctx, tx, database.Usage{SizeBytes: climb.SizeBytes - current.SizeBytes}); err != nil {
		return "", err
	}
	return current.FileName, tx.UpdateClimb(ctx, climb)
}

// DeleteClimb deletes a climb and revokes the account's shares of it. An empty expectedHash
// matches any version, and an absent climb is not an error.
func (s *Service) DeleteClimb(
	ctx context.Context, accountID database.AccountID, climbID uuid.UUID, expectedHash string,
) error {
	var fileNames []string
	err := s.DB.WithAccountLock(ctx, accountID, func(ctx context.Context, tx *database.AccountTx) error {
		current, exists, err := tx.FindClimb(ctx, climbID)
		if err != nil {
			return err
		}
		if exists && expectedHash != "" && current.ContentHash != expectedHash {
			return ErrPreconditionFailed
		}
		fileNames, err = tx.DeleteClimbAndShares(ctx, climbID)
		return err
	})
	if err != nil {
		return err
	}
	s.removeFiles(ctx, fileNames...)
	return nil
}
