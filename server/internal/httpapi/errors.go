package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
)

// statusClientClosedRequest is nginx's status for a client that disconnected. It appears only in the log.
const statusClientClosedRequest = 499

var statusByErrorCode = map[domain.ErrorCode]int{
	domain.CodeInvalidRequest:      http.StatusBadRequest,
	domain.CodeUnauthorized:        http.StatusUnauthorized,
	domain.CodeInvalidCode:         http.StatusUnauthorized,
	domain.CodeAccountDeleted:      http.StatusUnauthorized,
	domain.CodeNotFound:            http.StatusNotFound,
	domain.CodeEncounterNotReady:   http.StatusConflict,
	domain.CodeDeleted:             http.StatusGone,
	domain.CodePayloadTooLarge:     http.StatusRequestEntityTooLarge,
	domain.CodeTranscriptTooShort:  http.StatusUnprocessableEntity,
	domain.CodeRateLimited:         http.StatusTooManyRequests,
	domain.CodeInternal:            http.StatusInternalServerError,
	domain.CodeModelFailed:         http.StatusBadGateway,
	domain.CodeQueueUnavailable:    http.StatusServiceUnavailable,
	domain.CodeMailUnavailable:     http.StatusServiceUnavailable,
	domain.CodeDatabaseUnavailable: http.StatusServiceUnavailable,
	domain.CodeModelTimeout:        http.StatusGatewayTimeout,
	domain.CodeDraftPending:        http.StatusGatewayTimeout,
}

// abortWithError replies with the domain.Error in err's chain, or with a bare 500.
// The whole text of err goes to the log.
func abortWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	if errors.Is(err, context.Canceled) && c.Request.Context().Err() != nil {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	domainError, ok := errors.AsType[*domain.Error](err)
	if !ok {
		domainError = domain.Errorf(domain.CodeInternal, "internal error")
	}
	if domainError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(domainError.RetryAfter.Seconds()))))
	}
	c.Header("X-Request-Id", c.GetString(requestIDKey))
	c.AbortWithStatusJSON(statusByErrorCode[domainError.Code],
		openapi.Error{Code: openapi.ErrorCode(domainError.Code), Message: domainError.Message})
}

// replyWithJSON sends body with status 200, unless err is set.
func replyWithJSON(c *gin.Context, body any, err error) {
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, body)
}

// replyWithNoContent sends status 204, unless err is set.
func replyWithNoContent(c *gin.Context, err error) {
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}
