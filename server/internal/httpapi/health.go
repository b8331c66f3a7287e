package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

const readinessTimeout = 3 * time.Second

// Pinger checks the connection to PostgreSQL.
type Pinger interface {
	Ping(ctx context.Context) error
}

// HealthHandler serves the liveness and readiness probes.
type HealthHandler struct {
	database Pinger
}

// NewHealthHandler returns a HealthHandler on database.
func NewHealthHandler(database Pinger) *HealthHandler {
	return &HealthHandler{database: database}
}

// CheckLiveness handles GET /healthz.
func (h *HealthHandler) CheckLiveness(c *gin.Context) {
	c.Status(http.StatusOK)
}

// CheckReadiness handles GET /readyz. It ignores Redis, without which sign-in and sync still work.
func (h *HealthHandler) CheckReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	if err := h.database.Ping(ctx); err != nil {
		abortWithError(c, err)
		return
	}
	c.Status(http.StatusOK)
}
