package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"halfrope/server/internal/climbpackage"
	"halfrope/server/internal/cloud"
	"halfrope/server/internal/database"
	"halfrope/server/internal/filestore"
	"halfrope/server/internal/openapi"
)

var (
	errInvalidRequest       = errors.New("invalid request")
	errMalformedParameter   = fmt.Errorf("%w: cloudId must be a UUID and If-Match one strong ETag", errInvalidRequest)
	errIncompleteBody       = fmt.Errorf("%w: body is incomplete", errInvalidRequest)
	errBodyTooLarge         = fmt.Errorf("%w: body exceeds %d bytes", climbpackage.ErrTooLarge, climbpackage.MaxGzipBytes)
	errMalformedKey         = errors.New("expected a bearer key of 32 lowercase hexadecimal characters")
	errRouteNotFound        = errors.New("route not found")
	errMethodNotAllowed     = errors.New("method not allowed")
	errUnsupportedMediaType = errors.New("expected Content-Type " + packageMediaType)
	errRateLimited          = errors.New("rate limit exceeded")
	errTooManyUploads       = errors.New("MAX_CONCURRENT_UPLOADS reached")
	errUnhealthy            = errors.New("health check failed")
)

// errorResponses is the one mapping from errors to responses. Any other error is a 500.
var errorResponses = []struct {
	err    error
	status int
	code   openapi.ErrorCode
}{
	{errInvalidRequest, http.StatusBadRequest, openapi.ErrorCodeInvalidRequest},
	{errMalformedKey, http.StatusUnauthorized, openapi.ErrorCodeUnauthorized},
	{cloud.ErrUnknownKey, http.StatusUnauthorized, openapi.ErrorCodeUnauthorized},
	{errRouteNotFound, http.StatusNotFound, openapi.ErrorCodeNotFound},
	{database.ErrNotFound, http.StatusNotFound, openapi.ErrorCodeNotFound},
	{errMethodNotAllowed, http.StatusMethodNotAllowed, openapi.ErrorCodeMethodNotAllowed},
	{cloud.ErrQuotaExceeded, http.StatusConflict, openapi.ErrorCodeQuotaExceeded},
	{cloud.ErrPreconditionFailed, http.StatusPreconditionFailed, openapi.ErrorCodePreconditionFailed},
	{climbpackage.ErrTooLarge, http.StatusRequestEntityTooLarge, openapi.ErrorCodePackageTooLarge},
	{errUnsupportedMediaType, http.StatusUnsupportedMediaType, openapi.ErrorCodeUnsupportedMediaType},
	{climbpackage.ErrInvalid, http.StatusUnprocessableEntity, openapi.ErrorCodeInvalidPackage},
	{climbpackage.ErrUnsupportedVersion, http.StatusUnprocessableEntity, openapi.ErrorCodeUnsupportedFormatVersion},
	{errRateLimited, http.StatusTooManyRequests, openapi.ErrorCodeRateLimited},
	{errTooManyUploads, http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable},
	{errUnhealthy, http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable},
	{database.ErrUnavailable, http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable},
	{context.DeadlineExceeded, http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable},
	{context.Canceled, http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable},
	{filestore.ErrLowDiskSpace, http.StatusInsufficientStorage, openapi.ErrorCodeInsufficientStorage},
}

// abortOnError turns a check into a middleware that ends the request if the check fails.
func abortOnError(check func(*gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := check(c); err != nil {
			writeError(c, err)
		}
	}
}

// writeError ends the request and records err for the request log. Only a client error's text
// is sent: a server error's can name paths, addresses and SQL.
func writeError(c *gin.Context, err error) {
	_ = c.Error(err) // Returns its argument.
	c.Abort()
	if c.Writer.Written() {
		return
	}

	status, code := classifyError(err)
	message := err.Error()
	if status >= http.StatusInternalServerError {
		message = http.StatusText(status)
	}
	if status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	c.JSON(status, openapi.Error{Code: code, Message: message})
}

func classifyError(err error) (status int, code openapi.ErrorCode) {
	for _, response := range errorResponses {
		if errors.Is(err, response.err) {
			return response.status, response.code
		}
	}
	return http.StatusInternalServerError, openapi.ErrorCodeInternalError
}
