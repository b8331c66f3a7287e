package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"windrow/server/internal/drafting"
	"windrow/server/internal/llm"
	"windrow/server/internal/llm/llmtest"
	"windrow/server/internal/openapi"
	"windrow/server/internal/wiring"
)

// draftFixture is a signed-in clinician whose encounter e1 can be drafted.
type draftFixture struct {
	server  *Server
	client  Client
	drafter *FakeNoteDrafter
}

func startDraftFixture(t *testing.T, overrides ...func(*wiring.Options)) draftFixture {
	t.Helper()
	return startDraftFixtureIn(NewDeployment(t), overrides...)
}

func startDraftFixtureIn(deployment *Deployment, overrides ...func(*wiring.Options)) draftFixture {
	drafter := &FakeNoteDrafter{}
	server := deployment.StartServer(append([]func(*wiring.Options){useDrafter(drafter)}, overrides...)...)
	return draftFixture{server: server, client: signInWithTranscript(server), drafter: drafter}
}

func signInWithTranscript(server *Server) Client {
	return uploadTranscript(server.SignIn(leeEmail))
}

// uploadTranscript stores encounter e1 with exactly 20 words.
func uploadTranscript(client Client) Client {
	client.UploadEncounter(BuildEncounter("e1"))
	client.UploadSegments(BuildSegments("e1", 2)...)
	return client
}

func useDrafter(drafter drafting.NoteDrafter) func(*wiring.Options) {
	return func(options *wiring.Options) { options.Drafter = drafter }
}

func useModel(endpoint *llmtest.Endpoint) func(*wiring.Options) {
	return useDrafter(llm.NewDrafter(llm.Config{BaseURL: endpoint.BaseURL, Model: "test-model", ContextTokens: 8192}))
}

// disableDraftPolling leaves a published job end as the only way for a request to finish.
func disableDraftPolling(options *wiring.Options) {
	options.DraftTimeouts.PollInterval = time.Hour
}

func buildDraftRequest(requestID string) openapi.DraftRequest {
	return openapi.DraftRequest{EncounterID: "e1", Type: openapi.NoteTypeHandoff, Language: "en", RequestID: &requestID}
}

func buildRegenerationRequest(note openapi.Note) openapi.DraftRequest {
	request := buildDraftRequest("regeneration")
	request.BaseUpdatedAt = &note.UpdatedAt
	return request
}

func (c Client) postDraft(request any) Response {
	c.t.Helper()
	return c.Post("/notes/draft", request)
}

func (c Client) draftNote(request openapi.DraftRequest) openapi.Note {
	c.t.Helper()
	return Decode[openapi.Note](c.t, c.postDraft(request))
}

// startDraft sends request without waiting for its reply.
func (c Client) startDraft(request openapi.DraftRequest) (waitForReply func() Response) {
	var response Response
	var sending errgroup.Group
	sending.Go(func() (err error) {
		response, err = c.TrySend(c.t.Context(), http.MethodPost, "/notes/draft", request)
		return err
	})
	return func() Response {
		require.NoError(c.t, sending.Wait())
		return response
	}
}

// startBlockedDraft returns once the model is running. finishDraft lets it reply.
func (f draftFixture) startBlockedDraft(request openapi.DraftRequest) (finishDraft func() Response) {
	unblock := f.drafter.Block()
	waitForReply := f.client.startDraft(request)
	f.waitForModelCall()
	return func() Response {
		unblock()
		return waitForReply()
	}
}

func (f draftFixture) waitForModelCall() {
	require.Eventually(f.client.t, func() bool { return f.drafter.CountDrafts() > 0 }, WaitTimeout, PollInterval)
}
