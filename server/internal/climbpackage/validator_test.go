package climbpackage_test

import (
	"bytes"
	"context"
	"io"
	"io/fs"
	"strings"
	"syscall"
	"testing"
	"testing/iotest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halfrope/server/internal/climbpackage"
	"halfrope/server/internal/climbpackage/packagetest"
)

const validDocument = `{"formatVersion":1,"climb":{"id":"3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b","name":"North Face",` +
	`"createdAt":"2026-06-01T10:30:00.1239+02:00","revision":3},"segments":[],"samples":[{"t":0}]}`

// editDocument returns validDocument with one substring replaced.
func editDocument(original, replacement string) []byte {
	return []byte(strings.Replace(validDocument, original, replacement, 1))
}

var invalidDocuments = map[string]struct {
	document        []byte
	expectedMessage string
}{
	"empty document":         {nil, "JSON syntax error at byte 0"},
	"syntax error in sample": {editDocument(`{"t":0}`, `{"t":NaN}`), "JSON syntax error"},
	"second document":        {[]byte(validDocument + "{}"), "JSON syntax error"},
	"excessive nesting":      {editDocument(`{"t":0}`, strings.Repeat("[", 20000)), "JSON syntax error"},
	"invalid UTF-8":          {editDocument("North", "\xff"), "not UTF-8"},
	"array document":         {[]byte("[]"), "formatVersion"},
	"missing formatVersion":  {editDocument(`"formatVersion":1,`, ""), "formatVersion"},
	"string formatVersion":   {editDocument(`:1,`, `:"1",`), "formatVersion"},
	"zero formatVersion":     {editDocument(`:1,`, `:0,`), "formatVersion"},
	"non-object climb":       {[]byte(`{"formatVersion":1,"climb":7}`), "climb.id"},
	"malformed id":           {editDocument("3f2b8c1e", "../../.."), "climb.id"},
	"null name":              {editDocument(`"North Face"`, "null"), "climb.name"},
	"201-character name":     {editDocument("North Face", strings.Repeat("é", 201)), "climb.name"},
	"oversized name":         {editDocument("North Face", strings.Repeat("a", 5000)), "climb.name"},
	"createdAt without zone": {editDocument("+02:00", ""), "climb.createdAt"},
	"createdAt in year 999":  {editDocument("2026", "0999"), "climb.createdAt"},
	"negative revision":      {editDocument(`:3}`, `:-1}`), "climb.revision"},
	"fractional revision":    {editDocument(`:3}`, `:1.5}`), "climb.revision"},
	"overflowing revision":   {editDocument(`:3}`, `:2147483648}`), "climb.revision"},
}

var sharedValidator = climbpackage.NewValidator(1)

func validatePackage(t *testing.T, gzipped []byte) (climbpackage.Metadata, error) {
	return sharedValidator.Validate(t.Context(), bytes.NewReader(gzipped))
}

func validateDocument(t *testing.T, document []byte) (climbpackage.Metadata, error) {
	return validatePackage(t, packagetest.Compress(document))
}

func TestValidateReturnsMetadata(t *testing.T) {
	actual, err := validateDocument(t, []byte(validDocument))

	require.NoError(t, err)
	assert.Equal(t, climbpackage.Metadata{
		ClimbID:     uuid.MustParse("3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b"),
		Name:        "North Face",
		CreatedAt:   time.Date(2026, time.June, 1, 8, 30, 0, 123_000_000, time.UTC),
		Revision:    3,
		ContentHash: "bc2f6777156e98e6be3871b71b1e685faf10025bd082b4a08db73f87a78d61f0",
	}, actual)
}

func TestValidateAcceptsAnyLayout(t *testing.T) {
	for name, document := range map[string][]byte{
		"samples before climb": editDocument(`,"climb":`, `,"samples":[],"climb":`),
		"samples inside climb": editDocument(`,"name":`, `,"samples":1,"name":`),
		"whitespace":           editDocument(`,"samples":`, ",\n  \"samples\": "),
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := validateDocument(t, document)

			require.NoError(t, err)
			assert.Equal(t, "North Face", actual.Name)
		})
	}
}

func TestValidateAcceptsNameOf200EscapedEmoji(t *testing.T) {
	actual, err := validateDocument(t, editDocument("North Face", strings.Repeat(`\ud83e\uddd7`, 200)))

	require.NoError(t, err)
	assert.Equal(t, strings.Repeat("🧗", 200), actual.Name)
}

func TestValidateNamesTheDefectOfInvalidDocument(t *testing.T) {
	for name, testCase := range invalidDocuments {
		t.Run(name, func(t *testing.T) {
			_, err := validateDocument(t, testCase.document)

			require.ErrorIs(t, err, climbpackage.ErrInvalid)
			assert.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}

func TestValidateReportsNewerVersionWhateverItsStructure(t *testing.T) {
	_, err := validateDocument(t, []byte(`{"climb":[],"formatVersion":2}`))

	assert.ErrorIs(t, err, climbpackage.ErrUnsupportedVersion)
}

func TestValidateRejectsEveryTruncation(t *testing.T) {
	gzipped := packagetest.Compress([]byte(validDocument))
	for length := range gzipped {
		_, err := validatePackage(t, gzipped[:length])

		require.ErrorIs(t, err, climbpackage.ErrInvalid, "length %d", length)
	}
}

func TestValidateRejectsWrongChecksum(t *testing.T) {
	gzipped := packagetest.Compress([]byte(validDocument))
	gzipped[len(gzipped)-8]++

	_, err := validatePackage(t, gzipped)

	assert.ErrorIs(t, err, climbpackage.ErrInvalid)
}

func TestValidateAcceptsDocumentAtSizeLimit(t *testing.T) {
	_, err := validateDocument(t, packagetest.PadJSON([]byte(validDocument), 32<<20))

	assert.NoError(t, err)
}

func TestValidateRejectsDocumentOneByteOverSizeLimit(t *testing.T) {
	_, err := validateDocument(t, packagetest.PadJSON([]byte(validDocument), 32<<20+1))

	assert.ErrorIs(t, err, climbpackage.ErrTooLarge)
}

func TestValidateDoesNotReportDiskErrorAsInvalidPackage(t *testing.T) {
	_, err := sharedValidator.Validate(t.Context(), iotest.ErrReader(&fs.PathError{Op: "read", Err: syscall.EIO}))

	require.ErrorIs(t, err, syscall.EIO)
	assert.NotErrorIs(t, err, climbpackage.ErrInvalid)
}

func TestValidateStopsWaitingForBufferOnCancellation(t *testing.T) {
	validator := climbpackage.NewValidator(1)
	reader, writer := io.Pipe()
	defer writer.Close()
	go func() { _, _ = validator.Validate(t.Context(), reader) }()
	_, err := writer.Write([]byte{0}) // Returns once the first validation holds the buffer.
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err = validator.Validate(ctx, bytes.NewReader(packagetest.Compress([]byte(validDocument))))

	assert.ErrorIs(t, err, context.Canceled)
}
