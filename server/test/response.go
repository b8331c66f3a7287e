package test

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/domain"
	"windrow/server/internal/openapi"
)

// Response is a reply that has been read whole.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// RequireStatus shows the body when the status differs.
func RequireStatus(t testing.TB, response Response, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, "body: %.500s", response.Body)
}

// Decode requires status 200 and returns the JSON body.
func Decode[T any](t testing.TB, response Response) T {
	t.Helper()
	RequireStatus(t, response, http.StatusOK)
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireError requires an error reply, and returns its message.
func RequireError(t testing.TB, response Response, expectedStatus int, expectedCode domain.ErrorCode) string {
	t.Helper()
	RequireStatus(t, response, expectedStatus)
	var body openapi.Error
	require.NoError(t, json.Unmarshal(response.Body, &body))
	require.Equal(t, expectedCode, domain.ErrorCode(body.Code))
	return body.Message
}

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(spec)
})

// validateResponse makes every test a contract test, since the app rejects a JSON reply
// that does not match openapi.yaml.
func validateResponse(request *http.Request, response Response) error {
	router, err := loadSpecRouter()
	if err != nil {
		return err
	}
	route, _, _ := router.FindRoute(request)
	isPlainJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") &&
		response.Header.Get("Content-Encoding") == ""
	if route == nil || !isPlainJSON {
		return nil
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
