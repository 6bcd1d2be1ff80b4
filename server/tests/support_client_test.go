package tests

import (
	"bytes"
	"crypto/rand"
	"encoding/hex"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halfrope/server/internal/openapi"
)

// endpoint is a server's address and the connections to it.
type endpoint struct {
	tb         testing.TB
	address    string
	httpClient *http.Client
}

func newEndpoint(tb testing.TB, address string) *endpoint {
	return &endpoint{tb: tb, address: address, httpClient: &http.Client{Transport: new(http.Transport)}}
}

// client sends requests with one key, or with none if key is empty.
type client struct {
	*endpoint
	key string
}

func (e *endpoint) newClient(key string) client {
	return client{endpoint: e, key: key}
}

// registerClient returns a client with a new account.
func (e *endpoint) registerClient() client {
	e.tb.Helper()
	registered := e.newClient(generateKey())
	require.Equal(e.tb, http.StatusNoContent, registered.putAccount().status)
	return registered
}

func generateKey() string {
	key := make([]byte, 16)
	rand.Read(key)
	return hex.EncodeToString(key)
}

func (c client) newRequest(method, path string, body io.Reader) *http.Request {
	request, err := http.NewRequestWithContext(c.tb.Context(), method, "http://"+c.address+path, body)
	if err != nil {
		panic(err)
	}
	if c.key != "" {
		request.Header.Set("Authorization", "Bearer "+c.key)
	}
	if body != nil {
		request.Header.Set("Content-Type", "application/gzip")
	}
	return request
}

func (c client) newClimbRequest(method, id string, body io.Reader, ifMatch string) *http.Request {
	request := c.newRequest(method, "/climbs/"+id, body)
	if ifMatch != noETag {
		request.Header.Set("If-Match", ifMatch)
	}
	return request
}

// sendUnchecked returns a transport error to the caller and does not check the contract.
func (c client) sendUnchecked(request *http.Request) (response, error) {
	received, err := c.httpClient.Do(request)
	if err != nil {
		return response{}, err
	}
	return readResponse(received)
}

// send fails the test on a transport error or a contract violation. It is safe for concurrent use.
func (c client) send(request *http.Request) response {
	c.tb.Helper()
	received, err := c.sendUnchecked(request)
	if assert.NoError(c.tb, err) {
		assertMatchesContract(c.tb, request, received)
	}
	return received
}

func (c client) putAccount() response {
	return c.send(c.newRequest(http.MethodPut, "/account", nil))
}

func (c client) getClimbs() response {
	return c.send(c.newRequest(http.MethodGet, "/climbs", nil))
}

func (c client) putClimb(id string, body []byte, ifMatch string) response {
	return c.send(c.newClimbRequest(http.MethodPut, id, bytes.NewReader(body), ifMatch))
}

func (c client) getClimb(id string) response {
	return c.send(c.newClimbRequest(http.MethodGet, id, nil, noETag))
}

func (c client) deleteClimb(id, ifMatch string) response {
	return c.send(c.newClimbRequest(http.MethodDelete, id, nil, ifMatch))
}

func (c client) postShare(body []byte) response {
	return c.send(c.newRequest(http.MethodPost, "/shares", bytes.NewReader(body)))
}

func (c client) getShare(code string) response {
	return c.send(c.newRequest(http.MethodGet, "/shares/"+code, nil))
}

func (c client) deleteShare(code string) response {
	return c.send(c.newRequest(http.MethodDelete, "/shares/"+code, nil))
}

func (c client) deleteAllShares() response {
	return c.send(c.newRequest(http.MethodDelete, "/shares", nil))
}

func (c client) getHealth() response {
	return c.send(c.newRequest(http.MethodGet, "/healthz", nil))
}

// mustPutClimb returns the new ETag.
func (c client) mustPutClimb(id string, body []byte, ifMatch string) string {
	c.tb.Helper()
	received := c.putClimb(id, body, ifMatch)
	require.Equal(c.tb, http.StatusOK, received.status, "%s", received.body)
	return received.header.Get("ETag")
}

// mustPostShare returns the new share code.
func (c client) mustPostShare(body []byte) string {
	c.tb.Helper()
	return decodeBody[openapi.Share](c.tb, c.postShare(body), http.StatusCreated).Code
}

func (c client) mustListClimbs() []openapi.ClimbSummary {
	c.tb.Helper()
	return decodeBody[openapi.ClimbList](c.tb, c.getClimbs(), http.StatusOK).Climbs
}
