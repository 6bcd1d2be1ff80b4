package httpapi

import (
	"errors"
	"io"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"halfrope/server/internal/climbpackage"
)

const packageMediaType = "application/gzip"

func isUpload(c *gin.Context) bool {
	route := getRoute(c)
	return route == routePutClimb || route == routeCreateShare
}

// checkUpload rejects an upload by its headers where it can, and limits the body's size.
func checkUpload(c *gin.Context) error {
	if !isUpload(c) {
		return nil
	}
	if !strings.EqualFold(c.ContentType(), packageMediaType) {
		return errUnsupportedMediaType
	}
	if c.Request.ContentLength > climbpackage.MaxGzipBytes {
		return errBodyTooLarge
	}
	// net/http inspects the original request's Body to decide whether to reuse the connection.
	request := *c.Request
	request.Body = uploadBody{http.MaxBytesReader(c.Writer, request.Body, climbpackage.MaxGzipBytes)}
	c.Request = &request
	return nil
}

// uploadBody marks read errors as the client's, since io.Copy does not tell them from disk errors.
type uploadBody struct {
	io.ReadCloser
}

func (b uploadBody) Read(buffer []byte) (int, error) {
	byteCount, err := b.ReadCloser.Read(buffer)
	switch {
	case err == nil || errors.Is(err, io.EOF):
		return byteCount, err
	case errors.As(err, new(*http.MaxBytesError)):
		return byteCount, errBodyTooLarge
	default:
		return byteCount, errIncompleteBody
	}
}
