// Package climbpackage validates packages, which are gzipped .climb.json documents.
package climbpackage

import (
	"bytes"
	"compress/gzip"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
)

// The size limits of a package. The app enforces the same ones.
const (
	MaxGzipBytes = 8 << 20
	MaxJSONBytes = 32 << 20
)

// Errors that wrap these never quote the package, so their text is safe to log and to return.
var (
	ErrInvalid            = errors.New("invalid package")
	ErrTooLarge           = errors.New("package too large")
	ErrUnsupportedVersion = errors.New("unsupported formatVersion")
)

// Validator validates packages in a fixed set of buffers, which bounds its memory use.
type Validator struct {
	buffers chan *bytes.Buffer
}

// NewValidator returns a Validator that runs at most concurrency validations at a time.
func NewValidator(concurrency int64) *Validator {
	// The spare capacity keeps Buffer.ReadFrom from reallocating at the size limit.
	const bufferCapacity = MaxJSONBytes + 1 + bytes.MinRead

	buffers := make(chan *bytes.Buffer, concurrency)
	for range concurrency {
		buffers <- bytes.NewBuffer(make([]byte, 0, bufferCapacity))
	}
	return &Validator{buffers: buffers}
}

// Validate waits for a free buffer, then checks the package. It holds the buffer while it
// reads, so gzipped should be a local file and not a network stream.
func (v *Validator) Validate(ctx context.Context, gzipped io.Reader) (Metadata, error) {
	var buffer *bytes.Buffer
	select {
	case buffer = <-v.buffers:
		defer func() { v.buffers <- buffer }()
	case <-ctx.Done():
		return Metadata{}, fmt.Errorf("wait for a validation buffer: %w", ctx.Err())
	}

	buffer.Reset()
	err := decompress(buffer, gzipped)
	if errors.As(err, new(*fs.PathError)) {
		return Metadata{}, fmt.Errorf("read package: %w", err)
	}
	if err != nil {
		return Metadata{}, fmt.Errorf("%w: corrupt gzip stream: %w", ErrInvalid, err)
	}
	if buffer.Len() > MaxJSONBytes {
		return Metadata{}, fmt.Errorf("%w: uncompressed size exceeds %d bytes", ErrTooLarge, MaxJSONBytes)
	}
	return parseMetadata(buffer.Bytes())
}

// decompress stops one byte past MaxJSONBytes.
func decompress(buffer *bytes.Buffer, gzipped io.Reader) error {
	reader, err := gzip.NewReader(gzipped)
	if err != nil {
		return err
	}
	_, err = buffer.ReadFrom(io.LimitReader(reader, MaxJSONBytes+1))
	return err
}
