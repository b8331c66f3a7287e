// Command dev runs the server for development. It hands in a mailer that logs codes,
// a test login, no rate limits, and a drafter that needs no language model. It also
// serves pprof profiles at /dev/cpu-profile and /dev/heap-profile.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http/pprof"
	"os"
	"os/signal"
	"syscall"

	"github.com/gin-gonic/gin"

	"windrow/server/dev/localservices"
	"windrow/server/internal/auth"
	"windrow/server/internal/config"
	"windrow/server/internal/drafting"
	"windrow/server/internal/llm"
	"windrow/server/internal/wiring"
)

// jwtSecret is constant so that sessions survive a restart.
const jwtSecret = "development-only-secret-of-32-bytes-or-more"

type commandFlags struct {
	host                 string
	speechModelDirectory string
	hasTemporaryDatabase bool
}

func main() {
	var flags commandFlags
	flag.StringVar(&flags.host, "host", "127.0.0.1", "address to listen on; anyone who reaches it can sign in as any user")
	flag.StringVar(&flags.speechModelDirectory, "speech-model", "", "directory from which to import the test speech model")
	flag.BoolVar(&flags.hasTemporaryDatabase, "temporary-database", false, "use a new database, and drop it on exit")
	flag.Parse()

	if err := runWithLocalServices(flags); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithLocalServices(flags commandFlags) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	if err := localservices.CheckRedis(ctx); err != nil {
		return err
	}
	if flags.hasTemporaryDatabase {
		database, err := localservices.CreateTemporaryDatabase(ctx)
		if err != nil {
			return err
		}
		err = runServer(ctx, flags, database.URL)
		return errors.Join(err, database.Drop())
	}
	if err := localservices.CreateDatabaseIfAbsent(ctx); err != nil {
		return err
	}
	return runServer(ctx, flags, localservices.GetDatabaseURL())
}

func runServer(ctx context.Context, flags commandFlags, databaseURL string) error {
	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))
	wiring.SetProcessLogger(logger)
	temporaryModelStore, err := os.MkdirTemp("", "windrow-speech-models-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(temporaryModelStore)

	mailer, standInDrafter := &logMailer{logger: logger}, newSentenceDrafter()
	options := wiring.NewOptions(logger)
	options.DatabaseURL = databaseURL
	options.RedisURL = localservices.GetRedisURL()
	options.JWTSecret = jwtSecret
	options.Mailer = mailer
	options.GenerateCode = generateCodeWithTestLogin
	options.RateLimits = auth.RateLimits{}
	if options.Drafter, err = chooseDrafter(standInDrafter); err != nil {
		return err
	}
	modelStore := cmp.Or(os.Getenv("SPEECH_MODEL_STORE"), temporaryModelStore)
	if options.SpeechModels, err = openSpeechModels(ctx, modelStore, flags.speechModelDirectory); err != nil {
		return err
	}

	listener, err := net.Listen("tcp", net.JoinHostPort(flags.host, cmp.Or(os.Getenv("PORT"), "8080")))
	if err != nil {
		return fmt.Errorf("listen on PORT: %w", err)
	}
	defer listener.Close()
	server, err := wiring.NewServer(ctx, options)
	if err != nil {
		return err
	}
	server.Router.GET("/dev/sign-in-code", mailer.serveLastCode)
	server.Router.PUT("/dev/drafter", gin.WrapH(standInDrafter))
	server.Router.GET("/dev/cpu-profile", gin.WrapF(pprof.Profile))
	server.Router.GET("/dev/heap-profile", gin.WrapH(pprof.Handler("heap")))

	fmt.Printf("listening on http://%s\n", listener.Addr())
	return server.Serve(ctx, listener)
}

// chooseDrafter returns the real drafter when LLM_BASE_URL is set.
func chooseDrafter(standIn drafting.NoteDrafter) (drafting.NoteDrafter, error) {
	if os.Getenv("LLM_BASE_URL") == "" {
		return standIn, nil
	}
	settings, err := config.LoadLLM(os.Environ())
	if err != nil {
		return nil, err
	}
	return llm.NewDrafter(llm.Config(settings)), nil
}
