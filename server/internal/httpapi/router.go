// Package httpapi serves openapi.yaml over Gin.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"halfrope/server/internal/cloud"
	"halfrope/server/internal/openapi"
)

// Routes that a middleware treats specially, as getRoute returns them.
const (
	routeRegisterAccount = "PUT /account"
	routeGetClimb        = "GET /climbs/:cloudId"
	routePutClimb        = "PUT /climbs/:cloudId"
	routeCreateShare     = "POST /shares"
	routeGetShare        = "GET /shares/:code"
	routeGetHealth       = "GET /healthz"
)

// Options holds the router's dependencies and settings.
type Options struct {
	Service            *cloud.Service
	RateLimiters       *RateLimiters
	UploadLimits       UploadLimits
	Logger             *slog.Logger
	TrustedProxies     []string
	CORSAllowedOrigins []string
}

// NewRouter returns the API's handler.
func NewRouter(options Options) (http.Handler, error) {
	router := gin.New()
	router.HandleMethodNotAllowed = true
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}

	router.Use(logRequests(options.Logger), recoverPanics(), setSecurityHeaders, enableSendfile)
	if len(options.CORSAllowedOrigins) > 0 {
		corsConfig := newCORSConfig(options.CORSAllowedOrigins)
		if err := corsConfig.Validate(); err != nil {
			return nil, fmt.Errorf("CORS_ALLOWED_ORIGINS: %w", err)
		}
		router.Use(cors.New(corsConfig))
	}
	router.Use(abortOnError(options.RateLimiters.limitRequests))
	router.NoRoute(func(c *gin.Context) { writeError(c, errRouteNotFound) })
	router.NoMethod(func(c *gin.Context) { writeError(c, errMethodNotAllowed) })

	api := &handlers{service: options.Service}
	// These run before the generated code parses a parameter or passes on the body.
	routes := router.Group("",
		abortOnError(api.authenticate),
		abortOnError(options.RateLimiters.limitRoute),
		abortOnError(checkUpload),
		limitUploads(options.UploadLimits),
	)
	server := openapi.NewStrictHandlerWithOptions(api, nil, openapi.StrictGinServerOptions{
		RequestErrorHandlerFunc:  func(c *gin.Context, _ error) { writeError(c, errInvalidRequest) },
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	openapi.RegisterHandlersWithOptions(routes, server, openapi.GinServerOptions{
		// The generated error is dropped because it quotes the parameter's value.
		ErrorHandler: func(c *gin.Context, _ error, _ int) { writeError(c, errMalformedParameter) },
	})
	return router, nil
}

func newCORSConfig(allowedOrigins []string) cors.Config {
	return cors.Config{
		AllowOrigins:  allowedOrigins,
		AllowMethods:  []string{http.MethodGet, http.MethodPut, http.MethodPost, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type", "If-Match"},
		ExposeHeaders: []string{"ETag", "Retry-After"},
		MaxAge:        time.Hour,
	}
}

// getRoute returns the method and the path pattern, which contains no parameter values.
func getRoute(c *gin.Context) string {
	if c.FullPath() == "" {
		return "unmatched"
	}
	return c.Request.Method + " " + c.FullPath()
}
