package httpapi_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"halfrope/server/internal/cloud"
	"halfrope/server/internal/httpapi"
)

func TestPanicIsLoggedWithoutShareCode(t *testing.T) {
	gin.SetMode(gin.ReleaseMode)
	rateLimiters, err := httpapi.NewRateLimiters(httpapi.RateLimits{
		RequestsPerMinute: 1, ShareLookupsPerMinute: 1, RegistrationsPerHour: 1,
	})
	require.NoError(t, err)
	defer rateLimiters.Close()
	var log bytes.Buffer
	router, err := httpapi.NewRouter(httpapi.Options{
		Service:      &cloud.Service{Now: func() time.Time { panic("clock failure") }},
		RateLimiters: rateLimiters,
		Logger:       slog.New(slog.NewJSONHandler(&log, nil)),
	})
	require.NoError(t, err)
	recorder := httptest.NewRecorder()

	router.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/shares/0123456789AB", nil))

	assert.Equal(t, http.StatusInternalServerError, recorder.Code)
	assert.JSONEq(t, `{"code": "internal_error", "message": "Internal Server Error"}`, recorder.Body.String())
	assert.Contains(t, log.String(), "panic: clock failure")
	assert.NotContains(t, log.String(), "0123456789AB")
}
