package httpapi

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"errors"
	"io"
	"sync"

	"github.com/gin-gonic/gin"
	casesensitivejson "sigs.k8s.io/json"

	"windrow/server/internal/domain"
)

const maxBodySizeBytes = 2 << 20

var gzipMagicNumber = []byte{0x1f, 0x8b}

// A new gzip.Reader allocates 40 KB, which is twenty times the usual body.
var gzipReaders = sync.Pool{New: func() any { return new(gzip.Reader) }}

// readBody returns the decompressed body. It detects gzip by content, because React
// Native on Android removes Content-Encoding from a request with a binary body.
func readBody(reader io.Reader) ([]byte, error) {
	body, err := readWithinLimit(reader)
	if err != nil || !bytes.HasPrefix(body, gzipMagicNumber) {
		return body, err
	}
	decompressor := gzipReaders.Get().(*gzip.Reader)
	defer gzipReaders.Put(decompressor)
	if err := decompressor.Reset(bytes.NewReader(body)); err != nil {
		return nil, domain.Errorf(domain.CodeInvalidRequest, "body has an invalid gzip header")
	}
	return readWithinLimit(decompressor)
}

func readWithinLimit(reader io.Reader) ([]byte, error) {
	body, err := io.ReadAll(io.LimitReader(reader, maxBodySizeBytes+1))
	if err != nil {
		return nil, domain.Errorf(domain.CodeInvalidRequest, "body is incomplete or corrupt")
	}
	if len(body) > maxBodySizeBytes {
		return nil, domain.Errorf(domain.CodePayloadTooLarge, "body size exceeds limit %d bytes", maxBodySizeBytes)
	}
	return body, nil
}

// bindJSON decodes the validated body into destination, or replies with 400 and returns false.
func bindJSON(c *gin.Context, destination any) bool {
	// encoding/json ignores case, so it would take an unvalidated "TEXT" property for "text".
	err := casesensitivejson.UnmarshalCaseSensitivePreserveInts(c.MustGet(gin.BodyBytesKey).([]byte), destination)
	if err == nil {
		return true
	}
	fieldName := "body"
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		fieldName = typeError.Field
	}
	abortWithError(c, domain.Errorf(domain.CodeInvalidRequest, "%s cannot be decoded as its declared type", fieldName))
	return false
}
