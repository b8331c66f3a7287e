// Package httpapi serves openapi.yaml on Gin, with one handler file per resource.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/gin-gonic/gin"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
)

const handlerTimeout = 15 * time.Second

// routesWithOwnTimeout can outlast handlerTimeout by design.
var routesWithOwnTimeout = []string{
	"POST /notes/draft",
	"GET /events",
	"GET /speech-models/:id/files/:name",
	"DELETE /me",
}

// Handlers together implement the generated openapi.ServerInterface.
type Handlers struct {
	*AuthHandler
	*ProfileHandler
	*SyncHandler
	*EventHandler
	*DraftHandler
	*SpeechModelHandler
	*HealthHandler
}

// RouterOptions are the dependencies and settings of the router.
type RouterOptions struct {
	Handlers      Handlers
	Authenticator Authenticator
	// TrustedProxies are the addresses or CIDR ranges whose X-Forwarded-For is used.
	TrustedProxies []string
	Logger         *slog.Logger
}

func init() {
	// Gin's default mode prints unstructured text to standard output.
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the engine that serves every operation.
func NewRouter(options RouterOptions) (*gin.Engine, error) {
	routes, err := loadRouteTable()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	router.Use(logRequests(options.Logger), forbidCaching, recoverPanics())
	router.NoRoute(func(c *gin.Context) {
		abortWithError(c, domain.Errorf(domain.CodeNotFound, "no operation has this method and path"))
	})

	// The body is read only after authentication, and handlerTimeout starts only after a
	// slow link has delivered it.
	operations := router.Group("", requireSession(routes, options.Authenticator), validateRequests(routes), limitHandlerTime)
	openapi.RegisterHandlersWithOptions(operations, options.Handlers, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, _ error, _ int) {
			abortWithError(c, domain.Errorf(domain.CodeInvalidRequest, "a path or query parameter is malformed"))
		},
	})
	return router, nil
}

// forbidCaching keeps replies out of proxies and out of the phone's unencrypted HTTP cache.
func forbidCaching(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
}

func limitHandlerTime(c *gin.Context) {
	if slices.Contains(routesWithOwnTimeout, getRouteName(c)) {
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), handlerTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}
