package climbpackage

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"unicode/utf8"
)

const (
	maxFieldBytes  = 4096 // Enough for a name of maxNameLength escaped surrogate pairs.
	maxHeaderBytes = 1 << 20
)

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

// decodeDocument checks the syntax of all of content. A field of the wrong type is left empty.
func decodeDocument(content []byte) (document, error) {
	if !utf8.Valid(content) {
		return document{}, errors.New("document is not UTF-8")
	}
	// Fast path: json.Valid scans the samples once, and json.Unmarshal twice.
	if header, ok := decodeHeader(content); ok && json.Valid(content) {
		return header, nil
	}
	var decoded document
	if syntaxErr, ok := errors.AsType[*json.SyntaxError](json.Unmarshal(content, &decoded)); ok {
		return document{}, fmt.Errorf("JSON syntax error at byte %d", syntaxErr.Offset)
	}
	return decoded, nil
}

// decodeHeader decodes the members before "samples", and reports whether formatVersion and climb
// are among them. A cut inside a nested value leaves unbalanced JSON, which fails to decode.
func decodeHeader(content []byte) (header document, ok bool) {
	prefix, _, found := bytes.Cut(content[:min(len(content), maxHeaderBytes)], []byte(`,"samples":`))
	if !found || json.Unmarshal(slices.Concat(prefix, []byte("}")), &header) != nil {
		return document{}, false
	}
	return header, header.FormatVersion != nil && header.Climb.ID != nil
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
