package wiring

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"windrow/server/internal/httpapi"
)

const (
	readHeaderTimeout = 20 * time.Second
	// The largest body takes almost three minutes at 100 kbit/s.
	transferTimeout    = 5 * time.Minute
	idleTimeout        = 2 * time.Minute
	maxHeaderSizeBytes = 32 << 10
	// Kubernetes kills a process 30 seconds after SIGTERM.
	shutdownTimeout = 25 * time.Second
)

// Serve handles requests on listener until ctx is cancelled. It then lets the requests
// in progress finish, closes the sockets, and stops the background loops.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	defer s.closeConnections()
	handler, err := httpapi.CompressReplies(s.Router)
	if err != nil {
		return err
	}
	// The loops stop last, so that a request in progress still gets its draft.
	stopBackgroundLoops := s.startBackgroundLoops()
	defer stopBackgroundLoops()

	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderSizeBytes,
		ErrorLog:          slog.NewLogLogger(s.logger.Handler(), slog.LevelWarn),
	}
	defer s.shutDownHTTP(httpServer)

	serveErrors := make(chan error, 1)
	go func() { serveErrors <- httpServer.Serve(listener) }()
	s.logger.Info("listening", "address", listener.Addr().String())
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
		return nil
	}
}

func (s *Server) startBackgroundLoops() (stop func()) {
	ctx, cancel := context.WithCancel(context.Background())
	var running sync.WaitGroup
	for _, runLoop := range s.backgroundLoops {
		running.Go(func() { runLoop(ctx) })
	}
	return func() {
		cancel()
		running.Wait()
	}
}

func (s *Server) shutDownHTTP(httpServer *http.Server) {
	s.logger.Info("shutting down")
	ctx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	if err := httpServer.Shutdown(ctx); err != nil {
		s.logger.Warn("aborting the requests that outlasted the shutdown timeout", "error", err)
		_ = httpServer.Close()
	}
	// Shutdown does not track WebSockets.
	s.hub.Close()
}
