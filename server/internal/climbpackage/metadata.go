package climbpackage

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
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

	// Enough for a name of maxNameLength escaped surrogate pairs.
	maxFieldBytes = 4096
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

// document omits segments and samples, so the decoder checks their syntax without allocating.
type document struct {
	FormatVersion rawField    `json:"formatVersion"`
	Climb         climbFields `json:"climb"`
}

type climbFields struct {
	ID        rawField `json:"id"`
	Name      rawField `json:"name"`
	CreatedAt rawField `json:"createdAt"`
	Revision  rawField `json:"revision"`
}

func parseMetadata(content []byte) (Metadata, error) {
	if !utf8.Valid(content) {
		return Metadata{}, fmt.Errorf("%w: document is not UTF-8", ErrInvalid)
	}
	// A type mismatch leaves fields empty, and the checks below name the first of them.
	var decoded document
	if syntaxErr, ok := errors.AsType[*json.SyntaxError](json.Unmarshal(content, &decoded)); ok {
		return Metadata{}, fmt.Errorf("%w: JSON syntax error at byte %d", ErrInvalid, syntaxErr.Offset)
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

// rawField is a json.RawMessage that stays empty if the value exceeds maxFieldBytes, so an
// oversized value is rejected without being copied.
type rawField []byte

func (f *rawField) UnmarshalJSON(value []byte) error {
	*f = nil
	if len(value) <= maxFieldBytes {
		*f = bytes.Clone(value)
	}
	return nil
}

// decodeField reports false if the field is empty, null or not a T.
func decodeField[T any](field rawField) (value T, ok bool) {
	var decoded *T
	if err := json.Unmarshal(field, &decoded); err != nil || decoded == nil {
		return value, false
	}
	return *decoded, true
}
