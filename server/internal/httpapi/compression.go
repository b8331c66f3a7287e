package httpapi

import (
	"net/http"

	"github.com/klauspost/compress/gzhttp"
)

const (
	// A shorter reply fits one packet with or without compression.
	minCompressedSizeBytes = 1024
	// The library's default makes a page of segments 4% larger.
	compressionLevel = 7
)

// CompressReplies gzips the JSON replies of handler. Compression would break the byte
// ranges of speech model files.
func CompressReplies(handler http.Handler) (http.Handler, error) {
	wrapHandler, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes([]string{"application/json"}),
		gzhttp.MinSize(minCompressedSizeBytes),
		gzhttp.CompressionLevel(compressionLevel),
		gzhttp.EnableZstd(false),
	)
	if err != nil {
		return nil, err
	}
	return wrapHandler(handler), nil
}
