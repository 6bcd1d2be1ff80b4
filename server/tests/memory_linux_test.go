package tests

import (
	"crypto/rand"
	"encoding/base64"
	"fmt"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"halfrope/server/internal/climbpackage"
	"halfrope/server/internal/climbpackage/packagetest"
)

// newPackageAtSizeLimit returns exactly 32 MiB of JSON that compresses to just under 8 MiB.
// Random padding takes the place of %s in memberFormat, a member of the top-level object.
func newPackageAtSizeLimit(b *testing.B, sampleCount int, memberFormat string) []byte {
	climb := packagetest.Climb{ID: climbID, SampleCount: sampleCount}
	randomBytes := make([]byte, (climbpackage.MaxGzipBytes-len(climb.Package()))*98/100)
	rand.Read(randomBytes)
	members := climb.JSON()[1:]
	padding := base64.StdEncoding.EncodeToString(randomBytes)
	padding += strings.Repeat("a", climbpackage.MaxJSONBytes-len(members)-len(memberFormat)-len(padding))

	document := fmt.Appendf(nil, "{"+memberFormat+",%s", padding, members)
	body := packagetest.Compress(document)
	require.Len(b, document, climbpackage.MaxJSONBytes)
	require.InEpsilon(b, climbpackage.MaxGzipBytes, len(body), 0.02)
	return body
}

func readPeakResidentMiB(b *testing.B, process *os.Process) float64 {
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", process.Pid))
	require.NoError(b, err)
	_, value, _ := strings.Cut(string(status), "VmHWM:")
	var peakKiB float64
	_, err = fmt.Sscan(value, &peakKiB)
	require.NoError(b, err)
	return peakKiB / 1024
}

// BenchmarkPeakMemory reports the server's peak resident memory during 64 concurrent uploads at
// both size limits. One huge key is the worst case, because encoding/json copies keys.
func BenchmarkPeakMemory(b *testing.B) {
	for name, body := range map[string][]byte{
		"samples":  newPackageAtSizeLimit(b, 72*3600, `"padding":"%s"`),
		"huge key": newPackageAtSizeLimit(b, 0, `"\n%s":0`),
	} {
		b.Run(name, func(b *testing.B) {
			server := startProcess(b, newStorage(b))
			for b.Loop() {
				owner := server.registerClient()
				responses := sendConcurrently(64, func(int) response { return owner.putClimb(climbID, body, noETag) })
				require.Equal(b, map[int]int{200: 64}, countStatuses(responses))
			}
			b.ReportMetric(readPeakResidentMiB(b, server.process), "peak-MiB")
		})
	}
}
