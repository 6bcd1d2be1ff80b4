// Package packagetest builds packages for tests and benchmarks.
package packagetest

import (
	"bytes"
	"cmp"
	"compress/gzip"
	"encoding/json"
	"fmt"
	"math/rand/v2"
)

// Climb describes a document. Equal values give equal bytes.
type Climb struct {
	ID       string
	Name     string
	Revision int
	// CreatedAt defaults to 2026-06-01T08:30:00.000Z.
	CreatedAt string
	// SampleCount is the climb's duration in seconds.
	SampleCount int
}

// JSON returns the document, with noisy sensor values so that it compresses like a recording.
func (c Climb) JSON() []byte {
	climb, err := json.Marshal(map[string]any{
		"id":        c.ID,
		"name":      c.Name,
		"createdAt": cmp.Or(c.CreatedAt, "2026-06-01T08:30:00.000Z"),
		"revision":  c.Revision,
	})
	if err != nil {
		panic(err)
	}

	document := fmt.Appendf(nil, `{"formatVersion":1,"climb":%s,"segments":[],"samples":[`, climb)
	random := rand.New(rand.NewPCG(1, uint64(c.Revision)))
	for index := range c.SampleCount {
		if index > 0 {
			document = append(document, ',')
		}
		heightM := float64(index)*0.01 + random.NormFloat64()*0.15
		document = fmt.Appendf(document,
			`{"t":%d,"pressureHpa":%.3f,"heightM":%.2f,"lat":%.6f,"lon":%.6f,"gpsAccM":%d}`,
			index*1000+random.IntN(40), 900-heightM*0.11, heightM,
			46.5+random.NormFloat64()*3e-5, 11.8+random.NormFloat64()*3e-5, 4+random.IntN(12))
	}
	return append(document, "]}"...)
}

// Package returns the gzipped document.
func (c Climb) Package() []byte {
	return Compress(c.JSON())
}

// Compress gzips content.
func Compress(content []byte) []byte {
	var buffer bytes.Buffer
	writer, _ := gzip.NewWriterLevel(&buffer, gzip.BestSpeed) // The level is valid.
	_, _ = writer.Write(content)                              // A bytes.Buffer cannot fail.
	_ = writer.Close()
	return buffer.Bytes()
}

// PadJSON appends spaces to document until it is sizeBytes long.
func PadJSON(document []byte, sizeBytes int) []byte {
	return append(document, bytes.Repeat([]byte{' '}, sizeBytes-len(document))...)
}
