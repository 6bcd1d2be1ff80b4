package tests

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halfrope/server/internal/openapi"
)

type response struct {
	status int
	header http.Header
	body   []byte
}

func readResponse(received *http.Response) (response, error) {
	defer received.Body.Close()
	body, err := io.ReadAll(received.Body)
	return response{status: received.StatusCode, header: received.Header, body: body}, err
}

func decodeBody[T any](tb testing.TB, received response, expectedStatus int) T {
	tb.Helper()
	require.Equal(tb, expectedStatus, received.status, "%.200q", received.body)
	var decoded T
	require.NoError(tb, json.Unmarshal(received.body, &decoded))
	return decoded
}

func assertError(tb testing.TB, received response, expectedStatus int, expectedCode openapi.ErrorCode) {
	tb.Helper()
	assert.Equal(tb, expectedCode, decodeBody[openapi.Error](tb, received, expectedStatus).Code)
}

var loadContract = sync.OnceValues(func() (routers.Router, error) {
	openapi3filter.RegisterBodyDecoder("application/gzip", openapi3filter.FileBodyDecoder)
	document, err := openapi3.NewLoader().LoadFromFile("../openapi.yaml")
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// assertMatchesContract checks the status, headers and body against openapi.yaml.
func assertMatchesContract(tb testing.TB, request *http.Request, received response) {
	tb.Helper()
	assert.NoError(tb, validateResponse(request, received), "%s %s: %d", request.Method, request.URL, received.status)
}

func validateResponse(request *http.Request, received response) error {
	contract, err := loadContract()
	if err != nil {
		return err
	}
	route, _, err := contract.FindRoute(request)
	if err != nil {
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 received.status,
		Header:                 received.header,
		Body:                   io.NopCloser(bytes.NewReader(received.body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}

// sendConcurrently starts requestCount calls of send at once and returns their responses by index.
func sendConcurrently(requestCount int, send func(index int) response) []response {
	responses := make([]response, requestCount)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() {
			<-start
			responses[index] = send(index)
		})
	}
	close(start)
	group.Wait()
	return responses
}

func countStatuses(responses []response) map[int]int {
	counts := make(map[int]int)
	for _, received := range responses {
		counts[received.status]++
	}
	return counts
}
