package climbpackage_test

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halfrope/server/internal/climbpackage"
	"halfrope/server/internal/climbpackage/packagetest"
)

// FuzzValidate checks that every input is either a client error or intact JSON whose metadata
// fits the database. Mutated gzip rarely passes its checksum, so with isDocument set the input
// is compressed first and the mutation reaches the JSON checks.
func FuzzValidate(f *testing.F) {
	validPackage := packagetest.Compress([]byte(validDocument))
	f.Add(validPackage, false)
	f.Add(validPackage[:len(validPackage)/2], false)
	f.Add(bytes.Repeat(validPackage, 2), false)
	f.Add([]byte(validDocument), true)
	f.Add(editDocument(`:1,`, `:2,`), true)
	f.Add(editDocument("North Face", `🧗 \"\ud83e\\`), true)
	for _, testCase := range invalidDocuments {
		f.Add(testCase.document, true)
	}

	f.Fuzz(func(t *testing.T, input []byte, isDocument bool) {
		if isDocument {
			input = packagetest.Compress(input)
		}

		metadata, err := validatePackage(t, input)
		if errors.Is(err, climbpackage.ErrInvalid) ||
			errors.Is(err, climbpackage.ErrTooLarge) ||
			errors.Is(err, climbpackage.ErrUnsupportedVersion) {
			return
		}
		require.NoError(t, err)

		reader, err := gzip.NewReader(bytes.NewReader(input))
		require.NoError(t, err)
		document, err := io.ReadAll(reader)
		require.NoError(t, err)
		assert.True(t, json.Valid(document))
		assert.Equal(t, fmt.Sprintf("%x", sha256.Sum256(document)), metadata.ContentHash)
		assert.True(t, utf8.ValidString(metadata.Name))
		assert.LessOrEqual(t, utf8.RuneCountInString(metadata.Name), 200)
		assert.Regexp(t, `^[1-9]\d{3}$`, metadata.CreatedAt.Year())
		assert.GreaterOrEqual(t, metadata.Revision, int32(0))
	})
}
