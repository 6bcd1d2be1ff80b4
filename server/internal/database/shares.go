package database

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// Share is a row of the shares table.
type Share struct {
	CodeHash  []byte
	ClimbID   uuid.UUID
	FileName  string
	SizeBytes int64
	ExpiresAt time.Time
}

// GetShareFileName returns the file of a share that is live at now, or ErrNotFound.
func (db *DB) GetShareFileName(ctx context.Context, codeHash []byte, now time.Time) (string, error) {
	var fileName string
	err := db.selectRow(ctx, &fileName,
		`SELECT file_name FROM shares WHERE code_hash = ? AND expires_at > ?`, codeHash, now)
	return fileName, wrapError("get share", err)
}

// InsertShare adds a share to the account.
func (t *AccountTx) InsertShare(ctx context.Context, share Share) error {
	_, err := t.tx.ExecContext(ctx, `
		INSERT INTO shares (account_id, code_hash, climb_id, file_name, size_bytes, expires_at)
		VALUES (?, ?, ?, ?, ?, ?)`,
		t.accountID, share.CodeHash, share.ClimbID, share.FileName, share.SizeBytes, share.ExpiresAt)
	return wrapError("insert share", err)
}

// DeleteShare deletes one of the account's shares that is live at now, and returns the name of
// its file, or ErrNotFound.
func (t *AccountTx) DeleteShare(ctx context.Context, codeHash []byte, now time.Time) (string, error) {
	var fileName string
	err := t.tx.GetContext(ctx, &fileName,
		`SELECT file_name FROM shares WHERE account_id = ? AND code_hash = ? AND expires_at > ?`,
		t.accountID, codeHash, now)
	if err != nil {
		return "", wrapError("get share of account", err)
	}
	_, err = t.tx.ExecContext(ctx, `DELETE FROM shares WHERE account_id = ? AND code_hash = ?`, t.accountID, codeHash)
	if err != nil {
		return "", wrapError("delete share", err)
	}
	return fileName, nil
}

// DeleteAllShares deletes the account's shares and returns the names of their files.
func (t *AccountTx) DeleteAllShares(ctx context.Context) ([]string, error) {
	var fileNames []string
	err := t.tx.SelectContext(ctx, &fileNames, `SELECT file_name FROM shares WHERE account_id = ?`, t.accountID)
	if err != nil {
		return nil, wrapError("list shares of account", err)
	}
	if _, err := t.tx.ExecContext(ctx, `DELETE FROM shares WHERE account_id = ?`, t.accountID); err != nil {
		return nil, wrapError("delete shares of account", err)
	}
	return fileNames, nil
}
