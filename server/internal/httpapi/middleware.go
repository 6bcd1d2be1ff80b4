package httpapi

import (
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
)

// logRequests writes one record a request. It logs no URL or header, because they hold share
// codes and keys.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()

		attributes := []slog.Attr{
			slog.String("route", getRoute(c)),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
		}
		if accountID := getPrincipal(c).accountID; accountID != 0 {
			attributes = append(attributes, slog.Int64("account_id", int64(accountID)))
		}
		if err := c.Errors.Last(); err != nil {
			attributes = append(attributes, slog.String("error", err.Error()))
		}

		ctx := c.Request.Context()
		level := slog.LevelInfo
		// A request that the client cancelled is not a server failure.
		if c.Writer.Status() >= http.StatusInternalServerError && ctx.Err() == nil {
			level = slog.LevelError
		}
		logger.LogAttrs(ctx, level, "request", attributes...)
	}
}

// recoverPanics gives Gin no writer, because its own report includes the request's URL.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// enableSendfile restores net/http's io.ReaderFrom, which Gin's writer hides, so that io.Copy
// sends a package with sendfile(2).
func enableSendfile(c *gin.Context) {
	if wrapper, ok := c.Writer.(interface{ Unwrap() http.ResponseWriter }); ok {
		c.Writer = sendfileWriter{ResponseWriter: c.Writer, underlying: wrapper.Unwrap()}
	}
}

type sendfileWriter struct {
	gin.ResponseWriter
	underlying http.ResponseWriter
}

func (w sendfileWriter) ReadFrom(source io.Reader) (int64, error) {
	w.WriteHeaderNow()
	return io.Copy(w.underlying, source)
}
