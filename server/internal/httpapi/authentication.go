package httpapi

import (
	"context"
	"errors"
	"regexp"

	"github.com/gin-gonic/gin"

	"halfrope/server/internal/cloud"
	"halfrope/server/internal/database"
)

var authorizationPattern = regexp.MustCompile(`^(?i:Bearer) +([0-9a-f]{32})$`)

// principal is the sender of a request. It is the zero value on a public route.
type principal struct {
	key string
	// accountID is 0, which no account has, unless the key was found to be registered.
	accountID database.AccountID
}

type principalContextKey struct{}

// authenticate requires a registered key on every route that it does not exempt by name.
func (h *handlers) authenticate(c *gin.Context) error {
	route := getRoute(c)
	if route == routeGetShare || route == routeGetHealth {
		return nil
	}
	match := authorizationPattern.FindStringSubmatch(c.GetHeader("Authorization"))
	if match == nil {
		return errMalformedKey
	}
	key := match[1]
	if route == routeGetClimb { // Service.OpenClimb checks the key itself.
		c.Set(principalContextKey{}, principal{key: key})
		return nil
	}

	accountID, err := h.service.Authenticate(c.Request.Context(), key)
	isNewRegistration := route == routeRegisterAccount && errors.Is(err, cloud.ErrUnknownKey)
	if err != nil && !isNewRegistration {
		return err
	}
	c.Set(principalContextKey{}, principal{key: key, accountID: accountID})
	return nil
}

func getPrincipal(c *gin.Context) principal {
	value, _ := c.Get(principalContextKey{})
	caller, _ := value.(principal)
	return caller
}

// unwrapContext returns the request's own context and its principal. The generated code passes
// handlers the pooled *gin.Context, which is never cancelled and which database/sql would read
// after Gin has reused it.
func unwrapContext(ctx context.Context) (context.Context, principal) {
	c := ctx.(*gin.Context)
	return c.Request.Context(), getPrincipal(c)
}
