package httpapi

import (
	"bytes"
	"cmp"
	"errors"
	"io"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"windrow/server/internal/domain"
)

var validationOptions = &openapi3filter.Options{
	// requireSession has run already.
	AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
	SkipSettingDefaults: true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateDateTime)),
	},
}

// validateDateTime replaces kin-openapi's pattern, which accepts February 30.
func validateDateTime(value string) error {
	if new(time.Time).UnmarshalText([]byte(value)) != nil {
		return errors.New("not an RFC 3339 timestamp")
	}
	return nil
}

// validateRequests checks a request's parameters and body against openapi.yaml, and
// keeps the body for bindJSON.
func validateRequests(routes routeTable) gin.HandlerFunc {
	return func(c *gin.Context) {
		route := routes.getRoute(c)
		var body []byte
		if route.Operation.RequestBody != nil {
			var err error
			if body, err = readBody(c.Request.Body); err != nil {
				abortWithError(c, err)
				return
			}
			c.Set(gin.BodyBytesKey, body)
		}
		// The validator reads any body without a limit, even where the operation has none.
		request := c.Request.WithContext(c.Request.Context())
		request.Body = io.NopCloser(bytes.NewReader(body))

		pathParams := make(map[string]string, len(c.Params))
		for _, param := range c.Params {
			pathParams[param.Key] = param.Value
		}
		err := openapi3filter.ValidateRequest(request.Context(), &openapi3filter.RequestValidationInput{
			Request: request, PathParams: pathParams, Route: route, Options: validationOptions,
		})
		if err != nil {
			abortWithError(c, describeValidationError(err))
		}
	}
}

// describeValidationError names the field and the rule. It never uses err's own text,
// which quotes the rejected value.
func describeValidationError(err error) error {
	fieldName, rule := "body", "must be one JSON value with Content-Type application/json"
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		fieldName, rule = requestError.Parameter.Name, "is not valid"
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		fieldName, rule = cmp.Or(strings.Join(schemaError.JSONPointer(), "."), fieldName), schemaError.Reason
	}
	return domain.Errorf(domain.CodeInvalidRequest, "%s: %s", fieldName, rule)
}

func requireMatchingID(pathID, bodyID string) error {
	if pathID != bodyID {
		return domain.Errorf(domain.CodeInvalidRequest, "id differs from the path's id")
	}
	return nil
}
