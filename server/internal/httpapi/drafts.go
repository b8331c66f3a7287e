package httpapi

import (
	"context"
	"crypto/rand"

	"github.com/gin-gonic/gin"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
)

// DraftService drafts a note and waits for it.
type DraftService interface {
	DraftNote(ctx context.Context, request domain.DraftRequest) (domain.Note, error)
}

// DraftHandler serves POST /notes/draft.
type DraftHandler struct {
	service DraftService
}

// NewDraftHandler returns a DraftHandler.
func NewDraftHandler(service DraftService) *DraftHandler {
	return &DraftHandler{service: service}
}

// DraftNote replies with the new draft, or with the stored note that it may not replace.
func (h *DraftHandler) DraftNote(c *gin.Context) {
	var body openapi.DraftRequest
	if !bindJSON(c, &body) {
		return
	}
	request, err := toDomainDraftRequest(getUserID(c), body)
	if err != nil {
		abortWithError(c, err)
		return
	}
	note, err := h.service.DraftNote(c.Request.Context(), request)
	replyWithJSON(c, toAPINote(note), err)
}

func toDomainDraftRequest(userID string, body openapi.DraftRequest) (domain.DraftRequest, error) {
	request := domain.DraftRequest{
		DraftRequestKey: domain.DraftRequestKey{UserID: userID, RequestID: rand.Text()},
		EncounterID:     body.EncounterID,
		NoteType:        string(body.Type),
		Language:        body.Language,
		TimeZone:        getValueOrZero(body.TimeZone),
		BaseUpdatedAt:   body.BaseUpdatedAt,
	}
	if body.RequestID != nil {
		request.RequestID = *body.RequestID
	}
	err := request.Normalize()
	return request, err
}
