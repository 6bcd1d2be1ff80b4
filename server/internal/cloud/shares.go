package cloud

import (
	"context"
	"crypto/rand"
	"encoding/base32"
	"io"
	"time"

	"halfrope/server/internal/database"
)

const (
	shareLifetime   = 30 * 24 * time.Hour
	shareCodeLength = 12
)

var crockfordEncoding = base32.NewEncoding("0123456789ABCDEFGHJKMNPQRSTVWXYZ")

// Share is a newly created share. Only the hash of Code is stored.
type Share struct {
	Code      string
	ExpiresAt time.Time
}

// CreateShare stores a snapshot of a package under a new code.
func (s *Service) CreateShare(ctx context.Context, accountID database.AccountID, content io.Reader) (Share, error) {
	share := Share{
		Code:      generateShareCode(),
		ExpiresAt: s.Now().Add(shareLifetime).UTC().Truncate(time.Second),
	}
	writeRow := func(ctx context.Context, tx *database.AccountTx, stored storedPackage) error {
		if err := s.checkQuota(ctx, tx, database.Usage{ShareCount: 1, SizeBytes: stored.sizeBytes}); err != nil {
			return err
		}
		return tx.InsertShare(ctx, database.Share{
			CodeHash:  hashSecret(share.Code),
			ClimbID:   stored.ClimbID,
			FileName:  stored.fileName,
			SizeBytes: stored.sizeBytes,
			ExpiresAt: share.ExpiresAt,
		})
	}
	if err := s.storePackage(ctx, accountID, content, writeRow); err != nil {
		return Share{}, err
	}
	return share, nil
}

// OpenShare returns a live share's package, or database.ErrNotFound.
func (s *Service) OpenShare(ctx context.Context, code string) (Download, error) {
	return s.openPackage(func() (string, error) {
		return s.DB.GetShareFileName(ctx, hashSecret(code), s.Now())
	})
}

// RevokeShare deletes one of the account's live shares, or returns database.ErrNotFound.
func (s *Service) RevokeShare(ctx context.Context, accountID database.AccountID, code string) error {
	var fileName string
	err := s.DB.WithAccountLock(ctx, accountID, func(ctx context.Context, tx *database.AccountTx) (err error) {
		fileName, err = tx.DeleteShare(ctx, hashSecret(code), s.Now())
		return err
	})
	if err != nil {
		return err
	}
	s.removeFiles(ctx, fileName)
	return nil
}

// RevokeAllShares deletes every share of the account.
func (s *Service) RevokeAllShares(ctx context.Context, accountID database.AccountID) error {
	var fileNames []string
	err := s.DB.WithAccountLock(ctx, accountID, func(ctx context.Context, tx *database.AccountTx) (err error) {
		fileNames, err = tx.DeleteAllShares(ctx)
		return err
	})
	if err != nil {
		return err
	}
	s.removeFiles(ctx, fileNames...)
	return nil
}

func generateShareCode() string {
	var randomBytes [8]byte
	rand.Read(randomBytes[:])
	return crockfordEncoding.EncodeToString(randomBytes[:])[:shareCodeLength]
}
