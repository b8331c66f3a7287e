// Package wiring assembles the server from its parts. The production entry, the
// development entry and the tests differ only in the Options that they pass.
package wiring

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/redis/go-redis/v9"

	"windrow/server/internal/auth"
	"windrow/server/internal/drafting"
	"windrow/server/internal/events"
	"windrow/server/internal/httpapi"
	"windrow/server/internal/postgres"
	"windrow/server/internal/queue"
	"windrow/server/internal/speechmodel"
)

// Options are a Server's settings and replaceable parts. Start from NewOptions.
type Options struct {
	DatabaseURL         string
	RedisURL            string
	JWTSecret           string
	AllowedEmailDomains []string
	TrustedProxies      []string
	Mailer              auth.Mailer
	Drafter             drafting.NoteDrafter
	SpeechModels        *speechmodel.Catalog

	Logger            *slog.Logger
	GetNow            func() time.Time
	GenerateCode      func(email string) string
	RateLimits        auth.RateLimits
	DraftTimeouts     drafting.Timeouts
	EventPollInterval time.Duration
}

// NewOptions returns Options with production's clock, codes, limits and timeouts.
func NewOptions(logger *slog.Logger) Options {
	return Options{
		Logger:            logger,
		GetNow:            time.Now,
		GenerateCode:      auth.GenerateRandomCode,
		RateLimits:        auth.DefaultRateLimits,
		DraftTimeouts:     drafting.DefaultTimeouts,
		EventPollInterval: events.DefaultPollInterval,
	}
}

// Server is one instance: HTTP, sockets, the drafting worker and the periodic cleanup.
type Server struct {
	// Router accepts more routes until Serve is called.
	Router *gin.Engine

	pool        *pgxpool.Pool
	redisClient *redis.Client
	hub         *events.Hub
	// backgroundLoops each return after their context is cancelled.
	backgroundLoops []func(ctx context.Context)
	logger          *slog.Logger
}

// NewServer migrates the database and returns a Server whose connections Serve closes.
// PostgreSQL must be reachable. Redis need not be.
func NewServer(ctx context.Context, options Options) (*Server, error) {
	redisOptions, err := redis.ParseURL(options.RedisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL is not a valid Redis URL")
	}
	redisOptions.ContextTimeoutEnabled = true
	pool, err := postgres.Connect(ctx, options.DatabaseURL)
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}

	server := &Server{pool: pool, redisClient: redis.NewClient(redisOptions), logger: options.Logger}
	if err := server.assembleParts(ctx, options); err != nil {
		server.closeConnections()
		return nil, err
	}
	return server, nil
}

func (s *Server) assembleParts(ctx context.Context, options Options) error {
	if err := postgres.Migrate(s.pool); err != nil {
		return err
	}
	deploymentID, err := postgres.GetDeploymentID(ctx, s.pool)
	if err != nil {
		return fmt.Errorf("read the deployment id: %w", err)
	}

	accountStore := postgres.NewAccountStore(s.pool)
	s.hub = events.NewHub(accountStore, options.GetNow)
	bus := events.NewBus(s.hub, s.redisClient, deploymentID, s.logger)
	store := postgres.NewStore(s.pool, deploymentID, bus)
	draftQueue := queue.New(s.redisClient, deploymentID, s.logger)
	authService := auth.NewService(auth.Options{
		Store:               accountStore,
		Mailer:              options.Mailer,
		Publisher:           bus,
		GenerateCode:        options.GenerateCode,
		Secret:              []byte(options.JWTSecret),
		AllowedEmailDomains: options.AllowedEmailDomains,
		RateLimits:          options.RateLimits,
		GetNow:              options.GetNow,
		Logger:              s.logger,
	})
	draftService := drafting.NewService(drafting.ServiceOptions{
		Store:    store,
		Queue:    draftQueue,
		Drafter:  options.Drafter,
		Timeouts: options.DraftTimeouts,
		GetNow:   options.GetNow,
		Logger:   s.logger,
	})

	s.backgroundLoops = []func(ctx context.Context){
		authService.RunCleanup,
		draftService.RunRecovery,
		func(ctx context.Context) { bus.Run(ctx, options.EventPollInterval) },
		func(ctx context.Context) { draftQueue.RunWorker(ctx, draftService.RunJob) },
	}
	s.Router, err = httpapi.NewRouter(httpapi.RouterOptions{
		Handlers: httpapi.Handlers{
			AuthHandler:        httpapi.NewAuthHandler(authService),
			ProfileHandler:     httpapi.NewProfileHandler(accountStore),
			SyncHandler:        httpapi.NewSyncHandler(store),
			EventHandler:       httpapi.NewEventHandler(s.hub, store.BuildCursor),
			DraftHandler:       httpapi.NewDraftHandler(draftService),
			SpeechModelHandler: httpapi.NewSpeechModelHandler(options.SpeechModels),
			HealthHandler:      httpapi.NewHealthHandler(store),
		},
		Authenticator:  authService,
		TrustedProxies: options.TrustedProxies,
		Logger:         s.logger,
	})
	return err
}

func (s *Server) closeConnections() {
	_ = s.redisClient.Close()
	s.pool.Close()
}
