package httpapi

import (
	"context"
	"errors"
	"io"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
	"windrow/server/internal/speechmodel"
)

// downloadTimeout allows a whole 150 MB file at 100 kbit/s.
const downloadTimeout = 4 * time.Hour

// SpeechModelCatalog holds the imported speech models.
type SpeechModelCatalog interface {
	ListModels(ctx context.Context) ([]speechmodel.Model, error)
	OpenFile(ctx context.Context, modelID, fileName string) (speechmodel.File, io.ReadSeekCloser, error)
}

// SpeechModelHandler serves /speech-models.
type SpeechModelHandler struct {
	catalog SpeechModelCatalog
}

// NewSpeechModelHandler returns the handler of catalog's models.
func NewSpeechModelHandler(catalog SpeechModelCatalog) *SpeechModelHandler {
	return &SpeechModelHandler{catalog: catalog}
}

// ListSpeechModels handles GET /speech-models.
func (h *SpeechModelHandler) ListSpeechModels(c *gin.Context) {
	models, err := h.catalog.ListModels(c.Request.Context())
	replyWithJSON(c, openapi.SpeechModelManifest{Models: mapSlice(models, toAPISpeechModel)}, err)
}

// DownloadSpeechModelFile handles GET /speech-models/:id/files/:name.
func (h *SpeechModelHandler) DownloadSpeechModelFile(c *gin.Context, id, name string) {
	// Each range would cost one request to S3.
	if strings.Contains(c.GetHeader("Range"), ",") {
		abortWithError(c, domain.Errorf(domain.CodeInvalidRequest, "header Range has more than one range"))
		return
	}
	deadline := time.Now().Add(downloadTimeout)
	if err := http.NewResponseController(c.Writer).SetWriteDeadline(deadline); err != nil {
		abortWithError(c, err)
		return
	}
	ctx, cancel := context.WithDeadline(c.Request.Context(), deadline)
	defer cancel()

	file, content, err := h.catalog.OpenFile(ctx, id, name)
	if err != nil {
		abortWithError(c, err)
		return
	}
	defer content.Close()

	c.Header("Content-Type", "application/octet-stream")
	c.Header("ETag", strconv.Quote(file.SHA256))
	http.ServeContent(c.Writer, c.Request, file.Name, time.Time{}, errorLoggingReader{content, c})
}

// errorLoggingReader adds a store's read error to the request's log, because http.ServeContent discards it.
type errorLoggingReader struct {
	io.ReadSeeker
	ginContext *gin.Context
}

func (r errorLoggingReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.ReadSeeker.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		_ = r.ginContext.Error(err)
	}
	return byteCount, err
}

func toAPISpeechModel(model speechmodel.Model) openapi.SpeechModel {
	return openapi.SpeechModel{
		ID:        model.ID,
		ModelType: model.ModelType,
		Languages: model.Languages,
		Files:     mapSlice(model.Files, toAPISpeechModelFile),
	}
}

func toAPISpeechModelFile(file speechmodel.File) openapi.SpeechModelFile {
	return openapi.SpeechModelFile{Name: file.Name, SizeBytes: int(file.SizeBytes), Sha256: file.SHA256}
}
