package httpapi

import (
	"cmp"

	"github.com/gin-gonic/gin"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
)

// UpsertEncounter handles PUT /encounters/:id.
func (h *SyncHandler) UpsertEncounter(c *gin.Context, id string) {
	var body openapi.Encounter
	if !bindJSON(c, &body) {
		return
	}
	encounter := toDomainEncounter(body)
	if err := cmp.Or(requireMatchingID(id, body.ID), encounter.Normalize()); err != nil {
		abortWithError(c, err)
		return
	}
	winner, err := h.store.UpsertEncounter(c.Request.Context(), getUserID(c), encounter)
	replyWithJSON(c, toAPIEncounter(winner), err)
}

// DeleteEncounter handles DELETE /encounters/:id.
func (h *SyncHandler) DeleteEncounter(c *gin.Context, id string) {
	h.deleteRow(c, domain.EntityEncounter, id)
}

func toDomainEncounter(encounter openapi.Encounter) domain.Encounter {
	return domain.Encounter{
		ID:               encounter.ID,
		PatientLabel:     encounter.PatientLabel,
		Setting:          string(encounter.Setting),
		Reason:           encounter.Reason,
		SpokenLanguages:  encounter.SpokenLanguages,
		Status:           string(encounter.Status),
		StartedAt:        encounter.StartedAt,
		EndedAt:          encounter.EndedAt,
		DurationSec:      encounter.DurationSec,
		AdmissionID:      encounter.AdmissionID,
		FailedChunkCount: getValueOrZero(encounter.FailedChunkCount),
		UpdatedAt:        encounter.UpdatedAt,
	}
}

func toAPIEncounter(encounter domain.Encounter) openapi.Encounter {
	return openapi.Encounter{
		ID:               encounter.ID,
		UserID:           &encounter.UserID,
		PatientLabel:     encounter.PatientLabel,
		Setting:          openapi.Setting(encounter.Setting),
		Reason:           encounter.Reason,
		SpokenLanguages:  encounter.SpokenLanguages,
		Status:           openapi.EncounterStatus(encounter.Status),
		StartedAt:        encounter.StartedAt,
		EndedAt:          encounter.EndedAt,
		DurationSec:      encounter.DurationSec,
		AdmissionID:      encounter.AdmissionID,
		FailedChunkCount: &encounter.FailedChunkCount,
		UpdatedAt:        encounter.UpdatedAt,
	}
}
