package test

import (
	"context"
	"log/slog"
	"net"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/mailer"
	"windrow/server/internal/speechmodel"
	"windrow/server/internal/wiring"
)

// Server is one running instance of a Deployment.
type Server struct {
	*Deployment
	URL  string
	Logs *LogBuffer
	// Stop shuts the instance down gracefully and waits for it. It runs when the test ends, too.
	Stop func()
}

// StartServer starts the only instance of a new Deployment.
func StartServer(t testing.TB, overrides ...func(*wiring.Options)) *Server {
	t.Helper()
	return NewDeployment(t).StartServer(overrides...)
}

// StartServer starts an instance in this process. Its only fake is the NoteDrafter.
func (d *Deployment) StartServer(overrides ...func(*wiring.Options)) *Server {
	d.t.Helper()
	logs := &LogBuffer{}
	options := d.buildOptions(logs)
	for _, override := range overrides {
		override(&options)
	}
	server, err := wiring.NewServer(d.t.Context(), options)
	require.NoError(d.t, err)

	listener := listenOnLoopback(d.t)
	ctx, cancel := context.WithCancel(context.Background())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(ctx, listener) }()

	return d.registerServer(listener.Addr(), logs, func() {
		cancel()
		assert.NoError(d.t, <-serveErrors)
	})
}

func (d *Deployment) buildOptions(logs *LogBuffer) wiring.Options {
	d.t.Helper()
	speechModels, err := speechmodel.OpenCatalog(d.t.Context(), d.t.TempDir())
	require.NoError(d.t, err)

	options := wiring.NewOptions(slog.New(slog.NewJSONHandler(logs, &slog.HandlerOptions{Level: slog.LevelDebug})))
	options.DatabaseURL = d.DatabaseURL
	options.RedisURL = d.RedisURL
	options.JWTSecret = jwtSecret
	options.Mailer = mailer.NewSMTPMailer(d.Inbox.Config)
	options.Drafter = &FakeNoteDrafter{}
	options.SpeechModels = speechModels
	options.GetNow = d.Clock.GetNow
	// The poll would hide an event that was never published.
	options.EventPollInterval = time.Hour
	return options
}

func (d *Deployment) registerServer(address net.Addr, logs *LogBuffer, stop func()) *Server {
	server := &Server{Deployment: d, URL: "http://" + address.String(), Logs: logs, Stop: sync.OnceFunc(stop)}
	d.t.Cleanup(func() {
		server.Stop()
		if d.t.Failed() {
			d.t.Logf("log of %s:\n%s", server.URL, logs)
		}
	})
	return server
}

func listenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}
