package httpapi

import (
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"runtime"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
)

const requestIDKey = "requestID"

// logRequests writes one record per request. It logs the route's template, since a URL
// holds whatever the client put there.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		requestID := rand.Text()
		c.Set(requestIDKey, requestID)

		c.Next()

		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("userId", getUserID(c)),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMs", time.Since(startedAt).Milliseconds()),
			slog.String("clientIp", c.ClientIP()),
		}
		if err := c.Errors.Last(); err != nil {
			attributes = append(attributes, slog.String("error", err.Error()))
		}
		level := slog.LevelInfo
		if c.Writer.Status() >= http.StatusInternalServerError {
			level = slog.LevelError
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// recoverPanics has no writer, because Gin's own panic report holds the request's headers.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		// Only the runtime's own panic values are certain to hold no clinical text.
		description := fmt.Sprintf("value of type %T", recovered)
		if runtimeError, ok := recovered.(runtime.Error); ok {
			description = runtimeError.Error()
		}
		abortWithError(c, fmt.Errorf("panic: %s\n%s", description, debug.Stack()))
	})
}
