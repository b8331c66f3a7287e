package test

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"windrow/server/internal/openapi"
)

// Without keep-alives, a finished request leaves no connection or goroutine behind.
var httpClient = &http.Client{Timeout: WaitTimeout, Transport: &http.Transport{DisableKeepAlives: true}}

// Client is one device that calls one instance.
type Client struct {
	Token string
	User  openapi.User

	t               testing.TB
	baseURL         string
	header          http.Header
	retriesAfter503 bool
	skipsValidation bool
}

// NewClient returns a client with no token.
func (s *Server) NewClient() Client {
	return Client{t: s.t, baseURL: s.URL, header: http.Header{"Content-Type": {"application/json"}}}
}

// RequestCode calls POST /auth/code.
func (s *Server) RequestCode(email string) Response {
	s.t.Helper()
	return s.NewClient().Post("/auth/code", openapi.SignInCodeRequest{Email: email})
}

// ReceiveCode requests a code and reads it from the mail.
func (s *Server) ReceiveCode(email string) string {
	s.t.Helper()
	RequireStatus(s.t, s.RequestCode(email), http.StatusNoContent)
	return s.Inbox.GetLastCode(email)
}

// VerifyCode calls POST /auth/verify.
func (s *Server) VerifyCode(email, code string) Response {
	s.t.Helper()
	return s.NewClient().Post("/auth/verify", openapi.SignInVerification{Email: email, Code: code})
}

// SignIn returns a client with a new session of email's account.
func (s *Server) SignIn(email string) Client {
	s.t.Helper()
	result := Decode[openapi.SignInResult](s.t, s.VerifyCode(email, s.ReceiveCode(email)))
	client := s.NewClient()
	client.Token, client.User = result.Token, result.User
	return client
}

// WithServer returns the same device calling another instance.
func (c Client) WithServer(server *Server) Client {
	c.baseURL = server.URL
	return c
}

// WithHeader returns a client that sets one more header on each request.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// WithRetries returns a client whose Send repeats a request that gets 503, as the app does.
// After an outage, each pooled connection that it broke can fail one request.
func (c Client) WithRetries() Client {
	c.retriesAfter503 = true
	return c
}

// WithoutValidation returns a client that keeps the check against openapi.yaml out of a benchmark.
func (c Client) WithoutValidation() Client {
	c.skipsValidation = true
	return c
}

// Get sends a GET request.
func (c Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Put sends a PUT request.
func (c Client) Put(path string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPut, path, body)
}

// Post sends a POST request.
func (c Client) Post(path string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Send is TrySend that fails the test on an error.
func (c Client) Send(method, path string, body any) Response {
	c.t.Helper()
	ctx, cancel := context.WithTimeout(c.t.Context(), WaitTimeout)
	defer cancel()
	for {
		response, err := c.TrySend(ctx, method, path, body)
		require.NoError(c.t, err)
		if !c.retriesAfter503 || response.Status != http.StatusServiceUnavailable {
			return response
		}
		time.Sleep(PollInterval)
	}
}

// TrySend sends a []byte body as it is, and any other as JSON. It fails when there is no
// reply, or when the reply does not match openapi.yaml. Any goroutine may call it.
func (c Client) TrySend(ctx context.Context, method, path string, body any) (Response, error) {
	encodedBody, err := encodeBody(body)
	if err != nil {
		return Response{}, err
	}
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+path, bytes.NewReader(encodedBody))
	if err != nil {
		return Response{}, err
	}
	request.Header = c.buildHeader()

	reply, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer reply.Body.Close()
	response := Response{Status: reply.StatusCode, Header: reply.Header}
	if response.Body, err = io.ReadAll(reply.Body); err != nil || c.skipsValidation {
		return response, err
	}
	return response, validateResponse(request, response)
}

func (c Client) buildHeader() http.Header {
	header := c.header.Clone()
	if c.Token != "" {
		header.Set("Authorization", "Bearer "+c.Token)
	}
	return header
}

func encodeBody(body any) ([]byte, error) {
	if rawBody, isRaw := body.([]byte); isRaw || body == nil {
		return rawBody, nil
	}
	return json.Marshal(body)
}
