// Package cloud implements accounts, climbs and shares on top of the database and the file store.
//
// A file is durable before a row refers to it, and is removed only after no row does. A crash at
// any point therefore leaves at most an orphan file, which RunCleanup removes.
package cloud

import (
	"context"
	"crypto/sha256"
	"crypto/subtle"
	"errors"
	"log/slog"
	"time"

	"halfrope/server/internal/climbpackage"
	"halfrope/server/internal/database"
	"halfrope/server/internal/filestore"
)

// The text of an error that wraps one of these is safe to return to the client.
var (
	ErrUnknownKey         = errors.New("key is not registered")
	ErrPreconditionFailed = errors.New("stored version differs from the expected version")
	ErrQuotaExceeded      = errors.New("quota exceeded")
)

// Service holds no state of its own, so instances may share a database and a package directory.
// All fields are required.
type Service struct {
	DB        *database.DB
	Files     *filestore.Store
	Validator *climbpackage.Validator
	Quota     Quota
	Logger    *slog.Logger
	Now       func() time.Time
}

// RegisterAccount creates an account for key unless one exists.
func (s *Service) RegisterAccount(ctx context.Context, key string) error {
	return s.DB.CreateAccount(ctx, hashSecret(key), s.Now())
}

// Authenticate returns the account of key, or ErrUnknownKey.
func (s *Service) Authenticate(ctx context.Context, key string) (database.AccountID, error) {
	keyHash := hashSecret(key)
	account, err := s.DB.GetAccount(ctx, keyHash)
	if err != nil && !errors.Is(err, database.ErrNotFound) {
		return 0, err
	}
	if subtle.ConstantTimeCompare(account.KeyHash, keyHash) != 1 {
		return 0, ErrUnknownKey
	}
	return account.ID, nil
}

// CheckHealth checks the database and the package directory.
func (s *Service) CheckHealth(ctx context.Context) error {
	return errors.Join(s.DB.Ping(ctx), s.Files.Ping())
}

// hashSecret keeps keys and share codes out of the database, its logs and its error messages.
func hashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}
