package climbpackage

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
)

const (
	maxFormatVersion = 1
	maxNameLength    = 200

	// The range of MySQL's DATETIME.
	minYear, maxYear = 1000, 9999
)

// Metadata is what the server reads from a package. The rest of the document is opaque to it.
type Metadata struct {
	ClimbID   uuid.UUID
	Name      string
	CreatedAt time.Time // UTC, truncated to milliseconds.
	Revision  int32
	// ContentHash is the hexadecimal SHA-256 of the uncompressed document.
	ContentHash string
}

func parseMetadata(content []byte) (Metadata, error) {
	decoded, err := decodeDocument(content)
	if err != nil {
		return Metadata{}, fmt.Errorf("%w: %w", ErrInvalid, err)
	}

	version, ok := decodeField[int64](decoded.FormatVersion)
	if !ok || version < 1 {
		return Metadata{}, fmt.Errorf("%w: formatVersion must be a positive integer", ErrInvalid)
	}
	if version > maxFormatVersion {
		return Metadata{}, fmt.Errorf("%w: %d is newer than %d", ErrUnsupportedVersion, version, maxFormatVersion)
	}

	metadata, err := parseClimbFields(decoded.Climb)
	if err != nil {
		return Metadata{}, fmt.Errorf("%w: %w", ErrInvalid, err)
	}
	contentHash := sha256.Sum256(content)
	metadata.ContentHash = hex.EncodeToString(contentHash[:])
	return metadata, nil
}

func parseClimbFields(fields climbFields) (Metadata, error) {
	climbID, ok := decodeField[uuid.UUID](fields.ID)
	if !ok {
		return Metadata{}, errors.New("climb.id must be a UUID")
	}
	name, ok := decodeField[string](fields.Name)
	if !ok || utf8.RuneCountInString(name) > maxNameLength {
		return Metadata{}, fmt.Errorf("climb.name must be a string of at most %d characters", maxNameLength)
	}
	createdAt, ok := decodeField[time.Time](fields.CreatedAt)
	createdAt = createdAt.UTC().Truncate(time.Millisecond)
	if !ok || createdAt.Year() < minYear || createdAt.Year() > maxYear {
		return Metadata{}, fmt.Errorf("climb.createdAt must be an RFC 3339 date-time in the years %d to %d", minYear, maxYear)
	}
	revision, ok := decodeField[int32](fields.Revision)
	if !ok || revision < 0 {
		return Metadata{}, errors.New("climb.revision must be a non-negative 32-bit integer")
	}
	return Metadata{ClimbID: climbID, Name: name, CreatedAt: createdAt, Revision: revision}, nil
}
